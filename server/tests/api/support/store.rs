//! Builders for parts, part requests, suppliers, supplier orders and bills.

use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, get_id, merge_fields};

/// Creates an oil filter with `on_hand` 10, `min_level` 2, cost 18 and price 35, and a unique SKU.
/// The fields of `overrides` replace those.
pub async fn create_part(client: &ApiClient, overrides: Value) -> String {
    let part = build_part(overrides);
    get_id(&client.post("/parts", part).await.expect_ok())
}

pub fn build_part(overrides: Value) -> Value {
    let part = json!({
        "sku": Uuid::new_v4(), "name": "Oil filter", "on_hand": "10", "min_level": "2",
        "cost": "18", "price": "35",
    });
    merge_fields(part, overrides)
}

pub async fn load_part(client: &ApiClient, part_id: &str) -> Value {
    client.get(format!("/parts/{part_id}")).await.expect_ok()
}

pub async fn create_part_request(
    client: &ApiClient,
    work_order_id: &str,
    part_id: &str,
    qty: &str,
) -> String {
    let request = json!({ "work_order_id": work_order_id, "part_id": part_id, "qty": qty });
    get_id(&client.post("/part-requests", request).await.expect_ok())
}

/// Requests one of a new part for `order`.
pub async fn request_new_part(client: &ApiClient, order: &Value) -> String {
    let part_id = create_part(client, json!({})).await;
    create_part_request(client, &get_id(order), &part_id, "1").await
}

pub async fn issue_part_request(client: &ApiClient, request_id: &str) -> Value {
    let path = format!("/part-requests/{request_id}/issue");
    client.post(path, json!({})).await.expect_ok()
}

pub async fn create_supplier(client: &ApiClient) -> String {
    let supplier = json!({ "name": "Gulf Auto Parts" });
    get_id(&client.post("/suppliers", supplier).await.expect_ok())
}

/// Drafts an order to a new supplier, with a `(part_id, qty)` per line at a unit cost of 20.
pub async fn draft_supplier_order(client: &ApiClient, lines: &[(&str, &str)]) -> String {
    let lines: Vec<Value> = lines
        .iter()
        .map(|(part_id, qty)| json!({ "part_id": part_id, "qty": qty, "cost": "20" }))
        .collect();
    let draft = json!({ "supplier_id": create_supplier(client).await, "lines": lines });
    get_id(&client.post("/supplier-orders", draft).await.expect_ok())
}

pub async fn submit_supplier_order(client: &ApiClient, lines: &[(&str, &str)]) -> String {
    let order_id = draft_supplier_order(client, lines).await;
    let path = format!("/supplier-orders/{order_id}/submit");
    get_id(&client.post(path, json!({})).await.expect_ok())
}

/// Creates an unpaid bill from a new supplier.
pub async fn create_supplier_bill(client: &ApiClient, amount: &str, due_date: &str) -> String {
    let bill = json!({
        "supplier_id": create_supplier(client).await, "reference": "B-1",
        "amount": amount, "due_date": due_date,
    });
    get_id(&client.post("/supplier-bills", bill).await.expect_ok())
}

pub fn list_sorted_statuses(responses: &[ApiResponse]) -> Vec<u16> {
    let mut statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status.as_u16())
        .collect();
    statuses.sort_unstable();
    statuses
}
