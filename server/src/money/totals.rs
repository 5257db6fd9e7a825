use rust_decimal::Decimal;

use super::currency::{AMOUNT_LIMIT, Currency};
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;

#[derive(Clone, Copy, Debug)]
pub struct PricedLine {
    pub line_total: Decimal,
    pub taxable: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Totals {
    /// The sum of the lines, before the discount.
    pub subtotal: Decimal,
    pub discount: Decimal,
    /// The share of the discount that reduces the taxable lines.
    pub taxable_discount: Decimal,
    /// The taxable lines less their share of the discount.
    pub taxable_amount: Decimal,
    pub tax: Decimal,
    pub total: Decimal,
}

/// `qty` and `unit_price` must be validated, which keeps their product within `Decimal`'s range.
pub fn calculate_line_total(currency: &Currency, qty: Decimal, unit_price: Decimal) -> Decimal {
    currency.round_amount(qty * unit_price)
}

/// Rounds tax once, on the taxable sum. `discount` is split between the taxable and non-taxable
/// lines in proportion. Fails if it exceeds the subtotal, or if a total reaches 10^12.
pub fn calculate_totals(
    currency: &Currency,
    lines: impl IntoIterator<Item = PricedLine>,
    tax_rate: Decimal,
    discount: Decimal,
) -> Result<Totals, FieldError> {
    let mut subtotal = Decimal::ZERO;
    let mut taxable_subtotal = Decimal::ZERO;
    for line in lines {
        subtotal += line.line_total;
        if line.taxable {
            taxable_subtotal += line.line_total;
        }
    }
    check_amount_limit(subtotal)?;
    if discount > subtotal {
        return Err(
            FieldError::new("discount_amount", FieldErrorCode::OutOfRange)
                .with_param("max", currency.to_money(subtotal)),
        );
    }

    let taxable_share = (discount * taxable_subtotal)
        .checked_div(subtotal)
        .unwrap_or_default();
    let taxable_discount = currency.round_amount(taxable_share);
    let taxable_amount = taxable_subtotal - taxable_discount;
    let tax = currency.round_amount(taxable_amount * tax_rate / Decimal::ONE_HUNDRED);
    let total = subtotal - discount + tax;
    check_amount_limit(total)?;
    Ok(Totals {
        subtotal,
        discount,
        taxable_discount,
        taxable_amount,
        tax,
        total,
    })
}

fn check_amount_limit(amount: Decimal) -> Result<(), FieldError> {
    if amount < AMOUNT_LIMIT {
        return Ok(());
    }
    Err(FieldError::new("lines", FieldErrorCode::OutOfRange)
        .with_param("max", AMOUNT_LIMIT - Decimal::ONE))
}
