//! Orders to suppliers, from draft to receipt.

pub mod enums;
mod handlers;
pub mod models;
pub mod queries;
mod receipts;
mod service;
mod suggestions;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            handlers::list_supplier_orders,
            handlers::create_supplier_order
        ))
        .routes(routes!(
            handlers::get_supplier_order,
            handlers::update_supplier_order
        ))
        .routes(routes!(handlers::submit_supplier_order))
        .routes(routes!(handlers::receive_supplier_order))
        .routes(routes!(handlers::close_supplier_order))
        .routes(routes!(handlers::cancel_supplier_order))
        .routes(routes!(handlers::get_reorder_suggestion))
}
