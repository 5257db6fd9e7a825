use futures_util::future::join_all;
use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::estimates::{approve_lines, build_labour_line, build_part_line};
use crate::support::store::{
    create_part, create_part_request, issue_part_request, list_sorted_statuses, load_part,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

/// An order that is assigned to `technician`, and a part with 3 in stock.
struct Fixture {
    workshop: TestWorkshop,
    owner: ApiClient,
    technician: ApiClient,
    order: Value,
    part_id: String,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let workshop = create_test_workshop(pool).await;
        let owner = workshop.owner.clone();
        let technician = workshop.add_member("technician").await;
        let vehicle = create_test_vehicle(&owner).await;
        let assignment = json!({ "technician_id": technician.membership_id });
        Self {
            order: check_in_vehicle(&owner, &vehicle, assignment).await,
            part_id: create_part(&owner, json!({ "on_hand": "3" })).await,
            technician: technician.client,
            workshop,
            owner,
        }
    }

    async fn request_part(&self, qty: &str) -> String {
        create_part_request(&self.technician, &get_id(&self.order), &self.part_id, qty).await
    }

    async fn issue_part(&self, qty: &str) -> String {
        get_id(&issue_part_request(&self.owner, &self.request_part(qty).await).await)
    }

    async fn send_request(&self, client: &ApiClient) -> ApiResponse {
        let body =
            json!({ "work_order_id": self.order["id"], "part_id": self.part_id, "qty": "1" });
        client.post("/part-requests", body).await
    }

    async fn post_action(&self, request_id: &str, action: &str, body: Value) -> ApiResponse {
        self.owner
            .post(format!("/part-requests/{request_id}/{action}"), body)
            .await
    }

    async fn approve_part_line(&self, qty: &str) {
        let part = load_part(&self.owner, &self.part_id).await;
        let lines = json!([
            build_labour_line("Oil change", "80"),
            build_part_line(&part, qty, "35")
        ]);
        approve_lines(&self.owner, &self.order, lines).await;
    }

    async fn cancel_order(&self) {
        let path = format!("/work-orders/{}/cancel", get_id(&self.order));
        let body = json!({ "reason": "Customer left", "return_parts": true });
        self.owner.post(path, body).await.expect_ok();
    }

    async fn load_on_hand(&self) -> Value {
        load_part(&self.owner, &self.part_id).await["on_hand"].clone()
    }

    async fn list_requests(&self, query: &str) -> Value {
        self.owner
            .get(format!("/part-requests?{query}"))
            .await
            .expect_ok()
    }

    async fn list_part_events(&self) -> Vec<String> {
        let query =
            "SELECT kind::text FROM work_order_events WHERE kind::text LIKE 'part%' ORDER BY id";
        sqlx::query_scalar(query)
            .fetch_all(&self.workshop.app.state.pool)
            .await
            .unwrap()
    }
}

#[sqlx::test]
async fn issue_reduces_stock(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.issue_part("1.25").await;

    assert_eq!(fixture.load_on_hand().await, "1.75");
}

#[sqlx::test]
async fn issue_above_stock_changes_nothing(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.request_part("5").await;

    let response = fixture.post_action(&request_id, "issue", json!({})).await;

    let error = response.expect_error(409, "insufficient_stock");
    assert_eq!(error["params"], json!({ "qty": "5", "on_hand": "3" }));
    assert_eq!(fixture.load_on_hand().await, "3");
    assert_eq!(
        fixture.list_requests("status=requested").await["total_count"],
        1
    );
}

#[sqlx::test]
async fn concurrent_issues_of_two_from_stock_of_three_issue_one(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let other_order_id = get_id(&create_test_order(&fixture.owner).await);
    let request_ids = [
        fixture.request_part("2").await,
        create_part_request(&fixture.owner, &other_order_id, &fixture.part_id, "2").await,
    ];

    let responses = join_all(
        request_ids
            .iter()
            .map(|id| fixture.post_action(id, "issue", json!({}))),
    )
    .await;

    assert_eq!(list_sorted_statuses(&responses), [200, 409]);
    assert_eq!(fixture.load_on_hand().await, "1");
}

#[sqlx::test]
async fn concurrent_issues_of_one_request_issue_it_once(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.request_part("1").await;

    join_all([0; 3].map(|_| fixture.post_action(&request_id, "issue", json!({})))).await;

    assert_eq!(fixture.load_on_hand().await, "2");
}

#[sqlx::test]
async fn rejected_request_cannot_be_issued(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.request_part("1").await;
    fixture
        .post_action(&request_id, "reject", json!({}))
        .await
        .expect_ok();

    let response = fixture.post_action(&request_id, "issue", json!({})).await;

    response.expect_error(409, "part_request_resolved");
}

#[sqlx::test]
async fn covered_request_records_no_shortage_event(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.issue_part("3").await;

    assert_eq!(
        fixture.list_part_events().await,
        ["part_requested", "part_issued"]
    );
}

#[sqlx::test]
async fn uncovered_request_records_shortage_event(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.request_part("4").await;

    assert_eq!(
        fixture.list_part_events().await,
        ["part_requested", "part_short"]
    );
}

#[sqlx::test]
async fn approval_requests_only_lines_with_a_part(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.approve_part_line("2").await;

    assert_eq!(
        list_field_values(&fixture.list_requests("").await, "qty"),
        ["2"]
    );
}

#[sqlx::test]
async fn short_filter_lists_only_uncovered_requests(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.request_part("3").await;
    fixture.request_part("4").await;

    let page = fixture.list_requests("short=true").await;

    assert_eq!(list_field_values(&page, "qty"), ["4"]);
    assert_eq!(page["total_count"], 1);
}

#[sqlx::test]
async fn queue_pages_oldest_first_and_history_newest_first(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    for qty in ["1", "2", "3"] {
        fixture.request_part(qty).await;
    }

    for (query, expected_qty) in [("status=requested&limit=2", "3"), ("limit=2", "1")] {
        let first_page = fixture.list_requests(query).await;
        let cursor = first_page["next_cursor"].as_str().unwrap();
        let last_page = fixture
            .list_requests(&format!("{query}&cursor={cursor}"))
            .await;
        assert_eq!(list_field_values(&last_page, "qty"), [expected_qty]);
    }
}

#[sqlx::test]
async fn return_restocks_at_the_issue_cost(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.issue_part("2").await;
    let part_path = format!("/parts/{}", fixture.part_id);
    fixture
        .owner
        .patch(&part_path, json!({ "cost": "25" }))
        .await
        .expect_ok();

    fixture
        .post_action(&request_id, "return", json!({ "qty": "1" }))
        .await
        .expect_ok();

    let movements = fixture
        .owner
        .get(format!("{part_path}/movements"))
        .await
        .expect_ok();
    let movement = &movements["items"][0];
    assert_eq!(
        json!([movement["on_hand_after"], movement["unit_cost"]]),
        json!(["2", "18.00"])
    );
}

#[sqlx::test]
async fn return_rejects_more_than_is_still_out(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.issue_part("2").await;
    fixture
        .post_action(&request_id, "return", json!({ "qty": "1" }))
        .await
        .expect_ok();

    let response = fixture
        .post_action(&request_id, "return", json!({ "qty": "2" }))
        .await;

    response.expect_error(409, "return_exceeds_issued");
}

#[sqlx::test]
async fn return_rejects_request_that_was_not_issued(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.request_part("1").await;

    let response = fixture.post_action(&request_id, "return", json!({})).await;

    response.expect_error(409, "return_exceeds_issued");
}

#[sqlx::test]
async fn order_cancellation_returns_only_what_is_still_out(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let request_id = fixture.issue_part("2").await;
    fixture
        .post_action(&request_id, "return", json!({ "qty": "1" }))
        .await
        .expect_ok();

    fixture.cancel_order().await;

    assert_eq!(fixture.load_on_hand().await, "3");
}

#[sqlx::test]
async fn create_request_rejects_closed_order(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.cancel_order().await;

    let response = fixture.send_request(&fixture.owner).await;

    response.expect_error(409, "work_order_closed");
}

#[sqlx::test]
async fn create_request_rejects_archived_part(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = format!("/parts/{}/archive", fixture.part_id);
    fixture.owner.post(path, json!({})).await.expect_ok();

    let response = fixture.send_request(&fixture.technician).await;

    response.expect_error(409, "part_archived");
}

#[sqlx::test]
async fn technician_cannot_request_on_colleagues_order(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let colleague = fixture.workshop.add_member("technician").await.client;

    let response = fixture.send_request(&colleague).await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn technician_withdraws_only_own_request(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let colleague = fixture.workshop.add_member("technician").await.client;
    let path = format!("/part-requests/{}/cancel", fixture.request_part("1").await);

    colleague
        .post(&path, json!({}))
        .await
        .expect_error(404, "not_found");
    let request = fixture.technician.post(&path, json!({})).await.expect_ok();

    assert_eq!(request["status"], "cancelled");
}

#[sqlx::test]
async fn my_part_requests_leaves_out_colleagues_orders(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let colleague = fixture.workshop.add_member("technician").await.client;
    fixture.approve_part_line("2").await;

    let own_page = fixture
        .technician
        .get("/my-part-requests")
        .await
        .expect_ok();
    let colleague_page = colleague.get("/my-part-requests").await.expect_ok();

    assert_eq!(list_field_values(&own_page, "qty"), ["2"]);
    assert_eq!(colleague_page["items"], json!([]));
}

#[sqlx::test]
async fn technician_receives_no_cost_or_price(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.approve_part_line("1").await;
    fixture.issue_part("1").await;
    let paths = [
        "/parts".to_owned(),
        format!("/parts/{}", fixture.part_id),
        "/my-part-requests".to_owned(),
        format!("/work-orders/{}", get_id(&fixture.order)),
    ];

    for path in paths {
        let body = fixture.technician.get(&path).await.expect_ok().to_string();
        for secret in ["cost", "price", "\"18.00\"", "\"35.00\""] {
            assert!(!body.contains(secret), "{path} contains {secret}: {body}");
        }
    }
}
