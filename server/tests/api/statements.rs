use serde_json::Value;
use sqlx::PgPool;

use crate::support::create_test_workshop;
use crate::support::invoices::{
    create_priced_order, create_test_invoice, get_texts, issue_invoice, pay_invoice,
    record_prepayment, void_invoice,
};

fn build_statement_path(invoice: &Value, suffix: &str) -> String {
    format!(
        "/customers/{}/statement{suffix}",
        invoice["customer_id"].as_str().unwrap()
    )
}

#[sqlx::test]
async fn statement_carries_earlier_activity_as_opening_balance(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let invoice = create_test_invoice(owner).await;
    for (time, amount) in [
        ("2027-01-31T20:59:59Z", "30"),
        ("2027-01-31T21:00:00Z", "50"),
        ("2027-03-01T09:00:00Z", "100"),
    ] {
        workshop.app.set_time(time);
        pay_invoice(owner, &invoice, amount).await;
    }

    let statement = owner
        .get(build_statement_path(
            &invoice,
            "?from=2027-02-01&to=2027-02-28",
        ))
        .await
        .expect_ok();

    assert_eq!(
        get_texts(
            &statement,
            [
                "opening_balance",
                "paid_amount",
                "closing_balance",
                "current_balance"
            ]
        ),
        ["200.00", "50.00", "150.00", "50.00"]
    );
}

#[sqlx::test]
async fn statement_lists_entries_with_running_balance(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "100").await;
    workshop.app.set_time("2027-01-11T09:00:00Z");
    let invoice = issue_invoice(owner, &order).await;
    pay_invoice(owner, &invoice, "30").await;
    workshop.app.set_time("2027-01-12T09:00:00Z");
    void_invoice(owner, &invoice).await;

    let statement = owner
        .get(build_statement_path(
            &invoice,
            "?from=2027-01-01&to=2027-01-31",
        ))
        .await
        .expect_ok();

    let entries = statement["entries"].as_array().unwrap().iter();
    let entries: Vec<_> = entries
        .map(|entry| get_texts(entry, ["kind", "balance"]))
        .collect();
    assert_eq!(
        entries,
        [
            ["prepayment", "100.00"],
            ["payment", "0.00"],
            ["final", "130.00"],
            ["payment", "100.00"],
            ["credit_note", "-30.00"],
            ["refund", "0.00"]
        ]
    );
}

#[sqlx::test]
async fn statement_rejects_reversed_period(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let path = build_statement_path(
        &create_test_invoice(owner).await,
        "?from=2027-02-01&to=2027-01-01",
    );

    owner
        .get(path)
        .await
        .expect_field_error("to", "out_of_range");
}

#[sqlx::test]
async fn statement_document_shows_entries_and_closing_balance(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    pay_invoice(owner, &invoice, "30").await;

    let path = build_statement_path(&invoice, "/document?from=2027-01-01&to=2027-01-31");
    let document = owner.get(path).await.get_text();

    for expected in ["كشف حساب", "INV-000001", "RCT-000001", "SAR 200.00"] {
        assert!(document.contains(expected), "{expected}");
    }
}
