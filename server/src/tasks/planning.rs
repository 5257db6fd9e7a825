//! Creates, assigns and cancels tasks.

use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::TaskStatus;
use super::models::{NewTask, Task};
use super::queries::{list_order_tasks, load_task, lock_task, record_task_event, save_task_status};
use crate::http::{ApiError, ApiResult};
use crate::memberships::technicians::lock_technician;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::errors::WorkOrderErrorCode;
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::work_orders::stages::sync_stage_with_tasks;
use crate::workshops::scope::WorkshopScope;

const FIT_PARTS: &str = "Fit parts";
const FIT_PARTS_AR: &str = "تركيب قطع الغيار";

struct TaskSource {
    line_id: Option<Uuid>,
    description: String,
    description_ar: Option<String>,
}

/// Creates a task for each labour line among the newly approved `line_ids`, or one "Fit parts" task
/// if they are all parts. Call it once the order is in progress or ready.
pub async fn create_tasks_for_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    line_ids: &[Uuid],
) -> ApiResult<()> {
    if line_ids.is_empty() {
        return Ok(());
    }
    let mut sources = sqlx::query_as!(
        TaskSource,
        r#"SELECT id AS "line_id?", description, description_ar FROM estimate_lines
           WHERE workshop_id = $1 AND id = ANY($2) AND kind = 'labour' ORDER BY position"#,
        scope.workshop.id,
        line_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    if sources.is_empty() {
        sources.push(TaskSource {
            line_id: None,
            description: FIT_PARTS.into(),
            description_ar: Some(FIT_PARTS_AR.into()),
        });
    }
    for source in sources {
        insert_task(connection, scope, order.id, source, order.technician_id).await?;
    }
    sync_stage_with_tasks(connection, scope, order).await
}

pub async fn create_unbilled_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    new_task: NewTask,
) -> ApiResult<Task> {
    lock_technician(connection, scope, new_task.technician_id).await?;
    let mut order = lock_work_order(connection, scope, work_order_id).await?;
    order.require_open()?;
    let source = TaskSource {
        line_id: None,
        description: new_task.description.trim().into(),
        description_ar: None,
    };
    let technician_id = new_task.technician_id.or(order.technician_id);
    let task = insert_task(connection, scope, order.id, source, technician_id).await?;
    sync_stage_with_tasks(connection, scope, &mut order).await?;
    Ok(task)
}

async fn insert_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    source: TaskSource,
    technician_id: Option<Uuid>,
) -> ApiResult<Task> {
    let task = sqlx::query_as!(
        Task,
        "INSERT INTO tasks (id, workshop_id, work_order_id, line_id, technician_id, description,
             description_ar, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         RETURNING id, work_order_id, line_id, description, description_ar, status, technician_id,
             started_at, done_at, worked_seconds,
             (SELECT u.display_name FROM memberships m JOIN users u ON u.id = m.user_id
              WHERE m.id = $5) AS technician_name",
        Uuid::now_v7(),
        scope.workshop.id,
        work_order_id,
        source.line_id,
        technician_id,
        source.description,
        source.description_ar,
        scope.now,
    )
    .fetch_one(&mut *connection)
    .await?;
    record_task_event(
        connection,
        scope,
        &task,
        WorkOrderEventKind::TaskAdded,
        scope.now,
    )
    .await?;
    Ok(task)
}

pub async fn assign_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    technician_id: Option<Uuid>,
) -> ApiResult<Task> {
    lock_technician(connection, scope, technician_id).await?;
    let (order, task) = lock_task(connection, scope, id).await?;
    if !task.is_open() {
        let message = format!("a task in status {:?} cannot be assigned", task.status);
        return Err(ApiError::conflict(
            WorkOrderErrorCode::InvalidTaskStatus,
            message,
        ));
    }
    change_technician(connection, scope, task, technician_id).await?;
    load_task(connection, scope, order.id, id).await
}

/// Gives the order's technician its unassigned open tasks and those of `previous_technician_id`.
pub async fn transfer_open_tasks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    previous_technician_id: Option<Uuid>,
) -> ApiResult<()> {
    for task in list_open_tasks(connection, scope, order.id).await? {
        if task.technician_id.is_none() || task.technician_id == previous_technician_id {
            change_technician(connection, scope, task, order.technician_id).await?;
        }
    }
    Ok(())
}

/// Takes a member who is no longer a technician off their open orders and tasks.
pub async fn unassign_member(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    membership_id: Uuid,
) -> ApiResult<()> {
    let work_order_ids = sqlx::query_scalar!(
        "SELECT id FROM work_orders
         WHERE workshop_id = $1 AND closed_at IS NULL AND (technician_id = $2 OR id IN (
             SELECT work_order_id FROM tasks
             WHERE workshop_id = $1 AND technician_id = $2 AND status IN ('todo', 'started')))
         ORDER BY id FOR NO KEY UPDATE",
        scope.workshop.id,
        membership_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE work_orders SET technician_id = NULL WHERE id = ANY($1) AND technician_id = $2",
        &work_order_ids,
        membership_id,
    )
    .execute(&mut *connection)
    .await?;
    for work_order_id in work_order_ids {
        for task in list_open_tasks(connection, scope, work_order_id).await? {
            if task.technician_id == Some(membership_id) {
                change_technician(connection, scope, task, None).await?;
            }
        }
    }
    Ok(())
}

/// Pauses `task` if it is started, since its new technician has not started it.
async fn change_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    mut task: Task,
    technician_id: Option<Uuid>,
) -> sqlx::Result<()> {
    if task.technician_id == technician_id {
        return Ok(());
    }
    task.technician_id = technician_id;
    save_task_status(connection, &task, TaskStatus::Todo, scope.now).await?;
    record_task_event(
        connection,
        scope,
        &task,
        WorkOrderEventKind::TaskAssigned,
        scope.now,
    )
    .await
}

/// Cancels the open task of a withdrawn estimate line, if it has one.
pub async fn cancel_task_of_line(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    line_id: Uuid,
) -> ApiResult<()> {
    let tasks = list_open_tasks(connection, scope, order.id).await?;
    if let Some(task) = tasks.iter().find(|task| task.line_id == Some(line_id)) {
        cancel_task(connection, scope, task).await?;
    }
    sync_stage_with_tasks(connection, scope, order).await
}

/// Cancels the open tasks of an order that is being cancelled.
pub async fn cancel_open_tasks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
) -> ApiResult<()> {
    for task in list_open_tasks(connection, scope, order.id).await? {
        cancel_task(connection, scope, &task).await?;
    }
    Ok(())
}

async fn cancel_task(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    task: &Task,
) -> sqlx::Result<()> {
    save_task_status(connection, task, TaskStatus::Cancelled, scope.now).await?;
    record_task_event(
        connection,
        scope,
        task,
        WorkOrderEventKind::TaskCancelled,
        scope.now,
    )
    .await
}

async fn list_open_tasks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<Task>> {
    let mut tasks = list_order_tasks(connection, scope, work_order_id).await?;
    tasks.retain(Task::is_open);
    Ok(tasks)
}
