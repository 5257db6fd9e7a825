use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::InspectionRating;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name, validate_note, validate_timestamp};
use crate::media::signing::MediaUrls;
use crate::vehicles::summary::VehicleSummary;
use crate::work_orders::enums::Stage;

#[derive(Deserialize, Validate, ToSchema)]
pub struct ChecklistItemInput {
    #[validate(custom(function = "validate_name"))]
    pub section: String,
    #[validate(custom(function = "validate_line"))]
    pub section_ar: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ChecklistItemUpdate {
    #[validate(custom(function = "validate_name"))]
    pub section: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub section_ar: Option<Option<String>>,
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<Option<String>>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ChecklistOrder {
    /// The items in their new order. Items that are left out follow, in their current order.
    pub item_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct ChecklistItem {
    pub id: Uuid,
    pub section: String,
    pub section_ar: Option<String>,
    pub name: String,
    pub name_ar: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Checklist {
    pub items: Vec<ChecklistItem>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct InspectionRatings {
    #[validate(nested)]
    pub items: Vec<InspectionItemInput>,
    /// The time of a write that was queued offline. It does not replace a later rating.
    #[validate(custom(function = "validate_timestamp"))]
    pub occurred_at: Option<Timestamp>,
}

/// Rates the checklist item `checklist_item_id`, or else a finding outside the checklist, which
/// needs a `name`.
#[derive(Deserialize, Validate, ToSchema)]
pub struct InspectionItemInput {
    /// A client-chosen id. Repeating it updates the stored item.
    pub id: Option<Uuid>,
    pub checklist_item_id: Option<Uuid>,
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    pub rating: InspectionRating,
    /// Omitted keeps the stored note; blank removes it.
    #[validate(custom(function = "validate_note"))]
    pub note: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct InspectionItem {
    pub id: Uuid,
    pub checklist_item_id: Option<Uuid>,
    pub section: Option<String>,
    pub section_ar: Option<String>,
    pub name: String,
    pub name_ar: Option<String>,
    pub position: i32,
    pub rating: InspectionRating,
    pub note: Option<String>,
    pub photos: Vec<MediaUrls>,
}

/// A checklist item that the inspection has not rated yet.
#[derive(Serialize, ToSchema)]
pub struct UnratedItem {
    /// The id that the item takes when it is rated. It is the same on every device, so photos that
    /// were queued offline find their item.
    pub id: Uuid,
    pub checklist_item_id: Uuid,
    pub section: String,
    pub section_ar: Option<String>,
    pub name: String,
    pub name_ar: Option<String>,
    pub position: i32,
}

#[derive(Serialize, ToSchema)]
pub struct Inspection {
    pub work_order_id: Uuid,
    pub stage: Stage,
    pub vehicle: VehicleSummary,
    pub complaint: String,
    pub finished_at: Option<Timestamp>,
    pub items: Vec<InspectionItem>,
    pub unrated_items: Vec<UnratedItem>,
}
