//! Everything that the estimate screens show for one order, in one response.

use axum::Json;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::corrections::is_correction_allowed;
use super::models::Estimate;
use super::queries::list_order_estimates;
use super::sending::build_approval_url;
use crate::accounts::enums::Locale;
use crate::http::{ACCOUNTANT, ApiResult, OrNotFound, RECEPTION, Staff, ValidPath};
use crate::infra::database::begin_keyed_read;
use crate::inspections::enums::InspectionRating;
use crate::money::{Money, Quantity};
use crate::vehicles::summary::VehicleSummary;
use crate::work_orders::enums::Stage;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct EstimateOverview {
    pub work_order_number: i32,
    pub stage: Stage,
    pub technician_id: Option<Uuid>,
    pub has_invoice: bool,
    /// Whether the order is delivered and its invoice void, so that it takes a corrected line.
    pub is_correction_allowed: bool,
    pub customer: EstimateCustomer,
    pub vehicle: VehicleSummary,
    /// The link that awaits an answer. Only reception receives it, since it can approve work.
    pub approval_url: Option<String>,
    /// The inspection items that are not rated ok, urgent ones first.
    pub findings: Vec<InspectionFinding>,
    /// Parts that were requested or issued and are on no approved line. Only reception receives them.
    pub unbilled_parts: Vec<UnbilledPart>,
    /// Every version, newest first.
    pub items: Vec<Estimate>,
}

#[derive(Serialize, ToSchema)]
pub struct EstimateCustomer {
    pub name: String,
    pub email: Option<String>,
    pub locale: Locale,
}

#[derive(Serialize, ToSchema)]
pub struct InspectionFinding {
    pub id: Uuid,
    pub name: String,
    pub name_ar: Option<String>,
    pub rating: InspectionRating,
    pub note: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct UnbilledPart {
    pub part_id: Uuid,
    pub name: String,
    pub name_ar: Option<String>,
    pub qty: Quantity,
    pub price: Money,
}

#[utoipa::path(get, path = "/work-orders/{id}/estimates", tag = "estimates",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The order's estimates", body = EstimateOverview)))]
pub async fn list_estimates(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EstimateOverview>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let order = sqlx::query!(
        r#"SELECT o.number, o.stage, o.technician_id, o.has_invoice, c.name, c.email, c.locale,
               build_vehicle_summary(v) AS "vehicle!",
               (SELECT token FROM estimates e
                WHERE e.workshop_id = $1 AND e.work_order_id = $2 AND e.status = 'sent'
                    AND e.expires_at > $3) AS token
           FROM work_orders o
           JOIN customers c ON c.id = o.customer_id
           JOIN vehicles v ON v.id = o.vehicle_id
           WHERE o.workshop_id = $1 AND o.id = $2"#,
        staff.workshop.id,
        id,
        staff.now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("work order")?;
    let (token, unbilled_parts) = if staff.member.has_any_role(RECEPTION) {
        (
            order.token,
            list_unbilled_parts(&mut connection, &staff, id).await?,
        )
    } else {
        (None, Vec::new())
    };

    Ok(Json(EstimateOverview {
        work_order_number: order.number,
        stage: order.stage,
        technician_id: order.technician_id,
        has_invoice: order.has_invoice,
        is_correction_allowed: is_correction_allowed(&mut connection, &staff, id).await?,
        customer: EstimateCustomer {
            name: order.name,
            email: order.email,
            locale: order.locale,
        },
        vehicle: order.vehicle,
        approval_url: token.map(|token| build_approval_url(&staff.user.state.settings, &token)),
        findings: list_findings(&mut connection, &staff, id).await?,
        unbilled_parts,
        items: list_order_estimates(&mut connection, &staff, id).await?,
    }))
}

async fn list_findings(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<InspectionFinding>> {
    sqlx::query_as!(
        InspectionFinding,
        "SELECT id, name, name_ar, rating, note FROM inspection_items
         WHERE workshop_id = $1 AND work_order_id = $2 AND rating <> 'ok'
         ORDER BY rating DESC, position",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await
}

/// Leaves out archived parts, which a line cannot name.
async fn list_unbilled_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<UnbilledPart>> {
    sqlx::query!(
        r#"SELECT p.id, p.name, p.name_ar, p.price, u.qty AS "qty!"
           FROM unbilled_part_quantities u JOIN parts p ON p.id = u.part_id
           WHERE u.workshop_id = $1 AND u.work_order_id = $2 AND u.qty > 0 AND p.archived_at IS NULL
           ORDER BY p.name, p.id"#,
        scope.workshop.id,
        work_order_id,
    )
    .map(|row| UnbilledPart {
        part_id: row.id,
        name: row.name,
        name_ar: row.name_ar,
        qty: row.qty.into(),
        price: scope.to_money(row.price),
    })
    .fetch_all(connection)
    .await
}
