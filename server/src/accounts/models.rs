use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::Locale;
use crate::memberships::enums::{MembershipStatus, Role};
use crate::workshops::models::Workshop;

#[derive(Serialize, ToSchema)]
pub struct Me {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub locale: Locale,
    pub email_verified: bool,
    /// Whether a customer record or an order of any workshop is linked to this user.
    pub is_customer: bool,
    pub memberships: Vec<OwnMembership>,
}

#[derive(Serialize, ToSchema)]
pub struct OwnMembership {
    pub id: Uuid,
    pub status: MembershipStatus,
    pub roles: Vec<Role>,
    pub workshop_id: Uuid,
    pub workshop_name: String,
    /// Null while the membership is pending.
    pub workshop: Option<Workshop>,
}
