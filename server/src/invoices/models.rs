use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{InvoiceKind, InvoiceStatus, InvoiceStatusFilter, InvoiceTitle};
use super::snapshot::{AppliedPrepayment, CreditedInvoice, InvoiceLine};
use crate::accounts::enums::Locale;
use crate::http::validation::{
    validate_amount, validate_date, validate_line, validate_percentage, validate_reason,
};
use crate::money::{Money, Quantity};
use crate::payments::models::Payment;
use crate::vehicles::summary::VehicleSummary;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewInvoice {
    /// Applies before tax. Send this or `discount_percent`.
    #[validate(custom(function = "validate_amount"))]
    pub discount_amount: Option<Decimal>,
    #[validate(custom(function = "validate_percentage"))]
    pub discount_percent: Option<Decimal>,
    /// The total that the user saw. The request is refused if the invoice would have another.
    pub expected_total: Option<Decimal>,
}

/// A discount before tax: an amount, a percentage of the subtotal, or neither.
#[derive(Clone, Copy, Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Discount {
    #[validate(custom(function = "validate_amount"))]
    pub discount_amount: Option<Decimal>,
    #[validate(custom(function = "validate_percentage"))]
    pub discount_percent: Option<Decimal>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct InvoiceVoidRequest {
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InvoiceFilter {
    #[param(inline)]
    pub status: Option<InvoiceStatusFilter>,
    pub kind: Option<InvoiceKind>,
    /// The first issue date, in the workshop's time zone.
    #[validate(custom(function = "validate_date"))]
    pub from: Option<Date>,
    /// The last issue date.
    #[validate(custom(function = "validate_date"))]
    pub to: Option<Date>,
    /// The first due date.
    #[validate(custom(function = "validate_date"))]
    pub due_from: Option<Date>,
    /// The last due date.
    #[validate(custom(function = "validate_date"))]
    pub due_to: Option<Date>,
    pub customer_id: Option<Uuid>,
    pub work_order_id: Option<Uuid>,
    /// An invoice number, or part of a customer's name, phone or plate.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
}

/// A final invoice, prepayment invoice or credit note. Names, lines and rate are as at issue.
#[derive(Serialize, ToSchema)]
pub struct Invoice {
    pub id: Uuid,
    pub number: String,
    pub kind: InvoiceKind,
    pub title: InvoiceTitle,
    pub status: InvoiceStatus,
    pub work_order_id: Uuid,
    pub work_order_number: i32,
    pub seller_name: String,
    pub customer_id: Uuid,
    pub customer_name: String,
    /// The customer's current language, for messages.
    pub customer_locale: Locale,
    pub vehicle: VehicleSummary,
    pub issued_at: Timestamp,
    pub due_date: Date,
    pub is_overdue: bool,
    pub currency: String,
    pub minor_units: u32,
    pub lines: Vec<InvoiceLine>,
    /// False when the seller has no tax number and the rate is 0.
    pub has_tax_row: bool,
    pub tax_name: String,
    pub tax_rate: Quantity,
    /// The sum of the lines, before the discount.
    pub subtotal: Money,
    pub discount: Money,
    pub tax: Money,
    pub total: Money,
    pub prepaid: Money,
    pub paid: Money,
    pub balance: Money,
    pub prepayments: Vec<AppliedPrepayment>,
    /// Payments, reversals and refunds, oldest first.
    pub payments: Vec<Payment>,
    /// The Base64 TLV of a Saudi document's QR code.
    pub qr_payload: Option<String>,
    /// The credit note of a void invoice.
    pub credit_note_id: Option<Uuid>,
    pub credit_note_number: Option<String>,
    pub void_reason: Option<String>,
    /// The invoice that a credit note cancels.
    pub credited_invoice: Option<CreditedInvoice>,
}

#[derive(Serialize, ToSchema)]
pub struct InvoiceListItem {
    pub id: Uuid,
    pub number: String,
    pub kind: InvoiceKind,
    pub status: InvoiceStatus,
    pub work_order_id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub vehicle: VehicleSummary,
    pub issued_at: Timestamp,
    pub due_date: Date,
    pub is_overdue: bool,
    pub total: Money,
    /// The total less prepayments; negative on a credit note.
    pub billed_amount: Money,
    pub balance: Money,
}

#[derive(Serialize, ToSchema)]
pub struct InvoicePage {
    pub items: Vec<InvoiceListItem>,
    pub next_cursor: Option<String>,
    /// Null unless an open status, a start date, a customer or an order bounds the list.
    pub total_count: Option<i64>,
    /// The sum of `balance` for an open status, and of `billed_amount` otherwise.
    pub total_amount: Option<Money>,
}

#[derive(Clone, Copy)]
pub struct InvoiceSummary {
    pub count: i64,
    pub earliest_due_date: Option<Date>,
    pub amount: Money,
}
