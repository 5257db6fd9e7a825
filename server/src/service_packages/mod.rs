//! Saved sets of labour and part lines.

mod handlers;
mod models;
mod queries;
mod starter_set;

pub use queries::collect_package_lines;
pub use starter_set::insert_starter_packages;
use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            handlers::list_service_packages,
            handlers::create_service_package
        ))
        .routes(routes!(
            handlers::update_service_package,
            handlers::delete_service_package
        ))
}
