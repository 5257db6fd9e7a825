use serde_json::json;
use sqlx::PgPool;

use crate::support::estimates::{build_labour_line, create_approved_order};
use crate::support::invoices::{
    create_test_invoice, get_invoice, get_invoice_text, issue_invoice, update_invoice_customer,
};
use crate::support::media::upload_test_image;
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop};

async fn render_test_document(client: &ApiClient) -> String {
    get_invoice_text(client, &create_test_invoice(client).await, "document").await
}

#[sqlx::test]
async fn document_is_unchanged_after_renames_and_rate_change(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(owner).await;
    let document = get_invoice_text(owner, &invoice, "document").await;

    update_invoice_customer(owner, &invoice, json!({ "name": "Someone else" })).await;
    owner
        .patch("/workshop", json!({ "name": "New name", "tax_rate": "5" }))
        .await
        .expect_ok();

    assert_eq!(
        get_invoice_text(owner, &invoice, "document").await,
        document
    );
    assert_eq!(get_invoice(owner, &invoice).await, invoice);
}

#[sqlx::test]
async fn document_shows_markup_in_names_as_text(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let line = build_labour_line("</td><script>x()</script>", "200");
    let order = create_approved_order(owner, json!([line])).await;
    update_invoice_customer(owner, &order, json!({ "name": "A&B <script>" })).await;

    let document = get_invoice_text(owner, &issue_invoice(owner, &order).await, "document").await;

    assert!(!document.contains("<script>"));
    assert!(document.contains("A&#38;B &#60;script&#62;"));
}

#[sqlx::test]
async fn saudi_document_is_bilingual(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let document = render_test_document(owner).await;

    for expected in [
        "dir=\"rtl\"",
        "فاتورة ضريبية مبسطة",
        "Simplified tax invoice",
        "310122393500003",
        "<svg",
    ] {
        assert!(document.contains(expected), "{expected}");
    }
}

#[sqlx::test]
async fn other_document_is_in_customer_language_without_qr_code(pool: PgPool) {
    let workshop = TestWorkshop::create(
        &TestApp::new(pool),
        json!({ "name": "Garage", "country": "GB" }),
    )
    .await;

    let document = render_test_document(&workshop.owner).await;

    assert!(document.contains("Tax invoice"));
    assert!(!document.contains("فاتورة") && !document.contains("<svg"));
}

#[sqlx::test]
async fn document_embeds_logo(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let logo = upload_test_image(owner).await;
    owner
        .patch("/workshop", json!({ "logo_media_id": logo["id"] }))
        .await
        .expect_ok();

    assert!(
        render_test_document(owner)
            .await
            .contains("src=\"data:image/jpeg;base64,")
    );
}
