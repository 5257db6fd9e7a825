//! What a document states, frozen at issue. It is stored as JSON, so a new field needs a default.

use jiff::civil::{Date, DateTime};
use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{InvoiceKind, InvoiceTitle};
use super::parties::Party;
use crate::accounts::enums::Locale;
use crate::estimates::enums::LineKind;
use crate::money::{Currency, Money, PricedLine, Quantity};
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::enums::OdometerUnit;

#[derive(Clone, Serialize, Deserialize)]
pub struct InvoiceSnapshot {
    pub seller: Party,
    pub buyer: Party,
    pub is_saudi: bool,
    /// The customer's language.
    pub locale: Locale,
    pub work_order_number: i32,
    pub vehicle: VehicleSummary,
    pub odometer: i32,
    pub odometer_unit: OdometerUnit,
    pub currency: Currency,
    pub tax_name: String,
    pub local_issue_time: DateTime,
    pub supply_date: Date,
    pub lines: Vec<InvoiceLine>,
    pub amounts: InvoiceAmounts,
    pub prepayments: Vec<AppliedPrepayment>,
    /// Present on a credit note.
    pub credited_invoice: Option<CreditedInvoice>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct InvoiceLine {
    /// Absent on the line of a prepayment invoice.
    pub kind: Option<LineKind>,
    /// The stock part that the line bills.
    pub part_id: Option<Uuid>,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub line_total: Money,
    pub taxable: bool,
    /// Informational: the document's tax is rounded once and can differ from the sum of these.
    pub tax: Money,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct InvoiceAmounts {
    pub tax_rate: Quantity,
    /// The sum of the lines, before the discount.
    pub subtotal: Money,
    pub discount: Money,
    /// The share of the discount that reduces the taxable lines.
    pub taxable_discount: Money,
    /// The taxable lines less their share of the discount.
    pub taxable_amount: Money,
    pub tax: Money,
    pub total: Money,
    pub prepaid: Money,
}

/// A prepayment invoice that a final invoice deducts.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct AppliedPrepayment {
    pub id: Uuid,
    pub number: String,
    pub issued_at: Timestamp,
    /// 0 when none of the approved work was taxable.
    pub tax_rate: Quantity,
    pub tax: Money,
    pub total: Money,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct CreditedInvoice {
    pub id: Uuid,
    pub number: String,
    pub reason: String,
}

impl InvoiceSnapshot {
    pub fn get_title(&self, kind: InvoiceKind) -> InvoiceTitle {
        match kind {
            InvoiceKind::CreditNote => InvoiceTitle::CreditNote,
            InvoiceKind::Prepayment => InvoiceTitle::PrepaymentInvoice,
            InvoiceKind::Final if self.is_simplified() => InvoiceTitle::SimplifiedTaxInvoice,
            InvoiceKind::Final if self.has_tax_row() => InvoiceTitle::TaxInvoice,
            InvoiceKind::Final => InvoiceTitle::Invoice,
        }
    }

    /// A Saudi document is simplified when the buyer has no VAT number.
    pub fn is_simplified(&self) -> bool {
        self.is_saudi && self.buyer.tax_number.is_none()
    }

    pub fn has_tax_row(&self) -> bool {
        self.seller.tax_number.is_some() || !self.amounts.tax_rate.to_decimal().is_zero()
    }

    pub fn get_total_before_tax(&self) -> Money {
        self.subtract_amounts(self.amounts.subtotal, self.amounts.discount)
    }

    /// Returns the total less the prepayments.
    pub fn get_payable_amount(&self) -> Money {
        self.subtract_amounts(self.amounts.total, self.amounts.prepaid)
    }

    pub fn get_line_total_with_tax(&self, line: &InvoiceLine) -> Money {
        self.currency
            .to_money(line.line_total.to_decimal() + line.tax.to_decimal())
    }

    /// Returns the rate that applies to an amount that is `taxable` or not.
    pub fn get_applied_rate(&self, taxable: bool) -> Quantity {
        if taxable {
            self.amounts.tax_rate
        } else {
            Decimal::ZERO.into()
        }
    }

    pub fn subtract_amounts(&self, minuend: Money, subtrahend: Money) -> Money {
        self.currency
            .to_money(minuend.to_decimal() - subtrahend.to_decimal())
    }
}

impl From<&InvoiceLine> for PricedLine {
    fn from(line: &InvoiceLine) -> Self {
        Self {
            line_total: line.line_total.to_decimal(),
            taxable: line.taxable,
        }
    }
}
