//! The append-only log of sign-ins and document actions.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::workshops::scope::WorkshopScope;

pub async fn log_sign_in(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_log (user_id, action, occurred_at) VALUES ($1, 'signed_in', $2)",
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn log_document_action(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    action: &'static str,
    record_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_log (workshop_id, user_id, action, record_id, occurred_at)
         VALUES ($1, $2, $3, $4, $5)",
        scope.workshop.id,
        scope.actor_user_id,
        action,
        record_id,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
