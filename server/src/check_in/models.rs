use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::damage_marks::DamageMark;
use crate::http::validation::{validate_reason, validate_timestamp};
use crate::work_orders::editing::MAX_PRIORITY;
use crate::work_orders::enums::Stage;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewWorkOrder {
    /// A client-chosen id. Repeating it returns the stored order.
    pub id: Option<Uuid>,
    pub vehicle_id: Uuid,
    #[validate(range(min = 0, max = 9_999_999))]
    pub odometer: i32,
    /// In eighths of a tank.
    #[validate(range(min = 0, max = 8))]
    pub fuel_level: i32,
    #[validate(custom(function = "validate_reason"))]
    pub complaint: String,
    #[validate(length(max = 100, code = "too_many_items"), nested)]
    pub damage_marks: Option<Vec<DamageMark>>,
    /// 0 is normal, 1 high, and 2 or more urgent.
    #[validate(range(min = 0, max = MAX_PRIORITY))]
    pub priority: Option<i32>,
    #[validate(custom(function = "validate_timestamp"))]
    pub promised_at: Option<Timestamp>,
    /// A membership id. The default is the only technician, else the owner if they work alone.
    pub technician_id: Option<Uuid>,
    /// The appointment that this check-in fulfils.
    pub appointment_id: Option<Uuid>,
    /// Keeps and flags the check-in of a vehicle that has an open order, instead of refusing it.
    pub allow_duplicate: Option<bool>,
    /// The time of a check-in that was queued offline.
    #[validate(custom(function = "validate_timestamp"))]
    pub occurred_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct CheckedInWorkOrder {
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
    pub customer_id: Uuid,
    pub vehicle_id: Uuid,
    pub technician_id: Option<Uuid>,
    pub odometer: i32,
    pub fuel_level: i32,
    pub complaint: String,
    pub priority: i32,
    pub promised_at: Option<Timestamp>,
    pub is_possible_duplicate: bool,
    pub created_at: Timestamp,
    pub damage_marks: Vec<DamageMark>,
}
