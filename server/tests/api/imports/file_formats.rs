//! One part, in files as different programs and people save them.

use miftah_dev::api_client::ApiResponse;
use rust_xlsxwriter::Workbook;
use serde_json::json;
use sqlx::PgPool;

use crate::support::create_test_workshop;

async fn preview_parts(pool: PgPool, file: impl AsRef<[u8]>) -> ApiResponse {
    let owner = create_test_workshop(pool).await.owner;
    owner
        .upload_file("/imports/parts?dry_run=true", &[], file.as_ref())
        .await
}

async fn assert_reads_sample_part(pool: PgPool, file: impl AsRef<[u8]>) {
    let result = preview_parts(pool, file).await.expect_ok();
    assert_eq!(result["row_errors"], json!([]));
    assert_eq!(
        result["examples"],
        json!([{ "title": "زيت", "details": ["A1", "4.5 × 1,234.50"] }])
    );
}

#[sqlx::test]
async fn reads_semicolons_with_decimal_commas(pool: PgPool) {
    assert_reads_sample_part(pool, "SKU;Name;Qty;Price\nA1;زيت;4,5;1.234,50").await;
}

#[sqlx::test]
async fn reads_byte_order_mark_and_any_letter_case(pool: PgPool) {
    assert_reads_sample_part(pool, "\u{FEFF}sku,NAME,qTy,Price (SAR)\nA1,زيت,4.5,1234.5").await;
}

#[sqlx::test]
async fn reads_arabic_headers_and_digits(pool: PgPool) {
    assert_reads_sample_part(
        pool,
        "رقم القطعة,اسم الصنف,الكميه,السعر\nA1,زيت,٤٫٥,١٬٢٣٤٫٥٠",
    )
    .await;
}

#[sqlx::test]
async fn reads_tab_separated_utf16(pool: PgPool) {
    let text = "\u{FEFF}SKU\tName\tQty\tPrice\r\nA1\tزيت\t4.5\t1,234.50\r\n";
    assert_reads_sample_part(
        pool,
        text.encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>(),
    )
    .await;
}

#[sqlx::test]
async fn ignores_title_empty_and_total_rows(pool: PgPool) {
    let file = "Stock list,,,\n,,,\nSKU,Name,Qty,Price\n\nA1,زيت,4.5,1234.5\n,,,\nTotal,,4.5,\n";
    assert_reads_sample_part(pool, file).await;
}

#[sqlx::test]
async fn reads_the_workbook_sheet_that_has_the_headers(pool: PgPool) {
    let mut workbook = Workbook::new();
    workbook.add_worksheet().write(0, 0, "Notes").unwrap();
    let sheet = workbook.add_worksheet();
    sheet
        .write_row(2, 1, ["SKU", "Name", "Qty", "Price"])
        .unwrap();
    sheet
        .write_row(3, 1, ["A1", "زيت"])
        .unwrap()
        .write_row(3, 3, [4.5, 1234.5000000000002])
        .unwrap();

    assert_reads_sample_part(pool, workbook.save_to_buffer().unwrap()).await;
}

#[sqlx::test]
async fn refuses_windows_1256_and_names_the_encoding(pool: PgPool) {
    preview_parts(pool, b"SKU,Name\nA1,\xD2\xED\xCA")
        .await
        .expect_error(415, "unsupported_encoding");
}

#[sqlx::test]
async fn refuses_file_with_headers_alone(pool: PgPool) {
    preview_parts(pool, "SKU,Name\n")
        .await
        .expect_error(422, "empty_file");
}

#[sqlx::test]
async fn refuses_more_than_50000_rows_and_names_the_limit(pool: PgPool) {
    let response = preview_parts(pool, format!("SKU,Name\n{}", "A,B\n".repeat(50_001))).await;

    assert_eq!(
        response.expect_error(413, "too_many_rows")["params"]["max_rows"],
        "50000"
    );
}

#[sqlx::test]
async fn refuses_workbook_whose_shared_text_expands_past_the_limit(pool: PgPool) {
    let mut workbook = Workbook::new();
    let text = "x".repeat(32_000);
    workbook
        .add_worksheet()
        .write_column(0, 0, std::iter::repeat_n(&text, 2200))
        .unwrap();

    let response = preview_parts(pool, workbook.save_to_buffer().unwrap()).await;

    response.expect_error(413, "file_expands_too_much");
}

#[sqlx::test]
async fn ignores_row_of_dashes(pool: PgPool) {
    assert_reads_sample_part(
        pool,
        "SKU,Name,Qty,Price\n---,---,---,---\nA1,زيت,4.5,1234.5",
    )
    .await;
}

#[sqlx::test]
async fn reads_line_break_in_a_cell_as_a_space(pool: PgPool) {
    let result = preview_parts(pool, "SKU,Name\nA1,\"Oil\nfilter\"")
        .await
        .expect_ok();

    assert_eq!(result["examples"][0]["title"], "Oil filter");
}

#[sqlx::test]
async fn reports_stray_quotation_mark_that_swallows_rows(pool: PgPool) {
    let result = preview_parts(pool, "SKU,Name\nA1,\"Oil\nA2,Filter")
        .await
        .expect_ok();

    assert_eq!(result["row_errors"][0]["code"], "invalid_characters");
}

#[sqlx::test]
async fn reports_formula_error_instead_of_a_zero_price(pool: PgPool) {
    let result = preview_parts(pool, "SKU,Name,Price\nA1,Oil,#N/A")
        .await
        .expect_ok();

    assert_eq!(result["row_errors"][0]["code"], "invalid_number");
}
