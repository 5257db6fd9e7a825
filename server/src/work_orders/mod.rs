//! Work orders after check-in: lists, detail, stages, history, cancellation and handover.

mod closing;
mod counts;
pub mod detail;
pub mod editing;
pub mod enums;
pub mod errors;
pub mod events;
mod handlers;
mod history;
pub mod listing;
pub mod locking;
mod notes;
mod office_view;
mod rules;
pub mod stages;
mod summaries;
pub mod visibility;

use utoipa_axum::routes;

pub use counts::{StageCounts, ViewCounts, count_stages, count_views};
pub use editing::assign_technician;
pub use enums::WorkOrderView;
pub use listing::{WorkOrderFilter, WorkOrderPage, list_work_orders};
pub use summaries::WorkOrderSummary;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_work_orders))
        .routes(routes!(handlers::get_stage_counts))
        .routes(routes!(
            handlers::get_work_order,
            handlers::update_work_order
        ))
        .routes(routes!(handlers::cancel_work_order))
        .routes(routes!(handlers::hand_over_work_order))
        .routes(routes!(handlers::list_work_order_events))
        .routes(routes!(handlers::add_work_order_note))
}
