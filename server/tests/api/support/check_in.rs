//! Builders of customers, vehicles and checked-in orders.

use serde_json::{Value, json};

use super::{ApiClient, merge_fields};

pub async fn create_customer(client: &ApiClient, customer: Value) -> Value {
    client.post("/customers", customer).await.expect_ok()
}

/// Adds a Toyota Camry with the plate `4821 RSD` to `customer`.
pub async fn create_vehicle(client: &ApiClient, customer: &Value) -> Value {
    let vehicle = json!({
        "customer_id": customer["id"], "plate": "4821 RSD", "make": "Toyota", "model": "Camry",
        "year": 2021,
    });
    client.post("/vehicles", vehicle).await.expect_ok()
}

/// Creates the customer Faisal Al Harbi and returns his vehicle.
pub async fn create_test_vehicle(client: &ApiClient) -> Value {
    let customer = json!({
        "name": "Faisal Al Harbi", "phone": "0501234567", "email": "faisal@example.com",
    });
    create_vehicle(client, &create_customer(client, customer).await).await
}

/// Builds the body of `POST /work-orders`, with the fields of `overrides` on top.
pub fn build_check_in(vehicle: &Value, overrides: Value) -> Value {
    let body = json!({
        "vehicle_id": vehicle["id"], "odometer": 84200, "fuel_level": 4,
        "complaint": "Squeals when braking",
    });
    merge_fields(body, overrides)
}

pub async fn check_in_vehicle(client: &ApiClient, vehicle: &Value, overrides: Value) -> Value {
    client
        .post("/work-orders", build_check_in(vehicle, overrides))
        .await
        .expect_ok()
}

/// Checks in the vehicle of a new customer.
pub async fn create_test_order(client: &ApiClient) -> Value {
    check_in_vehicle(client, &create_test_vehicle(client).await, json!({})).await
}
