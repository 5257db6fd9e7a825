//! The ways into an account: its password, its verified email and its provider identities.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::AccountErrorCode;
use super::queries::load_user;
use crate::auth::attempt_limits::PASSWORD_LIMIT;
use crate::auth::client_address::ClientAddress;
use crate::auth::passwords::verify_password;
use crate::auth::providers::identities::revoke_identities;
use crate::auth::sessions::revoke_user_sessions;
use crate::http::{ApiError, ApiResult, SignedIn};

/// Checks the password before a sensitive change. An account without one passes.
pub async fn confirm_password(
    user: &SignedIn,
    address: ClientAddress,
    password: Option<String>,
) -> ApiResult<()> {
    let account = load_user(&user.state.pool, user.user_id).await?;
    if account.password_hash.is_none() {
        return Ok(());
    }
    let attempt = async {
        let is_valid = verify_password(password.unwrap_or_default(), account.password_hash).await?;
        Ok(is_valid.then_some(()))
    };
    PASSWORD_LIMIT
        .run_attempt(&user.state, &account.email, address, attempt)
        .await?
        .ok_or_else(|| ApiError::conflict(AccountErrorCode::WrongPassword, "password is wrong"))
}

pub async fn update_password_hash(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the email was unverified until now.
pub async fn mark_email_verified(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let update = sqlx::query!(
        "UPDATE users SET email_verified_at = $2 WHERE id = $1 AND email_verified_at IS NULL",
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(update.rows_affected() == 1)
}

/// Hands the account to a signed-out person who has proved its email. If nobody had proved it
/// before, someone else may have registered it, so every earlier credential is revoked.
pub async fn claim_account(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    if mark_email_verified(connection, user_id, now).await? {
        revoke_credentials(connection, user_id, now).await?;
    }
    Ok(())
}

pub async fn revoke_credentials(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    update_password_hash(connection, user_id, None).await?;
    revoke_user_sessions(connection, user_id, None).await?;
    revoke_identities(connection, user_id, now).await
}
