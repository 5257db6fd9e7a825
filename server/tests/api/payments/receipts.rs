use serde_json::Value;
use sqlx::PgPool;

use crate::support::invoices::{create_test_invoice, pay_invoice, send_reversal};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn get_receipt(client: &ApiClient, payment: &Value) -> String {
    client
        .get(format!("/payments/{}/document", get_id(payment)))
        .await
        .get_text()
}

#[sqlx::test]
async fn receipt_shows_balance_as_of_its_payment(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    let payment = pay_invoice(owner, &invoice, "100").await;
    pay_invoice(owner, &invoice, "130").await;

    let receipt = get_receipt(owner, &payment).await;

    for expected in ["سند قبض", "RCT-000001", "SAR 100.00", "SAR 130.00"] {
        assert!(receipt.contains(expected), "{expected}");
    }
}

#[sqlx::test]
async fn receipt_of_reversed_payment_names_reversal(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let payment = pay_invoice(owner, &create_test_invoice(owner).await, "100").await;
    send_reversal(owner, &payment).await.expect_ok();

    let receipt = get_receipt(owner, &payment).await;

    assert!(receipt.contains("RCT-000002") && receipt.contains("Typed the wrong amount"));
}
