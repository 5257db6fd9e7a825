use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::PhotoKind;
use super::models::{NewPhoto, Photo};
use crate::customers::errors::CustomerErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

/// The limit for an order's check-in, and for each of its inspection items.
const MAX_PHOTO_COUNT: usize = 20;

/// Returns the order's photos of both kinds, oldest first.
pub async fn list_photos(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query!(
        "SELECT id, kind, inspection_item_id, taken_at FROM photos
         WHERE workshop_id = $1 AND work_order_id = $2 ORDER BY taken_at, id",
        scope.workshop.id,
        work_order_id,
    )
    .map(|row| {
        let urls = scope.sign_media_urls(row.id);
        Photo {
            id: row.id,
            kind: row.kind,
            inspection_item_id: row.inspection_item_id,
            taken_at: row.taken_at,
            url: urls.url,
            thumbnail_url: urls.thumbnail_url,
        }
    })
    .fetch_all(connection)
    .await
}

/// Attaches an upload. A closed order accepts it too, since a queued photo can arrive late.
pub async fn insert_photo(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    photo: &NewPhoto,
) -> ApiResult<Photo> {
    let kind = match photo.inspection_item_id {
        Some(_) => PhotoKind::Inspection,
        None => PhotoKind::Checkin,
    };
    sqlx::query!(
        "INSERT INTO photos (id, workshop_id, work_order_id, inspection_item_id, kind, taken_at)
         SELECT id, workshop_id, $3, $4, $5, $6 FROM media
         WHERE workshop_id = $1 AND id = $2 AND ($4::uuid IS NULL OR EXISTS (
             SELECT FROM inspection_items WHERE id = $4 AND work_order_id = $3))
         ON CONFLICT DO NOTHING",
        scope.workshop.id,
        photo.media_id,
        order.id,
        photo.inspection_item_id,
        kind,
        scope.clamp_occurred_at(photo.taken_at),
    )
    .execute(&mut *connection)
    .await?;

    let mut photos = list_photos(connection, scope, order.id).await?;
    photos.retain(|stored| stored.inspection_item_id == photo.inspection_item_id);
    if photos.len() > MAX_PHOTO_COUNT {
        let message = format!(
            "work order {} has {MAX_PHOTO_COUNT} such photos",
            order.number
        );
        let error = ApiError::conflict(CustomerErrorCode::PhotoLimitReached, message);
        return Err(error.with_param("max", MAX_PHOTO_COUNT));
    }
    let stored = photos
        .into_iter()
        .find(|stored| stored.id == photo.media_id);
    stored.or_not_found("media or inspection item")
}

/// Detaches the photo and returns its kind. The media cleanup job deletes the file later.
pub async fn delete_photo(
    connection: &mut PgConnection,
    order: &LockedWorkOrder,
    id: Uuid,
) -> ApiResult<PhotoKind> {
    sqlx::query_scalar!(
        "DELETE FROM photos WHERE id = $1 AND work_order_id = $2 RETURNING kind",
        id,
        order.id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("photo")
}
