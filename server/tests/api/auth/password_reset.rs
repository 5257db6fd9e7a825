use jiff::SignedDuration;
use miftah_dev::api_client::ApiResponse;
use miftah_server::infra::cleanup::delete_expired_records;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{
    TEST_EMAIL, read_emailed_code, register_email, send_sign_in, verify_email,
};
use crate::support::{ApiClient, TEST_PASSWORD, TestApp};

const NEW_PASSWORD: &str = "a new password";

async fn request_code(client: &ApiClient, email: &str) -> ApiResponse {
    client
        .post("/auth/password-reset/code", json!({ "email": email }))
        .await
}

/// Registers `TEST_EMAIL` and returns its reset code.
async fn start_reset(pool: PgPool) -> (TestApp, String) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();
    let code = read_emailed_code(&app).await;
    (app, code)
}

async fn send_reset(app: &TestApp, code: &str) -> ApiResponse {
    let body = json!({ "email": TEST_EMAIL, "code": code, "password": NEW_PASSWORD });
    app.anonymous.post("/auth/password-reset", body).await
}

async fn send_wrong_codes(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        send_reset(app, "1")
            .await
            .expect_error(409, "invalid_email_code");
    }
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: PgPool) {
    let (app, code) = start_reset(pool).await;

    send_reset(&app, &code).await.expect_ok();

    send_sign_in(&app.anonymous, TEST_EMAIL, NEW_PASSWORD)
        .await
        .expect_ok();
    let response = send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD).await;
    response.expect_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn reset_revokes_the_sessions_of_a_verified_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = register_email(&app, TEST_EMAIL).await;
    verify_email(&app, &user).await;
    request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();

    send_reset(&app, &read_emailed_code(&app).await)
        .await
        .expect_ok();

    user.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn code_is_accepted_in_arabic_digits_with_spaces(pool: PgPool) {
    let (app, code) = start_reset(pool).await;
    let convert_digit = |digit: char| char::from_u32('٠' as u32 + digit.to_digit(10)?);
    let typed_code: String = code
        .chars()
        .filter_map(convert_digit)
        .flat_map(|digit| [digit, ' '])
        .collect();

    send_reset(&app, &typed_code).await.expect_ok();
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let (app, code) = start_reset(pool).await;
    send_reset(&app, &code).await.expect_ok();

    send_reset(&app, &code)
        .await
        .expect_error(409, "invalid_email_code");
}

#[sqlx::test]
async fn code_expires_after_15_minutes(pool: PgPool) {
    let (app, code) = start_reset(pool).await;

    app.clock.advance_time(SignedDuration::from_mins(15));

    send_reset(&app, &code)
        .await
        .expect_error(409, "invalid_email_code");
}

#[sqlx::test]
async fn verification_code_does_not_reset_the_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = register_email(&app, TEST_EMAIL).await;
    user.post("/me/email-verification/code", json!({}))
        .await
        .expect_ok();

    let response = send_reset(&app, &read_emailed_code(&app).await).await;

    response.expect_error(409, "invalid_email_code");
}

#[sqlx::test]
async fn five_wrong_codes_block_the_account(pool: PgPool) {
    let (app, code) = start_reset(pool).await;

    send_wrong_codes(&app, 5).await;

    send_reset(&app, &code)
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test]
async fn code_dies_after_five_tries_across_two_limit_windows(pool: PgPool) {
    let (app, _) = start_reset(pool).await;
    send_wrong_codes(&app, 1).await;
    app.clock.advance_time(SignedDuration::from_mins(55));
    request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();
    send_wrong_codes(&app, 4).await;
    app.clock.advance_time(SignedDuration::from_mins(5));
    send_wrong_codes(&app, 1).await;

    let response = send_reset(&app, &read_emailed_code(&app).await).await;

    response.expect_error(409, "invalid_email_code");
}

#[sqlx::test]
async fn unknown_email_succeeds_and_gets_no_mail(pool: PgPool) {
    let app = TestApp::new(pool);

    request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();

    assert!(app.deliver_emails().await.is_empty());
}

#[sqlx::test]
async fn email_with_a_line_break_is_rejected_without_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;

    let response = request_code(&app.anonymous, "maha@example.com\r\nBcc: other@example.com").await;

    response.expect_field_error("email", "invalid_email");
    assert!(app.deliver_emails().await.is_empty());
}

#[sqlx::test]
async fn sixth_code_request_in_an_hour_is_refused(pool: PgPool) {
    let (app, _) = start_reset(pool).await;
    for _ in 0..4 {
        request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();
    }

    request_code(&app.anonymous, TEST_EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test]
async fn address_limit_applies_per_client_behind_a_trusted_proxy(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| settings.trusted_proxy_count = 1);
    let client = app.anonymous.with_header("x-forwarded-for", "203.0.113.1");
    for index in 0..50 {
        request_code(&client, &format!("user{index}@example.com"))
            .await
            .expect_ok();
    }

    request_code(&client, TEST_EMAIL)
        .await
        .expect_error(429, "rate_limited");
    let other_client = app.anonymous.with_header("x-forwarded-for", "203.0.113.2");
    request_code(&other_client, TEST_EMAIL).await.expect_ok();
}

#[sqlx::test]
async fn request_succeeds_while_smtp_is_down_and_mail_is_retried(pool: PgPool) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    app.stand_ins.mailer.set_unavailable(true);
    request_code(&app.anonymous, TEST_EMAIL).await.expect_ok();
    assert!(app.deliver_emails().await.is_empty());

    app.stand_ins.mailer.set_unavailable(false);
    app.clock.advance_time(SignedDuration::from_mins(1));

    send_reset(&app, &read_emailed_code(&app).await)
        .await
        .expect_ok();
}

#[sqlx::test]
async fn cleanup_deletes_expired_code(pool: PgPool) {
    let (app, _) = start_reset(pool).await;
    app.clock.advance_time(SignedDuration::from_mins(15));

    delete_expired_records(&app.state).await.unwrap();

    let codes = sqlx::query("SELECT FROM email_codes").fetch_all(&app.state.pool);
    assert!(codes.await.unwrap().is_empty());
}
