use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{PaymentKind, PaymentMethod};
use crate::http::error::FieldError;
use crate::http::validation::{validate_date, validate_positive_amount, validate_reason};
use crate::money::Money;
use crate::workshops::scope::WorkshopScope;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewPayment {
    #[validate(custom(function = "validate_positive_amount"))]
    pub amount: Decimal,
    pub method: PaymentMethod,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PaymentReversalRequest {
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    /// The first date, in the workshop's time zone.
    #[validate(custom(function = "validate_date"))]
    pub from: Option<Date>,
    /// The last date.
    #[validate(custom(function = "validate_date"))]
    pub to: Option<Date>,
    pub method: Option<PaymentMethod>,
}

#[derive(Serialize, ToSchema)]
pub struct Payment {
    pub id: Uuid,
    pub invoice_id: Uuid,
    pub kind: PaymentKind,
    /// Negative for a reversal or refund.
    pub amount: Money,
    pub method: PaymentMethod,
    pub receipt_no: String,
    pub received_at: Timestamp,
    /// The payment that a reversal or refund undoes, and why.
    pub original_payment_id: Option<Uuid>,
    pub reason: Option<String>,
    /// The kind of the row that undid this payment.
    pub undone_by: Option<PaymentKind>,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerPaymentAllocation {
    /// One payment per invoice, oldest invoice first.
    pub items: Vec<Payment>,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentListItem {
    pub id: Uuid,
    pub invoice_id: Uuid,
    pub invoice_number: String,
    pub customer_name: String,
    pub kind: PaymentKind,
    /// Negative for a reversal or refund.
    pub amount: Money,
    pub method: PaymentMethod,
    pub receipt_no: String,
    pub received_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentPage {
    pub items: Vec<PaymentListItem>,
    pub next_cursor: Option<String>,
    /// Null without `from`.
    pub total_count: Option<i64>,
    /// Payments less reversals and refunds.
    pub total_amount: Option<Money>,
}

#[derive(Clone, Copy)]
pub struct PaymentSummary {
    pub count: i64,
    pub amount: Money,
}

impl NewPayment {
    pub fn check_decimal_places(&self, scope: &WorkshopScope) -> Result<(), FieldError> {
        let currency = &scope.workshop.currency;
        currency.check_decimal_places("amount", self.amount)
    }
}

impl Payment {
    pub fn is_reversible(&self) -> bool {
        self.kind == PaymentKind::Payment && self.undone_by.is_none()
    }
}
