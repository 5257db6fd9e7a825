use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::passwords::validate_password;
use crate::accounts::enums::Locale;
use crate::http::validation::{validate_email, validate_name};

#[derive(Deserialize, Validate, ToSchema)]
pub struct Registration {
    #[validate(custom(function = "validate_email"))]
    pub email: String,
    #[validate(custom(function = "validate_password"))]
    pub password: String,
    #[validate(custom(function = "validate_name"))]
    pub display_name: String,
    pub locale: Option<Locale>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct Credentials {
    #[validate(custom(function = "validate_email"))]
    pub email: String,
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RefreshTokenBody {
    pub refresh_token: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetRequest {
    #[validate(custom(function = "validate_email"))]
    pub email: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordReset {
    #[validate(custom(function = "validate_email"))]
    pub email: String,
    pub code: String,
    #[validate(custom(function = "validate_password"))]
    pub password: String,
}

#[derive(Serialize, ToSchema)]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}
