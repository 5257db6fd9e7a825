//! Workshops and their settings.

pub mod address;
pub mod calendar;
pub mod counters;
pub mod countries;
pub mod currency_change;
pub mod details;
pub mod enums;
pub mod errors;
mod handlers;
pub mod input;
pub mod models;
pub mod queries;
pub mod scope;
mod service;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_countries))
        .routes(routes!(handlers::create_workshop))
        .routes(routes!(handlers::get_workshop, handlers::update_workshop))
        .routes(routes!(handlers::update_tax_profile))
        .routes(routes!(handlers::get_currency_lock))
        .routes(routes!(handlers::regenerate_workshop_code))
        .routes(routes!(handlers::close_workshop))
}
