//! Sign-in with Google and Apple.
//!
//! The app gives the provider the SHA-256 of a nonce, obtains an ID token (natively, or through
//! the system browser and `callback`), and posts the token with the raw nonce to `handlers`.

pub mod apple_tokens;
mod callback;
pub mod client;
mod handlers;
mod id_tokens;
pub mod identities;
mod key_cache;
pub mod models;
pub mod settings;
mod sign_in;

use axum::routing::get;
use utoipa_axum::routes;

use crate::router::ApiRouter;

/// The app link at which a browser sign-in returns to the app.
pub const COMPLETION_PATH: &str = "/auth/complete";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_identity_providers))
        .routes(routes!(handlers::sign_in_with_google))
        .routes(routes!(handlers::sign_in_with_apple))
        .routes(routes!(handlers::send_provider_email_code))
        .routes(routes!(handlers::add_identity))
        .route(
            "/auth/{provider}/callback",
            get(callback::handle_callback).post(callback::handle_callback),
        )
        .route(COMPLETION_PATH, get(callback::render_completion_page))
}
