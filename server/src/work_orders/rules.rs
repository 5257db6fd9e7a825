use rust_decimal::Decimal;

use super::enums::PaymentState;
use crate::money::{Money, PricedLine, calculate_totals};
use crate::workshops::scope::WorkshopScope;

/// `invoice_balance` is the balance of the order's final invoice, if one stands.
pub fn get_payment_state(
    invoice_balance: Option<Decimal>,
    payment_terms_days: i32,
) -> PaymentState {
    match invoice_balance {
        None => PaymentState::NotInvoiced,
        Some(balance) if balance.is_zero() => PaymentState::Paid,
        Some(_) if payment_terms_days > 0 => PaymentState::OnTerms,
        Some(_) => PaymentState::Unpaid,
    }
}

/// Adds tax to the sums of an order's approved lines. `subtotal` is `None` when it has no such line.
pub fn calculate_approved_total(
    scope: &WorkshopScope,
    subtotal: Option<Decimal>,
    taxable_subtotal: Option<Decimal>,
) -> Option<Money> {
    let taxable_subtotal = taxable_subtotal.unwrap_or_default();
    let lines = [
        (taxable_subtotal, true),
        (subtotal? - taxable_subtotal, false),
    ]
    .map(|(line_total, taxable)| PricedLine {
        line_total,
        taxable,
    });
    let workshop = &scope.workshop;
    let totals =
        calculate_totals(&workshop.currency, lines, workshop.tax_rate, Decimal::ZERO).ok()?;
    Some(scope.to_money(totals.total))
}
