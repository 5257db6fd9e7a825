use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::invoices::{
    create_order_with_lines, create_priced_order, create_test_invoice, get_invoice, issue_invoice,
    pay_invoice, record_prepayment, update_invoice_customer, void_invoice,
};
use crate::support::spreadsheets::import_namesakes;
use crate::support::{ApiClient, create_test_workshop, list_field_values};

async fn list_invoices(client: &ApiClient, query: &str) -> Value {
    client.get(format!("/invoices?{query}")).await.expect_ok()
}

async fn list_numbers(client: &ApiClient, query: &str) -> Vec<Value> {
    list_field_values(&list_invoices(client, query).await, "number")
}

#[sqlx::test]
async fn partial_payment_splits_invoice_into_collected_and_unpaid(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "450.00", false)]).await;
    pay_invoice(owner, &issue_invoice(owner, &order).await, "20.00").await;

    let collected = owner
        .get("/payments?from=2027-01-10&to=2027-01-10")
        .await
        .expect_ok();

    assert_eq!(collected["total_amount"], "20.00");
    assert_eq!(
        list_invoices(owner, "status=unpaid").await["total_amount"],
        "430.00"
    );
}

#[sqlx::test]
async fn invoice_becomes_overdue_at_local_midnight(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    workshop.app.set_time("2027-01-31T09:00:00Z");
    let invoice = create_test_invoice(owner).await;

    for (time, is_overdue) in [
        ("2027-01-31T20:59:59Z", false),
        ("2027-01-31T21:00:00Z", true),
    ] {
        workshop.app.set_time(time);
        assert_eq!(get_invoice(owner, &invoice).await["is_overdue"], is_overdue);
        assert_eq!(
            list_invoices(owner, "status=overdue").await["total_count"],
            u8::from(is_overdue)
        );
    }
}

#[sqlx::test]
async fn list_invoices_filters_by_status(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    create_test_invoice(owner).await;
    pay_invoice(owner, &create_test_invoice(owner).await, "230").await;
    void_invoice(owner, &create_test_invoice(owner).await).await;

    assert_eq!(list_numbers(owner, "status=unpaid").await, ["INV-000001"]);
    assert_eq!(list_numbers(owner, "status=paid").await, ["INV-000002"]);
    assert_eq!(list_numbers(owner, "status=void").await, ["INV-000003"]);
}

#[sqlx::test]
async fn list_invoices_filters_by_due_date(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    create_test_invoice(owner).await;
    workshop.app.set_time("2027-01-11T09:00:00Z");
    create_test_invoice(owner).await;

    assert_eq!(
        list_numbers(owner, "due_to=2027-01-10").await,
        ["INV-000001"]
    );
    assert_eq!(
        list_numbers(owner, "due_from=2027-01-11").await,
        ["INV-000002"]
    );
}

#[sqlx::test]
async fn list_total_nets_out_prepayments_and_credit_notes(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "100").await;
    issue_invoice(owner, &order).await;
    void_invoice(owner, &create_test_invoice(owner).await).await;

    let page = list_invoices(owner, "from=2027-01-10&to=2027-01-10").await;

    assert_eq!(
        (&page["total_count"], &page["total_amount"]),
        (&json!(4), &json!("230.00"))
    );
}

#[sqlx::test]
async fn list_invoices_finds_number_in_either_digit_set(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    create_test_invoice(owner).await;
    create_test_invoice(owner).await;

    for query in ["INV-000002", "inv 2", "٠٠٠٠٠٢"] {
        assert_eq!(
            list_numbers(owner, &format!("q={query}")).await,
            ["INV-000002"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn list_invoices_finds_customer_name(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    update_invoice_customer(
        owner,
        &create_test_invoice(owner).await,
        json!({ "name": "أحمد" }),
    )
    .await;
    create_test_invoice(owner).await;

    assert_eq!(list_numbers(owner, "q=احمد").await, ["INV-000001"]);
}

#[sqlx::test]
async fn list_invoices_finds_common_customer_name(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    import_namesakes(owner, "Nawaf", "Kia").await;
    let invoice = create_test_invoice(owner).await;
    update_invoice_customer(owner, &invoice, json!({ "name": "Nawaf" })).await;
    create_test_invoice(owner).await;

    assert_eq!(list_numbers(owner, "q=nawaf").await, ["INV-000001"]);
}

#[sqlx::test]
async fn list_invoices_continues_from_cursor(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    for _ in 0..3 {
        create_test_invoice(owner).await;
    }
    let first_page = list_invoices(owner, "limit=2").await;

    let query = format!(
        "limit=2&cursor={}",
        first_page["next_cursor"].as_str().unwrap()
    );

    assert_eq!(list_numbers(owner, &query).await, ["INV-000001"]);
}
