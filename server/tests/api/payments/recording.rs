use sqlx::PgPool;

use crate::support::invoices::{
    create_order_with_lines, create_priced_order, create_test_invoice, get_credit_note,
    get_invoice, get_january_figures, get_texts, issue_invoice, pay_invoice, record_prepayment,
    send_payment, send_reversal, void_invoice,
};
use crate::support::{create_test_workshop, list_field_values};

#[sqlx::test]
async fn record_payment_rejects_amount_above_balance(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    let error = send_payment(owner, &invoice, "250")
        .await
        .expect_error(409, "payment_exceeds_balance");

    assert_eq!(error["params"]["balance"], "230.00");
    assert_eq!(get_invoice(owner, &invoice).await, invoice);
}

#[sqlx::test]
async fn split_payments_settle_invoice_exactly(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "300.29", false)]).await;
    let invoice = issue_invoice(owner, &order).await;

    pay_invoice(owner, &invoice, "90.09").await;
    assert_eq!(get_invoice(owner, &invoice).await["status"], "partial");
    pay_invoice(owner, &invoice, "210.20").await;
    assert_eq!(get_invoice(owner, &invoice).await["status"], "paid");
}

#[sqlx::test]
async fn record_payment_rejects_invalid_amounts(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    for (amount, code) in [
        ("0", "out_of_range"),
        ("-1", "out_of_range"),
        ("1.005", "too_many_decimals"),
        ("NaN", "invalid_value"),
    ] {
        send_payment(owner, &invoice, amount)
            .await
            .expect_field_error("amount", code);
    }
}

#[sqlx::test]
async fn record_payment_refuses_void_invoice_and_credit_note(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = void_invoice(owner, &create_test_invoice(owner).await).await;

    for document in [&invoice, &get_credit_note(owner, &invoice).await] {
        send_payment(owner, document, "1")
            .await
            .expect_error(409, "invoice_not_payable");
    }
}

#[sqlx::test]
async fn reversal_removes_payment_from_collections(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    send_reversal(owner, &pay_invoice(owner, &invoice, "200.00").await)
        .await
        .expect_ok();
    pay_invoice(owner, &invoice, "20.00").await;

    assert_eq!(get_january_figures(owner).await[2], "20.00");
}

#[sqlx::test]
async fn reversal_reopens_paid_invoice(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    send_reversal(owner, &pay_invoice(owner, &invoice, "230").await)
        .await
        .expect_ok();

    assert_eq!(
        get_texts(&get_invoice(owner, &invoice).await, ["status", "balance"]),
        ["unpaid", "230.00"]
    );
}

#[sqlx::test]
async fn reverse_payment_refuses_reversed_payment_and_reversal(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let payment = pay_invoice(owner, &create_test_invoice(owner).await, "100").await;
    let reversal = send_reversal(owner, &payment).await.expect_ok();

    for row in [&payment, &reversal] {
        send_reversal(owner, row)
            .await
            .expect_error(409, "payment_not_reversible");
    }
}

#[sqlx::test]
async fn payment_counts_on_local_date(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let invoice = create_test_invoice(owner).await;
    workshop.app.set_time("2027-01-31T21:30:00Z");

    pay_invoice(owner, &invoice, "230").await;

    let page = owner
        .get("/payments?from=2027-02-01&to=2027-02-01")
        .await
        .expect_ok();
    assert_eq!(page["total_amount"], "230.00");
    assert_eq!(get_january_figures(owner).await[2], "0.00");
}

#[sqlx::test]
async fn list_payments_filters_by_method(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "100").await;
    pay_invoice(owner, &issue_invoice(owner, &order).await, "130").await;

    let page = owner
        .get("/payments?from=2027-01-10&method=card")
        .await
        .expect_ok();

    assert_eq!(list_field_values(&page, "amount"), ["100.00"]);
    assert_eq!(page["total_amount"], "100.00");
}
