use crate::support::TEST_PASSWORD;
use serde_json::json;
use sqlx::PgPool;

use crate::support::estimates::{create_sent_estimate, link_customer_account};
use crate::support::{ApiClient, TestApp, create_test_workshop};

const CUSTOMER_EMAIL: &str = "faisal@example.com";

async fn register_with_customer_email(app: &TestApp) -> ApiClient {
    app.anonymous
        .register_user(CUSTOMER_EMAIL, TEST_PASSWORD, "Faisal")
        .await
}

async fn register_verified_customer(app: &TestApp) -> ApiClient {
    let user = register_with_customer_email(app).await;
    let update = sqlx::query("UPDATE users SET email_verified_at = created_at WHERE email = $1");
    update
        .bind(CUSTOMER_EMAIL)
        .execute(&app.state.pool)
        .await
        .unwrap();
    user
}

#[sqlx::test]
async fn verified_customer_email_links_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let user = register_verified_customer(&workshop.app).await;

    assert_eq!(sent.open_link(&user).await, "customer");
}

#[sqlx::test]
async fn unverified_customer_email_grants_one_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let user = register_with_customer_email(&workshop.app).await;

    assert_eq!(sent.open_link(&user).await, "order");
}

#[sqlx::test]
async fn existing_customer_link_is_not_overwritten(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    link_customer_account(&workshop, &sent.order).await;
    let user = register_verified_customer(&workshop.app).await;

    assert_eq!(sent.open_link(&user).await, "order");
}

#[sqlx::test]
async fn staff_preview_links_nothing(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    assert_eq!(sent.open_link(&workshop.owner).await, "staff_preview");

    assert_eq!(
        workshop.owner.get("/me").await.expect_ok()["is_customer"],
        false
    );
}

#[sqlx::test]
async fn expired_link_grants_nothing(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    workshop.app.set_time("2027-02-01T09:30:00Z");
    let user = workshop.app.create_user("Stranger").await;

    let response = user.post(sent.build_token_path("/link"), json!({})).await;

    response.expect_error(410, "estimate_expired");
}
