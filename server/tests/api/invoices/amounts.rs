use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{approve_lines, build_labour_line};
use crate::support::invoices::{
    create_order_with_lines, create_priced_order, get_texts, issue_invoice, send_invoice,
};
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop};

async fn invoice_prices(client: &ApiClient, prices: &[&str]) -> Value {
    issue_invoice(client, &create_priced_order(client, prices).await).await
}

async fn create_foreign_owner(pool: PgPool, currency: &str, tax_rate: &str) -> ApiClient {
    let details =
        json!({ "name": "Garage", "country": "GB", "currency": currency, "tax_rate": tax_rate });
    TestWorkshop::create(&TestApp::new(pool), details)
        .await
        .owner
}

#[sqlx::test]
async fn issue_invoice_rounds_tax_half_up(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    for (price, expected_tax) in [("10.30", "1.55"), ("4.10", "0.62"), ("20000.50", "3000.08")] {
        assert_eq!(invoice_prices(owner, &[price]).await["tax"], expected_tax);
    }
}

#[sqlx::test]
async fn issue_invoice_rounds_tax_once_per_document(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = invoice_prices(owner, &["10.10"; 3]).await;

    assert_eq!(get_texts(&invoice, ["tax", "total"]), ["4.55", "34.85"]);
}

#[sqlx::test]
async fn issue_invoice_rounds_each_line_total(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1.5", "33.33", true); 2]).await;

    let invoice = issue_invoice(owner, &order).await;

    assert_eq!(invoice["lines"][0]["line_total"], "50.00");
    assert_eq!(invoice["subtotal"], "100.00");
}

#[sqlx::test]
async fn issue_invoice_taxes_two_estimates_together(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["10.30"]).await;
    approve_lines(
        owner,
        &order,
        json!([build_labour_line("Extra work", "10.30")]),
    )
    .await;

    assert_eq!(issue_invoice(owner, &order).await["total"], "23.69");
}

#[sqlx::test]
async fn issue_invoice_leaves_non_taxable_line_untaxed(pool: PgPool) {
    let owner = &create_foreign_owner(pool, "GBP", "20").await;
    let order =
        create_order_with_lines(owner, &[("1", "120.00", true), ("1", "54.85", false)]).await;

    let invoice = issue_invoice(owner, &order).await;

    assert_eq!(get_texts(&invoice, ["tax", "total"]), ["24.00", "198.85"]);
}

#[sqlx::test]
async fn issue_invoice_rounds_dinars_to_three_decimals(pool: PgPool) {
    let invoice = invoice_prices(&create_foreign_owner(pool, "BHD", "10").await, &["12.435"]).await;

    assert_eq!(get_texts(&invoice, ["tax", "total"]), ["1.244", "13.679"]);
}

#[sqlx::test]
async fn issue_invoice_rounds_yen_to_whole_units(pool: PgPool) {
    let invoice = invoice_prices(&create_foreign_owner(pool, "JPY", "10").await, &["1005"]).await;

    assert_eq!(invoice["tax"], "101");
}

#[sqlx::test]
async fn issue_invoice_has_no_tax_row_without_tax_number_and_rate(pool: PgPool) {
    let invoice = invoice_prices(&create_foreign_owner(pool, "GBP", "0").await, &["50"]).await;

    assert_eq!(invoice["title"], "invoice");
    assert_eq!(invoice["has_tax_row"], false);
}

#[sqlx::test]
async fn issue_invoice_applies_discount_before_tax(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200.00"]).await;

    let response = send_invoice(owner, &order, json!({ "discount_amount": "20.00" })).await;

    assert_eq!(response.expect_ok()["total"], "207.00");
}

#[sqlx::test]
async fn issue_invoice_applies_percentage_discount(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["33.33"]).await;

    let response = send_invoice(owner, &order, json!({ "discount_percent": "50" })).await;

    assert_eq!(
        get_texts(&response.expect_ok(), ["discount", "total"]),
        ["16.67", "19.16"]
    );
}

#[sqlx::test]
async fn issue_invoice_splits_discount_between_taxable_and_non_taxable_lines(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "200", true), ("1", "100", false)]).await;

    let response = send_invoice(owner, &order, json!({ "discount_amount": "10" })).await;

    assert_eq!(
        get_texts(&response.expect_ok(), ["tax", "total"]),
        ["29.00", "319.00"]
    );
}

#[sqlx::test]
async fn issue_invoice_rejects_invalid_discounts(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200.00"]).await;

    for (body, field, code) in [
        (
            json!({ "discount_amount": "200.01" }),
            "discount_amount",
            "out_of_range",
        ),
        (
            json!({ "discount_amount": "1.005" }),
            "discount_amount",
            "too_many_decimals",
        ),
        (
            json!({ "discount_percent": "100.1" }),
            "discount_percent",
            "out_of_range",
        ),
        (
            json!({ "discount_amount": "1", "discount_percent": "1" }),
            "discount_percent",
            "invalid_value",
        ),
    ] {
        send_invoice(owner, &order, body)
            .await
            .expect_field_error(field, code);
    }
}
