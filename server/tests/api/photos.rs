use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::media::upload_test_image;
use crate::support::{ApiClient, create_test_workshop, get_id};

fn build_photos_path(order: &Value) -> String {
    format!("/work-orders/{}/photos", get_id(order))
}

async fn add_photo(
    client: &ApiClient,
    order: &Value,
    inspection_item_id: Option<&str>,
) -> ApiResponse {
    let media = upload_test_image(client).await;
    let body = json!({ "media_id": media["id"], "inspection_item_id": inspection_item_id });
    client.post(build_photos_path(order), body).await
}

async fn create_inspection_item(client: &ApiClient, order: &Value) -> String {
    let path = format!("/work-orders/{}/inspection-items", get_id(order));
    let body = json!({ "items": [{ "name": "Battery", "rating": "urgent" }] });
    get_id(&client.post(path, body).await.expect_ok()["items"][0])
}

#[sqlx::test]
async fn add_photo_returns_url_that_serves_image(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;

    let photo = add_photo(&workshop.owner, &order, None).await.expect_ok();

    let image = workshop
        .app
        .anonymous
        .get(photo["url"].as_str().unwrap())
        .await;
    assert_eq!(image.headers["content-type"], "image/jpeg");
}

#[sqlx::test]
async fn add_photo_with_repeated_media_returns_stored_photo(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    let photo = add_photo(&owner, &order, None).await.expect_ok();

    let replay = owner
        .post(
            build_photos_path(&order),
            json!({ "media_id": photo["id"] }),
        )
        .await;

    assert_eq!(replay.expect_ok(), photo);
}

#[sqlx::test]
async fn add_photo_refuses_twenty_first_check_in_photo(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    for _ in 0..20 {
        add_photo(&owner, &order, None).await.expect_ok();
    }

    add_photo(&owner, &order, None)
        .await
        .expect_error(409, "photo_limit_reached");
}

#[sqlx::test]
async fn add_photo_attaches_to_inspection_item(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    let item_id = create_inspection_item(&owner, &order).await;

    let photo = add_photo(&owner, &order, Some(&item_id)).await.expect_ok();

    assert_eq!(photo["kind"], "inspection");
}

#[sqlx::test]
async fn add_photo_rejects_inspection_item_of_another_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let item_id = create_inspection_item(&owner, &create_test_order(&owner).await).await;

    let response = add_photo(&owner, &create_test_order(&owner).await, Some(&item_id)).await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn add_photo_rejects_technician_of_another_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let technician = workshop.add_member("technician").await.client;

    add_photo(&technician, &order, None)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn only_reception_deletes_check_in_photo(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await.client;
    let reception = workshop.add_member("reception").await.client;
    let order = create_test_order(&reception).await;
    let photo = add_photo(&reception, &order, None).await.expect_ok();
    let path = format!("{}/{}", build_photos_path(&order), get_id(&photo));

    technician
        .delete(&path)
        .await
        .expect_error(403, "forbidden");
    reception.delete(&path).await.expect_ok();
}
