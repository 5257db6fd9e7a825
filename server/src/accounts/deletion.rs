//! Account deletion. The user's row is anonymized, because workshop records refer to it.

use sqlx::PgConnection;
use uuid::Uuid;

use super::credentials::revoke_credentials;
use super::models::OwnedWorkshop;
use super::queries::User;
use crate::http::ApiResult;
use crate::infra::changes::{ChangeSubject, publish_change};
use crate::memberships::enums::MembershipStatus;
use crate::memberships::models::MembershipUpdate;
use crate::memberships::service::change_membership;
use crate::state::AppState;
use crate::workshops::queries::mark_workshop_closed;
use crate::workshops::scope::{WorkshopScope, load_workshop_context};

pub async fn list_solely_owned_workshops(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<OwnedWorkshop>> {
    sqlx::query_as!(
        OwnedWorkshop,
        "SELECT w.id, w.name FROM memberships m JOIN workshops w ON w.id = m.workshop_id
         WHERE m.user_id = $1 AND m.status = 'active' AND 'owner' = ANY (m.roles) AND NOT EXISTS (
             SELECT FROM memberships other
             WHERE other.workshop_id = w.id AND other.id <> m.id
                 AND other.status = 'active' AND 'owner' = ANY (other.roles))
         ORDER BY w.id",
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Refuses with `last_owner` if a workshop would lose its owner, unless `closes_workshops` is set.
pub async fn delete_user(
    connection: &mut PgConnection,
    state: &AppState,
    user: &User,
    closes_workshops: bool,
) -> ApiResult<()> {
    leave_workshops(connection, state, user.id, closes_workshops).await?;
    let now = state.get_current_time();
    revoke_credentials(connection, user.id, now).await?;
    sqlx::query!(
        "WITH unlinked AS (UPDATE customers SET linked_user_id = NULL WHERE linked_user_id = $1),
             revoked_access AS (DELETE FROM work_order_access WHERE user_id = $1),
             stored_responses AS (DELETE FROM idempotency_keys WHERE user_id = $1),
             codes AS (DELETE FROM email_codes WHERE email = $2)
         UPDATE users SET email = gen_random_uuid() || '@deleted.invalid', email_verified_at = NULL,
             display_name = $3, deleted_at = $4
         WHERE id = $1",
        user.id,
        user.email,
        user.locale.select_text("Deleted account", "حساب محذوف"),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn leave_workshops(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
    closes_workshops: bool,
) -> ApiResult<()> {
    let memberships = sqlx::query!(
        "SELECT m.id, m.workshop_id FROM memberships m JOIN workshops w ON w.id = m.workshop_id
         WHERE m.user_id = $1 AND m.status <> 'removed' ORDER BY w.id FOR NO KEY UPDATE OF w",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let owned_workshops = list_solely_owned_workshops(connection, user_id).await?;

    for membership in memberships {
        let workshop = load_workshop_context(connection, membership.workshop_id).await?;
        let is_last_owner = owned_workshops.iter().any(|owned| owned.id == workshop.id);
        let scope = WorkshopScope::new(state, workshop, Some(user_id));
        let subject = if is_last_owner && closes_workshops {
            mark_workshop_closed(connection, scope.workshop.id, scope.now).await?;
            ChangeSubject::Workshop
        } else {
            let removal = MembershipUpdate {
                status: Some(MembershipStatus::Removed),
                ..MembershipUpdate::default()
            };
            change_membership(connection, &scope, membership.id, removal).await?;
            ChangeSubject::Membership(membership.id)
        };
        publish_change(connection, &scope.build_change(subject)).await?;
    }
    Ok(())
}
