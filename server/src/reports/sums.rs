use std::ops::Add;

use rust_decimal::{Decimal, RoundingStrategy};

use super::models::{MethodAmount, ReportFigures};
use super::periods::Period;
use crate::money::{Currency, Quantity};
use crate::payments::enums::PaymentMethod;

/// The additive values of a period, from which its figures are derived.
#[derive(Clone, Copy, Default)]
pub struct PeriodSums {
    pub revenue: Decimal,
    pub tax: Decimal,
    pub parts_revenue: Decimal,
    /// Invoices with revenue, less their credit notes.
    pub invoice_count: i64,
    pub cash: Decimal,
    pub card: Decimal,
    pub transfer: Decimal,
    pub parts_cost: Decimal,
    pub line_count: i64,
    pub approved_line_count: i64,
}

impl Add for PeriodSums {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            revenue: self.revenue + other.revenue,
            tax: self.tax + other.tax,
            parts_revenue: self.parts_revenue + other.parts_revenue,
            invoice_count: self.invoice_count + other.invoice_count,
            cash: self.cash + other.cash,
            card: self.card + other.card,
            transfer: self.transfer + other.transfer,
            parts_cost: self.parts_cost + other.parts_cost,
            line_count: self.line_count + other.line_count,
            approved_line_count: self.approved_line_count + other.approved_line_count,
        }
    }
}

impl PeriodSums {
    pub fn build_figures(self, period: Period, currency: &Currency) -> ReportFigures {
        let amounts_by_method = [
            (PaymentMethod::Cash, self.cash),
            (PaymentMethod::Card, self.card),
            (PaymentMethod::Transfer, self.transfer),
        ];
        ReportFigures {
            period,
            revenue: currency.to_money(self.revenue),
            tax_collected: currency.to_money(self.tax),
            collections: currency.to_money(self.cash + self.card + self.transfer),
            collections_by_method: amounts_by_method.map(|(method, amount)| MethodAmount {
                method,
                amount: currency.to_money(amount),
            }),
            parts_cost: currency.to_money(self.parts_cost),
            parts_margin: currency.to_money(self.parts_revenue - self.parts_cost),
            average_invoice: (self.invoice_count > 0)
                .then(|| currency.to_money(self.revenue / Decimal::from(self.invoice_count))),
            approval_rate: self.calculate_approval_rate(),
        }
    }

    fn calculate_approval_rate(self) -> Option<Quantity> {
        let rate = Decimal::from(self.approved_line_count * 100)
            .checked_div(Decimal::from(self.line_count))?;
        let rounded = rate.round_dp_with_strategy(1, RoundingStrategy::MidpointAwayFromZero);
        Some(rounded.into())
    }
}
