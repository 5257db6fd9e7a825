//! A workshop in which every home figure is above zero on 10 January 2027, and every list also has
//! records that its figure must leave out.

use serde_json::json;
use sqlx::PgPool;

use crate::support::check_in::{
    check_in_vehicle, create_customer, create_test_order, create_test_vehicle,
};
use crate::support::estimates::create_sent_estimate;
use crate::support::invoices::{issue_invoice, pay_invoice};
use crate::support::store::{
    create_part, create_part_request, create_supplier_bill, draft_supplier_order,
    submit_supplier_order,
};
use crate::support::work_orders::{
    add_finding, build_order_path, create_order_in_progress, create_ready_order, deliver_order,
    list_order_tasks, send_task_action,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id};

pub async fn create_populated_workshop(pool: PgPool) -> ApiClient {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    workshop.app.set_time("2027-01-08T09:00:00Z");
    add_earlier_orders(owner).await;
    workshop.app.set_time("2027-01-10T09:00:00Z");
    add_open_orders(owner).await;
    add_payments(owner).await;
    add_store_records(owner).await;
    add_appointments(owner).await;
    add_team(&workshop).await;
    create_order_in_progress(owner).await;
    workshop.owner
}

async fn add_earlier_orders(owner: &ApiClient) {
    let order = create_ready_order(owner).await;
    pay_invoice(owner, &issue_invoice(owner, &order).await, "30").await;
    deliver_order(owner, &order).await;
    let vehicle = create_test_vehicle(owner).await;
    check_in_vehicle(
        owner,
        &vehicle,
        json!({ "promised_at": "2027-01-09T09:00:00Z" }),
    )
    .await;
}

async fn add_open_orders(owner: &ApiClient) {
    add_finding(owner, &create_test_order(owner).await, "Tyres", "ok").await;
    let inspected_order = create_test_order(owner).await;
    add_finding(owner, &inspected_order, "Brakes", "urgent").await;
    let path = build_order_path(&inspected_order, "/finish-inspection");
    owner.post(path, json!({})).await.expect_ok();
    create_sent_estimate(owner).await;
    create_sent_estimate(owner).await.respond(owner, &[]).await;
    let tasks = list_order_tasks(owner, &create_order_in_progress(owner).await).await;
    send_task_action(owner, &tasks[0], "start")
        .await
        .expect_ok();
    create_ready_order(owner).await;
    create_ready_order(owner).await;
    deliver_order(owner, &create_ready_order(owner).await).await;
}

async fn add_payments(owner: &ApiClient) {
    let invoice = issue_invoice(owner, &create_ready_order(owner).await).await;
    let path = format!("/invoices/{}/payments", get_id(&invoice));
    for (method, amount) in [("cash", "10"), ("card", "20"), ("transfer", "40")] {
        let payment = json!({ "method": method, "amount": amount });
        owner.post(&path, payment).await.expect_ok();
    }
}

async fn add_store_records(owner: &ApiClient) {
    let order_id = get_id(&create_order_in_progress(owner).await);
    let low_part_id = create_part(owner, json!({ "on_hand": "1" })).await;
    let stocked_part_id = create_part(owner, json!({})).await;
    for part_id in [&low_part_id, &stocked_part_id] {
        create_part_request(owner, &order_id, part_id, "3").await;
    }
    submit_supplier_order(owner, &[(&low_part_id, "5")]).await;
    draft_supplier_order(owner, &[(&low_part_id, "5")]).await;
    create_supplier_bill(owner, "100", "2027-01-05").await;
    create_supplier_bill(owner, "250", "2027-01-12").await;
}

async fn add_appointments(owner: &ApiClient) {
    let customer = create_customer(owner, json!({ "name": "Huda" })).await;
    for starts_at in ["2027-01-10T12:00:00Z", "2027-01-11T12:00:00Z"] {
        let appointment = json!({ "customer_id": customer["id"], "starts_at": starts_at });
        owner.post("/appointments", appointment).await.expect_ok();
    }
}

/// With a second member who is no technician, new orders and their tasks have no technician.
async fn add_team(workshop: &TestWorkshop) {
    workshop.add_pending_member("Rami").await;
    let member = workshop.add_member("reception").await;
    let path = format!("/memberships/{}", member.membership_id);
    let owner = &workshop.owner;
    owner
        .patch(path, json!({ "monthly_base": "4000" }))
        .await
        .expect_ok();
    owner
        .post("/payroll/generate", json!({ "month": "2027-01" }))
        .await
        .expect_ok();
}
