use std::collections::BTreeMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::PaymentKind;
use super::ledger::{append_offset, append_payment, list_invoice_payments};
use super::models::{NewPayment, Payment};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::invoices::enums::{InvoiceKind, InvoiceStatus};
use crate::invoices::errors::InvoiceErrorCode;
use crate::invoices::parties::load_buyer;
use crate::invoices::record::{InvoiceRecord, LockedInvoice, lock_invoice, update_payment_state};
use crate::invoices::rules::derive_status;
use crate::invoices::voiding::void_invoice;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::workshops::scope::WorkshopScope;

pub async fn pay_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    LockedInvoice { invoice, .. }: &LockedInvoice,
    request: &NewPayment,
) -> ApiResult<Payment> {
    request.check_decimal_places(scope)?;
    if invoice.kind != InvoiceKind::Final || invoice.status == InvoiceStatus::Void {
        let message = format!(
            "invoice {} is void or is not a final invoice",
            invoice.number
        );
        return Err(ApiError::conflict(
            InvoiceErrorCode::InvoiceNotPayable,
            message,
        ));
    }
    check_balance(scope, request.amount, invoice.balance)?;
    let payment = append_payment(connection, scope, invoice.id, request).await?;
    apply_to_invoice(connection, scope, invoice, &payment).await?;
    Ok(payment)
}

/// Spreads one amount over the customer's open invoices, oldest first.
pub async fn pay_customer_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    request: &NewPayment,
) -> ApiResult<Vec<Payment>> {
    request.check_decimal_places(scope)?;
    load_buyer(connection, scope, customer_id).await?;
    let invoices = lock_open_invoices(connection, scope, customer_id).await?;
    let balance = invoices.iter().map(|locked| locked.invoice.balance).sum();
    check_balance(scope, request.amount, balance)?;

    let mut remaining_amount = request.amount;
    let mut payments = Vec::new();
    for locked in &invoices {
        let share = NewPayment {
            amount: remaining_amount.min(locked.invoice.balance),
            method: request.method,
        };
        if !share.amount.is_zero() {
            remaining_amount -= share.amount;
            payments.push(pay_invoice(connection, scope, locked, &share).await?);
        }
    }
    Ok(payments)
}

/// Undoes a payment that was recorded by mistake, and returns the reversal. A prepayment invoice
/// cannot stand unpaid, so reversing its payment also voids it.
pub async fn reverse_payment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    locked: &LockedInvoice,
    payment_id: Uuid,
    reason: &str,
) -> ApiResult<Payment> {
    let invoice = &locked.invoice;
    let payments = list_invoice_payments(connection, scope, invoice.id).await?;
    let payment = payments.iter().find(|payment| payment.id == payment_id);
    let payment = payment.or_not_found("payment")?;
    if !payment.is_reversible() {
        let message = format!(
            "{} is already undone or is not a payment",
            payment.receipt_no
        );
        return Err(ApiError::conflict(
            InvoiceErrorCode::PaymentNotReversible,
            message,
        ));
    }
    if invoice.kind == InvoiceKind::Prepayment {
        void_invoice(connection, scope, locked, PaymentKind::Reversal, reason).await?;
        let mut payments = list_invoice_payments(connection, scope, invoice.id).await?;
        return payments.pop().or_not_found("reversal");
    }
    let reversal = append_offset(connection, scope, payment, PaymentKind::Reversal, reason).await?;
    apply_to_invoice(connection, scope, invoice, &reversal).await?;
    Ok(reversal)
}

fn check_balance(scope: &WorkshopScope, amount: Decimal, balance: Decimal) -> ApiResult<()> {
    if amount <= balance {
        return Ok(());
    }
    let (amount, balance) = (scope.to_money(amount), scope.to_money(balance));
    let message = format!("amount {amount} exceeds invoice balance {balance}");
    Err(
        ApiError::conflict(InvoiceErrorCode::PaymentExceedsBalance, message)
            .with_param("balance", balance),
    )
}

async fn apply_to_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    invoice: &InvoiceRecord,
    payment: &Payment,
) -> sqlx::Result<()> {
    let paid = invoice.paid + payment.amount.to_decimal();
    let status = derive_status(invoice.snapshot.get_payable_amount().to_decimal(), paid);
    update_payment_state(connection, invoice.id, paid, status).await?;
    let kind = match payment.kind {
        PaymentKind::Payment => WorkOrderEventKind::PaymentReceived,
        PaymentKind::Reversal | PaymentKind::Refund => WorkOrderEventKind::PaymentReversed,
    };
    let details = EventDetails {
        subject: Some(&payment.receipt_no),
        reason: payment.reason.as_deref(),
        ..Default::default()
    };
    record_event(connection, scope, invoice.work_order_id, kind, details).await
}

/// Takes the order locks in id order, and all of them before the receipt counter, so that concurrent
/// payments cannot deadlock. Returns the oldest invoice first; one settled meanwhile has no balance.
async fn lock_open_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
) -> ApiResult<Vec<LockedInvoice>> {
    let rows = sqlx::query!(
        "SELECT id, sequence_number FROM invoices
         WHERE workshop_id = $1 AND customer_id = $2 AND status IN ('unpaid', 'partial')
         ORDER BY work_order_id",
        scope.workshop.id,
        customer_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut invoices = BTreeMap::new();
    for row in rows {
        invoices.insert(
            row.sequence_number,
            lock_invoice(connection, scope, row.id).await?,
        );
    }
    Ok(invoices.into_values().collect())
}
