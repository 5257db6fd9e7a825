//! One search over the records that the caller may see.

mod customer_search;
mod handlers;
pub mod matches;
pub mod models;
mod queries;
mod staff_search;
mod term;

use utoipa_axum::routes;

use crate::router::ApiRouter;

/// The number of results per kind of record.
const GROUP_SIZE: u16 = 8;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::search_workshop))
        .routes(routes!(handlers::search_own_records))
}
