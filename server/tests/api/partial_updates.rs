//! An update changes only the fields that it names, so edits from two devices both survive.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{create_customer, create_test_vehicle};
use crate::support::estimates::build_labour_line;
use crate::support::store::{
    create_part, create_supplier, create_supplier_bill, draft_supplier_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

/// Sends each update in turn and returns the last response.
async fn apply_updates(client: &ApiClient, path: &str, updates: [Value; 2]) -> Value {
    let [first, second] = updates;
    client.patch(path, first).await.expect_ok();
    client.patch(path, second).await.expect_ok()
}

async fn create_appointment(client: &ApiClient) -> String {
    let vehicle = create_test_vehicle(client).await;
    let appointment = json!({
        "customer_id": vehicle["customer_id"], "vehicle_id": vehicle["id"],
        "starts_at": "2027-01-11T06:00:00Z", "note": "Oil change",
    });
    let appointment = client.post("/appointments", appointment).await.expect_ok();
    format!("/appointments/{}", get_id(&appointment))
}

#[sqlx::test]
async fn appointment_update_keeps_omitted_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = create_appointment(&owner).await;

    let updates = [
        json!({ "note": "Brakes" }),
        json!({ "starts_at": "2027-01-12T06:00:00Z" }),
    ];
    let appointment = apply_updates(&owner, &path, updates).await;

    assert_eq!(appointment["note"], "Brakes");
    assert_eq!(appointment["starts_at"], "2027-01-12T06:00:00Z");
    assert_eq!(appointment["vehicle"]["plate"], "4821 RSD");
}

#[sqlx::test]
async fn appointment_update_clears_null_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = create_appointment(&owner).await;

    let update = json!({ "note": null, "vehicle_id": null });
    let appointment = owner.patch(path, update).await.expect_ok();

    assert_eq!(
        [&appointment["note"], &appointment["vehicle_id"]],
        [&Value::Null; 2]
    );
}

#[sqlx::test]
async fn appointment_update_rejects_customer_who_does_not_own_the_kept_vehicle(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = create_appointment(&owner).await;
    let customer = create_customer(&owner, json!({ "name": "Omar" })).await;

    let response = owner
        .patch(path, json!({ "customer_id": customer["id"] }))
        .await;

    response.expect_field_error("vehicle_id", "invalid_value");
}

#[sqlx::test]
async fn vehicle_update_keeps_omitted_fields_and_clears_null_ones(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = format!("/vehicles/{}", get_id(&create_test_vehicle(&owner).await));

    let updates = [json!({ "colour": "White" }), json!({ "year": null })];
    let vehicle = apply_updates(&owner, &path, updates).await;

    assert_eq!(
        [&vehicle["colour"], &vehicle["plate"]],
        ["White", "4821 RSD"]
    );
    assert_eq!(vehicle["year"], Value::Null);
}

#[sqlx::test]
async fn vehicle_update_rejects_clearing_the_only_identifier(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = format!("/vehicles/{}", get_id(&create_test_vehicle(&owner).await));

    let response = owner.patch(path, json!({ "plate": null })).await;

    response.expect_field_error("plate", "required");
}

#[sqlx::test]
async fn customer_update_keeps_omitted_address_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let customer = create_customer(&owner, json!({ "name": "Omar" })).await;
    let path = format!("/customers/{}", get_id(&customer));

    let updates = [
        json!({ "address": { "city": "Riyadh" } }),
        json!({ "address": { "street": "Olaya" } }),
    ];
    let address = &apply_updates(&owner, &path, updates).await["address"];

    assert_eq!([&address["city"], &address["street"]], ["Riyadh", "Olaya"]);
}

#[sqlx::test]
async fn checklist_item_update_keeps_omitted_fields_and_clears_null_ones(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let checklist = owner.get("/checklist-items").await.expect_ok();
    let path = format!("/checklist-items/{}", get_id(&checklist["items"][0]));

    let updates = [json!({ "name": "Discs" }), json!({ "name_ar": null })];
    let item = apply_updates(&owner, &path, updates).await;

    assert_eq!(item["name"], "Discs");
    assert_eq!(item["section_ar"], checklist["items"][0]["section_ar"]);
    assert_eq!(item["name_ar"], Value::Null);
}

#[sqlx::test]
async fn package_update_keeps_omitted_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let packages = owner.get("/service-packages").await.expect_ok();
    let path = format!("/service-packages/{}", get_id(&packages["items"][0]));

    let updates = [
        json!({ "lines": [build_labour_line("Wax", "20")] }),
        json!({ "name": "Polish" }),
    ];
    let package = apply_updates(&owner, &path, updates).await;

    assert_eq!(
        [&package["name"], &package["lines"][0]["description"]],
        ["Polish", "Wax"]
    );
    assert_eq!(package["name_ar"], packages["items"][0]["name_ar"]);
}

#[sqlx::test]
async fn supplier_bill_update_keeps_omitted_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let bill_id = create_supplier_bill(&owner, "100", "2027-01-31").await;

    let updates = [
        json!({ "amount": "120" }),
        json!({ "due_date": "2027-02-15" }),
    ];
    let bill = apply_updates(&owner, &format!("/supplier-bills/{bill_id}"), updates).await;

    assert_eq!(
        [&bill["amount"], &bill["due_date"]],
        ["120.00", "2027-02-15"]
    );
}

#[sqlx::test]
async fn supplier_order_update_keeps_omitted_fields(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;
    let order_id = draft_supplier_order(&owner, &[(&part_id, "10")]).await;
    let supplier_id = create_supplier(&owner).await;

    let updates = [
        json!({ "lines": [{ "part_id": part_id, "qty": "2", "cost": "5" }] }),
        json!({ "supplier_id": supplier_id }),
    ];
    let order = apply_updates(&owner, &format!("/supplier-orders/{order_id}"), updates).await;

    assert_eq!(
        [&order["total"], &order["supplier_id"]],
        ["10.00", &supplier_id]
    );
}
