use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::workshops::scope::WorkshopScope;

pub struct MediaRow {
    pub workshop_id: Uuid,
    pub content_type: String,
}

pub async fn find_media(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<Option<MediaRow>> {
    sqlx::query_as!(
        MediaRow,
        "SELECT workshop_id, content_type FROM media WHERE id = $1",
        id
    )
    .fetch_optional(executor)
    .await
}

pub async fn get_used_byte_count(
    executor: impl PgExecutor<'_>,
    workshop_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT byte_count FROM media_usage WHERE workshop_id = $1",
        workshop_id
    )
    .fetch_optional(executor)
    .await
    .map(Option::unwrap_or_default)
}

/// Inserts the row and adds it to the workshop's usage. Repeating `id` changes nothing.
pub async fn insert_media(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    content_type: &str,
    byte_count: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO media (id, workshop_id, content_type, byte_count, created_at)
             VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING workshop_id, byte_count
         )
         INSERT INTO media_usage SELECT workshop_id, byte_count FROM inserted
         ON CONFLICT (workshop_id) DO UPDATE
             SET byte_count = media_usage.byte_count + excluded.byte_count",
        id,
        scope.workshop.id,
        content_type,
        byte_count,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
