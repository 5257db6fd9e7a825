use axum::Json;
use uuid::Uuid;

use super::enums::PartRequestStatus;
use super::models::{
    NewPartRequest, PartRequest, PartRequestFilter, PartRequestPage, PartRequestRejection,
    PartReturn,
};
use super::{queries, service};
use crate::http::{
    ApiError, ApiResult, PageQuery, STOREKEEPER, Staff, TECHNICIAN, ValidJson, ValidPath,
    ValidQuery, WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::text::trim_optional;
use crate::work_orders::visibility::require_assignment;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/part-requests", tag = "part_requests",
    params(PartRequestFilter, PageQuery),
    responses((status = 200, description = "Open requests oldest first; others newest first",
        body = PartRequestPage)))]
pub async fn list_part_requests(
    staff: Staff<STOREKEEPER>,
    ValidQuery(filter): ValidQuery<PartRequestFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PartRequestPage>> {
    let mut connection = staff.acquire_connection().await?;
    let requests = queries::list_part_requests(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(requests))
}

#[utoipa::path(get, path = "/my-part-requests", tag = "part_requests", params(PageQuery),
    responses((status = 200, description = "Requests on the caller's open orders, newest first",
        body = PartRequestPage)))]
pub async fn list_my_part_requests(
    staff: Staff<TECHNICIAN>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PartRequestPage>> {
    let mut connection = staff.acquire_connection().await?;
    let requests =
        queries::list_technician_requests(&mut connection, &staff, staff.member.id, &page).await?;
    Ok(Json(requests))
}

#[utoipa::path(post, path = "/part-requests", tag = "part_requests", request_body = NewPartRequest,
    responses((status = 200, description = "The new request", body = PartRequest)))]
pub async fn create_part_request(
    staff: Staff<{ TECHNICIAN | STOREKEEPER }>,
    ValidJson(body): ValidJson<NewPartRequest>,
) -> ApiResult<Json<PartRequest>> {
    let mut transaction = staff.begin().await?;
    let (member, order_id) = (&staff.member, body.work_order_id);
    require_assignment(&mut transaction, &staff, member, STOREKEEPER, order_id).await?;
    let id = service::create_request(&mut transaction, &staff, member.id, &body).await?;
    commit_request(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/part-requests/{id}/issue", tag = "part_requests",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The issued request", body = PartRequest)))]
pub async fn issue_part_request(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PartRequest>> {
    let mut transaction = staff.begin().await?;
    service::issue_request(&mut transaction, &staff, id).await?;
    commit_request(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/part-requests/{id}/reject", tag = "part_requests",
    params(("id" = Uuid, Path)), request_body = PartRequestRejection,
    responses((status = 200, description = "The rejected request", body = PartRequest)))]
pub async fn reject_part_request(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<PartRequestRejection>,
) -> ApiResult<Json<PartRequest>> {
    let mut transaction = staff.begin().await?;
    let reason = trim_optional(body.reason.as_deref());
    service::reject_request(&mut transaction, &staff, id, reason).await?;
    commit_request(transaction, &staff, id).await
}

/// Withdraws an open request. A technician may withdraw only their own.
#[utoipa::path(post, path = "/part-requests/{id}/cancel", tag = "part_requests",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The cancelled request", body = PartRequest)))]
pub async fn cancel_part_request(
    staff: Staff<{ TECHNICIAN | STOREKEEPER }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PartRequest>> {
    let mut transaction = staff.begin().await?;
    let (_, request) = service::lock_request(&mut transaction, &staff, id).await?;
    if request.requested_by != Some(staff.member.id) && !staff.member.has_any_role(STOREKEEPER) {
        return Err(ApiError::not_found("part request"));
    }
    let status = PartRequestStatus::Cancelled;
    service::resolve_request(&mut transaction, &staff, &request, status, None).await?;
    commit_request(transaction, &staff, id).await
}

/// Puts issued parts back in stock.
#[utoipa::path(post, path = "/part-requests/{id}/return", tag = "part_requests",
    params(("id" = Uuid, Path)), request_body = PartReturn,
    responses((status = 200, description = "The request with its returned_qty", body = PartRequest)))]
pub async fn return_part_request(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<PartReturn>,
) -> ApiResult<Json<PartRequest>> {
    let mut transaction = staff.begin().await?;
    let (order, request) = service::lock_request(&mut transaction, &staff, id).await?;
    let reason = trim_optional(body.reason.as_deref());
    service::return_request(&mut transaction, &staff, &order, &request, body.qty, reason).await?;
    commit_request(transaction, &staff, id).await
}

async fn commit_request(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<PartRequest>> {
    let request = queries::load_request(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::WorkOrder(request.work_order_id));
    transaction.commit(change, request).await
}
