use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{MembershipStatus, Role};
use super::models::{Membership, MembershipFilter, MembershipPage, Technician};
use crate::http::{ApiResult, OrNotFound, PageQuery, SignedIn};
use crate::workshops::scope::WorkshopScope;

impl MembershipFilter {
    fn list_statuses(&self) -> Vec<MembershipStatus> {
        match self.status {
            Some(status) => vec![status],
            None => vec![MembershipStatus::Pending, MembershipStatus::Active],
        }
    }
}

pub async fn insert_owner(
    connection: &mut PgConnection,
    user: &SignedIn,
    workshop_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO memberships (id, workshop_id, user_id, roles, status, created_at)
         VALUES ($1, $2, $3, '{owner}', 'active', $4)",
        Uuid::now_v7(),
        workshop_id,
        user.user_id,
        user.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_membership(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    status: MembershipStatus,
    roles: &[Role],
    monthly_base: Option<Decimal>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE memberships SET status = $2, roles = $3, monthly_base = $4,
             left_at = CASE WHEN status = 'active' AND status <> $2 THEN $5 ELSE left_at END
         WHERE id = $1",
        id,
        status,
        roles as _,
        monthly_base,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn count_owners(connection: &mut PgConnection, workshop_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships
           WHERE workshop_id = $1 AND status = 'active' AND 'owner' = ANY (roles)"#,
        workshop_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn summarize_memberships(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &MembershipFilter,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships WHERE workshop_id = $1 AND status = ANY ($2)"#,
        scope.workshop.id,
        filter.list_statuses() as _,
    )
    .fetch_one(connection)
    .await
}

/// Lists requests before members, each oldest first.
pub async fn list_memberships(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &MembershipFilter,
    page: &PageQuery,
) -> ApiResult<MembershipPage> {
    let cursor: Option<(MembershipStatus, Uuid)> = page.decode_cursor()?;
    let (cursor_status, cursor_id) = cursor.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM memberships
         WHERE workshop_id = $1 AND status = ANY ($2)
             AND ($3::membership_status IS NULL OR (status, id) > ($3, $4))
         ORDER BY status, id LIMIT $5",
        scope.workshop.id,
        filter.list_statuses() as _,
        cursor_status as _,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut items = load_memberships(connection, scope, &ids).await?;
    Ok(MembershipPage {
        next_cursor: page.truncate_rows(&mut items, |member| (member.status, member.id)),
        total_count: summarize_memberships(connection, scope, filter).await?,
        items,
    })
}

pub async fn load_membership(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Membership> {
    let mut memberships = load_memberships(connection, scope, &[id]).await?;
    memberships.pop().or_not_found("membership")
}

async fn load_memberships(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query!(
        r#"SELECT m.id, m.user_id, m.roles, m.status, m.monthly_base, m.created_at,
               u.display_name, u.email, u.email_verified_at,
               (SELECT count(*) FROM tasks t
                WHERE t.workshop_id = m.workshop_id AND t.technician_id = m.id
                    AND t.status IN ('todo', 'started')) AS "open_task_count!"
           FROM memberships m JOIN users u ON u.id = m.user_id
           WHERE m.workshop_id = $1 AND m.id = ANY ($2) ORDER BY m.status, m.id"#,
        scope.workshop.id,
        ids,
    )
    .map(|row| Membership {
        id: row.id,
        workshop_id: scope.workshop.id,
        user_id: row.user_id,
        display_name: row.display_name,
        email: row.email,
        email_verified: row.email_verified_at.is_some(),
        roles: row.roles,
        status: row.status,
        monthly_base: row.monthly_base.map(|amount| scope.to_money(amount)),
        open_task_count: row.open_task_count,
        created_at: row.created_at,
    })
    .fetch_all(connection)
    .await
}

pub async fn list_technicians(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<Vec<Technician>> {
    sqlx::query_as!(
        Technician,
        r#"SELECT m.id, u.display_name, 'technician' = ANY (m.roles) AS "is_technician!",
               count(t.id) AS "open_task_count!"
           FROM memberships m
           JOIN users u ON u.id = m.user_id
           LEFT JOIN tasks t ON t.workshop_id = m.workshop_id AND t.technician_id = m.id
               AND t.status IN ('todo', 'started')
           WHERE m.workshop_id = $1 AND m.status = 'active' AND m.roles && '{technician,owner}'
           GROUP BY m.id, u.id ORDER BY "is_technician!" DESC, u.display_name, m.id"#,
        scope.workshop.id,
    )
    .fetch_all(connection)
    .await
}
