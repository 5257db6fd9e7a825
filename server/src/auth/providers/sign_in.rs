//! Finds, joins or creates the account behind an ID token.

use axum::Json;
use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::apple_tokens::store_native_refresh_token;
use super::client::ProviderClient;
use super::id_tokens::{VerifiedIdentity, verify_app_token};
use super::identities::{find_identity_owner, link_identity};
use super::models::{IdentityProvider, ProviderSignIn};
use crate::accounts::credentials::claim_account;
use crate::accounts::enums::Locale;
use crate::accounts::errors::AccountErrorCode;
use crate::accounts::queries::{NewUser, find_user_by_email, insert_user};
use crate::auth::client_address::ClientAddress;
use crate::auth::email_codes::{EmailCodePurpose, EmailCodes, VerifiedCode};
use crate::auth::models::TokenPair;
use crate::auth::sessions::create_session;
use crate::http::validation::validate_name;
use crate::http::{ApiError, ApiResult, OrNotFound, WriteTransaction};
use crate::state::AppState;

pub async fn sign_in_with_provider(
    state: &AppState,
    address: ClientAddress,
    provider: IdentityProvider,
    body: ProviderSignIn,
) -> ApiResult<Json<TokenPair>> {
    let client = ProviderClient::new(state, provider)?;
    let identity = verify_app_token(&client, &body.id_token, &body.nonce).await?;
    store_native_refresh_token(&client, body.authorization_code.as_deref()).await;
    let code = match &body.email_confirmation {
        Some(confirmation) => {
            let purpose = EmailCodePurpose::ProviderSignIn;
            let codes = EmailCodes::new(state, address, purpose, &confirmation.email);
            Some(codes.verify_code(&confirmation.code).await?)
        }
        None => None,
    };

    let now = state.get_current_time();
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    identity.consume_nonce(&mut transaction).await?;
    let user_id = match find_identity_owner(&mut transaction, &identity).await? {
        Some(user_id) => user_id,
        None => {
            let user_id = resolve_account(&mut transaction, &identity, &body, code, now).await?;
            link_identity(&mut transaction, &identity, user_id).await?
        }
    };
    let tokens = create_session(&mut transaction, state, user_id).await?;
    transaction.commit_silently(tokens).await
}

/// Returns the account for a new identity. An existing one is joined only with a proven email.
async fn resolve_account(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
    body: &ProviderSignIn,
    code: Option<VerifiedCode>,
    now: Timestamp,
) -> ApiResult<Uuid> {
    let (email, is_proven) = match (code, &identity.email) {
        (Some(code), _) => (code.consume_code(connection).await?, true),
        (None, Some(email)) => (email.clone(), identity.is_email_vouched),
        (None, None) => return Err(require_confirmation()),
    };
    let user = NewUser {
        display_name: choose_display_name([&body.display_name, &identity.name], &email),
        email,
        auth_provider: identity.provider.into(),
        locale: body.locale.unwrap_or(Locale::En),
        password_hash: None,
    };
    let user_id = match insert_user(connection, &user, now).await? {
        Some(user_id) => user_id,
        None if is_proven => {
            let existing_user = find_user_by_email(&mut *connection, &user.email).await?;
            existing_user.or_not_found("user")?.id
        }
        None => return Err(require_confirmation().with_param("email", user.email)),
    };
    if is_proven {
        claim_account(connection, user_id, now).await?;
    }
    Ok(user_id)
}

/// Returns the first valid name, or else the local part of `email`.
fn choose_display_name(names: [&Option<String>; 2], email: &str) -> String {
    let mut names = names.into_iter().flatten().map(|name| name.trim());
    let local_part = email.split('@').next().unwrap_or(email);
    let valid_name = names.find(|name| validate_name(name).is_ok());
    valid_name.unwrap_or(local_part).to_owned()
}

fn require_confirmation() -> ApiError {
    ApiError::conflict(
        AccountErrorCode::EmailConfirmationRequired,
        "id_token proves no email; repeat the request with email_confirmation",
    )
}
