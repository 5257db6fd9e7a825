//! A removed technician holds no open work, whichever request commits first.

use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{build_check_in, create_test_vehicle};
use crate::support::concurrency::interleave_requests;
use crate::support::work_orders::{
    add_task, build_order_path, create_order_in_progress, list_order_tasks, load_order,
    send_task_action,
};
use crate::support::{TestWorkshop, create_test_workshop, get_id};

/// An order in progress with an unassigned task, and a technician who joined after its check-in.
struct Fixture {
    workshop: TestWorkshop,
    order: Value,
    technician_id: String,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let workshop = create_test_workshop(pool).await;
        workshop.add_member("reception").await;
        let order = create_order_in_progress(&workshop.owner).await;
        let technician_id = workshop.add_member("technician").await.membership_id;
        Self {
            workshop,
            order,
            technician_id,
        }
    }

    async fn remove_technician(&self) -> ApiResponse {
        self.workshop.remove_member(&self.technician_id).await
    }

    /// Removes the technician after `assignment` has checked them and before it commits.
    async fn remove_during(&self, assignment: impl Future<Output = ApiResponse>) -> Value {
        let (app, removal) = (&self.workshop.app, self.remove_technician());
        let (assignment, removal) =
            interleave_requests(app, "work_order_events", assignment, removal).await;
        removal.expect_ok();
        assignment.expect_ok()
    }

    async fn list_task_technicians(&self) -> Vec<Value> {
        let tasks = list_order_tasks(&self.workshop.owner, &self.order).await;
        tasks
            .iter()
            .map(|task| task["technician_id"].clone())
            .collect()
    }
}

#[sqlx::test]
async fn task_assigned_during_removal_is_unassigned(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let owner = &fixture.workshop.owner;
    let task_id = get_id(&list_order_tasks(owner, &fixture.order).await[0]);
    let assignee = json!({ "technician_id": fixture.technician_id });

    fixture
        .remove_during(owner.post(format!("/tasks/{task_id}/assign"), assignee))
        .await;

    assert_eq!(fixture.list_task_technicians().await, [Value::Null]);
}

#[sqlx::test]
async fn task_added_during_removal_is_unassigned(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let path = build_order_path(&fixture.order, "/tasks");
    let task = json!({ "description": "Wash", "technician_id": fixture.technician_id });

    fixture
        .remove_during(fixture.workshop.owner.post(path, task))
        .await;

    assert_eq!(
        fixture.list_task_technicians().await,
        [Value::Null, Value::Null]
    );
}

#[sqlx::test]
async fn order_assigned_during_removal_is_unassigned(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let (owner, path) = (
        &fixture.workshop.owner,
        build_order_path(&fixture.order, ""),
    );
    let update = json!({ "technician_id": fixture.technician_id });

    fixture.remove_during(owner.patch(path, update)).await;

    assert_eq!(
        load_order(owner, &fixture.order).await["technician_id"],
        Value::Null
    );
}

#[sqlx::test]
async fn check_in_during_removal_of_the_only_technician_is_unassigned(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let owner = &fixture.workshop.owner;
    let check_in = build_check_in(&create_test_vehicle(owner).await, json!({}));

    let order = fixture
        .remove_during(owner.post("/work-orders", check_in))
        .await;

    assert_eq!(
        load_order(owner, &order).await["technician_id"],
        Value::Null
    );
}

#[sqlx::test]
async fn reopened_task_of_removed_technician_is_unassigned(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let owner = &fixture.workshop.owner;
    let task = add_task(owner, &fixture.order, "Wash", json!(fixture.technician_id)).await;
    send_task_action(owner, &task, "complete").await.expect_ok();
    fixture.remove_technician().await.expect_ok();

    let task = send_task_action(owner, &task, "reopen").await.expect_ok();

    assert_eq!(task["technician_id"], Value::Null);
}
