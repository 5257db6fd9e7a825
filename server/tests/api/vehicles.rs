use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::check_in::{check_in_vehicle, create_customer, create_test_vehicle};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

async fn build_vehicle(client: &ApiClient, identifier: (&str, &str)) -> Value {
    let customer = create_customer(client, json!({ "name": "Maha" })).await;
    json!({ "customer_id": customer["id"], "make": "Kia", "model": "Rio", identifier.0: identifier.1 })
}

/// Transfers `vehicle` to the new customer Maha, and returns her.
async fn transfer_vehicle(client: &ApiClient, vehicle: &Value) -> Value {
    let buyer = create_customer(client, json!({ "name": "Maha" })).await;
    let path = format!("/vehicles/{}/transfer", get_id(vehicle));
    client
        .post(path, json!({ "customer_id": buyer["id"] }))
        .await
        .expect_ok();
    buyer
}

#[sqlx::test]
async fn create_vehicle_needs_plate_or_vin(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner
        .post("/vehicles", build_vehicle(&owner, ("plate", " ")).await)
        .await;

    response.expect_field_error("plate", "required");
}

#[sqlx::test]
async fn create_vehicle_normalizes_vin(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let body = build_vehicle(&owner, ("vin", "kna-dm4a3 ٥c6012345")).await;

    let vehicle = owner.post("/vehicles", body).await.expect_ok();

    assert_eq!(vehicle["vin"], "KNADM4A35C6012345");
}

#[sqlx::test]
async fn create_vehicle_rejects_year_out_of_range(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let mut body = build_vehicle(&owner, ("plate", "907 KLA")).await;
    body["year"] = json!(1899);

    owner
        .post("/vehicles", body)
        .await
        .expect_field_error("year", "out_of_range");
}

#[sqlx::test]
async fn create_vehicle_with_repeated_id_returns_stored_vehicle(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let mut body = build_vehicle(&owner, ("plate", "907 KLA")).await;
    body["id"] = json!(Uuid::new_v4());
    let first = owner.post("/vehicles", body.clone()).await.expect_ok();
    body["plate"] = json!("1 AAA");

    assert_eq!(owner.post("/vehicles", body).await.expect_ok(), first);
}

#[sqlx::test]
async fn get_vehicle_shows_last_odometer_and_open_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let order = check_in_vehicle(&owner, &vehicle, json!({ "odometer": 91000 })).await;

    let vehicle = owner
        .get(format!("/vehicles/{}", get_id(&vehicle)))
        .await
        .expect_ok();

    assert_eq!(vehicle["last_odometer"], 91000);
    assert_eq!(vehicle["open_work_order"]["id"], order["id"]);
}

#[sqlx::test]
async fn service_history_lists_newest_visit_first(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    for odometer in [80000, 90000] {
        check_in_vehicle(
            &owner,
            &vehicle,
            json!({ "odometer": odometer, "allow_duplicate": true }),
        )
        .await;
    }

    let visits = owner
        .get(format!("/vehicles/{}/visits", get_id(&vehicle)))
        .await
        .expect_ok();

    assert_eq!(list_field_values(&visits, "odometer"), [90000, 80000]);
}

#[sqlx::test]
async fn transfer_leaves_old_orders_with_previous_owner(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    check_in_vehicle(&owner, &vehicle, json!({})).await;

    transfer_vehicle(&owner, &vehicle).await;

    let visits = owner
        .get(format!("/vehicles/{}/visits", get_id(&vehicle)))
        .await
        .expect_ok();
    assert_eq!(visits["items"][0]["customer_id"], vehicle["customer_id"]);
}

#[sqlx::test]
async fn transfer_makes_plate_find_new_owner_only(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;

    transfer_vehicle(&owner, &vehicle).await;

    let customers = owner.get("/customers?q=4821").await.expect_ok();
    assert_eq!(list_field_values(&customers, "name"), ["Maha"]);
}

#[sqlx::test]
async fn transfer_takes_vehicle_off_previous_owners_bookings(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let booking = json!({
        "customer_id": vehicle["customer_id"], "vehicle_id": vehicle["id"],
        "starts_at": "2027-01-11T06:00:00Z",
    });
    owner.post("/appointments", booking).await.expect_ok();

    transfer_vehicle(&owner, &vehicle).await;

    let appointments = owner.get("/appointments").await.expect_ok();
    assert_eq!(list_field_values(&appointments, "vehicle"), [Value::Null]);
}

#[sqlx::test]
async fn delete_customer_refuses_buyer_of_serviced_vehicle(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    check_in_vehicle(&owner, &vehicle, json!({})).await;
    let buyer = transfer_vehicle(&owner, &vehicle).await;

    let response = owner.delete(format!("/customers/{}", get_id(&buyer))).await;

    response.expect_error(409, "customer_has_orders");
}

#[sqlx::test]
async fn delete_vehicle_removes_its_plate_from_search(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;

    owner
        .delete(format!("/vehicles/{}", get_id(&vehicle)))
        .await
        .expect_ok();

    assert_eq!(
        owner.get("/customers?q=4821").await.expect_ok()["items"],
        json!([])
    );
}

#[sqlx::test]
async fn delete_vehicle_refuses_vehicle_with_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    check_in_vehicle(&owner, &vehicle, json!({})).await;

    let response = owner
        .delete(format!("/vehicles/{}", get_id(&vehicle)))
        .await;

    response.expect_error(409, "vehicle_has_orders");
}
