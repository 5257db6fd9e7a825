use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::store::{create_part, create_supplier, submit_supplier_order};
use crate::support::{ApiClient, create_test_workshop, list_field_values};

async fn list_suppliers(client: &ApiClient, query: &str) -> Value {
    client.get(format!("/suppliers?{query}")).await.expect_ok()
}

#[sqlx::test]
async fn create_supplier_rejects_blank_name(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner.post("/suppliers", json!({ "name": " " })).await;

    response.expect_field_error("name", "required");
}

#[sqlx::test]
async fn update_supplier_makes_phone_searchable_and_keeps_name(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let path = format!("/suppliers/{}", create_supplier(&owner).await);

    owner
        .patch(path, json!({ "phone": "+966 50 123 4567" }))
        .await
        .expect_ok();

    let page = list_suppliers(&owner, "q=0501234567").await;
    assert_eq!(list_field_values(&page, "name"), ["Gulf Auto Parts"]);
}

#[sqlx::test]
async fn archive_supplier_moves_it_to_archived_list(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let supplier_id = create_supplier(&owner).await;

    owner
        .post(format!("/suppliers/{supplier_id}/archive"), json!({}))
        .await
        .expect_ok();

    assert_eq!(list_suppliers(&owner, "").await["items"], json!([]));
    let archived = list_suppliers(&owner, "archived=true").await;
    assert_eq!(list_field_values(&archived, "id"), [supplier_id]);
}

#[sqlx::test]
async fn archived_supplier_takes_orders_only_once_restored(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let supplier_id = create_supplier(&owner).await;
    let line = json!({ "part_id": create_part(&owner, json!({})).await, "qty": "1", "cost": "5" });
    let draft = json!({ "supplier_id": supplier_id, "lines": [line] });
    owner
        .post(format!("/suppliers/{supplier_id}/archive"), json!({}))
        .await
        .expect_ok();

    let refusal = owner.post("/supplier-orders", draft.clone()).await;
    owner
        .post(format!("/suppliers/{supplier_id}/restore"), json!({}))
        .await
        .expect_ok();

    refusal.expect_error(409, "supplier_archived");
    owner.post("/supplier-orders", draft).await.expect_ok();
}

#[sqlx::test]
async fn list_suppliers_counts_submitted_orders(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;
    submit_supplier_order(&owner, &[(&part_id, "1")]).await;

    let page = list_suppliers(&owner, "").await;

    assert_eq!(list_field_values(&page, "open_order_count"), [1]);
}
