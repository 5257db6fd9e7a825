use jiff_sqlx::{Date, Timestamp};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    SupplierBill, SupplierBillFilter, SupplierBillPage, SupplierBillStatus, SupplierBillSummary,
};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::workshops::scope::WorkshopScope;

/// Lists unpaid bills by earliest due date, and any other selection by latest.
pub async fn list_supplier_bills(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &SupplierBillFilter,
    page: &PageQuery,
) -> ApiResult<SupplierBillPage> {
    let (cursor_date, cursor_id) = page.decode_cursor::<(Date, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM supplier_bills b
         WHERE workshop_id = $1 AND matches_supplier_bill_filter(b, $2, $3, $4)
             AND ($5::date IS NULL OR CASE WHEN NOT $2
                 THEN (due_date, id) > ($5, $6) ELSE (due_date, id) < ($5, $6) END)
         ORDER BY CASE WHEN NOT $2 THEN due_date END, CASE WHEN NOT $2 THEN id END,
             due_date DESC, id DESC
         LIMIT $7",
        scope.workshop.id,
        filter.get_is_paid(),
        filter.get_due_before(scope.get_today()),
        filter.supplier_id,
        cursor_date,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut items = select_bills(connection, scope, &ids).await?;
    let next_cursor = page.truncate_rows(&mut items, |bill| (bill.due_date, bill.id));
    let summary = match filter.get_is_paid() {
        Some(false) => Some(summarize_supplier_bills(connection, scope, filter).await?),
        _ => None,
    };
    let (total_count, total_amount) = summary.map(|totals| (totals.count, totals.amount)).unzip();
    Ok(SupplierBillPage {
        items,
        next_cursor,
        total_count,
        total_amount,
    })
}

/// Totals the bills that `filter` lists.
pub async fn summarize_supplier_bills(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &SupplierBillFilter,
) -> ApiResult<SupplierBillSummary> {
    let row = sqlx::query!(
        r#"SELECT count(*) AS "count!", sum(amount) AS amount, min(due_date) AS earliest_due_date
           FROM supplier_bills b
           WHERE workshop_id = $1 AND matches_supplier_bill_filter(b, $2, $3, $4)"#,
        scope.workshop.id,
        filter.get_is_paid(),
        filter.get_due_before(scope.get_today()),
        filter.supplier_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(SupplierBillSummary {
        count: row.count,
        amount: scope.to_money(row.amount.unwrap_or_default()),
        earliest_due_date: row.earliest_due_date,
    })
}

pub async fn load_supplier_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<SupplierBill> {
    let mut bills = select_bills(connection, scope, &[id]).await?;
    bills.pop().or_not_found("supplier bill")
}

async fn select_bills(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> ApiResult<Vec<SupplierBill>> {
    let today = scope.get_today();
    Ok(sqlx::query!(
        r#"SELECT b.id, b.supplier_id, b.supplier_order_id, b.reference, b.amount, b.due_date,
               b.paid_at, s.name AS supplier_name, o.number AS "supplier_order_number?"
           FROM supplier_bills b
           JOIN suppliers s ON s.id = b.supplier_id
           LEFT JOIN supplier_orders o ON o.id = b.supplier_order_id
           WHERE b.workshop_id = $1 AND b.id = ANY ($2)
           ORDER BY array_position($2, b.id)"#,
        scope.workshop.id,
        ids,
    )
    .map(|row| SupplierBill {
        id: row.id,
        supplier_id: row.supplier_id,
        supplier_name: row.supplier_name,
        supplier_order_id: row.supplier_order_id,
        supplier_order_number: row.supplier_order_number,
        reference: row.reference,
        amount: scope.to_money(row.amount),
        due_date: row.due_date,
        status: derive_status(row.paid_at, row.due_date, today),
        paid_at: row.paid_at,
    })
    .fetch_all(connection)
    .await?)
}

fn derive_status(paid_at: Option<Timestamp>, due_date: Date, today: Date) -> SupplierBillStatus {
    match paid_at {
        Some(_) => SupplierBillStatus::Paid,
        None if due_date < today => SupplierBillStatus::Overdue,
        None => SupplierBillStatus::Unpaid,
    }
}
