use derive_more::Display;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::accounts::enums::{AuthProvider, Locale};
use crate::http::validation::validate_email;

#[derive(Clone, Copy, Debug, Display, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "identity_provider", rename_all = "snake_case")]
pub enum IdentityProvider {
    #[display("google")]
    Google,
    #[display("apple")]
    Apple,
}

impl From<IdentityProvider> for AuthProvider {
    fn from(provider: IdentityProvider) -> Self {
        match provider {
            IdentityProvider::Google => Self::Google,
            IdentityProvider::Apple => Self::Apple,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ProviderList {
    pub items: Vec<ConfiguredProvider>,
}

#[derive(Serialize, ToSchema)]
pub struct ConfiguredProvider {
    pub provider: IdentityProvider,
    /// Open it in the system browser, with `nonce` (the nonce's SHA-256) and `state` appended.
    pub authorization_url: String,
    /// The browser returns here. The fragment holds `state`, and `id_token` or `error`.
    pub redirect_url: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProviderSignIn {
    pub id_token: String,
    /// The raw nonce, whose hexadecimal SHA-256 is in the token. It works once.
    pub nonce: String,
    /// Apple's code from a native iOS sign-in.
    pub authorization_code: Option<String>,
    /// The name of a new account. Apple gives it to the app once, and not in the token.
    pub display_name: Option<String>,
    pub locale: Option<Locale>,
    /// Send it with the same token after the refusal `email_confirmation_required`.
    #[validate(nested)]
    pub email_confirmation: Option<EmailConfirmation>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailConfirmation {
    #[validate(custom(function = "validate_email"))]
    pub email: String,
    pub code: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProviderEmailCodeRequest {
    pub provider: IdentityProvider,
    pub id_token: String,
    pub nonce: String,
    #[validate(custom(function = "validate_email"))]
    pub email: String,
    /// The email's language, if the address has no account.
    pub locale: Option<Locale>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewIdentity {
    pub provider: IdentityProvider,
    pub id_token: String,
    pub nonce: String,
    /// Apple's code from a native iOS sign-in.
    pub authorization_code: Option<String>,
}
