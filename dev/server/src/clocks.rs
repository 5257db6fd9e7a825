use std::sync::{Arc, Mutex};

use axum::extract::{Request, State};
use axum::middleware::Next;
use axum::response::Response;
use axum::routing::post;
use axum::{Json, Router};
use jiff::{SignedDuration, Timestamp};
use miftah_server::infra::clock::{Clock, SystemClock};
use serde::Deserialize;

/// Shifts the clock for one request, which leaves parallel browser tests undisturbed.
const REQUEST_OFFSET_HEADER: &str = "x-dev-clock-offset-seconds";

tokio::task_local! {
    static REQUEST_OFFSET: SignedDuration;
}

/// Stands still until it is set.
pub struct FixedClock(Mutex<Timestamp>);

/// Runs with the system clock, at an offset.
pub struct OffsetClock {
    initial_offset: SignedDuration,
    added_offset: Mutex<SignedDuration>,
}

#[derive(Deserialize)]
struct ClockOffset {
    offset_seconds: i64,
}

impl FixedClock {
    pub fn new(time: Timestamp) -> Self {
        Self(Mutex::new(time))
    }

    pub fn set_time(&self, time: Timestamp) {
        *self.0.lock().unwrap() = time;
    }

    pub fn advance_time(&self, duration: SignedDuration) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for FixedClock {
    fn get_current_time(&self) -> Timestamp {
        *self.0.lock().unwrap()
    }
}

impl OffsetClock {
    pub fn new(start_time: Option<Timestamp>) -> Self {
        let system_time = SystemClock.get_current_time();
        let initial_offset = start_time
            .unwrap_or(system_time)
            .duration_since(system_time);
        Self {
            initial_offset,
            added_offset: Mutex::default(),
        }
    }
}

impl Clock for OffsetClock {
    fn get_current_time(&self) -> Timestamp {
        let request_offset = REQUEST_OFFSET.try_get().unwrap_or_default();
        let offset = self.initial_offset + *self.added_offset.lock().unwrap() + request_offset;
        SystemClock.get_current_time() + offset
    }
}

pub fn build_clock_routes(clock: Arc<OffsetClock>) -> Router {
    Router::new()
        .route("/dev/clock", post(set_clock_offset))
        .with_state(clock)
}

pub async fn apply_request_offset(request: Request, next: Next) -> Response {
    let header = request.headers().get(REQUEST_OFFSET_HEADER);
    let seconds = header
        .and_then(|value| value.to_str().ok()?.parse().ok())
        .unwrap_or_default();
    REQUEST_OFFSET
        .scope(SignedDuration::from_secs(seconds), next.run(request))
        .await
}

async fn set_clock_offset(
    State(clock): State<Arc<OffsetClock>>,
    Json(body): Json<ClockOffset>,
) -> Json<Timestamp> {
    *clock.added_offset.lock().unwrap() = SignedDuration::from_secs(body.offset_seconds);
    Json(clock.get_current_time())
}
