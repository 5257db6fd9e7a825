use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{TEST_EMAIL, load_me, register_email, send_sign_in};
use crate::support::{ApiClient, TEST_PASSWORD, TestApp};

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
    let body =
        json!({ "email": "MAHA@example.com", "password": TEST_PASSWORD, "display_name": "M" });

    app.anonymous
        .post("/auth/register", body)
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
