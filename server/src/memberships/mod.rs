//! A workshop's team: join requests, members and their roles.

pub mod enums;
mod handlers;
pub mod models;
pub mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::join_workshop))
        .routes(routes!(handlers::update_membership))
}
