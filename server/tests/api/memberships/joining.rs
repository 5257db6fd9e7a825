use miftah_dev::api_client::ApiResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::load_me;
use crate::support::check_in::create_customer;
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn send_code(user: &ApiClient, code: &str) -> ApiResponse {
    user.post("/memberships", json!({ "code": code })).await
}

async fn withdraw_request(user: &ApiClient, membership_id: &str) -> ApiResponse {
    user.post(format!("/memberships/{membership_id}/withdraw"), json!({}))
        .await
}

#[sqlx::test]
async fn code_is_accepted_in_lower_case_with_spaces_and_arabic_digits(pool: PgPool) {
    let workshop = create_test_workshop(pool.clone()).await;
    sqlx::query("UPDATE workshops SET code = 'ABCD2345'")
        .execute(&pool)
        .await
        .unwrap();
    let user = workshop.app.create_user("Yusuf").await;

    let result = send_code(&user, " abcd ٢٣٤٥ ").await.expect_ok();

    assert_eq!(result["status"], "pending");
}

#[sqlx::test]
async fn pending_user_sees_only_the_workshops_name(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    let membership = &load_me(&member.client).await["memberships"][0];

    assert_eq!(membership["workshop_name"], "ورشة النور");
    assert_eq!(membership["workshop"], json!(null));
}

#[sqlx::test]
async fn repeated_request_returns_the_same_membership(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    let result = send_code(&member.client, &workshop.code).await.expect_ok();

    assert_eq!(result["id"], member.membership_id);
}

#[sqlx::test]
async fn active_member_cannot_join_again(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    send_code(&workshop.owner, &workshop.code)
        .await
        .expect_error(409, "already_member");
}

#[sqlx::test]
async fn removed_member_rejoins_as_pending_without_roles(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("accountant").await;
    let path = format!("/memberships/{}", member.membership_id);
    workshop
        .owner
        .patch(&path, json!({ "status": "removed" }))
        .await
        .expect_ok();

    send_code(&member.client, &workshop.code).await.expect_ok();

    let membership = workshop.owner.get(&path).await.expect_ok();
    assert_eq!(membership["status"], "pending");
    assert_eq!(membership["roles"], json!([]));
}

#[sqlx::test]
async fn link_code_makes_the_user_a_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = create_customer(&workshop.owner, json!({ "name": "Faisal" })).await;
    let path = format!("/customers/{}/link-code", get_id(&customer));
    let link = workshop.owner.post(path, json!({})).await.expect_ok();
    let user = workshop.app.create_user("Faisal").await;

    let result = send_code(&user, link["code"].as_str().unwrap())
        .await
        .expect_ok();

    assert_eq!(result["kind"], "customer");
    assert_eq!(load_me(&user).await["is_customer"], true);
}

#[sqlx::test]
async fn five_wrong_codes_block_the_account(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let user = workshop.app.create_user("Yusuf").await;
    for _ in 0..5 {
        send_code(&user, "OOOOOOOO")
            .await
            .expect_error(409, "invalid_join_code");
    }

    send_code(&user, &workshop.code)
        .await
        .expect_error(429, "rate_limited");
}

#[sqlx::test]
async fn withdrawn_request_leaves_the_account(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    withdraw_request(&member.client, &member.membership_id)
        .await
        .expect_ok();

    assert_eq!(load_me(&member.client).await["memberships"], json!([]));
}

#[sqlx::test]
async fn approved_request_cannot_be_withdrawn(pool: PgPool) {
    let member = create_test_workshop(pool)
        .await
        .add_member("reception")
        .await;

    let response = withdraw_request(&member.client, &member.membership_id).await;

    response.expect_error(409, "membership_not_pending");
}

#[sqlx::test]
async fn request_of_another_user_is_not_found(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    let response = withdraw_request(&workshop.owner, &member.membership_id).await;

    response.expect_error(404, "not_found");
}
