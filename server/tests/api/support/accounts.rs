//! Builders of accounts, emailed codes and provider sign-ins.

use std::sync::Arc;

use miftah_dev::api_client::ApiResponse;
use miftah_dev::identity_provider::FakeIdentityProvider;
use miftah_server::auth::providers::models::IdentityProvider;
use miftah_server::infra::secrets::{generate_token, hash_token};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::net::TcpListener;

use super::{ApiClient, TEST_PASSWORD, TestApp};

pub const TEST_EMAIL: &str = "maha@example.com";

pub async fn register_email(app: &TestApp, email: &str) -> ApiClient {
    app.anonymous
        .register_user(email, TEST_PASSWORD, "Maha")
        .await
}

pub async fn send_sign_in(client: &ApiClient, email: &str, password: &str) -> ApiResponse {
    let credentials = json!({ "email": email, "password": password });
    client.post("/auth/login", credentials).await
}

pub async fn load_me(client: &ApiClient) -> Value {
    client.get("/me").await.expect_ok()
}

/// Returns the 8-digit code in the newest email.
pub async fn read_emailed_code(app: &TestApp) -> String {
    let emails = app.deliver_emails().await;
    let mut lines = emails[0].text.lines();
    let code = lines.find(|line| line.len() == 8 && line.parse::<u32>().is_ok());
    code.unwrap().to_owned()
}

pub async fn verify_email(app: &TestApp, user: &ApiClient) {
    user.post("/me/email-verification/code", json!({}))
        .await
        .expect_ok();
    let body = json!({ "code": read_emailed_code(app).await });
    user.post("/me/email-verification", body).await.expect_ok();
}

/// An app whose Google and Apple are a `FakeIdentityProvider` on a loopback port.
pub struct ProviderTest {
    pub app: TestApp,
    pub fake: FakeIdentityProvider,
}

impl ProviderTest {
    pub async fn start(pool: PgPool) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut app = TestApp::new(pool);
        let fake = FakeIdentityProvider::new(Arc::clone(&app.clock) as _);
        tokio::spawn(axum::serve(listener, fake.build_routes()).into_future());

        let mut settings = app.stand_ins.build_settings();
        settings.identity_providers = fake.build_settings(&base_url.parse().unwrap());
        let pool = app.state.pool.clone();
        app.state = app.stand_ins.build_state(pool, settings, app.clock.clone());
        app.anonymous = ApiClient::new(app.state.clone());
        Self { app, fake }
    }

    /// Returns a raw nonce and the claims that carry its hash. A null override removes a claim.
    pub fn build_claims(
        &self,
        provider: IdentityProvider,
        email: &str,
        overrides: Value,
    ) -> (String, Value) {
        let nonce = generate_token();
        let mut claims = self
            .fake
            .build_claims(provider, email, &hex::encode(hash_token(&nonce)));
        let claim_map = claims.as_object_mut().unwrap();
        claim_map.extend(overrides.as_object().unwrap().clone());
        claim_map.retain(|_, value| !value.is_null());
        (nonce, claims)
    }

    /// Builds the body that the app posts after the provider has signed `email` in.
    pub fn build_credential(
        &self,
        provider: IdentityProvider,
        email: &str,
        overrides: Value,
    ) -> Value {
        let (nonce, claims) = self.build_claims(provider, email, overrides);
        json!({ "provider": provider, "id_token": self.fake.sign_id_token(&claims), "nonce": nonce })
    }

    pub async fn send_credential(&self, credential: &Value) -> ApiResponse {
        let path = format!("/auth/{}", credential["provider"].as_str().unwrap());
        self.app.anonymous.post(path, credential.clone()).await
    }

    pub async fn open_session(&self, credential: &Value) -> ApiClient {
        let tokens = self.send_credential(credential).await.expect_ok();
        self.app.anonymous.with_session(&tokens)
    }

    pub async fn sign_in(&self, provider: IdentityProvider, email: &str) -> ApiClient {
        self.open_session(&self.build_credential(provider, email, json!({})))
            .await
    }
}
