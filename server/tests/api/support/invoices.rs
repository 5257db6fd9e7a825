use serde_json::{Value, json};

use super::estimates::{build_labour_line, create_approved_order};
use super::{ApiClient, get_id};

/// Creates an order whose approved work is one taxable labour line per price.
pub async fn create_priced_order(client: &ApiClient, prices: &[&str]) -> Value {
    let lines = prices
        .iter()
        .map(|price| build_labour_line("Service", price));
    create_approved_order(client, lines.collect()).await
}

pub async fn issue_invoice(client: &ApiClient, order: &Value) -> Value {
    let path = format!("/work-orders/{}/invoices", get_id(order));
    client.post(path, json!({})).await.expect_ok()
}

/// Creates an unpaid invoice of 200.00 plus tax: 230.00 in a Saudi workshop.
pub async fn create_test_invoice(client: &ApiClient) -> Value {
    issue_invoice(client, &create_priced_order(client, &["200.00"]).await).await
}

/// Records a cash payment and returns it.
pub async fn pay_invoice(client: &ApiClient, invoice: &Value, amount: &str) -> Value {
    let path = format!("/invoices/{}/payments", get_id(invoice));
    let payment = json!({ "amount": amount, "method": "cash" });
    client.post(path, payment).await.expect_ok()
}

/// Takes a prepayment by card and returns its invoice.
pub async fn record_prepayment(client: &ApiClient, order: &Value, amount: &str) -> Value {
    let path = format!("/work-orders/{}/prepayments", get_id(order));
    let payment = json!({ "amount": amount, "method": "card" });
    client.post(path, payment).await.expect_ok()
}

pub async fn void_invoice(client: &ApiClient, invoice: &Value) -> Value {
    let path = format!("/invoices/{}/void", get_id(invoice));
    client
        .post(path, json!({ "reason": "Wrong price" }))
        .await
        .expect_ok()
}

pub async fn get_invoice(client: &ApiClient, invoice: &Value) -> Value {
    client
        .get(format!("/invoices/{}", get_id(invoice)))
        .await
        .expect_ok()
}
