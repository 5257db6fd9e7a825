use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WorkOrderErrorCode {
    InvalidStage,
    WorkOrderClosed,
    WorkOrderInvoiced,
    HandoverNeedsInvoice,
    HandoverNeedsPayment,
    NotATechnician,
    InvalidTaskStatus,
    TaskIsBilled,
    InspectionEmpty,
    TooManyInspectionItems,
}
