use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::create_sent_estimate;
use crate::support::work_orders::load_order;
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn start_oil_change(
    client: &ApiClient,
    order: &Value,
    technician_id: Option<&str>,
) -> ApiResponse {
    let packages = client.get("/service-packages").await.expect_ok();
    let body = json!({
        "service_package_ids": [packages["items"][0]["id"]], "signer_name": "Faisal",
        "technician_id": technician_id,
    });
    client
        .post(format!("/work-orders/{}/quick-job", get_id(order)), body)
        .await
}

#[sqlx::test]
async fn quick_job_approves_package_at_counter(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;

    let estimate = start_oil_change(&workshop.owner, &order, None)
        .await
        .expect_ok();

    assert_eq!(estimate["response_channel"], "counter");
    assert_eq!(estimate["total"], "230.00");
}

#[sqlx::test]
async fn quick_job_assigns_task_to_chosen_technician(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let technician_id = workshop.add_member("technician").await.membership_id;

    start_oil_change(&workshop.owner, &order, Some(&technician_id))
        .await
        .expect_ok();

    let detail = load_order(&workshop.owner, &order).await;
    assert_eq!(detail["tasks"][0]["technician_id"], technician_id);
}

#[sqlx::test]
async fn quick_job_is_refused_while_estimate_awaits_answer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = start_oil_change(&workshop.owner, &sent.order, None).await;

    response.expect_error(409, "estimate_already_open");
}
