//! The only code that adds a document to a workshop's number series.

use jiff::ToSpan;
use jiff_sqlx::Date;
use rust_decimal::Decimal;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::enums::{InvoiceKind, InvoiceStatus};
use super::parties::{load_buyer, load_seller, require_saudi_details};
use super::qr::build_qr_payload;
use super::rules::{ReportedAmounts, calculate_reported_amounts, derive_status};
use super::rules::{format_invoice_number, sum_prepayments};
use super::snapshot::{AppliedPrepayment, InvoiceAmounts, InvoiceLine, InvoiceSnapshot};
use super::ubl::{UblDocument, UblSource, build_ubl_document};
use crate::audit::log_document_action;
use crate::http::ApiResult;
use crate::money::Totals;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::counters::allocate_number;
use crate::workshops::enums::CounterKind;
use crate::workshops::scope::WorkshopScope;

/// What a final or prepayment invoice charges for.
pub struct Charges {
    pub lines: Vec<InvoiceLine>,
    pub tax_rate: Decimal,
    pub totals: Totals,
    pub prepayments: Vec<AppliedPrepayment>,
}

/// A document that has no number yet.
pub struct DocumentDraft {
    pub kind: InvoiceKind,
    pub due_date: Date,
    pub logo_media_id: Option<Uuid>,
    pub reported: ReportedAmounts,
    pub snapshot: InvoiceSnapshot,
}

pub struct IssuedDocument {
    pub id: Uuid,
    pub number: String,
}

/// Freezes the current seller, buyer and vehicle together with `charges`.
pub async fn draft_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    kind: InvoiceKind,
    charges: Charges,
) -> ApiResult<DocumentDraft> {
    let seller = load_seller(connection, scope).await?;
    let buyer = load_buyer(connection, scope, order.customer_id).await?;
    if scope.workshop.is_saudi() {
        require_saudi_details(&seller.party, &buyer.party)?;
    }
    let visit = sqlx::query!(
        r#"SELECT o.odometer, o.closed_at, build_vehicle_summary(v) AS "vehicle!"
           FROM work_orders o JOIN vehicles v ON v.id = o.vehicle_id WHERE o.id = $1"#,
        order.id,
    )
    .fetch_one(connection)
    .await?;

    let calendar = &scope.workshop.calendar;
    let (supply_time, payment_terms_days) = match kind {
        InvoiceKind::Final => (
            visit.closed_at.unwrap_or(scope.now),
            buyer.payment_terms_days,
        ),
        _ => (scope.now, 0),
    };
    let snapshot = InvoiceSnapshot {
        seller: seller.party,
        buyer: buyer.party,
        is_saudi: scope.workshop.is_saudi(),
        locale: buyer.locale,
        work_order_number: order.number,
        vehicle: visit.vehicle,
        odometer: visit.odometer,
        odometer_unit: seller.odometer_unit,
        currency: scope.workshop.currency.clone(),
        tax_name: scope.workshop.tax_name.clone(),
        local_issue_time: calendar.get_local_time(scope.now),
        supply_date: calendar.get_date(supply_time).to_jiff(),
        amounts: build_amounts(scope, &charges),
        lines: charges.lines,
        prepayments: charges.prepayments,
        credited_invoice: None,
    };
    let due_date = scope
        .get_today()
        .to_jiff()
        .saturating_add(payment_terms_days.days());
    Ok(DocumentDraft {
        kind,
        due_date: due_date.into(),
        logo_media_id: seller.logo_media_id,
        reported: calculate_reported_amounts(kind, &snapshot),
        snapshot,
    })
}

/// Numbers and stores `draft`. The counter stays locked until the transaction ends, so the series
/// has no gap and each Saudi document chains to the one before it.
pub async fn issue_document(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    draft: DocumentDraft,
) -> ApiResult<IssuedDocument> {
    let id = Uuid::now_v7();
    let sequence_number =
        allocate_number(connection, scope.workshop.id, CounterKind::Invoice).await?;
    let number = format_invoice_number(sequence_number);
    let snapshot = &draft.snapshot;
    let amounts = snapshot.amounts;
    let (status, paid) = match draft.kind {
        InvoiceKind::Final => {
            let payable_amount = snapshot.get_payable_amount().to_decimal();
            (derive_status(payable_amount, Decimal::ZERO), Decimal::ZERO)
        }
        InvoiceKind::Prepayment => (InvoiceStatus::Paid, amounts.total.to_decimal()),
        InvoiceKind::CreditNote => (InvoiceStatus::Paid, Decimal::ZERO),
    };
    let (qr_payload, ubl) = match snapshot.is_saudi {
        true => Some(build_saudi_parts(connection, scope, &draft, id, sequence_number).await?),
        false => None,
    }
    .unzip();

    sqlx::query!(
        "INSERT INTO invoices (id, workshop_id, work_order_id, customer_id, kind, sequence_number,
             number, original_invoice_id, issued_at, due_date, tax_rate, subtotal, discount, tax,
             total, prepaid, paid, reported_revenue, reported_tax, reported_parts_revenue, status,
             snapshot, logo_media_id, qr_payload, xml, xml_hash)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
             $19, $20, $21, $22, $23, $24, $25, $26)",
        id,
        scope.workshop.id,
        order.id,
        order.customer_id,
        draft.kind,
        sequence_number,
        number,
        snapshot.credited_invoice.as_ref().map(|invoice| invoice.id),
        scope.now,
        draft.due_date,
        amounts.tax_rate.to_decimal(),
        amounts.subtotal.to_decimal(),
        amounts.discount.to_decimal(),
        amounts.tax.to_decimal(),
        amounts.total.to_decimal(),
        amounts.prepaid.to_decimal(),
        paid,
        draft.reported.revenue,
        draft.reported.tax,
        draft.reported.parts_revenue,
        status,
        Json(snapshot) as _,
        draft.logo_media_id,
        qr_payload,
        ubl.as_ref().map(|ubl| &ubl.xml),
        ubl.as_ref().map(|ubl| &ubl.hash),
    )
    .execute(&mut *connection)
    .await?;
    let action = match draft.kind {
        InvoiceKind::Final => "invoice_issued",
        InvoiceKind::Prepayment => "prepayment_invoice_issued",
        InvoiceKind::CreditNote => "credit_note_issued",
    };
    log_document_action(connection, scope, action, id).await?;
    Ok(IssuedDocument { id, number })
}

/// Returns the QR payload and the UBL document.
async fn build_saudi_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    draft: &DocumentDraft,
    id: Uuid,
    sequence_number: i32,
) -> ApiResult<(String, UblDocument)> {
    let previous_hash = sqlx::query_scalar!(
        "SELECT xml_hash FROM invoices WHERE workshop_id = $1 AND sequence_number = $2",
        scope.workshop.id,
        sequence_number - 1,
    )
    .fetch_optional(connection)
    .await?
    .flatten();
    let InvoiceSnapshot {
        seller, amounts, ..
    } = &draft.snapshot;
    let qr_payload = build_qr_payload(
        &seller.name,
        seller.tax_number.as_deref().unwrap_or_default(),
        scope.now.to_jiff(),
        amounts.total.to_decimal(),
        amounts.tax.to_decimal(),
    )?;
    let ubl = build_ubl_document(&UblSource {
        id,
        kind: draft.kind,
        sequence_number,
        issued_at: scope.now,
        previous_hash,
        qr_payload: &qr_payload,
        snapshot: &draft.snapshot,
    })?;
    Ok((qr_payload, ubl))
}

fn build_amounts(scope: &WorkshopScope, charges: &Charges) -> InvoiceAmounts {
    let totals = &charges.totals;
    InvoiceAmounts {
        tax_rate: charges.tax_rate.into(),
        subtotal: scope.to_money(totals.subtotal),
        discount: scope.to_money(totals.discount),
        taxable_discount: scope.to_money(totals.taxable_discount),
        taxable_amount: scope.to_money(totals.taxable_amount),
        tax: scope.to_money(totals.tax),
        total: scope.to_money(totals.total),
        prepaid: scope.to_money(sum_prepayments(&charges.prepayments)),
    }
}
