//! Imports customers with their vehicles, and parts with their stock, from CSV and XLSX files.

mod customers;
pub mod errors;
pub mod fields;
mod handlers;
mod models;
mod numbers;
mod parts;
mod progress;
mod record;
mod service;
mod spreadsheet;
mod table;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::routes;

use crate::http::upload::MULTIPART_OVERHEAD_BYTES;
use crate::router::ApiRouter;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::import_customers))
        .routes(routes!(handlers::import_parts))
        .routes(routes!(handlers::get_import_progress))
        .layer(DefaultBodyLimit::max(
            MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
}
