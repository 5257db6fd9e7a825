//! One part, in files as different programs and people save them.

use rust_xlsxwriter::{ExcelDateTime, Format, Workbook};
use serde_json::json;
use sqlx::PgPool;

use super::{list_row_error_codes, preview_import};

async fn assert_reads_sample_part(pool: PgPool, file: impl AsRef<[u8]>) {
    let result = preview_import(pool, "parts", file).await.expect_ok();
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
    preview_import(pool, "parts", b"SKU,Name\nA1,\xD2\xED\xCA")
        .await
        .expect_error(415, "unsupported_encoding");
}

#[sqlx::test]
async fn refuses_file_with_headers_alone(pool: PgPool) {
    preview_import(pool, "parts", "SKU,Name\n")
        .await
        .expect_error(422, "empty_file");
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
async fn reads_the_filled_one_of_two_columns_for_a_field(pool: PgPool) {
    assert_reads_sample_part(pool, "SKU,Description,Name,Qty,Price\nA1,,زيت,4.5,1234.5").await;
}

#[sqlx::test]
async fn reads_line_break_in_a_cell_as_a_space(pool: PgPool) {
    let file = "SKU,Name,Qty\nA1,\"Oil,\n5W-30\",4";

    let result = preview_import(pool, "parts", file).await.expect_ok();

    assert_eq!(result["examples"][0]["title"], "Oil, 5W-30");
}

#[sqlx::test]
async fn reports_unclosed_quote_in_an_ignored_column(pool: PgPool) {
    let file = "SKU,Name,Remarks\nA1,Oil,\"urgent\nA2,Filter,";

    let codes = list_row_error_codes(pool, "parts", file).await;

    assert_eq!(codes, ["unclosed_quote"]);
}

#[sqlx::test]
async fn reports_formula_error_instead_of_a_zero_price(pool: PgPool) {
    let codes = list_row_error_codes(pool, "parts", "SKU,Name,Price\nA1,Oil,#N/A").await;

    assert_eq!(codes, ["formula_error"]);
}

#[sqlx::test]
async fn reports_sku_that_the_workbook_stores_as_a_date(pool: PgPool) {
    let mut workbook = Workbook::new();
    let date = ExcelDateTime::from_ymd(2027, 9, 3).unwrap();
    let date_format = Format::new().set_num_format("m-d");
    let sheet = workbook.add_worksheet();
    sheet.write_row(0, 0, ["SKU", "Name"]).unwrap();
    sheet.write_with_format(1, 0, &date, &date_format).unwrap();
    sheet.write(1, 1, "Oil").unwrap();

    let codes = list_row_error_codes(pool, "parts", workbook.save_to_buffer().unwrap()).await;

    assert_eq!(codes, ["unexpected_date"]);
}
