//! Joining a workshop with a code, and withdrawing the request.

use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::MembershipStatus;
use super::models::{JoinKind, JoinResult};
use crate::customers::linking::{LINK_CODE_LENGTH, redeem_link_code};
use crate::http::{ApiError, ApiResult, OrNotFound, SignedIn};
use crate::infra::changes::{Change, ChangeSubject};
use crate::notifications::{mark_join_request_read, notify_join_request};
use crate::workshops::errors::WorkshopErrorCode;
use crate::workshops::scope::load_workshop_context;

impl JoinResult {
    pub fn build_change(&self) -> Change {
        let subject = match self.kind {
            JoinKind::Staff => ChangeSubject::Membership(self.id),
            JoinKind::Customer => ChangeSubject::Customer(self.id),
        };
        Change {
            workshop_id: self.workshop_id,
            subject,
        }
    }
}

/// Returns `None` when the normalized `code` matches nothing.
pub async fn redeem_code(
    connection: &mut PgConnection,
    user: &SignedIn,
    code: &str,
) -> ApiResult<Option<JoinResult>> {
    if code.len() != LINK_CODE_LENGTH {
        return request_membership(connection, user, code).await;
    }
    let Some(link) = redeem_link_code(connection, user.user_id, code, user.now).await? else {
        return Ok(None);
    };
    let workshop = load_workshop_context(connection, link.workshop_id).await?;
    Ok(Some(JoinResult {
        id: link.customer_id,
        kind: JoinKind::Customer,
        status: MembershipStatus::Active,
        workshop_id: workshop.id,
        workshop_name: workshop.name,
    }))
}

async fn request_membership(
    connection: &mut PgConnection,
    user: &SignedIn,
    code: &str,
) -> ApiResult<Option<JoinResult>> {
    let workshop = sqlx::query!(
        "SELECT id, name FROM workshops WHERE code = $1 AND closed_at IS NULL FOR SHARE",
        code,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(workshop) = workshop else {
        return Ok(None);
    };
    let id = match insert_request(connection, user, workshop.id).await? {
        Some(id) => {
            notify_join_request(connection, id, user.now).await?;
            id
        }
        None => find_pending_request(connection, user, workshop.id)
            .await?
            .ok_or_else(|| {
                ApiError::conflict(WorkshopErrorCode::AlreadyMember, "user is an active member")
            })?,
    };
    Ok(Some(JoinResult {
        id,
        kind: JoinKind::Staff,
        status: MembershipStatus::Pending,
        workshop_id: workshop.id,
        workshop_name: workshop.name,
    }))
}

/// Returns `None` when the user is already pending or active in the workshop.
async fn insert_request(
    connection: &mut PgConnection,
    user: &SignedIn,
    workshop_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO memberships AS m (id, workshop_id, user_id, roles, status, created_at)
         VALUES ($1, $2, $3, '{}', 'pending', $4)
         ON CONFLICT (workshop_id, user_id) DO UPDATE
             SET roles = '{}', status = 'pending', created_at = $4 WHERE m.status = 'removed'
         RETURNING id",
        Uuid::now_v7(),
        workshop_id,
        user.user_id,
        user.now,
    )
    .fetch_optional(connection)
    .await
}

async fn find_pending_request(
    connection: &mut PgConnection,
    user: &SignedIn,
    workshop_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM memberships WHERE workshop_id = $1 AND user_id = $2 AND status = 'pending'",
        workshop_id,
        user.user_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn withdraw_request(
    connection: &mut PgConnection,
    user: &SignedIn,
    id: Uuid,
) -> ApiResult<Change> {
    let membership = sqlx::query!(
        "UPDATE memberships SET status = CASE status WHEN 'pending' THEN 'removed' ELSE status END
         WHERE id = $1 AND user_id = $2 RETURNING workshop_id, status",
        id,
        user.user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("membership")?;
    if membership.status == MembershipStatus::Active {
        return Err(ApiError::conflict(
            WorkshopErrorCode::MembershipNotPending,
            format!("membership {id} is already active"),
        ));
    }
    mark_join_request_read(connection, membership.workshop_id, id, user.now).await?;
    Ok(Change {
        workshop_id: membership.workshop_id,
        subject: ChangeSubject::Membership(id),
    })
}
