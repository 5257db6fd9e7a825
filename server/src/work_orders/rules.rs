use rust_decimal::Decimal;

use super::enums::PaymentState;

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
