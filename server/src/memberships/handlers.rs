use axum::Json;
use uuid::Uuid;

use super::models::{JoinRequest, Membership, MembershipUpdate};
use super::queries;
use crate::http::{ApiError, ApiResult, OWNER, OrNotFound, SignedIn, Staff, ValidJson, ValidPath};
use crate::infra::changes::{Change, ChangeSubject};
use crate::text::normalize_code;
use crate::workshops::errors::WorkshopErrorCode;

#[utoipa::path(post, path = "/memberships", tag = "memberships", security(("access_token" = [])),
    request_body = JoinRequest,
    responses((status = 200, description = "The pending membership", body = Membership)))]
pub async fn join_workshop(
    user: SignedIn,
    ValidJson(body): ValidJson<JoinRequest>,
) -> ApiResult<Json<Membership>> {
    let mut transaction = user.begin().await?;
    let membership =
        queries::insert_join_request(&mut transaction, &user, &normalize_code(&body.code))
            .await?
            .ok_or_else(|| {
                ApiError::conflict(WorkshopErrorCode::InvalidJoinCode, "code is unknown")
            })?;
    let subject = ChangeSubject::Membership(membership.id);
    transaction
        .commit(
            Change {
                workshop_id: membership.workshop_id,
                subject,
            },
            membership,
        )
        .await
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
    let membership = queries::update_membership(&mut transaction, staff.workshop.id, id, &body)
        .await?
        .or_not_found("membership")?;
    transaction
        .commit(
            staff.build_change(ChangeSubject::Membership(id)),
            membership,
        )
        .await
}
