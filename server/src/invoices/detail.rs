use sqlx::PgConnection;
use uuid::Uuid;

use super::models::Invoice;
use super::record::load_invoice_record;
use super::rules::is_overdue;
use crate::http::{ApiResult, OrNotFound};
use crate::payments::ledger::list_invoice_payments;
use crate::workshops::scope::WorkshopScope;

/// Holds nothing that the invoice's customer may not see.
pub async fn load_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Invoice> {
    let record = load_invoice_record(connection, scope, id).await?;
    let related = sqlx::query!(
        r#"SELECT c.locale, n.id AS "credit_note_id?", n.number AS "credit_note_number?",
               n.snapshot #>> '{credited_invoice,reason}' AS void_reason
           FROM customers c LEFT JOIN invoices n ON n.original_invoice_id = $2
           WHERE c.id = $1"#,
        record.customer_id,
        id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let snapshot = record.snapshot.0;
    let amounts = snapshot.amounts;
    Ok(Invoice {
        id,
        number: record.number,
        kind: record.kind,
        title: snapshot.get_title(record.kind),
        has_tax_row: snapshot.has_tax_row(),
        status: record.status,
        work_order_id: record.work_order_id,
        work_order_number: snapshot.work_order_number,
        seller_name: snapshot.seller.name,
        customer_id: record.customer_id,
        customer_name: snapshot.buyer.name,
        customer_locale: related.locale,
        vehicle: snapshot.vehicle,
        issued_at: record.issued_at,
        due_date: record.due_date,
        is_overdue: is_overdue(record.status, record.due_date, scope.get_today()),
        lines: snapshot.lines,
        tax_name: snapshot.tax_name,
        tax_rate: amounts.tax_rate,
        subtotal: amounts.subtotal,
        discount: amounts.discount,
        tax: amounts.tax,
        total: amounts.total,
        prepaid: amounts.prepaid,
        paid: snapshot.currency.to_money(record.paid),
        balance: snapshot.currency.to_money(record.balance),
        minor_units: snapshot.currency.minor_units,
        currency: snapshot.currency.code,
        prepayments: snapshot.prepayments,
        payments: list_invoice_payments(connection, scope, id).await?,
        qr_payload: record.qr_payload,
        credit_note_id: related.credit_note_id,
        credit_note_number: related.credit_note_number,
        void_reason: related.void_reason,
        credited_invoice: snapshot.credited_invoice,
    })
}

/// Only Saudi documents have XML.
pub async fn load_invoice_xml(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<String> {
    sqlx::query_scalar!(
        "SELECT xml FROM invoices WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .flatten()
    .or_not_found("invoice XML")
}
