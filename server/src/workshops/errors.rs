use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WorkshopErrorCode {
    InvalidJoinCode,
    AlreadyMember,
    LastOwner,
    MembershipRemoved,
    MembershipNotPending,
    CurrencyLocked,
    CurrencyChanged,
}
