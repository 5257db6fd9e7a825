//! Booked visits, which a check-in marks as arrived.

pub mod enums;
mod handlers;
mod models;
mod queries;
mod service;

pub use models::{Appointment, AppointmentFilter, AppointmentPage};
pub use queries::{list_appointments, summarize_appointments};
pub use service::{detach_vehicle, mark_arrived};
use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(
            handlers::list_appointments,
            handlers::create_appointment
        ))
        .routes(routes!(handlers::list_appointment_days))
        .routes(routes!(
            handlers::get_appointment,
            handlers::update_appointment
        ))
        .routes(routes!(handlers::cancel_appointment))
}
