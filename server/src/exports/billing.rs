//! Invoices and payments, optionally within a time range.

use futures_util::TryStreamExt;
use sqlx::PgConnection;

use super::workbook::{Cell, Label, WorkbookWriter};
use crate::http::ApiResult;
use crate::invoices::enums::{InvoiceKind, InvoiceStatus};
use crate::payments::enums::{PaymentKind, PaymentMethod};
use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

const INVOICE_HEADERS: [Label; 18] = [
    ("Number", "الرقم"),
    ("Type", "النوع"),
    ("Issued", "تاريخ الإصدار"),
    ("Due", "تاريخ الاستحقاق"),
    ("Customer", "العميل"),
    ("Customer tax number", "الرقم الضريبي للعميل"),
    ("Plate", "رقم اللوحة"),
    ("Work order", "أمر العمل"),
    ("Status", "الحالة"),
    ("Subtotal", "المجموع الفرعي"),
    ("Discount", "الخصم"),
    ("Tax", "الضريبة"),
    ("Total", "الإجمالي"),
    ("Deposits", "العربون"),
    ("Paid", "المدفوع"),
    ("Balance", "المتبقي"),
    ("Reported revenue", "الإيراد في التقارير"),
    ("Reported tax", "الضريبة في التقارير"),
];
const PAYMENT_HEADERS: [Label; 8] = [
    ("Receipt", "رقم السند"),
    ("Type", "النوع"),
    ("Received", "التاريخ"),
    ("Invoice", "الفاتورة"),
    ("Customer", "العميل"),
    ("Method", "طريقة الدفع"),
    ("Amount", "المبلغ"),
    ("Reason", "السبب"),
];

pub fn get_method_label(method: PaymentMethod) -> Label {
    match method {
        PaymentMethod::Cash => ("Cash", "نقدًا"),
        PaymentMethod::Card => ("Card", "بطاقة"),
        PaymentMethod::Transfer => ("Transfer", "تحويل"),
    }
}

/// The last two columns are signed and net of deposits, so that they add up to the reports.
pub async fn write_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    range: Option<TimeRange>,
    writer: &mut WorkbookWriter,
) -> ApiResult<()> {
    writer.add_sheet(("Invoices", "الفواتير"), &INVOICE_HEADERS)?;
    let mut rows = sqlx::query!(
        "SELECT number, kind, issued_at, due_date, status, subtotal, discount, tax, total, prepaid,
             paid, balance, reported_revenue, reported_tax,
             snapshot #>> '{buyer,name}' AS buyer_name,
             snapshot #>> '{buyer,tax_number}' AS buyer_tax_number,
             snapshot #>> '{vehicle,plate}' AS plate,
             (snapshot ->> 'work_order_number')::bigint AS work_order_number
         FROM invoices
         WHERE workshop_id = $1 AND ($2::timestamptz IS NULL OR issued_at >= $2 AND issued_at < $3)
         ORDER BY sequence_number",
        scope.workshop.id,
        range.map(|range| range.start),
        range.map(|range| range.end),
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        let kind = match row.kind {
            InvoiceKind::Final => ("Invoice", "فاتورة"),
            InvoiceKind::Prepayment => ("Prepayment invoice", "فاتورة دفعة مقدمة"),
            InvoiceKind::CreditNote => ("Credit note", "إشعار دائن"),
        };
        let status = match row.status {
            _ if row.kind == InvoiceKind::CreditNote => ("", ""),
            InvoiceStatus::Unpaid => ("Unpaid", "غير مسددة"),
            InvoiceStatus::Partial => ("Partly paid", "مسددة جزئيًا"),
            InvoiceStatus::Paid => ("Paid", "مسددة"),
            InvoiceStatus::Void => ("Void", "ملغاة"),
        };
        let details = [
            row.number.into(),
            writer.translate_label(kind).into(),
            Cell::Time(scope.workshop.calendar.get_local_time(row.issued_at)),
            Cell::Date(row.due_date),
            row.buyer_name.into(),
            row.buyer_tax_number.into(),
            row.plate.into(),
            row.work_order_number.into(),
            writer.translate_label(status).into(),
        ];
        let amounts = [
            row.subtotal,
            row.discount,
            row.tax,
            row.total,
            row.prepaid,
            row.paid,
            row.balance,
            row.reported_revenue,
            row.reported_tax,
        ];
        writer.add_row(details.into_iter().chain(amounts.map(Cell::Amount)))?;
    }
    Ok(())
}

pub async fn write_payments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    range: Option<TimeRange>,
    writer: &mut WorkbookWriter,
) -> ApiResult<()> {
    writer.add_sheet(("Payments", "المدفوعات"), &PAYMENT_HEADERS)?;
    let mut rows = sqlx::query!(
        "SELECT p.receipt_no, p.kind, p.received_at, p.method, p.amount, p.reason, i.number,
             i.snapshot #>> '{buyer,name}' AS buyer_name
         FROM payments p JOIN invoices i ON i.id = p.invoice_id
         WHERE p.workshop_id = $1
             AND ($2::timestamptz IS NULL OR p.received_at >= $2 AND p.received_at < $3)
         ORDER BY p.received_at, p.id",
        scope.workshop.id,
        range.map(|range| range.start),
        range.map(|range| range.end),
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        let kind = match row.kind {
            PaymentKind::Payment => ("Payment", "دفعة"),
            PaymentKind::Reversal => ("Reversal", "عكس دفعة"),
            PaymentKind::Refund => ("Refund", "استرداد"),
        };
        writer.add_row([
            row.receipt_no.into(),
            writer.translate_label(kind).into(),
            Cell::Time(scope.workshop.calendar.get_local_time(row.received_at)),
            row.number.into(),
            row.buyer_name.into(),
            writer.translate_label(get_method_label(row.method)).into(),
            Cell::Amount(row.amount),
            row.reason.into(),
        ])?;
    }
    Ok(())
}
