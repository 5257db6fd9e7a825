use miftah_dev::api_client::ApiResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::{TEST_EMAIL, load_me, register_email};
use crate::support::check_in::create_customer;
use crate::support::invoices::{create_test_invoice, get_invoice};
use crate::support::{ApiClient, TEST_PASSWORD, TestApp, create_test_workshop, get_id};

async fn delete_account(user: &ApiClient, closes_workshops: bool) -> ApiResponse {
    let body = json!({ "password": TEST_PASSWORD, "close_workshops": closes_workshops });
    user.post("/me/deletion", body).await
}

#[sqlx::test]
async fn deletion_requires_the_password(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;

    user.post("/me/deletion", json!({}))
        .await
        .expect_error(409, "wrong_password");
}

#[sqlx::test]
async fn deletion_ends_the_session(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Maha").await;

    delete_account(&user, false).await.expect_ok();

    user.get("/me").await.expect_error(401, "unauthorized");
}

#[sqlx::test]
async fn deleted_email_registers_as_a_new_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = register_email(&app, TEST_EMAIL).await;
    let deleted_id = get_id(&load_me(&user).await);
    delete_account(&user, false).await.expect_ok();

    let new_user = register_email(&app, TEST_EMAIL).await;

    assert_ne!(get_id(&load_me(&new_user).await), deleted_id);
}

#[sqlx::test]
async fn deleted_member_is_removed_and_anonymized(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("technician").await;

    delete_account(&member.client, false).await.expect_ok();

    let path = format!("/memberships/{}", member.membership_id);
    let membership = workshop.owner.get(path).await.expect_ok();
    assert_eq!(membership["status"], "removed");
    assert_eq!(membership["display_name"], "Deleted account");
    assert!(
        membership["email"]
            .as_str()
            .unwrap()
            .ends_with("@deleted.invalid")
    );
}

#[sqlx::test]
async fn invoice_outlives_the_account_that_issued_it(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let second_owner = workshop.add_member("owner").await;
    let invoice = create_test_invoice(&workshop.owner).await;

    delete_account(&workshop.owner, false).await.expect_ok();

    assert_eq!(
        get_invoice(&second_owner.client, &invoice).await["total"],
        "230.00"
    );
}

#[sqlx::test]
async fn deletion_frees_the_linked_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = create_customer(&workshop.owner, json!({ "name": "Faisal" })).await;
    let path = format!("/customers/{}/link-code", get_id(&customer));
    let link = workshop.owner.post(&path, json!({})).await.expect_ok();
    let user = workshop.app.create_user("Faisal").await;
    user.post("/memberships", link).await.expect_ok();

    delete_account(&user, false).await.expect_ok();

    let new_link = workshop.owner.post(&path, json!({})).await.expect_ok();
    let new_user = workshop.app.create_user("Faisal").await;
    new_user.post("/memberships", new_link).await.expect_ok();
}

#[sqlx::test]
async fn preview_names_the_workshop_without_another_owner(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let preview = workshop.owner.get("/me/deletion").await.expect_ok();

    assert_eq!(preview["solely_owned_workshops"][0]["id"], workshop.id);
}

#[sqlx::test]
async fn last_owner_is_refused_and_nothing_changes(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    delete_account(&workshop.owner, false)
        .await
        .expect_error(409, "last_owner");

    workshop.owner.get("/workshop").await.expect_ok();
}

#[sqlx::test]
async fn last_owner_can_close_the_workshop_with_the_deletion(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("reception").await;

    delete_account(&workshop.owner, true).await.expect_ok();

    assert_eq!(load_me(&member.client).await["memberships"], json!([]));
}

#[sqlx::test]
async fn workshop_with_another_owner_stays_open(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let second_owner = workshop.add_member("owner").await;

    delete_account(&workshop.owner, true).await.expect_ok();

    second_owner.client.get("/workshop").await.expect_ok();
}

#[sqlx::test]
async fn deletion_is_not_blocked_by_an_account_named_after_the_user_id(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Maha").await;
    register_email(
        &app,
        &format!("{}@deleted.invalid", get_id(&load_me(&user).await)),
    )
    .await;

    delete_account(&user, false).await.expect_ok();
}
