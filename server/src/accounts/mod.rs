//! The signed-in user's own account.

pub mod enums;
pub mod errors;
mod handlers;
pub mod models;
pub mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(handlers::get_me))
}
