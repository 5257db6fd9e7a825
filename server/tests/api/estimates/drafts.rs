use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{
    build_estimates_path, build_labour_line, create_approved_order, create_sent_estimate,
    create_stock_line, create_urgent_finding, load_estimate_overview, save_labour_draft,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id, list_field_values};

async fn save_lines(client: &ApiClient, lines: Value) -> ApiResponse {
    let order = create_test_order(client).await;
    client
        .post(build_estimates_path(&order), json!({ "lines": lines }))
        .await
}

#[sqlx::test]
async fn save_estimate_returns_lines_with_totals(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let lines = json!(vec![build_labour_line("Wash", "10.10"); 3]);

    let estimate = save_lines(&workshop.owner, lines).await.expect_ok();

    assert_eq!(estimate["lines"][0]["line_total"], "10.10");
    assert_eq!(estimate["tax"], "4.55");
    assert_eq!(estimate["total"], "34.85");
}

#[sqlx::test]
async fn save_estimate_replaces_lines_of_existing_draft(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let first = save_labour_draft(&workshop.owner, &order, "Wash", "10").await;

    let second = save_labour_draft(&workshop.owner, &order, "Wax", "20").await;

    assert_eq!(second["id"], first["id"]);
    assert_eq!(second["subtotal"], "20.00");
}

#[sqlx::test]
async fn save_estimate_starts_new_version_and_expires_sent_one(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    save_labour_draft(&workshop.owner, &sent.order, "Wax", "20").await;

    let overview = load_estimate_overview(&workshop.owner, &sent.order).await;
    assert_eq!(list_field_values(&overview, "version"), [2, 1]);
    assert_eq!(list_field_values(&overview, "status"), ["draft", "expired"]);
}

#[sqlx::test]
async fn save_estimate_keeps_sent_estimate_when_revision_is_invalid(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = workshop
        .owner
        .post(build_estimates_path(&sent.order), json!({ "lines": [] }))
        .await;

    response.expect_field_error("lines", "required");
    sent.request_approval(&workshop.app).await.expect_ok();
}

#[sqlx::test]
async fn save_estimate_rejects_price_finer_than_currency(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let response = save_lines(&workshop.owner, json!([build_labour_line("Wash", "1.005")])).await;

    response.expect_field_error("lines.0.unit_price", "too_many_decimals");
}

#[sqlx::test]
async fn save_estimate_rejects_total_past_amount_limit(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let mut line = build_labour_line("Wash", "999999999999");
    line["qty"] = json!("999999");

    let response = save_lines(&workshop.owner, json!([line])).await;

    response.expect_field_error("lines", "out_of_range");
}

#[sqlx::test]
async fn save_estimate_rejects_more_than_200_lines(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let response = save_lines(
        &workshop.owner,
        json!(vec![build_labour_line("Wash", "1"); 201]),
    )
    .await;

    response.expect_field_error("lines", "too_many_items");
}

#[sqlx::test]
async fn save_estimate_rejects_part_of_another_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_workshop = TestWorkshop::create_saudi(&workshop.app).await;
    let part_line = create_stock_line(&other_workshop.owner).await;

    let response = save_lines(&workshop.owner, json!([part_line])).await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn save_estimate_rejects_inspection_item_of_another_order(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let other_order = create_test_order(&workshop.owner).await;
    let mut line = build_labour_line("Replace pads", "10");
    line["inspection_item_id"] =
        create_urgent_finding(&workshop.owner, &other_order).await["id"].clone();

    let response = save_lines(&workshop.owner, json!([line])).await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn save_estimate_is_refused_while_final_invoice_stands(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let lines = json!([build_labour_line("Wash", "10")]);
    let order = create_approved_order(&workshop.owner, lines.clone()).await;
    workshop
        .owner
        .post(
            format!("/work-orders/{}/invoices", get_id(&order)),
            json!({}),
        )
        .await
        .expect_ok();

    let response = workshop
        .owner
        .post(build_estimates_path(&order), json!({ "lines": lines }))
        .await;

    response.expect_error(409, "estimate_blocked_by_invoice");
}

#[sqlx::test]
async fn withdraw_estimate_deletes_draft(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let draft = save_labour_draft(&workshop.owner, &order, "Wash", "10").await;

    let path = format!(
        "{}/{}/withdraw",
        build_estimates_path(&order),
        get_id(&draft)
    );
    workshop.owner.post(path, json!({})).await.expect_ok();

    assert_eq!(
        load_estimate_overview(&workshop.owner, &order).await["items"],
        json!([])
    );
}

#[sqlx::test]
async fn list_estimates_offers_urgent_inspection_items(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let item = create_urgent_finding(&workshop.owner, &order).await;

    let overview = load_estimate_overview(&workshop.owner, &order).await;

    assert_eq!(overview["findings"][0]["id"], item["id"]);
}

#[sqlx::test]
async fn list_estimates_hides_approval_url_from_accountant(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let accountant = workshop.add_member("accountant").await.client;

    let overview = load_estimate_overview(&accountant, &sent.order).await;

    assert!(!overview.to_string().contains(&sent.token));
}
