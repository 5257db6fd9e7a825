use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::check_in::{
    build_check_in, check_in_vehicle, create_test_order, create_test_vehicle,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn check_in_new_vehicle(client: &ApiClient, overrides: Value) -> Value {
    check_in_vehicle(client, &create_test_vehicle(client).await, overrides).await
}

#[sqlx::test]
async fn check_in_opens_order_in_checked_in_stage(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let order = create_test_order(&owner).await;

    assert_eq!(order["stage"], "checked_in");
    assert_eq!(order["odometer"], 84200);
}

#[sqlx::test]
async fn check_in_stores_damage_marks_in_sequence(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let marks = json!([
        { "view": "left", "x": 0.2, "y": 0.6, "type": "dent", "note": "Front door" },
        { "view": "top", "x": 1.0, "y": 0.0, "type": "crack", "note": null },
    ]);

    let order = check_in_new_vehicle(&owner, json!({ "damage_marks": marks })).await;

    assert_eq!(order["damage_marks"], marks);
}

#[sqlx::test]
async fn check_in_names_each_invalid_field(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let overrides = json!({
        "odometer": -1, "fuel_level": 9, "complaint": " ",
        "damage_marks": [{ "view": "left", "x": 1.01, "y": 0.6, "type": "dent" }],
    });
    let body = build_check_in(&create_test_vehicle(&owner).await, overrides);

    let response = owner.post("/work-orders", body).await;

    response.expect_field_error("odometer", "out_of_range");
    response.expect_field_error("fuel_level", "out_of_range");
    response.expect_field_error("complaint", "required");
    response.expect_field_error("damage_marks.0.x", "out_of_range");
}

#[sqlx::test]
async fn check_in_refusal_names_open_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let order = check_in_vehicle(&owner, &vehicle, json!({})).await;

    let response = owner
        .post("/work-orders", build_check_in(&vehicle, json!({})))
        .await;

    let error = response.expect_error(409, "vehicle_has_open_order");
    assert_eq!(
        error["params"],
        json!({ "number": "1", "work_order_id": order["id"] })
    );
}

#[sqlx::test]
async fn check_in_keeps_and_flags_replayed_duplicate(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let replay = json!({ "allow_duplicate": true });

    let first = check_in_vehicle(&owner, &vehicle, replay.clone()).await;
    let second = check_in_vehicle(&owner, &vehicle, replay).await;

    assert_eq!(first["is_possible_duplicate"], false);
    assert_eq!(second["is_possible_duplicate"], true);
}

#[sqlx::test]
async fn check_in_accepts_lower_odometer_after_order_closed(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let first = check_in_vehicle(&owner, &vehicle, json!({})).await;
    let cancel_path = format!("/work-orders/{}/cancel", get_id(&first));
    owner
        .post(cancel_path, json!({ "reason": "Left" }))
        .await
        .expect_ok();

    let second = check_in_vehicle(&owner, &vehicle, json!({ "odometer": 100 })).await;

    assert_eq!(second["odometer"], 100);
}

#[sqlx::test]
async fn concurrent_check_ins_of_one_vehicle_open_one_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let body = build_check_in(&create_test_vehicle(&owner).await, json!({}));

    let responses = join_all((0..5).map(|_| owner.post("/work-orders", body.clone()))).await;

    let mut statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status.as_u16())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409, 409]);
}

#[sqlx::test]
async fn concurrent_replays_of_one_id_get_same_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let replay = json!({ "id": Uuid::new_v4(), "allow_duplicate": true });

    let orders = join_all((0..3).map(|_| check_in_vehicle(&owner, &vehicle, replay.clone()))).await;

    assert!(orders.iter().all(|order| *order == orders[0]));
    assert_eq!(create_test_order(&owner).await["number"], 2);
}

#[sqlx::test]
async fn check_in_keeps_time_of_queued_write(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let order =
        check_in_new_vehicle(&owner, json!({ "occurred_at": "2027-01-10T06:00:00Z" })).await;

    assert_eq!(order["created_at"], "2027-01-10T06:00:00Z");
}

#[sqlx::test]
async fn check_in_clamps_future_time(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let order =
        check_in_new_vehicle(&owner, json!({ "occurred_at": "2028-01-01T00:00:00Z" })).await;

    assert_eq!(order["created_at"], "2027-01-10T09:30:00Z");
}

#[sqlx::test]
async fn check_in_assigns_owner_who_works_alone(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let order = create_test_order(&owner).await;

    let account = owner.get("/me").await.expect_ok();
    assert_eq!(order["technician_id"], account["memberships"][0]["id"]);
}

#[sqlx::test]
async fn check_in_assigns_only_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await;

    let order = create_test_order(&workshop.owner).await;

    assert_eq!(order["technician_id"], technician.membership_id);
}

#[sqlx::test]
async fn check_in_assigns_nobody_among_several_technicians(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.add_member("technician").await;
    workshop.add_member("technician").await;

    assert_eq!(
        create_test_order(&workshop.owner).await["technician_id"],
        Value::Null
    );
}

#[sqlx::test]
async fn check_in_assigns_chosen_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.add_member("technician").await;
    let chosen_id = workshop.add_member("technician").await.membership_id;

    let order = check_in_new_vehicle(&workshop.owner, json!({ "technician_id": chosen_id })).await;

    assert_eq!(order["technician_id"], chosen_id);
}

#[sqlx::test]
async fn check_in_refuses_member_who_is_no_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let accountant_id = workshop.add_member("accountant").await.membership_id;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    let body = build_check_in(&vehicle, json!({ "technician_id": accountant_id }));

    let response = workshop.owner.post("/work-orders", body).await;

    response.expect_error(409, "not_a_technician");
}
