//! Date arithmetic of reports: the period to compare with, and the intervals of a chart.

use jiff::{ToSpan, civil};
use jiff_sqlx::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::http::ApiResult;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::validation::validate_date;
use crate::workshops::calendar::{Calendar, TimeRange};

/// A range of the workshop's days.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, Validate, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
pub struct Period {
    /// The first day.
    #[validate(custom(function = validate_date))]
    pub from: Date,
    /// The last day, which is included.
    #[validate(custom(function = validate_date))]
    pub to: Date,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportInterval {
    Day,
    Week,
    Month,
    Year,
}

impl Period {
    fn new(from: civil::Date, to: civil::Date) -> Self {
        Self {
            from: from.into(),
            to: to.into(),
        }
    }

    pub fn ending_on(to: Date, day_count: i32) -> Self {
        let to = to.to_jiff();
        Self::new(to.saturating_sub((day_count - 1).days()), to)
    }

    /// Refuses a period whose `to` is before its `from`.
    pub fn get_time_range(self, calendar: &Calendar) -> ApiResult<TimeRange> {
        if self.count_days() < 1 {
            return Err(FieldError::new("to", FieldErrorCode::OutOfRange).into());
        }
        calendar.get_range(self.from, self.to)
    }

    /// Returns the period that ends the day before `from`: as many months if this period is whole
    /// months, and otherwise as many days.
    pub fn get_previous(self) -> Self {
        let (from, to) = (self.from.to_jiff(), self.to.to_jiff());
        let length = if from == from.first_of_month() && to == to.last_of_month() {
            let year_difference = i32::from(to.year() - from.year());
            (year_difference * 12 + i32::from(to.month() - from.month()) + 1).months()
        } else {
            self.count_days().days()
        };
        Self::new(from.saturating_sub(length), from.saturating_sub(1.day()))
    }

    /// Returns the shortest interval that keeps a chart readable on a phone.
    pub fn choose_interval(self) -> ReportInterval {
        match self.count_days() {
            ..=31 => ReportInterval::Day,
            32..=126 => ReportInterval::Week,
            127..=731 => ReportInterval::Month,
            _ => ReportInterval::Year,
        }
    }

    /// Splits the period without gaps. Weeks count from `from`; months and years are the calendar's.
    pub fn split(self, interval: ReportInterval) -> Vec<Self> {
        let last_date = self.to.to_jiff();
        let mut periods = Vec::new();
        let mut from = self.from.to_jiff();
        while from <= last_date {
            let to = match interval {
                ReportInterval::Day => from,
                ReportInterval::Week => from.saturating_add(6.days()),
                ReportInterval::Month => from.last_of_month(),
                ReportInterval::Year => from.last_of_year(),
            };
            periods.push(Self::new(from, to.min(last_date)));
            from = to.saturating_add(1.day());
        }
        periods
    }

    fn count_days(self) -> i32 {
        (self.to.to_jiff() - self.from.to_jiff()).get_days() + 1
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_period(from: &str, to: &str) -> Period {
        Period::new(from.parse().unwrap(), to.parse().unwrap())
    }

    #[test]
    fn get_previous_returns_whole_months_for_whole_months() {
        assert_eq!(
            parse_period("2026-12-01", "2027-02-28").get_previous(),
            parse_period("2026-09-01", "2026-11-30")
        );
    }

    #[test]
    fn get_previous_keeps_day_count_of_other_periods() {
        assert_eq!(
            parse_period("2027-01-04", "2027-01-10").get_previous(),
            parse_period("2026-12-28", "2027-01-03")
        );
    }

    #[test]
    fn split_clips_first_and_last_month_to_period() {
        assert_eq!(
            parse_period("2027-01-20", "2027-03-05").split(ReportInterval::Month),
            [
                parse_period("2027-01-20", "2027-01-31"),
                parse_period("2027-02-01", "2027-02-28"),
                parse_period("2027-03-01", "2027-03-05"),
            ]
        );
    }
}
