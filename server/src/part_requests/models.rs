use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::PartRequestStatus;
use crate::http::validation::{validate_note, validate_positive_quantity};
use crate::money::Quantity;
use crate::parts::models::PartSummary;
use crate::vehicles::summary::VehicleSummary;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewPartRequest {
    pub work_order_id: Uuid,
    pub part_id: Uuid,
    #[validate(custom(function = "validate_positive_quantity"))]
    pub qty: Decimal,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PartRequestRejection {
    #[validate(custom(function = "validate_note"))]
    pub reason: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PartReturn {
    /// The default is all that has not been returned.
    #[validate(custom(function = "validate_positive_quantity"))]
    pub qty: Option<Decimal>,
    #[validate(custom(function = "validate_note"))]
    pub reason: Option<String>,
}

#[derive(Clone, Copy, Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PartRequestFilter {
    pub status: Option<PartRequestStatus>,
    /// Only open requests that stock cannot cover.
    #[serde(default)]
    pub short: bool,
}

impl PartRequestFilter {
    /// Tells whether the filter selects open requests only.
    pub fn is_queue(&self) -> bool {
        self.short || self.status == Some(PartRequestStatus::Requested)
    }
}

/// Holds no cost or price, so every role may read it.
#[derive(Serialize, ToSchema)]
pub struct PartRequest {
    pub id: Uuid,
    pub work_order_id: Uuid,
    pub work_order_number: i32,
    pub vehicle: VehicleSummary,
    pub part_id: Uuid,
    pub part: PartSummary,
    /// The approved estimate line that created the request.
    pub line_id: Option<Uuid>,
    pub qty: Quantity,
    pub returned_qty: Quantity,
    pub on_hand: Quantity,
    pub on_order: Quantity,
    pub status: PartRequestStatus,
    /// The request is open and `qty` exceeds `on_hand`.
    pub is_short: bool,
    /// The requesting membership; null when an estimate line created the request.
    pub requested_by: Option<Uuid>,
    /// The requesting member, or else the order's technician.
    pub recipient_name: Option<String>,
    pub rejection_reason: Option<String>,
    pub created_at: Timestamp,
    pub resolved_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct PartRequestPage {
    pub items: Vec<PartRequest>,
    pub next_cursor: Option<String>,
    /// Counted for open requests only.
    pub total_count: Option<i64>,
}
