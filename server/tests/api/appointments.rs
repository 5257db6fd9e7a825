use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_customer, create_test_vehicle};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

const TODAY_MORNING: &str = "2027-01-10T07:00:00Z";
const TOMORROW_MORNING: &str = "2027-01-11T07:00:00Z";

fn build_booking(vehicle: &Value, starts_at: &str) -> Value {
    json!({ "customer_id": vehicle["customer_id"], "vehicle_id": vehicle["id"], "starts_at": starts_at })
}

/// Books `vehicle` and returns the appointment's path.
async fn book_vehicle(client: &ApiClient, vehicle: &Value, starts_at: &str) -> String {
    let appointment = client
        .post("/appointments", build_booking(vehicle, starts_at))
        .await
        .expect_ok();
    format!("/appointments/{}", get_id(&appointment))
}

async fn list_start_times(client: &ApiClient, query: &str) -> Vec<Value> {
    let page = client
        .get(format!("/appointments?{query}"))
        .await
        .expect_ok();
    list_field_values(&page, "starts_at")
}

#[sqlx::test]
async fn day_list_follows_workshop_time_zone(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    for starts_at in [
        "2027-01-11T21:00:00Z",
        "2027-01-11T20:59:00Z",
        "2027-01-10T21:00:00Z",
    ] {
        book_vehicle(&owner, &vehicle, starts_at).await;
    }

    let start_times = list_start_times(&owner, "date=2027-01-11").await;

    assert_eq!(
        start_times,
        ["2027-01-10T21:00:00Z", "2027-01-11T20:59:00Z"]
    );
}

#[sqlx::test]
async fn list_without_date_starts_today(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    for starts_at in ["2027-01-09T07:00:00Z", TODAY_MORNING, TOMORROW_MORNING] {
        book_vehicle(&owner, &vehicle, starts_at).await;
    }

    assert_eq!(
        list_start_times(&owner, "").await,
        [TODAY_MORNING, TOMORROW_MORNING]
    );
}

#[sqlx::test]
async fn list_continues_after_cursor(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    book_vehicle(&owner, &vehicle, TOMORROW_MORNING).await;
    book_vehicle(&owner, &vehicle, TODAY_MORNING).await;
    let first_page = owner.get("/appointments?limit=1").await.expect_ok();

    let query = format!("cursor={}", first_page["next_cursor"].as_str().unwrap());

    assert_eq!(list_start_times(&owner, &query).await, [TOMORROW_MORNING]);
}

#[sqlx::test]
async fn day_counts_leave_out_cancelled_appointments(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    book_vehicle(&owner, &vehicle, "2027-01-10T21:30:00Z").await;
    let path = book_vehicle(&owner, &vehicle, TOMORROW_MORNING).await;
    owner
        .post(format!("{path}/cancel"), json!({}))
        .await
        .expect_ok();

    let days = owner
        .get("/appointment-days?from=2027-01-10&to=2027-01-16")
        .await
        .expect_ok();

    assert_eq!(
        days["items"],
        json!([{ "date": "2027-01-11", "appointment_count": 1 }])
    );
}

#[sqlx::test]
async fn cancelled_appointment_is_listed_only_by_status(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = book_vehicle(&owner, &create_test_vehicle(&owner).await, TOMORROW_MORNING).await;

    owner
        .post(format!("{path}/cancel"), json!({}))
        .await
        .expect_ok();

    assert!(list_start_times(&owner, "").await.is_empty());
    assert_eq!(
        list_start_times(&owner, "status=cancelled").await,
        [TOMORROW_MORNING]
    );
}

#[sqlx::test]
async fn create_appointment_rejects_vehicle_of_another_customer(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let mut booking = build_booking(&create_test_vehicle(&owner).await, TOMORROW_MORNING);
    booking["customer_id"] = create_customer(&owner, json!({ "name": "Maha" })).await["id"].clone();

    let response = owner.post("/appointments", booking).await;

    response.expect_field_error("vehicle_id", "invalid_value");
}

#[sqlx::test]
async fn update_appointment_moves_it(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let path = book_vehicle(&owner, &vehicle, TODAY_MORNING).await;

    owner
        .patch(path, build_booking(&vehicle, TOMORROW_MORNING))
        .await
        .expect_ok();

    assert_eq!(list_start_times(&owner, "").await, [TOMORROW_MORNING]);
}

#[sqlx::test]
async fn cancel_refuses_arrived_appointment(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let path = book_vehicle(&owner, &vehicle, TODAY_MORNING).await;
    check_in_vehicle(&owner, &vehicle, json!({})).await;

    let response = owner.post(format!("{path}/cancel"), json!({})).await;

    response.expect_error(409, "appointment_not_booked");
}

#[sqlx::test]
async fn check_in_marks_named_appointment_as_arrived(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    let booking = json!({ "customer_id": vehicle["customer_id"], "starts_at": TOMORROW_MORNING });
    let id = get_id(&owner.post("/appointments", booking).await.expect_ok());

    check_in_vehicle(&owner, &vehicle, json!({ "appointment_id": id })).await;

    let appointment = owner.get(format!("/appointments/{id}")).await.expect_ok();
    assert_eq!(appointment["status"], "arrived");
    assert_eq!(appointment["vehicle_id"], vehicle["id"]);
}

#[sqlx::test]
async fn check_in_marks_only_todays_booking_of_vehicle(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let vehicle = create_test_vehicle(&owner).await;
    book_vehicle(&owner, &vehicle, TODAY_MORNING).await;
    book_vehicle(&owner, &vehicle, TOMORROW_MORNING).await;

    check_in_vehicle(&owner, &vehicle, json!({})).await;

    let page = owner.get("/appointments").await.expect_ok();
    assert_eq!(list_field_values(&page, "status"), ["arrived", "booked"]);
}
