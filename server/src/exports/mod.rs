//! Spreadsheets of a workshop's records, and the archive of everything it has.

mod archive;
mod billing;
mod catalogues;
mod handlers;
mod models;
mod report;
mod sheets;
mod workbook;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::export_customers))
        .routes(routes!(handlers::export_parts))
        .routes(routes!(handlers::export_invoices))
        .routes(routes!(handlers::export_payments))
        .routes(routes!(handlers::export_report))
        .routes(routes!(handlers::export_archive))
        .routes(routes!(handlers::export_import_template))
}
