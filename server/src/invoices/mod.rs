//! Final invoices, prepayment invoices and credit notes, which share one number series.

mod billing;
pub mod detail;
pub mod document;
pub mod enums;
pub mod errors;
mod final_invoice;
mod handlers;
mod issuing;
pub mod lists;
pub mod models;
pub mod parties;
mod prepayment;
mod preview;
mod qr;
pub mod record;
pub mod rules;
pub mod snapshot;
pub mod ubl;
pub mod voiding;

use utoipa_axum::routes;

pub use billing::{OrderBilling, load_order_billing};

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_order_billing))
        .routes(routes!(handlers::get_invoice_preview))
        .routes(routes!(handlers::issue_invoice))
        .routes(routes!(handlers::record_prepayment))
        .routes(routes!(handlers::list_invoices))
        .routes(routes!(handlers::get_invoice))
        .routes(routes!(handlers::get_invoice_document))
        .routes(routes!(handlers::get_invoice_xml))
        .routes(routes!(handlers::void_invoice))
}
