use jiff::SignedDuration;

use super::storage::MediaLocation;
use crate::infra::clock::add_duration;
use crate::state::AppState;

/// Outlasts the time that a phone plausibly takes to attach what it uploaded.
const UNATTACHED_RETENTION: SignedDuration = SignedDuration::from_hours(30 * 24);

/// Deletes old uploads that are neither a photo of an order nor a logo.
pub async fn delete_unattached_media(state: &AppState) -> anyhow::Result<()> {
    let locations = sqlx::query_as!(
        MediaLocation,
        r#"WITH deleted AS (
               DELETE FROM media m
               WHERE created_at <= $1
                   AND NOT EXISTS (SELECT FROM photos p WHERE p.id = m.id)
                   AND NOT EXISTS (SELECT FROM workshops w WHERE w.logo_media_id = m.id)
                   AND NOT EXISTS (SELECT FROM invoices i WHERE i.logo_media_id = m.id)
               RETURNING id, workshop_id, byte_count
           ), released AS (
               UPDATE media_usage u SET byte_count = u.byte_count - d.byte_count
               FROM (SELECT workshop_id, sum(byte_count) AS byte_count FROM deleted GROUP BY 1) d
               WHERE u.workshop_id = d.workshop_id
           )
           SELECT workshop_id AS "workshop_id!", id AS "id!" FROM deleted"#,
        add_duration(state.get_current_time(), -UNATTACHED_RETENTION),
    )
    .fetch_all(&state.pool)
    .await?;
    for location in locations {
        if let Err(error) = location.delete_objects(&*state.services.media_store).await {
            tracing::warn!(media_id = %location.id, %error, "cannot delete media objects");
        }
    }
    Ok(())
}
