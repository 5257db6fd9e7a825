//! Customers' vehicles and their service history.

mod handlers;
mod history;
pub mod models;
pub mod queries;
pub mod service;
pub mod summary;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::create_vehicle))
        .routes(routes!(
            handlers::get_vehicle,
            handlers::update_vehicle,
            handlers::delete_vehicle
        ))
        .routes(routes!(handlers::transfer_vehicle))
        .routes(routes!(handlers::list_vehicle_visits))
}
