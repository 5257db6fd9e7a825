use axum::Json;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::MAX_IMAGE_BYTES;
use super::processing::process_image;
use super::queries::{find_media, get_used_byte_count, insert_media};
use super::signing::MediaUrls;
use super::storage::{MediaLocation, MediaVariant};
use crate::http::error::FieldError;
use crate::http::error_codes::{CommonErrorCode, FieldErrorCode};
use crate::http::upload::Upload;
use crate::http::{
    ApiError, ApiResult, OrNotFound, RECEPTION, Staff, TECHNICIAN, ValidPath, ValidQuery,
};
use crate::infra::blocking::BlockingPool;
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

/// A decoded image takes up to 26 MiB.
static IMAGE_POOL: BlockingPool = BlockingPool::new(2);

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body in the OpenAPI document"
)]
struct MediaUpload {
    /// A client-chosen id. Repeating it returns the stored media.
    id: Option<Uuid>,
    /// A JPEG, PNG or WebP image of at most 8 MiB and 2,560 pixels a side.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
pub struct UploadedMedia {
    path: String,
    #[serde(flatten)]
    urls: MediaUrls,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SignedMediaQuery {
    expires: Option<i64>,
    signature: Option<String>,
    #[param(inline)]
    variant: Option<MediaVariant>,
}

#[utoipa::path(post, path = "/media", tag = "media",
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "The stored image", body = UploadedMedia)))]
pub async fn upload_media(
    staff: Staff<{ RECEPTION | TECHNICIAN }>,
    upload: Upload<MAX_IMAGE_BYTES>,
) -> ApiResult<Json<UploadedMedia>> {
    let state = &staff.user.state;
    let id = match upload.text_fields.get("id") {
        Some(id) => id
            .parse()
            .map_err(|_| FieldError::new("id", FieldErrorCode::InvalidValue))?,
        None => Uuid::now_v7(),
    };
    match find_media(&state.pool, id).await? {
        Some(media) if media.workshop_id == staff.workshop.id => {}
        Some(_) => return Err(ApiError::not_found("media")),
        None => store_image(state, &staff, id, upload.file).await?,
    }
    Ok(Json(UploadedMedia {
        path: format!("/media/{id}"),
        urls: staff.sign_media_urls(id),
    }))
}

#[utoipa::path(get, path = "/media/{id}", tag = "media", security(()),
    params(("id" = Uuid, Path), SignedMediaQuery),
    responses((status = 200, description = "The image", content_type = "image/*")))]
pub async fn download_media(
    State(state): State<AppState>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(query): ValidQuery<SignedMediaQuery>,
) -> ApiResult<impl IntoResponse> {
    let is_signed = query
        .expires
        .zip(query.signature)
        .is_some_and(|(expires, signature)| {
            state
                .media_signer
                .verify_signature(id, expires, &signature, state.get_current_time())
        });
    if !is_signed {
        return Err(ApiError::forbidden(
            "signature is missing, invalid or expired",
        ));
    }
    let media = find_media(&state.pool, id).await?.or_not_found("media")?;
    let bytes = MediaLocation {
        workshop_id: media.workshop_id,
        id,
    }
    .read_object(
        &*state.services.media_store,
        query.variant.unwrap_or_default(),
    )
    .await
    .map_err(ApiError::unavailable)?;
    let cache_control = "private, max-age=43200, immutable".to_owned();
    Ok((
        [
            (header::CONTENT_TYPE, media.content_type),
            (header::CACHE_CONTROL, cache_control),
        ],
        bytes,
    ))
}

/// Writes the objects before the row, so that every row has its objects.
async fn store_image(
    state: &AppState,
    scope: &WorkshopScope,
    id: Uuid,
    upload: axum::body::Bytes,
) -> ApiResult<()> {
    let image = IMAGE_POOL.run(move || process_image(&upload)).await??;
    let byte_count = (image.full_size.len() + image.thumbnail.len()) as i64;
    let quota_bytes = state.settings.media_quota_bytes;
    if get_used_byte_count(&state.pool, scope.workshop.id).await? + byte_count > quota_bytes {
        let code = CommonErrorCode::MediaQuotaExceeded;
        let message = format!("workshop media would exceed the quota of {quota_bytes} bytes");
        return Err(ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, code, message)
            .with_param("max_mib", quota_bytes / (1024 * 1024)));
    }
    MediaLocation {
        workshop_id: scope.workshop.id,
        id,
    }
    .write_objects(
        &*state.services.media_store,
        image.full_size,
        image.thumbnail,
    )
    .await
    .map_err(ApiError::unavailable)?;
    let mut connection = state.pool.acquire().await?;
    Ok(insert_media(&mut connection, scope, id, image.content_type, byte_count).await?)
}
