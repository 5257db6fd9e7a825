//! The only code that changes a work order's stage.

use sqlx::PgConnection;

use super::enums::{Stage, WorkOrderEventKind};
use super::errors::WorkOrderErrorCode;
use super::events::{EventDetails, record_event};
use super::locking::LockedWorkOrder;
use crate::http::{ApiError, ApiResult};
use crate::workshops::scope::WorkshopScope;

/// Moves `order` one step to `target` and records it, or refuses with 409.
pub async fn transition_stage(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    target: Stage,
    reason: Option<&str>,
) -> ApiResult<()> {
    order.require_open()?;
    if !is_transition_allowed(order.stage, target) {
        let message = format!(
            "work order cannot move from {:?} to {target:?}",
            order.stage
        );
        return Err(ApiError::conflict(
            WorkOrderErrorCode::InvalidStage,
            message,
        ));
    }
    order.stage = target;
    sqlx::query!(
        "UPDATE work_orders SET stage = $2, closed_at = $3 WHERE id = $1",
        order.id,
        target,
        (!order.is_open()).then_some(scope.now),
    )
    .execute(&mut *connection)
    .await?;
    let details = EventDetails {
        stage: Some(target),
        reason,
        ..Default::default()
    };
    Ok(record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::StageChanged,
        details,
    )
    .await?)
}

/// Moves an order that has not reached `target` forward through each stage up to it. `target` is
/// `Inspecting`, `AwaitingApproval` or `InProgress`. An order at or past it stays.
pub async fn advance_stage(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    target: Stage,
) -> ApiResult<()> {
    for stage in [
        Stage::Inspecting,
        Stage::AwaitingApproval,
        Stage::InProgress,
    ] {
        if order.stage < stage && stage <= target {
            transition_stage(connection, scope, order, stage, None).await?;
        }
    }
    Ok(())
}

/// Call after any change to an order's tasks. An order in progress becomes ready when it has a done
/// task and no open one; a ready order with an open task goes back to in progress.
pub async fn sync_stage_with_tasks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
) -> ApiResult<()> {
    let tasks = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE status IN ('todo', 'started')) AS "open_count!",
               count(*) FILTER (WHERE status = 'done') AS "done_count!"
           FROM tasks WHERE workshop_id = $1 AND work_order_id = $2"#,
        scope.workshop.id,
        order.id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let target = match order.stage {
        Stage::InProgress if tasks.open_count == 0 && tasks.done_count > 0 => Stage::Ready,
        Stage::Ready if tasks.open_count > 0 => Stage::InProgress,
        _ => return Ok(()),
    };
    transition_stage(connection, scope, order, target, None).await
}

fn is_transition_allowed(source: Stage, target: Stage) -> bool {
    matches!(
        (source, target),
        (Stage::CheckedIn, Stage::Inspecting)
            | (Stage::Inspecting, Stage::AwaitingApproval)
            | (Stage::AwaitingApproval | Stage::Ready, Stage::InProgress)
            | (Stage::InProgress, Stage::Ready)
            | (Stage::Ready, Stage::Delivered)
            | (_, Stage::Cancelled)
    )
}
