use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{Vehicle, VehicleOpenOrder};
use crate::http::{ApiResult, OrNotFound};
use crate::workshops::scope::WorkshopScope;

pub async fn load_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Vehicle> {
    let mut vehicles = select_vehicles(connection, scope, Some(id), None).await?;
    vehicles.pop().or_not_found("vehicle")
}

/// Returns the vehicles of `customer_ids`, most recently checked in or added first.
pub async fn list_customer_vehicles(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_ids: &[Uuid],
) -> sqlx::Result<Vec<Vehicle>> {
    select_vehicles(connection, scope, None, Some(customer_ids)).await
}

/// Locks the vehicle, which serializes its check-ins and transfers, and returns its owner's id.
pub async fn lock_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT customer_id FROM vehicles WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("vehicle")
}

async fn select_vehicles(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Option<Uuid>,
    customer_ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<Vehicle>> {
    sqlx::query!(
        r#"SELECT build_vehicle_summary(v) AS "summary!", v.customer_id,
               v.search_text, visits.last_odometer, visits.last_visit_at,
               visits.open_order AS "open_order: Json<VehicleOpenOrder>",
               (SELECT name FROM customers WHERE id = v.customer_id) AS "customer_name!"
           FROM vehicles v
           CROSS JOIN LATERAL (
               SELECT max(o.created_at) AS last_visit_at,
                   (array_agg(o.odometer ORDER BY o.number DESC))[1] AS last_odometer,
                   json_agg(json_build_object('id', o.id, 'number', o.number, 'stage', o.stage)
                       ORDER BY o.number) FILTER (WHERE o.closed_at IS NULL) -> 0 AS open_order
               FROM work_orders o WHERE o.workshop_id = v.workshop_id AND o.vehicle_id = v.id
           ) visits
           WHERE v.workshop_id = $1 AND (v.id = $2 OR v.customer_id = ANY($3))
           ORDER BY greatest(visits.last_visit_at, v.created_at) DESC, v.id DESC"#,
        scope.workshop.id,
        id,
        customer_ids,
    )
    .map(|row| Vehicle {
        summary: row.summary,
        customer_id: row.customer_id,
        customer_name: row.customer_name,
        search_text: row.search_text,
        last_odometer: row.last_odometer,
        last_visit_at: row.last_visit_at,
        open_work_order: row.open_order.map(|order| order.0),
    })
    .fetch_all(connection)
    .await
}
