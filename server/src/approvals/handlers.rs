use axum::Json;
use axum::extract::State;

use super::linking::grant_access;
use super::models::{Approval, ApprovalAccess, ApprovalLinkResult};
use super::queries::load_approval;
use super::service::{find_link, lock_link, record_view, respond_by_token};
use crate::estimates::enums::ResponseChannel;
use crate::estimates::models::EstimateResponse;
use crate::http::{
    ApiResult, EmptyBody, OrNotFound, SignedIn, ValidJson, ValidPath, WriteTransaction,
};
use crate::infra::database::begin_keyed_read;
use crate::state::AppState;

/// Changes nothing, since messengers prefetch links. A link that no longer works gives 410.
#[utoipa::path(get, path = "/estimates/{token}", tag = "approvals", security(()),
    params(("token" = String, Path)),
    responses((status = 200, description = "The estimate behind the link", body = Approval)))]
pub async fn get_approval(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
) -> ApiResult<Json<Approval>> {
    let mut connection = state.pool.acquire().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let link = find_link(&mut connection, &state, &token)
        .await?
        .or_not_found("estimate")?;
    link.require_valid()?;
    Ok(Json(load_approval(&mut connection, &link).await?))
}

#[utoipa::path(post, path = "/estimates/{token}/view", tag = "approvals", security(()),
    params(("token" = String, Path)),
    responses((status = 200, description = "The first view is recorded", body = EmptyBody)))]
pub async fn mark_approval_viewed(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let (link, _) = lock_link(&mut transaction, &state, &token).await?;
    if !record_view(&mut transaction, &link).await? {
        return Ok(Json(EmptyBody {}));
    }
    transaction.commit(link.build_change(), EmptyBody {}).await
}

/// Links the signed-in account to the estimate's customer or order, and records the view.
#[utoipa::path(post, path = "/estimates/{token}/link", tag = "approvals",
    security(("access_token" = [])), params(("token" = String, Path)), request_body = EmptyBody,
    responses((status = 200, description = "The account's access", body = ApprovalLinkResult)))]
pub async fn link_approval(
    user: SignedIn,
    ValidPath(token): ValidPath<String>,
) -> ApiResult<Json<ApprovalLinkResult>> {
    let mut transaction = user.begin().await?;
    let (link, order) = lock_link(&mut transaction, &user.state, &token).await?;
    let access = grant_access(&mut transaction, &link.scope, &order, user.user_id).await?;
    if access != ApprovalAccess::StaffPreview {
        record_view(&mut transaction, &link).await?;
    }
    transaction
        .commit(link.build_change(), ApprovalLinkResult { access })
        .await
}

#[utoipa::path(post, path = "/estimates/{token}/respond", tag = "approvals", security(()),
    params(("token" = String, Path)), request_body = EstimateResponse,
    responses((status = 200, description = "The estimate with its approved totals", body = Approval)))]
pub async fn respond_to_estimate(
    State(state): State<AppState>,
    ValidPath(token): ValidPath<String>,
    ValidJson(body): ValidJson<EstimateResponse>,
) -> ApiResult<Json<Approval>> {
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let link = respond_by_token(
        &mut transaction,
        &state,
        &token,
        &body,
        ResponseChannel::App,
    )
    .await?;
    let approval = load_approval(&mut transaction, &link).await?;
    transaction.commit(link.build_change(), approval).await
}
