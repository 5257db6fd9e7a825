use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{
    build_labour_line, create_approved_order, create_sent_estimate, create_stock_line,
    load_estimate_overview,
};
use crate::support::invoices::{issue_invoice, void_invoice};
use crate::support::work_orders::{complete_tasks, deliver_order, load_order};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn post_order_action(
    client: &ApiClient,
    order: &Value,
    action: &str,
    body: Value,
) -> ApiResponse {
    client
        .post(format!("/work-orders/{}/{action}", get_id(order)), body)
        .await
}

async fn withdraw_line(client: &ApiClient, order: &Value, index: usize) -> ApiResponse {
    let overview = load_estimate_overview(client, order).await;
    let action = format!(
        "estimate-lines/{}/withdraw",
        get_id(&overview["items"][0]["lines"][index])
    );
    post_order_action(client, order, &action, json!({ "reason": "Not needed" })).await
}

async fn record_correction(client: &ApiClient, order: &Value) -> ApiResponse {
    let body = json!({ "lines": [build_labour_line("Wash", "100")], "reason": "Wrong price" });
    post_order_action(client, order, "corrected-lines", body).await
}

async fn create_delivered_order_with_void_invoice(owner: &ApiClient) -> Value {
    let order = create_approved_order(owner, json!([build_labour_line("Wash", "1000")])).await;
    complete_tasks(owner, &order).await;
    let invoice = issue_invoice(owner, &order).await;
    deliver_order(owner, &order).await;
    void_invoice(owner, &invoice).await;
    order
}

#[sqlx::test]
async fn withdraw_line_removes_it_from_total(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[0, 1]).await;

    let estimate = withdraw_line(&workshop.owner, &sent.order, 0)
        .await
        .expect_ok();

    assert_eq!(estimate["total"], "230.00");
}

#[sqlx::test]
async fn withdraw_line_cancels_its_task_and_part_request(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let part_line = create_stock_line(&workshop.owner).await;
    let lines = json!([build_labour_line("Fit pads", "100"), part_line]);
    let order = create_approved_order(&workshop.owner, lines).await;

    for index in [0, 1] {
        withdraw_line(&workshop.owner, &order, index)
            .await
            .expect_ok();
    }

    let detail = load_order(&workshop.owner, &order).await;
    assert_eq!(detail["tasks"][0]["status"], "cancelled");
    assert_eq!(detail["part_requests"][0]["status"], "cancelled");
}

#[sqlx::test]
async fn withdraw_line_refuses_declined_line(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[1]).await;

    let response = withdraw_line(&workshop.owner, &sent.order, 0).await;

    response.expect_error(409, "estimate_line_not_billable");
}

#[sqlx::test]
async fn withdraw_line_is_refused_while_final_invoice_stands(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order =
        create_approved_order(&workshop.owner, json!([build_labour_line("Wash", "10")])).await;
    issue_invoice(&workshop.owner, &order).await;

    let response = withdraw_line(&workshop.owner, &order, 0).await;

    response.expect_error(409, "estimate_blocked_by_invoice");
}

#[sqlx::test]
async fn corrected_line_is_billed_in_place_of_withdrawn_line(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_delivered_order_with_void_invoice(&workshop.owner).await;
    withdraw_line(&workshop.owner, &order, 0).await.expect_ok();

    record_correction(&workshop.owner, &order).await.expect_ok();

    let invoice = issue_invoice(&workshop.owner, &order).await;
    assert_eq!(invoice["total"], "115.00");
}

#[sqlx::test]
async fn corrected_line_creates_no_task_and_keeps_stage(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_delivered_order_with_void_invoice(&workshop.owner).await;

    record_correction(&workshop.owner, &order).await.expect_ok();

    let detail = load_order(&workshop.owner, &order).await;
    assert_eq!(detail["stage"], "delivered");
    assert_eq!(detail["tasks"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn corrected_line_is_refused_on_open_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order =
        create_approved_order(&workshop.owner, json!([build_labour_line("Wash", "10")])).await;

    let response = record_correction(&workshop.owner, &order).await;

    response.expect_error(409, "correction_not_allowed");
}

#[sqlx::test]
async fn withdraw_line_keeps_the_requests_of_other_lines(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let lines = json!([
        build_labour_line("Fit pads", "100"),
        create_stock_line(&owner).await
    ]);
    let order = create_approved_order(&owner, lines).await;

    withdraw_line(&owner, &order, 0).await.expect_ok();

    assert_eq!(
        load_order(&owner, &order).await["part_requests"][0]["status"],
        "requested"
    );
}
