//! A workshop's parts and their stock.

pub mod enums;
pub mod errors;
mod handlers;
pub mod models;
mod movements;
pub mod queries;
pub mod stock;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_parts, handlers::create_part))
        .routes(routes!(handlers::get_part, handlers::update_part))
        .routes(routes!(handlers::archive_part))
        .routes(routes!(handlers::restore_part))
        .routes(routes!(handlers::adjust_part_stock))
        .routes(routes!(handlers::list_stock_movements))
}
