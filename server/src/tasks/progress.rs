//! The status changes of a task.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::TaskStatus;
use super::models::Task;
use super::queries::{
    find_task_technician, load_task, lock_task, record_task_event, save_task_status,
};
use crate::http::staff::Member;
use crate::http::{ApiError, ApiResult, OWNER, RECEPTION};
use crate::memberships::technicians::try_lock_technician;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::errors::WorkOrderErrorCode;
use crate::work_orders::stages::sync_stage_with_tasks;
use crate::workshops::scope::WorkshopScope;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TaskAction {
    Start,
    Pause,
    Complete,
    Reopen,
    Cancel,
}

impl TaskAction {
    fn is_allowed_from(self, status: TaskStatus) -> bool {
        match self {
            Self::Start => status == TaskStatus::Todo,
            Self::Pause => status == TaskStatus::Started,
            Self::Complete | Self::Cancel => {
                matches!(status, TaskStatus::Todo | TaskStatus::Started)
            }
            Self::Reopen => status == TaskStatus::Done,
        }
    }

    fn get_outcome(self) -> (TaskStatus, WorkOrderEventKind) {
        match self {
            Self::Start => (TaskStatus::Started, WorkOrderEventKind::TaskStarted),
            Self::Pause => (TaskStatus::Todo, WorkOrderEventKind::TaskPaused),
            Self::Complete => (TaskStatus::Done, WorkOrderEventKind::TaskCompleted),
            Self::Reopen => (TaskStatus::Todo, WorkOrderEventKind::TaskReopened),
            Self::Cancel => (TaskStatus::Cancelled, WorkOrderEventKind::TaskCancelled),
        }
    }

    /// Returns the roles that may apply the action to a colleague's task.
    fn get_unrestricted_roles(self) -> u8 {
        match self {
            Self::Start | Self::Pause | Self::Complete => OWNER,
            Self::Reopen | Self::Cancel => RECEPTION,
        }
    }
}

/// Applies `action` and moves the order's stage with it. A task that already has the resulting
/// status is returned unchanged, so a replayed write succeeds. An owner who works on an unassigned
/// task becomes its technician. A reopened task whose technician has left becomes unassigned.
pub async fn apply_action(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    member: &Member,
    id: Uuid,
    action: TaskAction,
    occurred_at: Option<Timestamp>,
) -> ApiResult<Task> {
    let candidate_id = match action {
        TaskAction::Start if member.has_any_role(OWNER) => Some(member.id),
        TaskAction::Reopen => find_task_technician(connection, scope, id).await?,
        _ => None,
    };
    let assignable_id = try_lock_technician(connection, scope, candidate_id).await?;
    let (mut order, mut task) = lock_task(connection, scope, id).await?;
    if task.technician_id != Some(member.id)
        && !member.has_any_role(action.get_unrestricted_roles())
    {
        return Err(ApiError::not_found("task"));
    }
    let (status, event_kind) = action.get_outcome();
    if task.status == status {
        return Ok(task);
    }
    order.require_open()?;
    check_action(&task, action)?;

    task.technician_id = match action {
        TaskAction::Start => task.technician_id.or(assignable_id),
        TaskAction::Complete => task.technician_id.or(Some(member.id)),
        TaskAction::Reopen => assignable_id,
        TaskAction::Pause | TaskAction::Cancel => task.technician_id,
    };
    let time = scope.clamp_occurred_at(occurred_at);
    save_task_status(connection, &task, status, time).await?;
    record_task_event(connection, scope, &task, event_kind, time).await?;
    sync_stage_with_tasks(connection, scope, &mut order).await?;
    load_task(connection, scope, order.id, id).await
}

fn check_action(task: &Task, action: TaskAction) -> ApiResult<()> {
    if !action.is_allowed_from(task.status) {
        let message = format!(
            "action {action:?} does not apply to a task in status {:?}",
            task.status
        );
        return Err(ApiError::conflict(
            WorkOrderErrorCode::InvalidTaskStatus,
            message,
        ));
    }
    if let (TaskAction::Cancel, Some(line_id)) = (action, task.line_id) {
        let message =
            format!("task is billed by estimate line {line_id}; withdraw the line instead");
        return Err(ApiError::conflict(
            WorkOrderErrorCode::TaskIsBilled,
            message,
        ));
    }
    Ok(())
}
