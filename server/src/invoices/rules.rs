//! The arithmetic of invoices that needs no database.

use jiff_sqlx::Date;
use rust_decimal::Decimal;

use super::enums::{InvoiceKind, InvoiceStatus};
use super::snapshot::{AppliedPrepayment, InvoiceSnapshot};
use crate::money::{Currency, Totals};

/// What a document adds to reports.
#[derive(Clone, Copy, Default)]
pub struct ReportedAmounts {
    pub revenue: Decimal,
    pub tax: Decimal,
    pub parts_revenue: Decimal,
}

pub fn format_invoice_number(sequence_number: i32) -> String {
    format!("INV-{sequence_number:06}")
}

/// `payable_amount` is the total less the prepayments.
pub fn derive_status(payable_amount: Decimal, paid: Decimal) -> InvoiceStatus {
    if paid >= payable_amount {
        InvoiceStatus::Paid
    } else if paid.is_zero() {
        InvoiceStatus::Unpaid
    } else {
        InvoiceStatus::Partial
    }
}

pub fn is_overdue(status: InvoiceStatus, due_date: Date, today: Date) -> bool {
    status.is_open() && due_date < today
}

pub fn calculate_percentage(currency: &Currency, amount: Decimal, percent: Decimal) -> Decimal {
    currency.round_amount(amount * percent / Decimal::ONE_HUNDRED)
}

/// Returns the tax that is contained in `gross`.
pub fn calculate_included_tax(currency: &Currency, gross: Decimal, tax_rate: Decimal) -> Decimal {
    currency.round_amount(gross * tax_rate / (Decimal::ONE_HUNDRED + tax_rate))
}

pub fn sum_prepayments<'a>(
    prepayments: impl IntoIterator<Item = &'a AppliedPrepayment>,
) -> Decimal {
    let totals = prepayments.into_iter().map(|prepayment| prepayment.total);
    totals.map(|total| total.to_decimal()).sum()
}

/// A prepayment carries tax when the approved work does.
pub fn is_prepayment_taxable(approved: &Totals, tax_rate: Decimal) -> bool {
    !approved.taxable_amount.is_zero() && !tax_rate.is_zero()
}

/// Returns the largest further prepayment: the approved total that is still uncovered. Taxed
/// prepayments also stay within the gross of the taxable lines, so they never report more tax.
pub fn calculate_prepayment_limit(
    approved: &Totals,
    tax_rate: Decimal,
    prepayments: &[AppliedPrepayment],
) -> Decimal {
    let mut limit = approved.total - sum_prepayments(prepayments);
    if is_prepayment_taxable(approved, tax_rate) {
        let taxed = prepayments
            .iter()
            .filter(|item| !item.tax_rate.to_decimal().is_zero());
        limit = limit.min(approved.taxable_amount + approved.tax - sum_prepayments(taxed));
    }
    limit.max(Decimal::ZERO)
}

/// A prepayment reports only its tax. A final invoice reports the whole supply as revenue, and the
/// tax that its prepayments have not reported.
pub fn calculate_reported_amounts(
    kind: InvoiceKind,
    snapshot: &InvoiceSnapshot,
) -> ReportedAmounts {
    let tax = snapshot.amounts.tax.to_decimal();
    if kind == InvoiceKind::Prepayment {
        return ReportedAmounts {
            tax,
            ..Default::default()
        };
    }
    let prepayments = snapshot.prepayments.iter();
    let prepaid_tax: Decimal = prepayments.map(|item| item.tax.to_decimal()).sum();
    // Only a stock part has a cost to set against its revenue.
    let part_lines = snapshot.lines.iter().filter(|line| line.part_id.is_some());
    let parts_subtotal: Decimal = part_lines.map(|line| line.line_total.to_decimal()).sum();
    let revenue = snapshot.get_total_before_tax().to_decimal();
    let parts_share =
        (revenue * parts_subtotal).checked_div(snapshot.amounts.subtotal.to_decimal());
    ReportedAmounts {
        revenue,
        tax: tax - prepaid_tax,
        parts_revenue: snapshot
            .currency
            .round_amount(parts_share.unwrap_or_default()),
    }
}
