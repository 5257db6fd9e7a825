use jiff::SignedDuration;
use miftah_server::infra::cleanup::delete_expired_records;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{
    SentEstimate, build_labour_line, create_approved_order, create_sent_estimate,
    link_customer_account, send_estimate,
};
use crate::support::store::{create_part, create_part_request, issue_part_request};
use crate::support::work_orders::{
    add_finding, add_task, build_order_path, cancel_order, complete_tasks,
    create_order_in_progress, list_order_tasks, send_task_action,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

async fn load_inbox(client: &ApiClient) -> Value {
    client.get("/notifications").await.expect_ok()
}

async fn list_kinds(client: &ApiClient) -> Vec<Value> {
    list_field_values(&load_inbox(client).await, "kind")
}

async fn list_unread_kinds(client: &ApiClient) -> Vec<Value> {
    let inbox = load_inbox(client).await;
    let items = inbox["items"].as_array().unwrap().iter();
    items
        .filter(|item| item["is_read"] == false)
        .map(|item| item["kind"].clone())
        .collect()
}

/// Finishes an order's work while extra work awaits the answer of its linked customer.
async fn finish_work_during_estimate(workshop: &TestWorkshop) -> (ApiClient, SentEstimate) {
    let order = create_order_in_progress(&workshop.owner).await;
    let customer = link_customer_account(workshop, &order).await;
    let lines = json!([build_labour_line("Wax", "20")]);
    let sent = send_estimate(&workshop.owner, &order, lines).await;
    complete_tasks(&workshop.owner, &order).await;
    (customer, sent)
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

    assert_eq!(
        list_kinds(&reception.client).await,
        ["estimate_partly_approved"]
    );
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
async fn ready_vehicle_notifies_reception_and_accountant(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let lines = json!([build_labour_line("Oil change", "100")]);
    let order = create_approved_order(&workshop.owner, lines).await;
    let reception = workshop.add_member("reception").await;
    let accountant = workshop.add_member("accountant").await;

    complete_tasks(&workshop.owner, &order).await;

    assert_eq!(list_kinds(&reception.client).await, ["vehicle_ready"]);
    assert_eq!(list_kinds(&accountant.client).await, ["vehicle_ready"]);
}

#[sqlx::test]
async fn ready_vehicle_notifies_linked_customer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = workshop.app.create_user("Faisal").await;
    sent.open_link(&customer).await;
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

#[sqlx::test]
async fn estimate_response_names_its_outcome(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    for line_indexes in [[0, 1].as_slice(), &[]] {
        let sent = create_sent_estimate(&workshop.owner).await;
        sent.respond(&workshop.app.anonymous, line_indexes).await;
    }

    let mut kinds = list_kinds(&workshop.owner).await;
    kinds.retain(|kind| kind != "job_assigned");
    assert_eq!(kinds, ["estimate_declined", "estimate_approved"]);
}

#[sqlx::test]
async fn response_at_the_counter_notifies_nobody(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;
    let sent = create_sent_estimate(&workshop.owner).await;
    let mut body = sent.build_response(&[0]);
    body["channel"] = json!("counter");

    workshop
        .owner
        .post(sent.build_staff_path("response"), body)
        .await
        .expect_ok();

    assert!(list_kinds(&reception).await.is_empty());
}

#[sqlx::test]
async fn finished_inspection_is_unread_for_reception_until_an_estimate_is_sent(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (owner, reception) = (
        &workshop.owner,
        workshop.add_member("reception").await.client,
    );
    let order = create_test_order(owner).await;
    add_finding(owner, &order, "Horn", "urgent").await;

    owner
        .post(build_order_path(&order, "/finish-inspection"), json!({}))
        .await
        .expect_ok();
    assert_eq!(list_unread_kinds(&reception).await, ["inspection_finished"]);

    send_estimate(owner, &order, json!([build_labour_line("Horn", "20")])).await;
    assert!(list_unread_kinds(&reception).await.is_empty());
}

#[sqlx::test]
async fn customer_is_not_told_of_ready_vehicle_while_an_estimate_is_pending(pool: PgPool) {
    let (customer, _) = finish_work_during_estimate(&create_test_workshop(pool).await).await;

    assert_eq!(list_kinds(&customer).await, ["estimate_sent"]);
}

#[sqlx::test]
async fn customer_is_told_of_ready_vehicle_after_declining_extra_work(pool: PgPool) {
    let (customer, sent) = finish_work_during_estimate(&create_test_workshop(pool).await).await;

    sent.respond(&customer, &[]).await;

    assert_eq!(list_unread_kinds(&customer).await, ["vehicle_ready"]);
}

#[sqlx::test]
async fn customer_is_told_of_ready_vehicle_after_extra_work_is_withdrawn(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (customer, sent) = finish_work_during_estimate(&workshop).await;

    workshop
        .owner
        .post(sent.build_staff_path("withdraw"), json!({}))
        .await
        .expect_ok();

    assert_eq!(list_unread_kinds(&customer).await, ["vehicle_ready"]);
}

#[sqlx::test]
async fn approving_a_join_request_marks_only_it_read(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    workshop.add_pending_member("Yusuf").await;

    workshop.add_member("reception").await;

    let inbox = load_inbox(&workshop.owner).await;
    assert_eq!(list_field_values(&inbox, "is_read"), [true, false]);
}

#[sqlx::test]
async fn withdrawing_a_join_request_marks_it_read(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_pending_member("Yusuf").await;

    let path = format!("/memberships/{}/withdraw", member.membership_id);
    member.client.post(path, json!({})).await.expect_ok();

    assert!(list_unread_kinds(&workshop.owner).await.is_empty());
}

#[sqlx::test]
async fn issuing_a_part_marks_only_its_request_read(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (owner, storekeeper) = (
        &workshop.owner,
        workshop.add_member("storekeeper").await.client,
    );
    let order_id = get_id(&create_test_order(owner).await);
    let mut request_ids = Vec::new();
    for name in ["Oil filter", "Air filter"] {
        let part_id = create_part(owner, json!({ "name": name })).await;
        request_ids.push(create_part_request(owner, &order_id, &part_id, "1").await);
    }

    issue_part_request(&storekeeper, &request_ids[0]).await;

    assert_eq!(
        list_field_values(&load_inbox(&storekeeper).await, "is_read"),
        [false, true]
    );
}

#[sqlx::test]
async fn starting_a_task_marks_the_assignment_read_for_its_technician_only(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await.client;
    let order = create_order_in_progress(&workshop.owner).await;
    let colleague = workshop.add_member("technician").await;
    add_task(
        &workshop.owner,
        &order,
        "Wash",
        json!(colleague.membership_id),
    )
    .await;

    let task = &list_order_tasks(&technician, &order).await[0];
    send_task_action(&technician, task, "start")
        .await
        .expect_ok();

    assert_eq!(list_unread_kinds(&technician).await, ["estimate_approved"]);
    assert_eq!(list_unread_kinds(&colleague.client).await, ["job_assigned"]);
}

#[sqlx::test]
async fn closing_an_order_marks_its_notifications_read(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await.client;
    let order = create_order_in_progress(&workshop.owner).await;

    cancel_order(&workshop.owner, &order).await.expect_ok();

    assert!(list_unread_kinds(&technician).await.is_empty());
}
