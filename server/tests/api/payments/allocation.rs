use futures_util::future::join_all;
use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_vehicle};
use crate::support::estimates::{approve_lines, build_labour_line};
use crate::support::invoices::{issue_invoice, pay_invoice};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

/// Creates three unpaid invoices of 230.00 for one customer, whose orders are in the opposite order.
async fn create_open_invoices(owner: &ApiClient) -> Vec<Value> {
    let vehicle = create_test_vehicle(owner).await;
    let mut orders = Vec::new();
    for _ in 0..3 {
        let order = check_in_vehicle(owner, &vehicle, json!({ "allow_duplicate": true })).await;
        approve_lines(owner, &order, json!([build_labour_line("Service", "200")])).await;
        orders.push(order);
    }
    let mut invoices = Vec::new();
    for order in orders.iter().rev() {
        invoices.push(issue_invoice(owner, order).await);
    }
    invoices
}

async fn send_customer_payment(owner: &ApiClient, invoice: &Value, amount: &str) -> ApiResponse {
    let path = format!(
        "/customers/{}/payments",
        invoice["customer_id"].as_str().unwrap()
    );
    owner
        .post(path, json!({ "amount": amount, "method": "transfer" }))
        .await
}

#[sqlx::test]
async fn customer_payment_settles_oldest_invoices_first(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoices = create_open_invoices(owner).await;
    pay_invoice(owner, &invoices[0], "30").await;

    let allocation = send_customer_payment(owner, &invoices[0], "300")
        .await
        .expect_ok();

    assert_eq!(
        list_field_values(&allocation, "amount"),
        ["200.00", "100.00"]
    );
    assert_eq!(
        list_field_values(&allocation, "invoice_id"),
        [get_id(&invoices[0]), get_id(&invoices[1])]
    );
}

#[sqlx::test]
async fn customer_payment_rejects_amount_above_open_balance(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoices = create_open_invoices(owner).await;

    let response = send_customer_payment(owner, &invoices[0], "690.01").await;

    assert_eq!(
        response.expect_error(409, "payment_exceeds_balance")["params"]["balance"],
        "690.00"
    );
}

#[sqlx::test]
async fn concurrent_customer_and_invoice_payments_all_apply(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoices = create_open_invoices(owner).await;

    let spread = join_all((0..4).map(|_| send_customer_payment(owner, &invoices[0], "150")));
    let direct = join_all((0..3).map(|_| pay_invoice(owner, &invoices[2], "30")));
    let (responses, _) = tokio::join!(spread, direct);

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(
        owner.get("/invoices?status=unpaid").await.expect_ok()["total_count"],
        0
    );
}
