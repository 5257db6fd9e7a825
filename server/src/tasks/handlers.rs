use axum::Json;
use uuid::Uuid;

use super::assignments::{self, AssignmentFilter, AssignmentPage};
use super::models::{ActionTime, NewTask, Task, TaskAssignee};
use super::planning;
use super::progress::{self, TaskAction};
use crate::http::{
    ApiResult, PageQuery, RECEPTION, Staff, TECHNICIAN, ValidJson, ValidPath, ValidQuery,
};
use crate::infra::changes::ChangeSubject;
use crate::infra::database::begin_keyed_read;

#[utoipa::path(get, path = "/assignments", tag = "tasks", params(AssignmentFilter, PageQuery),
    responses((status = 200, description = "The caller's jobs for today", body = AssignmentPage)))]
pub async fn list_assignments(
    staff: Staff<TECHNICIAN>,
    ValidQuery(filter): ValidQuery<AssignmentFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<AssignmentPage>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let technician_id = staff.member.id;
    let page =
        assignments::list_assignments(&mut connection, &staff, technician_id, &filter, &page)
            .await?;
    Ok(Json(page))
}

#[utoipa::path(post, path = "/work-orders/{id}/tasks", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = NewTask,
    responses((status = 200, description = "The new unbilled task", body = Task)))]
pub async fn create_task(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewTask>,
) -> ApiResult<Json<Task>> {
    let mut transaction = staff.begin().await?;
    let task = planning::create_unbilled_task(&mut transaction, &staff, id, body).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, task).await
}

#[utoipa::path(post, path = "/tasks/{id}/assign", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = TaskAssignee,
    responses((status = 200, description = "The reassigned task", body = Task)))]
pub async fn assign_task(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<TaskAssignee>,
) -> ApiResult<Json<Task>> {
    let mut transaction = staff.begin().await?;
    let task = planning::assign_task(&mut transaction, &staff, id, body.technician_id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(task.work_order_id));
    transaction.commit(change, task).await
}

#[utoipa::path(post, path = "/tasks/{id}/start", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = ActionTime,
    responses((status = 200, description = "The started task", body = Task)))]
pub async fn start_task(
    staff: Staff<TECHNICIAN>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Task>> {
    commit_action(staff, id, TaskAction::Start, body).await
}

#[utoipa::path(post, path = "/tasks/{id}/pause", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = ActionTime,
    responses((status = 200, description = "The task, to do again with its time kept", body = Task)))]
pub async fn pause_task(
    staff: Staff<TECHNICIAN>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Task>> {
    commit_action(staff, id, TaskAction::Pause, body).await
}

#[utoipa::path(post, path = "/tasks/{id}/complete", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = ActionTime,
    responses((status = 200, description = "The done task", body = Task)))]
pub async fn complete_task(
    staff: Staff<TECHNICIAN>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Task>> {
    commit_action(staff, id, TaskAction::Complete, body).await
}

#[utoipa::path(post, path = "/tasks/{id}/reopen", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = ActionTime,
    responses((status = 200, description = "The task, to do again", body = Task)))]
pub async fn reopen_task(
    staff: Staff<{ RECEPTION | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Task>> {
    commit_action(staff, id, TaskAction::Reopen, body).await
}

#[utoipa::path(post, path = "/tasks/{id}/cancel", tag = "tasks", params(("id" = Uuid, Path)),
    request_body = ActionTime,
    responses((status = 200, description = "The cancelled unbilled task", body = Task)))]
pub async fn cancel_task(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Task>> {
    commit_action(staff, id, TaskAction::Cancel, body).await
}

async fn commit_action<const ROLES: u8>(
    staff: Staff<ROLES>,
    id: Uuid,
    action: TaskAction,
    ActionTime { occurred_at }: ActionTime,
) -> ApiResult<Json<Task>> {
    let mut transaction = staff.begin().await?;
    let task = progress::apply_action(
        &mut transaction,
        &staff,
        &staff.member,
        id,
        action,
        occurred_at,
    )
    .await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(task.work_order_id));
    transaction.commit(change, task).await
}
