use axum::Json;

use super::countries::{COUNTRY_PRESETS, find_country_preset};
use super::models::{CountryList, NewWorkshop, Workshop};
use super::queries::{insert_workshop, load_workshop};
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ANY_ROLE, ApiResult, OWNER, SignedIn, Staff, ValidJson};
use crate::memberships::queries::insert_owner;

#[utoipa::path(get, path = "/countries", tag = "workshops", security(()),
    responses((status = 200, description = "The country presets", body = CountryList)))]
pub async fn list_countries() -> Json<CountryList> {
    Json(CountryList {
        items: COUNTRY_PRESETS.clone(),
    })
}

#[utoipa::path(post, path = "/workshops", tag = "workshops", security(("access_token" = [])),
    request_body = NewWorkshop,
    responses((status = 200, description = "The workshop, owned by the caller", body = Workshop)))]
pub async fn create_workshop(
    user: SignedIn,
    ValidJson(body): ValidJson<NewWorkshop>,
) -> ApiResult<Json<Workshop>> {
    let preset = body.country.as_deref().and_then(find_country_preset);
    let preset = preset.ok_or(FieldError::new("country", FieldErrorCode::InvalidValue))?;

    let mut transaction = user.begin().await?;
    let workshop_id = insert_workshop(&mut transaction, &user, &body, preset).await?;
    insert_owner(&mut transaction, &user, workshop_id).await?;
    let workshop = load_workshop(&mut transaction, &user.state, workshop_id, true).await?;
    transaction.commit_silently(workshop).await
}

#[utoipa::path(get, path = "/workshop", tag = "workshops",
    responses((status = 200, description = "The current workshop", body = Workshop)))]
pub async fn get_workshop(staff: Staff<ANY_ROLE>) -> ApiResult<Json<Workshop>> {
    let mut connection = staff.acquire_connection().await?;
    let is_owner = staff.member.has_any_role(OWNER);
    Ok(Json(
        load_workshop(
            &mut connection,
            &staff.user.state,
            staff.workshop.id,
            is_owner,
        )
        .await?,
    ))
}
