use std::sync::Arc;

use miftah_dev::api_client::ApiClient;
use miftah_dev::clocks::FixedClock;
use miftah_dev::stand_ins::StandIns;
use miftah_server::config::{DEFAULT_DATABASE_POOL_SIZE, Settings};
use miftah_server::infra::background_jobs::run_due_jobs;
use miftah_server::infra::mail::Email;
use miftah_server::state::AppState;
use object_store::memory::InMemory;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;
use uuid::Uuid;

/// 12:30 on a Sunday in Riyadh.
const START_TIME: &str = "2027-01-10T09:30:00Z";
pub const TEST_PASSWORD: &str = "correct horse";

#[derive(Clone)]
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<FixedClock>,
    pub stand_ins: Arc<StandIns>,
    /// A client that is not signed in.
    pub anonymous: ApiClient,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_settings(pool, |_| {})
    }

    /// Opens a pool of the production size, so that concurrent requests use separate connections.
    pub fn with_settings(pool: PgPool, configure: impl FnOnce(&mut Settings)) -> Self {
        let options = (*pool.connect_options())
            .clone()
            .options([("synchronous_commit", "off")]);
        let pool = PgPoolOptions::new()
            .max_connections(DEFAULT_DATABASE_POOL_SIZE)
            .connect_lazy_with(options);
        let public_url = "https://miftah.test".parse().unwrap();
        let stand_ins = Arc::new(StandIns::new(public_url, Arc::new(InMemory::new())));
        let mut settings = stand_ins.build_settings();
        configure(&mut settings);
        let clock = Arc::new(FixedClock::new(START_TIME.parse().unwrap()));
        let state = stand_ins.build_state(pool, settings, clock.clone());
        Self {
            anonymous: ApiClient::new(state.clone()),
            state,
            clock,
            stand_ins,
        }
    }

    pub fn set_time(&self, time: &str) {
        self.clock.set_time(time.parse().unwrap());
    }

    /// Registers a user with a unique email.
    pub async fn create_user(&self, display_name: &str) -> ApiClient {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        self.anonymous
            .register_user(&email, TEST_PASSWORD, display_name)
            .await
    }

    /// Runs the due background jobs and returns all emails sent so far, newest first.
    pub async fn deliver_emails(&self) -> Vec<Email> {
        run_due_jobs(&self.state).await.unwrap();
        self.stand_ins.mailer.list_emails()
    }
}
