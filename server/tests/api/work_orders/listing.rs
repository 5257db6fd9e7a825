use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{
    check_in_vehicle, create_customer, create_test_order, create_vehicle,
};
use crate::support::estimates::create_sent_estimate;
use crate::support::spreadsheets::import_namesakes;
use crate::support::store::request_new_part;
use crate::support::work_orders::{
    add_finding, build_order_path, create_order_in_progress, create_ready_order, deliver_order,
    update_order,
};
use crate::support::{ApiClient, create_test_workshop, list_field_values};

async fn list_orders(client: &ApiClient, query: &str) -> Value {
    client
        .get(format!("/work-orders?{query}"))
        .await
        .expect_ok()
}

async fn list_numbers(client: &ApiClient, query: &str) -> Vec<Value> {
    list_field_values(&list_orders(client, query).await, "number")
}

#[sqlx::test]
async fn list_filters_by_stage(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;
    let order = create_order_in_progress(&owner).await;

    assert_eq!(
        list_numbers(&owner, "stage=in_progress").await,
        [order["number"].clone()]
    );
}

#[sqlx::test]
async fn list_pages_newest_first_and_counts_all_pages(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let oldest = create_test_order(&owner).await;
    create_test_order(&owner).await;
    create_test_order(&owner).await;

    let page = list_orders(&owner, "view=open&limit=2").await;
    let query = format!(
        "view=open&limit=2&cursor={}",
        page["next_cursor"].as_str().unwrap()
    );

    assert_eq!(page["total_count"], 3);
    assert_eq!(
        list_numbers(&owner, &query).await,
        [oldest["number"].clone()]
    );
}

#[sqlx::test]
async fn search_finds_order_by_plate_name_phone_or_number(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;
    let customer = create_customer(&owner, json!({ "name": "أحمد", "phone": "0557778899" })).await;
    let vehicle = json!({ "customer_id": customer["id"], "plate": "7356 TNJ", "make": "Kia", "model": "Rio" });
    let vehicle = owner.post("/vehicles", vehicle).await.expect_ok();
    let order = check_in_vehicle(&owner, &vehicle, json!({})).await;

    for query in ["tnj-7356", "ح ن ط ٧٣٥٦", "احمد", "0557778899"] {
        assert_eq!(
            list_numbers(&owner, &format!("q={query}")).await,
            [order["number"].clone()],
            "{query}"
        );
    }
    assert!(
        list_numbers(&owner, &format!("q=%23{}", order["number"]))
            .await
            .contains(&order["number"])
    );
}

#[sqlx::test]
async fn search_by_plate_skips_orders_of_the_customers_other_vehicle(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let customer = create_customer(&owner, json!({ "name": "Maha" })).await;
    check_in_vehicle(&owner, &create_vehicle(&owner, &customer).await, json!({})).await;
    let vehicle =
        json!({ "customer_id": customer["id"], "plate": "907 KLA", "make": "Kia", "model": "Rio" });
    owner.post("/vehicles", vehicle).await.expect_ok();

    assert!(list_numbers(&owner, "q=907KLA").await.is_empty());
}

#[sqlx::test]
async fn search_finds_order_by_common_name_or_make(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_namesakes(&owner, "Nawaf", "Kia").await;
    create_test_order(&owner).await;
    let customer = create_customer(&owner, json!({ "name": "Nawaf" })).await;
    let vehicle =
        json!({ "customer_id": customer["id"], "plate": "907 KLA", "make": "Kia", "model": "Rio" });
    let vehicle = owner.post("/vehicles", vehicle).await.expect_ok();
    let order = check_in_vehicle(&owner, &vehicle, json!({})).await;

    for query in ["q=nawaf", "q=kia"] {
        assert_eq!(
            list_numbers(&owner, query).await,
            [order["number"].clone()],
            "{query}"
        );
    }
}

#[sqlx::test]
async fn awaiting_estimate_view_holds_order_whose_inspection_is_finished(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    add_finding(&owner, &create_test_order(&owner).await, "Tyres", "ok").await;
    let order = create_test_order(&owner).await;
    add_finding(&owner, &order, "Brakes", "urgent").await;

    let path = build_order_path(&order, "/finish-inspection");
    owner.post(path, json!({})).await.expect_ok();

    let page = list_orders(&owner, "view=awaiting_estimate").await;
    assert_eq!(
        list_field_values(&page, "number"),
        [order["number"].clone()]
    );
    assert_eq!(list_field_values(&page, "is_awaiting_estimate"), [true]);
}

#[sqlx::test]
async fn unassigned_view_holds_check_in_without_technician(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;
    let order = create_test_order(&owner).await;

    update_order(&owner, &order, json!({ "technician_id": null })).await;

    assert_eq!(
        list_numbers(&owner, "view=unassigned_tasks").await,
        [order["number"].clone()]
    );
}

#[sqlx::test]
async fn late_view_holds_unfinished_orders_past_their_promised_time(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let (late, ready) = (
        create_test_order(owner).await,
        create_ready_order(owner).await,
    );
    let on_time = create_test_order(owner).await;
    for (order, time) in [(&late, "10:00"), (&ready, "10:00"), (&on_time, "12:00")] {
        update_order(
            owner,
            order,
            json!({ "promised_at": format!("2027-01-10T{time}:00Z") }),
        )
        .await;
    }

    workshop.app.set_time("2027-01-10T11:00:00Z");

    assert_eq!(
        list_numbers(owner, "view=late").await,
        [late["number"].clone()]
    );
}

#[sqlx::test]
async fn stalled_view_holds_order_whose_lines_were_all_declined(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_sent_estimate(&owner).await;
    let declined = create_sent_estimate(&owner).await;

    declined.respond(&owner, &[]).await;

    let page = list_orders(&owner, "view=stalled_estimate").await;
    assert_eq!(list_field_values(&page, "estimate_state"), ["declined"]);
}

#[sqlx::test]
async fn stalled_view_holds_order_whose_estimate_expired(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_sent_estimate(&workshop.owner).await;

    workshop.app.set_time("2027-01-24T09:30:00Z");

    let page = list_orders(&workshop.owner, "view=stalled_estimate").await;
    assert_eq!(list_field_values(&page, "estimate_state"), ["expired"]);
}

#[sqlx::test]
async fn unassigned_view_holds_order_with_an_unassigned_open_task(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_order_in_progress(&owner).await;
    let order = create_order_in_progress(&owner).await;

    update_order(&owner, &order, json!({ "technician_id": null })).await;

    assert_eq!(
        list_numbers(&owner, "view=unassigned_tasks").await,
        [order["number"].clone()]
    );
}

#[sqlx::test]
async fn ready_to_invoice_view_carries_the_approved_total(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_order_in_progress(&owner).await;
    create_ready_order(&owner).await;

    let page = list_orders(&owner, "view=ready_to_invoice").await;

    assert_eq!(list_field_values(&page, "uninvoiced_total"), ["230.00"]);
}

#[sqlx::test]
async fn delivered_today_view_empties_at_midnight_in_the_workshop_time_zone(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    deliver_order(&workshop.owner, &create_ready_order(&workshop.owner).await).await;

    workshop.app.set_time("2027-01-10T20:59:59Z");
    assert_eq!(
        list_orders(&workshop.owner, "view=delivered_today").await["total_count"],
        1
    );
    workshop.app.set_time("2027-01-10T21:00:00Z");
    assert_eq!(
        list_orders(&workshop.owner, "view=delivered_today").await["total_count"],
        0
    );
}

#[sqlx::test]
async fn delivered_without_invoice_view_holds_overridden_handover(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = deliver_order(&owner, &create_ready_order(&owner).await).await;

    assert_eq!(
        list_numbers(&owner, "view=delivered_without_invoice").await,
        [order["number"].clone()]
    );
}

#[sqlx::test]
async fn order_with_open_part_request_is_waiting_for_parts(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_order_in_progress(&owner).await;
    let order = create_order_in_progress(&owner).await;

    request_new_part(&owner, &order).await;

    let page = list_orders(&owner, "").await;
    assert_eq!(
        list_field_values(&page, "is_waiting_for_parts"),
        [true, false]
    );
}

#[sqlx::test]
async fn stage_counts_count_open_orders(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_order(&owner).await;
    create_ready_order(&owner).await;

    let counts = owner.get("/stage-counts").await.expect_ok();

    let expected = json!({ "checked_in": 1, "inspecting": 0, "awaiting_approval": 0, "in_progress": 0, "ready": 1 });
    assert_eq!(counts, expected);
}
