//! Monthly pay, one entry per member and month.

mod handlers;
pub mod models;
mod payslip;
pub mod queries;
mod service;

use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_payroll))
        .routes(routes!(handlers::generate_payroll))
        .routes(routes!(handlers::pay_payroll))
        .routes(routes!(
            handlers::get_payroll_entry,
            handlers::update_payroll_entry,
            handlers::delete_payroll_entry
        ))
        .routes(routes!(handlers::get_payslip_document))
        .routes(routes!(handlers::pay_payroll_entry))
        .routes(routes!(handlers::reopen_payroll_entry))
}
