//! The documents behind a report's revenue and tax.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;

use super::models::{DocumentMetric, ReportDocument, ReportDocumentPage};
use super::periods::Period;
use crate::http::{ApiResult, PageQuery};
use crate::workshops::scope::WorkshopScope;

/// Lists the period's documents that change `metric`, newest first.
pub async fn list_documents(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    period: Period,
    metric: DocumentMetric,
    page: &PageQuery,
) -> ApiResult<ReportDocumentPage> {
    let range = period.get_time_range(&scope.workshop.calendar)?;
    let is_revenue = metric == DocumentMetric::Revenue;
    let (before_time, before_number) = page.decode_cursor::<(Timestamp, i32)>()?.unzip();
    let mut rows = sqlx::query!(
        r#"SELECT i.id, i.kind, i.number, i.sequence_number, i.issued_at, c.name AS customer_name,
               metric.amount AS "amount!"
           FROM invoices i
           JOIN customers c ON c.id = i.customer_id,
           LATERAL (SELECT CASE WHEN $4 THEN reported_revenue ELSE reported_tax END) metric (amount)
           WHERE i.workshop_id = $1 AND i.issued_at >= $2 AND i.issued_at < $3 AND metric.amount <> 0
               AND ($5::timestamptz IS NULL OR (i.issued_at, i.sequence_number) < ($5, $6))
           ORDER BY i.issued_at DESC, i.sequence_number DESC LIMIT $7"#,
        scope.workshop.id,
        range.start,
        range.end,
        is_revenue,
        before_time,
        before_number,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let total_amount = sqlx::query_scalar!(
        "SELECT sum(CASE WHEN $4 THEN reported_revenue ELSE reported_tax END) FROM invoices
         WHERE workshop_id = $1 AND issued_at >= $2 AND issued_at < $3",
        scope.workshop.id,
        range.start,
        range.end,
        is_revenue,
    )
    .fetch_one(connection)
    .await?;

    let next_cursor = page.truncate_rows(&mut rows, |row| (row.issued_at, row.sequence_number));
    let items = rows.into_iter().map(|row| ReportDocument {
        id: row.id,
        kind: row.kind,
        number: row.number,
        customer_name: row.customer_name,
        issued_at: row.issued_at,
        amount: scope.to_money(row.amount),
    });
    Ok(ReportDocumentPage {
        items: items.collect(),
        next_cursor,
        total_amount: scope.to_money(total_amount.unwrap_or_default()),
    })
}
