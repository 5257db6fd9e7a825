//! An invoice's stored row.

use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::enums::{InvoiceKind, InvoiceStatus};
use super::errors::InvoiceErrorCode;
use super::snapshot::InvoiceSnapshot;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::workshops::scope::WorkshopScope;

pub struct InvoiceRecord {
    pub id: Uuid,
    pub work_order_id: Uuid,
    pub customer_id: Uuid,
    pub kind: InvoiceKind,
    pub number: String,
    pub status: InvoiceStatus,
    pub issued_at: Timestamp,
    pub due_date: Date,
    pub paid: Decimal,
    pub balance: Decimal,
    pub reported_revenue: Decimal,
    pub reported_tax: Decimal,
    pub reported_parts_revenue: Decimal,
    pub logo_media_id: Option<Uuid>,
    pub qr_payload: Option<String>,
    pub snapshot: Json<InvoiceSnapshot>,
}

/// An invoice that only this transaction can change, because it holds the order's lock.
pub struct LockedInvoice {
    pub order: LockedWorkOrder,
    pub invoice: InvoiceRecord,
}

pub async fn load_invoice_record(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<InvoiceRecord> {
    sqlx::query_as!(
        InvoiceRecord,
        r#"SELECT id, work_order_id, customer_id, kind, number, status, issued_at, due_date, paid,
               balance, reported_revenue, reported_tax, reported_parts_revenue, logo_media_id,
               qr_payload, snapshot AS "snapshot: Json<InvoiceSnapshot>"
           FROM invoices WHERE workshop_id = $1 AND id = $2"#,
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("invoice")
}

pub async fn lock_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<LockedInvoice> {
    let work_order_id = sqlx::query_scalar!(
        "SELECT work_order_id FROM invoices WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("invoice")?;
    let order = lock_work_order(connection, scope, work_order_id).await?;
    let invoice = load_invoice_record(connection, scope, id).await?;
    Ok(LockedInvoice { order, invoice })
}

/// The caller holds the lock of the invoice's order.
pub async fn update_payment_state(
    connection: &mut PgConnection,
    id: Uuid,
    paid: Decimal,
    status: InvoiceStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invoices SET paid = $2, status = $3 WHERE id = $1",
        id,
        paid,
        status,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_has_invoice(
    connection: &mut PgConnection,
    order: &LockedWorkOrder,
    has_invoice: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE work_orders SET has_invoice = $2 WHERE id = $1",
        order.id,
        has_invoice,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The final invoice has deducted the order's prepayments, so they are fixed while it stands.
pub(super) fn require_unlocked_prepayments(order: &LockedWorkOrder) -> ApiResult<()> {
    if !order.has_invoice {
        return Ok(());
    }
    let message = format!("work order {} has a final invoice", order.number);
    Err(ApiError::conflict(
        InvoiceErrorCode::PrepaymentLocked,
        message,
    ))
}
