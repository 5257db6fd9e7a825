use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::create_test_workshop;
use crate::support::work_orders::{
    add_task, build_order_path, cancel_order, create_order_in_progress, update_order,
};

#[sqlx::test]
async fn update_keeps_omitted_promised_time_and_clears_null(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    update_order(
        &owner,
        &order,
        json!({ "promised_at": "2027-01-10T14:00:00Z" }),
    )
    .await;

    let unchanged = update_order(&owner, &order, json!({ "priority": 2 })).await;
    let cleared = update_order(&owner, &order, json!({ "promised_at": null })).await;

    assert_eq!(unchanged["promised_at"], "2027-01-10T14:00:00Z");
    assert_eq!(cleared["promised_at"], Value::Null);
}

#[sqlx::test]
async fn reassigning_order_moves_only_the_previous_technicians_tasks(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_order_in_progress(&workshop.owner).await;
    let washer_id = workshop.add_member("technician").await.membership_id;
    let successor_id = workshop.add_member("technician").await.membership_id;
    add_task(&workshop.owner, &order, "Wash", json!(washer_id)).await;

    let order = update_order(
        &workshop.owner,
        &order,
        json!({ "technician_id": successor_id }),
    )
    .await;

    assert_eq!(order["tasks"][0]["technician_id"], successor_id);
    assert_eq!(order["tasks"][1]["technician_id"], washer_id);
}

#[sqlx::test]
async fn update_refuses_member_who_is_not_a_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let update = json!({ "technician_id": workshop.add_member("accountant").await.membership_id });

    let response = workshop
        .owner
        .patch(build_order_path(&order, ""), update)
        .await;

    response.expect_error(409, "not_a_technician");
}

#[sqlx::test]
async fn update_clears_possible_duplicate_flag(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    check_in_vehicle(&owner, &vehicle, json!({})).await;
    let duplicate = check_in_vehicle(&owner, &vehicle, json!({ "allow_duplicate": true })).await;

    let order = update_order(
        &owner,
        &duplicate,
        json!({ "is_possible_duplicate": false }),
    )
    .await;

    assert_eq!(duplicate["is_possible_duplicate"], true);
    assert_eq!(order["is_possible_duplicate"], false);
}

#[sqlx::test]
async fn update_refuses_closed_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = cancel_order(&owner, &create_test_order(&owner).await)
        .await
        .expect_ok();

    let response = owner
        .patch(build_order_path(&order, ""), json!({ "priority": 1 }))
        .await;

    response.expect_error(409, "work_order_closed");
}
