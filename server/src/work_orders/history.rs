//! Reads an order's events.

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{Stage, WorkOrderEventKind};
use super::visibility::Audience;
use crate::http::{ApiResult, PageQuery};
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct WorkOrderEvent {
    pub id: i64,
    pub kind: WorkOrderEventKind,
    /// Null when a customer acted through an approval link without an account.
    pub actor_name: Option<String>,
    pub stage: Option<Stage>,
    /// The member who was assigned, or whose task or part request this is.
    pub member_name: Option<String>,
    pub subject: Option<String>,
    pub subject_ar: Option<String>,
    pub reason: Option<String>,
    pub occurred_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderEventPage {
    pub items: Vec<WorkOrderEvent>,
    pub next_cursor: Option<String>,
}

/// Lists the events, newest first. A technician gets no event about estimates, billing or a
/// colleague's task, and no reason that the office typed, since that may name an amount.
pub async fn list_events(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    audience: Audience,
    work_order_id: Uuid,
    page: &PageQuery,
) -> ApiResult<WorkOrderEventPage> {
    let mut items = sqlx::query_as!(
        WorkOrderEvent,
        r#"SELECT e.id, e.kind, e.stage, e.subject, e.subject_ar, e.occurred_at,
               CASE WHEN $3::uuid IS NULL OR e.kind = 'part_rejected' THEN e.reason END AS reason,
               (SELECT display_name FROM users WHERE id = e.actor_user_id) AS actor_name,
               (SELECT u.display_name FROM memberships m JOIN users u ON u.id = m.user_id
                WHERE m.id = e.membership_id) AS member_name
           FROM work_order_events e
           WHERE e.workshop_id = $1 AND e.work_order_id = $2 AND ($4::bigint IS NULL OR e.id < $4)
               AND ($3::uuid IS NULL
                   OR e.kind IN ('checked_in', 'stage_changed', 'technician_assigned',
                       'priority_changed', 'promised_time_changed', 'inspection_finished')
                   OR starts_with(e.kind::text, 'part_')
                   OR (starts_with(e.kind::text, 'task_') AND e.membership_id = $3))
           ORDER BY e.id DESC LIMIT $5"#,
        scope.workshop.id,
        work_order_id,
        audience.get_technician_id(),
        page.decode_cursor::<i64>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |event| event.id);
    Ok(WorkOrderEventPage { items, next_cursor })
}
