//! Days in a workshop's time zone.

use jiff::civil::{self, DateTime};
use jiff::tz::TimeZone;
use jiff_sqlx::{Date, Timestamp};

use crate::http::{ApiError, ApiResult};

#[derive(Clone)]
pub struct Calendar {
    time_zone: TimeZone,
}

/// The half-open range `start <= time < end`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TimeRange {
    pub start: Timestamp,
    pub end: Timestamp,
}

impl Calendar {
    pub fn new(time_zone_name: &str) -> Result<Self, jiff::Error> {
        Ok(Self {
            time_zone: TimeZone::get(time_zone_name)?,
        })
    }

    pub fn get_time_zone_name(&self) -> &str {
        self.time_zone.iana_name().unwrap_or("UTC")
    }

    pub fn get_local_time(&self, time: Timestamp) -> DateTime {
        self.time_zone.to_datetime(time.to_jiff())
    }

    pub fn get_date(&self, time: Timestamp) -> Date {
        self.get_local_time(time).date().into()
    }

    /// Returns the range from the start of `first_date` to the end of `last_date`.
    pub fn get_range(&self, first_date: Date, last_date: Date) -> ApiResult<TimeRange> {
        let build_range = || -> Result<TimeRange, jiff::Error> {
            Ok(TimeRange {
                start: self.get_start_of_day(first_date.to_jiff())?,
                end: self.get_start_of_day(last_date.to_jiff().tomorrow()?)?,
            })
        };
        build_range().map_err(|error| ApiError::invalid_input(error.to_string(), Vec::new()))
    }

    fn get_start_of_day(&self, date: civil::Date) -> Result<Timestamp, jiff::Error> {
        Ok(self.time_zone.to_timestamp(date.into())?.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_day_range(time_zone_name: &str, date: &str) -> TimeRange {
        let date = date.parse::<civil::Date>().unwrap().into();
        Calendar::new(time_zone_name)
            .unwrap()
            .get_range(date, date)
            .unwrap()
    }

    fn count_hours(range: TimeRange) -> i64 {
        range
            .end
            .to_jiff()
            .duration_since(range.start.to_jiff())
            .as_hours()
    }

    #[test]
    fn day_has_23_hours_when_daylight_saving_starts() {
        assert_eq!(
            count_hours(get_day_range("Europe/London", "2027-03-28")),
            23
        );
    }

    #[test]
    fn day_has_25_hours_when_daylight_saving_ends() {
        assert_eq!(
            count_hours(get_day_range("Europe/London", "2027-10-31")),
            25
        );
    }

    #[test]
    fn day_starts_at_one_when_midnight_is_skipped() {
        let start = get_day_range("Africa/Cairo", "2027-04-30").start;
        assert_eq!(
            Calendar::new("Africa/Cairo")
                .unwrap()
                .get_local_time(start)
                .hour(),
            1
        );
    }
}
