//! The packages that a new workshop starts with.

use anyhow::Context;
use rust_decimal::{Decimal, dec};
use sqlx::PgConnection;

use super::models::ServicePackageInput;
use super::queries::insert_package;
use crate::http::ApiResult;
use crate::workshops::scope::WorkshopScope;

/// Priced in Saudi riyals.
const STARTER_PACKAGES_JSON: &str = include_str!("../../data/starter_packages.json");

pub async fn insert_starter_packages(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<()> {
    let packages: Vec<ServicePackageInput> =
        serde_json::from_str(STARTER_PACKAGES_JSON).context("starter_packages.json is invalid")?;
    let price_factor = get_price_factor(&scope.workshop.currency.code);
    for mut package in packages {
        for line in &mut package.lines {
            line.unit_price = (line.unit_price * price_factor).ceil();
        }
        insert_package(connection, scope, &package).await?;
    }
    Ok(())
}

/// Gives example prices of a plausible magnitude, for the owner to edit. These are not exchange rates.
fn get_price_factor(currency_code: &str) -> Decimal {
    match currency_code {
        "BHD" | "KWD" | "OMR" => dec!(0.1),
        "JOD" => dec!(0.2),
        "EUR" | "GBP" | "USD" => dec!(0.3),
        "AUD" | "CAD" | "NZD" => dec!(0.5),
        "MAD" => dec!(2),
        "ZAR" => dec!(5),
        "EGP" | "INR" | "TRY" => dec!(10),
        "DZD" | "JPY" | "KES" => dec!(30),
        "IQD" | "NGN" => dec!(300),
        _ => Decimal::ONE,
    }
}
