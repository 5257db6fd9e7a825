use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::load_me;
use crate::support::work_orders::{create_order_in_progress, load_order};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

async fn update_member(owner: &ApiClient, membership_id: &str, update: Value) -> ApiResponse {
    owner
        .patch(format!("/memberships/{membership_id}"), update)
        .await
}

async fn remove_member(owner: &ApiClient, membership_id: &str) -> ApiResponse {
    update_member(owner, membership_id, json!({ "status": "removed" })).await
}

async fn get_owner_id(workshop: &TestWorkshop) -> String {
    get_id(&load_me(&workshop.owner).await["memberships"][0])
}

async fn expect_unassignment(pool: PgPool, update: Value) {
    let workshop = create_test_workshop(pool).await;
    let id = workshop.add_member("technician").await.membership_id;
    let order = create_order_in_progress(&workshop.owner).await;
    assert!(
        load_order(&workshop.owner, &order)
            .await
            .to_string()
            .contains(&id)
    );

    let membership = update_member(&workshop.owner, &id, update)
        .await
        .expect_ok();

    assert_eq!(membership["open_task_count"], 0);
    assert!(
        !load_order(&workshop.owner, &order)
            .await
            .to_string()
            .contains(&id)
    );
}

#[sqlx::test]
async fn list_pages_through_requests_and_then_members(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.add_member("reception").await;
    workshop.add_pending_member("Yusuf").await;

    let first_page = workshop.owner.get("/memberships?limit=2").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();
    let second_page = workshop
        .owner
        .get(format!("/memberships?cursor={cursor}"))
        .await
        .expect_ok();

    assert_eq!(
        list_field_values(&first_page, "display_name"),
        ["Yusuf", "Khalid"]
    );
    assert_eq!(
        list_field_values(&second_page, "display_name"),
        ["reception"]
    );
}

#[sqlx::test]
async fn declined_request_leaves_the_pending_list(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let declined = workshop.add_pending_member("Yusuf").await;
    workshop.add_pending_member("Majed").await;

    remove_member(&workshop.owner, &declined.membership_id)
        .await
        .expect_ok();

    let page = workshop
        .owner
        .get("/memberships?status=pending")
        .await
        .expect_ok();
    assert_eq!(list_field_values(&page, "display_name"), ["Majed"]);
    assert_eq!(page["total_count"], 1);
}

#[sqlx::test]
async fn assigning_several_roles_approves_the_request(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = workshop.add_pending_member("Noura").await.membership_id;

    let update = json!({ "roles": ["accountant", "reception", "accountant"] });
    let membership = update_member(&workshop.owner, &id, update)
        .await
        .expect_ok();

    assert_eq!(membership["status"], "active");
    assert_eq!(membership["roles"], json!(["reception", "accountant"]));
}

#[sqlx::test]
async fn approval_requires_a_role(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = workshop.add_pending_member("Noura").await.membership_id;

    let response = update_member(&workshop.owner, &id, json!({ "status": "active" })).await;

    response.expect_field_error("roles", "required");
}

#[sqlx::test]
async fn base_pay_survives_a_role_change(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = workshop.add_member("technician").await.membership_id;
    update_member(&workshop.owner, &id, json!({ "monthly_base": "4000" }))
        .await
        .expect_ok();

    let response = update_member(&workshop.owner, &id, json!({ "roles": ["reception"] })).await;

    assert_eq!(response.expect_ok()["monthly_base"], "4000.00");
}

#[sqlx::test]
async fn base_pay_finer_than_the_currency_is_rejected(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = get_owner_id(&workshop).await;

    let response = update_member(&workshop.owner, &id, json!({ "monthly_base": "1.005" })).await;

    response.expect_field_error("monthly_base", "too_many_decimals");
}

#[sqlx::test]
async fn removal_takes_effect_at_once(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("reception").await;

    remove_member(&workshop.owner, &member.membership_id)
        .await
        .expect_ok();

    member
        .client
        .get("/customers")
        .await
        .expect_error(403, "membership_inactive");
}

#[sqlx::test]
async fn removed_member_cannot_be_reactivated(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = workshop.add_member("reception").await.membership_id;
    remove_member(&workshop.owner, &id).await.expect_ok();

    let response = update_member(&workshop.owner, &id, json!({ "status": "active" })).await;

    response.expect_error(409, "membership_removed");
}

#[sqlx::test]
async fn removal_unassigns_open_orders_and_tasks(pool: PgPool) {
    expect_unassignment(pool, json!({ "status": "removed" })).await;
}

#[sqlx::test]
async fn losing_the_technician_role_unassigns_open_orders_and_tasks(pool: PgPool) {
    expect_unassignment(pool, json!({ "roles": ["storekeeper"] })).await;
}

#[sqlx::test]
async fn last_owner_cannot_be_removed_or_demoted(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = get_owner_id(&workshop).await;

    for update in [
        json!({ "status": "removed" }),
        json!({ "roles": ["reception"] }),
    ] {
        update_member(&workshop.owner, &id, update)
            .await
            .expect_error(409, "last_owner");
    }
}

#[sqlx::test]
async fn one_owner_remains_when_two_remove_each_other(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let first_id = get_owner_id(&workshop).await;
    let second = workshop.add_member("owner").await;

    let removals = tokio::join!(
        remove_member(&workshop.owner, &second.membership_id),
        remove_member(&second.client, &first_id),
    );

    let remaining_owner = if removals.0.status == 200 {
        &workshop.owner
    } else {
        &second.client
    };
    assert_eq!(
        remaining_owner.get("/memberships").await.expect_ok()["total_count"],
        1
    );
}

#[sqlx::test]
async fn technicians_are_listed_before_owners_with_their_open_tasks(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.add_member("technician").await;
    let reception = workshop.add_member("reception").await.client;
    create_order_in_progress(&workshop.owner).await;

    let list = reception.get("/technicians").await.expect_ok();

    assert_eq!(
        list_field_values(&list, "display_name"),
        ["technician", "Khalid"]
    );
    assert_eq!(list_field_values(&list, "open_task_count"), [1, 0]);
}
