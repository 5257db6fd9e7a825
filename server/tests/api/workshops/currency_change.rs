use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::concurrency::interleave_requests;
use crate::support::estimates::{
    build_estimates_path, build_labour_line, create_sent_estimate, save_draft, save_labour_draft,
};
use crate::support::store::{create_part, create_supplier, create_supplier_bill};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id};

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

/// Posts a first document while a currency change holds the workshop's lock.
async fn expect_refusal_during_change(workshop: &TestWorkshop, path: &str, body: Value) {
    let owner = &workshop.owner;
    let change = owner.patch("/workshop", json!({ "currency": "JPY" }));

    let (change, document) =
        interleave_requests(&workshop.app, "parts", change, owner.post(path, body)).await;

    change.expect_ok();
    document.expect_error(409, "currency_changed");
}

async fn build_bill(owner: &ApiClient) -> Value {
    json!({
        "supplier_id": create_supplier(owner).await, "reference": "B-1", "amount": "10.50",
        "due_date": "2027-02-01",
    })
}

/// Saves a draft and returns its path.
async fn create_draft(owner: &ApiClient) -> String {
    let order = create_test_order(owner).await;
    let draft = save_labour_draft(owner, &order, "Service", "10.50").await;
    format!("{}/{}", build_estimates_path(&order), get_id(&draft))
}

async fn create_workshop_with_base_pay(pool: PgPool) -> TestWorkshop {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("technician").await;
    let path = format!("/memberships/{}", member.membership_id);
    workshop
        .owner
        .patch(path, json!({ "monthly_base": "4000" }))
        .await
        .expect_ok();
    workshop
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
    let owner = create_workshop_with_base_pay(pool).await.owner;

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

#[sqlx::test]
async fn payroll_without_entries_leaves_currency_editable(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    owner
        .post("/payroll/generate", json!({ "month": "2027-01" }))
        .await
        .expect_ok();

    assert_eq!(
        owner.get("/workshop/currency-lock").await.expect_ok()["is_locked"],
        false
    );
}

#[sqlx::test]
async fn currency_change_during_first_bill_is_refused(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    let bill = owner.post("/supplier-bills", build_bill(&owner).await);
    let change = owner.patch("/workshop", json!({ "currency": "JPY" }));

    let (bill, change) = interleave_requests(&app, "supplier_bills", bill, change).await;

    bill.expect_ok();
    change.expect_error(409, "currency_locked");
}

#[sqlx::test]
async fn first_bill_during_currency_change_is_refused(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let bill = build_bill(&workshop.owner).await;

    expect_refusal_during_change(&workshop, "/supplier-bills", bill).await;
}

#[sqlx::test]
async fn first_payroll_during_currency_change_is_refused(pool: PgPool) {
    let workshop = create_workshop_with_base_pay(pool).await;

    expect_refusal_during_change(
        &workshop,
        "/payroll/generate",
        json!({ "month": "2027-01" }),
    )
    .await;
}

#[sqlx::test]
async fn first_sent_estimate_during_currency_change_is_refused(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let path = format!("{}/send", create_draft(&workshop.owner).await);

    expect_refusal_during_change(&workshop, &path, json!({})).await;
}

#[sqlx::test]
async fn first_recorded_response_during_currency_change_is_refused(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let path = format!("{}/response", create_draft(&workshop.owner).await);
    let response = json!({ "signer_name": "Faisal", "approved_line_ids": [], "channel": "phone" });

    expect_refusal_during_change(&workshop, &path, response).await;
}

#[sqlx::test]
async fn first_quick_job_during_currency_change_is_refused(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let packages = workshop.owner.get("/service-packages").await.expect_ok();
    let job =
        json!({ "signer_name": "Faisal", "service_package_ids": [packages["items"][0]["id"]] });

    let path = format!("/work-orders/{}/quick-job", get_id(&order));
    expect_refusal_during_change(&workshop, &path, job).await;
}
