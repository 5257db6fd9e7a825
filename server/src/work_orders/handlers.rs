use axum::Json;
use uuid::Uuid;

use super::closing::{self, Cancellation, Handover};
use super::counts::{self, StageCounts};
use super::detail::{WorkOrderDetail, load_work_order};
use super::editing::{self, WorkOrderUpdate};
use super::history::{self, WorkOrderEventPage};
use super::listing::{self, WorkOrderFilter, WorkOrderPage};
use super::notes::{self, NewWorkOrderNote, WorkOrderNote};
use super::visibility::{Audience, OFFICE_ROLES, require_assignment};
use crate::http::{
    ApiResult, PageQuery, RECEPTION, Staff, TECHNICIAN, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::infra::database::begin_keyed_read;

#[utoipa::path(get, path = "/work-orders", tag = "work_orders", params(WorkOrderFilter, PageQuery),
    responses((status = 200, description = "Work orders, newest first", body = WorkOrderPage)))]
pub async fn list_work_orders(
    staff: Staff<OFFICE_ROLES>,
    ValidQuery(filter): ValidQuery<WorkOrderFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<WorkOrderPage>> {
    let mut connection = staff.acquire_connection().await?;
    let orders = listing::list_work_orders(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(orders))
}

#[utoipa::path(get, path = "/stage-counts", tag = "work_orders",
    responses((status = 200, description = "The open orders of each stage", body = StageCounts)))]
pub async fn get_stage_counts(staff: Staff<OFFICE_ROLES>) -> ApiResult<Json<StageCounts>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(counts::count_stages(&mut connection, &staff).await?))
}

#[utoipa::path(get, path = "/work-orders/{id}", tag = "work_orders", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The work order", body = WorkOrderDetail)))]
pub async fn get_work_order(
    staff: Staff<{ OFFICE_ROLES | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<WorkOrderDetail>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let audience = Audience::from_member(&staff.member);
    if let Audience::Technician(_) = audience {
        require_assignment(&mut connection, &staff, &staff.member, OFFICE_ROLES, id).await?;
    }
    Ok(Json(
        load_work_order(&mut connection, &staff, audience, id).await?,
    ))
}

#[utoipa::path(patch, path = "/work-orders/{id}", tag = "work_orders", params(("id" = Uuid, Path)),
    request_body = WorkOrderUpdate,
    responses((status = 200, description = "The updated order", body = WorkOrderDetail)))]
pub async fn update_work_order(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<WorkOrderUpdate>,
) -> ApiResult<Json<WorkOrderDetail>> {
    let mut transaction = staff.begin().await?;
    editing::update_work_order(&mut transaction, &staff, id, body).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/work-orders/{id}/cancel", tag = "work_orders",
    params(("id" = Uuid, Path)), request_body = Cancellation,
    responses((status = 200, description = "The cancelled order", body = WorkOrderDetail)))]
pub async fn cancel_work_order(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<Cancellation>,
) -> ApiResult<Json<WorkOrderDetail>> {
    let mut transaction = staff.begin().await?;
    closing::cancel_work_order(&mut transaction, &staff, id, &body).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/work-orders/{id}/handover", tag = "work_orders",
    params(("id" = Uuid, Path)), request_body = Handover,
    responses((status = 200, description = "The delivered order", body = WorkOrderDetail)))]
pub async fn hand_over_work_order(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<Handover>,
) -> ApiResult<Json<WorkOrderDetail>> {
    let mut transaction = staff.begin().await?;
    closing::hand_over_work_order(&mut transaction, &staff, &staff.member, id, &body).await?;
    commit_order(transaction, &staff, id).await
}

async fn commit_order(
    mut transaction: WriteTransaction,
    staff: &Staff<RECEPTION>,
    id: Uuid,
) -> ApiResult<Json<WorkOrderDetail>> {
    let order = load_work_order(&mut transaction, staff, Audience::Office, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, order).await
}

#[utoipa::path(get, path = "/work-orders/{id}/events", tag = "work_orders",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, description = "The history, newest first", body = WorkOrderEventPage)))]
pub async fn list_work_order_events(
    staff: Staff<{ OFFICE_ROLES | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<WorkOrderEventPage>> {
    let mut connection = staff.acquire_connection().await?;
    require_assignment(&mut connection, &staff, &staff.member, OFFICE_ROLES, id).await?;
    let audience = Audience::from_member(&staff.member);
    let events = history::list_events(&mut connection, &staff, audience, id, &page).await?;
    Ok(Json(events))
}

#[utoipa::path(post, path = "/work-orders/{id}/notes", tag = "work_orders",
    params(("id" = Uuid, Path)), request_body = NewWorkOrderNote,
    responses((status = 200, description = "The new note", body = WorkOrderNote)))]
pub async fn add_work_order_note(
    staff: Staff<{ RECEPTION | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewWorkOrderNote>,
) -> ApiResult<Json<WorkOrderNote>> {
    let mut transaction = staff.begin().await?;
    require_assignment(&mut transaction, &staff, &staff.member, RECEPTION, id).await?;
    let note = notes::insert_note(&mut transaction, &staff, id, &body).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, note).await
}
