//! Estimates as staff see them: drafts, sending, answers and later corrections.

mod corrections;
mod declined_lines;
mod drafts;
mod email;
pub mod enums;
pub mod errors;
mod handlers;
pub mod lifecycle;
pub mod lines;
pub mod models;
mod overview;
pub mod queries;
mod quick_jobs;
pub mod responses;
mod sending;
mod signatures;

pub use lifecycle::expire_open_estimates;
use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(overview::list_estimates, handlers::save_estimate))
        .routes(routes!(handlers::withdraw_estimate))
        .routes(routes!(handlers::send_estimate))
        .routes(routes!(handlers::record_estimate_response))
        .routes(routes!(signatures::get_estimate_signature))
        .routes(routes!(corrections::withdraw_estimate_line))
        .routes(routes!(corrections::record_corrected_lines))
        .routes(routes!(quick_jobs::start_quick_job))
        .routes(routes!(declined_lines::list_declined_lines))
}
