//! Workshops and their settings.

pub mod address;
pub mod calendar;
pub mod counters;
pub mod countries;
pub mod enums;
pub mod errors;
mod handlers;
pub mod models;
pub mod queries;
pub mod scope;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_countries))
        .routes(routes!(handlers::create_workshop))
        .routes(routes!(handlers::get_workshop))
}
