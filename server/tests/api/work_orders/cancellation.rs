use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::create_sent_estimate;
use crate::support::invoices::{issue_invoice, void_invoice};
use crate::support::store::{
    create_part, create_part_request, issue_part_request, load_part, request_new_part,
};
use crate::support::work_orders::{
    build_order_path, cancel_order, create_order_in_progress, create_ready_order, deliver_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

/// Issues 2 of a stock of 10 to an order, cancels it, and returns the stock.
async fn cancel_with_issued_parts(owner: &ApiClient, return_parts: bool) -> Value {
    let order = create_order_in_progress(owner).await;
    let part_id = create_part(owner, json!({})).await;
    issue_part_request(
        owner,
        &create_part_request(owner, &get_id(&order), &part_id, "2").await,
    )
    .await;
    let cancellation = json!({ "reason": "Sold the car", "return_parts": return_parts });
    owner
        .post(build_order_path(&order, "/cancel"), cancellation)
        .await
        .expect_ok();
    load_part(owner, &part_id).await["on_hand"].clone()
}

#[sqlx::test]
async fn cancel_keeps_the_reason(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let order = cancel_order(&owner, &create_test_order(&owner).await)
        .await
        .expect_ok();

    assert_eq!(order["stage"], "cancelled");
    assert_eq!(
        order["office"]["cancellation_reason"],
        "Customer changed their mind"
    );
}

#[sqlx::test]
async fn cancel_rejects_blank_reason(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;

    let response = owner
        .post(build_order_path(&order, "/cancel"), json!({ "reason": "" }))
        .await;

    response.expect_field_error("reason", "required");
}

#[sqlx::test]
async fn cancel_closes_open_tasks_and_part_requests(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_order_in_progress(&owner).await;
    request_new_part(&owner, &order).await;

    let order = cancel_order(&owner, &order).await.expect_ok();

    assert_eq!(order["tasks"][0]["status"], "cancelled");
    assert_eq!(order["part_requests"][0]["status"], "cancelled");
}

#[sqlx::test]
async fn cancel_expires_the_sent_estimate(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let sent = create_sent_estimate(&owner).await;

    cancel_order(&owner, &sent.order).await.expect_ok();

    let response = owner
        .post(sent.build_token_path("/respond"), sent.build_response(&[0]))
        .await;
    assert_eq!(response.status, 410);
}

#[sqlx::test]
async fn cancel_returns_issued_parts_on_request(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    assert_eq!(cancel_with_issued_parts(&owner, true).await, "10");
}

#[sqlx::test]
async fn cancel_leaves_fitted_parts_out_of_stock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    assert_eq!(cancel_with_issued_parts(&owner, false).await, "8");
}

#[sqlx::test]
async fn cancel_is_refused_until_the_invoice_is_voided(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;
    let invoice = issue_invoice(&owner, &order).await;

    let refusal = cancel_order(&owner, &order)
        .await
        .expect_error(409, "work_order_invoiced");
    void_invoice(&owner, &invoice).await;

    assert_eq!(refusal["params"]["number"], invoice["number"]);
    cancel_order(&owner, &order).await.expect_ok();
}

#[sqlx::test]
async fn cancel_refuses_delivered_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = deliver_order(&owner, &create_ready_order(&owner).await).await;

    cancel_order(&owner, &order)
        .await
        .expect_error(409, "work_order_closed");
}
