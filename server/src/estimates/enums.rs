use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "estimate_status", rename_all = "snake_case")]
pub enum EstimateStatus {
    Draft,
    Sent,
    Responded,
    Expired,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "estimate_expiry_reason", rename_all = "snake_case")]
pub enum EstimateExpiryReason {
    Replaced,
    Withdrawn,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "response_channel", rename_all = "snake_case")]
pub enum ResponseChannel {
    App,
    Web,
    Phone,
    Message,
    Counter,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "line_kind", rename_all = "snake_case")]
pub enum LineKind {
    Labour,
    Part,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "line_decision", rename_all = "snake_case")]
pub enum LineDecision {
    Pending,
    Approved,
    Declined,
}
