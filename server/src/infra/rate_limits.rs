//! Fixed-window rate limits, kept in PostgreSQL so that all instances share them.

use std::fmt::Display;

use axum::http::StatusCode;
use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use sqlx::PgExecutor;

use super::clock::add_duration;
use crate::http::error_codes::CommonErrorCode;
use crate::http::{ApiError, ApiResult};

pub struct RateLimit {
    pub name: &'static str,
    pub max_hit_count: i32,
    pub window: SignedDuration,
}

impl RateLimit {
    /// Counts one hit for `subject` and refuses with 429 past the limit. Pass the pool as
    /// `executor` when the hit must count although the request's transaction rolls back.
    pub async fn record_hit(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
        now: Timestamp,
    ) -> ApiResult<()> {
        let window = sqlx::query!(
            "INSERT INTO rate_limits AS r (key, hit_count, expires_at) VALUES ($1, 1, $3)
             ON CONFLICT (key) DO UPDATE SET
                 hit_count = CASE WHEN r.expires_at <= $2 THEN 1 ELSE r.hit_count + 1 END,
                 expires_at = CASE WHEN r.expires_at <= $2 THEN $3 ELSE r.expires_at END
             RETURNING hit_count, expires_at",
            self.build_key(subject),
            now,
            add_duration(now, self.window),
        )
        .fetch_one(executor)
        .await?;
        if window.hit_count <= self.max_hit_count {
            return Ok(());
        }
        let remaining = window.expires_at.to_jiff().duration_since(now.to_jiff());
        let message = format!(
            "rate limit {} of {} exceeded",
            self.name, self.max_hit_count
        );
        Err(ApiError::new(
            StatusCode::TOO_MANY_REQUESTS,
            CommonErrorCode::RateLimited,
            message,
        )
        .with_param("retry_after_seconds", remaining.as_secs().max(1)))
    }

    /// Takes back one hit, for limits that count failed attempts only.
    pub async fn refund_hit(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = $1 AND hit_count > 0",
            self.build_key(subject),
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn build_key(&self, subject: impl Display) -> String {
        format!("{}:{subject}", self.name)
    }
}
