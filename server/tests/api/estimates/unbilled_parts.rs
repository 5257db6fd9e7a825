//! Billing a part that the order has already requested does not request it again.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{approve_lines, build_part_line, load_estimate_overview};
use crate::support::store::{create_part, create_part_request, issue_part_request, load_part};
use crate::support::work_orders::load_order;
use crate::support::{ApiClient, create_test_workshop, get_id};

/// An order with an open request for 2 of a part that no line bills.
struct Fixture {
    owner: ApiClient,
    order: Value,
    part: Value,
    request_id: String,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let owner = create_test_workshop(pool).await.owner;
        let order = create_test_order(&owner).await;
        let part_id = create_part(&owner, json!({})).await;
        let request_id = create_part_request(&owner, &get_id(&order), &part_id, "2").await;
        let part = load_part(&owner, &part_id).await;
        Self {
            owner,
            order,
            part,
            request_id,
        }
    }

    async fn approve_quantities(&self, quantities: &[&str]) {
        let lines = quantities
            .iter()
            .map(|qty| build_part_line(&self.part, qty, "35"));
        approve_lines(&self.owner, &self.order, lines.collect()).await;
    }

    async fn list_requested_quantities(&self) -> Vec<Value> {
        let order = load_order(&self.owner, &self.order).await;
        let requests = order["part_requests"].as_array().unwrap();
        requests
            .iter()
            .map(|request| request["qty"].clone())
            .collect()
    }
}

#[sqlx::test]
async fn approving_an_issued_part_requests_nothing(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    issue_part_request(&fixture.owner, &fixture.request_id).await;

    fixture.approve_quantities(&["2"]).await;

    assert_eq!(fixture.list_requested_quantities().await, ["2"]);
}

#[sqlx::test]
async fn approving_more_than_is_requested_requests_the_difference(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.approve_quantities(&["1.5", "1", "3"]).await;

    assert_eq!(fixture.list_requested_quantities().await, ["2", "0.5", "3"]);
}

#[sqlx::test]
async fn one_request_covers_only_one_of_two_estimates(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.approve_quantities(&["2"]).await;
    fixture.approve_quantities(&["1"]).await;

    assert_eq!(fixture.list_requested_quantities().await, ["2", "1"]);
}

#[sqlx::test]
async fn rejected_request_covers_no_line(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format!("/part-requests/{}/reject", fixture.request_id);
    fixture.owner.post(path, json!({})).await.expect_ok();

    fixture.approve_quantities(&["1"]).await;

    assert_eq!(fixture.list_requested_quantities().await, ["2", "1"]);
}

#[sqlx::test]
async fn overview_offers_the_quantity_that_no_line_bills(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.approve_quantities(&["0.5"]).await;

    let overview = load_estimate_overview(&fixture.owner, &fixture.order).await;

    let part = &overview["unbilled_parts"][0];
    assert_eq!([&part["qty"], &part["price"]], ["1.5", "35.00"]);
}
