use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{build_labour_line, build_part_line, create_approved_order};
use crate::support::store::{create_part, load_part};
use crate::support::work_orders::{
    add_task, create_order_in_progress, create_ready_order, list_order_tasks, load_order,
    send_task_action,
};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn list_descriptions_for_lines(owner: &ApiClient, lines: Value) -> Vec<Value> {
    let tasks = list_order_tasks(owner, &create_approved_order(owner, lines).await).await;
    tasks
        .iter()
        .map(|task| task["description"].clone())
        .collect()
}

async fn create_part_line(owner: &ApiClient) -> Value {
    build_part_line(
        &load_part(owner, &create_part(owner, json!({})).await).await,
        "1",
        "35",
    )
}

#[sqlx::test]
async fn approval_creates_one_task_per_labour_line(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let lines = json!([
        build_labour_line("Flush", "100"),
        create_part_line(&owner).await,
        build_labour_line("Align", "80")
    ]);

    assert_eq!(
        list_descriptions_for_lines(&owner, lines).await,
        ["Flush", "Align"]
    );
}

#[sqlx::test]
async fn approval_of_parts_alone_creates_one_fitting_task(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let lines = json!([
        create_part_line(&owner).await,
        create_part_line(&owner).await
    ]);

    assert_eq!(
        list_descriptions_for_lines(&owner, lines).await,
        ["Fit parts"]
    );
}

#[sqlx::test]
async fn adding_task_moves_ready_order_back_to_in_progress(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_ready_order(&owner).await;

    add_task(&owner, &order, "Wash", Value::Null).await;

    assert_eq!(load_order(&owner, &order).await["stage"], "in_progress");
}

#[sqlx::test]
async fn unbilled_task_done_before_approval_leaves_the_stage(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    let task = add_task(&owner, &order, "Road test", Value::Null).await;

    send_task_action(&owner, &task, "complete")
        .await
        .expect_ok();

    assert_eq!(load_order(&owner, &order).await["stage"], "checked_in");
}

#[sqlx::test]
async fn reassigning_started_task_pauses_it_and_keeps_its_time(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let task = list_order_tasks(owner, &create_order_in_progress(owner).await)
        .await
        .remove(0);
    send_task_action(owner, &task, "start").await.expect_ok();
    let assignee =
        json!({ "technician_id": workshop.add_member("technician").await.membership_id });

    workshop.app.set_time("2027-01-10T09:40:00Z");
    let task = owner
        .post(format!("/tasks/{}/assign", get_id(&task)), assignee)
        .await
        .expect_ok();

    assert_eq!(
        (&task["status"], &task["worked_seconds"]),
        (&json!("todo"), &json!(600))
    );
}

#[sqlx::test]
async fn removing_member_unassigns_their_open_tasks(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let path = format!(
        "/memberships/{}",
        workshop.add_member("technician").await.membership_id
    );
    let order = create_order_in_progress(&workshop.owner).await;

    workshop
        .owner
        .patch(path, json!({ "status": "removed" }))
        .await
        .expect_ok();

    let order = load_order(&workshop.owner, &order).await;
    assert_eq!(order["technician_id"], Value::Null);
    assert_eq!(order["tasks"][0]["technician_id"], Value::Null);
}
