use rust_decimal::Decimal;
use sqlx::PgConnection;

use super::enums::{InvoiceKind, InvoiceStatus};
use super::errors::InvoiceErrorCode;
use super::issuing::{DocumentDraft, issue_document};
use super::record::{InvoiceRecord, LockedInvoice};
use super::record::{require_unlocked_prepayments, update_has_invoice, update_payment_state};
use super::rules::ReportedAmounts;
use super::snapshot::{CreditedInvoice, InvoiceSnapshot};
use crate::audit::log_document_action;
use crate::http::{ApiError, ApiResult};
use crate::payments::enums::PaymentKind;
use crate::payments::ledger::{append_offset, list_invoice_payments};
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::workshops::scope::WorkshopScope;

/// Issues a credit note dated now, and undoes each of the invoice's own payments with a row of
/// `offset_kind`. The order's other prepayments stay.
pub async fn void_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    LockedInvoice { order, invoice }: &LockedInvoice,
    offset_kind: PaymentKind,
    reason: &str,
) -> ApiResult<()> {
    if invoice.kind == InvoiceKind::CreditNote || invoice.status == InvoiceStatus::Void {
        let message = format!("invoice {} is void or is a credit note", invoice.number);
        return Err(ApiError::conflict(
            InvoiceErrorCode::InvoiceNotVoidable,
            message,
        ));
    }
    match invoice.kind {
        InvoiceKind::Prepayment => require_unlocked_prepayments(order)?,
        _ => update_has_invoice(connection, order, false).await?,
    }

    issue_document(
        connection,
        scope,
        order,
        draft_credit_note(scope, invoice, reason),
    )
    .await?;
    for payment in list_invoice_payments(connection, scope, invoice.id).await? {
        if payment.is_reversible() {
            append_offset(connection, scope, &payment, offset_kind, reason).await?;
        }
    }
    update_payment_state(connection, invoice.id, Decimal::ZERO, InvoiceStatus::Void).await?;
    log_document_action(connection, scope, "invoice_voided", invoice.id).await?;
    let details = EventDetails {
        subject: Some(&invoice.number),
        reason: Some(reason),
        ..Default::default()
    };
    Ok(record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::InvoiceVoided,
        details,
    )
    .await?)
}

/// A credit note repeats the invoice that it cancels, and reports the opposite amounts.
fn draft_credit_note(
    scope: &WorkshopScope,
    invoice: &InvoiceRecord,
    reason: &str,
) -> DocumentDraft {
    DocumentDraft {
        kind: InvoiceKind::CreditNote,
        due_date: scope.get_today(),
        logo_media_id: invoice.logo_media_id,
        reported: ReportedAmounts {
            revenue: -invoice.reported_revenue,
            tax: -invoice.reported_tax,
            parts_revenue: -invoice.reported_parts_revenue,
        },
        snapshot: InvoiceSnapshot {
            local_issue_time: scope.workshop.calendar.get_local_time(scope.now),
            credited_invoice: Some(CreditedInvoice {
                id: invoice.id,
                number: invoice.number.clone(),
                reason: reason.to_owned(),
            }),
            ..invoice.snapshot.0.clone()
        },
    }
}
