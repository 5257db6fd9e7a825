use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Membership, MembershipUpdate};
use crate::http::SignedIn;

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

pub async fn insert_join_request(
    connection: &mut PgConnection,
    user: &SignedIn,
    code: &str,
) -> sqlx::Result<Option<Membership>> {
    sqlx::query_as!(
        Membership,
        "INSERT INTO memberships (id, workshop_id, user_id, roles, status, created_at)
         SELECT $1, id, $3, '{}', 'pending', $4 FROM workshops WHERE code = $2
         ON CONFLICT DO NOTHING
         RETURNING id, workshop_id, roles, status",
        Uuid::now_v7(),
        code,
        user.user_id,
        user.now,
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_membership(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    membership_id: Uuid,
    update: &MembershipUpdate,
) -> sqlx::Result<Option<Membership>> {
    sqlx::query_as!(
        Membership,
        "UPDATE memberships SET roles = coalesce($3, roles), status = coalesce($4, status)
         WHERE workshop_id = $1 AND id = $2
         RETURNING id, workshop_id, roles, status",
        workshop_id,
        membership_id,
        update.roles,
        update.status,
    )
    .fetch_optional(connection)
    .await
}
