//! Shares the progress of an uncommitted import with every server instance.

use sqlx::PgPool;
use uuid::Uuid;

use super::models::ImportProgress;

/// Takes the pool, since a write in the import's own transaction would be invisible until commit.
pub async fn record_progress(
    pool: &PgPool,
    workshop_id: Uuid,
    progress_key: &str,
    progress: ImportProgress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO import_progress (workshop_id, progress_key, processed_row_count, total_row_count)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (workshop_id) DO UPDATE
         SET progress_key = $2, processed_row_count = $3, total_row_count = $4",
        workshop_id,
        progress_key,
        progress.processed_row_count,
        progress.total_row_count,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_progress(
    pool: &PgPool,
    workshop_id: Uuid,
    progress_key: &str,
) -> sqlx::Result<Option<ImportProgress>> {
    sqlx::query_as!(
        ImportProgress,
        "SELECT processed_row_count, total_row_count FROM import_progress
         WHERE workshop_id = $1 AND progress_key = $2",
        workshop_id,
        progress_key,
    )
    .fetch_optional(pool)
    .await
}
