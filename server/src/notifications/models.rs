use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::NotificationKind;
use crate::vehicles::summary::VehicleSummary;

#[derive(Serialize, ToSchema)]
pub struct Notification {
    pub id: Uuid,
    #[serde(skip)]
    pub sequence: i64,
    pub kind: NotificationKind,
    pub work_order_id: Option<Uuid>,
    pub work_order_number: Option<i32>,
    pub vehicle: Option<VehicleSummary>,
    /// The membership of a join request.
    pub membership_id: Option<Uuid>,
    /// The name of the part, or of the person who asks to join.
    pub subject: Option<String>,
    pub subject_ar: Option<String>,
    pub created_at: Timestamp,
    pub is_read: bool,
}

#[derive(Serialize, ToSchema)]
pub struct NotificationPage {
    pub items: Vec<Notification>,
    pub next_cursor: Option<String>,
    /// Counts up to 100.
    pub unread_count: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct NotificationSelection {
    /// Selects one notification. Without it, all are selected.
    pub notification_id: Option<Uuid>,
}
