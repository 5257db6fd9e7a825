use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

async fn create_customer(client: &ApiClient, customer: Value) -> Value {
    client.post("/customers", customer).await.expect_ok()
}

async fn search_names(client: &ApiClient, query: &str) -> Vec<Value> {
    list_field_values(
        &client
            .get(format!("/customers?q={query}"))
            .await
            .expect_ok(),
        "name",
    )
}

#[sqlx::test]
async fn create_customer_normalizes_phone_by_workshop_country(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let customer = create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "phone": "050 123 4567" }),
    )
    .await;

    assert_eq!(customer["phone"], "+966501234567");
}

#[sqlx::test]
async fn create_customer_rejects_name_with_nul(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .post("/customers", json!({ "name": "Ma\u{0}ha" }))
        .await;

    response.expect_field_error("name", "invalid_characters");
}

#[sqlx::test]
async fn create_customer_with_repeated_id_returns_stored_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let id = Uuid::new_v4();
    let first = create_customer(&workshop.owner, json!({ "id": id, "name": "Maha" })).await;

    let second = create_customer(&workshop.owner, json!({ "id": id, "name": "Other" })).await;

    assert_eq!(second, first);
}

#[sqlx::test]
async fn update_customer_keeps_omitted_fields(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "email": "m@example.com" }),
    )
    .await;

    let path = format!("/customers/{}", get_id(&customer));
    let updated = workshop
        .owner
        .patch(path, json!({ "name": "Maha Saleh" }))
        .await
        .expect_ok();

    assert_eq!(updated["email"], "m@example.com");
}

#[sqlx::test]
async fn search_finds_phone_in_any_format(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "phone": "+966501234567" }),
    )
    .await;

    for query in ["0501234567", "٠٥٠١٢٣٤٥٦٧", "00966 50 123 4567"] {
        assert_eq!(
            search_names(&workshop.owner, query).await,
            ["Maha"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn search_treats_wildcard_as_text(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_customer(&workshop.owner, json!({ "name": "Maha" })).await;

    assert!(search_names(&workshop.owner, "%25").await.is_empty());
}

#[sqlx::test]
async fn list_customers_continues_after_cursor(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    for name in ["First", "Second", "Third"] {
        create_customer(&workshop.owner, json!({ "name": name })).await;
    }
    let first_page = workshop.owner.get("/customers?limit=2").await.expect_ok();

    let cursor = first_page["next_cursor"].as_str().unwrap();
    let second_page = workshop
        .owner
        .get(format!("/customers?cursor={cursor}"))
        .await
        .expect_ok();

    assert_eq!(list_field_values(&second_page, "name"), ["First"]);
}
