use serde_json::{Value, json};
use sqlx::PgPool;

use super::{list_filled_groups, list_matches, search_workshop};
use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::estimates::create_sent_estimate;
use crate::support::invoices::{create_priced_order, create_test_invoice, issue_invoice};
use crate::support::store::create_part;
use crate::support::work_orders::{add_task, create_order_in_progress};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop};

async fn search_own_records(client: &ApiClient, query: &str) -> Value {
    client
        .get(format!("/portal/search?q={query}"))
        .await
        .expect_ok()
}

/// Returns an account that is linked to the customer of a new invoiced order.
async fn create_invoiced_account(workshop: &TestWorkshop) -> ApiClient {
    let order = create_priced_order(&workshop.owner, &["200"]).await;
    issue_invoice(&workshop.owner, &order).await;
    let path = format!(
        "/customers/{}/link-code",
        order["customer_id"].as_str().unwrap()
    );
    let link = workshop.owner.post(path, json!({})).await.expect_ok();
    let account = workshop.app.create_user("Faisal").await;
    account
        .post("/memberships", json!({ "code": link["code"] }))
        .await
        .expect_ok();
    account
}

#[sqlx::test]
async fn each_role_receives_its_own_groups(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_test_invoice(&workshop.owner).await;
    create_part(&workshop.owner, json!({ "name": "Camry wiper" })).await;

    for (role, expected) in [
        ("reception", vec!["customers", "vehicles", "work_orders"]),
        (
            "accountant",
            vec!["customers", "invoices", "vehicles", "work_orders"],
        ),
        ("storekeeper", vec!["parts"]),
        ("technician", vec![]),
    ] {
        let member = workshop.add_member(role).await.client;
        assert_eq!(
            list_filled_groups(&search_workshop(&member, "camry").await),
            expected,
            "{role}"
        );
    }
}

#[sqlx::test]
async fn technician_finds_assigned_orders_only(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    create_test_order(owner).await;
    let order_with_task = create_order_in_progress(owner).await;
    let technician = workshop.add_member("technician").await;
    add_task(
        owner,
        &order_with_task,
        "Wash",
        json!(technician.membership_id),
    )
    .await;
    let assignment = json!({ "technician_id": technician.membership_id });
    check_in_vehicle(owner, &create_test_vehicle(owner).await, assignment).await;

    let results = search_workshop(&technician.client, "4821").await;

    assert_eq!(list_matches(&results, "work_orders", "/number"), [3, 2]);
}

#[sqlx::test]
async fn technician_cannot_search_by_customer_phone(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    let assignment = json!({ "technician_id": technician.membership_id });
    check_in_vehicle(&workshop.owner, &vehicle, assignment).await;

    let results = search_workshop(&technician.client, "0501234567").await;

    assert!(list_filled_groups(&results).is_empty());
}

#[sqlx::test]
async fn search_leaves_out_other_workshops(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_owner = TestWorkshop::create_saudi(&workshop.app).await.owner;
    create_test_invoice(&other_owner).await;
    create_part(&other_owner, json!({ "name": "Camry wiper" })).await;

    for query in ["camry", "1"] {
        assert!(list_filled_groups(&search_workshop(&workshop.owner, query).await).is_empty());
    }
}

#[sqlx::test]
async fn customer_finds_own_records_only(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_test_invoice(&workshop.owner).await;
    let account = create_invoiced_account(&workshop).await;

    let results = search_own_records(&account, "4821").await;

    assert_eq!(
        list_matches(&results, "vehicles", "/vehicle/plate"),
        ["4821 RSD"]
    );
    assert_eq!(list_matches(&results, "work_orders", "/number"), [2]);
    assert_eq!(
        list_matches(&results, "invoices", "/number"),
        ["INV-000002"]
    );
}

#[sqlx::test]
async fn customer_cannot_find_invoice_of_another_customer_by_number(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_test_invoice(&workshop.owner).await;
    let account = create_invoiced_account(&workshop).await;

    let results = search_own_records(&account, "INV-000001").await;

    assert!(list_filled_groups(&results).is_empty());
}

#[sqlx::test]
async fn forwarded_link_makes_only_its_order_searchable(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let estimate = create_sent_estimate(&workshop.owner).await;
    let account = workshop.app.create_user("Sami").await;
    account
        .post(estimate.build_token_path("/link"), json!({}))
        .await
        .expect_ok();

    let results = search_own_records(&account, "camry").await;

    assert_eq!(list_filled_groups(&results), ["work_orders"]);
}
