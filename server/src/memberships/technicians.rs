//! Locks on the members who are given work.
//!
//! Removing a member locks the membership and then its orders. A write that assigns work takes the
//! same order, so it either sees the removal or commits before the removal unassigns.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::work_orders::errors::WorkOrderErrorCode;
use crate::workshops::scope::WorkshopScope;

/// Gives 409 unless `technician_id` is `None` or an active technician or owner, who then stays one
/// until the transaction ends. Call it before locking a work order.
pub async fn lock_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Option<Uuid>,
) -> ApiResult<()> {
    if try_lock_technician(connection, scope, technician_id).await? == technician_id {
        return Ok(());
    }
    Err(ApiError::conflict(
        WorkOrderErrorCode::NotATechnician,
        "technician_id is not an active technician",
    ))
}

/// As `lock_technician`, but returns `None` for a member who cannot be given work.
pub async fn try_lock_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let Some(id) = technician_id else {
        return Ok(None);
    };
    let is_technician = sqlx::query_scalar!(
        r#"SELECT status = 'active' AND roles && '{technician, owner}' AS "is_technician!"
           FROM memberships WHERE workshop_id = $1 AND id = $2 FOR SHARE"#,
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("technician")?;
    Ok(is_technician.then_some(id))
}
