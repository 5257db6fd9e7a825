use rust_xlsxwriter::Workbook;
use sqlx::PgPool;

use super::preview_import;

#[sqlx::test]
async fn file_above_10_mib_is_refused_with_the_limit(pool: PgPool) {
    let response = preview_import(pool, "parts", vec![b'A'; 10 * 1024 * 1024 + 1]).await;

    let error = response.expect_error(413, "payload_too_large");
    assert_eq!(error["params"]["max_mib"], "10");
}

#[sqlx::test]
async fn file_above_50000_rows_is_refused_with_the_limit(pool: PgPool) {
    let file = format!("SKU,Name\n{}", "A,B\n".repeat(50_001));

    let response = preview_import(pool, "parts", file).await;

    let error = response.expect_error(413, "too_many_rows");
    assert_eq!(error["params"]["max_rows"], "50000");
}

#[sqlx::test]
async fn shared_text_that_expands_past_64_mib_is_refused_with_the_limit(pool: PgPool) {
    let mut workbook = Workbook::new();
    let text = "x".repeat(32_000);
    let cells = std::iter::repeat_n(&text, 2200);
    workbook.add_worksheet().write_column(0, 0, cells).unwrap();

    let response = preview_import(pool, "parts", workbook.save_to_buffer().unwrap()).await;

    let error = response.expect_error(413, "file_expands_too_much");
    assert_eq!(error["params"]["max_mib"], "64");
}
