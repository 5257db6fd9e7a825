use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CustomerStatement, StatementEntry, StatementEntryKind};
use crate::http::ApiResult;
use crate::invoices::enums::InvoiceStatusFilter;
use crate::invoices::lists::summarize_invoices;
use crate::invoices::models::InvoiceFilter;
use crate::reports::periods::Period;
use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

struct AccountActivity {
    opening_balance: Decimal,
    entries: Vec<StatementEntry>,
}

pub async fn load_statement(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    customer_name: String,
    period: Period,
) -> ApiResult<CustomerStatement> {
    let range = period.get_time_range(&scope.workshop.calendar)?;
    let activity = load_activity(connection, scope, customer_id, range).await?;
    let open_filter = InvoiceFilter {
        status: Some(InvoiceStatusFilter::Unpaid),
        customer_id: Some(customer_id),
        ..Default::default()
    };
    let open_invoices = summarize_invoices(connection, scope, &open_filter).await?;

    let sum_entries = |is_payment: bool| -> Decimal {
        let entries = activity.entries.iter();
        let selected = entries.filter(|entry| entry.kind.is_payment() == is_payment);
        selected.map(|entry| entry.amount.to_decimal()).sum()
    };
    let (billed_amount, paid_amount) = (sum_entries(false), -sum_entries(true));
    Ok(CustomerStatement {
        customer_name,
        from: period.from,
        to: period.to,
        opening_balance: scope.to_money(activity.opening_balance),
        billed_amount: scope.to_money(billed_amount),
        paid_amount: scope.to_money(paid_amount),
        closing_balance: scope.to_money(activity.opening_balance + billed_amount - paid_amount),
        current_balance: open_invoices.amount,
        open_invoice_count: open_invoices.count,
        entries: activity.entries,
    })
}

/// Reads the account up to the end of `range` in one statement, so the balances agree with the
/// entries. At equal times invoices come before payments, as in the transaction that made both.
async fn load_activity(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    range: TimeRange,
) -> sqlx::Result<AccountActivity> {
    let rows = sqlx::query!(
        r#"WITH documents AS (
               SELECT i.id, i.kind, i.number, i.issued_at, i.billed_amount, v.plate
               FROM invoices i
               JOIN work_orders o ON o.id = i.work_order_id
               JOIN vehicles v ON v.id = o.vehicle_id
               WHERE i.workshop_id = $1 AND i.customer_id = $2
           )
           SELECT kind::text AS "kind!: StatementEntryKind", id AS "invoice_id!", number AS "number!",
               plate AS "plate?", issued_at AS "occurred_at!", billed_amount AS "amount!"
           FROM documents WHERE issued_at < $3
           UNION ALL
           SELECT p.kind::text, d.id, p.receipt_no, d.plate, p.received_at, -p.amount
           FROM documents d JOIN payments p ON p.workshop_id = $1 AND p.invoice_id = d.id
           WHERE p.received_at < $3
           ORDER BY "occurred_at!", "number!""#,
        scope.workshop.id,
        customer_id,
        range.end,
    )
    .fetch_all(connection)
    .await?;

    let mut balance = Decimal::ZERO;
    let mut activity = AccountActivity {
        opening_balance: balance,
        entries: Vec::new(),
    };
    for row in rows {
        balance += row.amount;
        if row.occurred_at < range.start {
            activity.opening_balance = balance;
            continue;
        }
        activity.entries.push(StatementEntry {
            kind: row.kind,
            invoice_id: row.invoice_id,
            number: row.number,
            plate: row.plate,
            occurred_at: row.occurred_at,
            amount: scope.to_money(row.amount),
            balance: scope.to_money(balance),
        });
    }
    Ok(activity)
}
