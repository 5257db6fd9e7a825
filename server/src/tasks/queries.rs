use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::TaskStatus;
use super::models::Task;
use crate::http::{ApiResult, OrNotFound};
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::workshops::scope::WorkshopScope;

/// Lists the order's tasks in the order of their creation.
pub async fn list_order_tasks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<Task>> {
    sqlx::query_as!(
        Task,
        "SELECT t.id, t.work_order_id, t.line_id, t.description, t.description_ar, t.status,
             t.technician_id, t.started_at, t.done_at, t.worked_seconds,
             (SELECT u.display_name FROM memberships m JOIN users u ON u.id = m.user_id
              WHERE m.id = t.technician_id) AS technician_name
         FROM tasks t WHERE t.workshop_id = $1 AND t.work_order_id = $2 ORDER BY t.id",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    id: Uuid,
) -> ApiResult<Task> {
    let tasks = list_order_tasks(connection, scope, work_order_id).await?;
    tasks
        .into_iter()
        .find(|task| task.id == id)
        .or_not_found("task")
}

pub async fn find_task_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    let technician_id = sqlx::query_scalar!(
        "SELECT technician_id FROM tasks WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(technician_id.flatten())
}

/// Locks the task's order, which guards all of its tasks, and then reads the task.
pub async fn lock_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<(LockedWorkOrder, Task)> {
    let work_order_id = sqlx::query_scalar!(
        "SELECT work_order_id FROM tasks WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("task")?;
    let order = lock_work_order(connection, scope, work_order_id).await?;
    let task = load_task(connection, scope, work_order_id, id).await?;
    Ok((order, task))
}

/// Stores `status` and the technician of `task`. A running work interval ends at `time`.
pub async fn save_task_status(
    connection: &mut PgConnection,
    task: &Task,
    status: TaskStatus,
    time: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tasks SET status = $2, technician_id = $3,
             (worked_seconds, inherited_seconds) = (
                 SELECT total, CASE WHEN technician_id IS DISTINCT FROM $3 THEN total
                     ELSE inherited_seconds END
                 FROM (SELECT worked_seconds + CASE WHEN status = 'started'
                     THEN greatest(0, extract(epoch FROM $4::timestamptz - started_at))::int
                     ELSE 0 END) worked (total)),
             started_at = CASE $2::task_status
                 WHEN 'started' THEN $4 WHEN 'done' THEN coalesce(started_at, $4) END,
             done_at = CASE WHEN $2::task_status = 'done' THEN greatest($4, started_at) END
         WHERE id = $1",
        task.id,
        status,
        task.technician_id,
        time,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn record_task_event(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    task: &Task,
    kind: WorkOrderEventKind,
    time: Timestamp,
) -> sqlx::Result<()> {
    let details = EventDetails {
        membership_id: task.technician_id,
        subject: Some(&task.description),
        subject_ar: task.description_ar.as_deref(),
        occurred_at: Some(time),
        ..Default::default()
    };
    record_event(connection, scope, task.work_order_id, kind, details).await
}
