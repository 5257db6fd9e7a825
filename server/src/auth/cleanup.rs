use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use sqlx::PgPool;

use crate::infra::clock::add_duration;

/// Outlasts a sign-in that waits for an emailed code.
const UNCLAIMED_TOKEN_RETENTION: SignedDuration = SignedDuration::from_hours(24);

/// Deletes expired sessions, codes and nonces, and the Apple tokens of abandoned sign-ins.
pub async fn delete_expired_credentials(pool: &PgPool, now: Timestamp) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= $1),
             expired_codes AS (DELETE FROM email_codes WHERE expires_at <= $1),
             expired_nonces AS (DELETE FROM used_nonces WHERE expires_at <= $1)
         DELETE FROM apple_refresh_tokens t WHERE created_at <= $2 AND NOT EXISTS (
             SELECT FROM identities i WHERE i.provider = 'apple' AND i.subject = t.subject)",
        now,
        add_duration(now, -UNCLAIMED_TOKEN_RETENTION),
    )
    .execute(pool)
    .await?;
    Ok(())
}
