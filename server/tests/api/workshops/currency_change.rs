use serde_json::json;
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{build_labour_line, create_sent_estimate, save_draft};
use crate::support::store::{create_part, create_supplier_bill};
use crate::support::{ApiClient, create_test_workshop};

async fn expect_lock(owner: &ApiClient) {
    for update in [
        json!({ "currency": "AED" }),
        json!({ "country": "AE", "currency": "SAR" }),
    ] {
        owner
            .patch("/workshop", update)
            .await
            .expect_error(409, "currency_locked");
    }
    assert_eq!(
        owner.get("/workshop/currency-lock").await.expect_ok()["is_locked"],
        true
    );
}

async fn change_currency(owner: &ApiClient, currency: &str) {
    owner
        .patch("/workshop", json!({ "currency": currency }))
        .await
        .expect_ok();
}

async fn read_stored_amounts(pool: &PgPool, query: &'static str) -> Vec<String> {
    sqlx::query_scalar(query).fetch_all(pool).await.unwrap()
}

#[sqlx::test]
async fn new_country_brings_its_preset(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let workshop = owner
        .patch("/workshop", json!({ "country": "BH" }))
        .await
        .expect_ok();

    let settings = ["currency", "tax_rate", "time_zone"].map(|field| &workshop[field]);
    assert_eq!(settings, ["BHD", "10", "Asia/Bahrain"]);
}

#[sqlx::test]
async fn sent_estimate_locks_currency_and_country(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    create_sent_estimate(&owner).await;

    expect_lock(&owner).await;
}

#[sqlx::test]
async fn supplier_bill_locks_currency_and_country(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    create_supplier_bill(&owner, "100", "2027-02-01").await;

    expect_lock(&owner).await;
}

#[sqlx::test]
async fn payroll_entry_locks_currency_and_country(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let path = format!(
        "/memberships/{}",
        workshop.add_member("technician").await.membership_id
    );
    let owner = workshop.owner;
    owner
        .patch(path, json!({ "monthly_base": "4000" }))
        .await
        .expect_ok();

    owner
        .post("/payroll/generate", json!({ "month": "2027-01" }))
        .await
        .expect_ok();

    expect_lock(&owner).await;
}

#[sqlx::test]
async fn tax_rate_stays_editable_after_the_lock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_sent_estimate(&owner).await;

    let update = json!({ "country": "SA", "currency": "SAR", "tax_rate": "5" });

    assert_eq!(
        owner.patch("/workshop", update).await.expect_ok()["tax_rate"],
        "5"
    );
}

#[sqlx::test]
async fn part_price_is_rounded_to_the_new_minor_unit(pool: PgPool) {
    let owner = create_test_workshop(pool.clone()).await.owner;
    create_part(&owner, json!({ "price": "35.50" })).await;

    change_currency(&owner, "JPY").await;

    assert_eq!(
        read_stored_amounts(&pool, "SELECT price::text FROM parts").await,
        ["36.000"]
    );
}

#[sqlx::test]
async fn package_price_is_rounded_to_the_new_minor_unit(pool: PgPool) {
    let owner = create_test_workshop(pool.clone()).await.owner;
    let package = json!({ "name": "Wash", "lines": [build_labour_line("Car wash", "19.49")] });
    owner.post("/service-packages", package).await.expect_ok();

    change_currency(&owner, "JPY").await;

    let query = "SELECT unit_price::text FROM service_package_lines WHERE description = 'Car wash'";
    assert_eq!(read_stored_amounts(&pool, query).await, ["19.000"]);
}

#[sqlx::test]
async fn draft_line_total_is_recalculated(pool: PgPool) {
    let owner = create_test_workshop(pool.clone()).await.owner;
    let mut line = build_labour_line("Service", "10.50");
    line["qty"] = "1.5".into();
    save_draft(&owner, &create_test_order(&owner).await, json!([line])).await;

    change_currency(&owner, "JPY").await;

    let query = "SELECT line_total::text FROM estimate_lines";
    assert_eq!(read_stored_amounts(&pool, query).await, ["17.000"]);
}
