//! Currencies, amounts and document totals.

mod currency;
mod totals;

pub use currency::{AMOUNT_LIMIT, Currency, Money, Quantity};
pub use totals::{PricedLine, Totals, calculate_line_total, calculate_totals};
