use axum::Json;
use axum::extract::State;

use super::COMPLETION_PATH;
use super::apple_tokens::store_native_refresh_token;
use super::client::ProviderClient;
use super::id_tokens::verify_app_token;
use super::identities::link_identity;
use super::models::{
    ConfiguredProvider, IdentityProvider, NewIdentity, ProviderEmailCodeRequest, ProviderList,
    ProviderSignIn,
};
use super::sign_in::sign_in_with_provider;
use crate::accounts::enums::Locale;
use crate::accounts::errors::AccountErrorCode;
use crate::accounts::queries::load_user;
use crate::auth::client_address::ClientAddress;
use crate::auth::email_codes::{EmailCodePurpose, EmailCodes};
use crate::auth::models::TokenPair;
use crate::http::{ApiError, ApiResult, EmptyBody, SignedIn, ValidJson};
use crate::state::AppState;

#[utoipa::path(get, path = "/auth/providers", tag = "auth", security(()),
    responses((status = 200, description = "The configured providers", body = ProviderList)))]
pub async fn list_identity_providers(State(state): State<AppState>) -> Json<ProviderList> {
    let state = &state;
    let providers = state.settings.identity_providers.iter();
    let items = providers.map(|settings| ConfiguredProvider {
        provider: settings.provider,
        authorization_url: ProviderClient { state, settings }.build_authorization_url(),
        redirect_url: state.settings.build_public_url(COMPLETION_PATH),
    });
    Json(ProviderList {
        items: items.collect(),
    })
}

#[utoipa::path(post, path = "/auth/google", tag = "auth", security(()),
    request_body = ProviderSignIn,
    responses((status = 200, description = "A new session", body = TokenPair)))]
pub async fn sign_in_with_google(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<ProviderSignIn>,
) -> ApiResult<Json<TokenPair>> {
    sign_in_with_provider(&state, address, IdentityProvider::Google, body).await
}

#[utoipa::path(post, path = "/auth/apple", tag = "auth", security(()),
    request_body = ProviderSignIn,
    responses((status = 200, description = "A new session", body = TokenPair)))]
pub async fn sign_in_with_apple(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<ProviderSignIn>,
) -> ApiResult<Json<TokenPair>> {
    sign_in_with_provider(&state, address, IdentityProvider::Apple, body).await
}

#[utoipa::path(post, path = "/auth/provider-email-code", tag = "auth", security(()),
    request_body = ProviderEmailCodeRequest,
    responses((status = 200, description = "A code for email_confirmation is queued", body = EmptyBody)))]
pub async fn send_provider_email_code(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<ProviderEmailCodeRequest>,
) -> ApiResult<Json<EmptyBody>> {
    let client = ProviderClient::new(&state, body.provider)?;
    verify_app_token(&client, &body.id_token, &body.nonce).await?;
    let codes = EmailCodes::new(
        &state,
        address,
        EmailCodePurpose::ProviderSignIn,
        &body.email,
    );
    codes.send_code(body.locale.or(Some(Locale::En))).await?;
    Ok(Json(EmptyBody {}))
}

#[utoipa::path(post, path = "/me/identities", tag = "accounts", security(("access_token" = [])),
    request_body = NewIdentity,
    responses((status = 200, description = "The provider now opens this account", body = EmptyBody)))]
pub async fn add_identity(
    user: SignedIn,
    ValidJson(body): ValidJson<NewIdentity>,
) -> ApiResult<Json<EmptyBody>> {
    let account = load_user(&user.state.pool, user.user_id).await?;
    if account.email_verified_at.is_none() {
        let message = "email must be verified before a provider is added";
        return Err(ApiError::conflict(
            AccountErrorCode::EmailNotVerified,
            message,
        ));
    }
    let client = ProviderClient::new(&user.state, body.provider)?;
    let identity = verify_app_token(&client, &body.id_token, &body.nonce).await?;
    store_native_refresh_token(&client, body.authorization_code.as_deref()).await;

    let mut transaction = user.begin().await?;
    identity.consume_nonce(&mut transaction).await?;
    if link_identity(&mut transaction, &identity, user.user_id).await? != user.user_id {
        let message = format!("this {} identity belongs to another account", body.provider);
        return Err(ApiError::conflict(AccountErrorCode::IdentityTaken, message));
    }
    transaction.commit_silently(EmptyBody {}).await
}
