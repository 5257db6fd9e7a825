//! A customer's account over a date range.

mod document;
mod handlers;
mod models;
mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_customer_statement))
        .routes(routes!(handlers::get_customer_statement_document))
}
