use axum::extract::FromRequestParts;
use axum::http::header;
use axum::http::request::Parts;
use jiff_sqlx::Timestamp;
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::idempotency::IdempotentRequest;
use super::transaction::WriteTransaction;
use crate::state::AppState;

/// Extractor for a request with a valid access token of a live session.
pub struct SignedIn {
    pub state: AppState,
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub now: Timestamp,
    idempotent_request: Option<IdempotentRequest>,
}

impl SignedIn {
    pub async fn begin(&self) -> ApiResult<WriteTransaction> {
        let request = self.idempotent_request.clone();
        WriteTransaction::begin(&self.state.pool, self.user_id, request, self.now).await
    }

    /// Verifies the access token. The caller still has to check that the session exists.
    pub(super) fn read_access_token(parts: &Parts, state: &AppState) -> ApiResult<Self> {
        let authorization = parts.headers.get(header::AUTHORIZATION);
        let token = authorization
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or_else(|| ApiError::unauthorized("Authorization header has no Bearer token"))?;
        let now = state.get_current_time();
        let claims = state.access_token_keys.verify_token(token, now)?;
        Ok(Self {
            state: state.clone(),
            user_id: claims.sub,
            session_id: claims.sid,
            now,
            idempotent_request: parts.extensions.get().cloned(),
        })
    }
}

impl FromRequestParts<AppState> for SignedIn {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = Self::read_access_token(parts, state)?;
        sqlx::query!("SELECT id FROM sessions WHERE id = $1", user.session_id)
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(|| ApiError::unauthorized("session was revoked"))?;
        Ok(user)
    }
}
