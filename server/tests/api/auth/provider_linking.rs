use miftah_server::auth::providers::models::IdentityProvider::{Apple, Google};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::{
    ProviderTest, TEST_EMAIL, load_me, read_emailed_code, register_email, send_sign_in,
    verify_email,
};
use crate::support::{ApiClient, TEST_PASSWORD};

const GMAIL_ADDRESS: &str = "maha@gmail.com";
const RELAY_ADDRESS: &str = "x7k2@privaterelay.appleid.com";

/// Requests a code for `TEST_EMAIL` and repeats the sign-in with it.
async fn confirm_email(test: &ProviderTest, mut credential: Value) -> ApiClient {
    credential["email"] = TEST_EMAIL.into();
    let anonymous = &test.app.anonymous;
    anonymous
        .post("/auth/provider-email-code", credential.clone())
        .await
        .expect_ok();
    let code = read_emailed_code(&test.app).await;
    credential["email_confirmation"] = json!({ "email": TEST_EMAIL, "code": code });
    test.open_session(&credential).await
}

async fn register_verified_user(test: &ProviderTest) -> ApiClient {
    let user = register_email(&test.app, TEST_EMAIL).await;
    verify_email(&test.app, &user).await;
    user
}

#[sqlx::test]
async fn first_sign_in_creates_a_verified_account(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let credential = test.build_credential(Google, GMAIL_ADDRESS, json!({ "name": "Maha Q" }));

    let me = load_me(&test.open_session(&credential).await).await;

    assert_eq!(me["display_name"], "Maha Q");
    assert_eq!(me["email_verified"], true);
}

#[sqlx::test]
async fn one_email_has_one_account_across_providers(pool: PgPool) {
    let test = ProviderTest::start(pool).await;

    let google_user = test.sign_in(Google, GMAIL_ADDRESS).await;
    let apple_user = test.sign_in(Apple, GMAIL_ADDRESS).await;

    assert_eq!(
        load_me(&google_user).await["id"],
        load_me(&apple_user).await["id"]
    );
}

#[sqlx::test]
async fn subject_finds_the_account_after_its_email_changes(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    test.sign_in(Apple, TEST_EMAIL).await;

    let credential = test.build_credential(Apple, TEST_EMAIL, json!({ "email": RELAY_ADDRESS }));

    assert_eq!(
        load_me(&test.open_session(&credential).await).await["email"],
        TEST_EMAIL
    );
}

#[sqlx::test]
async fn vouched_sign_in_revokes_the_credentials_of_an_unverified_registration(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let registrant = register_email(&test.app, GMAIL_ADDRESS).await;
    let account_id = load_me(&registrant).await["id"].clone();

    let owner = test.sign_in(Google, GMAIL_ADDRESS).await;

    assert_eq!(load_me(&owner).await["id"], account_id);
    registrant
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    let response = send_sign_in(&test.app.anonymous, GMAIL_ADDRESS, TEST_PASSWORD).await;
    response.expect_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn vouched_sign_in_revokes_an_unproven_identity(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    test.sign_in(Google, TEST_EMAIL).await;

    let owner = test.sign_in(Apple, TEST_EMAIL).await;

    let methods = owner.get("/me/sign-in-methods").await.expect_ok();
    assert_eq!(methods["providers"], json!(["apple"]));
}

#[sqlx::test]
async fn workspace_sign_in_keeps_the_password_of_a_verified_account(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let user = register_verified_user(&test).await;

    let credential = test.build_credential(Google, TEST_EMAIL, json!({ "hd": "example.com" }));
    test.open_session(&credential).await;

    let methods = user.get("/me/sign-in-methods").await.expect_ok();
    assert_eq!(
        methods,
        json!({ "has_password": true, "providers": ["google"] })
    );
}

#[sqlx::test]
async fn unvouched_google_email_joins_an_account_only_with_a_code(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let user = register_verified_user(&test).await;
    let credential = test.build_credential(Google, TEST_EMAIL, json!({}));

    let refusal = test
        .send_credential(&credential)
        .await
        .expect_error(409, "email_confirmation_required");
    let confirmed_user = confirm_email(&test, credential).await;

    assert_eq!(refusal["params"]["email"], TEST_EMAIL);
    assert_eq!(
        load_me(&confirmed_user).await["id"],
        load_me(&user).await["id"]
    );
}

#[sqlx::test]
async fn unverified_apple_email_does_not_join_an_account(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    register_email(&test.app, TEST_EMAIL).await;

    for email_verified in [json!(false), json!("false")] {
        let credential = test.build_credential(
            Apple,
            TEST_EMAIL,
            json!({ "email_verified": email_verified }),
        );
        test.send_credential(&credential)
            .await
            .expect_error(409, "email_confirmation_required");
    }
}

#[sqlx::test]
async fn token_without_email_creates_an_account_only_with_a_code(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let credential = test.build_credential(Apple, RELAY_ADDRESS, json!({ "email": null }));

    test.send_credential(&credential)
        .await
        .expect_error(409, "email_confirmation_required");
    let user = confirm_email(&test, credential).await;

    assert_eq!(load_me(&user).await["email"], TEST_EMAIL);
}

#[sqlx::test]
async fn added_relay_identity_opens_the_same_account(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let user = register_verified_user(&test).await;

    let credential = test.build_credential(Apple, RELAY_ADDRESS, json!({}));
    user.post("/me/identities", credential).await.expect_ok();

    assert_eq!(
        load_me(&test.sign_in(Apple, RELAY_ADDRESS).await).await["email"],
        TEST_EMAIL
    );
}

#[sqlx::test]
async fn adding_a_provider_requires_a_verified_email(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    let user = register_email(&test.app, TEST_EMAIL).await;

    let credential = test.build_credential(Apple, RELAY_ADDRESS, json!({}));

    user.post("/me/identities", credential)
        .await
        .expect_error(409, "email_not_verified");
}

#[sqlx::test]
async fn identity_of_another_account_cannot_be_added(pool: PgPool) {
    let test = ProviderTest::start(pool).await;
    test.sign_in(Apple, RELAY_ADDRESS).await;
    let user = register_verified_user(&test).await;

    let credential = test.build_credential(Apple, RELAY_ADDRESS, json!({}));

    user.post("/me/identities", credential)
        .await
        .expect_error(409, "identity_taken");
}
