//! What the workshop owes its suppliers.

pub mod errors;
mod handlers;
pub mod models;
pub mod queries;
mod service;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            handlers::list_supplier_bills,
            handlers::create_supplier_bill
        ))
        .routes(routes!(
            handlers::get_supplier_bill,
            handlers::update_supplier_bill,
            handlers::delete_supplier_bill
        ))
        .routes(routes!(handlers::pay_supplier_bill))
        .routes(routes!(handlers::reopen_supplier_bill))
}
