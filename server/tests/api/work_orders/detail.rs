use serde_json::json;
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_test_order, create_test_vehicle};
use crate::support::create_test_workshop;
use crate::support::estimates::{
    build_labour_line, build_part_line, create_approved_order, create_sent_estimate,
};
use crate::support::store::{create_part, load_part};
use crate::support::work_orders::{
    add_task, build_order_path, complete_tasks, create_order_in_progress, list_order_events,
    list_order_tasks, load_order, update_order,
};

#[sqlx::test]
async fn detail_returns_damage_marks_as_checked_in(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let marks = json!([{ "view": "left", "x": 0.2, "y": 0.6, "type": "dent", "note": "Door" }]);
    let vehicle = create_test_vehicle(&owner).await;

    let order = check_in_vehicle(&owner, &vehicle, json!({ "damage_marks": marks })).await;

    assert_eq!(load_order(&owner, &order).await["damage_marks"], marks);
}

#[sqlx::test]
async fn detail_totals_only_the_approved_lines(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let sent = create_sent_estimate(&owner).await;

    sent.respond(&owner, &[1]).await;

    assert_eq!(
        load_order(&owner, &sent.order).await["office"]["approved_total"],
        "230.00"
    );
}

#[sqlx::test]
async fn technician_gets_no_price_cost_or_contact_from_part_order_or_history(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let (owner, technician) = (
        &workshop.owner,
        workshop.add_member("technician").await.client,
    );
    let part_id = create_part(owner, json!({ "cost": "71.17", "price": "93.39" })).await;
    let part_line = build_part_line(&load_part(owner, &part_id).await, "1", "93.39");
    let order = create_approved_order(
        owner,
        json!([build_labour_line("Service", "417.71"), part_line]),
    )
    .await;
    complete_tasks(owner, &order).await;
    let handover = json!({ "override_reason": "Owes 587.77" });
    owner
        .post(build_order_path(&order, "/handover"), handover)
        .await
        .expect_ok();

    for path in [
        format!("/parts/{part_id}"),
        build_order_path(&order, ""),
        build_order_path(&order, "/events"),
    ] {
        let body = technician.get(&path).await.expect_ok().to_string();
        for secret in ["71.17", "93.39", "417.71", "587.77", "501234567", "faisal@"] {
            assert!(!body.contains(secret), "{path} contains {secret}");
        }
    }
}

#[sqlx::test]
async fn technician_gets_no_colleagues_task_from_order_or_history(pool: PgPool) {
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

    assert_eq!(list_order_tasks(&technician, &order).await.len(), 1);
    let events = list_order_events(&technician, &order).await;
    assert!(events.iter().all(|event| event["subject"] != "Wash"));
}

#[sqlx::test]
async fn technician_cannot_open_unassigned_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let technician = workshop.add_member("technician").await.client;

    for suffix in ["", "/events", "/inspection"] {
        technician
            .get(build_order_path(&order, suffix))
            .await
            .expect_error(404, "not_found");
    }
}

#[sqlx::test]
async fn technician_adds_note_to_assigned_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let technician = workshop.add_member("technician").await.client;
    let order = create_test_order(&workshop.owner).await;

    technician
        .post(
            build_order_path(&order, "/notes"),
            json!({ "body": " Key is in the tray " }),
        )
        .await
        .expect_ok();

    let note = &load_order(&workshop.owner, &order).await["notes"][0];
    assert_eq!(
        (&note["body"], &note["author_name"]),
        (&json!("Key is in the tray"), &json!("technician"))
    );
}

#[sqlx::test]
async fn add_note_rejects_blank_body(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let order = create_test_order(&owner).await;

    let response = owner
        .post(build_order_path(&order, "/notes"), json!({ "body": " " }))
        .await;

    response.expect_field_error("body", "required");
}

#[sqlx::test]
async fn history_names_the_actor_of_the_newest_event_first(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let reception = workshop.add_member("reception").await.client;

    update_order(&reception, &order, json!({ "priority": 1 })).await;

    let event = &list_order_events(&reception, &order).await[0];
    assert_eq!(
        (&event["kind"], &event["actor_name"]),
        (&json!("priority_changed"), &json!("reception"))
    );
}
