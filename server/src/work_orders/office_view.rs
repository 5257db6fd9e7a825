//! The part of an order that technicians never receive: contact details and amounts.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{EstimateState, PaymentState};
use super::rules::{calculate_approved_total, get_payment_state};
use crate::accounts::enums::Locale;
use crate::customers::models::CustomerAccount;
use crate::money::Money;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct OfficeView {
    pub customer_phone: Option<String>,
    pub customer_locale: Locale,
    /// Accounts that opened this order's approval link, while the customer has no linked account.
    pub unconfirmed_accounts: Vec<CustomerAccount>,
    pub estimate_state: Option<EstimateState>,
    pub has_draft_estimate: bool,
    /// The approved lines with tax. Null when no line is approved.
    pub approved_total: Option<Money>,
    pub payment_state: PaymentState,
    /// The final invoice that stands, if any.
    pub invoice_id: Option<Uuid>,
    pub balance: Option<Money>,
    pub cancellation_reason: Option<String>,
}

pub async fn load_office_view(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<OfficeView> {
    let row = sqlx::query!(
        r#"SELECT c.phone, c.locale, c.payment_terms_days, l.subtotal, l.taxable_subtotal,
               i.id AS "invoice_id?", i.balance AS "balance?",
               (SELECT state FROM find_latest_estimate(o, $3)) AS "estimate_state: EstimateState",
               EXISTS (SELECT FROM estimates
                   WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'draft') AS "has_draft!",
               (SELECT reason FROM work_order_events
                WHERE o.stage = 'cancelled' AND workshop_id = $1 AND work_order_id = $2
                    AND stage = 'cancelled') AS cancellation_reason,
               c.linked_user_id IS NULL AND EXISTS (SELECT FROM work_order_access
                   WHERE workshop_id = $1 AND work_order_id = $2) AS "has_unconfirmed_account!"
           FROM work_orders o
           JOIN customers c ON c.id = o.customer_id
           LEFT JOIN invoices i ON i.workshop_id = $1 AND i.work_order_id = $2
               AND i.kind = 'final' AND i.status <> 'void'
           CROSS JOIN (
               SELECT sum(line_total) AS subtotal,
                   sum(line_total) FILTER (WHERE taxable) AS taxable_subtotal
               FROM billable_lines WHERE workshop_id = $1 AND work_order_id = $2
           ) l
           WHERE o.id = $2"#,
        scope.workshop.id,
        work_order_id,
        scope.now,
    )
    .fetch_one(&mut *connection)
    .await?;
    let unconfirmed_accounts = if row.has_unconfirmed_account {
        list_accounts_with_access(connection, scope, work_order_id).await?
    } else {
        Vec::new()
    };
    Ok(OfficeView {
        customer_phone: row.phone,
        customer_locale: row.locale,
        unconfirmed_accounts,
        estimate_state: row.estimate_state,
        has_draft_estimate: row.has_draft,
        approved_total: calculate_approved_total(scope, row.subtotal, row.taxable_subtotal),
        payment_state: get_payment_state(row.balance, row.payment_terms_days),
        invoice_id: row.invoice_id,
        balance: row.balance.map(|balance| scope.to_money(balance)),
        cancellation_reason: row.cancellation_reason,
    })
}

async fn list_accounts_with_access(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<CustomerAccount>> {
    sqlx::query_as!(
        CustomerAccount,
        "SELECT a.user_id, u.display_name, u.email
         FROM work_order_access a JOIN users u ON u.id = a.user_id
         WHERE a.workshop_id = $1 AND a.work_order_id = $2 AND u.deleted_at IS NULL
         ORDER BY a.created_at",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await
}
