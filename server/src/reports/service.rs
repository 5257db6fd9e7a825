use std::ops::Add;

use sqlx::PgConnection;

use super::models::Report;
use super::periods::{Period, PeriodBounds};
use super::queries;
use super::sums::PeriodSums;
use crate::http::ApiResult;
use crate::workshops::scope::WorkshopScope;

pub async fn build_report(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    period: Period,
) -> ApiResult<Report> {
    let (calendar, currency) = (&scope.workshop.calendar, &scope.workshop.currency);
    let range = period.get_time_range(calendar)?;
    let interval = period.choose_interval();
    let previous_period = period.get_previous();

    let mut periods = period.split(interval);
    periods.push(previous_period);
    let bounds = PeriodBounds::new(calendar, &periods)?;
    let mut interval_sums = queries::sum_periods(connection, scope, &bounds).await?;
    let previous_sums = interval_sums.pop().unwrap_or_default();
    let total_sums = interval_sums
        .iter()
        .copied()
        .fold(PeriodSums::default(), Add::add);

    Ok(Report {
        figures: total_sums.build_figures(period, currency),
        previous: previous_sums.build_figures(previous_period, currency),
        interval,
        series: std::iter::zip(interval_sums, periods)
            .map(|(sums, period)| sums.build_figures(period, currency))
            .collect(),
        parts_usage: queries::list_parts_usage(connection, scope, range).await?,
        technicians: queries::list_technician_work(connection, scope, range).await?,
        receivables: queries::list_receivables(connection, scope).await?,
    })
}
