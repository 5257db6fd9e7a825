//! Work that a vehicle's owner declined, to offer again.

use axum::Json;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::LineKind;
use crate::http::{ApiResult, OrNotFound, RECEPTION, Staff, ValidPath};
use crate::money::{Money, Quantity};

#[derive(Serialize, ToSchema)]
pub struct DeclinedLine {
    pub id: Uuid,
    pub kind: LineKind,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub line_total: Money,
    pub taxable: bool,
    /// Null when the part has since been archived.
    pub part_id: Option<Uuid>,
    pub work_order_id: Uuid,
    pub work_order_number: i32,
    pub declined_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct DeclinedLineList {
    pub items: Vec<DeclinedLine>,
}

/// Lines with one description are the same work, and its latest answer counts.
#[utoipa::path(get, path = "/vehicles/{id}/declined-lines", tag = "estimates",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "Declined work, newest first", body = DeclinedLineList)))]
pub async fn list_declined_lines(
    staff: Staff<RECEPTION>,
    ValidPath(vehicle_id): ValidPath<Uuid>,
) -> ApiResult<Json<DeclinedLineList>> {
    let mut connection = staff.acquire_connection().await?;
    sqlx::query!(
        "SELECT id FROM vehicles WHERE workshop_id = $1 AND id = $2",
        staff.workshop.id,
        vehicle_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("vehicle")?;
    let rows = sqlx::query!(
        r#"SELECT id, kind, description, description_ar, qty, unit_price, line_total, taxable,
               (SELECT p.id FROM parts p WHERE p.id = part_id AND archived_at IS NULL) AS part_id,
               work_order_id, number, responded_at AS "declined_at!"
           FROM (
               SELECT DISTINCT ON (lower(l.description)) l.*, e.work_order_id, e.responded_at, o.number
               FROM work_orders o
               JOIN estimates e ON (e.workshop_id, e.work_order_id) = (o.workshop_id, o.id)
               JOIN estimate_lines l ON (l.workshop_id, l.estimate_id) = (e.workshop_id, e.id)
               WHERE o.workshop_id = $1 AND o.vehicle_id = $2 AND e.status = 'responded'
               ORDER BY lower(l.description), o.number DESC, e.version DESC, l.decision
           ) latest
           WHERE decision = 'declined' ORDER BY number DESC, position LIMIT 20"#,
        staff.workshop.id,
        vehicle_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let lines = rows.into_iter().map(|row| DeclinedLine {
        id: row.id,
        kind: row.kind,
        description: row.description,
        description_ar: row.description_ar,
        qty: row.qty.into(),
        unit_price: staff.to_money(row.unit_price),
        line_total: staff.to_money(row.line_total),
        taxable: row.taxable,
        part_id: row.part_id,
        work_order_id: row.work_order_id,
        work_order_number: row.number,
        declined_at: row.declined_at,
    });
    Ok(Json(DeclinedLineList {
        items: lines.collect(),
    }))
}
