use serde_json::{Value, json};
use sqlx::PgPool;

use super::{list_row_error_codes, preview_import};
use crate::support::spreadsheets::import_file;
use crate::support::{ApiClient, create_test_workshop, get_id, list_field_values};

const TWO_CUSTOMERS: &str = "Name,Phone,Plate,Make,Model
Maha,0501234567,7356 TNJ,Kia,Sportage
Maha,0501234567,77 BTN,Nissan,Patrol
Omar,0559876543,,,
";

async fn list_customers(client: &ApiClient) -> Value {
    client.get("/customers").await.expect_ok()
}

#[sqlx::test]
async fn rows_with_one_name_and_phone_become_one_customer(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let result = import_file(&owner, "customers", TWO_CUSTOMERS).await;

    assert_eq!(
        [&result["created_count"], &result["created_vehicle_count"]],
        [2, 2]
    );
}

#[sqlx::test]
async fn dry_run_stores_nothing(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let result = import_file(&owner, "customers?dry_run=true", TWO_CUSTOMERS).await;

    assert_eq!(result["created_count"], 2);
    assert_eq!(list_customers(&owner).await["items"], json!([]));
}

#[sqlx::test]
async fn repeated_import_skips_every_row(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_file(&owner, "customers", TWO_CUSTOMERS).await;

    let result = import_file(&owner, "customers", TWO_CUSTOMERS).await;

    assert_eq!([&result["created_count"], &result["skipped_count"]], [0, 3]);
}

#[sqlx::test]
async fn concurrent_imports_of_one_file_create_no_duplicates(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let import = || import_file(&owner, "customers", TWO_CUSTOMERS);

    tokio::join!(import(), import());

    let page = list_customers(&owner).await;
    assert_eq!(list_field_values(&page, "name"), ["Omar", "Maha"]);
}

#[sqlx::test]
async fn customer_named_total_is_not_a_total_row(pool: PgPool) {
    let file = "Name,Phone,Balance\nTotal,050 123 4567,1234567\nTotal,1,1234567";

    let result = preview_import(pool, "customers", file).await.expect_ok();

    assert_eq!(
        result["examples"],
        json!([{ "title": "Total", "details": ["+966501234567"] }])
    );
}

#[sqlx::test]
async fn saudi_tax_number_loses_its_group_separators(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "customers", "Name,TRN\nMaha,310 122 393 500 003").await;

    let id = get_id(&list_customers(&owner).await["items"][0]);
    let customer = owner.get(format!("/customers/{id}")).await.expect_ok();
    assert_eq!(customer["tax_number"], "310122393500003");
}

#[sqlx::test]
async fn each_bad_value_names_its_cause(pool: PgPool) {
    let cases = [
        ("A,12345,,,", "invalid_tax_number"),
        ("B,,421,,", "invalid_building_number"),
        ("C,,,1234,", "invalid_postal_code"),
        ("D,,,,Urdu", "unknown_language"),
    ];
    let rows = cases.map(|(row, _)| row).join("\n");
    let file = format!("Name,Tax number,Building,Postal code,Language\n{rows}");

    let codes = list_row_error_codes(pool, "customers", file).await;

    assert_eq!(codes, cases.map(|(_, code)| code));
}

#[sqlx::test]
async fn new_vehicle_of_stored_customer_is_searchable(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_file(&owner, "customers", TWO_CUSTOMERS).await;

    import_file(
        &owner,
        "customers",
        "Name,Phone,Plate\nOmar,+966559876543,907 KLA",
    )
    .await;

    let page = owner.get("/customers?q=kla907").await.expect_ok();
    assert_eq!(list_field_values(&page, "name"), ["Omar"]);
}

#[sqlx::test]
async fn plate_of_another_customer_is_a_row_error_in_either_script(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    import_file(&owner, "customers", TWO_CUSTOMERS).await;

    let result = import_file(&owner, "customers", "Name,Plate\nHuda,ح ن ط ٧٣٥٦").await;

    assert_eq!(result["row_errors"][0]["code"], "vehicle_has_other_owner");
}

#[sqlx::test]
async fn bad_row_is_reported_with_its_number_and_cause(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let file = "Customer list\r\n\r\nName,Email\r\nMaha,m@example.com\r\n\r\nOmar,not-an-email\r\n";

    let result = import_file(&owner, "customers", file).await;

    let expected =
        json!([{ "row": 6, "field": "email", "code": "invalid_email", "value": "not-an-email" }]);
    assert_eq!(result["row_errors"], expected);
}

#[sqlx::test]
async fn phones_that_became_numbers_are_restored(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let file = "Name,Phone\nA,501234567\nB,966501234567\nC,501234567.0\nD,5.01234567E+08\nE,\"501,234,567\"";

    import_file(&owner, "customers", file).await;

    assert_eq!(
        list_field_values(&list_customers(&owner).await, "phone"),
        ["+966501234567"; 5]
    );
}

#[sqlx::test]
async fn arabic_model_header_over_years_is_the_year(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(
        &owner,
        "customers",
        "اسم العميل,رقم اللوحة,الموديل\nأحمد,77 BTN,٢٠١٩",
    )
    .await;

    assert_eq!(
        list_customers(&owner).await["items"][0]["vehicles"][0]["year"],
        2019
    );
}

#[sqlx::test]
async fn columns_option_maps_a_headerless_file(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    import_file(&owner, "customers?headerless=true&columns=,name", "1,Maha").await;

    assert_eq!(
        list_field_values(&list_customers(&owner).await, "name"),
        ["Maha"]
    );
}

#[sqlx::test]
async fn import_without_a_name_column_is_refused(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let response = owner
        .upload_file("/imports/customers", &[], b"Who,Phone\nMaha,1")
        .await;

    response.expect_error(422, "missing_columns");
}

#[sqlx::test]
async fn reception_cannot_import_payment_terms(pool: PgPool) {
    let reception = create_test_workshop(pool)
        .await
        .add_member("reception")
        .await
        .client;

    let result = import_file(&reception, "customers", "Name,Payment terms\nMaha,30").await;

    assert_eq!(result["row_errors"][0]["code"], "owner_only");
}
