use axum::Json;
use axum::extract::State;

use super::client_address::ClientAddress;
use super::email_codes::{EmailCodePurpose, EmailCodes};
use super::models::{PasswordReset, PasswordResetRequest, TokenPair};
use super::passwords::hash_password;
use super::sessions::{create_session, revoke_user_sessions};
use crate::accounts::credentials::{claim_account, update_password_hash};
use crate::accounts::queries::find_user_by_email;
use crate::http::{ApiResult, EmptyBody, OrNotFound, ValidJson, WriteTransaction};
use crate::state::AppState;

#[utoipa::path(post, path = "/auth/password-reset/code", tag = "auth", security(()),
    request_body = PasswordResetRequest,
    responses((status = 200, description = "A code is queued if the email has an account", body = EmptyBody)))]
pub async fn send_password_reset_code(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<PasswordResetRequest>,
) -> ApiResult<Json<EmptyBody>> {
    let codes = EmailCodes::new(
        &state,
        address,
        EmailCodePurpose::PasswordReset,
        &body.email,
    );
    codes.send_code(None).await?;
    Ok(Json(EmptyBody {}))
}

#[utoipa::path(post, path = "/auth/password-reset", tag = "auth", security(()),
    request_body = PasswordReset,
    responses((status = 200, description = "A new session; all others are revoked", body = TokenPair)))]
pub async fn reset_password(
    State(state): State<AppState>,
    address: ClientAddress,
    ValidJson(body): ValidJson<PasswordReset>,
) -> ApiResult<Json<TokenPair>> {
    let codes = EmailCodes::new(
        &state,
        address,
        EmailCodePurpose::PasswordReset,
        &body.email,
    );
    let code = codes.verify_code(&body.code).await?;
    let password_hash = hash_password(body.password).await?;

    let mut transaction = WriteTransaction::begin_anonymous(&state.pool).await?;
    let email = code.consume_code(&mut transaction).await?;
    let user = find_user_by_email(&mut *transaction, &email)
        .await?
        .or_not_found("user")?;
    claim_account(&mut transaction, user.id, state.get_current_time()).await?;
    update_password_hash(&mut transaction, user.id, Some(&password_hash)).await?;
    revoke_user_sessions(&mut transaction, user.id, None).await?;
    let tokens = create_session(&mut transaction, &state, user.id).await?;
    transaction.commit_silently(tokens).await
}
