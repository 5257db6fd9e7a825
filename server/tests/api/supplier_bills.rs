use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::store::{
    create_part, create_supplier, create_supplier_bill, submit_supplier_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

fn build_bill(supplier_id: &str, reference: &str) -> Value {
    json!({
        "supplier_id": supplier_id, "reference": reference, "amount": "100", "due_date": "2027-01-31",
    })
}

async fn list_bills(client: &ApiClient, query: &str) -> Value {
    client
        .get(format!("/supplier-bills?{query}"))
        .await
        .expect_ok()
}

async fn post_action(client: &ApiClient, bill_id: &str, action: &str) -> ApiResponse {
    client
        .post(format!("/supplier-bills/{bill_id}/{action}"), json!({}))
        .await
}

#[sqlx::test]
async fn reference_is_unique_per_supplier(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let supplier_id = create_supplier(&owner).await;
    for id in [&supplier_id, &create_supplier(&owner).await] {
        owner
            .post("/supplier-bills", build_bill(id, "A-1"))
            .await
            .expect_ok();
    }

    let response = owner
        .post("/supplier-bills", build_bill(&supplier_id, "a-1"))
        .await;

    response.expect_field_error("reference", "already_exists");
}

#[sqlx::test]
async fn create_bill_rejects_order_of_another_supplier(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let part_id = create_part(&owner, json!({})).await;
    let mut bill = build_bill(&create_supplier(&owner).await, "A-1");
    bill["supplier_order_id"] = submit_supplier_order(&owner, &[(&part_id, "1")])
        .await
        .into();

    let response = owner.post("/supplier-bills", bill).await;

    response.expect_field_error("supplier_order_id", "invalid_value");
}

#[sqlx::test]
async fn bill_becomes_overdue_at_local_midnight(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_supplier_bill(&workshop.owner, "100", "2027-01-31").await;

    for (time, status, overdue_count) in [("20:59:59", "unpaid", 0), ("21:00:00", "overdue", 1)] {
        workshop.app.set_time(&format!("2027-01-31T{time}Z"));
        assert_eq!(
            list_bills(&workshop.owner, "").await["items"][0]["status"],
            status
        );
        let overdue = list_bills(&workshop.owner, "status=overdue").await;
        assert_eq!(overdue["total_count"], overdue_count);
    }
}

#[sqlx::test]
async fn unpaid_list_totals_unpaid_and_overdue_bills(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_supplier_bill(&owner, "100.10", "2027-02-01").await;
    create_supplier_bill(&owner, "200.25", "2027-01-01").await;
    let paid_bill_id = create_supplier_bill(&owner, "999", "2027-01-01").await;
    post_action(&owner, &paid_bill_id, "pay").await.expect_ok();

    let page = list_bills(&owner, "status=unpaid").await;

    assert_eq!(list_field_values(&page, "amount"), ["200.25", "100.10"]);
    assert_eq!(page["total_amount"], "300.35");
}

#[sqlx::test]
async fn unpaid_list_pages_by_earliest_and_full_list_by_latest_due_date(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    for due_date in ["2027-02-02", "2027-02-03", "2027-02-01"] {
        create_supplier_bill(&owner, "100", due_date).await;
    }

    for (query, expected_date) in [
        ("status=unpaid&limit=2", "2027-02-03"),
        ("limit=2", "2027-02-01"),
    ] {
        let first_page = list_bills(&owner, query).await;
        let cursor = first_page["next_cursor"].as_str().unwrap();
        let last_page = list_bills(&owner, &format!("{query}&cursor={cursor}")).await;
        assert_eq!(list_field_values(&last_page, "due_date"), [expected_date]);
    }
}

#[sqlx::test]
async fn reopen_makes_paid_bill_overdue_again(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let bill_id = create_supplier_bill(&owner, "100", "2027-01-01").await;
    post_action(&owner, &bill_id, "pay").await.expect_ok();

    let bill = post_action(&owner, &bill_id, "reopen").await.expect_ok();

    assert_eq!(bill["status"], "overdue");
}

#[sqlx::test]
async fn paid_bill_cannot_be_paid_edited_or_deleted(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let bill_id = create_supplier_bill(&owner, "100", "2027-01-31").await;
    let bill = post_action(&owner, &bill_id, "pay").await.expect_ok();
    let path = format!("/supplier-bills/{bill_id}");

    let responses = [
        post_action(&owner, &bill_id, "pay").await,
        owner.patch(&path, bill).await,
        owner.delete(&path).await,
    ];

    for response in responses {
        response.expect_error(409, "supplier_bill_paid");
    }
}

#[sqlx::test]
async fn update_bill_keeps_its_own_reference(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let mut bill = build_bill(&create_supplier(&owner).await, "A-1");
    let bill_id = get_id(
        &owner
            .post("/supplier-bills", bill.clone())
            .await
            .expect_ok(),
    );
    bill["amount"] = "120".into();

    owner
        .patch(format!("/supplier-bills/{bill_id}"), bill)
        .await
        .expect_ok();

    assert_eq!(
        list_field_values(&list_bills(&owner, "").await, "amount"),
        ["120.00"]
    );
}

#[sqlx::test]
async fn delete_bill_removes_it_from_the_list(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let bill_id = create_supplier_bill(&owner, "100", "2027-01-31").await;

    owner
        .delete(format!("/supplier-bills/{bill_id}"))
        .await
        .expect_ok();

    assert_eq!(list_bills(&owner, "").await["items"], json!([]));
}
