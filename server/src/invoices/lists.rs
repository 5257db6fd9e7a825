//! The invoice list and its totals. Both read the SQL function `filter_invoices`.

use jiff::ToSpan;
use jiff_sqlx::{Date, Timestamp};
use sqlx::PgConnection;

use super::enums::{InvoiceStatus, InvoiceStatusFilter};
use super::models::{InvoiceFilter, InvoiceListItem, InvoicePage, InvoiceSummary};
use super::rules::is_overdue;
use crate::http::{ApiResult, PageQuery};
use crate::search::matches::{CustomerFields, find_matching_customer_ids};
use crate::text::{build_search_pattern, normalize_search_text};
use crate::workshops::scope::WorkshopScope;

/// The arguments of `filter_invoices` that derive from an `InvoiceFilter`.
struct FilterArguments {
    is_open: bool,
    due_to: Option<Date>,
    status: Option<InvoiceStatus>,
    start: Option<Timestamp>,
    end: Option<Timestamp>,
    search_pattern: Option<String>,
    search_number: Option<i32>,
}

impl FilterArguments {
    fn new(scope: &WorkshopScope, filter: &InvoiceFilter) -> ApiResult<Self> {
        let (is_open, status) = match filter.status {
            None => (false, None),
            Some(InvoiceStatusFilter::Unpaid | InvoiceStatusFilter::Overdue) => (true, None),
            Some(InvoiceStatusFilter::Partial) => (true, Some(InvoiceStatus::Partial)),
            Some(InvoiceStatusFilter::Paid) => (false, Some(InvoiceStatus::Paid)),
            Some(InvoiceStatusFilter::Void) => (false, Some(InvoiceStatus::Void)),
        };
        let (start, end) = get_time_bounds(scope, filter.from, filter.to)?;
        let yesterday = scope.get_today().to_jiff().saturating_sub(1.day());
        let overdue_limit =
            (filter.status == Some(InvoiceStatusFilter::Overdue)).then(|| yesterday.into());
        Ok(Self {
            is_open,
            due_to: filter.due_to.into_iter().chain(overdue_limit).min(),
            status,
            start,
            end,
            search_pattern: build_search_pattern(filter.q.as_deref()),
            search_number: filter.q.as_deref().and_then(parse_sequence_number),
        })
    }
}

/// Returns the start of `first_date` and the end of `last_date` in the workshop's time zone.
pub fn get_time_bounds(
    scope: &WorkshopScope,
    first_date: Option<Date>,
    last_date: Option<Date>,
) -> ApiResult<(Option<Timestamp>, Option<Timestamp>)> {
    let get_day = |date| scope.workshop.calendar.get_range(date, date);
    Ok((
        first_date.map(get_day).transpose()?.map(|day| day.start),
        last_date.map(get_day).transpose()?.map(|day| day.end),
    ))
}

/// Reads `INV-000123`, `inv 123` or `١٢٣` as 123.
pub fn parse_sequence_number(query: &str) -> Option<i32> {
    let normalized = normalize_search_text(query);
    normalized
        .strip_prefix("inv")
        .unwrap_or(&normalized)
        .parse()
        .ok()
}

/// Sums balances for an open status, and billed amounts otherwise.
pub async fn summarize_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &InvoiceFilter,
) -> ApiResult<InvoiceSummary> {
    let arguments = FilterArguments::new(scope, filter)?;
    let row = sqlx::query!(
        r#"SELECT count(*) AS "count!", min(due_date) AS earliest_due_date,
               coalesce(sum(CASE WHEN $2 THEN balance ELSE billed_amount END), 0) AS "amount!"
           FROM filter_invoices($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, NULL)"#,
        scope.workshop.id,
        arguments.is_open,
        filter.due_from,
        arguments.due_to,
        arguments.status,
        filter.kind,
        arguments.start,
        arguments.end,
        filter.customer_id,
        filter.work_order_id,
        arguments.search_pattern,
        arguments.search_number,
    )
    .fetch_one(connection)
    .await?;
    Ok(InvoiceSummary {
        count: row.count,
        earliest_due_date: row.earliest_due_date,
        amount: scope.to_money(row.amount),
    })
}

/// Lists documents from the highest number down.
pub async fn list_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &InvoiceFilter,
    page: &PageQuery,
) -> ApiResult<InvoicePage> {
    let arguments = FilterArguments::new(scope, filter)?;
    let matching_customer_ids = match &arguments.search_pattern {
        Some(pattern) => {
            let fields = CustomerFields::ContactAndVehicles;
            find_matching_customer_ids(connection, scope, pattern, fields).await?
        }
        None => None,
    };
    let mut rows = sqlx::query!(
        r#"SELECT i.id AS "id!", i.sequence_number AS "sequence_number!", i.number AS "number!",
               i.kind AS "kind!", i.status AS "status!", i.work_order_id AS "work_order_id!",
               i.customer_id AS "customer_id!", i.issued_at AS "issued_at!",
               i.due_date AS "due_date!", i.total AS "total!", i.billed_amount AS "billed_amount!",
               i.balance AS "balance!",
               (SELECT name FROM customers WHERE id = i.customer_id) AS "customer_name!",
               (SELECT build_vehicle_summary(v) FROM work_orders o JOIN vehicles v ON v.id = o.vehicle_id
                WHERE o.id = i.work_order_id) AS "vehicle!"
           FROM (
               SELECT * FROM filter_invoices($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
               WHERE $14::int IS NULL OR sequence_number < $14
               ORDER BY sequence_number DESC LIMIT $15
           ) i
           ORDER BY i.sequence_number DESC"#,
        scope.workshop.id,
        arguments.is_open,
        filter.due_from,
        arguments.due_to,
        arguments.status,
        filter.kind,
        arguments.start,
        arguments.end,
        filter.customer_id,
        filter.work_order_id,
        arguments.search_pattern,
        arguments.search_number,
        matching_customer_ids.as_deref(),
        page.decode_cursor::<i32>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| row.sequence_number);
    let today = scope.get_today();
    let items = rows.into_iter().map(|row| InvoiceListItem {
        id: row.id,
        number: row.number,
        kind: row.kind,
        status: row.status,
        work_order_id: row.work_order_id,
        customer_id: row.customer_id,
        customer_name: row.customer_name,
        vehicle: row.vehicle,
        issued_at: row.issued_at,
        due_date: row.due_date,
        is_overdue: is_overdue(row.status, row.due_date, today),
        total: scope.to_money(row.total),
        billed_amount: scope.to_money(row.billed_amount),
        balance: scope.to_money(row.balance),
    });
    let items = items.collect();

    let has_parent = filter.customer_id.or(filter.work_order_id).is_some();
    let summary = if arguments.is_open || filter.from.is_some() || has_parent {
        Some(summarize_invoices(connection, scope, filter).await?)
    } else {
        None
    };
    Ok(InvoicePage {
        items,
        next_cursor,
        total_count: summary.map(|summary| summary.count),
        total_amount: summary.map(|summary| summary.amount),
    })
}
