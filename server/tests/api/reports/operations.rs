use serde_json::{Value, json};
use sqlx::PgPool;

use super::{list_row_values, load_january_report};
use crate::support::estimates::{build_part_line, create_approved_order, create_sent_estimate};
use crate::support::invoices::issue_invoice;
use crate::support::store::{create_part, issue_part_request, load_part};
use crate::support::work_orders::{
    create_order_in_progress, list_order_tasks, load_order, send_task_action,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id};

/// Issues 3 parts that cost 18 and sell for 35. Returns the order and the request's id.
async fn issue_approved_parts(owner: &ApiClient) -> (Value, String) {
    let part = load_part(owner, &create_part(owner, json!({})).await).await;
    let order = create_approved_order(owner, json!([build_part_line(&part, "3", "35")])).await;
    let request_id = get_id(&load_order(owner, &order).await["part_requests"][0]);
    issue_part_request(owner, &request_id).await;
    (order, request_id)
}

#[sqlx::test]
async fn parts_usage_is_issued_less_returned(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (_, request_id) = issue_approved_parts(&owner).await;
    let path = format!("/part-requests/{request_id}/return");
    owner.post(path, json!({ "qty": "1" })).await.expect_ok();

    let report = load_january_report(&owner).await;

    assert_eq!(list_row_values(&report["parts_usage"], "qty"), ["2"]);
    assert_eq!(list_row_values(&report["parts_usage"], "cost"), ["36.00"]);
    assert_eq!(report["parts_cost"], "36.00");
}

#[sqlx::test]
async fn parts_margin_is_parts_revenue_less_cost(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, _) = issue_approved_parts(&owner).await;

    issue_invoice(&owner, &order).await;

    assert_eq!(load_january_report(&owner).await["parts_margin"], "51.00");
}

#[sqlx::test]
async fn approval_rate_counts_answered_lines_only(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_sent_estimate(&owner).await;
    for approved_indexes in [&[0, 1][..], &[0]] {
        create_sent_estimate(&owner)
            .await
            .respond(&owner, approved_indexes)
            .await;
    }

    assert_eq!(load_january_report(&owner).await["approval_rate"], "75");
}

#[sqlx::test]
async fn ratios_are_null_for_period_without_records(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let report = load_january_report(&owner).await;

    assert_eq!(report["approval_rate"], Value::Null);
    assert_eq!(report["average_invoice"], Value::Null);
}

#[sqlx::test]
async fn technician_work_sums_finished_tasks(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    create_order_in_progress(&owner).await;
    let tasks = list_order_tasks(&owner, &create_order_in_progress(&owner).await).await;
    send_task_action(&owner, &tasks[0], "start")
        .await
        .expect_ok();
    app.set_time("2027-01-10T11:00:00Z");
    send_task_action(&owner, &tasks[0], "complete")
        .await
        .expect_ok();

    let technicians = &load_january_report(&owner).await["technicians"];

    assert_eq!(list_row_values(technicians, "task_count"), [1]);
    assert_eq!(list_row_values(technicians, "worked_seconds"), [5400]);
}

#[sqlx::test]
async fn technician_work_leaves_out_time_before_reassignment(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let task = &list_order_tasks(owner, &create_order_in_progress(owner).await).await[0];
    send_task_action(owner, task, "start").await.expect_ok();
    let colleague = workshop.add_member("technician").await;
    workshop.app.set_time("2027-01-10T11:00:00Z");
    let assignee = json!({ "technician_id": colleague.membership_id });
    owner
        .post(format!("/tasks/{}/assign", get_id(task)), assignee)
        .await
        .expect_ok();
    send_task_action(&colleague.client, task, "start")
        .await
        .expect_ok();
    workshop.app.set_time("2027-01-10T11:10:00Z");

    send_task_action(&colleague.client, task, "complete")
        .await
        .expect_ok();

    let technicians = &load_january_report(owner).await["technicians"];
    assert_eq!(list_row_values(technicians, "worked_seconds"), [600]);
}

#[sqlx::test]
async fn parts_margin_leaves_out_part_that_is_not_from_stock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let line = build_part_line(&json!({ "name": "Used mirror" }), "1", "90");

    issue_invoice(&owner, &create_approved_order(&owner, json!([line])).await).await;

    assert_eq!(load_january_report(&owner).await["parts_margin"], "0.00");
}
