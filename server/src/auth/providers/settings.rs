//! The server's registration with each provider.

use anyhow::Context;
use jiff_sqlx::Timestamp;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;
use url::Url;

use super::models::IdentityProvider;
use crate::app_links::APP_ID;
use crate::config::{read_optional, read_required};

pub const APPLE_ISSUER: &str = "https://appleid.apple.com";
const GOOGLE_ISSUERS: [&str; 2] = ["https://accounts.google.com", "accounts.google.com"];
const APPLE_SECRET_LIFETIME_SECONDS: i64 = 5 * 60;

pub struct ProviderSettings {
    pub provider: IdentityProvider,
    /// The client of the browser flow: Google's web client id, or Apple's Services ID.
    pub client_id: String,
    pub client_secret: ClientSecret,
    pub endpoints: ProviderEndpoints,
}

pub struct ProviderEndpoints {
    pub authorization_url: Url,
    pub token_url: Url,
    pub revocation_url: Url,
    pub keys_url: Url,
}

pub enum ClientSecret {
    Fixed(String),
    /// Apple's client secret is a short-lived JWT that the server signs.
    AppleKey {
        team_id: String,
        key_id: String,
        private_key: EncodingKey,
    },
}

impl ProviderSettings {
    /// Returns each provider whose client id is set. Its other variables are then required.
    pub fn read_from_environment() -> anyhow::Result<Vec<Self>> {
        let google = read_optional("GOOGLE_CLIENT_ID")?.map(Self::read_google);
        let apple = read_optional("APPLE_SERVICES_ID")?.map(Self::read_apple);
        google.into_iter().chain(apple).collect()
    }

    pub fn list_issuers(&self) -> &'static [&'static str] {
        match self.provider {
            IdentityProvider::Google => &GOOGLE_ISSUERS,
            IdentityProvider::Apple => &[APPLE_ISSUER],
        }
    }

    pub fn list_audiences(&self) -> Vec<&str> {
        match self.provider {
            IdentityProvider::Google => vec![&self.client_id],
            IdentityProvider::Apple => vec![&self.client_id, APP_ID],
        }
    }

    fn read_google(client_id: String) -> anyhow::Result<Self> {
        Ok(Self {
            provider: IdentityProvider::Google,
            client_id,
            client_secret: ClientSecret::Fixed(read_required("GOOGLE_CLIENT_SECRET")?),
            endpoints: ProviderEndpoints {
                authorization_url: "https://accounts.google.com/o/oauth2/v2/auth".parse()?,
                token_url: "https://oauth2.googleapis.com/token".parse()?,
                revocation_url: "https://oauth2.googleapis.com/revoke".parse()?,
                keys_url: "https://www.googleapis.com/oauth2/v3/certs".parse()?,
            },
        })
    }

    fn read_apple(client_id: String) -> anyhow::Result<Self> {
        // Many hosts hold a variable on one line, with `\n` for each line break.
        let pem = read_required::<String>("APPLE_PRIVATE_KEY")?.replace("\\n", "\n");
        Ok(Self {
            provider: IdentityProvider::Apple,
            client_id,
            client_secret: ClientSecret::AppleKey {
                team_id: read_required("APPLE_TEAM_ID")?,
                key_id: read_required("APPLE_KEY_ID")?,
                private_key: EncodingKey::from_ec_pem(pem.as_bytes())
                    .context("APPLE_PRIVATE_KEY is not the content of a .p8 file")?,
            },
            endpoints: ProviderEndpoints {
                authorization_url: "https://appleid.apple.com/auth/authorize".parse()?,
                token_url: "https://appleid.apple.com/auth/token".parse()?,
                revocation_url: "https://appleid.apple.com/auth/revoke".parse()?,
                keys_url: "https://appleid.apple.com/auth/keys".parse()?,
            },
        })
    }
}

impl ClientSecret {
    pub fn build_secret(&self, client_id: &str, now: Timestamp) -> anyhow::Result<String> {
        match self {
            Self::Fixed(secret) => Ok(secret.clone()),
            Self::AppleKey {
                team_id,
                key_id,
                private_key,
            } => {
                let mut header = Header::new(Algorithm::ES256);
                header.kid = Some(key_id.clone());
                let issued_at = now.to_jiff().as_second();
                let claims = json!({
                    "iss": team_id, "aud": APPLE_ISSUER, "sub": client_id,
                    "iat": issued_at, "exp": issued_at + APPLE_SECRET_LIFETIME_SECONDS,
                });
                Ok(jsonwebtoken::encode(&header, &claims, private_key)?)
            }
        }
    }
}
