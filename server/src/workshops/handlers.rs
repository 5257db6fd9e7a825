use axum::Json;

use super::countries::COUNTRY_PRESETS;
use super::input::{TaxProfileUpdate, WorkshopInput};
use super::models::{CountryList, CurrencyLock, Workshop};
use super::queries::{load_workshop, mark_workshop_closed, replace_code};
use super::service::{change_details, set_up_workshop};
use crate::http::{
    ACCOUNTANT, ANY_ROLE, ApiResult, EmptyBody, OWNER, SignedIn, Staff, ValidJson, WriteTransaction,
};
use crate::infra::changes::ChangeSubject;

#[utoipa::path(get, path = "/countries", tag = "workshops", security(()),
    responses((status = 200, description = "The country presets", body = CountryList)))]
pub async fn list_countries() -> Json<CountryList> {
    Json(CountryList {
        items: COUNTRY_PRESETS.clone(),
    })
}

#[utoipa::path(post, path = "/workshops", tag = "workshops", security(("access_token" = [])),
    request_body = WorkshopInput,
    responses((status = 200, description = "The workshop, owned by the caller", body = Workshop)))]
pub async fn create_workshop(
    user: SignedIn,
    ValidJson(body): ValidJson<WorkshopInput>,
) -> ApiResult<Json<Workshop>> {
    let mut transaction = user.begin().await?;
    let workshop_id = set_up_workshop(&mut transaction, &user, body).await?;
    let workshop = load_workshop(&mut transaction, &user.state, workshop_id, true).await?;
    transaction.commit_silently(workshop).await
}

#[utoipa::path(get, path = "/workshop", tag = "workshops",
    responses((status = 200, description = "The current workshop", body = Workshop)))]
pub async fn get_workshop(staff: Staff<ANY_ROLE>) -> ApiResult<Json<Workshop>> {
    let mut connection = staff.acquire_connection().await?;
    let is_owner = staff.member.has_any_role(OWNER);
    let state = &staff.user.state;
    let workshop = load_workshop(&mut connection, state, staff.workshop.id, is_owner).await?;
    Ok(Json(workshop))
}

#[utoipa::path(patch, path = "/workshop", tag = "workshops", request_body = WorkshopInput,
    responses((status = 200, description = "The updated workshop", body = Workshop)))]
pub async fn update_workshop(
    staff: Staff<OWNER>,
    ValidJson(body): ValidJson<WorkshopInput>,
) -> ApiResult<Json<Workshop>> {
    let mut transaction = staff.begin().await?;
    change_details(&mut transaction, &staff, body, true).await?;
    commit_workshop(transaction, &staff).await
}

/// An accountant can fill in missing values; only an owner can change one that is set.
#[utoipa::path(patch, path = "/workshop/tax-profile", tag = "workshops",
    request_body = TaxProfileUpdate,
    responses((status = 200, description = "The updated workshop", body = Workshop)))]
pub async fn update_tax_profile(
    staff: Staff<ACCOUNTANT>,
    ValidJson(body): ValidJson<TaxProfileUpdate>,
) -> ApiResult<Json<Workshop>> {
    let mut transaction = staff.begin().await?;
    let is_owner = staff.member.has_any_role(OWNER);
    change_details(&mut transaction, &staff, body.into(), is_owner).await?;
    commit_workshop(transaction, &staff).await
}

#[utoipa::path(get, path = "/workshop/currency-lock", tag = "workshops",
    responses((status = 200, description = "Whether currency and country are fixed", body = CurrencyLock)))]
pub async fn get_currency_lock(staff: Staff<OWNER>) -> Json<CurrencyLock> {
    Json(CurrencyLock {
        is_locked: staff.workshop.is_currency_locked,
    })
}

#[utoipa::path(post, path = "/workshop/code", tag = "workshops",
    responses((status = 200, description = "The workshop with its new code", body = Workshop)))]
pub async fn regenerate_workshop_code(staff: Staff<OWNER>) -> ApiResult<Json<Workshop>> {
    let mut transaction = staff.begin().await?;
    replace_code(&mut transaction, staff.workshop.id).await?;
    commit_workshop(transaction, &staff).await
}

/// Removes every member and disables the workshop code. The records are kept.
#[utoipa::path(post, path = "/workshop/close", tag = "workshops",
    responses((status = 200, description = "The workshop is closed", body = EmptyBody)))]
pub async fn close_workshop(staff: Staff<OWNER>) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    mark_workshop_closed(&mut transaction, staff.workshop.id, staff.now).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, EmptyBody {}).await
}

async fn commit_workshop<const ROLES: u8>(
    mut transaction: WriteTransaction,
    staff: &Staff<ROLES>,
) -> ApiResult<Json<Workshop>> {
    let is_owner = staff.member.has_any_role(OWNER);
    let state = &staff.user.state;
    let workshop = load_workshop(&mut transaction, state, staff.workshop.id, is_owner).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, workshop).await
}
