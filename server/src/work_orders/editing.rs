//! Changes to an open order's priority, promised time and technician.

use jiff_sqlx::Timestamp;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::WorkOrderEventKind;
use super::events::{EventDetails, record_event};
use super::locking::{LockedWorkOrder, lock_work_order};
use crate::http::ApiResult;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::validate_timestamp;
use crate::memberships::technicians::lock_technician;
use crate::tasks;
use crate::workshops::scope::WorkshopScope;

/// A higher priority comes first in a technician's list.
pub const MAX_PRIORITY: i32 = 100;

#[derive(Deserialize, Validate, ToSchema)]
pub struct WorkOrderUpdate {
    /// Higher runs first. The app uses 0 for normal, 1 for high and 2 for urgent.
    #[validate(range(min = 0, max = MAX_PRIORITY))]
    pub priority: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_timestamp"))]
    pub promised_at: Option<Option<Timestamp>>,
    /// The previous technician's open tasks, and unassigned ones, follow this change.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub technician_id: Option<Option<Uuid>>,
    pub is_possible_duplicate: Option<bool>,
}

pub async fn update_work_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: WorkOrderUpdate,
) -> ApiResult<()> {
    lock_technician(connection, scope, update.technician_id.flatten()).await?;
    let mut order = lock_work_order(connection, scope, id).await?;
    order.require_open()?;
    let changes = sqlx::query!(
        r#"UPDATE work_orders o
           SET priority = coalesce($2, o.priority),
               promised_at = CASE WHEN $3 THEN $4 ELSE o.promised_at END,
               is_possible_duplicate = coalesce($5, o.is_possible_duplicate)
           FROM work_orders previous WHERE o.id = $1 AND previous.id = $1
           RETURNING o.priority <> previous.priority AS "has_priority!",
               o.promised_at IS DISTINCT FROM previous.promised_at AS "has_promised_time!""#,
        order.id,
        update.priority,
        update.promised_at.is_some(),
        update.promised_at.flatten(),
        update.is_possible_duplicate,
    )
    .fetch_one(&mut *connection)
    .await?;
    for (is_changed, kind) in [
        (changes.has_priority, WorkOrderEventKind::PriorityChanged),
        (
            changes.has_promised_time,
            WorkOrderEventKind::PromisedTimeChanged,
        ),
    ] {
        if is_changed {
            record_event(connection, scope, order.id, kind, EventDetails::default()).await?;
        }
    }
    if let Some(technician_id) = update.technician_id {
        assign_technician(connection, scope, &mut order, technician_id).await?;
    }
    Ok(())
}

/// Sets the order's technician, who also takes over the previous technician's open tasks and the
/// unassigned ones. The caller holds `lock_technician` for `technician_id`.
pub async fn assign_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    technician_id: Option<Uuid>,
) -> ApiResult<()> {
    let previous_technician_id = std::mem::replace(&mut order.technician_id, technician_id);
    if previous_technician_id != technician_id {
        sqlx::query!(
            "UPDATE work_orders SET technician_id = $2 WHERE id = $1",
            order.id,
            technician_id
        )
        .execute(&mut *connection)
        .await?;
        let details = EventDetails {
            membership_id: technician_id,
            ..Default::default()
        };
        let kind = WorkOrderEventKind::TechnicianAssigned;
        record_event(connection, scope, order.id, kind, details).await?;
    }
    tasks::transfer_open_tasks(connection, scope, order, previous_technician_id).await
}
