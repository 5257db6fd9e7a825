//! The check-in and inspection photos of a work order.

pub mod enums;
mod handlers;
mod models;
mod queries;

pub use models::Photo;
pub use queries::list_photos;
use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::add_photo))
        .routes(routes!(handlers::delete_photo))
}
