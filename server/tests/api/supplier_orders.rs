use futures_util::future::join_all;
use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::store::{
    create_part, create_part_request, create_supplier, draft_supplier_order, list_sorted_statuses,
    load_part, submit_supplier_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

/// Returns the owner of a new workshop, and a part that is out of stock with a `min_level` of 2.
async fn create_store(pool: PgPool) -> (ApiClient, String) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "0" })).await;
    (owner, part_id)
}

async fn post_action(client: &ApiClient, order_id: &str, action: &str) -> ApiResponse {
    client
        .post(format!("/supplier-orders/{order_id}/{action}"), json!({}))
        .await
}

async fn receive_line(client: &ApiClient, order_id: &str, line: Value) -> ApiResponse {
    let path = format!("/supplier-orders/{order_id}/receive");
    client.post(path, json!({ "lines": [line] })).await
}

/// Submits an order of 10 at 20.00, and receives 4 of them at 22.50.
async fn create_partly_received_order(client: &ApiClient, part_id: &str) -> Value {
    let order_id = submit_supplier_order(client, &[(part_id, "10")]).await;
    let line = json!({ "part_id": part_id, "qty": "4", "cost": "22.50" });
    receive_line(client, &order_id, line).await.expect_ok()
}

async fn list_suggested_quantities(client: &ApiClient, query: &str) -> Vec<Value> {
    let suggestion = client
        .get(format!("/reorder-suggestion?{query}"))
        .await
        .expect_ok();
    let lines = suggestion["lines"].as_array().unwrap();
    lines.iter().map(|line| line["qty"].clone()).collect()
}

#[sqlx::test]
async fn create_order_rejects_invalid_lines(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let supplier_id = create_supplier(&owner).await;
    let build_lines = |qty, cost| json!([{ "part_id": part_id, "qty": qty, "cost": cost }]);
    let cases = [
        (json!([]), "lines", "required"),
        (build_lines("0", "1"), "lines.0.qty", "out_of_range"),
        (
            build_lines("1", "1.005"),
            "lines.0.cost",
            "too_many_decimals",
        ),
        (
            build_lines("999999", "999999999999"),
            "lines",
            "out_of_range",
        ),
    ];

    for (lines, field, code) in cases {
        let draft = json!({ "supplier_id": supplier_id, "lines": lines });
        owner
            .post("/supplier-orders", draft)
            .await
            .expect_field_error(field, code);
    }
}

#[sqlx::test]
async fn update_replaces_lines_of_draft_only(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = draft_supplier_order(&owner, &[(&part_id, "10")]).await;
    let path = format!("/supplier-orders/{order_id}");
    let line = json!({ "part_id": part_id, "qty": "1.5", "cost": "33.33" });
    let draft = json!({ "supplier_id": create_supplier(&owner).await, "lines": [line] });

    let order = owner.patch(&path, draft.clone()).await.expect_ok();
    post_action(&owner, &order_id, "submit").await.expect_ok();

    assert_eq!(order["total"], "50.00");
    owner
        .patch(&path, draft)
        .await
        .expect_error(409, "supplier_order_status_changed");
}

#[sqlx::test]
async fn receive_rejects_draft(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = draft_supplier_order(&owner, &[(&part_id, "10")]).await;

    let response = post_action(&owner, &order_id, "receive").await;

    response.expect_error(409, "supplier_order_status_changed");
}

#[sqlx::test]
async fn partial_receipt_keeps_the_rest_on_order(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;

    let order = create_partly_received_order(&owner, &part_id).await;

    let part = load_part(&owner, &part_id).await;
    assert_eq!(
        json!([order["status"], part["on_hand"], part["on_order"]]),
        json!(["ordered", "4", "6"])
    );
}

#[sqlx::test]
async fn receipt_at_changed_cost_updates_part_cost_and_order_total(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;

    let order = create_partly_received_order(&owner, &part_id).await;

    assert_eq!(load_part(&owner, &part_id).await["cost"], "22.50");
    assert_eq!(order["total"], "210.00");
}

#[sqlx::test]
async fn receipt_without_lines_takes_only_what_is_outstanding(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = get_id(&create_partly_received_order(&owner, &part_id).await);

    post_action(&owner, &order_id, "receive").await.expect_ok();

    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "10");
}

#[sqlx::test]
async fn receipt_above_outstanding_changes_nothing(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = get_id(&create_partly_received_order(&owner, &part_id).await);

    let response = receive_line(&owner, &order_id, json!({ "part_id": part_id, "qty": "7" })).await;

    response.expect_error(409, "receipt_exceeds_outstanding");
    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "4");
}

#[sqlx::test]
async fn partial_receipt_repeated_with_one_key_counts_once(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = submit_supplier_order(&owner, &[(&part_id, "10")]).await;
    let client = owner.with_header("idempotency-key", "receipt-1");

    for _ in 0..2 {
        receive_line(
            &client,
            &order_id,
            json!({ "part_id": part_id, "qty": "4" }),
        )
        .await
        .expect_ok();
    }

    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "4");
}

#[sqlx::test]
async fn order_received_from_two_devices_adds_stock_once(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = submit_supplier_order(&owner, &[(&part_id, "10")]).await;

    let responses = join_all([0; 2].map(|_| post_action(&owner, &order_id, "receive"))).await;

    assert_eq!(list_sorted_statuses(&responses), [200, 409]);
    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "10");
}

#[sqlx::test]
async fn orders_with_parts_in_opposite_order_are_received_concurrently(pool: PgPool) {
    let (owner, first_part_id) = create_store(pool).await;
    let second_part_id = create_part(&owner, json!({})).await;
    let mut lines = [
        (first_part_id.as_str(), "1"),
        (second_part_id.as_str(), "1"),
    ];
    let mut order_ids = Vec::new();
    for _ in 0..6 {
        lines.reverse();
        order_ids.push(submit_supplier_order(&owner, &lines).await);
    }

    let responses = join_all(
        order_ids
            .iter()
            .map(|id| post_action(&owner, id, "receive")),
    )
    .await;

    assert_eq!(list_sorted_statuses(&responses), [200; 6]);
}

#[sqlx::test]
async fn order_with_one_part_on_two_lines_receives_both(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = submit_supplier_order(&owner, &[(&part_id, "3"), (&part_id, "2")]).await;

    let order = post_action(&owner, &order_id, "receive").await.expect_ok();

    assert_eq!(order["status"], "received");
    assert_eq!(load_part(&owner, &part_id).await["on_hand"], "5");
}

#[sqlx::test]
async fn receipt_by_part_fills_its_lines_from_the_first(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = submit_supplier_order(&owner, &[(&part_id, "3"), (&part_id, "2")]).await;

    let response = receive_line(&owner, &order_id, json!({ "part_id": part_id, "qty": "4" })).await;

    let lines = &response.expect_ok()["lines"];
    assert_eq!(
        [&lines[0]["received_qty"], &lines[1]["received_qty"]],
        ["3", "1"]
    );
}

#[sqlx::test]
async fn close_short_drops_the_outstanding_quantity(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = get_id(&create_partly_received_order(&owner, &part_id).await);

    let order = post_action(&owner, &order_id, "close").await.expect_ok();

    assert_eq!([&order["status"], &order["total"]], ["received", "90.00"]);
    assert_eq!(load_part(&owner, &part_id).await["on_order"], "0");
}

#[sqlx::test]
async fn cancel_rejects_partly_received_order(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let order_id = get_id(&create_partly_received_order(&owner, &part_id).await);

    let response = post_action(&owner, &order_id, "cancel").await;

    response.expect_error(409, "supplier_order_partly_received");
}

#[sqlx::test]
async fn ordered_filter_leaves_out_drafts_and_cancelled_orders(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    let lines = [(part_id.as_str(), "1")];
    draft_supplier_order(&owner, &lines).await;
    post_action(
        &owner,
        &submit_supplier_order(&owner, &lines).await,
        "cancel",
    )
    .await
    .expect_ok();
    let open_order_id = submit_supplier_order(&owner, &lines).await;

    let page = owner
        .get("/supplier-orders?status=ordered")
        .await
        .expect_ok();

    assert_eq!(list_field_values(&page, "id"), [open_order_id]);
    assert_eq!(page["total_count"], 1);
}

#[sqlx::test]
async fn suggestion_restocks_low_parts_to_twice_their_minimum(pool: PgPool) {
    let (owner, _) = create_store(pool).await;
    create_part(&owner, json!({ "on_hand": "3" })).await;

    assert_eq!(list_suggested_quantities(&owner, "").await, ["4"]);
}

#[sqlx::test]
async fn suggestion_skips_part_that_is_already_on_order(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    submit_supplier_order(&owner, &[(&part_id, "4")]).await;

    assert!(list_suggested_quantities(&owner, "").await.is_empty());
}

#[sqlx::test]
async fn suggestion_for_one_part_covers_its_open_requests(pool: PgPool) {
    let (owner, _) = create_store(pool).await;
    let part_id = create_part(&owner, json!({ "on_hand": "3" })).await;
    create_part_request(
        &owner,
        &get_id(&create_test_order(&owner).await),
        &part_id,
        "5",
    )
    .await;

    let quantities = list_suggested_quantities(&owner, &format!("part_id={part_id}")).await;

    assert_eq!(quantities, ["6"]);
}

#[sqlx::test]
async fn suggestion_names_the_last_supplier_of_the_parts(pool: PgPool) {
    let (owner, part_id) = create_store(pool).await;
    submit_supplier_order(&owner, &[(&part_id, "1")]).await;
    let last_order_id = submit_supplier_order(&owner, &[(&part_id, "1")]).await;

    let suggestion = owner.get("/reorder-suggestion").await.expect_ok();

    let last_order = owner
        .get(format!("/supplier-orders/{last_order_id}"))
        .await
        .expect_ok();
    assert_eq!(suggestion["supplier"]["id"], last_order["supplier_id"]);
}

#[sqlx::test]
async fn suggestion_for_part_without_minimum_is_its_shortfall(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "0", "min_level": "0" })).await;
    let order_id = get_id(&create_test_order(&owner).await);
    create_part_request(&owner, &order_id, &part_id, "1").await;

    assert_eq!(list_suggested_quantities(&owner, "").await, ["1"]);
}
