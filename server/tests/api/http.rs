//! Behaviour that all operations share.

use axum::http::Method;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, create_test_workshop, list_field_values};

#[sqlx::test]
async fn health_reports_reachable_database(pool: PgPool) {
    let response = TestApp::new(pool).anonymous.get("/health").await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn health_reports_closed_database(pool: PgPool) {
    let app = TestApp::new(pool);
    app.state.pool.close().await;

    assert!(app.anonymous.get("/health").await.status.is_server_error());
}

#[sqlx::test]
async fn unknown_route_returns_error_body(pool: PgPool) {
    TestApp::new(pool)
        .anonymous
        .get("/nowhere")
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn missing_field_is_named(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    workshop
        .owner
        .post("/customers", json!({}))
        .await
        .expect_field_error("name", "required");
}

#[sqlx::test]
async fn field_error_omits_rejected_value(pool: PgPool) {
    let body = json!({ "email": "a@example.com", "password": "s3cret", "display_name": "A" });

    let response = TestApp::new(pool)
        .anonymous
        .post("/auth/register", body)
        .await;

    response.expect_field_error("password", "too_short");
    assert!(!response.get_text().contains("s3cret"));
}

#[sqlx::test]
async fn malformed_json_is_rejected(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner.send_request(Method::POST, "/customers", "application/json", "{".into());

    response.await.expect_error(422, "validation_failed");
}

#[sqlx::test]
async fn json_body_above_one_mebibyte_is_rejected_with_the_limit(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .post("/customers", json!({ "name": "x".repeat(1 << 20) }))
        .await;

    assert_eq!(
        response.expect_error(413, "payload_too_large")["params"]["max_mib"],
        "1"
    );
}

#[sqlx::test]
async fn malformed_cursor_is_rejected(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    workshop
        .owner
        .get("/customers?cursor=abc")
        .await
        .expect_field_error("cursor", "invalid_value");
}

#[sqlx::test]
async fn concurrent_requests_with_one_idempotency_key_share_one_result(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let client = workshop.owner.with_header("idempotency-key", "key-1");

    let responses =
        join_all((0..5).map(|_| client.post("/customers", json!({ "name": "Maha" })))).await;

    let stored_ids = list_field_values(&client.get("/customers").await.expect_ok(), "id");
    for response in responses {
        assert_eq!(stored_ids, [response.expect_ok()["id"].clone()]);
    }
}

#[sqlx::test]
async fn idempotency_key_with_another_body_is_rejected(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let client = workshop.owner.with_header("idempotency-key", "key-1");
    client
        .post("/customers", json!({ "name": "Maha" }))
        .await
        .expect_ok();

    let response = client.post("/customers", json!({ "name": "Omar" })).await;

    response.expect_error(409, "idempotency_key_reused");
}
