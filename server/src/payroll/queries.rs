use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{PayrollEntry, PayrollFilter, PayrollPage, PayrollSummary, get_month_start};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::workshops::scope::WorkshopScope;

/// Lists a month's entries by member name.
pub async fn list_payroll(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PayrollFilter,
    page: &PageQuery,
) -> ApiResult<PayrollPage> {
    let mut items = select_entries(connection, scope, None, filter, page).await?;
    let next_cursor = page.truncate_rows(&mut items, |row| (row.display_name.clone(), row.id));
    Ok(PayrollPage {
        items,
        next_cursor,
        summary: summarize_payroll(connection, scope, filter).await?,
    })
}

/// Totals the entries that `filter` lists.
pub async fn summarize_payroll(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PayrollFilter,
) -> ApiResult<PayrollSummary> {
    let month = filter.get_month(scope);
    let row = sqlx::query!(
        r#"SELECT * FROM
           (SELECT count(*) FILTER (WHERE matches_payroll_filter(e, $2, $3)) AS "total_count!",
                sum(net) FILTER (WHERE matches_payroll_filter(e, $2, $3)) AS total_amount,
                count(*) FILTER (WHERE matches_payroll_filter(e, $2, true)) AS "unpaid_count!",
                sum(net) FILTER (WHERE matches_payroll_filter(e, $2, true)) AS unpaid_amount,
                count(*) AS "month_count!", sum(net) AS month_amount
            FROM payroll_entries e WHERE workshop_id = $1 AND month = $2) entries,
           (SELECT count(*) FILTER (WHERE is_on_payroll(m, $4)) AS "missing_entry_count!",
                count(*) FILTER (WHERE status = 'active' AND monthly_base IS NULL
                    AND 'owner' <> ALL (roles)) AS "missing_base_count!"
            FROM memberships m
            WHERE workshop_id = $1 AND NOT EXISTS (
                SELECT FROM payroll_entries e
                WHERE e.workshop_id = $1 AND e.month = $2 AND e.membership_id = m.id)) members"#,
        scope.workshop.id,
        month,
        filter.unpaid,
        get_month_start(scope, &month)?,
    )
    .fetch_one(connection)
    .await?;
    Ok(PayrollSummary {
        month,
        total_count: row.total_count,
        total_amount: scope.to_money(row.total_amount.unwrap_or_default()),
        month_count: row.month_count,
        month_amount: scope.to_money(row.month_amount.unwrap_or_default()),
        unpaid_count: row.unpaid_count,
        unpaid_amount: scope.to_money(row.unpaid_amount.unwrap_or_default()),
        missing_entry_count: row.missing_entry_count,
        missing_base_count: row.missing_base_count,
    })
}

pub async fn load_payroll_entry(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<PayrollEntry> {
    let (filter, page) = (PayrollFilter::default(), PageQuery::default());
    let mut entries = select_entries(connection, scope, Some(id), &filter, &page).await?;
    entries.pop().or_not_found("payroll entry")
}

/// Selects the entry `id`, or else a page of `filter`.
async fn select_entries(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Option<Uuid>,
    filter: &PayrollFilter,
    page: &PageQuery,
) -> ApiResult<Vec<PayrollEntry>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unzip();
    Ok(sqlx::query!(
        "SELECT e.id, e.membership_id, u.display_name, m.roles, e.month, e.base, e.additions,
             e.deductions, e.net, e.note, e.paid_at
         FROM payroll_entries e
         JOIN memberships m ON m.id = e.membership_id
         JOIN users u ON u.id = m.user_id
         WHERE e.workshop_id = $1
             AND CASE WHEN $2::uuid IS NULL THEN matches_payroll_filter(e, $3, $4) ELSE e.id = $2 END
             AND ($5::text IS NULL OR (u.display_name, e.id) > ($5, $6))
         ORDER BY u.display_name, e.id LIMIT $7",
        scope.workshop.id,
        id,
        filter.get_month(scope),
        filter.unpaid,
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .map(|row| PayrollEntry {
        id: row.id,
        membership_id: row.membership_id,
        display_name: row.display_name,
        roles: row.roles,
        month: row.month,
        base: scope.to_money(row.base),
        additions: scope.to_money(row.additions),
        deductions: scope.to_money(row.deductions),
        net: scope.to_money(row.net),
        note: row.note,
        paid_at: row.paid_at,
    })
    .fetch_all(connection)
    .await?)
}
