//! Registration, sign-in and sessions.

pub mod access_tokens;
pub mod attempt_limits;
pub mod client_address;
mod handlers;
pub mod models;
pub mod passwords;
pub mod sessions;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::register_user))
        .routes(routes!(handlers::sign_in))
        .routes(routes!(handlers::refresh_session))
        .routes(routes!(handlers::sign_out))
}
