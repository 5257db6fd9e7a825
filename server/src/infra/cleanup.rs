//! The hourly deletion of records that have expired.

use jiff::SignedDuration;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::background_jobs::{BackgroundJob, enqueue_job};
use super::clock::add_duration;
use crate::auth::cleanup::delete_expired_credentials;
use crate::media::cleanup::delete_unattached_media;
use crate::notifications::delete_expired_notifications;
use crate::state::AppState;

const HOURLY_SCHEDULE: &str = "0 17 * * * *";
/// Outlasts the time that a phone plausibly holds a queued write.
const IDEMPOTENCY_KEY_RETENTION: SignedDuration = SignedDuration::from_hours(30 * 24);

/// The schedule fires on every instance; the job's unique key keeps one job in the queue.
pub async fn start_cleanup_schedule(state: AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let schedule = Job::new_async(HOURLY_SCHEDULE, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            let job = BackgroundJob::DeleteExpiredRecords;
            if let Err(error) = enqueue_job(&state.pool, job, state.get_current_time()).await {
                tracing::error!(%error, "cannot enqueue the cleanup job");
            }
        })
    })?;
    scheduler.add(schedule).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn delete_expired_records(state: &AppState) -> anyhow::Result<()> {
    let pool = &state.pool;
    let now = state.get_current_time();
    delete_expired_credentials(pool, now).await?;
    sqlx::query!("DELETE FROM rate_limits WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!(
        "UPDATE customers SET link_code = NULL, link_code_expires_at = NULL
         WHERE link_code IS NOT NULL AND link_code_expires_at <= $1",
        now,
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM idempotency_keys WHERE created_at <= $1",
        add_duration(now, -IDEMPOTENCY_KEY_RETENTION),
    )
    .execute(pool)
    .await?;
    delete_expired_notifications(pool, now).await?;
    delete_unattached_media(state).await
}
