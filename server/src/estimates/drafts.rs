use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::EstimateExpiryReason;
use super::lifecycle::expire_sent_estimate;
use super::lines::insert_lines;
use super::models::NewEstimateLine;
use crate::http::ApiResult;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

/// Stores `lines` as the order's one draft and returns its id. A sent estimate expires, because
/// the draft is its next version.
pub async fn save_draft(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    lines: &[NewEstimateLine],
) -> ApiResult<Uuid> {
    expire_sent_estimate(connection, scope, order.id, EstimateExpiryReason::Replaced).await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO estimates (id, workshop_id, work_order_id, version, tax_rate, created_at)
         SELECT $1, $2, $3, coalesce(max(version), 0) + 1, $4, $5
         FROM estimates WHERE workshop_id = $2 AND work_order_id = $3
         ON CONFLICT (workshop_id, work_order_id) WHERE status = 'draft'
             DO UPDATE SET tax_rate = excluded.tax_rate
         RETURNING id",
        Uuid::now_v7(),
        scope.workshop.id,
        order.id,
        scope.workshop.tax_rate,
        scope.now,
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM estimate_lines WHERE workshop_id = $1 AND estimate_id = $2",
        scope.workshop.id,
        id,
    )
    .execute(&mut *connection)
    .await?;
    insert_lines(connection, scope, order.id, id, lines).await?;
    Ok(id)
}
