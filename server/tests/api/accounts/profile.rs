use miftah_dev::api_client::ApiResponse;
use miftah_server::auth::providers::models::IdentityProvider::Apple;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{
    ProviderTest, TEST_EMAIL, load_me, register_email, send_sign_in, verify_email,
};
use crate::support::{ApiClient, TEST_PASSWORD, TestApp};

const NEW_PASSWORD: &str = "a new password";

async fn change_password(user: &ApiClient, current_password: Option<&str>) -> ApiResponse {
    let body = json!({ "current_password": current_password, "new_password": NEW_PASSWORD });
    user.put("/me/password", body).await
}

#[sqlx::test]
async fn update_profile_trims_the_name(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;

    user.patch("/me", json!({ "display_name": " مها " }))
        .await
        .expect_ok();

    assert_eq!(load_me(&user).await["display_name"], "مها");
}

#[sqlx::test]
async fn update_profile_rejects_blank_name(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;

    let response = user.patch("/me", json!({ "display_name": " " })).await;

    response.expect_field_error("display_name", "required");
}

#[sqlx::test]
async fn emails_use_the_recipients_language(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Maha").await;
    user.patch("/me", json!({ "locale": "ar" }))
        .await
        .expect_ok();

    user.post("/me/email-verification/code", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        app.deliver_emails().await[0].subject,
        "تأكيد بريدك الإلكتروني"
    );
}

#[sqlx::test]
async fn emailed_code_verifies_the_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Maha").await;
    assert_eq!(load_me(&user).await["email_verified"], false);

    verify_email(&app, &user).await;

    assert_eq!(load_me(&user).await["email_verified"], true);
}

#[sqlx::test]
async fn wrong_code_does_not_verify_the_email(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;
    user.post("/me/email-verification/code", json!({}))
        .await
        .expect_ok();

    let response = user
        .post("/me/email-verification", json!({ "code": "1" }))
        .await;

    response.expect_error(409, "invalid_email_code");
}

#[sqlx::test]
async fn change_password_requires_the_current_one(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;

    for current_password in [None, Some("wrong")] {
        change_password(&user, current_password)
            .await
            .expect_error(409, "wrong_password");
    }
}

#[sqlx::test]
async fn change_password_revokes_only_the_other_sessions(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = register_email(&app, TEST_EMAIL).await;
    let tokens = send_sign_in(&app.anonymous, TEST_EMAIL, TEST_PASSWORD)
        .await
        .expect_ok();

    change_password(&user, Some(TEST_PASSWORD))
        .await
        .expect_ok();

    user.get("/me").await.expect_ok();
    let other_device = app.anonymous.with_session(&tokens);
    other_device
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn provider_account_can_set_a_first_password(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let user = test.sign_in(Apple, TEST_EMAIL).await;

    change_password(&user, None).await.expect_ok();

    send_sign_in(&test.app.anonymous, TEST_EMAIL, NEW_PASSWORD)
        .await
        .expect_ok();
}
