use axum::Json;
use uuid::Uuid;

use super::history::{self, WorkOrderEventPage};
use super::listing::{self, StageCounts, WorkOrderFilter, WorkOrderPage};
use super::notes::{self, NewWorkOrderNote, WorkOrderNote};
use super::visibility::{Audience, OFFICE_ROLES, require_assignment};
use crate::http::{
    ApiResult, PageQuery, RECEPTION, Staff, TECHNICIAN, ValidJson, ValidPath, ValidQuery,
};
use crate::infra::changes::ChangeSubject;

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
    Ok(Json(listing::count_stages(&mut connection, &staff).await?))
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
