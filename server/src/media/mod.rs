//! Uploaded photos and logos, served by signed URLs.

pub mod cleanup;
mod handlers;
mod processing;
pub mod queries;
pub mod signing;
pub mod storage;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::routes;

use crate::http::upload::MULTIPART_OVERHEAD_BYTES;
use crate::router::ApiRouter;

const MAX_IMAGE_BYTES: usize = 8 * 1024 * 1024;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::upload_media))
        .layer(DefaultBodyLimit::max(
            MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
        .routes(routes!(handlers::download_media))
}
