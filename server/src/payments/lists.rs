//! The payment list and its totals. Both read the SQL function `filter_payments`.

use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::PaymentMethod;
use super::models::{PaymentFilter, PaymentListItem, PaymentPage, PaymentSummary};
use crate::http::{ApiResult, PageQuery};
use crate::invoices::lists::get_time_bounds;
use crate::workshops::scope::WorkshopScope;

/// Sums collections: payments less reversals and refunds.
pub async fn summarize_payments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PaymentFilter,
) -> ApiResult<PaymentSummary> {
    let (start, end) = get_time_bounds(scope, filter.from, filter.to)?;
    let row = sqlx::query!(
        r#"SELECT count(*) AS "count!", coalesce(sum(amount), 0) AS "amount!"
           FROM filter_payments($1, $2, $3, $4)"#,
        scope.workshop.id,
        start,
        end,
        filter.method,
    )
    .fetch_one(connection)
    .await?;
    Ok(PaymentSummary {
        count: row.count,
        amount: scope.to_money(row.amount),
    })
}

pub struct DailyCollection {
    pub date: Date,
    pub method: PaymentMethod,
    pub amount: Decimal,
}

/// Sums the collections of each of `dates` by method, leaving out those without a payment.
pub async fn list_daily_collections(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    dates: &[Date],
) -> ApiResult<Vec<DailyCollection>> {
    let ranges = dates.iter().map(|&date| {
        let range = scope.workshop.calendar.get_range(date, date)?;
        Ok((range.start, range.end))
    });
    let (starts, ends): (Vec<_>, Vec<_>) = ranges.collect::<ApiResult<_>>()?;
    Ok(sqlx::query_as!(
        DailyCollection,
        r#"SELECT day.date AS "date!", p.method AS "method!", p.amount AS "amount!"
           FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[])
               AS day (date, starts_at, ends_at),
           LATERAL (
               SELECT method, sum(amount) AS amount FROM filter_payments($1, NULL, NULL, NULL)
               WHERE received_at >= starts_at AND received_at < ends_at GROUP BY method) p"#,
        scope.workshop.id,
        dates as _,
        &starts,
        &ends,
    )
    .fetch_all(connection)
    .await?)
}

/// Lists payments, reversals and refunds, newest first.
pub async fn list_payments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PaymentFilter,
    page: &PageQuery,
) -> ApiResult<PaymentPage> {
    let (start, end) = get_time_bounds(scope, filter.from, filter.to)?;
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let mut items = sqlx::query!(
        r#"SELECT p.id AS "id!", p.kind AS "kind!", p.amount AS "amount!", p.method AS "method!",
               p.receipt_no AS "receipt_no!", p.received_at AS "received_at!",
               i.id AS invoice_id, i.number AS invoice_number, c.name AS customer_name
           FROM (
               SELECT * FROM filter_payments($1, $2, $3, $4)
               WHERE $5::timestamptz IS NULL OR (received_at, id) < ($5, $6)
               ORDER BY received_at DESC, id DESC LIMIT $7
           ) p
           JOIN invoices i ON i.id = p.invoice_id
           JOIN customers c ON c.id = i.customer_id
           ORDER BY p.received_at DESC, p.id DESC"#,
        scope.workshop.id,
        start,
        end,
        filter.method,
        before_time,
        before_id,
        page.get_fetch_limit(),
    )
    .map(|row| PaymentListItem {
        id: row.id,
        invoice_id: row.invoice_id,
        invoice_number: row.invoice_number,
        customer_name: row.customer_name,
        kind: row.kind,
        amount: scope.to_money(row.amount),
        method: row.method,
        receipt_no: row.receipt_no,
        received_at: row.received_at,
    })
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |item| (item.received_at, item.id));
    let summary = match filter.from {
        Some(_) => Some(summarize_payments(connection, scope, filter).await?),
        None => None,
    };
    Ok(PaymentPage {
        items,
        next_cursor,
        total_count: summary.map(|summary| summary.count),
        total_amount: summary.map(|summary| summary.amount),
    })
}
