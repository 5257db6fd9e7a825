use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_customer, create_test_vehicle};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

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

#[sqlx::test]
async fn search_finds_other_arabic_spellings(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    for (name, query) in [
        ("أحمد", "احمد"),
        ("فاطمة", "فاطمه"),
        ("عبد الله", "عبدالله"),
    ] {
        create_customer(&workshop.owner, json!({ "name": name })).await;
        assert_eq!(search_names(&workshop.owner, query).await, [name]);
    }
}

#[sqlx::test]
async fn search_does_not_find_similar_name(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_customer(&workshop.owner, json!({ "name": "حسين" })).await;

    assert!(search_names(&workshop.owner, "حسن").await.is_empty());
}

#[sqlx::test]
async fn search_finds_plate_in_both_scripts(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = json!({ "plate": "7356 TNJ", "make": "Kia", "model": "Rio" });
    create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "vehicle": vehicle }),
    )
    .await;

    for query in ["tnj-7356", "ح ن ط ٧٣٥٦"] {
        assert_eq!(
            search_names(&workshop.owner, query).await,
            ["Maha"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn search_forgets_replaced_plate(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = create_test_vehicle(&workshop.owner).await;

    let details = json!({ "plate": "907 KLA", "make": "Toyota", "model": "Camry" });
    workshop
        .owner
        .patch(format!("/vehicles/{}", get_id(&vehicle)), details)
        .await
        .expect_ok();

    assert!(search_names(&workshop.owner, "4821").await.is_empty());
    assert_eq!(
        search_names(&workshop.owner, "907").await,
        ["Faisal Al Harbi"]
    );
}

#[sqlx::test]
async fn phone_filter_matches_whole_number_only(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_customer(
        &workshop.owner,
        json!({ "name": "Maha", "phone": "+966501234567" }),
    )
    .await;

    let whole = workshop
        .owner
        .get("/customers?phone=0501234567")
        .await
        .expect_ok();
    let partial = workshop
        .owner
        .get("/customers?phone=050123")
        .await
        .expect_ok();

    assert_eq!(list_field_values(&whole, "name"), ["Maha"]);
    assert_eq!(partial["items"], json!([]));
}

#[sqlx::test]
async fn list_customers_starts_with_latest_visitor(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    create_customer(&workshop.owner, json!({ "name": "Maha" })).await;
    workshop.app.set_time("2027-01-11T09:30:00Z");

    check_in_vehicle(&workshop.owner, &vehicle, json!({})).await;

    assert_eq!(
        search_names(&workshop.owner, "").await,
        ["Faisal Al Harbi", "Maha"]
    );
}
