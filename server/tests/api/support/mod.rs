//! Builders that the API tests share. They create records through the API.

pub mod accounts;
mod app;
pub mod check_in;
pub mod concurrency;
pub mod estimates;
pub mod invoices;
pub mod media;
pub mod spreadsheets;
pub mod store;
pub mod work_orders;
mod workshop;

pub use app::{TEST_PASSWORD, TestApp};
pub use miftah_dev::api_client::{ApiClient, get_id};
pub use workshop::{TestWorkshop, create_test_workshop};

/// Returns `field` of each row in a page's `items`.
pub fn list_field_values(page: &serde_json::Value, field: &str) -> Vec<serde_json::Value> {
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

/// Returns the JSON object `defaults` with the fields of `overrides` on top.
fn merge_fields(
    mut defaults: serde_json::Value,
    overrides: serde_json::Value,
) -> serde_json::Value {
    for (field, value) in overrides.as_object().unwrap() {
        defaults[field] = value.clone();
    }
    defaults
}
