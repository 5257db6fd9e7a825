use std::sync::Arc;

use derive_more::Deref;
use object_store::ObjectStore;
use sqlx::PgPool;

use crate::auth::access_tokens::AccessTokenKeys;
use crate::auth::providers::client::ProviderConnections;
use crate::config::Settings;
use crate::infra::clock::Clock;
use crate::infra::encryption::Cipher;
use crate::infra::mail::Mailer;
use crate::media::signing::MediaSigner;

/// The dependencies that an entry point hands in.
pub struct Services {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub media_store: Arc<dyn ObjectStore>,
}

#[derive(Clone, Deref)]
#[deref(forward)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub pool: PgPool,
    pub settings: Settings,
    pub services: Services,
    pub access_token_keys: AccessTokenKeys,
    pub cipher: Cipher,
    pub media_signer: MediaSigner,
    pub provider_connections: ProviderConnections,
}

impl AppState {
    pub fn new(pool: PgPool, settings: Settings, services: Services) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            access_token_keys: AccessTokenKeys::new(&settings.jwt_secret)?,
            cipher: Cipher::new(&settings.jwt_secret)?,
            media_signer: MediaSigner::new(&settings.jwt_secret),
            provider_connections: ProviderConnections::default(),
            pool,
            settings,
            services,
        })))
    }

    pub fn get_current_time(&self) -> jiff_sqlx::Timestamp {
        self.services.clock.get_current_time().into()
    }
}
