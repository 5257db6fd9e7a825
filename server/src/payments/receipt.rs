//! A payment, reversal or refund as printable HTML.

use askama::Template;
use jiff::civil::DateTime;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{PaymentKind, PaymentMethod};
use super::ledger::{list_invoice_payments, load_payment_invoice_id};
use super::models::Payment;
use crate::audit::log_document_action;
use crate::documents::{DocumentLayout, Label};
use crate::http::{ApiResult, OrNotFound};
use crate::invoices::document::load_invoice_layout;
use crate::invoices::record::{InvoiceRecord, load_invoice_record};
use crate::money::Money;
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

#[derive(Template)]
#[template(path = "documents/receipt.html")]
struct ReceiptTemplate<'a> {
    layout: DocumentLayout,
    invoice: &'a InvoiceRecord,
    payment: &'a Payment,
    local_time: DateTime,
    /// The invoice's payments up to and including this one.
    paid_to_date: Money,
    offset: Option<Offset<'a>>,
}

/// The link between a payment and the reversal or refund that undid it, seen from either side.
struct Offset<'a> {
    related_receipt_no: &'a str,
    reason: &'a str,
}

pub async fn render_receipt_document(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    payment_id: Uuid,
) -> ApiResult<String> {
    let invoice_id = load_payment_invoice_id(connection, scope, payment_id).await?;
    let invoice = load_invoice_record(connection, scope, invoice_id).await?;
    let payments = list_invoice_payments(connection, scope, invoice_id).await?;
    let index = payments.iter().position(|payment| payment.id == payment_id);
    let index = index.or_not_found("payment")?;
    let payment = &payments[index];
    let amounts = payments[..=index]
        .iter()
        .map(|item| item.amount.to_decimal());
    let template = ReceiptTemplate {
        layout: load_invoice_layout(connection, state, &invoice).await?,
        invoice: &invoice,
        payment,
        local_time: scope.workshop.calendar.get_local_time(payment.received_at),
        paid_to_date: scope.to_money(amounts.sum()),
        offset: find_offset(&payments, payment),
    };
    log_document_action(connection, scope, "receipt_printed", payment_id).await?;
    Ok(template.render()?)
}

fn find_offset<'a>(payments: &'a [Payment], payment: &'a Payment) -> Option<Offset<'a>> {
    let related = payments.iter().find(|other| {
        payment.original_payment_id == Some(other.id)
            || other.original_payment_id == Some(payment.id)
    })?;
    Some(Offset {
        related_receipt_no: &related.receipt_no,
        reason: payment.reason.as_ref().or(related.reason.as_ref())?,
    })
}

impl ReceiptTemplate<'_> {
    fn build_title(&self) -> Label {
        let (english, arabic) = match self.payment.kind {
            PaymentKind::Payment => ("Receipt", "سند قبض"),
            PaymentKind::Reversal => ("Payment reversal", "إلغاء سند قبض"),
            PaymentKind::Refund => ("Refund", "سند صرف"),
        };
        self.layout.build_label(english, arabic)
    }

    fn build_amount_label(&self) -> Label {
        let (english, arabic) = match self.payment.kind {
            PaymentKind::Payment => ("Amount received", "المبلغ المستلم"),
            PaymentKind::Reversal => ("Amount reversed", "المبلغ الملغى"),
            PaymentKind::Refund => ("Amount refunded", "المبلغ المسترد"),
        };
        self.layout.build_label(english, arabic)
    }

    fn build_method_label(&self) -> Label {
        let (english, arabic) = match self.payment.method {
            PaymentMethod::Cash => ("Cash", "نقدًا"),
            PaymentMethod::Card => ("Card", "بطاقة"),
            PaymentMethod::Transfer => ("Bank transfer", "تحويل بنكي"),
        };
        self.layout.build_label(english, arabic)
    }

    fn format_remaining_balance(&self) -> String {
        let snapshot = &self.invoice.snapshot;
        let balance = snapshot.subtract_amounts(snapshot.get_payable_amount(), self.paid_to_date);
        snapshot.currency.format_amount(balance.to_decimal())
    }
}
