use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::check_in::{create_customer, create_test_order, create_vehicle};
use crate::support::{create_test_workshop, get_id};

#[sqlx::test]
async fn create_customer_normalizes_phone_by_workshop_country(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let customer = create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "phone": "050 123 4567" }),
    )
    .await;

    assert_eq!(customer["phone"], "+966501234567");
}

#[sqlx::test]
async fn create_customer_rejects_name_with_nul(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .post("/customers", json!({ "name": "Ma\u{0}ha" }))
        .await;

    response.expect_field_error("name", "invalid_characters");
}

#[sqlx::test]
async fn create_customer_with_repeated_id_returns_stored_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = Uuid::new_v4();
    let first = create_customer(&workshop.owner, json!({ "id": id, "name": "Maha" })).await;

    let second = create_customer(&workshop.owner, json!({ "id": id, "name": "Other" })).await;

    assert_eq!(second, first);
}

#[sqlx::test]
async fn update_customer_keeps_omitted_fields(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "email": "m@example.com" }),
    )
    .await;

    let path = format!("/customers/{}", get_id(&customer));
    let updated = workshop
        .owner
        .patch(path, json!({ "name": "Maha Saleh" }))
        .await
        .expect_ok();

    assert_eq!(updated["email"], "m@example.com");
}

#[sqlx::test]
async fn create_customer_accepts_duplicate_phone(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let first = create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "phone": "0501234567" }),
    )
    .await;

    let second = create_customer(
        &workshop.owner,
        json!({ "name": "Omar", "phone": "0501234567" }),
    )
    .await;

    assert_ne!(second["id"], first["id"]);
}

#[sqlx::test]
async fn create_customer_with_invalid_vehicle_stores_nothing(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let body = json!({ "name": "Maha", "vehicle": { "make": "Kia", "model": "Rio" } });

    let response = workshop.owner.post("/customers", body).await;

    response.expect_field_error("vehicle.plate", "required");
    assert_eq!(
        workshop.owner.get("/customers").await.expect_ok()["items"],
        json!([])
    );
}

#[sqlx::test]
async fn create_customer_rejects_malformed_saudi_tax_number(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .post(
            "/customers",
            json!({ "name": "Najd Co", "tax_number": "123" }),
        )
        .await;

    response.expect_field_error("tax_number", "invalid_format");
}

#[sqlx::test]
async fn update_customer_keeps_address_when_tax_number_changes(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let body = json!({ "name": "Najd Co", "address": { "city": "Riyadh" } });
    let path = format!(
        "/customers/{}",
        get_id(&create_customer(&workshop.owner, body).await)
    );

    let updated = workshop
        .owner
        .patch(path, json!({ "tax_number": "٣١١١١١١١١١١١١١٣" }))
        .await
        .expect_ok();

    assert_eq!(updated["tax_number"], "311111111111113");
    assert_eq!(updated["address"]["city"], "Riyadh");
}

#[sqlx::test]
async fn only_owner_changes_payment_terms(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;
    let customer = create_customer(&reception, json!({ "name": "Najd Co" })).await;
    let path = format!("/customers/{}", get_id(&customer));
    let terms = json!({ "payment_terms_days": 30 });

    reception
        .patch(&path, terms.clone())
        .await
        .expect_error(403, "forbidden");
    let updated = workshop.owner.patch(&path, terms).await.expect_ok();

    assert_eq!(updated["payment_terms_days"], 30);
}

#[sqlx::test]
async fn reception_cannot_create_customer_with_payment_terms(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;

    let response = reception
        .post(
            "/customers",
            json!({ "name": "Najd Co", "payment_terms_days": 30 }),
        )
        .await;

    response.expect_error(403, "forbidden");
}

#[sqlx::test]
async fn delete_customer_removes_vehicles_and_appointments(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let customer = create_customer(&owner, json!({ "name": "Maha" })).await;
    let vehicle = create_vehicle(&owner, &customer).await;
    let booking = json!({
        "customer_id": customer["id"], "vehicle_id": vehicle["id"], "starts_at": "2027-01-11T06:00:00Z",
    });
    owner.post("/appointments", booking).await.expect_ok();

    owner
        .delete(format!("/customers/{}", get_id(&customer)))
        .await
        .expect_ok();

    owner
        .get(format!("/vehicles/{}", get_id(&vehicle)))
        .await
        .expect_error(404, "not_found");
    assert_eq!(
        owner.get("/appointments").await.expect_ok()["total_count"],
        0
    );
}

#[sqlx::test]
async fn delete_customer_refuses_customer_with_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;

    let response = owner
        .delete(format!(
            "/customers/{}",
            order["customer_id"].as_str().unwrap()
        ))
        .await;

    response.expect_error(409, "customer_has_orders");
}
