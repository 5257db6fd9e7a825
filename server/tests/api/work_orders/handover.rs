use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{build_part_line, create_approved_order};
use crate::support::invoices::{issue_invoice, pay_invoice};
use crate::support::store::{create_part, issue_part_request, load_part, request_new_part};
use crate::support::work_orders::{
    build_order_path, complete_tasks, create_order_in_progress, create_ready_order, deliver_order,
    list_order_events, load_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn hand_over(client: &ApiClient, order: &Value) -> ApiResponse {
    client
        .post(build_order_path(order, "/handover"), json!({}))
        .await
}

async fn grant_payment_terms(owner: &ApiClient, order: &Value) {
    let path = format!("/customers/{}", order["customer_id"].as_str().unwrap());
    owner
        .patch(path, json!({ "payment_terms_days": 30 }))
        .await
        .expect_ok();
}

#[sqlx::test]
async fn reception_hands_over_paid_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_ready_order(&workshop.owner).await;
    pay_invoice(
        &workshop.owner,
        &issue_invoice(&workshop.owner, &order).await,
        "230",
    )
    .await;
    let reception = workshop.add_member("reception").await.client;

    assert_eq!(
        hand_over(&reception, &order).await.expect_ok()["stage"],
        "delivered"
    );
}

#[sqlx::test]
async fn handover_refuses_order_that_is_not_ready(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_order_in_progress(&owner).await;

    hand_over(&owner, &order)
        .await
        .expect_error(409, "invalid_stage");
}

#[sqlx::test]
async fn handover_refuses_partly_paid_order_and_leaves_it_ready(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;
    pay_invoice(&owner, &issue_invoice(&owner, &order).await, "30").await;

    let refusal = hand_over(&owner, &order)
        .await
        .expect_error(409, "handover_needs_payment");

    assert_eq!(refusal["params"]["balance"], "200.00");
    assert_eq!(load_order(&owner, &order).await["stage"], "ready");
}

#[sqlx::test]
async fn payment_terms_allow_handover_once_the_invoice_is_issued(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;
    grant_payment_terms(&owner, &order).await;

    hand_over(&owner, &order)
        .await
        .expect_error(409, "handover_needs_invoice");
    issue_invoice(&owner, &order).await;

    assert_eq!(
        hand_over(&owner, &order).await.expect_ok()["stage"],
        "delivered"
    );
}

#[sqlx::test]
async fn owner_override_is_recorded_with_its_reason(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;

    deliver_order(&owner, &order).await;

    let event = &list_order_events(&owner, &order).await[0];
    assert_eq!(
        (&event["kind"], &event["reason"]),
        (&json!("handover_overridden"), &json!("Pays on Thursday"))
    );
}

#[sqlx::test]
async fn reception_cannot_override(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_ready_order(&workshop.owner).await;
    let reception = workshop.add_member("reception").await.client;

    let response = reception
        .post(
            build_order_path(&order, "/handover"),
            json!({ "override_reason": "Regular" }),
        )
        .await;

    response.expect_error(403, "forbidden");
}

#[sqlx::test]
async fn handover_cancels_open_part_requests(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;
    request_new_part(&owner, &order).await;

    let order = deliver_order(&owner, &order).await;

    assert_eq!(order["part_requests"][0]["status"], "cancelled");
}

#[sqlx::test]
async fn warranty_job_priced_zero_uses_stock_and_is_handed_over_without_payment(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;
    let line = build_part_line(&load_part(&owner, &part_id).await, "1", "0");
    let order = create_approved_order(&owner, json!([line])).await;
    issue_part_request(
        &owner,
        &get_id(&load_order(&owner, &order).await["part_requests"][0]),
    )
    .await;
    complete_tasks(&owner, &order).await;

    assert_eq!(issue_invoice(&owner, &order).await["status"], "paid");
    assert_eq!(
        hand_over(&owner, &order).await.expect_ok()["stage"],
        "delivered"
    );
    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "9");
}
