//! Decides what an account may see after it opens an approval link. Links get forwarded, so the
//! link alone grants one order.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::ApprovalAccess;
use crate::customers::linking::link_account;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::scope::WorkshopScope;

pub async fn grant_access(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    user_id: Uuid,
) -> sqlx::Result<ApprovalAccess> {
    let account = sqlx::query!(
        r#"SELECT c.linked_user_id,
               (u.email_verified_at IS NOT NULL AND lower(c.email) = u.email) IS TRUE AS "owns_email!",
               EXISTS (SELECT FROM memberships m
                   WHERE m.workshop_id = c.workshop_id AND m.user_id = u.id AND m.status = 'active'
               ) AS "is_staff!"
           FROM customers c, users u WHERE c.id = $1 AND u.id = $2"#,
        order.customer_id,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    if account.linked_user_id == Some(user_id) {
        return Ok(ApprovalAccess::Customer);
    }
    if account.is_staff {
        return Ok(ApprovalAccess::StaffPreview);
    }
    if account.owns_email
        && link_account(connection, scope.workshop.id, order.customer_id, user_id).await?
    {
        return Ok(ApprovalAccess::Customer);
    }
    sqlx::query!(
        "INSERT INTO work_order_access (workshop_id, work_order_id, user_id, created_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
        scope.workshop.id,
        order.id,
        user_id,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(ApprovalAccess::Order)
}
