use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{MembershipStatus, Role};
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_amount, validate_name};
use crate::money::Money;

#[derive(Deserialize, Validate, ToSchema)]
pub struct JoinRequest {
    /// A workshop code of 8 characters, or a customer link code of 6.
    #[validate(custom(function = "validate_name"))]
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct JoinResult {
    /// The membership's id, or the customer's for a link code.
    pub id: Uuid,
    pub kind: JoinKind,
    /// `pending` for staff, `active` for a customer.
    pub status: MembershipStatus,
    pub workshop_id: Uuid,
    pub workshop_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JoinKind {
    Staff,
    Customer,
}

#[derive(Default, Deserialize, Validate, ToSchema)]
pub struct MembershipUpdate {
    /// Giving roles to a pending member approves the request.
    pub roles: Option<Vec<Role>>,
    /// `removed` declines a request or removes a member.
    pub status: Option<MembershipStatus>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_amount"))]
    pub monthly_base: Option<Option<Decimal>>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MembershipFilter {
    /// The default is pending and active members.
    pub status: Option<MembershipStatus>,
}

#[derive(Serialize, ToSchema)]
pub struct Membership {
    pub id: Uuid,
    pub workshop_id: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
    pub email: String,
    pub email_verified: bool,
    pub roles: Vec<Role>,
    pub status: MembershipStatus,
    pub monthly_base: Option<Money>,
    pub open_task_count: i64,
    /// The time of the latest join request.
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct MembershipPage {
    pub items: Vec<Membership>,
    pub next_cursor: Option<String>,
    pub total_count: i64,
}

/// A member who can be given tasks: a technician or an owner.
#[derive(Serialize, ToSchema)]
pub struct Technician {
    /// The membership id.
    pub id: Uuid,
    pub display_name: String,
    /// False for an owner without the technician role.
    pub is_technician: bool,
    pub open_task_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct TechnicianList {
    pub items: Vec<Technician>,
}
