use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use jiff::SignedDuration;

use super::attempt_limits::PASSWORD_LIMIT;
use super::client_address::ClientAddress;
use super::models::{Credentials, RefreshTokenBody, Registration, TokenPair};
use super::passwords::{hash_password, verify_password};
use super::sessions::{create_session, revoke_session, rotate_refresh_token};
use crate::accounts::enums::{AuthProvider, Locale};
use crate::accounts::errors::AccountErrorCode;
use crate::accounts::queries::{NewUser, find_user_by_email, insert_user};
use crate::http::{ApiError, ApiResult, EmptyBody, ValidJson, WriteTransaction};
use crate::infra::rate_limits::RateLimit;
use crate::state::AppState;
use crate::text::normalize_email;

/// Bounds the password hashes that one address can queue ahead of everyone's sign-ins.
const REGISTRATION_LIMIT: RateLimit = RateLimit {
    name: "registration",
    max_hit_count: 100,
    window: SignedDuration::from_hours(1),
};

#[utoipa::path(post, path = "/auth/register", tag = "auth", security(()),
    request_body = Registration,
    responses((status = 200, description = "The new user's session", body = TokenPair)))]
pub async fn register_user(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<Registration>,
) -> ApiResult<Json<TokenPair>> {
    // A client on the server's own host is its operator, who may create accounts in bulk.
    if !address.is_loopback() {
        REGISTRATION_LIMIT
            .record_hit(&state.pool, address, state.get_current_time())
            .await?;
    }
    let user = NewUser {
        email: normalize_email(&body.email),
        display_name: body.display_name.trim().to_owned(),
        auth_provider: AuthProvider::Email,
        locale: body.locale.unwrap_or(Locale::En),
        password_hash: Some(hash_password(body.password).await?),
    };
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let user_id = insert_user(&mut transaction, &user, state.get_current_time())
        .await?
        .ok_or_else(|| ApiError::conflict(AccountErrorCode::EmailTaken, "email has an account"))?;
    let tokens = create_session(&mut transaction, &state, user_id).await?;
    transaction.commit_silently(tokens).await
}

#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()),
    request_body = Credentials,
    responses((status = 200, description = "A new session", body = TokenPair)))]
pub async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<Credentials>,
) -> ApiResult<Json<TokenPair>> {
    let email = normalize_email(&body.email);
    let attempt = async {
        let user = find_user_by_email(&state.pool, &email).await?;
        let stored_hash = user.as_ref().and_then(|user| user.password_hash.clone());
        let is_valid = verify_password(body.password, stored_hash).await?;
        Ok(user.filter(|_| is_valid))
    };
    let user = PASSWORD_LIMIT
        .run_attempt(&state, &email, address, attempt)
        .await?
        .ok_or_else(|| {
            let code = AccountErrorCode::InvalidCredentials;
            ApiError::new(StatusCode::UNAUTHORIZED, code, "email or password is wrong")
        })?;

    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let tokens = create_session(&mut transaction, &state, user.id).await?;
    transaction.commit_silently(tokens).await
}

#[utoipa::path(post, path = "/auth/refresh", tag = "auth", security(()),
    request_body = RefreshTokenBody,
    responses((status = 200, description = "New tokens for the session", body = TokenPair)))]
pub async fn refresh_session(
    State(state): State<AppState>,
    ValidJson(body): ValidJson<RefreshTokenBody>,
) -> ApiResult<Json<TokenPair>> {
    let mut transaction = state.pool.begin().await?;
    let tokens = rotate_refresh_token(&mut transaction, &state, &body.refresh_token).await?;
    transaction.commit().await?;
    tokens
        .map(Json)
        .ok_or_else(|| ApiError::unauthorized("refresh_token is invalid or expired"))
}

#[utoipa::path(post, path = "/auth/logout", tag = "auth", security(()),
    request_body = RefreshTokenBody,
    responses((status = 200, description = "The session is revoked", body = EmptyBody)))]
pub async fn sign_out(
    State(state): State<AppState>,
    ValidJson(body): ValidJson<RefreshTokenBody>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    revoke_session(&mut transaction, &body.refresh_token).await?;
    transaction.commit_silently(EmptyBody {}).await
}
