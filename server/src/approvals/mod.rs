//! An estimate as the holder of its link sees it, in the app and in a browser.

pub mod formatting;
mod handlers;
mod linking;
mod models;
mod page;
mod queries;
mod service;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_approval))
        .routes(routes!(handlers::mark_approval_viewed))
        .routes(routes!(handlers::link_approval))
        .routes(routes!(handlers::respond_to_estimate))
        .merge(page::build_routes())
}
