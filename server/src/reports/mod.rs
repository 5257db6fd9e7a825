//! Figures for a date range, compared with the period before it.

mod documents;
mod handlers;
pub mod models;
pub mod periods;
mod queries;
pub mod service;
mod sums;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_report))
        .routes(routes!(handlers::list_report_documents))
}
