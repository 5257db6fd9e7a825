use futures_util::future::join_all;
use sqlx::PgPool;

use crate::support::create_test_workshop;
use crate::support::invoices::{
    create_test_invoice, get_invoice, pay_invoice, send_payment, send_reversal,
};

#[sqlx::test]
async fn one_of_ten_concurrent_full_payments_succeeds(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;

    let responses = join_all((0..10).map(|_| send_payment(owner, &invoice, "230.00"))).await;

    let count_status = |status: u16| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(200), count_status(409)), (1, 9));
}

#[sqlx::test]
async fn payment_repeated_with_one_key_is_recorded_once(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    let retrying_client = owner.with_header("idempotency-key", "payment-1");

    for _ in 0..2 {
        pay_invoice(&retrying_client, &invoice, "100.00").await;
    }

    let invoice = get_invoice(owner, &invoice).await;
    assert_eq!(invoice["paid"], "100.00");
    assert_eq!(invoice["payments"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn concurrent_full_payments_with_one_key_get_same_receipt(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    let retrying_client = owner.with_header("idempotency-key", "payment-1");

    let payments =
        join_all((0..2).map(|_| pay_invoice(&retrying_client, &invoice, "230.00"))).await;

    assert_eq!(payments[0], payments[1]);
}

#[sqlx::test]
async fn payment_reversed_twice_concurrently_is_reversed_once(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    let payment = pay_invoice(owner, &invoice, "100").await;

    let mut responses = join_all((0..2).map(|_| send_reversal(owner, &payment))).await;

    responses.sort_by_key(|response| response.status);
    responses[0].expect_ok();
    responses[1].expect_error(409, "payment_not_reversible");
}
