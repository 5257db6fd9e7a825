//! A workshop's checklist, and the inspection of an order against it.

mod checklist;
pub mod enums;
mod handlers;
pub mod models;
mod queries;
mod rating;

use utoipa_axum::routes;

pub use checklist::insert_default_checklist;
pub use models::InspectionItem;
pub use queries::list_inspection_items;

use crate::http::{ApiError, ApiResult};
use crate::router::ApiRouter;
use crate::work_orders::errors::WorkOrderErrorCode;

/// The most items that a checklist, or one inspection, holds.
const MAX_ITEM_COUNT: i64 = 200;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(handlers::get_inspection))
        .routes(routes!(handlers::rate_inspection_items))
        .routes(routes!(handlers::finish_inspection))
        .routes(routes!(
            handlers::list_checklist_items,
            handlers::create_checklist_item
        ))
        .routes(routes!(
            handlers::update_checklist_item,
            handlers::delete_checklist_item
        ))
        .routes(routes!(handlers::reorder_checklist))
}

fn check_item_count(item_count: i64) -> ApiResult<()> {
    if item_count <= MAX_ITEM_COUNT {
        return Ok(());
    }
    let message = format!("item count {item_count} exceeds {MAX_ITEM_COUNT}");
    Err(
        ApiError::conflict(WorkOrderErrorCode::TooManyInspectionItems, message)
            .with_param("max", MAX_ITEM_COUNT),
    )
}
