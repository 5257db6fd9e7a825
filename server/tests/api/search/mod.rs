mod matching;
mod visibility;

use serde_json::Value;

use crate::support::ApiClient;

async fn search_workshop(client: &ApiClient, query: &str) -> Value {
    client.get(format!("/search?q={query}")).await.expect_ok()
}

/// Returns the value at the JSON `pointer` in each row of `group`.
fn list_matches(results: &Value, group: &str, pointer: &str) -> Vec<Value> {
    let rows = results[group].as_array().unwrap();
    rows.iter()
        .map(|row| row.pointer(pointer).unwrap().clone())
        .collect()
}

/// Returns the names of the groups that have rows, in alphabetical order.
fn list_filled_groups(results: &Value) -> Vec<&'static str> {
    let groups = ["customers", "invoices", "parts", "vehicles", "work_orders"];
    groups
        .into_iter()
        .filter(|group| results[group][0].is_object())
        .collect()
}
