use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use jiff::SignedDuration;
use miftah_server::auth::providers::models::IdentityProvider::{Apple, Google};
use miftah_server::infra::cleanup::delete_expired_records;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::{ProviderTest, TEST_EMAIL};
use crate::support::{TestApp, list_field_values};

async fn expect_rejection(test: &ProviderTest, credential: &Value) {
    let response = test.send_credential(credential).await;
    response.expect_error(401, "invalid_id_token");
}

async fn expect_rejected_claims(pool: PgPool, overrides: Value) {
    let test = ProviderTest::start(pool).await;
    for provider in [Google, Apple] {
        let credential = test.build_credential(provider, TEST_EMAIL, overrides.clone());
        expect_rejection(&test, &credential).await;
    }
}

/// Returns `credential` with the JSON of its token's segment at `index` replaced.
fn replace_token_segment(mut credential: Value, index: usize, content: &Value) -> Value {
    let encoded = BASE64_URL_SAFE_NO_PAD.encode(content.to_string());
    let mut segments: Vec<&str> = credential["id_token"]
        .as_str()
        .unwrap()
        .split('.')
        .collect();
    segments[index] = &encoded;
    credential["id_token"] = segments.join(".").into();
    credential
}

#[sqlx::test]
async fn wrong_audience_is_rejected(pool: PgPool) {
    expect_rejected_claims(pool, json!({ "aud": "another-app" })).await;
}

#[sqlx::test]
async fn absent_audience_is_rejected(pool: PgPool) {
    expect_rejected_claims(pool, json!({ "aud": null })).await;
}

#[sqlx::test]
async fn wrong_issuer_is_rejected(pool: PgPool) {
    expect_rejected_claims(pool, json!({ "iss": "https://issuer.example" })).await;
}

#[sqlx::test]
async fn absent_issuer_is_rejected(pool: PgPool) {
    expect_rejected_claims(pool, json!({ "iss": null })).await;
}

#[sqlx::test]
async fn mismatched_nonce_is_rejected(pool: PgPool) {
    expect_rejected_claims(pool, json!({ "nonce": "another hash" })).await;
}

#[sqlx::test]
async fn expired_token_is_rejected(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let credential = test.build_credential(Google, TEST_EMAIL, json!({}));

    test.app.clock.advance_time(SignedDuration::from_mins(10));

    expect_rejection(&test, &credential).await;
}

#[sqlx::test]
async fn algorithm_none_is_rejected(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let (nonce, claims) = test.build_claims(Google, TEST_EMAIL, json!({}));
    let [header, payload] = [json!({ "alg": "none", "kid": "key-0" }), claims]
        .map(|segment| BASE64_URL_SAFE_NO_PAD.encode(segment.to_string()));

    let id_token = format!("{header}.{payload}.");

    expect_rejection(
        &test,
        &json!({ "provider": "google", "id_token": id_token, "nonce": nonce }),
    )
    .await;
}

#[sqlx::test]
async fn altered_claims_are_rejected(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let mut credential = test.build_credential(Google, TEST_EMAIL, json!({}));
    let (nonce, claims) = test.build_claims(Google, "other@gmail.com", json!({}));
    credential["nonce"] = nonce.into();

    expect_rejection(&test, &replace_token_segment(credential, 1, &claims)).await;
}

#[sqlx::test]
async fn used_nonce_is_rejected_also_after_cleanup(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let credential = test.build_credential(Google, TEST_EMAIL, json!({}));
    test.open_session(&credential).await;

    delete_expired_records(&test.app.state).await.unwrap();

    expect_rejection(&test, &credential).await;
}

#[sqlx::test]
async fn cleanup_deletes_the_nonce_of_an_expired_token(pool: PgPool) {
    let test = ProviderTest::start(pool.clone()).await;
    test.sign_in(Google, TEST_EMAIL).await;
    test.app.clock.advance_time(SignedDuration::from_mins(10));

    delete_expired_records(&test.app.state).await.unwrap();

    let nonces = sqlx::query("SELECT FROM used_nonces").fetch_all(&pool);
    assert!(nonces.await.unwrap().is_empty());
}

#[sqlx::test]
async fn google_issuer_is_accepted_without_scheme(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let credential =
        test.build_credential(Google, TEST_EMAIL, json!({ "iss": "accounts.google.com" }));

    test.send_credential(&credential).await.expect_ok();
}

#[sqlx::test]
async fn keys_are_downloaded_once_for_several_sign_ins(pool: PgPool) {
    let test = ProviderTest::start(pool).await;

    test.sign_in(Google, TEST_EMAIL).await;
    test.sign_in(Google, TEST_EMAIL).await;

    assert_eq!(test.fake.get_key_request_count(), 1);
}

#[sqlx::test]
async fn rotated_key_is_downloaded(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    test.sign_in(Google, TEST_EMAIL).await;
    test.app.clock.advance_time(SignedDuration::from_mins(1));

    test.fake.rotate_key();
    test.sign_in(Google, TEST_EMAIL).await;

    assert_eq!(test.fake.get_key_request_count(), 2);
}

#[sqlx::test]
async fn configured_providers_are_listed(pool: PgPool) {
    let test = ProviderTest::start(pool).await;

    let providers = test.app.anonymous.get("/auth/providers").await.expect_ok();

    assert_eq!(
        list_field_values(&providers, "provider"),
        ["google", "apple"]
    );
}

#[sqlx::test]
async fn unconfigured_provider_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = app
        .anonymous
        .post("/auth/google", json!({ "id_token": "a", "nonce": "b" }))
        .await;

    response.expect_error(404, "not_found");
}
