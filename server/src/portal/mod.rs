//! What a signed-in customer sees: their vehicles, orders, estimates and invoices, in any workshop.
//! The view `portal_work_orders` decides which orders those are.

mod estimates;
mod home;
mod invoices;
mod order_detail;
mod orders;
pub mod workshops;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(home::get_portal_home))
        .routes(routes!(orders::list_portal_orders))
        .routes(routes!(order_detail::get_portal_order))
        .routes(routes!(invoices::list_portal_invoices))
        .routes(routes!(invoices::get_portal_invoice))
        .routes(routes!(invoices::get_portal_invoice_document))
        .routes(routes!(invoices::get_portal_receipt_document))
}
