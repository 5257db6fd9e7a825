use std::iter::zip;
use std::ops::Add;

use sqlx::PgPool;

use super::models::{Report, ReportFigures};
use super::periods::Period;
use super::queries::{list_parts_usage, list_receivables, list_technician_work, sum_periods};
use super::sums::PeriodSums;
use crate::http::ApiResult;
use crate::workshops::scope::WorkshopScope;

/// Runs the report's queries concurrently, each on a connection of its own. The caller must hold no
/// connection of `pool`, or concurrent reports could exhaust it.
pub async fn build_report(
    pool: &PgPool,
    scope: &WorkshopScope,
    period: Period,
) -> ApiResult<Report> {
    let range = period.get_time_range(&scope.workshop.calendar)?;
    let interval = period.choose_interval();
    let interval_periods = period.split(interval);
    let previous_periods = [period.get_previous()];

    let (interval_sums, previous_sums, parts_usage, technicians, receivables) = tokio::try_join!(
        sum_periods(pool, scope, &interval_periods),
        sum_periods(pool, scope, &previous_periods),
        list_parts_usage(pool, scope, range),
        list_technician_work(pool, scope, range),
        list_receivables(pool, scope),
    )?;

    let build_total = |sums: &[PeriodSums], period| -> ReportFigures {
        let total = sums.iter().copied().fold(PeriodSums::default(), Add::add);
        total.build_figures(period, &scope.workshop.currency)
    };
    Ok(Report {
        figures: build_total(&interval_sums, period),
        previous: build_total(&previous_sums, previous_periods[0]),
        interval,
        series: zip(interval_sums, interval_periods)
            .map(|(sums, period)| sums.build_figures(period, &scope.workshop.currency))
            .collect(),
        parts_usage,
        technicians,
        receivables,
    })
}
