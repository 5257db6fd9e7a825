use std::io::{Cursor, Read};

use calamine::Data;
use serde_json::{Value, json};
use sqlx::PgPool;
use zip::ZipArchive;

use crate::support::invoices::{create_test_invoice, pay_invoice, void_invoice};
use crate::support::media::upload_test_image;
use crate::support::spreadsheets::{import_file, read_first_sheet};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop, get_id};

const CUSTOMERS: &str = "ID,Name,Phone,Email,Language,Tax number,Building,Street,District,City,Postal code,Payment terms,Plate,VIN,Make,Model,Year,Colour
1,أحمد,0501234567,a@example.com,ar,310122393500003,0421,العليا,الورود,الرياض,01234,30,7356 TNJ,JT2BF22K1W0123456,Toyota,Camry,2021,White
1,أحمد,0501234567,,,,,,,,,,77 BTN,,Nissan,Patrol,,
2,Omar,,,en,,,,,,,,,,,,,
3,Omar,,,en,,,,,,,,,,,,,";
const PARTS: &str = "SKU,Name,Arabic name,Unit,Qty,Min,Cost,Price
00123,Engine oil,زيت محرك,litre,4.125,1,19.10,1234.50
OF-1,Oil filter,,piece,0,5,17,35";

async fn export_rows(client: &ApiClient, path: &str) -> Vec<Vec<Data>> {
    read_first_sheet(&client.get(format!("/exports/{path}")).await.body)
}

async fn assert_round_trip(pool: PgPool, kind: &str, file: &str) {
    let source = create_test_workshop(pool).await;
    let target = TestWorkshop::create_saudi(&source.app).await;
    import_file(&source.owner, kind, file).await;
    let exported = source
        .owner
        .get(format!("/exports/{kind}?locale=ar"))
        .await
        .body;

    import_file(&target.owner, kind, exported).await;

    let source_rows = export_rows(&source.owner, kind).await;
    assert_eq!(source_rows.len(), file.lines().count());
    assert_eq!(export_rows(&target.owner, kind).await, source_rows);
}

async fn download_archive(owner: &ApiClient) -> ZipArchive<Cursor<Vec<u8>>> {
    ZipArchive::new(Cursor::new(
        owner.get("/exports/archive").await.body.to_vec(),
    ))
    .unwrap()
}

fn read_entry(archive: &mut ZipArchive<Cursor<Vec<u8>>>, name: &str) -> Vec<u8> {
    let mut content = Vec::new();
    archive
        .by_name(name)
        .unwrap()
        .read_to_end(&mut content)
        .unwrap();
    content
}

#[sqlx::test]
async fn exported_customers_import_unchanged(pool: PgPool) {
    assert_round_trip(pool, "customers", CUSTOMERS).await;
}

#[sqlx::test]
async fn exported_parts_import_unchanged(pool: PgPool) {
    assert_round_trip(pool, "parts", PARTS).await;
}

#[sqlx::test]
async fn name_that_looks_like_a_formula_stays_text(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    owner
        .post("/customers", json!({ "name": "=1+1" }))
        .await
        .expect_ok();

    assert_eq!(
        export_rows(&owner, "customers").await[1][1],
        Data::String("=1+1".into())
    );
}

#[sqlx::test]
async fn invoice_export_reports_credit_note_as_negative(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    void_invoice(&owner, &create_test_invoice(&owner).await).await;

    let rows = export_rows(&owner, "invoices").await;

    assert_eq!(
        [&rows[1][16], &rows[2][16]],
        [&Data::Float(200.0), &Data::Float(-200.0)]
    );
}

#[sqlx::test]
async fn payment_export_holds_only_the_requested_dates(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let invoice = create_test_invoice(&workshop.owner).await;
    pay_invoice(&workshop.owner, &invoice, "30").await;
    workshop.app.set_time("2027-01-31T21:30:00Z");
    pay_invoice(&workshop.owner, &invoice, "200").await;

    let rows = export_rows(&workshop.owner, "payments?from=2027-02-01&to=2027-02-28").await;

    assert_eq!(
        rows[1..].iter().map(|row| &row[6]).collect::<Vec<_>>(),
        [&Data::Float(200.0)]
    );
}

#[sqlx::test]
async fn invoice_export_rejects_reversed_dates(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner
        .get("/exports/invoices?from=2027-02-01&to=2027-01-01")
        .await;

    response.expect_field_error("to", "out_of_range");
}

#[sqlx::test]
async fn template_has_the_headers_of_the_export(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_file(&owner, "parts", PARTS).await;

    let rows = export_rows(&owner, "import-template?kind=parts").await;

    assert_eq!(rows, export_rows(&owner, "parts").await[..1]);
}

#[sqlx::test]
async fn report_export_holds_the_period_revenue(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    create_test_invoice(&owner).await;

    let rows = export_rows(&owner, "report?from=2027-01-01&to=2027-01-31").await;

    assert_eq!(rows[1][3], Data::Float(200.0));
}

#[sqlx::test]
async fn report_export_writes_date_before_1900_as_text(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let rows = export_rows(&owner, "report?from=1900-01-01&to=1900-01-31").await;

    assert_eq!(rows[2][1], Data::String("1899-12-01".into()));
}

#[sqlx::test]
async fn archive_holds_each_saudi_xml_document(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let invoice = create_test_invoice(&owner).await;

    let xml = read_entry(&mut download_archive(&owner).await, "xml/INV-000001.xml");

    assert_eq!(
        xml,
        owner
            .get(format!("/invoices/{}/xml", get_id(&invoice)))
            .await
            .body
    );
}

#[sqlx::test]
async fn archive_omits_link_codes(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let customer = owner.post("/customers", json!({ "name": "Maha" })).await;

    let line = read_entry(
        &mut download_archive(&owner).await,
        "records/customers.jsonl",
    );

    let record: Value = serde_json::from_slice(&line).unwrap();
    assert_eq!(record["id"], customer.expect_ok()["id"]);
    assert_eq!(record.get("link_code"), None);
}

#[sqlx::test]
async fn archive_holds_each_photo(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let media = upload_test_image(&owner).await;

    let photo = read_entry(
        &mut download_archive(&owner).await,
        &format!("media/{}.jpeg", get_id(&media)),
    );

    assert_eq!(photo, owner.get(media["url"].as_str().unwrap()).await.body);
}

#[sqlx::test]
async fn archive_holds_no_record_of_another_workshop(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    create_test_invoice(&TestWorkshop::create_saudi(&workshop.app).await.owner).await;

    let invoices = read_entry(
        &mut download_archive(&workshop.owner).await,
        "records/invoices.jsonl",
    );

    assert_eq!(invoices, b"");
}
