//! Check-in, which opens a work order and records the vehicle's condition.

mod damage_marks;
pub mod enums;
mod handlers;
mod models;
mod service;

pub use damage_marks::{DamageMark, list_damage_marks};
use utoipa_axum::routes;

use crate::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(handlers::create_work_order))
}
