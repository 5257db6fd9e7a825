//! The append-only payment rows. Callers hold the order's lock and update the invoice.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{PaymentKind, PaymentMethod};
use super::models::{NewPayment, Payment};
use crate::audit::log_document_action;
use crate::http::{ApiResult, OrNotFound};
use crate::workshops::counters::allocate_number;
use crate::workshops::enums::CounterKind;
use crate::workshops::scope::WorkshopScope;

struct LedgerEntry<'a> {
    invoice_id: Uuid,
    kind: PaymentKind,
    amount: Decimal,
    method: PaymentMethod,
    original_payment_id: Option<Uuid>,
    reason: Option<&'a str>,
}

pub async fn append_payment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    invoice_id: Uuid,
    payment: &NewPayment,
) -> sqlx::Result<Payment> {
    let entry = LedgerEntry {
        invoice_id,
        kind: PaymentKind::Payment,
        amount: payment.amount,
        method: payment.method,
        original_payment_id: None,
        reason: None,
    };
    insert_entry(connection, scope, entry).await
}

/// Appends the reversal or refund that undoes `original`, by the same method.
pub async fn append_offset(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    original: &Payment,
    kind: PaymentKind,
    reason: &str,
) -> sqlx::Result<Payment> {
    let entry = LedgerEntry {
        invoice_id: original.invoice_id,
        kind,
        amount: -original.amount.to_decimal(),
        method: original.method,
        original_payment_id: Some(original.id),
        reason: Some(reason),
    };
    insert_entry(connection, scope, entry).await
}

/// Lists in the order of receipt numbers, which is the order in which the rows were committed.
pub async fn list_invoice_payments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    invoice_id: Uuid,
) -> sqlx::Result<Vec<Payment>> {
    sqlx::query!(
        "SELECT id, kind, amount, method, receipt_no, received_at, original_payment_id, reason,
             (SELECT kind FROM payments WHERE original_payment_id = p.id) AS undone_by
         FROM payments p WHERE workshop_id = $1 AND invoice_id = $2
         ORDER BY length(receipt_no), receipt_no",
        scope.workshop.id,
        invoice_id,
    )
    .map(|row| Payment {
        id: row.id,
        invoice_id,
        kind: row.kind,
        amount: scope.to_money(row.amount),
        method: row.method,
        receipt_no: row.receipt_no,
        received_at: row.received_at,
        original_payment_id: row.original_payment_id,
        reason: row.reason,
        undone_by: row.undone_by,
    })
    .fetch_all(connection)
    .await
}

pub async fn load_payment_invoice_id(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    payment_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT invoice_id FROM payments WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        payment_id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("payment")
}

async fn insert_entry(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    entry: LedgerEntry<'_>,
) -> sqlx::Result<Payment> {
    let number = allocate_number(connection, scope.workshop.id, CounterKind::Receipt).await?;
    let payment = Payment {
        id: Uuid::now_v7(),
        invoice_id: entry.invoice_id,
        kind: entry.kind,
        amount: scope.to_money(entry.amount),
        method: entry.method,
        receipt_no: format!("RCT-{number:06}"),
        received_at: scope.now,
        original_payment_id: entry.original_payment_id,
        reason: entry.reason.map(String::from),
        undone_by: None,
    };
    sqlx::query!(
        "INSERT INTO payments (id, workshop_id, invoice_id, kind, amount, method, receipt_no,
             original_payment_id, reason, actor_user_id, received_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        payment.id,
        scope.workshop.id,
        entry.invoice_id,
        entry.kind,
        entry.amount,
        entry.method,
        payment.receipt_no,
        entry.original_payment_id,
        entry.reason,
        scope.actor_user_id,
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    let action = match entry.kind {
        PaymentKind::Payment => "payment_recorded",
        PaymentKind::Reversal => "payment_reversed",
        PaymentKind::Refund => "payment_refunded",
    };
    log_document_action(connection, scope, action, payment.id).await?;
    Ok(payment)
}
