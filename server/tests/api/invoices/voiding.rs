use serde_json::json;
use sqlx::PgPool;

use crate::support::invoices::{
    create_priced_order, create_test_invoice, get_credit_note, get_january_figures,
    get_report_figures, get_texts, issue_invoice, pay_invoice, send_payment, send_reversal,
    send_void, void_invoice,
};
use crate::support::{create_test_workshop, get_id};

#[sqlx::test]
async fn void_invoice_issues_credit_note_in_same_series(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = void_invoice(owner, &create_test_invoice(owner).await).await;

    let credit_note = get_credit_note(owner, &invoice).await;

    assert_eq!(get_texts(&invoice, ["status", "balance"]), ["void", "0.00"]);
    assert_eq!(
        get_texts(&credit_note, ["number", "title", "total"]),
        ["INV-000002", "credit_note", "230.00"]
    );
    assert_eq!(
        get_texts(&credit_note["credited_invoice"], ["number", "reason"]),
        ["INV-000001", "Wrong price"]
    );
}

#[sqlx::test]
async fn void_invoice_refunds_each_standing_payment_by_its_method(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    send_reversal(owner, &pay_invoice(owner, &invoice, "5").await)
        .await
        .expect_ok();
    pay_invoice(owner, &invoice, "100").await;
    let card_payment = json!({ "amount": "130", "method": "card" });
    owner
        .post(
            format!("/invoices/{}/payments", get_id(&invoice)),
            card_payment,
        )
        .await
        .expect_ok();

    let invoice = void_invoice(owner, &invoice).await;

    let payments = invoice["payments"].as_array().unwrap().iter();
    let refunds = payments.filter(|payment| payment["kind"] == "refund");
    let refunds: Vec<_> = refunds
        .map(|refund| get_texts(refund, ["method", "amount"]))
        .collect();
    assert_eq!(refunds, [["cash", "-100.00"], ["card", "-130.00"]]);
}

#[sqlx::test]
async fn void_invoice_leaves_past_period_unchanged(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let invoice = create_test_invoice(owner).await;
    pay_invoice(owner, &invoice, "230.00").await;
    workshop.app.set_time("2027-02-05T09:00:00Z");

    void_invoice(owner, &invoice).await;

    assert_eq!(
        get_january_figures(owner).await,
        ["200.00", "30.00", "230.00"]
    );
    assert_eq!(
        get_report_figures(owner, "2027-02-01", "2027-02-28").await,
        ["-200.00", "-30.00", "-230.00"]
    );
}

#[sqlx::test]
async fn order_can_be_invoiced_again_after_void(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    void_invoice(owner, &issue_invoice(owner, &order).await).await;

    assert_eq!(issue_invoice(owner, &order).await["number"], "INV-000003");
}

#[sqlx::test]
async fn void_invoice_requires_reason(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let path = format!(
        "/invoices/{}/void",
        get_id(&create_test_invoice(owner).await)
    );

    owner
        .post(path, json!({ "reason": " " }))
        .await
        .expect_field_error("reason", "required");
}

#[sqlx::test]
async fn void_invoice_refuses_void_invoice_and_credit_note(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = void_invoice(owner, &create_test_invoice(owner).await).await;

    for document in [&invoice, &get_credit_note(owner, &invoice).await] {
        send_void(owner, document)
            .await
            .expect_error(409, "invoice_not_voidable");
    }
}

#[sqlx::test]
async fn payment_concurrent_with_void_leaves_nothing_collected(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    tokio::join!(
        send_payment(owner, &invoice, "230"),
        void_invoice(owner, &invoice)
    );

    assert_eq!(get_january_figures(owner).await, ["0.00", "0.00", "0.00"]);
}
