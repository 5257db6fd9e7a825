use derive_more::Display;
use rust_decimal::{Decimal, RoundingStrategy, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;

/// Every amount and total is below this.
pub const AMOUNT_LIMIT: Decimal = dec!(1_000_000_000_000);

const THREE_DECIMAL_CURRENCIES: [&str; 7] = ["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"];
const ZERO_DECIMAL_CURRENCIES: [&str; 16] = [
    "BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV",
    "XAF", "XOF", "XPF",
];

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Currency {
    /// The ISO 4217 code.
    pub code: String,
    pub minor_units: u32,
}

/// An amount in a response, written with exactly the currency's decimal places, such as `230.00`.
#[derive(Clone, Copy, Debug, Display, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Money(Decimal);

/// A quantity or rate in a response, written without trailing zeros, such as `1.5`.
#[derive(Clone, Copy, Debug, Display, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Quantity(Decimal);

impl Currency {
    pub fn new(code: &str) -> Self {
        let minor_units = if THREE_DECIMAL_CURRENCIES.contains(&code) {
            3
        } else if ZERO_DECIMAL_CURRENCIES.contains(&code) {
            0
        } else {
            2
        };
        Self {
            code: code.to_owned(),
            minor_units,
        }
    }

    /// Rounds half-up to the minor unit.
    pub fn round_amount(&self, amount: Decimal) -> Decimal {
        amount.round_dp_with_strategy(self.minor_units, RoundingStrategy::MidpointAwayFromZero)
    }

    pub fn to_money(&self, amount: Decimal) -> Money {
        // Normalizing turns a negative zero into zero.
        let mut rounded = self.round_amount(amount).normalize();
        rounded.rescale(self.minor_units);
        Money(rounded)
    }

    /// Returns `amount` with the currency's code, such as `SAR 1,234.50`.
    pub fn format_amount(&self, amount: Decimal) -> String {
        format!("{} {}", self.code, self.to_money(amount).format_grouped())
    }

    /// Refuses an input `amount` that is finer than the minor unit.
    pub fn check_decimal_places(&self, field: &str, amount: Decimal) -> Result<(), FieldError> {
        if amount.normalize().scale() <= self.minor_units {
            return Ok(());
        }
        Err(FieldError::new(field, FieldErrorCode::TooManyDecimals)
            .with_param("max", self.minor_units))
    }
}

impl Money {
    pub fn to_decimal(self) -> Decimal {
        self.0
    }

    /// Returns the amount with group separators, such as `1,234.50`.
    pub fn format_grouped(self) -> String {
        group_digits(&self.0.to_string())
    }
}

/// Adds group separators to the whole part of a decimal `number`.
pub fn group_digits(number: &str) -> String {
    let mut text = number.to_owned();
    let first_digit_index = usize::from(text.starts_with('-'));
    let mut index = text.find('.').unwrap_or(text.len());
    while index > first_digit_index + 3 {
        index -= 3;
        text.insert(index, ',');
    }
    text
}

impl Quantity {
    pub fn to_decimal(self) -> Decimal {
        self.0
    }
}

impl From<Decimal> for Quantity {
    fn from(value: Decimal) -> Self {
        Self(value.normalize())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn to_money_writes_zero_with_the_currency_scale() {
        assert_eq!(
            Currency::new("SAR").to_money(-Decimal::ZERO).to_string(),
            "0.00"
        );
    }

    #[test]
    fn round_amount_rounds_midpoint_up() {
        assert_eq!(Currency::new("SAR").round_amount(dec!(1.545)), dec!(1.55));
    }

    #[test]
    fn check_decimal_places_rejects_fraction_of_minor_unit() {
        assert!(
            Currency::new("SAR")
                .check_decimal_places("amount", dec!(1.005))
                .is_err()
        );
    }

    #[test]
    fn format_grouped_separates_thousands() {
        let money = Currency::new("KWD").to_money(dec!(-123456.5));
        assert_eq!(money.format_grouped(), "-123,456.500");
    }
}
