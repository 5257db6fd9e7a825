use rust_decimal::Decimal;
use sqlx::PgPool;

use super::models::{PartUsage, ReceivableGroup, TechnicianWork};
use super::periods::Period;
use super::sums::PeriodSums;
use crate::http::ApiResult;

use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

/// Returns one row per period. Each sum reads one range of a covering index.
pub async fn sum_periods(
    pool: &PgPool,
    scope: &WorkshopScope,
    periods: &[Period],
) -> ApiResult<Vec<PeriodSums>> {
    let ranges = periods.iter().map(|period| {
        let range = period.get_time_range(&scope.workshop.calendar)?;
        Ok((range.start, range.end))
    });
    let (starts, ends): (Vec<_>, Vec<_>) = ranges.collect::<ApiResult<_>>()?;
    let sums = sqlx::query_as!(
        PeriodSums,
        r#"SELECT coalesce(i.revenue, 0) AS "revenue!", coalesce(i.tax, 0) AS "tax!",
               coalesce(i.parts_revenue, 0) AS "parts_revenue!", i.count AS "invoice_count!",
               coalesce(p.cash, 0) AS "cash!", coalesce(p.card, 0) AS "card!",
               coalesce(p.transfer, 0) AS "transfer!", coalesce(m.cost, 0) AS "parts_cost!",
               coalesce(e.line_count, 0) AS "line_count!",
               coalesce(e.approved_line_count, 0) AS "approved_line_count!"
           FROM unnest($2::timestamptz[], $3::timestamptz[]) WITH ORDINALITY
               AS period (starts_at, ends_at, position),
           LATERAL (
               SELECT sum(reported_revenue) AS revenue, sum(reported_tax) AS tax,
                   sum(reported_parts_revenue) AS parts_revenue,
                   count(*) FILTER (WHERE reported_revenue > 0)
                       - count(*) FILTER (WHERE reported_revenue < 0) AS count
               FROM invoices
               WHERE workshop_id = $1 AND issued_at >= starts_at AND issued_at < ends_at) i,
           LATERAL (
               SELECT sum(amount) FILTER (WHERE method = 'cash') AS cash,
                   sum(amount) FILTER (WHERE method = 'card') AS card,
                   sum(amount) FILTER (WHERE method = 'transfer') AS transfer
               FROM payments
               WHERE workshop_id = $1 AND received_at >= starts_at AND received_at < ends_at) p,
           LATERAL (
               SELECT -sum(round(qty * unit_cost, $4)) AS cost FROM stock_movements
               WHERE workshop_id = $1 AND kind IN ('issue', 'return')
                   AND occurred_at >= starts_at AND occurred_at < ends_at) m,
           LATERAL (
               SELECT sum(line_count) AS line_count, sum(approved_line_count) AS approved_line_count
               FROM estimates
               WHERE workshop_id = $1 AND status = 'responded'
                   AND responded_at >= starts_at AND responded_at < ends_at) e
           ORDER BY position"#,
        scope.workshop.id,
        &starts,
        &ends,
        scope.workshop.currency.minor_units.cast_signed(),
    )
    .fetch_all(pool)
    .await?;
    Ok(sums)
}

/// Rounds the cost of each movement as `sum_periods` does, so that the rows add up to its figure.
pub async fn list_parts_usage(
    pool: &PgPool,
    scope: &WorkshopScope,
    range: TimeRange,
) -> ApiResult<Vec<PartUsage>> {
    let parts = sqlx::query!(
        r#"SELECT p.id, p.sku, p.name, p.name_ar, p.unit, u.qty AS "qty!", u.cost AS "cost!"
           FROM (
               SELECT part_id, -sum(qty) AS qty, -sum(round(qty * unit_cost, $4)) AS cost
               FROM stock_movements
               WHERE workshop_id = $1 AND kind IN ('issue', 'return')
                   AND occurred_at >= $2 AND occurred_at < $3
               GROUP BY part_id) u
           JOIN parts p ON p.workshop_id = $1 AND p.id = u.part_id
           WHERE u.qty <> 0 OR u.cost <> 0
           ORDER BY u.cost DESC, p.name"#,
        scope.workshop.id,
        range.start,
        range.end,
        scope.workshop.currency.minor_units.cast_signed(),
    )
    .map(|row| PartUsage {
        part_id: row.id,
        sku: row.sku,
        name: row.name,
        name_ar: row.name_ar,
        unit: row.unit,
        qty: row.qty.into(),
        cost: scope.to_money(row.cost),
    })
    .fetch_all(pool)
    .await?;
    Ok(parts)
}

pub async fn list_technician_work(
    pool: &PgPool,
    scope: &WorkshopScope,
    range: TimeRange,
) -> ApiResult<Vec<TechnicianWork>> {
    let technicians = sqlx::query_as!(
        TechnicianWork,
        r#"SELECT m.id AS membership_id, u.display_name, w.task_count AS "task_count!",
               w.worked_seconds AS "worked_seconds!"
           FROM (
               SELECT technician_id, count(*) AS task_count,
                   sum(worked_seconds - inherited_seconds) AS worked_seconds
               FROM tasks
               WHERE workshop_id = $1 AND status = 'done' AND done_at >= $2 AND done_at < $3
               GROUP BY technician_id) w
           JOIN memberships m ON m.id = w.technician_id
           JOIN users u ON u.id = m.user_id
           ORDER BY w.task_count DESC, u.display_name"#,
        scope.workshop.id,
        range.start,
        range.end,
    )
    .fetch_all(pool)
    .await?;
    Ok(technicians)
}

pub async fn list_receivables(
    pool: &PgPool,
    scope: &WorkshopScope,
) -> ApiResult<Vec<ReceivableGroup>> {
    let groups = sqlx::query!(
        r#"SELECT age.min_days, age.max_days, count(i.balance) AS "invoice_count!",
               sum(i.balance) AS amount
           FROM (VALUES (NULL, 0), (1, 30), (31, 60), (61, 90), (91, NULL)) AS age (min_days, max_days)
           LEFT JOIN invoices i ON i.workshop_id = $1 AND i.status IN ('unpaid', 'partial')
               AND int4range(age.min_days, age.max_days, '[]') @> ($2::date - i.due_date)
           GROUP BY age.min_days, age.max_days
           ORDER BY age.max_days"#,
        scope.workshop.id,
        scope.get_today(),
    )
    .map(|row| ReceivableGroup {
        min_days_overdue: row.min_days,
        max_days_overdue: row.max_days,
        invoice_count: row.invoice_count,
        amount: scope.to_money(row.amount.unwrap_or(Decimal::ZERO)),
    })
    .fetch_all(pool)
    .await?;
    Ok(groups)
}
