use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{create_approved_order, create_stock_line};
use crate::support::work_orders::{
    add_task, create_order_in_progress, create_ready_order, deliver_order, list_order_events,
    list_order_tasks, load_order, send_task_action, update_order,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn create_task(owner: &ApiClient) -> (Value, Value) {
    let order = create_order_in_progress(owner).await;
    let task = list_order_tasks(owner, &order).await.remove(0);
    (order, task)
}

#[sqlx::test]
async fn completing_the_only_task_makes_the_order_ready(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await.client;
    let (order, task) = create_task(&workshop.owner).await;

    send_task_action(&technician, &task, "start")
        .await
        .expect_ok();
    send_task_action(&technician, &task, "complete")
        .await
        .expect_ok();

    assert_eq!(load_order(&technician, &order).await["stage"], "ready");
}

#[sqlx::test]
async fn last_two_tasks_done_at_once_give_one_ready_event(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, first_task) = create_task(&owner).await;
    let tasks = [
        first_task,
        add_task(&owner, &order, "Wash", Value::Null).await,
    ];

    join_all(
        tasks
            .iter()
            .map(|task| send_task_action(&owner, task, "complete")),
    )
    .await;

    let events = list_order_events(&owner, &order).await;
    assert_eq!(load_order(&owner, &order).await["stage"], "ready");
    assert_eq!(
        events
            .iter()
            .filter(|event| event["stage"] == "ready")
            .count(),
        1
    );
}

#[sqlx::test]
async fn worked_time_leaves_out_the_pause(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (_, mut task) = create_task(&workshop.owner).await;

    for (time, action) in [
        ("10:00", "start"),
        ("10:20", "pause"),
        ("11:00", "start"),
        ("11:05", "complete"),
    ] {
        workshop.app.set_time(&format!("2027-01-10T{time}:00Z"));
        task = send_task_action(&workshop.owner, &task, action)
            .await
            .expect_ok();
    }

    assert_eq!(task["worked_seconds"], 25 * 60);
}

#[sqlx::test]
async fn queued_actions_keep_their_time_but_never_a_future_one(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (_, mut task) = create_task(&owner).await;

    for (action, time) in [
        ("start", "2027-01-10T09:00:00Z"),
        ("complete", "2027-01-11T09:00:00Z"),
    ] {
        task = owner
            .post(
                format!("/tasks/{}/{action}", get_id(&task)),
                json!({ "occurred_at": time }),
            )
            .await
            .expect_ok();
    }

    assert_eq!(task["started_at"], "2027-01-10T09:00:00Z");
    assert_eq!(task["done_at"], "2027-01-10T09:30:00Z");
}

#[sqlx::test]
async fn repeated_start_keeps_the_first_time(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (_, task) = create_task(&workshop.owner).await;
    let started = send_task_action(&workshop.owner, &task, "start")
        .await
        .expect_ok();

    workshop.app.set_time("2027-01-10T10:00:00Z");

    assert_eq!(
        send_task_action(&workshop.owner, &task, "start")
            .await
            .expect_ok(),
        started
    );
}

#[sqlx::test]
async fn start_refuses_done_task(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (_, task) = create_task(&owner).await;
    send_task_action(&owner, &task, "complete")
        .await
        .expect_ok();

    send_task_action(&owner, &task, "start")
        .await
        .expect_error(409, "invalid_task_status");
}

#[sqlx::test]
async fn technician_cannot_start_colleagues_task(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (_, task) = create_task(&workshop.owner).await;
    let technician = workshop.add_member("technician").await.client;

    send_task_action(&technician, &task, "start")
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn owner_who_starts_unassigned_task_becomes_its_technician(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (order, task) = create_task(&owner).await;
    update_order(&owner, &order, json!({ "technician_id": null })).await;

    let task = send_task_action(&owner, &task, "start").await.expect_ok();

    assert_eq!(task["technician_name"], "Khalid");
}

#[sqlx::test]
async fn reopening_task_moves_ready_order_back_to_in_progress(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;

    send_task_action(&owner, &list_order_tasks(&owner, &order).await[0], "reopen")
        .await
        .expect_ok();

    assert_eq!(load_order(&owner, &order).await["stage"], "in_progress");
}

#[sqlx::test]
async fn reopen_refuses_task_of_delivered_order(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = deliver_order(&owner, &create_ready_order(&owner).await).await;

    send_task_action(&owner, &order["tasks"][0], "reopen")
        .await
        .expect_error(409, "work_order_closed");
}

#[sqlx::test]
async fn cancelling_the_last_open_task_makes_the_order_ready(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;
    let task = add_task(&owner, &order, "Wash", Value::Null).await;

    send_task_action(&owner, &task, "cancel").await.expect_ok();

    assert_eq!(load_order(&owner, &order).await["stage"], "ready");
}

#[sqlx::test]
async fn cancel_refuses_billed_task(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let (_, task) = create_task(&owner).await;

    send_task_action(&owner, &task, "cancel")
        .await
        .expect_error(409, "task_is_billed");
}

#[sqlx::test]
async fn order_whose_only_task_is_cancelled_is_not_ready(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_approved_order(&owner, json!([create_stock_line(&owner).await])).await;
    let task = &list_order_tasks(&owner, &order).await[0];

    send_task_action(&owner, task, "cancel").await.expect_ok();

    assert_eq!(load_order(&owner, &order).await["stage"], "in_progress");
}
