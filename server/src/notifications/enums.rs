use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    JobAssigned,
    InspectionFinished,
    EstimateSent,
    EstimateApproved,
    EstimatePartlyApproved,
    EstimateDeclined,
    PartRequested,
    PartIssued,
    PartRejected,
    PartShort,
    VehicleReady,
    JoinRequested,
}
