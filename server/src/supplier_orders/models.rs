use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::SupplierOrderStatus;
use crate::http::validation::{
    Validation, build_error, validate_amount, validate_positive_quantity,
};
use crate::money::{Money, Quantity};
use crate::parts::models::PartSummary;
use crate::suppliers::models::Supplier;

pub const MAX_LINE_COUNT: u16 = 200;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierOrderDraft {
    pub supplier_id: Uuid,
    #[validate(custom(function = "validate_line_count"), nested)]
    pub lines: Vec<SupplierOrderDraftLine>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierOrderUpdate {
    pub supplier_id: Option<Uuid>,
    /// Replaces every line.
    #[validate(custom(function = "validate_line_count"), nested)]
    pub lines: Option<Vec<SupplierOrderDraftLine>>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct SupplierOrderDraftLine {
    pub part_id: Uuid,
    #[validate(custom(function = "validate_positive_quantity"))]
    pub qty: Decimal,
    #[validate(custom(function = "validate_amount"))]
    pub cost: Decimal,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierReceipt {
    /// The default is everything outstanding, at the ordered costs.
    #[validate(custom(function = "validate_line_count"), nested)]
    pub lines: Option<Vec<SupplierReceiptLine>>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct SupplierReceiptLine {
    pub part_id: Uuid,
    /// Chooses between lines of the same part. The default fills them from the first.
    pub line_id: Option<Uuid>,
    #[validate(custom(function = "validate_positive_quantity"))]
    pub qty: Decimal,
    /// The unit cost on delivery. The default is the ordered cost.
    #[validate(custom(function = "validate_amount"))]
    pub cost: Option<Decimal>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SupplierOrderFilter {
    pub status: Option<SupplierOrderStatus>,
    pub supplier_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReorderQuery {
    /// Suggests this part alone, in place of all low-stock parts.
    pub part_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierOrder {
    pub id: Uuid,
    pub number: i32,
    pub supplier_id: Uuid,
    pub supplier_name: String,
    pub supplier_phone: Option<String>,
    pub status: SupplierOrderStatus,
    pub line_count: i64,
    /// Some of the ordered quantity has arrived and some has not. A `received` order is then
    /// closed short.
    pub is_partly_received: bool,
    /// Receipts at their own costs, plus what is still expected at the ordered costs.
    pub total: Money,
    pub created_at: Timestamp,
    pub ordered_at: Option<Timestamp>,
    pub closed_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierOrderLine {
    pub id: Uuid,
    pub part_id: Uuid,
    pub part: PartSummary,
    pub qty: Quantity,
    pub received_qty: Quantity,
    /// The ordered unit cost.
    pub cost: Money,
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierOrderDetail {
    #[serde(flatten)]
    pub order: SupplierOrder,
    pub lines: Vec<SupplierOrderLine>,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierOrderPage {
    pub items: Vec<SupplierOrder>,
    pub next_cursor: Option<String>,
    /// Counted for drafts and submitted orders only.
    pub total_count: Option<i64>,
}

#[derive(Serialize, ToSchema)]
pub struct ReorderLine {
    pub part: PartSummary,
    pub qty: Quantity,
    pub cost: Money,
}

#[derive(Serialize, ToSchema)]
pub struct ReorderSuggestion {
    /// The active supplier that was last asked for one of these parts.
    pub supplier: Option<Supplier>,
    pub lines: Vec<ReorderLine>,
}

impl SupplierOrderLine {
    pub fn get_outstanding_qty(&self) -> Decimal {
        self.qty.to_decimal() - self.received_qty.to_decimal()
    }
}

fn validate_line_count<Line>(lines: &[Line]) -> Validation {
    if lines.is_empty() {
        Err(build_error("required", &[]))
    } else if lines.len() > MAX_LINE_COUNT.into() {
        Err(build_error("too_many_items", &[("max", &MAX_LINE_COUNT)]))
    } else {
        Ok(())
    }
}
