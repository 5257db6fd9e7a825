use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "stage", rename_all = "snake_case")]
pub enum Stage {
    CheckedIn,
    Inspecting,
    AwaitingApproval,
    InProgress,
    Ready,
    Delivered,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "work_order_event_kind", rename_all = "snake_case")]
pub enum WorkOrderEventKind {
    CheckedIn,
    StageChanged,
    TechnicianAssigned,
    PriorityChanged,
    PromisedTimeChanged,
    InspectionFinished,
    EstimateSent,
    EstimateViewed,
    EstimateResponded,
    EstimateWithdrawn,
    LineWithdrawn,
    LineCorrected,
    TaskAdded,
    TaskAssigned,
    TaskStarted,
    TaskPaused,
    TaskCompleted,
    TaskReopened,
    TaskCancelled,
    PartRequested,
    PartIssued,
    PartRejected,
    PartReturned,
    PartShort,
    InvoiceIssued,
    InvoiceVoided,
    PrepaymentReceived,
    PaymentReceived,
    PaymentReversed,
    HandoverOverridden,
}
