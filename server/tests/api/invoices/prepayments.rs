use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::create_test_workshop;
use crate::support::invoices::{
    create_order_with_lines, create_priced_order, get_invoice, get_january_figures, get_texts,
    issue_invoice, record_prepayment, send_invoice, send_prepayment, send_reversal, send_void,
    void_invoice,
};

#[sqlx::test]
async fn prepayment_issues_paid_invoice_with_included_tax(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;

    let invoice = record_prepayment(owner, &order, "115.00").await;

    assert_eq!(
        get_texts(&invoice, ["title", "status", "subtotal", "tax", "total"]),
        ["prepayment_invoice", "paid", "100.00", "15.00", "115.00"]
    );
    assert_eq!(invoice["payments"][0]["receipt_no"], "RCT-000001");
}

#[sqlx::test]
async fn final_invoice_deducts_prepayment_and_reports_tax_once(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "115.00").await;

    let invoice = issue_invoice(owner, &order).await;

    assert_eq!(
        get_texts(&invoice, ["number", "total", "balance"]),
        ["INV-000002", "230.00", "115.00"]
    );
    assert_eq!(
        get_january_figures(owner).await,
        ["200.00", "30.00", "115.00"]
    );
}

#[sqlx::test]
async fn voiding_final_invoice_keeps_prepayment_and_its_tax(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "115.00").await;

    void_invoice(owner, &issue_invoice(owner, &order).await).await;

    assert_eq!(
        get_january_figures(owner).await,
        ["0.00", "15.00", "115.00"]
    );
    assert_eq!(issue_invoice(owner, &order).await["balance"], "115.00");
}

#[sqlx::test]
async fn fully_prepaid_invoice_is_paid_at_issue(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "230.00").await;

    assert_eq!(issue_invoice(owner, &order).await["status"], "paid");
}

#[sqlx::test]
async fn issue_invoice_refuses_total_below_prepayments_until_one_is_voided(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let prepayment = record_prepayment(owner, &order, "230.00").await;
    let discount = json!({ "discount_amount": "20.00" });

    send_invoice(owner, &order, discount.clone())
        .await
        .expect_error(409, "prepayments_exceed_total");

    void_invoice(owner, &prepayment).await;
    assert_eq!(
        send_invoice(owner, &order, discount).await.expect_ok()["balance"],
        "207.00"
    );
}

#[sqlx::test]
async fn prepayment_is_limited_to_uncovered_total(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "200").await;

    let response = send_prepayment(owner, &order, "30.01").await;

    assert_eq!(
        response.expect_error(409, "prepayment_exceeds_limit")["params"]["limit_amount"],
        "30.00"
    );
}

#[sqlx::test]
async fn prepayment_is_limited_to_gross_of_taxable_lines(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "100", true), ("1", "500", false)]).await;

    let response = send_prepayment(owner, &order, "115.01").await;

    assert_eq!(
        response.expect_error(409, "prepayment_exceeds_limit")["params"]["limit_amount"],
        "115.00"
    );
}

#[sqlx::test]
async fn prepayment_carries_no_tax_without_taxable_line(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "500", false)]).await;

    assert_eq!(record_prepayment(owner, &order, "500").await["tax"], "0.00");
}

#[sqlx::test]
async fn prepayment_needs_approved_line(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_test_order(owner).await;

    send_prepayment(owner, &order, "10")
        .await
        .expect_error(409, "nothing_to_invoice");
}

#[sqlx::test]
async fn prepayments_cannot_change_while_final_invoice_stands(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let prepayment = record_prepayment(owner, &order, "100").await;
    issue_invoice(owner, &order).await;

    for response in [
        send_prepayment(owner, &order, "10").await,
        send_void(owner, &prepayment).await,
        send_reversal(owner, &prepayment["payments"][0]).await,
    ] {
        response.expect_error(409, "prepayment_locked");
    }
}

#[sqlx::test]
async fn reversing_prepayment_voids_its_invoice(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let prepayment = record_prepayment(owner, &order, "115").await;

    let reversal = send_reversal(owner, &prepayment["payments"][0])
        .await
        .expect_ok();

    assert_eq!(
        get_texts(&reversal, ["kind", "amount"]),
        ["reversal", "-115.00"]
    );
    assert_eq!(get_invoice(owner, &prepayment).await["status"], "void");
    assert_eq!(get_january_figures(owner).await, ["0.00", "0.00", "0.00"]);
}

#[sqlx::test]
async fn concurrent_prepayments_stay_within_total(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;

    let responses = join_all((0..5).map(|_| send_prepayment(owner, &order, "115"))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        2
    );
}
