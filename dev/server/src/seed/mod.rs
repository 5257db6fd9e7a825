//! Sample data, created through the real API.

mod team;

use axum::routing::get;
use axum::{Json, Router};
use jiff::Timestamp;

use crate::api_client::ApiClient;
use crate::clocks::FixedClock;

/// Creates the sample workshop. `client` reads its time from `clock`.
pub async fn seed_workshop(client: &ApiClient, clock: &FixedClock, now: Timestamp) {
    clock.set_time(now);
    team::create_team(client).await;
}

pub fn build_account_routes() -> Router {
    Router::new().route("/dev/accounts", get(async || Json(team::ACCOUNTS)))
}
