//! Sessions and their rotating refresh tokens.

use jiff::SignedDuration;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::TokenPair;
use crate::audit::log_sign_in;
use crate::http::ApiResult;
use crate::infra::clock::add_duration;
use crate::infra::secrets::{generate_token, hash_token};
use crate::state::AppState;

/// A session ends after this long without a refresh.
const IDLE_TIMEOUT: SignedDuration = SignedDuration::from_hours(90 * 24);
/// A rotated refresh token still works for this long, in case its response was lost.
const ROTATION_GRACE_PERIOD: SignedDuration = SignedDuration::from_secs(60);

pub async fn create_session(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
) -> ApiResult<TokenPair> {
    let now = state.get_current_time();
    let session_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)",
        session_id,
        user_id,
        now,
        add_duration(now, IDLE_TIMEOUT),
    )
    .execute(&mut *connection)
    .await?;
    log_sign_in(connection, user_id, now).await?;
    issue_token_pair(connection, state, user_id, session_id).await
}

/// Returns `None` when `refresh_token` is not valid. Reuse after the grace period revokes the
/// session, so the caller commits in both cases.
pub async fn rotate_refresh_token(
    connection: &mut PgConnection,
    state: &AppState,
    refresh_token: &str,
) -> ApiResult<Option<TokenPair>> {
    let now = state.get_current_time();
    let session = sqlx::query!(
        "UPDATE sessions s SET expires_at = $3 FROM refresh_tokens t
         WHERE t.token_hash = $1 AND s.id = t.session_id AND s.expires_at > $2
         RETURNING s.id, s.user_id, t.rotated_at",
        hash_token(refresh_token),
        now,
        add_duration(now, IDLE_TIMEOUT),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(session) = session else {
        return Ok(None);
    };
    if session
        .rotated_at
        .is_some_and(|time| now > add_duration(time, ROTATION_GRACE_PERIOD))
    {
        revoke_session(connection, refresh_token).await?;
        return Ok(None);
    }

    sqlx::query!(
        "UPDATE refresh_tokens SET rotated_at = $2 WHERE session_id = $1 AND rotated_at IS NULL",
        session.id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    Ok(Some(
        issue_token_pair(connection, state, session.user_id, session.id).await?,
    ))
}

pub async fn revoke_session(
    connection: &mut PgConnection,
    refresh_token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)",
        hash_token(refresh_token),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn revoke_user_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn issue_token_pair(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<TokenPair> {
    let refresh_token = generate_token();
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id) VALUES ($1, $2)",
        hash_token(&refresh_token),
        session_id,
    )
    .execute(connection)
    .await?;
    let now = state.get_current_time();
    let access_token = state
        .access_token_keys
        .issue_token(user_id, session_id, now)?;
    Ok(TokenPair {
        access_token,
        refresh_token,
    })
}
