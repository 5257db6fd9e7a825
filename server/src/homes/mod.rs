//! The home of each staff role. Every number comes from the summary of the list that it opens.

mod accountant;
mod handlers;
mod money;
mod orders;
mod owner;
mod reception;
mod storekeeper;

use utoipa_axum::routes;

use crate::router::ApiRouter;

/// The number of rows that a home shows of a list.
const PREVIEW_ROW_COUNT: u16 = 5;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(handlers::get_home))
}
