//! Builders of invoices, prepayments and payments. A `send_` function leaves the response unchecked.

use miftah_dev::api_client::ApiResponse;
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
    send_invoice(client, order, json!({})).await.expect_ok()
}

/// Creates an unpaid invoice of 200.00 plus tax: 230.00 in a Saudi workshop.
pub async fn create_test_invoice(client: &ApiClient) -> Value {
    issue_invoice(client, &create_priced_order(client, &["200.00"]).await).await
}

/// Records a cash payment and returns it.
pub async fn pay_invoice(client: &ApiClient, invoice: &Value, amount: &str) -> Value {
    send_payment(client, invoice, amount).await.expect_ok()
}

/// Takes a prepayment by card and returns its invoice.
pub async fn record_prepayment(client: &ApiClient, order: &Value, amount: &str) -> Value {
    send_prepayment(client, order, amount).await.expect_ok()
}

pub async fn void_invoice(client: &ApiClient, invoice: &Value) -> Value {
    send_void(client, invoice).await.expect_ok()
}

pub async fn get_invoice(client: &ApiClient, invoice: &Value) -> Value {
    client
        .get(format!("/invoices/{}", get_id(invoice)))
        .await
        .expect_ok()
}

/// Creates an order whose approved work is one labour line per `(qty, unit_price, taxable)`.
pub async fn create_order_with_lines(client: &ApiClient, lines: &[(&str, &str, bool)]) -> Value {
    let lines = lines.iter().map(|(qty, unit_price, taxable)| {
        json!({
            "kind": "labour", "description": "Service", "qty": qty, "unit_price": unit_price,
            "taxable": taxable,
        })
    });
    create_approved_order(client, lines.collect()).await
}

pub async fn send_invoice(client: &ApiClient, order: &Value, body: Value) -> ApiResponse {
    client
        .post(format!("/work-orders/{}/invoices", get_id(order)), body)
        .await
}

/// Sends a cash payment.
pub async fn send_payment(client: &ApiClient, invoice: &Value, amount: &str) -> ApiResponse {
    let path = format!("/invoices/{}/payments", get_id(invoice));
    client
        .post(path, json!({ "amount": amount, "method": "cash" }))
        .await
}

/// Sends a prepayment by card.
pub async fn send_prepayment(client: &ApiClient, order: &Value, amount: &str) -> ApiResponse {
    let path = format!("/work-orders/{}/prepayments", get_id(order));
    client
        .post(path, json!({ "amount": amount, "method": "card" }))
        .await
}

pub async fn send_void(client: &ApiClient, invoice: &Value) -> ApiResponse {
    let path = format!("/invoices/{}/void", get_id(invoice));
    client.post(path, json!({ "reason": "Wrong price" })).await
}

pub async fn send_reversal(client: &ApiClient, payment: &Value) -> ApiResponse {
    let path = format!("/payments/{}/reverse", get_id(payment));
    client
        .post(path, json!({ "reason": "Typed the wrong amount" }))
        .await
}

pub async fn get_credit_note(client: &ApiClient, void_invoice: &Value) -> Value {
    get_invoice(client, &json!({ "id": void_invoice["credit_note_id"] })).await
}

/// Returns the body of `/invoices/{id}/document` or `/invoices/{id}/xml`.
pub async fn get_invoice_text(client: &ApiClient, invoice: &Value, format: &str) -> String {
    let response = client
        .get(format!("/invoices/{}/{format}", get_id(invoice)))
        .await;
    assert_eq!(response.status, 200, "{}", response.get_text());
    response.get_text()
}

/// Returns revenue, tax collected and collections.
pub async fn get_report_figures(client: &ApiClient, from: &str, to: &str) -> [String; 3] {
    let report = client
        .get(format!("/reports?from={from}&to={to}"))
        .await
        .expect_ok();
    get_texts(&report, ["revenue", "tax_collected", "collections"])
}

pub async fn get_january_figures(client: &ApiClient) -> [String; 3] {
    get_report_figures(client, "2027-01-01", "2027-01-31").await
}

pub async fn update_invoice_customer(client: &ApiClient, record: &Value, update: Value) {
    let path = format!("/customers/{}", record["customer_id"].as_str().unwrap());
    client.patch(path, update).await.expect_ok();
}

#[track_caller]
pub fn get_texts<const COUNT: usize>(record: &Value, fields: [&str; COUNT]) -> [String; COUNT] {
    fields.map(|field| match record[field].as_str() {
        Some(text) => text.to_owned(),
        None => panic!("field {field} of {record} is not a string"),
    })
}
