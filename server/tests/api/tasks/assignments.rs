use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::work_orders::{
    add_finding, build_order_path, create_order_in_progress, create_ready_order,
};
use crate::support::{ApiClient, create_test_workshop, list_field_values};

async fn list_values(client: &ApiClient, query: &str, field: &str) -> Vec<Value> {
    list_field_values(
        &client
            .get(format!("/assignments?{query}"))
            .await
            .expect_ok(),
        field,
    )
}

#[sqlx::test]
async fn assignments_page_by_priority_then_promised_time_then_number(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    for overrides in [
        json!({ "complaint": "fourth" }),
        json!({ "complaint": "third", "promised_at": "2027-01-10T15:00:00Z" }),
        json!({ "complaint": "fifth" }),
        json!({ "complaint": "second", "promised_at": "2027-01-10T12:00:00Z" }),
        json!({ "complaint": "first", "priority": 1 }),
    ] {
        check_in_vehicle(&owner, &create_test_vehicle(&owner).await, overrides).await;
    }

    let mut complaints = Vec::new();
    let mut next_path = Some("/assignments?limit=1".to_owned());
    while let Some(path) = next_path {
        let page = owner.get(path).await.expect_ok();
        complaints.extend(list_field_values(&page, "complaint"));
        next_path = page["next_cursor"]
            .as_str()
            .map(|cursor| format!("/assignments?limit=1&cursor={cursor}"));
    }

    assert_eq!(complaints, ["first", "second", "third", "fourth", "fifth"]);
}

#[sqlx::test]
async fn inspection_assignment_follows_the_inspection(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;
    assert_eq!(
        list_values(&owner, "kind=inspection", "status").await,
        ["todo"]
    );

    add_finding(&owner, &order, "Mirror", "ok").await;
    assert_eq!(
        list_values(&owner, "kind=inspection", "status").await,
        ["started"]
    );

    owner
        .post(build_order_path(&order, "/finish-inspection"), json!({}))
        .await
        .expect_ok();
    assert_eq!(
        list_values(&owner, "kind=inspection", "status").await,
        ["done"]
    );
}

#[sqlx::test]
async fn skipped_inspection_leaves_the_list(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    create_order_in_progress(&owner).await;

    assert_eq!(list_values(&owner, "", "kind").await, ["task"]);
}

#[sqlx::test]
async fn done_task_is_listed_only_on_the_day_it_was_done(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_ready_order(&workshop.owner).await;
    assert_eq!(
        list_values(&workshop.owner, "status=done", "description").await,
        ["Replace brake pads"]
    );

    workshop.app.set_time("2027-01-10T21:00:00Z");

    assert!(
        list_values(&workshop.owner, "status=done", "id")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn assignments_hold_none_of_a_colleagues_jobs(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_order_in_progress(&workshop.owner).await;
    create_test_order(&workshop.owner).await;
    let technician = workshop.add_member("technician").await.client;

    assert!(list_values(&technician, "", "id").await.is_empty());
}

#[sqlx::test]
async fn open_jobs_come_before_done_ones(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_ready_order(&owner).await;
    create_order_in_progress(&owner).await;

    assert_eq!(list_values(&owner, "", "status").await, ["todo", "done"]);
}
