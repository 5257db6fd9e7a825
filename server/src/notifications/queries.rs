use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::inbox::Inbox;
use super::models::{Notification, NotificationPage};
use super::rules::Resolved;
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::infra::clock::add_duration;
use crate::workshops::scope::WorkshopScope;

const MAX_UNREAD_COUNT: i64 = 100;
const RETENTION: SignedDuration = SignedDuration::from_hours(90 * 24);

pub async fn list_notifications(
    connection: &mut PgConnection,
    inbox_id: Uuid,
    page: &PageQuery,
) -> ApiResult<NotificationPage> {
    let mut items = sqlx::query_as!(
        Notification,
        r#"SELECT n.id, n.sequence, n.kind, n.work_order_id, n.membership_id, n.subject_ar,
               n.created_at, n.read_at IS NOT NULL AS "is_read!",
               (SELECT number FROM work_orders WHERE id = n.work_order_id) AS work_order_number,
               (SELECT build_vehicle_summary(v) FROM work_orders o JOIN vehicles v ON v.id = o.vehicle_id
                WHERE o.id = n.work_order_id) AS vehicle,
               coalesce(n.subject, (SELECT u.display_name FROM memberships m
                   JOIN users u ON u.id = m.user_id WHERE m.id = n.membership_id)) AS subject
           FROM notifications n
           WHERE n.inbox_id = $1 AND ($2::bigint IS NULL OR n.sequence < $2)
           ORDER BY n.sequence DESC LIMIT $3"#,
        inbox_id,
        page.decode_cursor::<i64>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |notification| notification.sequence);
    let unread_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM notifications WHERE inbox_id = $1 AND read_at IS NULL LIMIT $2) unread"#,
        inbox_id,
        MAX_UNREAD_COUNT,
    )
    .fetch_one(connection)
    .await?;
    Ok(NotificationPage {
        items,
        next_cursor,
        unread_count,
    })
}

pub async fn mark_read(connection: &mut PgConnection, inbox: &Inbox, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = coalesce(read_at, $3)
         WHERE inbox_id = $1 AND id = $2 RETURNING id",
        inbox.id,
        id,
        inbox.user.now,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("notification")?;
    Ok(())
}

pub async fn mark_all_read(connection: &mut PgConnection, inbox: &Inbox) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $2 WHERE inbox_id = $1 AND read_at IS NULL",
        inbox.id,
        inbox.user.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Skips locked rows, which their reader is marking read, so that the two cannot deadlock.
pub async fn mark_resolved_read(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    resolved: Resolved<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $3 WHERE id = ANY (ARRAY(
             SELECT id FROM notifications
             WHERE workshop_id = $1 AND work_order_id = $2 AND read_at IS NULL
                 AND ($4::notification_kind[] IS NULL OR kind = ANY ($4))
                 AND ($5::uuid IS NULL OR inbox_id = $5) AND ($6::text IS NULL OR subject = $6)
             FOR NO KEY UPDATE SKIP LOCKED))",
        scope.workshop.id,
        work_order_id,
        scope.now,
        resolved.kinds as _,
        resolved.membership_id,
        resolved.subject,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Call it once the membership is no longer pending.
pub async fn mark_join_request_read(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    membership_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $3
         WHERE workshop_id = $1 AND membership_id = $2 AND read_at IS NULL",
        workshop_id,
        membership_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_notifications(pool: &PgPool, now: Timestamp) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE created_at <= $1",
        add_duration(now, -RETENTION)
    )
    .execute(pool)
    .await?;
    Ok(())
}
