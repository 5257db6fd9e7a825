//! Creates notifications in the transaction of the write that causes them.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::NotificationKind;
use super::queries::mark_resolved_read;
use super::rules::{
    CUSTOMER, Recipients, has_subject, select_notification, select_recipients, select_resolved,
};
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::EventDetails;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

pub async fn notify_work_order_event(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    event_kind: WorkOrderEventKind,
    details: &EventDetails<'_>,
) -> sqlx::Result<()> {
    if let Some(resolved) = select_resolved(event_kind, details) {
        mark_resolved_read(connection, scope, work_order_id, resolved).await?;
    }
    let Some(kind) = select_notification(event_kind, details) else {
        return Ok(());
    };
    let recipients = select_recipients(kind);
    insert_notifications(connection, scope, work_order_id, kind, recipients, details).await
}

pub async fn notify_estimate_response(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    approved_count: usize,
    line_count: usize,
) -> sqlx::Result<()> {
    let kind = match approved_count {
        0 => NotificationKind::EstimateDeclined,
        _ if approved_count < line_count => NotificationKind::EstimatePartlyApproved,
        _ => NotificationKind::EstimateApproved,
    };
    let (recipients, details) = (select_recipients(kind), EventDetails::default());
    insert_notifications(connection, scope, work_order_id, kind, recipients, &details).await
}

/// Call it when an estimate ends without new work: the customer is not told that the vehicle is
/// ready while an estimate awaits their answer.
pub async fn notify_customer_if_ready(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
) -> sqlx::Result<()> {
    if order.stage != Stage::Ready {
        return Ok(());
    }
    let (kind, details) = (NotificationKind::VehicleReady, EventDetails::default());
    insert_notifications(connection, scope, order.id, kind, CUSTOMER, &details).await
}

/// Leaves out the actor. Equal notifications from one write, such as three tasks for one
/// technician, are stored once.
async fn insert_notifications(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    kind: NotificationKind,
    recipients: Recipients,
    details: &EventDetails<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH members AS (
             SELECT id, user_id, roles FROM memberships WHERE workshop_id = $1 AND status = 'active'
         ), recipients AS (
             SELECT m.id AS inbox_id, m.user_id FROM members m
             WHERE m.roles && $8
                 OR (cardinality($8) > 0 AND 'owner' = ANY (m.roles)
                     AND NOT EXISTS (SELECT FROM members WHERE roles && $8))
                 OR ($9 AND m.id = coalesce($10, (SELECT technician_id FROM work_orders WHERE id = $2)))
             UNION
             SELECT user_id, user_id FROM portal_work_orders
             WHERE $11 AND workshop_id = $1 AND work_order_id = $2 AND user_id IS NOT NULL
                 AND ($3::notification_kind <> 'vehicle_ready' OR NOT EXISTS (
                     SELECT FROM estimates
                     WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'sent' AND expires_at > $6))
         )
         INSERT INTO notifications (workshop_id, inbox_id, kind, work_order_id, subject, subject_ar, created_at)
         SELECT $1, r.inbox_id, $3, $2, $4, $5, $6 FROM recipients r
         WHERE r.user_id IS DISTINCT FROM $7 AND NOT EXISTS (
             SELECT FROM notifications n
             WHERE n.workshop_id = $1 AND n.work_order_id = $2 AND n.inbox_id = r.inbox_id
                 AND n.kind = $3 AND n.subject IS NOT DISTINCT FROM $4 AND n.created_at = $6)",
        scope.workshop.id,
        work_order_id,
        kind,
        details.subject.filter(|_| has_subject(kind)),
        details.subject_ar.filter(|_| has_subject(kind)),
        scope.now,
        scope.actor_user_id,
        &recipients.roles.to_vec(),
        recipients.includes_technician,
        details.membership_id,
        recipients.includes_customer,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Notifies the owners of the workshop that `membership_id` asks to join.
pub async fn notify_join_request(
    connection: &mut PgConnection,
    membership_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (workshop_id, inbox_id, kind, membership_id, created_at)
         SELECT owner.workshop_id, owner.id, 'join_requested', request.id, $2
         FROM memberships request JOIN memberships owner USING (workshop_id)
         WHERE request.id = $1 AND owner.status = 'active' AND 'owner' = ANY (owner.roles)",
        membership_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
