//! A vehicle's service history, across all of its owners.

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::{ApiResult, PageQuery};
use crate::work_orders::enums::Stage;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct VehicleVisit {
    /// The id of the work order.
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub odometer: i32,
    pub complaint: String,
    pub created_at: Timestamp,
    /// The work and parts that the customer approved.
    #[schema(value_type = Vec<VehicleVisitLine>)]
    pub lines: Json<Vec<VehicleVisitLine>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct VehicleVisitLine {
    pub id: Uuid,
    pub description: String,
    pub description_ar: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct VehicleVisitPage {
    pub items: Vec<VehicleVisit>,
    pub next_cursor: Option<String>,
}

pub async fn list_visits(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    vehicle_id: Uuid,
    page: &PageQuery,
) -> ApiResult<VehicleVisitPage> {
    let mut items = sqlx::query_as!(
        VehicleVisit,
        r#"SELECT o.id, o.number, o.stage, o.customer_id, c.name AS customer_name, o.odometer,
               o.complaint, o.created_at,
               (SELECT coalesce(json_agg(json_build_object('id', l.id, 'description', l.description,
                    'description_ar', l.description_ar) ORDER BY l.version, l.position), '[]')
                FROM billable_lines l WHERE l.workshop_id = $1 AND l.work_order_id = o.id
               ) AS "lines!: Json<Vec<VehicleVisitLine>>"
           FROM work_orders o JOIN customers c ON c.id = o.customer_id
           WHERE o.workshop_id = $1 AND o.vehicle_id = $2 AND ($3::int IS NULL OR o.number < $3)
           ORDER BY o.number DESC LIMIT $4"#,
        scope.workshop.id,
        vehicle_id,
        page.decode_cursor::<i32>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |visit| visit.number);
    Ok(VehicleVisitPage { items, next_cursor })
}
