//! Builds the server's state with stand-ins for the outside services.

use std::sync::Arc;

use miftah_server::config::Settings;
use miftah_server::infra::clock::Clock;
use miftah_server::state::{AppState, Services};
use object_store::ObjectStore;
use sqlx::PgPool;
use url::Url;

use crate::mailbox::InMemoryMailer;

const JWT_SECRET: &str = "development-only-secret-never-used-in-production";

pub struct StandIns {
    pub mailer: Arc<InMemoryMailer>,
    pub media_store: Arc<dyn ObjectStore>,
    public_url: Url,
}

impl StandIns {
    pub fn new(public_url: Url, media_store: Arc<dyn ObjectStore>) -> Self {
        Self {
            mailer: Arc::default(),
            media_store,
            public_url,
        }
    }

    pub fn build_settings(&self) -> Settings {
        Settings::new(JWT_SECRET.to_owned(), self.public_url.clone())
    }

    pub fn build_state(&self, pool: PgPool, settings: Settings, clock: Arc<dyn Clock>) -> AppState {
        let services = Services {
            clock,
            mailer: self.mailer.clone(),
            media_store: self.media_store.clone(),
        };
        AppState::new(pool, settings, services).expect("development settings are valid")
    }
}
