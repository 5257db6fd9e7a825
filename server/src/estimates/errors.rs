use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EstimateErrorCode {
    EstimateExpired,
    EstimateReplaced,
    EstimateWithdrawn,
    EstimateAlreadyAnswered,
    EstimateAlreadyOpen,
    EstimateBlockedByInvoice,
    EstimateLineNotBillable,
    CorrectionNotAllowed,
    CustomerEmailMissing,
}
