use sqlx::PgConnection;
use uuid::Uuid;

use super::currency_change::round_stored_amounts;
use super::details::WorkshopDetails;
use super::errors::WorkshopErrorCode;
use super::input::WorkshopInput;
use super::queries;
use super::scope::{WorkshopScope, load_workshop_context};
use crate::accounts::queries::load_user;
use crate::http::{ApiError, ApiResult, OrNotFound, SignedIn};
use crate::inspections::insert_default_checklist;
use crate::media::queries::find_media;
use crate::memberships::queries::insert_owner;
use crate::money::Currency;
use crate::service_packages::insert_starter_packages;

/// Creates a workshop that `user` owns.
pub async fn set_up_workshop(
    connection: &mut PgConnection,
    user: &SignedIn,
    input: WorkshopInput,
) -> ApiResult<Uuid> {
    let locale = load_user(&mut *connection, user.user_id).await?.locale;
    let details = WorkshopDetails::new(locale).apply_input(input)?;
    if details.logo_media_id.is_some() {
        return Err(ApiError::not_found("media"));
    }
    let workshop_id = queries::insert_workshop(connection, &details, user.now).await?;
    queries::update_details(connection, workshop_id, &details).await?;
    insert_owner(connection, user, workshop_id).await?;
    insert_default_checklist(connection, workshop_id).await?;
    let workshop = load_workshop_context(connection, workshop_id).await?;
    let scope = WorkshopScope::new(&user.state, workshop, Some(user.user_id));
    insert_starter_packages(connection, &scope).await?;
    Ok(workshop_id)
}

/// Applies `input`. Anyone but an owner may only fill in tax details that are missing.
pub async fn change_details(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    input: WorkshopInput,
    is_owner: bool,
) -> ApiResult<()> {
    let workshop_id = scope.workshop.id;
    queries::lock_workshop(connection, workshop_id).await?;
    let stored = queries::load_stored_workshop(connection, workshop_id).await?;
    let previous = stored.details;
    let details = previous.apply_input(input)?;
    if !is_owner && !details.preserves_tax_profile(&previous) {
        return Err(ApiError::forbidden(
            "only an owner can change a tax detail that is already set",
        ));
    }
    if let Some(media_id) = details.logo_media_id {
        find_media(&mut *connection, media_id)
            .await?
            .filter(|media| media.workshop_id == workshop_id)
            .or_not_found("media")?;
    }

    let changes_currency = details.currency != previous.currency;
    if (changes_currency || details.country != previous.country) && stored.is_currency_locked {
        return Err(ApiError::conflict(
            WorkshopErrorCode::CurrencyLocked,
            "currency and country are locked by a sent estimate, invoice, bill or payroll entry",
        ));
    }
    if changes_currency {
        round_stored_amounts(connection, workshop_id, &Currency::new(&details.currency)).await?;
    }
    Ok(queries::update_details(connection, workshop_id, &details).await?)
}
