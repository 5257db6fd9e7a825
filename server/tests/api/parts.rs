use futures_util::future::join_all;
use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::store::{
    build_part, create_part, create_part_request, issue_part_request, load_part,
};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

async fn list_part_names(client: &ApiClient, query: &str) -> Vec<Value> {
    let page = client.get(format!("/parts?{query}")).await.expect_ok();
    list_field_values(&page, "name")
}

async fn list_movements(client: &ApiClient, part_id: &str) -> Value {
    let path = format!("/parts/{part_id}/movements");
    client.get(path).await.expect_ok()
}

async fn adjust_stock(client: &ApiClient, part_id: &str, mode: &str, qty: &str) -> ApiResponse {
    let adjustment = json!({ "mode": mode, "qty": qty, "reason": "Stocktake" });
    client
        .post(format!("/parts/{part_id}/adjust"), adjustment)
        .await
}

async fn archive_part(client: &ApiClient, part_id: &str) {
    let path = format!("/parts/{part_id}/archive");
    client.post(path, json!({})).await.expect_ok();
}

#[sqlx::test]
async fn create_part_records_opening_movement_with_actor(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let part_id = create_part(&owner, json!({ "on_hand": "4.5", "unit": "litre" })).await;

    let movement = &list_movements(&owner, &part_id).await["items"][0];
    assert_eq!(
        json!([movement["kind"], movement["qty"], movement["actor_name"]]),
        json!(["opening", "4.5", "Khalid"])
    );
}

#[sqlx::test]
async fn create_part_without_stock_records_no_movement(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let part_id = create_part(&owner, json!({ "on_hand": "0" })).await;

    assert_eq!(list_movements(&owner, &part_id).await["items"], json!([]));
}

#[sqlx::test]
async fn create_part_rejects_duplicate_sku_in_any_case(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_part(&owner, json!({ "sku": "OF-1" })).await;

    let response = owner
        .post("/parts", build_part(json!({ "sku": " of-1 " })))
        .await;

    response.expect_field_error("sku", "already_exists");
}

#[sqlx::test]
async fn create_part_rejects_price_finer_than_minor_unit(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner
        .post("/parts", build_part(json!({ "price": "1.005" })))
        .await;

    response.expect_field_error("price", "too_many_decimals");
}

#[sqlx::test]
async fn create_part_rejects_negative_stock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner
        .post("/parts", build_part(json!({ "on_hand": "-1" })))
        .await;

    response.expect_field_error("on_hand", "out_of_range");
}

#[sqlx::test]
async fn update_part_from_outdated_form_keeps_stock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "5" })).await;
    let form = load_part(&owner, &part_id).await;
    let order_id = get_id(&create_test_order(&owner).await);
    issue_part_request(
        &owner,
        &create_part_request(&owner, &order_id, &part_id, "2").await,
    )
    .await;

    let part = owner
        .patch(format!("/parts/{part_id}"), form)
        .await
        .expect_ok();

    assert_eq!(part["on_hand"], "3");
}

#[sqlx::test]
async fn update_part_makes_new_name_searchable(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;

    let update = json!({ "name_ar": "مصفاة زيت" });
    owner
        .patch(format!("/parts/{part_id}"), update)
        .await
        .expect_ok();

    assert_eq!(list_part_names(&owner, "q=مصفاه").await, ["Oil filter"]);
}

#[sqlx::test]
async fn list_parts_finds_sku_without_punctuation(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_part(&owner, json!({ "sku": "CF-2210", "name": "Cabin filter" })).await;
    create_part(&owner, json!({ "sku": "OF-1" })).await;

    assert_eq!(list_part_names(&owner, "q=cf2210").await, ["Cabin filter"]);
}

#[sqlx::test]
async fn low_stock_filter_includes_part_at_its_minimum(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    for (name, on_hand) in [("Above", "5.001"), ("Below", "4"), ("Equal", "5")] {
        create_part(
            &owner,
            json!({ "name": name, "on_hand": on_hand, "min_level": "5" }),
        )
        .await;
    }

    let page = owner.get("/parts?low_stock=true").await.expect_ok();

    assert_eq!(list_field_values(&page, "name"), ["Below", "Equal"]);
    assert_eq!(page["total_count"], 2);
}

#[sqlx::test]
async fn list_parts_continues_from_cursor(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    for name in ["Coolant", "Battery", "Air filter"] {
        create_part(&owner, json!({ "name": name })).await;
    }
    let first_page = owner.get("/parts?limit=2").await.expect_ok();

    let query = format!("cursor={}", first_page["next_cursor"].as_str().unwrap());

    assert_eq!(list_part_names(&owner, &query).await, ["Coolant"]);
}

#[sqlx::test]
async fn adjust_stock_applies_count_add_and_remove(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "10" })).await;

    for (mode, qty) in [("count", "7"), ("add", "1.5"), ("remove", "2")] {
        adjust_stock(&owner, &part_id, mode, qty).await.expect_ok();
    }

    let movements = list_movements(&owner, &part_id).await;
    assert_eq!(
        list_field_values(&movements, "qty"),
        ["-2", "1.5", "-3", "10"]
    );
    assert_eq!(
        list_field_values(&movements, "on_hand_after"),
        ["6.5", "8.5", "7", "10"]
    );
}

#[sqlx::test]
async fn adjust_stock_rejects_removal_below_zero(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "3" })).await;

    let response = adjust_stock(&owner, &part_id, "remove", "4").await;

    response.expect_error(409, "insufficient_stock");
}

#[sqlx::test]
async fn concurrent_adjustments_keep_on_hand_equal_to_movement_sum(pool: PgPool) {
    let owner = create_test_workshop(pool.clone()).await.owner;
    let part_id = create_part(&owner, json!({ "on_hand": "10" })).await;

    let adjustments = [
        ("add", "3"),
        ("count", "6"),
        ("remove", "5"),
        ("remove", "5"),
    ];
    join_all(adjustments.map(|(mode, qty)| adjust_stock(&owner, &part_id, mode, qty))).await;

    let query = "SELECT on_hand = (SELECT sum(qty) FROM stock_movements) FROM parts";
    assert!(
        sqlx::query_scalar::<_, bool>(query)
            .fetch_one(&pool)
            .await
            .unwrap()
    );
}

#[sqlx::test]
async fn archive_part_moves_it_to_archived_list(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;

    archive_part(&owner, &part_id).await;

    assert!(list_part_names(&owner, "").await.is_empty());
    assert_eq!(
        list_part_names(&owner, "archived=true").await,
        ["Oil filter"]
    );
}

#[sqlx::test]
async fn restore_part_rejects_sku_taken_meanwhile(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({ "sku": "OF-1" })).await;
    archive_part(&owner, &part_id).await;
    create_part(&owner, json!({ "sku": "OF-1" })).await;

    let response = owner
        .post(format!("/parts/{part_id}/restore"), json!({}))
        .await;

    response.expect_error(409, "sku_in_use");
}

#[sqlx::test]
async fn reception_receives_price_without_cost(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let part_id = create_part(&workshop.owner, json!({})).await;

    let part = load_part(&workshop.add_member("reception").await.client, &part_id).await;

    assert_eq!(
        (part.get("price"), part.get("cost")),
        (Some(&json!("35.00")), None)
    );
}
