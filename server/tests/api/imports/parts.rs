use sqlx::PgPool;

use crate::support::spreadsheets::import_file;
use crate::support::{create_test_workshop, get_id, list_field_values};

#[sqlx::test]
async fn opening_stock_is_a_stock_movement(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "parts", "SKU,Name,Qty\nOF-1,Oil filter,18").await;

    let part_id = get_id(&owner.get("/parts").await.expect_ok()["items"][0]);
    let movements = owner
        .get(format!("/parts/{part_id}/movements"))
        .await
        .expect_ok();
    assert_eq!(list_field_values(&movements, "on_hand_after"), ["18"]);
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
    let owner = create_test_workshop(pool).await.owner;
    let file = "SKU;Name;Qty;Price\nA;Part;1;5\nA;Part;1;5\nB;;1;5\nC;Part;-1;5\nD;Part;1;free\nE;Part;1,250;5\nF;Part;1;5;6";

    let result = import_file(&owner, "parts", file).await;

    let codes: Vec<_> = result["row_errors"]
        .as_array()
        .unwrap()
        .iter()
        .map(|error| &error["code"])
        .collect();
    assert_eq!(
        codes,
        [
            "duplicate_sku",
            "required",
            "out_of_range",
            "invalid_number",
            "ambiguous_number",
            "extra_cells"
        ]
    );
}

#[sqlx::test]
async fn price_finer_than_the_minor_unit_is_not_rounded(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let result = import_file(&owner, "parts", "SKU,Name,Price\nA,Part,0.005").await;

    assert_eq!(result["row_errors"][0]["code"], "too_many_decimals");
}
