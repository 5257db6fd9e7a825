//! The tasks of a work order, and each technician's list for the day.

mod assignments;
pub mod enums;
mod handlers;
pub mod models;
mod planning;
mod progress;
mod queries;

use utoipa_axum::routes;

pub use assignments::{TechnicianHome, build_technician_home};
pub use planning::{
    cancel_open_tasks, cancel_task_of_line, create_tasks_for_lines, transfer_open_tasks,
    unassign_member,
};
pub use queries::list_order_tasks;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_assignments))
        .routes(routes!(handlers::create_task))
        .routes(routes!(handlers::assign_task))
        .routes(routes!(handlers::start_task))
        .routes(routes!(handlers::pause_task))
        .routes(routes!(handlers::complete_task))
        .routes(routes!(handlers::reopen_task))
        .routes(routes!(handlers::cancel_task))
}
