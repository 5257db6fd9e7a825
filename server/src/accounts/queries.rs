use jiff_sqlx::Timestamp;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::enums::{AuthProvider, Locale};
use super::models::{Me, OwnMembership, ProfileUpdate};
use crate::http::SignedIn;
use crate::memberships::enums::{MembershipStatus, Role};
use crate::workshops::queries::load_workshop;

pub struct NewUser {
    pub email: String,
    pub display_name: String,
    pub auth_provider: AuthProvider,
    pub locale: Locale,
    pub password_hash: Option<String>,
}

pub struct User {
    pub id: Uuid,
    pub email: String,
    pub locale: Locale,
    pub password_hash: Option<String>,
    pub email_verified_at: Option<Timestamp>,
}

/// Returns `None` when `user.email` already has an account.
pub async fn insert_user(
    connection: &mut PgConnection,
    user: &NewUser,
    now: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, email, display_name, auth_provider, locale, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (email) DO NOTHING RETURNING id",
        Uuid::now_v7(),
        user.email,
        user.display_name,
        user.auth_provider,
        user.locale,
        user.password_hash,
        now,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_user_by_email(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<User>> {
    sqlx::query_as!(
        User,
        "SELECT id, email, locale, password_hash, email_verified_at FROM users
         WHERE email = $1 AND deleted_at IS NULL",
        email
    )
    .fetch_optional(executor)
    .await
}

pub async fn load_user(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, locale, password_hash, email_verified_at FROM users WHERE id = $1",
        id
    )
    .fetch_one(executor)
    .await
}

pub async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    update: &ProfileUpdate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale)
         WHERE id = $1",
        user_id,
        update.display_name.as_deref().map(str::trim),
        update.locale,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_me(connection: &mut PgConnection, user: &SignedIn) -> sqlx::Result<Me> {
    let row = sqlx::query!(
        r#"SELECT email, display_name, locale, email_verified_at,
               EXISTS (SELECT FROM customers WHERE linked_user_id = $1)
                   OR EXISTS (SELECT FROM work_order_access WHERE user_id = $1) AS "is_customer!"
           FROM users WHERE id = $1"#,
        user.user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(Me {
        id: user.user_id,
        email: row.email,
        display_name: row.display_name,
        locale: row.locale,
        email_verified: row.email_verified_at.is_some(),
        is_customer: row.is_customer,
        memberships: list_own_memberships(connection, user).await?,
    })
}

async fn list_own_memberships(
    connection: &mut PgConnection,
    user: &SignedIn,
) -> sqlx::Result<Vec<OwnMembership>> {
    let rows = sqlx::query!(
        "SELECT m.id, m.status, m.roles, m.workshop_id, w.name
         FROM memberships m JOIN workshops w ON w.id = m.workshop_id
         WHERE m.user_id = $1 AND m.status <> 'removed' ORDER BY m.created_at, m.id",
        user.user_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut memberships = Vec::new();
    for row in rows {
        let is_owner = row.roles.contains(&Role::Owner);
        let workshop = match row.status {
            MembershipStatus::Active => {
                Some(load_workshop(connection, &user.state, row.workshop_id, is_owner).await?)
            }
            _ => None,
        };
        memberships.push(OwnMembership {
            id: row.id,
            status: row.status,
            roles: row.roles,
            workshop_id: row.workshop_id,
            workshop_name: row.name,
            workshop,
        });
    }
    Ok(memberships)
}
