use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::check_in::create_test_order;
use crate::support::media::upload_test_image;
use crate::support::work_orders::{
    add_finding, build_order_path, cancel_order, list_order_events, load_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

async fn load_inspection(client: &ApiClient, order: &Value) -> Value {
    client
        .get(build_order_path(order, "/inspection"))
        .await
        .expect_ok()
}

/// Checks in a vehicle and returns the order with its first unrated item.
async fn create_order_with_item(client: &ApiClient) -> (Value, Value) {
    let order = create_test_order(client).await;
    let item = load_inspection(client, &order).await["unrated_items"][0].clone();
    (order, item)
}

async fn save_ratings(client: &ApiClient, order: &Value, ratings: Value) -> Value {
    client
        .post(build_order_path(order, "/inspection-items"), ratings)
        .await
        .expect_ok()
}

fn build_ratings(item: &Value, rating: &str) -> Value {
    json!({ "items": [{ "checklist_item_id": item["checklist_item_id"], "rating": rating }] })
}

fn build_checklist_path(item: &Value) -> String {
    format!(
        "/checklist-items/{}",
        item["checklist_item_id"].as_str().unwrap()
    )
}

#[sqlx::test]
async fn new_workshop_has_a_bilingual_checklist_of_24_items(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let names = list_field_values(&owner.get("/checklist-items").await.expect_ok(), "name_ar");

    assert_eq!(names.iter().filter(|name| name.is_string()).count(), 24);
}

#[sqlx::test]
async fn first_rating_moves_the_order_to_inspecting(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;

    save_ratings(&owner, &order, build_ratings(&item, "ok")).await;

    assert_eq!(load_order(&owner, &order).await["stage"], "inspecting");
}

#[sqlx::test]
async fn photo_attaches_by_the_id_that_the_unrated_item_announced(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    save_ratings(&owner, &order, build_ratings(&item, "urgent")).await;
    let media = upload_test_image(&owner).await;

    let photo = json!({ "media_id": media["id"], "inspection_item_id": item["id"] });
    owner
        .post(build_order_path(&order, "/photos"), photo)
        .await
        .expect_ok();

    assert_eq!(
        load_inspection(&owner, &order).await["items"][0]["photos"][0]["id"],
        media["id"]
    );
}

#[sqlx::test]
async fn rating_again_replaces_the_rating_and_keeps_the_note(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    let mut ratings = build_ratings(&item, "attention");
    ratings["items"][0]["note"] = json!("2 mm left");
    save_ratings(&owner, &order, ratings).await;

    let inspection = save_ratings(&owner, &order, build_ratings(&item, "urgent")).await;

    assert_eq!(list_field_values(&inspection, "rating"), ["urgent"]);
    assert_eq!(list_field_values(&inspection, "note"), ["2 mm left"]);
}

#[sqlx::test]
async fn queued_rating_does_not_replace_a_later_one(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    save_ratings(&owner, &order, build_ratings(&item, "urgent")).await;
    let mut queued = build_ratings(&item, "ok");
    queued["occurred_at"] = json!("2027-01-10T09:00:00Z");

    let inspection = save_ratings(&owner, &order, queued).await;

    assert_eq!(list_field_values(&inspection, "rating"), ["urgent"]);
}

#[sqlx::test]
async fn finding_with_repeated_id_is_stored_once(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    let ratings = json!({ "items": [{ "id": Uuid::new_v4(), "name": "Mirror", "rating": "ok" }] });

    save_ratings(&owner, &order, ratings.clone()).await;
    let inspection = save_ratings(&owner, &order, ratings).await;

    assert_eq!(list_field_values(&inspection, "name"), ["Mirror"]);
}

#[sqlx::test]
async fn rating_cannot_change_an_item_of_another_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let other_item =
        add_finding(&owner, &create_test_order(&owner).await, "Mirror", "urgent").await;
    let path = build_order_path(&create_test_order(&owner).await, "/inspection-items");

    let ratings =
        json!({ "items": [{ "id": get_id(&other_item), "name": "Mirror", "rating": "ok" }] });

    owner
        .post(path, ratings)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn finding_needs_a_name(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = build_order_path(&create_test_order(&owner).await, "/inspection-items");

    let response = owner
        .post(path, json!({ "items": [{ "rating": "ok" }] }))
        .await;

    response.expect_field_error("items.0.name", "required");
}

#[sqlx::test]
async fn rating_refuses_closed_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    cancel_order(&owner, &order).await.expect_ok();

    let response = owner
        .post(
            build_order_path(&order, "/inspection-items"),
            build_ratings(&item, "ok"),
        )
        .await;

    response.expect_error(409, "work_order_closed");
}

#[sqlx::test]
async fn finish_refuses_inspection_without_ratings(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = build_order_path(&create_test_order(&owner).await, "/finish-inspection");

    owner
        .post(path, json!({}))
        .await
        .expect_error(409, "inspection_empty");
}

#[sqlx::test]
async fn repeated_finish_records_one_event(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    add_finding(&owner, &order, "Mirror", "ok").await;

    for _ in 0..2 {
        owner
            .post(build_order_path(&order, "/finish-inspection"), json!({}))
            .await
            .expect_ok();
    }

    let events = list_order_events(&owner, &order).await;
    assert_eq!(
        events
            .iter()
            .filter(|event| event["kind"] == "inspection_finished")
            .count(),
        1
    );
}

#[sqlx::test]
async fn renaming_checklist_item_leaves_past_ratings_as_they_were(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    save_ratings(&owner, &order, build_ratings(&item, "ok")).await;

    owner
        .patch(
            build_checklist_path(&item),
            json!({ "section": "Brakes", "name": "Discs" }),
        )
        .await
        .expect_ok();

    assert_eq!(
        list_field_values(&load_inspection(&owner, &order).await, "name"),
        ["Front pads"]
    );
}

#[sqlx::test]
async fn deleted_checklist_item_is_not_offered_but_takes_a_queued_rating(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;

    owner.delete(build_checklist_path(&item)).await.expect_ok();

    assert_eq!(
        load_inspection(&owner, &order).await["unrated_items"][0]["name"],
        "Rear pads"
    );
    let inspection = save_ratings(&owner, &order, build_ratings(&item, "ok")).await;
    assert_eq!(list_field_values(&inspection, "name"), ["Front pads"]);
}

#[sqlx::test]
async fn new_checklist_item_is_offered_last(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;

    owner
        .post(
            "/checklist-items",
            json!({ "section": "Hybrid", "name": "Inverter" }),
        )
        .await
        .expect_ok();

    assert_eq!(
        load_inspection(&owner, &order).await["unrated_items"][24]["name"],
        "Inverter"
    );
}

#[sqlx::test]
async fn reorder_puts_listed_items_first_and_keeps_the_order_of_the_rest(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let mut ids = list_field_values(&owner.get("/checklist-items").await.expect_ok(), "id");

    let order = json!({ "item_ids": [ids[2], ids[1], ids[0]] });
    let checklist = owner.put("/checklist-order", order).await.expect_ok();

    ids.swap(0, 2);
    assert_eq!(list_field_values(&checklist, "id"), ids);
}

#[sqlx::test]
async fn rated_item_follows_the_reordered_checklist(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, item) = create_order_with_item(&owner).await;
    let inspection = save_ratings(&owner, &order, build_ratings(&item, "ok")).await;
    let moved_id = &inspection["unrated_items"][0]["checklist_item_id"];

    owner
        .put("/checklist-order", json!({ "item_ids": [moved_id] }))
        .await
        .expect_ok();

    let inspection = load_inspection(&owner, &order).await;
    let get_first_position = |list: &str| inspection[list][0]["position"].as_i64().unwrap();
    assert!(get_first_position("unrated_items") < get_first_position("items"));
}

#[sqlx::test]
async fn inspection_refuses_more_than_200_items(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    let finding = json!({ "name": "Horn", "rating": "ok" });
    save_ratings(&owner, &order, json!({ "items": vec![&finding; 200] })).await;

    let path = build_order_path(&order, "/inspection-items");
    let response = owner.post(path, json!({ "items": [finding] })).await;

    response.expect_error(409, "too_many_inspection_items");
}
