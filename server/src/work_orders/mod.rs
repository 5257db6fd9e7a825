//! Work orders after check-in: lists, detail, stages, history, cancellation and handover.

pub mod editing;
pub mod enums;
pub mod errors;
pub mod events;
mod handlers;
mod history;
pub mod listing;
pub mod locking;
mod notes;
mod rules;
pub mod stages;
pub mod visibility;

use utoipa_axum::routes;

pub use editing::{assign_technician, require_technician};
pub use enums::WorkOrderView;
pub use listing::{
    StageCounts, WorkOrderFilter, WorkOrderPage, WorkOrderSummary, count_stages, list_work_orders,
    summarize_work_orders,
};

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_work_orders))
        .routes(routes!(handlers::get_stage_counts))
        .routes(routes!(handlers::list_work_order_events))
        .routes(routes!(handlers::add_work_order_note))
}
