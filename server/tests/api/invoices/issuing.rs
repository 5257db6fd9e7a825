use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{build_labour_line, create_sent_estimate, send_estimate};
use crate::support::invoices::{
    create_priced_order, create_test_invoice, get_invoice_text, get_texts, issue_invoice,
    pay_invoice, send_invoice, update_invoice_customer, void_invoice,
};
use crate::support::work_orders::cancel_order;
use crate::support::{TestWorkshop, create_test_workshop};

#[sqlx::test]
async fn issue_invoice_bills_only_approved_lines(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let sent = create_sent_estimate(owner).await;
    sent.respond(owner, &[1]).await;

    let invoice = issue_invoice(owner, &sent.order).await;

    assert_eq!(
        get_texts(&invoice, ["number", "status", "total", "balance"]),
        ["INV-000001", "unpaid", "230.00", "230.00"]
    );
}

#[sqlx::test]
async fn issue_invoice_refuses_order_without_approved_line(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_test_order(owner).await;

    send_invoice(owner, &order, json!({}))
        .await
        .expect_error(409, "nothing_to_invoice");
}

#[sqlx::test]
async fn issue_invoice_refuses_while_estimate_awaits_response(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    send_estimate(
        owner,
        &order,
        json!([build_labour_line("Extra work", "50")]),
    )
    .await;

    send_invoice(owner, &order, json!({}))
        .await
        .expect_error(409, "estimate_awaiting_response");
}

#[sqlx::test]
async fn issue_invoice_ignores_expired_estimate(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let order = create_priced_order(owner, &["200"]).await;
    send_estimate(
        owner,
        &order,
        json!([build_labour_line("Extra work", "50")]),
    )
    .await;
    workshop.app.set_time("2027-01-24T09:30:00Z");

    assert_eq!(issue_invoice(owner, &order).await["total"], "230.00");
}

#[sqlx::test]
async fn issue_invoice_refuses_cancelled_order(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    cancel_order(owner, &order).await.expect_ok();

    send_invoice(owner, &order, json!({}))
        .await
        .expect_error(409, "order_cancelled");
}

#[sqlx::test]
async fn issue_invoice_refuses_total_that_user_did_not_see(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;

    let response = send_invoice(owner, &order, json!({ "expected_total": "115.00" })).await;

    assert_eq!(
        response.expect_error(409, "invoice_total_changed")["params"]["total_amount"],
        "230.00"
    );
}

#[sqlx::test]
async fn issue_invoice_adds_payment_terms_to_local_date(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let order = create_priced_order(owner, &["200"]).await;
    update_invoice_customer(owner, &order, json!({ "payment_terms_days": 30 })).await;
    workshop.app.set_time("2027-01-10T21:30:00Z");

    assert_eq!(issue_invoice(owner, &order).await["due_date"], "2027-02-10");
}

#[sqlx::test]
async fn issue_invoice_numbers_each_workshop_separately(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    create_test_invoice(owner).await;
    let other_workshop = TestWorkshop::create_saudi(&workshop.app).await;

    assert_eq!(
        create_test_invoice(&other_workshop.owner).await["number"],
        "INV-000001"
    );
}

#[sqlx::test]
async fn twenty_concurrent_invoices_get_consecutive_numbers(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let orders = join_all((0..20).map(|_| create_priced_order(owner, &["200"]))).await;

    let invoices = join_all(orders.iter().map(|order| issue_invoice(owner, order))).await;

    let mut numbers: Vec<&str> = invoices
        .iter()
        .map(|invoice| invoice["number"].as_str().unwrap())
        .collect();
    numbers.sort();
    let expected: Vec<String> = (1..=20).map(|number| format!("INV-{number:06}")).collect();
    assert_eq!(numbers, expected);
}

#[sqlx::test]
async fn order_invoiced_twice_concurrently_gets_one_invoice(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;

    let mut responses = join_all((0..2).map(|_| send_invoice(owner, &order, json!({})))).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_ok();
    responses[1].expect_error(409, "already_invoiced");
}

#[sqlx::test]
async fn database_rejects_editing_or_deleting_documents(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    pay_invoice(owner, &create_test_invoice(owner).await, "10").await;

    for statement in [
        "UPDATE invoices SET due_date = due_date + 1",
        "UPDATE invoices SET snapshot = '{}'",
        "DELETE FROM invoices",
        "UPDATE payments SET amount = 1",
        "DELETE FROM payments",
        "DELETE FROM audit_log",
    ] {
        let error = sqlx::query(statement)
            .execute(&workshop.app.state.pool)
            .await
            .unwrap_err();
        let raised_by_trigger = error.as_database_error().unwrap().code().unwrap() == "P0001";
        assert!(raised_by_trigger, "{statement}: {error}");
    }
}

#[sqlx::test]
async fn document_actions_are_written_to_audit_log(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let invoice = create_test_invoice(owner).await;
    pay_invoice(owner, &invoice, "230").await;
    get_invoice_text(owner, &invoice, "document").await;
    void_invoice(owner, &invoice).await;

    let actions: Vec<String> =
        sqlx::query_scalar("SELECT action FROM audit_log WHERE record_id IS NOT NULL ORDER BY id")
            .fetch_all(&workshop.app.state.pool)
            .await
            .unwrap();

    assert_eq!(
        actions,
        [
            "invoice_issued",
            "payment_recorded",
            "invoice_printed",
            "credit_note_issued",
            "payment_refunded",
            "invoice_voided"
        ]
    );
}
