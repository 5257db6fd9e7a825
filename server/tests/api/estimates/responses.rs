use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use futures_util::future::join;
use image::{ImageFormat, RgbaImage};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{
    approve_lines, build_estimates_path, build_labour_line, create_approved_order,
    create_sent_estimate, create_stock_line, load_estimate_overview, save_labour_draft,
};
use crate::support::work_orders::{complete_tasks, list_order_tasks, load_order};
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

fn build_signature() -> String {
    let mut png = std::io::Cursor::new(Vec::new());
    RgbaImage::new(30, 10)
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    format!(
        "data:image/png;base64,{}",
        BASE64_STANDARD.encode(png.into_inner())
    )
}

async fn list_declined_descriptions(client: &ApiClient, order: &Value) -> Vec<Value> {
    let vehicle_id = get_id(&load_estimate_overview(client, order).await["vehicle"]);
    let lines = client
        .get(format!("/vehicles/{vehicle_id}/declined-lines"))
        .await
        .expect_ok();
    list_field_values(&lines, "description")
}

#[sqlx::test]
async fn respond_totals_only_approved_lines(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let approval = sent.respond(&workshop.app.anonymous, &[1]).await;

    assert_eq!(
        [&approval["subtotal"], &approval["tax"], &approval["total"]],
        ["200.00", "30.00", "230.00"]
    );
    assert_eq!(approval["lines"][0]["decision"], "declined");
}

#[sqlx::test]
async fn respond_starts_work_with_task_and_part_request(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let part_line = create_stock_line(&workshop.owner).await;
    let lines = json!([build_labour_line("Fit pads", "100"), part_line]);

    let order = create_approved_order(&workshop.owner, lines).await;

    let detail = load_order(&workshop.owner, &order).await;
    assert_eq!(detail["stage"], "in_progress");
    assert_eq!(detail["tasks"][0]["description"], "Fit pads");
    assert_eq!(detail["part_requests"][0]["qty"], "2");
}

#[sqlx::test]
async fn respond_with_all_declined_keeps_stage(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    sent.respond(&workshop.app.anonymous, &[]).await;

    let detail = load_order(&workshop.owner, &sent.order).await;
    assert_eq!(detail["stage"], "awaiting_approval");
    assert_eq!(detail["tasks"], json!([]));
}

#[sqlx::test]
async fn respond_accepts_repeat_of_its_answer_without_new_work(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let first = sent.respond(&workshop.app.anonymous, &[0, 1]).await;

    let second = sent.respond(&workshop.app.anonymous, &[1, 0]).await;

    assert_eq!(second, first);
    assert_eq!(
        list_order_tasks(&workshop.owner, &sent.order).await.len(),
        2
    );
}

#[sqlx::test]
async fn respond_refuses_same_lines_from_another_signer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let client = &workshop.app.anonymous;
    sent.respond(client, &[0]).await;
    let mut body = sent.build_response(&[0]);
    body["signer_name"] = json!("Maha");

    let response = client.post(sent.build_token_path("/respond"), body).await;

    response.expect_error(409, "estimate_already_answered");
}

#[sqlx::test]
async fn respond_refuses_different_second_answer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[0]).await;

    let response = workshop
        .app
        .anonymous
        .post(sent.build_token_path("/respond"), sent.build_response(&[1]))
        .await;

    response.expect_error(409, "estimate_already_answered");
}

#[sqlx::test]
async fn respond_rejects_line_of_another_estimate(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let other_response = create_sent_estimate(&workshop.owner)
        .await
        .build_response(&[0]);

    let response = workshop
        .app
        .anonymous
        .post(sent.build_token_path("/respond"), other_response)
        .await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn respond_stores_signature_for_staff(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let mut body = sent.build_response(&[0]);
    body["signature"] = json!(build_signature());

    workshop
        .app
        .anonymous
        .post(sent.build_token_path("/respond"), body)
        .await
        .expect_ok();

    let signature = workshop
        .owner
        .get(sent.build_staff_path("signature"))
        .await
        .expect_ok();
    assert_eq!(signature["data_url"], build_signature());
}

#[sqlx::test]
async fn respond_rejects_signature_that_is_not_png(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let mut body = sent.build_response(&[0]);
    body["signature"] = json!("data:image/png;base64,PHN2Zy8+");

    let response = workshop
        .app
        .anonymous
        .post(sent.build_token_path("/respond"), body)
        .await;

    response.expect_field_error("signature", "invalid_format");
}

#[sqlx::test]
async fn concurrent_response_and_revision_have_exactly_one_success(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    for _ in 0..5 {
        let sent = create_sent_estimate(&workshop.owner).await;
        let revision = json!({
            "lines": [build_labour_line("Wax", "20")], "revised_estimate_id": sent.estimate["id"],
        });

        let (response, revision) = join(
            workshop
                .app
                .anonymous
                .post(sent.build_token_path("/respond"), sent.build_response(&[0])),
            workshop
                .owner
                .post(build_estimates_path(&sent.order), revision),
        )
        .await;

        let statuses = (response.status.as_u16(), revision.status.as_u16());
        assert!(matches!(statuses, (200, 409) | (410, 200)), "{statuses:?}");
    }
}

#[sqlx::test]
async fn supplementary_estimate_moves_ready_order_back_to_in_progress(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order =
        create_approved_order(&workshop.owner, json!([build_labour_line("Wash", "10")])).await;
    complete_tasks(&workshop.owner, &order).await;

    let approval = approve_lines(
        &workshop.owner,
        &order,
        json!([build_labour_line("Wax", "20")]),
    )
    .await;

    assert_eq!(approval["is_supplementary"], true);
    assert_eq!(
        load_order(&workshop.owner, &order).await["stage"],
        "in_progress"
    );
}

#[sqlx::test]
async fn record_response_stores_signer_channel_and_recorder(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;
    let sent = create_sent_estimate(&reception).await;
    let mut body = sent.build_response(&[1]);
    body["channel"] = json!("phone");

    let estimate = reception
        .post(sent.build_staff_path("response"), body)
        .await
        .expect_ok();

    assert_eq!(estimate["signer_name"], "Faisal");
    assert_eq!(estimate["response_channel"], "phone");
    assert_eq!(estimate["recorded_by_name"], "reception");
}

#[sqlx::test]
async fn record_response_approves_draft_that_was_never_sent(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let draft = save_labour_draft(&workshop.owner, &order, "Wash", "10").await;
    let body = json!({
        "signer_name": "Faisal", "channel": "counter", "approved_line_ids": [draft["lines"][0]["id"]],
    });

    let path = format!(
        "{}/{}/response",
        build_estimates_path(&order),
        get_id(&draft)
    );
    workshop.owner.post(path, body).await.expect_ok();

    assert_eq!(
        load_order(&workshop.owner, &order).await["stage"],
        "in_progress"
    );
}

#[sqlx::test]
async fn list_declined_lines_returns_declined_work(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    sent.respond(&workshop.app.anonymous, &[1]).await;

    assert_eq!(
        list_declined_descriptions(&workshop.owner, &sent.order).await,
        ["Wheel alignment"]
    );
}

#[sqlx::test]
async fn list_declined_lines_omits_work_approved_later(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[]).await;

    approve_lines(
        &workshop.owner,
        &sent.order,
        json!([build_labour_line("Wheel alignment", "80")]),
    )
    .await;

    assert_eq!(
        list_declined_descriptions(&workshop.owner, &sent.order).await,
        ["Replace brake pads"]
    );
}
