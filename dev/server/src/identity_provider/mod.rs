//! A stand-in for Google and Apple. It signs real ID tokens and publishes its keys over HTTP.

mod keys;
mod routes;

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use jsonwebtoken::{Algorithm, Header};
use miftah_server::auth::providers::models::IdentityProvider;
use miftah_server::auth::providers::settings::{
    APPLE_ISSUER, ClientSecret, ProviderEndpoints, ProviderSettings,
};
use miftah_server::infra::clock::Clock;
use miftah_server::infra::secrets::generate_token;
use serde_json::{Value, json};
use url::Url;

use self::keys::{APPLE_CLIENT_KEY, SIGNING_KEY};
pub use self::routes::relay_completion_to_preview;

const GOOGLE_CLIENT_SECRET: &str = "development-only-client-secret";
const APPLE_TEAM_ID: &str = "DEVTEAM000";
const ID_TOKEN_LIFETIME_SECONDS: i64 = 600;

#[derive(Clone)]
pub struct FakeIdentityProvider {
    clock: Arc<dyn Clock>,
    records: Arc<Mutex<Records>>,
}

#[derive(Default)]
struct Records {
    key_version: u32,
    key_request_count: usize,
    grants_by_code: HashMap<String, Grant>,
    subjects_by_refresh_token: HashMap<String, String>,
    revoked_subjects: Vec<String>,
}

struct Grant {
    claims: Value,
    redirect_uri: Option<String>,
}

impl FakeIdentityProvider {
    pub fn new(clock: Arc<dyn Clock>) -> Self {
        Self {
            clock,
            records: Arc::default(),
        }
    }

    /// Returns the settings of both providers, for `build_routes` served at `base_url`.
    pub fn build_settings(&self, base_url: &Url) -> Vec<ProviderSettings> {
        let apple_secret = ClientSecret::AppleKey {
            team_id: APPLE_TEAM_ID.into(),
            key_id: "DEVKEY0000".into(),
            private_key: APPLE_CLIENT_KEY.clone(),
        };
        let secrets = [
            (
                IdentityProvider::Google,
                ClientSecret::Fixed(GOOGLE_CLIENT_SECRET.into()),
            ),
            (IdentityProvider::Apple, apple_secret),
        ];
        let settings = secrets.map(|(provider, client_secret)| {
            let build_url = |name: &str| {
                let path = format!("/dev/identity/{provider}/{name}");
                base_url.join(&path).expect("path is valid")
            };
            ProviderSettings {
                provider,
                client_id: build_client_id(provider),
                client_secret,
                endpoints: ProviderEndpoints {
                    authorization_url: build_url("authorize"),
                    token_url: build_url("token"),
                    revocation_url: build_url("revoke"),
                    keys_url: build_url("keys"),
                },
            }
        });
        settings.into()
    }

    /// Returns the claims of a valid token for the user whose subject and email are `email`.
    pub fn build_claims(&self, provider: IdentityProvider, email: &str, nonce_hash: &str) -> Value {
        let (issuer, email_verified) = match provider {
            IdentityProvider::Google => ("https://accounts.google.com", json!(true)),
            IdentityProvider::Apple => (APPLE_ISSUER, json!("true")),
        };
        let issued_at = self.clock.get_current_time().as_second();
        json!({
            "iss": issuer, "aud": build_client_id(provider), "sub": email, "nonce": nonce_hash,
            "iat": issued_at, "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
            "email": email, "email_verified": email_verified,
        })
    }

    pub fn sign_id_token(&self, claims: &Value) -> String {
        let mut header = Header::new(Algorithm::RS256);
        header.kid = Some(self.get_key_id());
        jsonwebtoken::encode(&header, claims, &SIGNING_KEY).expect("claims are JSON")
    }

    /// Returns a single-use code that the client in `claims.aud` exchanges for tokens.
    pub fn issue_authorization_code(&self, claims: Value, redirect_uri: Option<String>) -> String {
        let code = generate_token();
        let grant = Grant {
            claims,
            redirect_uri,
        };
        let mut records = self.records.lock().unwrap();
        records.grants_by_code.insert(code.clone(), grant);
        code
    }

    /// Publishes the signing key under a new id, and withdraws the old id.
    pub fn rotate_key(&self) {
        self.records.lock().unwrap().key_version += 1;
    }

    pub fn get_key_request_count(&self) -> usize {
        self.records.lock().unwrap().key_request_count
    }

    pub fn list_refresh_tokens(&self) -> Vec<String> {
        let records = self.records.lock().unwrap();
        records.subjects_by_refresh_token.keys().cloned().collect()
    }

    pub fn list_revoked_subjects(&self) -> Vec<String> {
        self.records.lock().unwrap().revoked_subjects.clone()
    }

    fn get_key_id(&self) -> String {
        format!("key-{}", self.records.lock().unwrap().key_version)
    }
}

fn build_client_id(provider: IdentityProvider) -> String {
    format!("miftah-dev-{provider}")
}
