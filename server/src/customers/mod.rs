//! A workshop's customers, and the accounts that they link.

pub mod contact;
pub mod errors;
mod handlers;
pub mod linking;
mod linking_handlers;
pub mod models;
pub mod queries;
mod service;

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
        .routes(routes!(linking_handlers::create_link_code))
        .routes(routes!(
            linking_handlers::confirm_customer_account,
            linking_handlers::unlink_customer_account
        ))
}
