//! Links a customer record to the account that may follow all of its orders and invoices.

use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::CustomerErrorCode;
use super::models::{Customer, CustomerAccount, CustomerLinkCode};
use super::queries::{load_customer, lock_customer};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::infra::clock::add_duration;
use crate::infra::secrets::generate_code;
use crate::workshops::scope::WorkshopScope;

pub const LINK_CODE_LENGTH: usize = 6;
const LINK_CODE_LIFETIME: SignedDuration = SignedDuration::from_hours(7 * 24);

pub struct CustomerLink {
    pub workshop_id: Uuid,
    pub customer_id: Uuid,
}

/// Makes a single-use code, which replaces the customer's earlier one.
pub async fn create_link_code(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
) -> ApiResult<CustomerLinkCode> {
    lock_customer(connection, scope, customer_id).await?;
    require_unlinked(&load_customer(connection, scope, customer_id).await?)?;
    let expires_at = add_duration(scope.now, LINK_CODE_LIFETIME);
    loop {
        let code = generate_code(LINK_CODE_LENGTH);
        let update = sqlx::query!(
            "UPDATE customers SET link_code = $2, link_code_expires_at = $3
             WHERE id = $1 AND NOT EXISTS (SELECT FROM customers WHERE link_code = $2)",
            customer_id,
            code,
            expires_at,
        )
        .execute(&mut *connection)
        .await?;
        if update.rows_affected() > 0 {
            return Ok(CustomerLinkCode { code, expires_at });
        }
    }
}

/// Links `user_id` by a normalized `code`. Returns `None` for an unknown, used or expired code.
pub async fn redeem_link_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    code: &str,
    now: Timestamp,
) -> sqlx::Result<Option<CustomerLink>> {
    sqlx::query_as!(
        CustomerLink,
        "UPDATE customers c SET linked_user_id = $1, link_code = NULL, link_code_expires_at = NULL
         FROM workshops w
         WHERE c.link_code = $2 AND c.link_code_expires_at > $3 AND c.linked_user_id IS NULL
             AND w.id = c.workshop_id AND w.closed_at IS NULL
         RETURNING c.workshop_id, c.id AS customer_id",
        user_id,
        code,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Links `user_id` unless another account is linked, and tells whether `user_id` is linked now.
pub async fn link_account(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    customer_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    let update = sqlx::query!(
        "UPDATE customers SET linked_user_id = $3, link_code = NULL, link_code_expires_at = NULL
         WHERE workshop_id = $1 AND id = $2 AND (linked_user_id IS NULL OR linked_user_id = $3)",
        workshop_id,
        customer_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(update.rows_affected() > 0)
}

/// Links an account that opened one of the customer's approval links.
pub async fn confirm_account(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_account(connection, scope, customer_id, user_id).await?;
    if link_account(connection, scope.workshop.id, customer_id, user_id).await? {
        return Ok(());
    }
    Err(build_already_linked_error(customer_id))
}

/// Ends all access of `user_id` to the customer's records, whether it was confirmed or not.
pub async fn unlink_account(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_account(connection, scope, customer_id, user_id).await?;
    sqlx::query!(
        "WITH revoked AS (
             DELETE FROM work_order_access a USING work_orders o
             WHERE o.id = a.work_order_id AND o.customer_id = $1 AND a.user_id = $2
         )
         UPDATE customers SET linked_user_id = NULL WHERE id = $1 AND linked_user_id = $2",
        customer_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the linked account and those that opened one of the customer's approval links.
pub(super) async fn list_accounts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
) -> sqlx::Result<Vec<CustomerAccount>> {
    sqlx::query_as!(
        CustomerAccount,
        "SELECT id AS user_id, display_name, email FROM users
         WHERE deleted_at IS NULL AND id IN (
             SELECT linked_user_id FROM customers WHERE workshop_id = $1 AND id = $2
             UNION
             SELECT a.user_id FROM work_orders o
             JOIN work_order_access a ON (a.workshop_id, a.work_order_id) = (o.workshop_id, o.id)
             WHERE o.workshop_id = $1 AND o.customer_id = $2)
         ORDER BY id",
        scope.workshop.id,
        customer_id,
    )
    .fetch_all(connection)
    .await
}

/// Locks the customer, and gives 404 unless `user_id` is one of their accounts.
async fn lock_account(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_customer(connection, scope, customer_id).await?;
    let accounts = list_accounts(connection, scope, customer_id).await?;
    let account = accounts.iter().find(|account| account.user_id == user_id);
    account.map(|_| ()).or_not_found("account")
}

fn require_unlinked(customer: &Customer) -> ApiResult<()> {
    match customer.linked_account {
        Some(_) => Err(build_already_linked_error(customer.id)),
        None => Ok(()),
    }
}

fn build_already_linked_error(customer_id: Uuid) -> ApiError {
    let message = format!("customer {customer_id} already has a linked account");
    ApiError::conflict(CustomerErrorCode::CustomerAlreadyLinked, message)
}
