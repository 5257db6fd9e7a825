//! Builders that read an order and take it through its tasks to handover.

use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use super::estimates::{build_labour_line, create_approved_order};
use super::{ApiClient, get_id};

/// Returns the path of `order`, followed by `suffix`, such as `/handover`.
pub fn build_order_path(order: &Value, suffix: &str) -> String {
    format!("/work-orders/{}{suffix}", get_id(order))
}

pub async fn load_order(client: &ApiClient, order: &Value) -> Value {
    client.get(build_order_path(order, "")).await.expect_ok()
}

pub async fn update_order(client: &ApiClient, order: &Value, update: Value) -> Value {
    client
        .patch(build_order_path(order, ""), update)
        .await
        .expect_ok()
}

/// Returns the order's history, newest first.
pub async fn list_order_events(client: &ApiClient, order: &Value) -> Vec<Value> {
    let page = client
        .get(build_order_path(order, "/events"))
        .await
        .expect_ok();
    page["items"].as_array().unwrap().clone()
}

pub async fn list_order_tasks(client: &ApiClient, order: &Value) -> Vec<Value> {
    load_order(client, order).await["tasks"]
        .as_array()
        .unwrap()
        .clone()
}

/// Adds an unbilled task. A null `technician_id` gives it to the order's technician.
pub async fn add_task(
    client: &ApiClient,
    order: &Value,
    description: &str,
    technician_id: Value,
) -> Value {
    let task = json!({ "description": description, "technician_id": technician_id });
    client
        .post(build_order_path(order, "/tasks"), task)
        .await
        .expect_ok()
}

/// Sends `start`, `pause`, `complete`, `reopen` or `cancel`.
pub async fn send_task_action(client: &ApiClient, task: &Value, action: &str) -> ApiResponse {
    client
        .post(format!("/tasks/{}/{action}", get_id(task)), json!({}))
        .await
}

/// Completes every open task as `owner`, which makes an order in progress ready.
pub async fn complete_tasks(owner: &ApiClient, order: &Value) {
    for task in list_order_tasks(owner, order).await {
        if task["status"] != "cancelled" {
            send_task_action(owner, &task, "complete").await.expect_ok();
        }
    }
}

/// Creates an order in progress with one task, approved at 230.00 with tax.
pub async fn create_order_in_progress(owner: &ApiClient) -> Value {
    create_approved_order(
        owner,
        json!([build_labour_line("Replace brake pads", "200")]),
    )
    .await
}

/// Creates a ready order without an invoice, approved at 230.00 with tax.
pub async fn create_ready_order(owner: &ApiClient) -> Value {
    let order = create_order_in_progress(owner).await;
    complete_tasks(owner, &order).await;
    order
}

/// Hands over a ready order, with the owner's override in case it is not paid.
pub async fn deliver_order(owner: &ApiClient, order: &Value) -> Value {
    let handover = json!({ "override_reason": "Pays on Thursday" });
    owner
        .post(build_order_path(order, "/handover"), handover)
        .await
        .expect_ok()
}

pub async fn cancel_order(client: &ApiClient, order: &Value) -> ApiResponse {
    let cancellation = json!({ "reason": "Customer changed their mind" });
    client
        .post(build_order_path(order, "/cancel"), cancellation)
        .await
}

/// Rates a finding outside the checklist and returns the inspection item.
pub async fn add_finding(client: &ApiClient, order: &Value, name: &str, rating: &str) -> Value {
    let ratings = json!({ "items": [{ "name": name, "rating": rating }] });
    let inspection = client
        .post(build_order_path(order, "/inspection-items"), ratings)
        .await
        .expect_ok();
    inspection["items"]
        .as_array()
        .unwrap()
        .last()
        .unwrap()
        .clone()
}
