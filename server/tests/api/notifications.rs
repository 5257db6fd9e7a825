use jiff::SignedDuration;
use miftah_server::infra::cleanup::delete_expired_records;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{build_labour_line, create_approved_order, create_sent_estimate};
use crate::support::store::{create_part, create_part_request, issue_part_request};
use crate::support::work_orders::complete_tasks;
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

async fn load_inbox(client: &ApiClient) -> Value {
    client.get("/notifications").await.expect_ok()
}

async fn list_kinds(client: &ApiClient) -> Vec<Value> {
    list_field_values(&load_inbox(client).await, "kind")
}

/// Returns the only technician, who has one `job_assigned` notification per order.
async fn assign_orders(workshop: &TestWorkshop, order_count: usize) -> ApiClient {
    let technician = workshop.add_member("technician").await;
    for _ in 0..order_count {
        create_test_order(&workshop.owner).await;
    }
    technician.client
}

/// Has the only technician request `qty` of a part with 10 in stock. Returns them and the request's id.
async fn request_part(workshop: &TestWorkshop, qty: &str) -> (ApiClient, String) {
    let technician = workshop.add_member("technician").await.client;
    let order = create_test_order(&workshop.owner).await;
    let part_id = create_part(&workshop.owner, json!({})).await;
    let request_id = create_part_request(&technician, &get_id(&order), &part_id, qty).await;
    (technician, request_id)
}

#[sqlx::test]
async fn check_in_notifies_assigned_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await;

    let order = create_test_order(&workshop.owner).await;

    let notification = &load_inbox(&technician.client).await["items"][0];
    assert_eq!(notification["kind"], "job_assigned");
    assert_eq!(notification["work_order_id"], order["id"]);
    assert_eq!(notification["vehicle"]["model"], "Camry");
}

#[sqlx::test]
async fn actor_is_not_notified(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    create_test_order(&workshop.owner).await;

    assert_eq!(load_inbox(&workshop.owner).await["items"], json!([]));
}

#[sqlx::test]
async fn estimate_response_notifies_reception_but_not_accountant(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await;
    let accountant = workshop.add_member("accountant").await;
    let sent = create_sent_estimate(&workshop.owner).await;

    sent.respond(&workshop.app.anonymous, &[0]).await;

    assert_eq!(list_kinds(&reception.client).await, ["estimate_answered"]);
    assert_eq!(load_inbox(&accountant.client).await["items"], json!([]));
}

#[sqlx::test]
async fn part_request_notifies_storekeeper_instead_of_owner(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let storekeeper = workshop.add_member("storekeeper").await;

    request_part(&workshop, "1").await;

    let notification = &load_inbox(&storekeeper.client).await["items"][0];
    assert_eq!(notification["kind"], "part_requested");
    assert_eq!(notification["subject"], "Oil filter");
    assert!(
        !list_kinds(&workshop.owner)
            .await
            .contains(&json!("part_requested"))
    );
}

#[sqlx::test]
async fn part_request_notifies_owner_without_storekeeper(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    request_part(&workshop, "1").await;

    assert_eq!(list_kinds(&workshop.owner).await[0], "part_requested");
}

#[sqlx::test]
async fn shortage_notifies_owner(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    request_part(&workshop, "11").await;

    assert_eq!(list_kinds(&workshop.owner).await[0], "part_short");
}

#[sqlx::test]
async fn issued_part_notifies_requester(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (technician, request_id) = request_part(&workshop, "1").await;

    issue_part_request(&workshop.owner, &request_id).await;

    assert_eq!(list_kinds(&technician).await[0], "part_issued");
}

#[sqlx::test]
async fn ready_vehicle_notifies_reception(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let lines = json!([build_labour_line("Oil change", "100")]);
    let order = create_approved_order(&workshop.owner, lines).await;
    let reception = workshop.add_member("reception").await;

    complete_tasks(&workshop.owner, &order).await;

    assert_eq!(list_kinds(&reception.client).await, ["vehicle_ready"]);
}

#[sqlx::test]
async fn ready_vehicle_notifies_linked_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = workshop.app.create_user("Faisal").await;
    customer
        .post(sent.build_token_path("/link"), json!({}))
        .await
        .expect_ok();
    sent.respond(&customer, &[0]).await;

    complete_tasks(&workshop.owner, &sent.order).await;

    assert_eq!(list_kinds(&customer).await, ["vehicle_ready"]);
}

#[sqlx::test]
async fn join_request_notifies_owner(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let member = workshop.add_pending_member("Yusuf").await;

    let notification = &load_inbox(&workshop.owner).await["items"][0];
    assert_eq!(notification["kind"], "join_requested");
    assert_eq!(notification["subject"], "Yusuf");
    assert_eq!(notification["membership_id"], member.membership_id);
}

#[sqlx::test]
async fn marking_one_read_leaves_the_others_unread(pool: PgPool) {
    let technician = assign_orders(&create_test_workshop(pool).await, 2).await;
    let body = json!({ "notification_id": load_inbox(&technician).await["items"][0]["id"] });

    technician
        .post("/notifications/read", body)
        .await
        .expect_ok();

    let inbox = load_inbox(&technician).await;
    assert_eq!(list_field_values(&inbox, "is_read"), [true, false]);
    assert_eq!(inbox["unread_count"], 1);
}

#[sqlx::test]
async fn marking_all_read_clears_unread_count(pool: PgPool) {
    let technician = assign_orders(&create_test_workshop(pool).await, 2).await;

    technician
        .post("/notifications/read", json!({}))
        .await
        .expect_ok();

    assert_eq!(load_inbox(&technician).await["unread_count"], 0);
}

#[sqlx::test]
async fn marking_another_members_notification_is_not_found(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = assign_orders(&workshop, 1).await;
    let body = json!({ "notification_id": load_inbox(&technician).await["items"][0]["id"] });

    let response = workshop.owner.post("/notifications/read", body).await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn list_pages_newest_first(pool: PgPool) {
    let technician = assign_orders(&create_test_workshop(pool).await, 3).await;

    let first_page = technician.get("/notifications?limit=2").await.expect_ok();
    let cursor = first_page["next_cursor"].as_str().unwrap();
    let last_page = technician
        .get(format!("/notifications?cursor={cursor}"))
        .await
        .expect_ok();

    assert_eq!(list_field_values(&first_page, "work_order_number"), [3, 2]);
    assert_eq!(list_field_values(&last_page, "work_order_number"), [1]);
}

#[sqlx::test]
async fn cleanup_deletes_notifications_after_90_days(pool: PgPool) {
    let workshop = create_test_workshop(pool.clone()).await;
    assign_orders(&workshop, 1).await;

    workshop
        .app
        .clock
        .advance_time(SignedDuration::from_hours(90 * 24));
    delete_expired_records(&workshop.app.state).await.unwrap();

    let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM notifications");
    assert_eq!(query.fetch_one(&pool).await.unwrap(), 0);
}
