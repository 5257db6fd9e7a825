use serde_json::json;
use sqlx::PgPool;

use super::{list_filled_groups, list_matches, search_workshop};
use crate::support::check_in::{create_customer, create_test_order, create_test_vehicle};
use crate::support::invoices::create_test_invoice;
use crate::support::store::create_part;
use crate::support::work_orders::{cancel_order, create_ready_order, deliver_order};
use crate::support::{ApiClient, create_test_workshop};

async fn create_nissan(owner: &ApiClient) {
    let customer = create_customer(owner, json!({ "name": "Omar" })).await;
    let vehicle = json!({
        "customer_id": customer["id"], "plate": "7356 TNJ", "vin": "JN8AY2NY5N9123456",
        "make": "Nissan", "model": "Patrol",
    });
    owner.post("/vehicles", vehicle).await.expect_ok();
}

#[sqlx::test]
async fn name_matches_across_arabic_spellings(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    for (query, name) in [
        ("احمد", "أحمد"),
        ("فاطمه", "فاطمة"),
        ("عبدالله", "عبد الله"),
    ] {
        create_customer(&owner, json!({ "name": name })).await;
        let results = search_workshop(&owner, query).await;
        assert_eq!(list_matches(&results, "customers", "/name"), [name]);
    }
}

#[sqlx::test]
async fn similar_name_does_not_match(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_customer(&owner, json!({ "name": "حسين" })).await;

    assert_eq!(search_workshop(&owner, "حسن").await["customers"], json!([]));
}

#[sqlx::test]
async fn phone_matches_in_any_format(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_vehicle(&owner).await;

    for query in [
        "0501234567",
        "٠٥٠١٢٣٤٥٦٧",
        "00966 50 123 4567",
        "%2B966501234567",
    ] {
        let results = search_workshop(&owner, query).await;
        assert_eq!(
            list_matches(&results, "customers", "/phone"),
            ["+966501234567"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn plate_matches_in_either_script(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_nissan(&owner).await;

    for query in ["tnj-7356", "ح ن ط ٧٣٥٦"] {
        let results = search_workshop(&owner, query).await;
        assert_eq!(
            list_matches(&results, "vehicles", "/vehicle/plate"),
            ["7356 TNJ"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn end_of_vin_matches(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_nissan(&owner).await;

    let results = search_workshop(&owner, "n9123456").await;

    assert_eq!(
        list_matches(&results, "vehicles", "/vehicle/make"),
        ["Nissan"]
    );
}

#[sqlx::test]
async fn wildcard_and_blank_queries_match_nothing(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;

    for query in ["%25", "_", ""] {
        assert!(
            list_filled_groups(&search_workshop(&owner, query).await).is_empty(),
            "{query}"
        );
    }
}

#[sqlx::test]
async fn search_rejects_nul_character(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    owner
        .get("/search?q=a%00b")
        .await
        .expect_error(422, "validation_failed");
}

#[sqlx::test]
async fn exact_order_number_comes_first(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    cancel_order(&owner, &create_test_order(&owner).await)
        .await
        .expect_ok();
    create_test_order(&owner).await;

    let results = search_workshop(&owner, "%23١").await;

    assert_eq!(list_matches(&results, "work_orders", "/number"), [1, 2]);
}

#[sqlx::test]
async fn open_orders_come_before_newer_closed_ones(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;
    deliver_order(&owner, &create_ready_order(&owner).await).await;

    let results = search_workshop(&owner, "faisal").await;

    assert_eq!(
        list_matches(&results, "work_orders", "/stage"),
        ["checked_in", "delivered"]
    );
}

#[sqlx::test]
async fn invoice_matches_by_number(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_invoice(&owner).await;
    create_test_invoice(&owner).await;

    for query in ["INV-000001", "inv 1"] {
        let results = search_workshop(&owner, query).await;
        assert_eq!(
            list_matches(&results, "invoices", "/number"),
            ["INV-000001"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn part_matches_by_either_name_or_sku(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_part(&owner, json!({ "sku": "OF-2210", "name_ar": "فلتر زيت" })).await;

    for query in ["oil fil", "فلتر", "of2210"] {
        let results = search_workshop(&owner, query).await;
        assert_eq!(
            list_matches(&results, "parts", "/sku"),
            ["OF-2210"],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn old_customer_needs_three_characters(pool: PgPool) {
    let workshop = create_test_workshop(pool.clone()).await;
    create_customer(&workshop.owner, json!({ "name": "Ziad" })).await;
    sqlx::query(
        "INSERT INTO customers (id, workshop_id, name, locale, contact_search_text, created_at)
         SELECT gen_random_uuid(), $1::uuid, 'Omar', 'en', 'omar', '2027-02-01'
         FROM generate_series(1, 2000)",
    )
    .bind(&workshop.id)
    .execute(&pool)
    .await
    .unwrap();

    let short_results = search_workshop(&workshop.owner, "zi").await;
    let results = search_workshop(&workshop.owner, "zia").await;

    assert_eq!(short_results["is_partial"], true);
    assert_eq!(list_matches(&results, "customers", "/name"), ["Ziad"]);
}
