//! Payments, and the reversals and refunds that undo them.

pub mod enums;
mod handlers;
pub mod ledger;
pub mod lists;
pub mod models;
pub mod receipt;
mod service;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::record_payment))
        .routes(routes!(handlers::record_customer_payment))
        .routes(routes!(handlers::reverse_payment))
        .routes(routes!(handlers::list_payments))
        .routes(routes!(handlers::get_receipt_document))
}
