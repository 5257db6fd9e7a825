use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::accounts::load_me;
use crate::support::{TestApp, create_test_workshop, list_field_values};

async fn send_creation(pool: PgPool, details: Value) -> ApiResponse {
    let user = TestApp::new(pool).create_user("Khalid").await;
    user.post("/workshops", details).await
}

#[sqlx::test]
async fn country_fills_the_omitted_settings(pool: PgPool) {
    let workshop = send_creation(pool, json!({ "name": "Al Noor", "country": "SA" }))
        .await
        .expect_ok();

    let settings = ["currency", "tax_name", "tax_rate", "time_zone"].map(|field| &workshop[field]);
    assert_eq!(settings, ["SAR", "VAT", "15", "Asia/Riyadh"]);
}

#[sqlx::test]
async fn given_settings_override_the_preset(pool: PgPool) {
    let details = json!({
        "name": "Joe's", "country": "US", "tax_rate": "8.875", "time_zone": "America/Chicago",
    });

    let workshop = send_creation(pool, details).await.expect_ok();

    let settings = ["currency", "tax_rate", "time_zone"].map(|field| &workshop[field]);
    assert_eq!(settings, ["USD", "8.875", "America/Chicago"]);
}

#[sqlx::test]
async fn workshop_without_country_sets_its_own_currency(pool: PgPool) {
    let details =
        json!({ "name": "Tripoli Auto", "currency": "lyd", "time_zone": "Africa/Tripoli" });

    let workshop = send_creation(pool, details).await.expect_ok();

    assert_eq!(workshop["currency"], "LYD");
    assert_eq!(workshop["minor_units"], 3);
}

#[sqlx::test]
async fn every_missing_setting_is_named(pool: PgPool) {
    let response = send_creation(pool, json!({})).await;

    for field in ["name", "currency", "time_zone"] {
        response.expect_field_error(field, "required");
    }
}

#[sqlx::test]
async fn unknown_country_currency_and_time_zone_are_rejected(pool: PgPool) {
    let details =
        json!({ "name": "A", "country": "XX", "currency": "S4R", "time_zone": "Mars/Base" });

    let response = send_creation(pool, details).await;

    for field in ["country", "currency", "time_zone"] {
        response.expect_field_error(field, "invalid_value");
    }
}

#[sqlx::test]
async fn saudi_formats_are_checked(pool: PgPool) {
    let details = json!({
        "name": "Al Noor", "country": "SA", "tax_number": "410122393500003",
        "commercial_registration": "101", "address": { "postal_code": "1284" },
    });

    let response = send_creation(pool, details).await;

    for field in [
        "tax_number",
        "commercial_registration",
        "address.postal_code",
    ] {
        response.expect_field_error(field, "invalid_format");
    }
}

#[sqlx::test]
async fn other_countries_take_any_tax_number(pool: PgPool) {
    let details = json!({ "name": "Smith's", "country": "GB", "tax_number": "GB 123 4567 89" });

    let workshop = send_creation(pool, details).await.expect_ok();

    assert_eq!(workshop["tax_number"], "GB 123 4567 89");
}

#[sqlx::test]
async fn creator_is_the_active_owner(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let membership = &load_me(&workshop.owner).await["memberships"][0];

    assert_eq!(membership["roles"], json!(["owner"]));
    assert_eq!(membership["workshop"]["code"], workshop.code);
}

#[sqlx::test]
async fn new_workshop_has_a_checklist_and_service_packages(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    for path in ["/checklist-items", "/service-packages"] {
        let page = workshop.owner.get(path).await.expect_ok();
        assert!(!list_field_values(&page, "id").is_empty(), "{path}");
    }
}
