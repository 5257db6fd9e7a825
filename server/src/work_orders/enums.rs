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

/// A named list of work orders that a home number opens.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "work_order_view", rename_all = "snake_case")]
pub enum WorkOrderView {
    Open,
    DeliveredToday,
    /// Past the promised time and not ready.
    Late,
    /// The inspection is finished and no estimate has been sent.
    AwaitingEstimate,
    /// The latest estimate expired, or left the order with nothing approved.
    StalledEstimate,
    /// An open task, or the inspection of a vehicle just checked in, has no technician.
    UnassignedTasks,
    ReadyToInvoice,
    DeliveredWithoutInvoice,
}

/// The outcome of an order's newest estimate that is not a draft.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "estimate_state", rename_all = "snake_case")]
pub enum EstimateState {
    Awaiting,
    Approved,
    Declined,
    Expired,
    Withdrawn,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentState {
    NotInvoiced,
    Unpaid,
    /// Invoiced to a customer with payment terms, who may take the vehicle before paying.
    OnTerms,
    Paid,
}
