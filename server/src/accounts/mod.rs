//! The signed-in user's own account.

pub mod credentials;
pub mod deletion;
pub mod enums;
pub mod errors;
mod handlers;
pub mod models;
pub mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_me, handlers::update_profile))
        .routes(routes!(handlers::get_sign_in_methods))
        .routes(routes!(handlers::change_password))
        .routes(routes!(handlers::send_verification_code))
        .routes(routes!(handlers::verify_email))
        .routes(routes!(
            handlers::preview_account_deletion,
            handlers::delete_account
        ))
}
