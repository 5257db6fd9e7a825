use aws_lc_rs::digest::{SHA256, digest};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use serde_json::json;
use sqlx::PgPool;

use crate::support::invoices::{
    create_order_with_lines, create_priced_order, create_test_invoice, get_credit_note,
    get_invoice_text, issue_invoice, record_prepayment, send_invoice, update_invoice_customer,
    void_invoice,
};
use crate::support::{TestApp, TestWorkshop, create_test_workshop, get_id};

const FIRST_HASH: &str =
    "NWZlY2ViNjZmZmM4NmYzOGQ5NTI3ODZjNmQ2OTZjNzljMmRiYzIzOWRkNGU5MWI0NjcyOWQ3M2EyN2ZiNTdlOQ==";

/// Hashes `xml` without its declaration and its QR reference.
fn hash_xml(xml: &str) -> String {
    let root = &xml[xml.find("<Invoice").unwrap()..];
    let qr_reference = root
        .lines()
        .find(|line| line.contains("<cbc:ID>QR</cbc:ID>"))
        .unwrap();
    BASE64_STANDARD.encode(digest(
        &SHA256,
        root.replace(qr_reference.trim(), "").as_bytes(),
    ))
}

#[track_caller]
fn assert_contains(xml: &str, fragments: &[&str]) {
    for fragment in fragments {
        assert!(xml.contains(fragment), "{fragment} is not in {xml}");
    }
}

#[sqlx::test]
async fn invoice_stores_qr_payload(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    assert_eq!(
        create_test_invoice(owner).await["qr_payload"],
        "ARPZiNix2LTYqSDYp9mE2YbZiNixAg8zMTAxMjIzOTM1MDAwMDMDFDIwMjctMDEtMTBUMDk6MzA6MDBaBAYyMzAuMDAFBTMwLjAw"
    );
}

#[sqlx::test]
async fn issue_invoice_names_missing_tax_details_and_takes_no_number(pool: PgPool) {
    let address = json!({ "building_number": "7421", "street": "Al Kharj", "district": "Industrial", "city": "Riyadh" });
    let details = json!({ "name": "Al Noor", "country": "SA", "address": address });
    let owner = &TestWorkshop::create(&TestApp::new(pool), details)
        .await
        .owner;
    let order = create_priced_order(owner, &["200"]).await;

    let error = send_invoice(owner, &order, json!({}))
        .await
        .expect_error(409, "tax_profile_incomplete");

    assert_eq!(
        error["params"]["missing_fields"],
        "tax_number,address.postal_code"
    );
    let tax_profile =
        json!({ "tax_number": "310122393500003", "address": { "postal_code": "12843" } });
    owner
        .patch("/workshop/tax-profile", tax_profile)
        .await
        .expect_ok();
    assert_eq!(issue_invoice(owner, &order).await["number"], "INV-000001");
}

#[sqlx::test]
async fn buyer_with_vat_number_gets_standard_invoice(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let address = json!({ "building_number": "1111", "street": "Olaya", "district": "Al Murooj", "city": "Riyadh", "postal_code": "12222" });
    update_invoice_customer(
        owner,
        &order,
        json!({ "tax_number": "399999999800003", "address": address }),
    )
    .await;

    let invoice = issue_invoice(owner, &order).await;

    assert_eq!(invoice["title"], "tax_invoice");
    assert_contains(
        &get_invoice_text(owner, &invoice, "xml").await,
        &[
            r#"name="0100000">388<"#,
            "<cbc:CompanyID>399999999800003<",
            "<cbc:StreetName>Olaya<",
        ],
    );
}

#[sqlx::test]
async fn standard_invoice_requires_buyer_address(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    update_invoice_customer(owner, &order, json!({ "tax_number": "399999999800003" })).await;

    send_invoice(owner, &order, json!({}))
        .await
        .expect_error(409, "buyer_address_incomplete");
}

#[sqlx::test]
async fn xml_chains_each_document_to_previous_one(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let prepayment = record_prepayment(owner, &order, "115").await;
    let invoice = void_invoice(owner, &issue_invoice(owner, &order).await).await;
    let credit_note = get_credit_note(owner, &invoice).await;

    let mut previous_hash = FIRST_HASH.to_owned();
    for (counter, document) in (1..).zip([prepayment, invoice, credit_note]) {
        let xml = get_invoice_text(owner, &document, "xml").await;
        assert_contains(
            &xml,
            &[&format!("ICV</cbc:ID><cbc:UUID>{counter}<"), &previous_hash],
        );
        previous_hash = hash_xml(&xml);
    }
}

#[sqlx::test]
async fn xml_carries_instant_of_qr_code(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let owner = &workshop.owner;
    workshop.app.set_time("2027-01-10T21:30:05.750Z");

    let xml = get_invoice_text(owner, &create_test_invoice(owner).await, "xml").await;

    assert_contains(
        &xml,
        &["<cbc:IssueDate>2027-01-10<", "<cbc:IssueTime>21:30:05Z<"],
    );
}

#[sqlx::test]
async fn credit_note_xml_cites_original_and_reason(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let invoice = void_invoice(owner, &create_test_invoice(owner).await).await;

    let xml = get_invoice_text(owner, &get_credit_note(owner, &invoice).await, "xml").await;

    assert_contains(
        &xml,
        &[
            r#"name="0200000">381<"#,
            "<cac:InvoiceDocumentReference><cbc:ID>INV-000001<",
            "<cbc:InstructionNote>Wrong price<",
        ],
    );
}

#[sqlx::test]
async fn final_invoice_xml_refers_to_prepayment(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    let prepayment = record_prepayment(owner, &order, "100").await;

    let xml = get_invoice_text(owner, &issue_invoice(owner, &order).await, "xml").await;

    assert_contains(
        &xml,
        &[
            &get_id(&prepayment),
            ">100.00</cbc:PrepaidAmount>",
            ">130.00</cbc:PayableAmount>",
        ],
    );
}

#[sqlx::test]
async fn xml_splits_discount_by_vat_category(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_order_with_lines(owner, &[("1", "200", true), ("1", "100", false)]).await;
    let invoice = send_invoice(owner, &order, json!({ "discount_amount": "10" }))
        .await
        .expect_ok();

    let xml = get_invoice_text(owner, &invoice, "xml").await;

    assert_contains(
        &xml,
        &[
            ">193.33</cbc:TaxableAmount>",
            ">96.67</cbc:TaxableAmount>",
            "VATEX-SA-OOS",
        ],
    );
}

#[sqlx::test]
async fn xml_escapes_text_canonically(pool: PgPool) {
    let owner = &create_test_workshop(pool).await.owner;
    let order = create_priced_order(owner, &["200"]).await;
    update_invoice_customer(owner, &order, json!({ "name": "A&B <\"O'Neil\">" })).await;

    let xml = get_invoice_text(owner, &issue_invoice(owner, &order).await, "xml").await;

    assert_contains(&xml, &[">A&amp;B &lt;\"O'Neil\"&gt;<"]);
}
