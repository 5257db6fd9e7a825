//! A sample Riyadh workshop with three months of history, created through the real API.

mod customers;
mod expenses;
mod fixtures;
mod schedule;
mod store;
mod team;
mod visit;

use axum::routing::get;
use axum::{Json, Router};
use jiff::{SignedDuration, Timestamp};

use crate::api_client::ApiClient;
use crate::clocks::FixedClock;
use schedule::{HISTORY_DAY_COUNT, SeedCalendar};

/// The notifications of this many final steps stay unread.
const UNREAD_STEP_COUNT: usize = 14;

/// Creates the workshop as it stands at `now`. `client` reads its time from `clock`.
pub async fn seed_workshop(client: &ApiClient, clock: &FixedClock, now: Timestamp) {
    let calendar = SeedCalendar::new(now);
    clock.set_time(calendar.get_time(-HISTORY_DAY_COUNT - 1, 9, 0));
    let team = team::create_team(client).await;
    let customers = customers::create_customers(&team).await;
    let mut visits = schedule::plan_visits(&calendar, &customers);
    let store = store::create_store(&team, &visits).await;

    let steps = schedule::list_steps_in_time_order(&visits);
    for (index, &(time, visit_index, step)) in steps.iter().enumerate() {
        clock.set_time(time);
        visits[visit_index].run_step(step, &team, &store).await;
        if steps.len() - index == UNREAD_STEP_COUNT {
            team.mark_notifications_read().await;
        }
    }
    expenses::create_expenses(&team, &store, &calendar, clock).await;

    clock.set_time(now - SignedDuration::from_mins(5));
    store::order_low_stock(&team, &store).await;
    customers::book_appointments(&team, &customers, &calendar).await;
    team::request_to_join(client, &team).await;
}

pub fn build_account_routes() -> Router {
    Router::new().route("/dev/accounts", get(async || Json(team::ACCOUNTS)))
}
