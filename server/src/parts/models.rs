use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{PartUnit, StockMovementKind};
use crate::http::extractors::deserialize_nullable;
use crate::http::staff::Member;
use crate::http::validation::{
    validate_amount, validate_line, validate_name, validate_quantity, validate_reason,
};
use crate::http::{RECEPTION, STOREKEEPER};
use crate::money::{Money, Quantity};

/// Decides which of a part's amounts a response holds.
#[derive(Clone, Copy, PartialEq)]
pub enum PartAudience {
    /// Cost and price.
    Store,
    /// Price only.
    Reception,
    /// Neither.
    Technician,
}

impl From<&Member> for PartAudience {
    fn from(member: &Member) -> Self {
        if member.has_any_role(STOREKEEPER) {
            Self::Store
        } else if member.has_any_role(RECEPTION) {
            Self::Reception
        } else {
            Self::Technician
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewPart {
    #[validate(custom(function = "validate_name"))]
    pub sku: String,
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<String>,
    /// The default is `piece`.
    pub unit: Option<PartUnit>,
    /// The opening stock.
    #[validate(custom(function = "validate_quantity"))]
    pub on_hand: Decimal,
    #[validate(custom(function = "validate_quantity"))]
    pub min_level: Decimal,
    #[validate(custom(function = "validate_amount"))]
    pub cost: Decimal,
    #[validate(custom(function = "validate_amount"))]
    pub price: Decimal,
}

/// Has no `on_hand`: only a stock movement changes it.
#[derive(Deserialize, Validate, ToSchema)]
pub struct PartUpdate {
    #[validate(custom(function = "validate_name"))]
    pub sku: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<Option<String>>,
    pub unit: Option<PartUnit>,
    #[validate(custom(function = "validate_quantity"))]
    pub min_level: Option<Decimal>,
    #[validate(custom(function = "validate_amount"))]
    pub cost: Option<Decimal>,
    #[validate(custom(function = "validate_amount"))]
    pub price: Option<Decimal>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StockAdjustmentMode {
    /// Sets `on_hand` to `qty`.
    Count,
    Add,
    Remove,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct StockAdjustment {
    pub mode: StockAdjustmentMode,
    #[validate(custom(function = "validate_quantity"))]
    pub qty: Decimal,
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PartFilter {
    /// Part of a name or SKU.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
    /// Only parts whose `on_hand` is at most their `min_level`.
    #[serde(default)]
    pub low_stock: bool,
    /// Archived parts in place of active ones.
    #[serde(default)]
    pub archived: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Part {
    pub id: Uuid,
    pub sku: String,
    pub name: String,
    pub name_ar: Option<String>,
    pub unit: PartUnit,
    pub on_hand: Quantity,
    pub min_level: Quantity,
    /// The quantity that suppliers have yet to deliver.
    pub on_order: Quantity,
    pub is_low_stock: bool,
    pub is_archived: bool,
    /// Sent to storekeepers only.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub cost: Option<Money>,
    /// Sent to storekeepers and reception only.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub price: Option<Money>,
}

#[derive(Serialize, ToSchema)]
pub struct PartPage {
    pub items: Vec<Part>,
    pub next_cursor: Option<String>,
    /// Counted for the low-stock filter only.
    pub total_count: Option<i64>,
}

/// A part as a request or a supplier order shows it.
#[derive(Serialize, ToSchema)]
pub struct PartSummary {
    pub id: Uuid,
    pub sku: String,
    pub name: String,
    pub name_ar: Option<String>,
    pub unit: PartUnit,
}

#[derive(Serialize, ToSchema)]
pub struct StockMovement {
    pub id: String,
    pub kind: StockMovementKind,
    /// Negative when stock leaves the store.
    pub qty: Quantity,
    pub on_hand_after: Quantity,
    pub unit_cost: Money,
    pub reason: Option<String>,
    pub actor_name: Option<String>,
    pub part_request_id: Option<Uuid>,
    /// For an issue, the quantity that has not been returned.
    pub returnable_qty: Option<Quantity>,
    pub work_order_number: Option<i32>,
    pub supplier_order_id: Option<Uuid>,
    pub supplier_name: Option<String>,
    pub occurred_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct StockMovementPage {
    pub items: Vec<StockMovement>,
    pub next_cursor: Option<String>,
}
