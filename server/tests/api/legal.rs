use miftah_dev::api_client::ApiResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{TEST_EMAIL, read_emailed_code, register_email};
use crate::support::{ApiClient, TestApp};

async fn submit_form(app: &TestApp, form: &str) -> ApiResponse {
    app.anonymous.post_form("/account-deletion", form).await
}

/// Registers a user, passes the first step, and returns the second step's form.
async fn request_deletion(app: &TestApp) -> (ApiClient, String) {
    let user = register_email(app, TEST_EMAIL).await;
    submit_form(app, &format!("email={TEST_EMAIL}")).await;
    (
        user,
        format!("email={TEST_EMAIL}&code={}", read_emailed_code(app).await),
    )
}

#[sqlx::test]
async fn pages_follow_the_browsers_language(pool: PgPool) {
    let client = TestApp::new(pool)
        .anonymous
        .with_header("accept-language", "ar-SA,en;q=0.8");

    for path in ["/privacy", "/account-deletion"] {
        assert!(
            client
                .get(path)
                .await
                .get_text()
                .contains(r#"<html lang="ar" dir="rtl">"#)
        );
    }
}

#[sqlx::test]
async fn lang_parameter_overrides_the_browsers_language(pool: PgPool) {
    let client = TestApp::new(pool)
        .anonymous
        .with_header("accept-language", "ar");

    let page = client.get("/privacy?lang=en").await;

    assert!(page.get_text().contains("<h1>Privacy policy</h1>"));
}

#[sqlx::test]
async fn privacy_page_shows_the_configured_contact(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| {
        settings.privacy_contact_email = Some("privacy@miftah.test".into());
    });

    let page = app.anonymous.get("/privacy").await;

    assert!(page.get_text().contains("mailto:privacy@miftah.test"));
}

#[sqlx::test]
async fn emailed_code_deletes_the_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let (user, form) = request_deletion(&app).await;

    let page = submit_form(&app, &form).await;

    assert!(page.get_text().contains("Your account is deleted"));
    user.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn wrong_code_keeps_the_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let (user, _) = request_deletion(&app).await;

    let page = submit_form(&app, &format!("email={TEST_EMAIL}&code=1")).await;

    assert!(page.get_text().contains("That code is wrong"));
    user.get("/me").await.expect_ok();
}

#[sqlx::test]
async fn last_owner_has_to_agree_to_close_the_workshop(pool: PgPool) {
    let app = TestApp::new(pool);
    let (user, form) = request_deletion(&app).await;
    user.post("/workshops", json!({ "name": "Al Noor", "country": "SA" }))
        .await
        .expect_ok();

    let refusal = submit_form(&app, &form).await;
    let success = submit_form(&app, &format!("{form}&close_workshops=true")).await;

    assert_eq!(
        (refusal.status.as_u16(), success.status.as_u16()),
        (409, 200)
    );
}

#[sqlx::test]
async fn invalid_email_is_shown_again_as_text(pool: PgPool) {
    let page = submit_form(&TestApp::new(pool), r#"email="><b>x"#).await;

    assert_eq!(page.status, 422);
    assert!(
        page.get_text()
            .contains(r#"value="&#34;&#62;&#60;b&#62;x""#)
    );
}
