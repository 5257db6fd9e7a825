use axum::Json;
use uuid::Uuid;

use super::joining::{redeem_code, withdraw_request};
use super::models::{
    JoinRequest, JoinResult, Membership, MembershipFilter, MembershipPage, MembershipUpdate,
    TechnicianList,
};
use super::queries;
use super::service::change_membership;
use crate::auth::attempt_limits::JOIN_CODE_LIMIT;
use crate::auth::client_address::ClientAddress;
use crate::http::{
    ApiError, ApiResult, EmptyBody, OWNER, PageQuery, RECEPTION, SignedIn, Staff, ValidJson,
    ValidPath, ValidQuery,
};
use crate::infra::changes::ChangeSubject;
use crate::text::normalize_code;
use crate::workshops::errors::WorkshopErrorCode;

#[utoipa::path(post, path = "/memberships", tag = "memberships", security(("access_token" = [])),
    request_body = JoinRequest,
    responses((status = 200, description = "The pending membership or the linked customer", body = JoinResult)))]
pub async fn join_workshop(
    user: SignedIn,
    address: ClientAddress,
    ValidJson(body): ValidJson<JoinRequest>,
) -> ApiResult<Json<JoinResult>> {
    let attempt = async {
        let mut transaction = user.begin().await?;
        match redeem_code(&mut transaction, &user, &normalize_code(&body.code)).await? {
            Some(result) => Ok(Some(
                transaction.commit(result.build_change(), result).await?,
            )),
            None => Ok(None),
        }
    };
    JOIN_CODE_LIMIT
        .run_attempt(&user.state, &user.user_id.to_string(), address, attempt)
        .await?
        .ok_or_else(|| ApiError::conflict(WorkshopErrorCode::InvalidJoinCode, "code is unknown"))
}

#[utoipa::path(post, path = "/memberships/{id}/withdraw", tag = "memberships",
    security(("access_token" = [])), params(("id" = Uuid, Path)),
    responses((status = 200, description = "The caller's request is withdrawn", body = EmptyBody)))]
pub async fn withdraw_join_request(
    user: SignedIn,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = user.begin().await?;
    let change = withdraw_request(&mut transaction, &user, id).await?;
    transaction.commit(change, EmptyBody {}).await
}

#[utoipa::path(get, path = "/memberships", tag = "memberships", params(MembershipFilter, PageQuery),
    responses((status = 200, description = "Join requests, then members", body = MembershipPage)))]
pub async fn list_memberships(
    staff: Staff<OWNER>,
    ValidQuery(filter): ValidQuery<MembershipFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<MembershipPage>> {
    let mut connection = staff.acquire_connection().await?;
    let page = queries::list_memberships(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(page))
}

#[utoipa::path(get, path = "/memberships/{id}", tag = "memberships", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The membership", body = Membership)))]
pub async fn get_membership(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Membership>> {
    let mut connection = staff.acquire_connection().await?;
    let membership = queries::load_membership(&mut connection, &staff, id).await?;
    Ok(Json(membership))
}

#[utoipa::path(patch, path = "/memberships/{id}", tag = "memberships",
    params(("id" = Uuid, Path)), request_body = MembershipUpdate,
    responses((status = 200, description = "The updated membership", body = Membership)))]
pub async fn update_membership(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<MembershipUpdate>,
) -> ApiResult<Json<Membership>> {
    let mut transaction = staff.begin().await?;
    change_membership(&mut transaction, &staff, id, body).await?;
    let membership = queries::load_membership(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Membership(id));
    transaction.commit(change, membership).await
}

#[utoipa::path(get, path = "/technicians", tag = "memberships",
    responses((status = 200, description = "Technicians, then owners", body = TechnicianList)))]
pub async fn list_technicians(staff: Staff<RECEPTION>) -> ApiResult<Json<TechnicianList>> {
    let mut connection = staff.acquire_connection().await?;
    let items = queries::list_technicians(&mut connection, &staff).await?;
    Ok(Json(TechnicianList { items }))
}
