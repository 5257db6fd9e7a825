//! A workshop's suppliers.

mod handlers;
pub mod models;
pub mod queries;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_suppliers, handlers::create_supplier))
        .routes(routes!(handlers::get_supplier, handlers::update_supplier))
        .routes(routes!(handlers::archive_supplier))
        .routes(routes!(handlers::restore_supplier))
}
