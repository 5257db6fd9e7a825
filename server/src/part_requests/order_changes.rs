//! What a change to a work order or estimate does to its requests. The caller holds the order's lock.

use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::list_order_requests;
use super::service::{get_returnable_qty, record_creation_events, return_request};
use crate::http::ApiResult;
use crate::parts::stock::lock_parts;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

/// Requests the parts of the newly approved `line_ids`, less what the order had already requested or
/// been issued without billing it.
pub async fn create_requests_for_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    line_ids: &[Uuid],
) -> ApiResult<()> {
    let new_ids: Vec<Uuid> = line_ids.iter().map(|_| Uuid::now_v7()).collect();
    let request_ids = sqlx::query_scalar!(
        "WITH lines AS (
             SELECT new.id, l.id AS line_id, l.part_id, l.qty,
                 sum(l.qty) OVER (PARTITION BY l.part_id ORDER BY l.position) AS running_qty,
                 -- The view has already deducted the new lines.
                 u.qty + sum(l.qty) OVER (PARTITION BY l.part_id) AS covered_qty
             FROM unnest($4::uuid[], $5::uuid[]) AS new (id, line_id)
             JOIN estimate_lines l ON (l.workshop_id, l.id) = ($1, new.line_id)
             JOIN unbilled_part_quantities u
                 ON u.workshop_id = $1 AND u.work_order_id = $2 AND u.part_id = l.part_id)
         INSERT INTO part_requests (id, workshop_id, work_order_id, part_id, line_id, qty, created_at)
         SELECT id, $1, $2, part_id, line_id, least(qty, running_qty - covered_qty), $3 FROM lines
         WHERE running_qty > covered_qty
         RETURNING id",
        scope.workshop.id,
        order.id,
        scope.now,
        &new_ids,
        line_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    record_creation_events(connection, scope, order, &request_ids).await
}

/// Cancels the order's open requests: that of `line_id`, or else all. An issued one stays issued.
pub async fn cancel_open_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    line_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE part_requests SET status = 'cancelled', resolved_at = $4
         WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'requested'
             AND ($3::uuid IS NULL OR line_id = $3)",
        scope.workshop.id,
        work_order_id,
        line_id,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns to stock everything that was issued to the order and is still out.
pub async fn return_issued_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    reason: &str,
) -> ApiResult<()> {
    let mut requests = list_order_requests(connection, scope, order.id).await?;
    requests.retain(|request| !get_returnable_qty(request).is_zero());
    // Taking every part's lock up front keeps the lock order that prevents deadlocks.
    let part_ids: Vec<Uuid> = requests.iter().map(|request| request.part_id).collect();
    lock_parts(connection, scope, &part_ids).await?;
    for request in &requests {
        return_request(connection, scope, order, request, None, Some(reason)).await?;
    }
    Ok(())
}
