use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::{MembershipStatus, Role};

#[derive(Deserialize, Validate, ToSchema)]
pub struct JoinRequest {
    pub code: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct MembershipUpdate {
    pub roles: Option<Vec<Role>>,
    pub status: Option<MembershipStatus>,
}

#[derive(Serialize, ToSchema)]
pub struct Membership {
    pub id: Uuid,
    pub workshop_id: Uuid,
    pub roles: Vec<Role>,
    pub status: MembershipStatus,
}
