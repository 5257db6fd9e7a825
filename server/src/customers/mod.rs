//! A workshop's customers.

pub mod contact;
pub mod errors;
mod handlers;
pub mod models;
pub mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_customers, handlers::create_customer))
        .routes(routes!(
            handlers::get_customer,
            handlers::update_customer,
            handlers::delete_customer
        ))
}
