use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::Locale;
use crate::auth::passwords::validate_password;
use crate::auth::providers::models::IdentityProvider;
use crate::http::validation::validate_name;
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

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProfileUpdate {
    #[validate(custom(function = "validate_name"))]
    pub display_name: Option<String>,
    /// The language of the user's emails.
    pub locale: Option<Locale>,
}

#[derive(Serialize, ToSchema)]
pub struct SignInMethods {
    pub has_password: bool,
    pub providers: Vec<IdentityProvider>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordChange {
    /// Required if the account has a password.
    pub current_password: Option<String>,
    #[validate(custom(function = "validate_password"))]
    pub new_password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailVerification {
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct DeletionPreview {
    pub requires_password: bool,
    /// Each has to get another owner, or close with the deletion.
    pub solely_owned_workshops: Vec<OwnedWorkshop>,
}

#[derive(Serialize, ToSchema)]
pub struct OwnedWorkshop {
    pub id: Uuid,
    pub name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AccountDeletion {
    /// Required if the account has a password.
    pub password: Option<String>,
    /// Closes the workshops that have no other owner. Without it they refuse the deletion.
    #[serde(default)]
    pub close_workshops: bool,
}
