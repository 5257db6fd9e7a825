//! The HTTP calls to a provider.

use std::time::Duration;

use anyhow::{Context, ensure};
use jsonwebtoken::DecodingKey;
use serde::Deserialize;
use tokio::sync::OnceCell;
use url::Url;

use super::key_cache::KeyCache;
use super::models::IdentityProvider;
use super::settings::ProviderSettings;
use crate::http::{ApiResult, OrNotFound};
use crate::state::AppState;

/// Leaves room for a second call within the app's 15-second timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(6);

/// What outlives a request: the connection pool and each provider's keys.
#[derive(Default)]
pub struct ProviderConnections {
    http_client: OnceCell<reqwest::Client>,
    google_keys: KeyCache,
    apple_keys: KeyCache,
}

pub struct ProviderClient<'a> {
    pub state: &'a AppState,
    pub settings: &'a ProviderSettings,
}

#[derive(Deserialize)]
pub struct ProviderTokens {
    pub id_token: String,
    pub refresh_token: Option<String>,
}

impl<'a> ProviderClient<'a> {
    /// Refuses with 404 if `provider` is not configured.
    pub fn new(state: &'a AppState, provider: IdentityProvider) -> ApiResult<Self> {
        let mut providers = state.settings.identity_providers.iter();
        let settings = providers
            .find(|settings| settings.provider == provider)
            .or_not_found("identity provider")?;
        Ok(Self { state, settings })
    }

    pub fn build_authorization_url(&self) -> String {
        let provider_parameters = match self.settings.provider {
            IdentityProvider::Google => [
                ("scope", "openid email profile"),
                ("prompt", "select_account"),
            ],
            IdentityProvider::Apple => [("scope", "name email"), ("response_mode", "form_post")],
        };
        let mut url = self.settings.endpoints.authorization_url.clone();
        url.query_pairs_mut()
            .append_pair("client_id", &self.settings.client_id)
            .append_pair("redirect_uri", &self.build_callback_url())
            .append_pair("response_type", "code")
            .extend_pairs(provider_parameters);
        // Apple documents only percent-encoding for the space between scopes.
        url.as_str().replace('+', "%20")
    }

    /// Redeems a `code` issued to `client_id`. Only the browser flow's has a redirect URI.
    pub async fn exchange_code(
        &self,
        client_id: &str,
        code: &str,
    ) -> anyhow::Result<ProviderTokens> {
        let callback_url = self.build_callback_url();
        let mut form = vec![("grant_type", "authorization_code"), ("code", code)];
        if client_id == self.settings.client_id {
            form.push(("redirect_uri", &callback_url));
        }
        let url = &self.settings.endpoints.token_url;
        Ok(self.post_form(url, client_id, &form).await?.json().await?)
    }

    pub async fn revoke_token(&self, client_id: &str, refresh_token: &str) -> anyhow::Result<()> {
        let form = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        let url = &self.settings.endpoints.revocation_url;
        self.post_form(url, client_id, &form).await?;
        Ok(())
    }

    pub async fn find_key(&self, key_id: &str) -> anyhow::Result<Option<DecodingKey>> {
        let connections = &self.state.provider_connections;
        let cache = match self.settings.provider {
            IdentityProvider::Google => &connections.google_keys,
            IdentityProvider::Apple => &connections.apple_keys,
        };
        let download_keys = async {
            let url = self.settings.endpoints.keys_url.clone();
            let response = self.get_http_client().await?.get(url).send().await?;
            Ok(response.error_for_status()?.json().await?)
        };
        let now = self.state.get_current_time().to_jiff();
        cache.find_key(key_id, now, download_keys).await
    }

    fn build_callback_url(&self) -> String {
        let path = format!("/auth/{}/callback", self.settings.provider);
        self.state.settings.build_public_url(&path)
    }

    async fn post_form(
        &self,
        url: &Url,
        client_id: &str,
        fields: &[(&str, &str)],
    ) -> anyhow::Result<reqwest::Response> {
        let now = self.state.get_current_time();
        let client_secret = self.settings.client_secret.build_secret(client_id, now)?;
        let credentials = [("client_id", client_id), ("client_secret", &client_secret)];
        let request = self.get_http_client().await?.post(url.clone());
        let response = request
            .form(&[&credentials, fields].concat())
            .send()
            .await?;
        let status = response.status();
        ensure!(
            status.is_success(),
            "POST {url} returned {status}: {}",
            response.text().await?
        );
        Ok(response)
    }

    /// Builds the client at first use, since that loads the system's root certificates.
    async fn get_http_client(&self) -> anyhow::Result<&reqwest::Client> {
        let build_client = async || reqwest::Client::builder().timeout(REQUEST_TIMEOUT).build();
        let http_client = &self.state.provider_connections.http_client;
        http_client
            .get_or_try_init(build_client)
            .await
            .context("cannot build the HTTP client")
    }
}
