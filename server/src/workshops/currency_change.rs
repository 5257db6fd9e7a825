//! When a workshop's currency may change, and what the change does to stored prices.

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::WorkshopErrorCode;
use super::scope::WorkshopScope;
use crate::http::{ApiError, ApiResult};
use crate::money::Currency;

/// Fixes the currency and the country, for a document that states an amount in them. Refuses with
/// 409 if either changed after `scope` was read. Until a first document commits it locks the
/// workshop's row, so call it before locking a membership or a work order.
pub async fn lock_currency(connection: &mut PgConnection, scope: &WorkshopScope) -> ApiResult<()> {
    let workshop = &scope.workshop;
    if workshop.is_currency_locked {
        return Ok(());
    }
    let current = sqlx::query!(
        "UPDATE workshops SET is_currency_locked = true WHERE id = $1 RETURNING currency, country",
        workshop.id,
    )
    .fetch_one(connection)
    .await?;
    if current.currency == workshop.currency.code && current.country == workshop.country {
        return Ok(());
    }
    Err(ApiError::conflict(
        WorkshopErrorCode::CurrencyChanged,
        "currency or country changed during the request",
    ))
}

/// Rounds every editable amount to the minor unit of `currency`, so that it is still valid input.
/// Every estimate is a draft here, since any other locks the currency.
pub async fn round_stored_amounts(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    currency: &Currency,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH rounded_parts AS (
             UPDATE parts SET cost = round(cost, $2), price = round(price, $2) WHERE workshop_id = $1
         ), rounded_package_lines AS (
             UPDATE service_package_lines SET unit_price = round(unit_price, $2)
             WHERE workshop_id = $1
         ), rounded_estimate_lines AS (
             UPDATE estimate_lines SET unit_price = round(unit_price, $2),
                 line_total = round(qty * round(unit_price, $2), $2)
             WHERE workshop_id = $1
         ), rounded_supplier_order_lines AS (
             UPDATE supplier_order_lines SET cost = round(cost, $2) WHERE workshop_id = $1
         )
         UPDATE memberships SET monthly_base = round(monthly_base, $2) WHERE workshop_id = $1",
        workshop_id,
        currency.minor_units.cast_signed(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
