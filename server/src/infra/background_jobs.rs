//! A job queue in PostgreSQL. Jobs are enqueued in the caller's transaction and run at least once.

use std::time::Duration;

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::cleanup::delete_expired_records;
use super::mail::Email;
use crate::auth::providers::apple_tokens::AppleRefreshToken;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const JOB_TIMEOUT: Duration = Duration::from_secs(50);
/// With the backoff below, a job is retried for about three days.
const MAX_ATTEMPT_COUNT: i32 = 75;

#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum BackgroundJob {
    SendEmail(Email),
    RevokeAppleToken(AppleRefreshToken),
    DeleteExpiredRecords,
}

impl BackgroundJob {
    /// At most one job with this key is in the queue.
    fn get_unique_key(&self) -> Option<&'static str> {
        matches!(self, Self::DeleteExpiredRecords).then_some("delete_expired_records")
    }

    async fn run(self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::SendEmail(email) => state.services.mailer.send_email(email).await,
            Self::RevokeAppleToken(token) => token.revoke_token(state).await,
            Self::DeleteExpiredRecords => delete_expired_records(state).await,
        }
    }
}

pub async fn enqueue_job(
    executor: impl PgExecutor<'_>,
    job: BackgroundJob,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO background_jobs (id, payload, unique_key, run_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (unique_key) DO NOTHING",
        Uuid::now_v7(),
        Json(&job) as _,
        job.get_unique_key(),
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn run_worker(state: AppState) {
    loop {
        if let Err(error) = run_due_jobs(&state).await {
            tracing::error!(%error, "cannot read the background job queue");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Runs every job that is due. Claiming a job moves its `run_at` to the next retry (1 minute,
/// doubling up to an hour), so a job whose instance dies is retried too.
pub async fn run_due_jobs(state: &AppState) -> anyhow::Result<()> {
    while let Some(claimed) = sqlx::query!(
        r#"UPDATE background_jobs
           SET attempt_count = attempt_count + 1,
               run_at = $1::timestamptz + least(2 ^ attempt_count, 60) * interval '1 minute'
           WHERE id = (SELECT id FROM background_jobs WHERE run_at <= $1
                       ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
           RETURNING id, attempt_count, payload AS "job: Json<BackgroundJob>""#,
        state.get_current_time(),
    )
    .fetch_optional(&state.pool)
    .await?
    {
        let outcome = tokio::time::timeout(JOB_TIMEOUT, claimed.job.0.run(state)).await;
        if let Err(error) = outcome.unwrap_or_else(|elapsed| Err(elapsed.into())) {
            let is_retried = claimed.attempt_count < MAX_ATTEMPT_COUNT;
            tracing::warn!(job_id = %claimed.id, is_retried, %error, "background job failed");
            if is_retried {
                continue;
            }
        }
        sqlx::query!("DELETE FROM background_jobs WHERE id = $1", claimed.id)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
