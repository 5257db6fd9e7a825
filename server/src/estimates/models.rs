use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::{EstimateExpiryReason, EstimateStatus, LineDecision, LineKind, ResponseChannel};
use crate::http::validation::{
    validate_amount, validate_line, validate_name, validate_positive_quantity,
};
use crate::money::{Money, Quantity};

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewEstimateLine {
    pub kind: LineKind,
    #[validate(custom(function = "validate_name"))]
    pub description: String,
    #[validate(custom(function = "validate_line"))]
    pub description_ar: Option<String>,
    #[validate(custom(function = "validate_positive_quantity"))]
    pub qty: Decimal,
    #[validate(custom(function = "validate_amount"))]
    pub unit_price: Decimal,
    pub taxable: bool,
    /// The stock part that approval requests from the store.
    pub part_id: Option<Uuid>,
    /// The inspection item whose rating, note and photos the customer sees with this line.
    pub inspection_item_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EstimateDraft {
    #[validate(nested)]
    pub lines: Vec<NewEstimateLine>,
    /// The estimate that these lines revise. The request is refused once it has an answer.
    pub revised_estimate_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EstimateDelivery {
    /// Whether to email the link. The default is true when the customer has an email address.
    pub send_email: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EstimateResponse {
    #[validate(custom(function = "validate_name"))]
    pub signer_name: String,
    /// Every other line is declined.
    pub approved_line_ids: Vec<Uuid>,
    /// A PNG data URL.
    pub signature: Option<String>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RecordedChannel {
    Phone,
    Message,
    Counter,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RecordedEstimateResponse {
    #[validate(custom(function = "validate_name"))]
    pub signer_name: String,
    /// Every other line is declined.
    pub approved_line_ids: Vec<Uuid>,
    pub channel: RecordedChannel,
}

#[derive(Serialize, ToSchema)]
pub struct Estimate {
    pub id: Uuid,
    pub version: i32,
    pub status: EstimateStatus,
    /// Null on an expired estimate whose link timed out; that one can be sent again.
    pub expiry_reason: Option<EstimateExpiryReason>,
    pub tax_rate: Quantity,
    pub sent_at: Option<Timestamp>,
    pub expires_at: Option<Timestamp>,
    pub viewed_at: Option<Timestamp>,
    pub responded_at: Option<Timestamp>,
    pub response_channel: Option<ResponseChannel>,
    pub signer_name: Option<String>,
    pub has_signature: bool,
    /// The member who recorded an answer or a correction.
    pub recorded_by_name: Option<String>,
    pub correction_reason: Option<String>,
    pub lines: Vec<EstimateLine>,
    /// The totals cover the lines that are neither declined nor withdrawn.
    pub subtotal: Money,
    pub tax: Money,
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
pub struct EstimateLine {
    pub id: Uuid,
    pub kind: LineKind,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub line_total: Money,
    pub taxable: bool,
    /// Null when the part has since been archived.
    pub part_id: Option<Uuid>,
    pub part_on_hand: Option<Quantity>,
    pub inspection_item_id: Option<Uuid>,
    pub decision: LineDecision,
    /// Set when staff withdrew the line after its approval.
    pub withdrawal_reason: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct SentEstimate {
    pub id: Uuid,
    pub token: String,
    pub approval_url: String,
    pub expires_at: Timestamp,
    pub total: Money,
}

impl From<RecordedChannel> for ResponseChannel {
    fn from(channel: RecordedChannel) -> Self {
        match channel {
            RecordedChannel::Phone => Self::Phone,
            RecordedChannel::Message => Self::Message,
            RecordedChannel::Counter => Self::Counter,
        }
    }
}
