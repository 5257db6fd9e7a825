use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::http::staff::{ANY_ROLE, WORKSHOP_ID_HEADER};
use crate::http::{ApiError, ApiResult, SignedIn, Staff};
use crate::state::AppState;

/// Extractor for the caller's inbox: as a member with `X-Workshop-Id`, as a customer without it.
pub struct Inbox {
    pub id: Uuid,
    pub user: SignedIn,
}

impl FromRequestParts<AppState> for Inbox {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        if parts.headers.contains_key(WORKSHOP_ID_HEADER) {
            let staff = Staff::<ANY_ROLE>::from_request_parts(parts, state).await?;
            return Ok(Self {
                id: staff.member.id,
                user: staff.user,
            });
        }
        let user = SignedIn::from_request_parts(parts, state).await?;
        Ok(Self {
            id: user.user_id,
            user,
        })
    }
}
