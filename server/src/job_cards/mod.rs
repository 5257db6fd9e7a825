//! The printed job card: the vehicle's condition at check-in and the work to do, without prices.

mod document;
mod handlers;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(handlers::get_job_card_document))
}
