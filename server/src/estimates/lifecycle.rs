//! The rules that say what can still happen to an estimate.

use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{EstimateExpiryReason, EstimateStatus};
use super::errors::EstimateErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::notifications::notify_customer_if_ready;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::workshops::scope::WorkshopScope;

pub const LINK_VALIDITY: SignedDuration = SignedDuration::from_hours(14 * 24);

/// A draft, or a sent estimate that was not answered, replaced or withdrawn.
pub struct OpenEstimate {
    pub id: Uuid,
    pub status: EstimateStatus,
}

/// A stored status stays `Sent` when its link times out. This returns the status at `now`.
pub fn resolve_status(
    stored_status: EstimateStatus,
    expires_at: Option<Timestamp>,
    now: Timestamp,
) -> EstimateStatus {
    if stored_status == EstimateStatus::Sent && expires_at.is_some_and(|time| now >= time) {
        return EstimateStatus::Expired;
    }
    stored_status
}

pub fn get_expiry_error_code(reason: Option<EstimateExpiryReason>) -> EstimateErrorCode {
    match reason {
        None => EstimateErrorCode::EstimateExpired,
        Some(EstimateExpiryReason::Replaced) => EstimateErrorCode::EstimateReplaced,
        Some(_) => EstimateErrorCode::EstimateWithdrawn,
    }
}

pub fn require_no_final_invoice(order: &LockedWorkOrder) -> ApiResult<()> {
    if !order.has_invoice {
        return Ok(());
    }
    let message = format!("work order {} has a final invoice", order.number);
    Err(ApiError::conflict(
        EstimateErrorCode::EstimateBlockedByInvoice,
        message,
    ))
}

/// Locks an order that can take new work: it is open and no final invoice stands.
pub async fn lock_estimable_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<LockedWorkOrder> {
    let order = lock_work_order(connection, scope, work_order_id).await?;
    order.require_open()?;
    require_no_final_invoice(&order)?;
    Ok(order)
}

/// Refuses with 409 unless the estimate is open.
pub async fn load_open_estimate(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    id: Uuid,
) -> ApiResult<OpenEstimate> {
    let row = sqlx::query!(
        "SELECT status, expiry_reason FROM estimates
         WHERE workshop_id = $1 AND work_order_id = $2 AND id = $3",
        scope.workshop.id,
        order.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("estimate")?;
    let code = match row.status {
        EstimateStatus::Draft | EstimateStatus::Sent => {
            return Ok(OpenEstimate {
                id,
                status: row.status,
            });
        }
        EstimateStatus::Responded => EstimateErrorCode::EstimateAlreadyAnswered,
        EstimateStatus::Expired => get_expiry_error_code(row.expiry_reason),
    };
    Err(ApiError::conflict(
        code,
        format!("estimate {id} is {:?}", row.status),
    ))
}

/// Deletes the draft and expires the sent estimate of an order that is being closed.
pub async fn expire_open_estimates(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<()> {
    delete_draft(connection, scope, work_order_id).await?;
    let reason = EstimateExpiryReason::Cancelled;
    Ok(expire_sent_estimate(connection, scope, work_order_id, reason).await?)
}

/// Deletes a draft, or expires a sent estimate so that its link stops working.
pub async fn withdraw_estimate(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    estimate: &OpenEstimate,
) -> sqlx::Result<()> {
    if estimate.status == EstimateStatus::Draft {
        return delete_draft(connection, scope, order.id).await;
    }
    expire_sent_estimate(connection, scope, order.id, EstimateExpiryReason::Withdrawn).await?;
    let kind = WorkOrderEventKind::EstimateWithdrawn;
    record_event(connection, scope, order.id, kind, EventDetails::default()).await?;
    notify_customer_if_ready(connection, scope, order).await
}

pub async fn expire_sent_estimate(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    reason: EstimateExpiryReason,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE estimates SET status = 'expired', expiry_reason = $3
         WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'sent'",
        scope.workshop.id,
        work_order_id,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_draft(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM estimates WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'draft'",
        scope.workshop.id,
        work_order_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
