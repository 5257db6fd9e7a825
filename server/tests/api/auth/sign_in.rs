use futures_util::future::join_all;
use jiff::SignedDuration;
use miftah_dev::api_client::ApiResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{TEST_EMAIL, load_me, register_email, send_sign_in};
use crate::support::{ApiClient, TEST_PASSWORD, TestApp};

async fn send_registration(client: &ApiClient, email: &str) -> ApiResponse {
    let body = json!({ "email": email, "password": TEST_PASSWORD, "display_name": "Maha" });
    client.post("/auth/register", body).await
}

async fn register_100_accounts(client: &ApiClient) {
    for index in 0..100 {
        send_registration(client, &format!("user{index}@example.com"))
            .await
            .expect_ok();
    }
}

async fn fail_sign_ins(client: &ApiClient, email: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = send_sign_in(client, email, "wrong").await;
        response.expect_error(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn email_is_trimmed_and_case_insensitive(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, " Maha@Example.com ").await;

    let tokens = send_sign_in(&app.anonymous, "MAHA@example.com", TEST_PASSWORD)
        .await
        .expect_ok();

    assert_eq!(
        load_me(&app.anonymous.with_session(&tokens)).await["email"],
        TEST_EMAIL
    );
}

#[sqlx::test]
async fn register_rejects_email_that_has_an_account(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    send_registration(&app.anonymous, "MAHA@example.com")
        .await
        .expect_error(409, "email_taken");
}

#[sqlx::test]
async fn register_rejects_short_password(pool: PgPool) {
    let body = json!({ "email": TEST_EMAIL, "password": "1234567", "display_name": "Maha" });

    let response = TestApp::new(pool)
        .anonymous
        .post("/auth/register", body)
        .await;

    response.expect_field_error("password", "too_short");
}

#[sqlx::test]
async fn unknown_email_gets_the_same_refusal_as_wrong_password(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;

    let known = send_sign_in(&app.anonymous, TEST_EMAIL, "wrong").await;
    let unknown = send_sign_in(&app.anonymous, "nobody@example.com", "wrong").await;

    assert_eq!(
        known.expect_error(401, "invalid_credentials"),
        unknown.parse_json()
    );
}

#[sqlx::test]
async fn ten_failures_block_the_account_with_retry_after(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    fail_sign_ins(&app.anonymous, TEST_EMAIL, 10).await;

    let response = send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD).await;

    response.expect_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "900");
}

#[sqlx::test]
async fn block_ends_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    fail_sign_ins(&app.anonymous, TEST_EMAIL, 10).await;

    app.clock.advance_time(SignedDuration::from_mins(15));

    send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD)
        .await
        .expect_ok();
}

#[sqlx::test]
async fn successful_sign_ins_are_not_counted(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;

    for _ in 0..11 {
        send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD)
            .await
            .expect_ok();
    }
}

#[sqlx::test]
async fn parallel_failures_cannot_exceed_the_limit(pool: PgPool) {
    let app = TestApp::new(pool);

    let attempts = (0..14).map(|_| send_sign_in(&app.anonymous, TEST_EMAIL, "wrong"));
    let responses = join_all(attempts).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 401)
            .count(),
        10
    );
}

#[sqlx::test]
async fn registrations_are_limited_per_client_address(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| settings.trusted_proxy_count = 1);
    let client = app.anonymous.with_header("x-forwarded-for", "203.0.113.1");
    let other_client = app.anonymous.with_header("x-forwarded-for", "203.0.113.2");

    register_100_accounts(&client).await;

    send_registration(&client, TEST_EMAIL)
        .await
        .expect_error(429, "rate_limited");
    send_registration(&other_client, TEST_EMAIL)
        .await
        .expect_ok();
}

#[sqlx::test]
async fn registrations_from_loopback_are_not_limited(pool: PgPool) {
    let client = TestApp::new(pool).anonymous;

    register_100_accounts(&client).await;

    send_registration(&client, TEST_EMAIL).await.expect_ok();
}
