//! Registration, sign-in and sessions.

pub mod access_tokens;
pub mod attempt_limits;
pub mod cleanup;
pub mod client_address;
mod code_email;
pub mod email_codes;
mod handlers;
pub mod models;
mod password_reset;
pub mod passwords;
pub mod providers;
pub mod sessions;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::register_user))
        .routes(routes!(handlers::sign_in))
        .routes(routes!(handlers::refresh_session))
        .routes(routes!(handlers::sign_out))
        .routes(routes!(password_reset::send_password_reset_code))
        .routes(routes!(password_reset::reset_password))
        .merge(providers::build_routes())
}
