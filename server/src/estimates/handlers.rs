use axum::Json;
use uuid::Uuid;

use super::drafts::save_draft;
use super::email::enqueue_estimate_email;
use super::lifecycle::{self, load_open_estimate, lock_estimable_order};
use super::models::{
    Estimate, EstimateDelivery, EstimateDraft, EstimateResponse, RecordedEstimateResponse,
    SentEstimate,
};
use super::queries::load_estimate;
use super::responses::apply_response;
use super::sending::issue_approval_link;
use crate::http::{ApiResult, EmptyBody, RECEPTION, Staff, ValidJson, ValidPath};
use crate::infra::changes::ChangeSubject;
use crate::work_orders::locking::lock_work_order;
use crate::workshops::currency_change::lock_currency;

/// Replaces the order's draft, or starts a new version and expires the sent one.
#[utoipa::path(post, path = "/work-orders/{id}/estimates", tag = "estimates",
    params(("id" = Uuid, Path)), request_body = EstimateDraft,
    responses((status = 200, description = "The draft", body = Estimate)))]
pub async fn save_estimate(
    staff: Staff<RECEPTION>,
    ValidPath(work_order_id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<EstimateDraft>,
) -> ApiResult<Json<Estimate>> {
    let mut transaction = staff.begin().await?;
    let order = lock_estimable_order(&mut transaction, &staff, work_order_id).await?;
    if let Some(revised_id) = body.revised_estimate_id {
        load_open_estimate(&mut transaction, &staff, &order, revised_id).await?;
    }
    let id = save_draft(&mut transaction, &staff, &order, &body.lines).await?;
    let estimate = load_estimate(&mut transaction, &staff, order.id, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, estimate).await
}

/// Sends a draft. Sending again makes a new link and invalidates the earlier one.
#[utoipa::path(post, path = "/work-orders/{id}/estimates/{estimate_id}/send", tag = "estimates",
    params(("id" = Uuid, Path), ("estimate_id" = Uuid, Path)), request_body = EstimateDelivery,
    responses((status = 200, description = "The approval link", body = SentEstimate)))]
pub async fn send_estimate(
    staff: Staff<RECEPTION>,
    ValidPath((work_order_id, id)): ValidPath<(Uuid, Uuid)>,
    ValidJson(body): ValidJson<EstimateDelivery>,
) -> ApiResult<Json<SentEstimate>> {
    let mut transaction = staff.begin().await?;
    lock_currency(&mut transaction, &staff).await?;
    let mut order = lock_estimable_order(&mut transaction, &staff, work_order_id).await?;
    let estimate = load_open_estimate(&mut transaction, &staff, &order, id).await?;
    let settings = &staff.user.state.settings;
    let sent =
        issue_approval_link(&mut transaction, &staff, settings, &mut order, &estimate).await?;
    if body.send_email != Some(false) {
        let is_required = body.send_email.is_some();
        enqueue_estimate_email(&mut transaction, &staff, &order, &sent, is_required).await?;
    }
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, sent).await
}

/// Deletes a draft, or withdraws a sent estimate.
#[utoipa::path(post, path = "/work-orders/{id}/estimates/{estimate_id}/withdraw", tag = "estimates",
    params(("id" = Uuid, Path), ("estimate_id" = Uuid, Path)), request_body = EmptyBody,
    responses((status = 200, description = "The estimate is withdrawn", body = EmptyBody)))]
pub async fn withdraw_estimate(
    staff: Staff<RECEPTION>,
    ValidPath((work_order_id, id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    let order = lock_work_order(&mut transaction, &staff, work_order_id).await?;
    let estimate = load_open_estimate(&mut transaction, &staff, &order, id).await?;
    lifecycle::withdraw_estimate(&mut transaction, &staff, &order, &estimate).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, EmptyBody {}).await
}

/// Records an answer that the customer gave to staff. The estimate may be a draft, and its link
/// may have timed out.
#[utoipa::path(post, path = "/work-orders/{id}/estimates/{estimate_id}/response", tag = "estimates",
    params(("id" = Uuid, Path), ("estimate_id" = Uuid, Path)),
    request_body = RecordedEstimateResponse,
    responses((status = 200, description = "The answered estimate", body = Estimate)))]
pub async fn record_estimate_response(
    staff: Staff<RECEPTION>,
    ValidPath((work_order_id, id)): ValidPath<(Uuid, Uuid)>,
    ValidJson(body): ValidJson<RecordedEstimateResponse>,
) -> ApiResult<Json<Estimate>> {
    let response = EstimateResponse {
        signer_name: body.signer_name,
        approved_line_ids: body.approved_line_ids,
        signature: None,
    };
    let mut transaction = staff.begin().await?;
    lock_currency(&mut transaction, &staff).await?;
    let mut order = lock_estimable_order(&mut transaction, &staff, work_order_id).await?;
    load_open_estimate(&mut transaction, &staff, &order, id).await?;
    apply_response(
        &mut transaction,
        &staff,
        &mut order,
        id,
        &response,
        body.channel.into(),
    )
    .await?;
    let estimate = load_estimate(&mut transaction, &staff, order.id, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, estimate).await
}
