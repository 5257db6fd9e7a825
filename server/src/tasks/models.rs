use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::TaskStatus;
use crate::http::validation::{validate_name, validate_timestamp};

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewTask {
    #[validate(custom(function = "validate_name"))]
    pub description: String,
    /// The default is the order's technician.
    pub technician_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct TaskAssignee {
    /// Null leaves the task unassigned.
    pub technician_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ActionTime {
    /// The time of a write that was queued offline. The default is the current time.
    #[validate(custom(function = "validate_timestamp"))]
    pub occurred_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct Task {
    pub id: Uuid,
    pub work_order_id: Uuid,
    /// The approved estimate line that bills the task.
    pub line_id: Option<Uuid>,
    pub description: String,
    pub description_ar: Option<String>,
    pub status: TaskStatus,
    pub technician_id: Option<Uuid>,
    pub technician_name: Option<String>,
    pub started_at: Option<Timestamp>,
    pub done_at: Option<Timestamp>,
    /// The time of the finished work intervals, without the running one.
    pub worked_seconds: i32,
}

impl Task {
    pub fn is_open(&self) -> bool {
        matches!(self.status, TaskStatus::Todo | TaskStatus::Started)
    }
}
