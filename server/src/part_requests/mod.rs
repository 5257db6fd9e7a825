//! Requests for parts on a work order, and their issue from and return to stock.

pub mod enums;
mod handlers;
pub mod models;
mod order_changes;
pub mod queries;
mod service;

use utoipa_axum::routes;

pub use self::order_changes::{
    cancel_open_requests, create_requests_for_lines, return_issued_parts,
};
pub use self::queries::list_order_requests;
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            handlers::list_part_requests,
            handlers::create_part_request
        ))
        .routes(routes!(handlers::list_my_part_requests))
        .routes(routes!(handlers::issue_part_request))
        .routes(routes!(handlers::reject_part_request))
        .routes(routes!(handlers::cancel_part_request))
        .routes(routes!(handlers::return_part_request))
}
