use serde_json::{Value, json};
use sqlx::PgPool;

use super::list_row_error_codes;
use crate::support::spreadsheets::import_file;
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

async fn list_first_part_movements(client: &ApiClient) -> Value {
    let part_id = get_id(&client.get("/parts").await.expect_ok()["items"][0]);
    let path = format!("/parts/{part_id}/movements");
    client.get(path).await.expect_ok()
}

#[sqlx::test]
async fn opening_stock_is_a_stock_movement(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "parts", "SKU,Name,Qty\nOF-1,Oil filter,18").await;

    let movements = list_first_part_movements(&owner).await;
    assert_eq!(list_field_values(&movements, "on_hand_after"), ["18"]);
}

#[sqlx::test]
async fn part_without_stock_has_no_movement(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "parts", "SKU,Name,Qty\nOF-1,Oil filter,0").await;

    assert_eq!(list_first_part_movements(&owner).await["items"], json!([]));
}

#[sqlx::test]
async fn stored_sku_keeps_its_stock(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_file(&owner, "parts", "SKU,Name,Qty\nOF-1,Oil filter,18").await;

    import_file(&owner, "parts", "SKU,Name,Qty\nof-1,Oil filter,5").await;

    assert_eq!(
        list_field_values(&owner.get("/parts").await.expect_ok(), "on_hand"),
        ["18"]
    );
}

#[sqlx::test]
async fn each_bad_value_names_its_cause(pool: PgPool) {
    let cases = [
        ("A;Part;1;5;piece", "duplicate_sku"),
        ("B;;1;5;piece", "required"),
        ("C;Part;-1;5;piece", "out_of_range"),
        ("D;Part;1;free;piece", "invalid_number"),
        ("E;Part;1,250;5;piece", "ambiguous_number"),
        ("F;Part;1;5;kg", "unknown_unit"),
        ("G;Part;1;5;piece;6", "extra_cells"),
    ];
    let rows = cases.map(|(row, _)| row).join("\n");
    let file = format!("SKU;Name;Qty;Price;Unit\nA;Part;1;5;piece\n{rows}");

    let codes = list_row_error_codes(pool, "parts", file).await;

    assert_eq!(codes, cases.map(|(_, code)| code));
}

#[sqlx::test]
async fn price_finer_than_the_minor_unit_is_not_rounded(pool: PgPool) {
    let codes = list_row_error_codes(pool, "parts", "SKU,Name,Price\nA,Part,0.005").await;

    assert_eq!(codes, ["too_many_decimals"]);
}
