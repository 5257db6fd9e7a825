//! Each visit's check-in time and last step.

use jiff::civil::{Date, Weekday};
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp, ToSpan};

use super::customers::{FLEET_CUSTOMER_INDEX, SeededCustomer};
use super::fixtures::SERVICES;
use super::visit::{Step, Visit, VisitPlan};

pub const HISTORY_DAY_COUNT: i32 = 88;

/// Minutes from check-in to each step.
const STEP_DELAYS: [(Step, i64); 10] = [
    (Step::CheckIn, 0),
    (Step::Inspect, 15),
    (Step::SendEstimate, 30),
    (Step::Respond, 50),
    (Step::IssueParts, 60),
    (Step::StartWork, 70),
    (Step::FinishWork, 135),
    (Step::Invoice, 145),
    (Step::Pay, 160),
    (Step::HandOver, 165),
];

/// Today's visits: customer index, service index, minutes since check-in, last step.
const CURRENT_VISITS: [(usize, usize, i64, Step); 19] = [
    (6, 6, 365, Step::HandOver),
    (7, 0, 350, Step::HandOver),
    (2, 1, 320, Step::StartWork),
    (8, 4, 300, Step::HandOver),
    (9, 3, 270, Step::HandOver),
    (1, 2, 230, Step::Invoice),
    (10, 0, 215, Step::Pay),
    (11, 6, 200, Step::FinishWork),
    (3, 2, 150, Step::IssueParts),
    (12, 4, 112, Step::StartWork),
    (0, 1, 95, Step::SendEstimate),
    (5, 5, 75, Step::Respond),
    (13, 3, 68, Step::SendEstimate),
    (4, 0, 56, Step::Respond),
    (14, 6, 48, Step::SendEstimate),
    (15, 4, 35, Step::Inspect),
    (16, 2, 24, Step::Inspect),
    (17, 5, 14, Step::CheckIn),
    (18, 0, 6, Step::CheckIn),
];

pub struct SeedCalendar {
    now: Timestamp,
    time_zone: TimeZone,
}

impl SeedCalendar {
    pub fn new(now: Timestamp) -> Self {
        Self {
            now,
            time_zone: TimeZone::get("Asia/Riyadh").unwrap(),
        }
    }

    pub fn get_date(&self, day_offset: i32) -> Date {
        self.time_zone.to_datetime(self.now).date() + day_offset.days()
    }

    pub fn get_time(&self, day_offset: i32, hour: i8, minute: i8) -> Timestamp {
        self.time_zone
            .to_timestamp(self.get_date(day_offset).at(hour, minute, 0, 0))
            .unwrap()
    }
}

pub fn plan_visits(calendar: &SeedCalendar, customers: &[SeededCustomer]) -> Vec<Visit> {
    let mut plans = Vec::new();
    let mut add_plan =
        |customer_index: usize, service_index: usize, time, last_step, is_current| {
            let index = plans.len();
            plans.push(VisitPlan {
                index,
                customer: customers[customer_index].clone(),
                service: &SERVICES[service_index % SERVICES.len()],
                technician_index: usize::from(service_index >= 3),
                checked_in_at: time,
                last_step,
                is_current,
                is_on_credit: customer_index == FLEET_CUSTOMER_INDEX,
            });
        };

    let mut visit_count = 0;
    for day_offset in -HISTORY_DAY_COUNT..0 {
        let daily_count = match calendar.get_date(day_offset).weekday() {
            Weekday::Friday => 0,
            _ if day_offset > -8 => 3 + day_offset.rem_euclid(3),
            _ => 1 + day_offset.rem_euclid(3) / 2,
        };
        for slot in 0..daily_count as i8 {
            visit_count += 1;
            let is_fleet = slot == 0 && day_offset % 9 == 0 && day_offset > -45;
            let regular_index = visit_count * 5 % (customers.len() - 1);
            let customer_index = match is_fleet {
                true => FLEET_CUSTOMER_INDEX,
                false => regular_index + usize::from(regular_index >= FLEET_CUSTOMER_INDEX),
            };
            let time = calendar.get_time(day_offset, 8 + slot, 10 + slot * 7);
            add_plan(
                customer_index,
                visit_count * 3 % 7,
                time,
                Step::HandOver,
                false,
            );
        }
    }
    for (customer_index, service_index, minute_count, last_step) in CURRENT_VISITS {
        let time = calendar.now - SignedDuration::from_mins(minute_count);
        add_plan(customer_index, service_index, time, last_step, true);
    }
    plans.into_iter().map(Visit::new).collect()
}

/// Interleaves the visits' steps, so that order, invoice and receipt numbers rise with time.
pub fn list_steps_in_time_order(visits: &[Visit]) -> Vec<(Timestamp, usize, Step)> {
    let mut steps = Vec::new();
    for Visit { plan, .. } in visits {
        for (step, delay) in STEP_DELAYS
            .into_iter()
            .filter(|(step, _)| *step <= plan.last_step)
        {
            steps.push((
                plan.checked_in_at + SignedDuration::from_mins(delay),
                plan.index,
                step,
            ));
        }
    }
    steps.sort();
    steps
}
