use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{
    check_in_vehicle, create_customer, create_test_order, create_test_vehicle,
};
use crate::support::estimates::{
    approve_lines, build_labour_line, create_approved_order, create_sent_estimate,
    create_stock_line, create_urgent_finding, link_customer_account, redeem_link_code,
    save_labour_draft, send_estimate,
};
use crate::support::invoices::{issue_invoice, pay_invoice};
use crate::support::work_orders::{complete_tasks, deliver_order, load_order};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

async fn invoice_new_work(owner: &ApiClient, order: &Value) -> Value {
    approve_lines(owner, order, json!([build_labour_line("Wash", "200")])).await;
    issue_invoice(owner, order).await
}

async fn load_portal(user: &ApiClient, path: &str) -> Value {
    user.get(format!("/portal/{path}")).await.expect_ok()
}

#[sqlx::test]
async fn home_shows_pending_estimate_and_stage(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = link_customer_account(&workshop, &sent.order).await;

    let home = load_portal(&customer, "home").await;

    assert_eq!(home["pending_estimates"][0]["total"], "345.00");
    assert_eq!(home["open_orders"][0]["stage"], "awaiting_approval");
}

#[sqlx::test]
async fn home_omits_expired_estimate(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = link_customer_account(&workshop, &sent.order).await;
    workshop.app.set_time("2027-01-24T09:30:00Z");

    assert_eq!(
        load_portal(&customer, "home").await["pending_estimates"],
        json!([])
    );
}

#[sqlx::test]
async fn order_detail_shows_inspection_with_photos(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    create_urgent_finding(&workshop.owner, &order).await;
    let customer = link_customer_account(&workshop, &order).await;

    let detail = load_portal(&customer, &format!("orders/{}", get_id(&order))).await;

    let item = &detail["inspection_items"][0];
    assert_eq!(item["rating"], "urgent");
    assert_eq!(item["photos"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn customer_receives_no_note_draft_cost_or_code(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let part_line = create_stock_line(&workshop.owner).await;
    let order = create_approved_order(&workshop.owner, json!([part_line])).await;
    let order_id = get_id(&order);
    workshop
        .owner
        .post(
            format!("/work-orders/{order_id}/notes"),
            json!({ "body": "Haggles" }),
        )
        .await
        .expect_ok();
    save_labour_draft(&workshop.owner, &order, "Unsent work", "10").await;
    let customer = link_customer_account(&workshop, &order).await;

    for path in ["home", "orders", &format!("orders/{order_id}")] {
        let body = load_portal(&customer, path).await.to_string();
        for private_text in ["Haggles", "Unsent work", "\"cost\"", &workshop.code] {
            assert!(!body.contains(private_text), "{path} holds {private_text}");
        }
    }
}

#[sqlx::test]
async fn customer_reads_own_invoice(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let invoice = invoice_new_work(&workshop.owner, &order).await;
    let customer = link_customer_account(&workshop, &order).await;

    let detail = load_portal(&customer, &format!("invoices/{}", get_id(&invoice))).await;

    assert_eq!(detail["invoice"]["balance"], "230.00");
    assert_eq!(
        list_field_values(&load_portal(&customer, "invoices").await, "total"),
        ["230.00"]
    );
}

#[sqlx::test]
async fn forwarded_link_shows_that_order_and_no_older_invoice(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    let older_order = check_in_vehicle(&workshop.owner, &vehicle, json!({})).await;
    let invoice = invoice_new_work(&workshop.owner, &older_order).await;
    let order = check_in_vehicle(
        &workshop.owner,
        &vehicle,
        json!({ "allow_duplicate": true }),
    )
    .await;
    let sent = send_estimate(
        &workshop.owner,
        &order,
        json!([build_labour_line("Wax", "20")]),
    )
    .await;
    let stranger = workshop.app.create_user("Stranger").await;

    sent.open_link(&stranger).await;

    assert_eq!(
        list_field_values(&load_portal(&stranger, "orders").await, "id"),
        [get_id(&order)]
    );
    assert_eq!(load_portal(&stranger, "invoices").await["items"], json!([]));
    for path in [
        format!("orders/{}", get_id(&older_order)),
        format!("invoices/{}", get_id(&invoice)),
        format!("invoices/{}/document", get_id(&invoice)),
    ] {
        stranger
            .get(format!("/portal/{path}"))
            .await
            .expect_error(404, "not_found");
    }
}

#[sqlx::test]
async fn new_owner_of_transferred_vehicle_sees_no_old_invoice(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    let order = check_in_vehicle(&workshop.owner, &vehicle, json!({})).await;
    invoice_new_work(&workshop.owner, &order).await;
    complete_tasks(&workshop.owner, &order).await;
    deliver_order(&workshop.owner, &order).await;
    let buyer = create_customer(&workshop.owner, json!({ "name": "Maha" })).await;
    let buyer_account = workshop.app.create_user("Maha").await;
    redeem_link_code(&workshop.owner, &buyer["id"], &buyer_account).await;

    let transfer_path = format!("/vehicles/{}/transfer", get_id(&vehicle));
    workshop
        .owner
        .post(transfer_path, json!({ "customer_id": buyer["id"] }))
        .await
        .expect_ok();

    let home = load_portal(&buyer_account, "home").await;
    assert_eq!(home["vehicles"][0]["vehicle"]["id"], vehicle["id"]);
    assert_eq!(home["vehicles"][0]["last_visit_at"], Value::Null);
    assert_eq!(home["recent_invoices"], json!([]));
}

#[sqlx::test]
async fn owner_of_one_workshop_is_customer_of_another(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_workshop = TestWorkshop::create_saudi(&workshop.app).await;
    create_test_order(&workshop.owner).await;
    let order = create_test_order(&other_workshop.owner).await;
    let customer_id = &load_order(&other_workshop.owner, &order).await["customer_id"];

    redeem_link_code(&other_workshop.owner, customer_id, &workshop.owner).await;

    assert_eq!(
        list_field_values(&load_portal(&workshop.owner, "orders").await, "id"),
        [get_id(&order)]
    );
}

#[sqlx::test]
async fn list_orders_pages_without_repeats(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let vehicle = create_test_vehicle(&workshop.owner).await;
    let first = check_in_vehicle(&workshop.owner, &vehicle, json!({})).await;
    workshop.app.set_time("2027-01-11T09:30:00Z");
    check_in_vehicle(
        &workshop.owner,
        &vehicle,
        json!({ "allow_duplicate": true }),
    )
    .await;
    let customer = link_customer_account(&workshop, &first).await;
    let page = load_portal(&customer, "orders?limit=1").await;

    let path = format!("orders?cursor={}", page["next_cursor"].as_str().unwrap());

    assert_eq!(
        list_field_values(&load_portal(&customer, &path).await, "id"),
        [get_id(&first)]
    );
}

#[sqlx::test]
async fn receipt_is_served_to_its_customer_only(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let invoice = invoice_new_work(&workshop.owner, &order).await;
    let payment = pay_invoice(&workshop.owner, &invoice, "230").await;
    let customer = link_customer_account(&workshop, &order).await;
    let other_order = create_test_order(&workshop.owner).await;
    let other_customer = link_customer_account(&workshop, &other_order).await;

    let path = format!("/portal/payments/{}/document", get_id(&payment));

    assert!(customer.get(&path).await.get_text().contains("RCT-000001"));
    other_customer
        .get(&path)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test]
async fn home_omits_estimate_of_closed_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let customer = link_customer_account(&workshop, &sent.order).await;

    workshop
        .owner
        .post("/workshop/close", json!({}))
        .await
        .expect_ok();

    assert_eq!(
        load_portal(&customer, "home").await["pending_estimates"],
        json!([])
    );
}
