use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_date, validate_name, validate_positive_amount};
use crate::money::Money;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierBillInput {
    pub supplier_id: Uuid,
    /// One of that supplier's orders.
    pub supplier_order_id: Option<Uuid>,
    /// The supplier's own number for the bill, unique per supplier.
    #[validate(custom(function = "validate_name"))]
    pub reference: String,
    #[validate(custom(function = "validate_positive_amount"))]
    pub amount: Decimal,
    #[validate(custom(function = "validate_date"))]
    pub due_date: Date,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierBillUpdate {
    pub supplier_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub supplier_order_id: Option<Option<Uuid>>,
    #[validate(custom(function = "validate_name"))]
    pub reference: Option<String>,
    #[validate(custom(function = "validate_positive_amount"))]
    pub amount: Option<Decimal>,
    #[validate(custom(function = "validate_date"))]
    pub due_date: Option<Date>,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SupplierBillStatus {
    Unpaid,
    /// Unpaid and past `due_date` in the workshop's time zone.
    Overdue,
    Paid,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SupplierBillFilter {
    /// `unpaid` includes overdue bills.
    pub status: Option<SupplierBillStatus>,
    pub supplier_id: Option<Uuid>,
}

impl SupplierBillFilter {
    pub(super) fn get_is_paid(&self) -> Option<bool> {
        self.status.map(|status| status == SupplierBillStatus::Paid)
    }

    pub(super) fn get_due_before(&self, today: Date) -> Option<Date> {
        (self.status == Some(SupplierBillStatus::Overdue)).then_some(today)
    }
}

#[derive(Serialize, ToSchema)]
pub struct SupplierBill {
    pub id: Uuid,
    pub supplier_id: Uuid,
    pub supplier_name: String,
    pub supplier_order_id: Option<Uuid>,
    pub supplier_order_number: Option<i32>,
    pub reference: String,
    pub amount: Money,
    pub due_date: Date,
    pub status: SupplierBillStatus,
    pub paid_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierBillSummary {
    pub count: i64,
    pub amount: Money,
    pub earliest_due_date: Option<Date>,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierBillPage {
    pub items: Vec<SupplierBill>,
    pub next_cursor: Option<String>,
    /// The totals are given for unpaid and overdue bills only.
    pub total_count: Option<i64>,
    pub total_amount: Option<Money>,
}
