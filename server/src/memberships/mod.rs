//! A workshop's team: join requests, members and their roles.

pub mod enums;
mod handlers;
mod joining;
pub mod models;
pub mod queries;
pub mod service;
pub mod technicians;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::join_workshop, handlers::list_memberships))
        .routes(routes!(
            handlers::get_membership,
            handlers::update_membership
        ))
        .routes(routes!(handlers::withdraw_join_request))
        .routes(routes!(handlers::list_technicians))
}
