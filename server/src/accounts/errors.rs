use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AccountErrorCode {
    InvalidCredentials,
    EmailTaken,
    WrongPassword,
    InvalidEmailCode,
    InvalidIdToken,
    EmailConfirmationRequired,
    EmailNotVerified,
    IdentityTaken,
}
