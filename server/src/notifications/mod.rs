//! The bell's inbox, for staff and for customers.

pub mod enums;
mod handlers;
mod inbox;
mod models;
mod queries;
mod rules;
mod service;

use utoipa_axum::routes;

pub use self::queries::{delete_expired_notifications, mark_join_request_read};
pub use self::service::{
    notify_customer_if_ready, notify_estimate_response, notify_join_request,
    notify_work_order_event,
};
use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::mark_notifications_read))
}
