use miftah_dev::api_client::ApiResponse;
use miftah_server::auth::providers::models::IdentityProvider::{self, Apple, Google};
use miftah_server::infra::background_jobs::run_due_jobs;
use serde_json::{Value, json};
use sqlx::PgPool;
use url::form_urlencoded;

use crate::support::accounts::{ProviderTest, TEST_EMAIL, load_me};
use crate::support::{ApiClient, TestApp};

/// Returns a raw nonce and the code that the provider hands to the callback.
fn authorize_in_browser(test: &ProviderTest, provider: IdentityProvider) -> (String, String) {
    let (nonce, claims) = test.build_claims(provider, TEST_EMAIL, json!({}));
    let redirect_uri = format!("https://miftah.test/auth/{provider}/callback");
    (
        nonce,
        test.fake
            .issue_authorization_code(claims, Some(redirect_uri)),
    )
}

async fn post_apple_callback(test: &ProviderTest, form: String) -> ApiResponse {
    test.app
        .anonymous
        .post_form("/auth/apple/callback", &form)
        .await
}

fn read_fragment(response: &ApiResponse) -> Value {
    let location = response.headers["location"].to_str().unwrap();
    let fragment = location
        .strip_prefix("https://miftah.test/auth/complete#")
        .unwrap();
    form_urlencoded::parse(fragment.as_bytes())
        .into_owned()
        .collect()
}

async fn complete_sign_in(
    test: &ProviderTest,
    provider: IdentityProvider,
    nonce: &str,
    response: &ApiResponse,
) -> ApiClient {
    let mut credential = read_fragment(response);
    credential["provider"] = json!(provider);
    credential["nonce"] = nonce.into();
    test.open_session(&credential).await
}

async fn expect_revocation_at_deletion(test: &ProviderTest, user: &ApiClient) {
    user.post("/me/deletion", json!({})).await.expect_ok();
    run_due_jobs(&test.app.state).await.unwrap();
    assert_eq!(test.fake.list_revoked_subjects(), [TEST_EMAIL]);
}

#[sqlx::test]
async fn google_callback_returns_state_and_a_usable_token(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let (nonce, code) = authorize_in_browser(&test, Google);

    let response = test
        .app
        .anonymous
        .get(format!("/auth/google/callback?state=abc&code={code}"))
        .await;

    assert_eq!(read_fragment(&response)["state"], "abc");
    let user = complete_sign_in(&test, Google, &nonce, &response).await;
    assert_eq!(load_me(&user).await["email"], TEST_EMAIL);
}

#[sqlx::test]
async fn apple_callback_passes_on_the_name(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let (nonce, code) = authorize_in_browser(&test, Apple);
    let user_json = json!({ "name": { "firstName": "Maha", "lastName": "Saad" } });

    let response = post_apple_callback(&test, format!("code={code}&user={user_json}")).await;

    let user = complete_sign_in(&test, Apple, &nonce, &response).await;
    assert_eq!(load_me(&user).await["display_name"], "Maha Saad");
}

#[sqlx::test]
async fn cancellation_returns_to_the_app(pool: PgPool) {
    let test = ProviderTest::start(pool).await;

    let response = post_apple_callback(&test, "error=user_cancelled_authorize".into()).await;

    assert_eq!(read_fragment(&response)["error"], "cancelled");
}

#[sqlx::test]
async fn unknown_code_returns_a_failure_to_the_app(pool: PgPool) {
    let test = ProviderTest::start(pool).await;

    let response = test
        .app
        .anonymous
        .get("/auth/google/callback?code=unknown")
        .await;

    assert_eq!(read_fragment(&response)["error"], "failed");
}

#[sqlx::test]
async fn deletion_revokes_the_apple_token_of_a_browser_sign_in(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let (nonce, code) = authorize_in_browser(&test, Apple);
    let response = post_apple_callback(&test, format!("code={code}")).await;

    let user = complete_sign_in(&test, Apple, &nonce, &response).await;

    expect_revocation_at_deletion(&test, &user).await;
}

#[sqlx::test]
async fn deletion_revokes_the_apple_token_of_a_native_sign_in(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let (nonce, claims) = test.build_claims(Apple, TEST_EMAIL, json!({ "aud": "app.miftah" }));
    let credential = json!({
        "provider": "apple", "nonce": nonce, "id_token": test.fake.sign_id_token(&claims),
        "authorization_code": test.fake.issue_authorization_code(claims, None),
    });

    let user = test.open_session(&credential).await;

    expect_revocation_at_deletion(&test, &user).await;
}

#[sqlx::test]
async fn native_sign_in_succeeds_when_the_code_exchange_fails(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let mut credential = test.build_credential(Apple, TEST_EMAIL, json!({ "aud": "app.miftah" }));
    credential["authorization_code"] = "unknown".into();

    test.send_credential(&credential).await.expect_ok();
}

#[sqlx::test]
async fn completion_page_hands_the_link_to_the_app(pool: PgPool) {
    let page = TestApp::new(pool).anonymous.get("/auth/complete").await;

    assert!(page.get_text().contains("package=app.miftah"));
}

#[sqlx::test]
async fn apple_token_is_not_stored_as_plaintext(pool: PgPool) {
    let test = ProviderTest::start(pool.clone()).await;
    let (_, code) = authorize_in_browser(&test, Apple);

    post_apple_callback(&test, format!("code={code}")).await;

    let query = sqlx::query_scalar("SELECT encrypted_token FROM apple_refresh_tokens");
    let stored_token: Vec<u8> = query.fetch_one(&pool).await.unwrap();
    let issued_token = &test.fake.list_refresh_tokens()[0];
    assert!(!String::from_utf8_lossy(&stored_token).contains(issued_token));
}
