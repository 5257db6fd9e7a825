//! Currencies, amounts and document totals.

mod currency;
mod totals;

pub use currency::{AMOUNT_LIMIT, Currency, Money, Quantity, group_digits};
pub use totals::{PricedLine, Totals, calculate_line_total, calculate_totals};
