//! Settings read from environment variables.

use std::fmt::Display;
use std::net::SocketAddr;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use url::Url;

use crate::auth::providers::settings::ProviderSettings;

pub const DEFAULT_DATABASE_POOL_SIZE: u32 = 12;
/// An import reports its progress on a second connection.
const MIN_DATABASE_POOL_SIZE: u32 = 2;
const DEFAULT_MEDIA_QUOTA_BYTES: i64 = 10 * 1024 * 1024 * 1024;
const MIN_JWT_SECRET_BYTES: usize = 32;

/// What the production binary needs to build its services.
pub struct Config {
    pub database_url: String,
    pub database_pool_size: u32,
    pub listen_address: SocketAddr,
    pub media_store_url: Url,
    pub smtp_url: String,
    pub mail_from: String,
    pub settings: Settings,
}

/// What request handlers read.
pub struct Settings {
    pub jwt_secret: String,
    pub public_url: Url,
    pub media_quota_bytes: i64,
    /// How many reverse proxies in front of the server append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub identity_providers: Vec<ProviderSettings>,
    pub apple_team_id: Option<String>,
    /// The SHA-256 fingerprints of the certificates that sign the Android app.
    pub android_certificate_fingerprints: Vec<String>,
    pub privacy_contact_email: Option<String>,
}

impl Config {
    pub fn read_from_environment() -> anyhow::Result<Self> {
        let database_pool_size =
            read_optional("DATABASE_POOL_SIZE")?.unwrap_or(DEFAULT_DATABASE_POOL_SIZE);
        ensure!(
            database_pool_size >= MIN_DATABASE_POOL_SIZE,
            "DATABASE_POOL_SIZE must be at least {MIN_DATABASE_POOL_SIZE}"
        );
        Ok(Self {
            database_url: read_required("DATABASE_URL")?,
            database_pool_size,
            listen_address: read_required("LISTEN_ADDRESS")?,
            media_store_url: read_required("MEDIA_STORE_URL")?,
            smtp_url: read_required("SMTP_URL")?,
            mail_from: read_required("MAIL_FROM")?,
            settings: Settings::read_from_environment()?,
        })
    }
}

impl Settings {
    /// Returns settings in which every optional value has its default.
    pub fn new(jwt_secret: String, public_url: Url) -> Self {
        Self {
            jwt_secret,
            public_url,
            media_quota_bytes: DEFAULT_MEDIA_QUOTA_BYTES,
            trusted_proxy_count: 0,
            identity_providers: Vec::new(),
            apple_team_id: None,
            android_certificate_fingerprints: Vec::new(),
            privacy_contact_email: None,
        }
    }

    fn read_from_environment() -> anyhow::Result<Self> {
        let mut settings = Self::new(read_required("JWT_SECRET")?, read_required("PUBLIC_URL")?);
        ensure!(
            settings.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes long"
        );
        if let Some(media_quota_bytes) = read_optional("MEDIA_QUOTA_BYTES")? {
            settings.media_quota_bytes = media_quota_bytes;
        }
        settings.trusted_proxy_count = read_optional("TRUSTED_PROXY_COUNT")?.unwrap_or_default();
        settings.identity_providers = ProviderSettings::read_from_environment()?;
        settings.apple_team_id = read_optional("APPLE_TEAM_ID")?;
        if let Some(list) = read_optional::<String>("ANDROID_CERTIFICATE_FINGERPRINTS")? {
            let fingerprints = list.split(',').map(|entry| entry.trim().to_uppercase());
            settings.android_certificate_fingerprints = fingerprints.collect();
        }
        settings.privacy_contact_email = read_optional("PRIVACY_CONTACT_EMAIL")?;
        Ok(settings)
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

pub fn read_required<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    read_optional(name)?.with_context(|| format!("environment variable {name} is required"))
}

pub fn read_optional<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Option<T>> {
    let value = std::env::var(name).ok().filter(|value| !value.is_empty());
    value
        .map(|value| value.parse())
        .transpose()
        .map_err(|error| anyhow!("environment variable {name} is invalid: {error}"))
}
