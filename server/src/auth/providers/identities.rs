//! The provider identities, as (provider, subject), that open an account.

use jiff_sqlx::Timestamp;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::apple_tokens::enqueue_revocations;
use super::id_tokens::VerifiedIdentity;
use super::models::IdentityProvider;

pub(super) async fn find_identity_owner(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM identities WHERE provider = $1 AND subject = $2",
        identity.provider,
        identity.subject,
    )
    .fetch_optional(connection)
    .await
}

/// Links `identity` to `user_id` unless it has an owner, and returns its owner.
pub(super) async fn link_identity(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
    user_id: Uuid,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO identities (provider, subject, user_id) VALUES ($1, $2, $3)
         ON CONFLICT (provider, subject) DO UPDATE SET user_id = identities.user_id
         RETURNING user_id",
        identity.provider,
        identity.subject,
        user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_user_providers(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<IdentityProvider>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT provider FROM identities WHERE user_id = $1 ORDER BY provider",
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn revoke_identities(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    enqueue_revocations(connection, user_id, now).await?;
    sqlx::query!("DELETE FROM identities WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
