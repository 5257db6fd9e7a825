use axum::Json;

use super::credentials::{confirm_password, mark_email_verified, update_password_hash};
use super::deletion::{delete_user, list_solely_owned_workshops};
use super::models::{
    AccountDeletion, DeletionPreview, EmailVerification, Me, PasswordChange, ProfileUpdate,
    SignInMethods,
};
use super::queries::{self, load_me, load_user};
use crate::auth::client_address::ClientAddress;
use crate::auth::email_codes::{EmailCodePurpose, EmailCodes};
use crate::auth::passwords::hash_password;
use crate::auth::providers::identities::list_user_providers;
use crate::auth::sessions::revoke_user_sessions;
use crate::http::{ApiResult, EmptyBody, SignedIn, ValidJson};

#[utoipa::path(get, path = "/me", tag = "accounts", security(("access_token" = [])),
    responses((status = 200, description = "The user and their memberships", body = Me)))]
pub async fn get_me(user: SignedIn) -> ApiResult<Json<Me>> {
    let mut connection = user.state.pool.acquire().await?;
    Ok(Json(load_me(&mut connection, &user).await?))
}

#[utoipa::path(patch, path = "/me", tag = "accounts", security(("access_token" = [])),
    request_body = ProfileUpdate,
    responses((status = 200, description = "The updated user", body = Me)))]
pub async fn update_profile(
    user: SignedIn,
    ValidJson(body): ValidJson<ProfileUpdate>,
) -> ApiResult<Json<Me>> {
    let mut transaction = user.begin().await?;
    queries::update_profile(&mut transaction, user.user_id, &body).await?;
    let me = load_me(&mut transaction, &user).await?;
    transaction.commit_silently(me).await
}

#[utoipa::path(get, path = "/me/sign-in-methods", tag = "accounts", security(("access_token" = [])),
    responses((status = 200, description = "How the user can sign in", body = SignInMethods)))]
pub async fn get_sign_in_methods(user: SignedIn) -> ApiResult<Json<SignInMethods>> {
    let account = load_user(&user.state.pool, user.user_id).await?;
    Ok(Json(SignInMethods {
        has_password: account.password_hash.is_some(),
        providers: list_user_providers(&user.state.pool, user.user_id).await?,
    }))
}

#[utoipa::path(put, path = "/me/password", tag = "accounts", security(("access_token" = [])),
    request_body = PasswordChange,
    responses((status = 200, description = "Changed; other sessions are revoked", body = EmptyBody)))]
pub async fn change_password(
    user: SignedIn,
    address: ClientAddress,
    ValidJson(body): ValidJson<PasswordChange>,
) -> ApiResult<Json<EmptyBody>> {
    confirm_password(&user, address, body.current_password).await?;
    let password_hash = hash_password(body.new_password).await?;
    let mut transaction = user.begin().await?;
    update_password_hash(&mut transaction, user.user_id, Some(&password_hash)).await?;
    revoke_user_sessions(&mut transaction, user.user_id, Some(user.session_id)).await?;
    transaction.commit_silently(EmptyBody {}).await
}

#[utoipa::path(post, path = "/me/email-verification/code", tag = "accounts",
    security(("access_token" = [])),
    responses((status = 200, description = "A code is queued", body = EmptyBody)))]
pub async fn send_verification_code(
    user: SignedIn,
    address: ClientAddress,
) -> ApiResult<Json<EmptyBody>> {
    let account = load_user(&user.state.pool, user.user_id).await?;
    let purpose = EmailCodePurpose::EmailVerification;
    let codes = EmailCodes::new(&user.state, address, purpose, &account.email);
    codes.send_code(None).await?;
    Ok(Json(EmptyBody {}))
}

#[utoipa::path(post, path = "/me/email-verification", tag = "accounts",
    security(("access_token" = [])), request_body = EmailVerification,
    responses((status = 200, description = "The email is verified", body = EmptyBody)))]
pub async fn verify_email(
    user: SignedIn,
    address: ClientAddress,
    ValidJson(body): ValidJson<EmailVerification>,
) -> ApiResult<Json<EmptyBody>> {
    let account = load_user(&user.state.pool, user.user_id).await?;
    if account.email_verified_at.is_some() {
        return Ok(Json(EmptyBody {}));
    }
    let purpose = EmailCodePurpose::EmailVerification;
    let codes = EmailCodes::new(&user.state, address, purpose, &account.email);
    let code = codes.verify_code(&body.code).await?;

    let mut transaction = user.begin().await?;
    code.consume_code(&mut transaction).await?;
    mark_email_verified(&mut transaction, user.user_id, user.now).await?;
    transaction.commit_silently(EmptyBody {}).await
}

#[utoipa::path(get, path = "/me/deletion", tag = "accounts", security(("access_token" = [])),
    responses((status = 200, description = "What a deletion would affect", body = DeletionPreview)))]
pub async fn preview_account_deletion(user: SignedIn) -> ApiResult<Json<DeletionPreview>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = load_user(&mut *connection, user.user_id).await?;
    Ok(Json(DeletionPreview {
        requires_password: account.password_hash.is_some(),
        solely_owned_workshops: list_solely_owned_workshops(&mut connection, user.user_id).await?,
    }))
}

#[utoipa::path(post, path = "/me/deletion", tag = "accounts", security(("access_token" = [])),
    request_body = AccountDeletion,
    responses((status = 200, description = "The account is anonymized", body = EmptyBody)))]
pub async fn delete_account(
    user: SignedIn,
    address: ClientAddress,
    ValidJson(body): ValidJson<AccountDeletion>,
) -> ApiResult<Json<EmptyBody>> {
    confirm_password(&user, address, body.password).await?;
    let mut transaction = user.begin().await?;
    let account = load_user(&mut *transaction, user.user_id).await?;
    delete_user(
        &mut transaction,
        &user.state,
        &account,
        body.close_workshops,
    )
    .await?;
    transaction.commit_silently(EmptyBody {}).await
}
