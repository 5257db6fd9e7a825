//! When a workshop's currency may change, and what the change does to stored prices.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::money::Currency;

/// The currency and the country are fixed once a document states an amount in them.
pub async fn is_currency_locked(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM estimates WHERE workshop_id = $1 AND status <> 'draft')
               OR EXISTS (SELECT FROM invoices WHERE workshop_id = $1)
               OR EXISTS (SELECT FROM supplier_bills WHERE workshop_id = $1)
               OR EXISTS (SELECT FROM payroll_entries WHERE workshop_id = $1) AS "is_locked!""#,
        workshop_id,
    )
    .fetch_one(connection)
    .await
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
