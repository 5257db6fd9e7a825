mod money;
mod operations;
mod periods;

use serde_json::Value;

use crate::support::ApiClient;

async fn load_report(client: &ApiClient, from: &str, to: &str) -> Value {
    client
        .get(format!("/reports?from={from}&to={to}"))
        .await
        .expect_ok()
}

async fn load_january_report(client: &ApiClient) -> Value {
    load_report(client, "2027-01-01", "2027-01-31").await
}

fn list_row_values(rows: &Value, field: &str) -> Vec<Value> {
    rows.as_array()
        .unwrap()
        .iter()
        .map(|row| row[field].clone())
        .collect()
}
