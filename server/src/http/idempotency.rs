//! Makes a POST with an `Idempotency-Key` header run at most once per user and key.

use aws_lc_rs::digest::{Context, SHA256};
use axum::extract::Request;
use axum::http::{Method, header};
use axum::middleware::Next;
use axum::response::Response;
use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::error::{ApiError, ApiResult, FieldError};
use super::error_codes::{CommonErrorCode, FieldErrorCode};
use super::extractors::read_json_body;
use super::staff::WORKSHOP_ID_HEADER;

const KEY_HEADER: &str = "idempotency-key";
const MAX_KEY_LENGTH: usize = 200;

#[derive(Clone)]
pub struct IdempotentRequest {
    key: String,
    request_hash: Vec<u8>,
}

/// Middleware that attaches an `IdempotentRequest`. Uploads are left out: they carry a client id.
pub async fn read_idempotency_key(request: Request, next: Next) -> ApiResult<Response> {
    let content_type = request.headers().get(header::CONTENT_TYPE);
    let is_upload = content_type.is_some_and(|value| value.as_bytes().starts_with(b"multipart/"));
    let key = match request.headers().get(KEY_HEADER) {
        Some(key) if request.method() == Method::POST && !is_upload => key,
        _ => return Ok(next.run(request).await),
    };
    let key = key
        .to_str()
        .ok()
        .filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len()));
    let key = key
        .ok_or(FieldError::new(KEY_HEADER, FieldErrorCode::InvalidValue))?
        .to_owned();

    let (mut parts, body) = request.into_parts();
    let body = read_json_body(Request::from_parts(parts.clone(), body)).await?;
    let mut hash = Context::new(&SHA256);
    hash.update(
        format!(
            "{} {:?}\n",
            parts.uri,
            parts.headers.get(WORKSHOP_ID_HEADER)
        )
        .as_bytes(),
    );
    hash.update(&body);
    let request_hash = hash.finish().as_ref().to_vec();
    parts
        .extensions
        .insert(IdempotentRequest { key, request_hash });
    Ok(next.run(Request::from_parts(parts, body.into())).await)
}

impl IdempotentRequest {
    /// Reserves the key, or ends the request with the stored response. The insert waits for a
    /// concurrent transaction with the same key, and the second statement then sees its response.
    pub(super) async fn reserve_key(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        now: Timestamp,
    ) -> ApiResult<()> {
        let insertion = sqlx::query!(
            "INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
             VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
            user_id,
            self.key,
            self.request_hash,
            now,
        )
        .execute(&mut *connection)
        .await?;
        if insertion.rows_affected() == 1 {
            return Ok(());
        }

        let stored = sqlx::query!(
            r#"SELECT request_hash, response_body AS "response_body!"
               FROM idempotency_keys WHERE user_id = $1 AND key = $2"#,
            user_id,
            self.key,
        )
        .fetch_one(connection)
        .await?;
        if stored.request_hash != self.request_hash {
            let message = "Idempotency-Key was already used with a different request";
            return Err(ApiError::conflict(
                CommonErrorCode::IdempotencyKeyReused,
                message,
            ));
        }
        Err(ApiError::Replay(stored.response_body))
    }

    pub(super) async fn store_response(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        response_body: &[u8],
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE idempotency_keys SET response_body = $3 WHERE user_id = $1 AND key = $2",
            user_id,
            self.key,
            response_body,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
