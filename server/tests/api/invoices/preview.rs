use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{build_part_line, create_approved_order};
use crate::support::invoices::{create_priced_order, get_texts, issue_invoice, record_prepayment};
use crate::support::store::{create_part, create_part_request, issue_part_request, load_part};
use crate::support::work_orders::{build_order_path, load_order};
use crate::support::{ApiClient, create_test_workshop, get_id};

async fn get_preview(client: &ApiClient, order: &Value, query: &str) -> Value {
    client
        .get(build_order_path(
            order,
            &format!("/invoice-preview?{query}"),
        ))
        .await
        .expect_ok()
}

#[sqlx::test]
async fn preview_applies_discount_and_prepayments(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "115").await;

    let preview = get_preview(owner, &order, "discount_percent=10").await;

    assert_eq!(
        get_texts(&preview, ["discount", "total", "amount_due"]),
        ["20.00", "207.00", "92.00"]
    );
}

#[sqlx::test]
async fn preview_flags_part_approved_but_not_issued(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let part = load_part(owner, &create_part(owner, json!({})).await).await;
    let order = create_approved_order(owner, json!([build_part_line(&part, "2", "35")])).await;

    let warnings = &get_preview(owner, &order, "").await["warnings"];

    assert_eq!(
        get_texts(&warnings["unissued_parts"][0], ["name", "qty"]),
        ["Oil filter", "2"]
    );
}

#[sqlx::test]
async fn preview_flags_part_issued_but_not_billed(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let part_id = create_part(owner, json!({})).await;
    issue_part_request(
        owner,
        &create_part_request(owner, &get_id(&order), &part_id, "3").await,
    )
    .await;

    let warnings = &get_preview(owner, &order, "").await["warnings"];

    assert_eq!(
        get_texts(&warnings["unbilled_parts"][0], ["name", "qty"]),
        ["Oil filter", "3"]
    );
}

#[sqlx::test]
async fn preview_has_no_warning_when_approved_part_is_issued(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let part = load_part(owner, &create_part(owner, json!({})).await).await;
    let order = create_approved_order(owner, json!([build_part_line(&part, "2", "35")])).await;
    issue_part_request(
        owner,
        &get_id(&load_order(owner, &order).await["part_requests"][0]),
    )
    .await;

    let preview = get_preview(owner, &order, "").await;

    let expected = json!({ "unissued_parts": [], "unbilled_parts": [], "approved_tax_rate": null });
    assert_eq!(preview["warnings"], expected);
}

#[sqlx::test]
async fn preview_flags_tax_rate_changed_since_approval(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    owner
        .patch("/workshop", json!({ "tax_rate": "5" }))
        .await
        .expect_ok();

    let preview = get_preview(owner, &order, "").await;

    assert_eq!(preview["warnings"]["approved_tax_rate"], "15");
    assert_eq!(preview["total"], "210.00");
}

#[sqlx::test]
async fn preview_names_standing_invoice(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let invoice = issue_invoice(owner, &order).await;

    let preview = get_preview(owner, &order, "").await;

    assert_eq!(preview["blocker"], "already_invoiced");
    assert_eq!(preview["final_invoice_id"], invoice["id"]);
}

#[sqlx::test]
async fn reception_sees_order_balance(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    let reception = workshop.add_member("reception").await.client;
    let order = create_priced_order(owner, &["200"]).await;
    record_prepayment(owner, &order, "100").await;

    let billing = reception
        .get(build_order_path(&order, "/billing"))
        .await
        .expect_ok();

    assert_eq!(
        get_texts(&billing, ["approved_total", "prepaid", "balance"]),
        ["230.00", "100.00", "130.00"]
    );
}
