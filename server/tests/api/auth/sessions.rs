use jiff::SignedDuration;
use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::{TEST_EMAIL, load_me, register_email, send_sign_in};
use crate::support::{TEST_PASSWORD, TestApp};

async fn start_session(pool: PgPool) -> (TestApp, Value) {
    let app = TestApp::new(pool);
    register_email(&app, TEST_EMAIL).await;
    let tokens = send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD)
        .await
        .expect_ok();
    (app, tokens)
}

async fn send_refresh(app: &TestApp, tokens: &Value) -> ApiResponse {
    let body = json!({ "refresh_token": tokens["refresh_token"] });
    app.anonymous.post("/auth/refresh", body).await
}

#[sqlx::test]
async fn access_token_expires_after_15_minutes(pool: PgPool) {
    let (app, tokens) = start_session(pool).await;
    let authorization = format!("Bearer {}", tokens["access_token"].as_str().unwrap());

    app.clock.advance_time(SignedDuration::from_mins(15));

    let client = app.anonymous.with_header("authorization", &authorization);
    client.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_rotates_the_token(pool: PgPool) {
    let (app, tokens) = start_session(pool).await;

    let rotated = send_refresh(&app, &tokens).await.expect_ok();

    assert_ne!(rotated["refresh_token"], tokens["refresh_token"]);
    assert_eq!(
        load_me(&app.anonymous.with_session(&rotated)).await["email"],
        TEST_EMAIL
    );
}

#[sqlx::test]
async fn previous_refresh_token_works_for_60_seconds(pool: PgPool) {
    let (app, tokens) = start_session(pool).await;
    send_refresh(&app, &tokens).await.expect_ok();

    app.clock.advance_time(SignedDuration::from_secs(60));

    send_refresh(&app, &tokens).await.expect_ok();
}

#[sqlx::test]
async fn later_reuse_of_a_refresh_token_revokes_the_session(pool: PgPool) {
    let (app, tokens) = start_session(pool).await;
    let rotated = send_refresh(&app, &tokens).await.expect_ok();
    app.clock.advance_time(SignedDuration::from_secs(61));

    send_refresh(&app, &tokens)
        .await
        .expect_error(401, "unauthorized");

    send_refresh(&app, &rotated)
        .await
        .expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn sign_out_revokes_the_access_token_at_once(pool: PgPool) {
    let (app, tokens) = start_session(pool).await;

    let body = json!({ "refresh_token": tokens["refresh_token"] });
    app.anonymous.post("/auth/logout", body).await.expect_ok();

    let client = app.anonymous.with_session(&tokens);
    client.get("/me").await.expect_error(401, "unauthorized");
}
