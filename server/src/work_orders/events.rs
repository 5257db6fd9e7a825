//! A work order's append-only history.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{Stage, WorkOrderEventKind};
use crate::notifications::notify_work_order_event;
use crate::workshops::scope::WorkshopScope;

/// What an event is about. It holds no amount, because technicians read the history.
#[derive(Clone, Copy, Default)]
pub struct EventDetails<'a> {
    /// The stage that the order entered.
    pub stage: Option<Stage>,
    /// The member who was assigned, or whose task or part request this is.
    pub membership_id: Option<Uuid>,
    /// A task's or line's description, a part's name, a document number or a signer's name.
    pub subject: Option<&'a str>,
    pub subject_ar: Option<&'a str>,
    pub reason: Option<&'a str>,
    /// The time of a write that was queued offline. The default is the current time.
    pub occurred_at: Option<Timestamp>,
}

pub async fn record_event(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    kind: WorkOrderEventKind,
    details: EventDetails<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO work_order_events (workshop_id, work_order_id, kind, actor_user_id, stage,
             membership_id, subject, subject_ar, reason, occurred_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        scope.workshop.id,
        work_order_id,
        kind,
        scope.actor_user_id,
        details.stage,
        details.membership_id,
        details.subject,
        details.subject_ar,
        details.reason,
        scope.clamp_occurred_at(details.occurred_at),
    )
    .execute(&mut *connection)
    .await?;
    notify_work_order_event(connection, scope, work_order_id, kind, &details).await
}
