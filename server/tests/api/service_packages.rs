use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::estimates::{build_labour_line, create_stock_line};
use crate::support::{
    ApiClient, TestApp, TestWorkshop, create_test_workshop, get_id, list_field_values,
};

async fn create_package(client: &ApiClient, line: Value) -> Value {
    client
        .post(
            "/service-packages",
            json!({ "name": "Polish", "lines": [line] }),
        )
        .await
        .expect_ok()
}

async fn list_packages(client: &ApiClient) -> Value {
    client.get("/service-packages").await.expect_ok()
}

#[sqlx::test]
async fn new_workshop_has_bilingual_starter_packages(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let packages = list_packages(&workshop.owner).await;

    let oil_change = &packages["items"][0];
    assert_eq!(
        [&oil_change["name"], &oil_change["name_ar"]],
        ["Oil change", "تغيير الزيت"]
    );
    assert_eq!(oil_change["lines"][2]["description_ar"], "فلتر زيت");
}

#[sqlx::test]
async fn starter_package_prices_follow_currency(pool: PgPool) {
    let workshop = TestWorkshop::create(
        &TestApp::new(pool),
        json!({ "name": "Manama Auto", "country": "BH" }),
    )
    .await;

    let packages = list_packages(&workshop.owner).await;

    assert_eq!(packages["items"][0]["lines"][0]["unit_price"], "5.000");
}

#[sqlx::test]
async fn create_package_keeps_stock_part(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let part_line = create_stock_line(&workshop.owner).await;

    let package = create_package(&workshop.owner, part_line.clone()).await;

    assert_eq!(package["lines"][0]["part_id"], part_line["part_id"]);
    assert_eq!(package["lines"][0]["part_on_hand"], "5");
}

#[sqlx::test]
async fn create_package_requires_a_line(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let response = workshop
        .owner
        .post(
            "/service-packages",
            json!({ "name": "Polish", "lines": [] }),
        )
        .await;

    response.expect_field_error("lines", "required");
}

#[sqlx::test]
async fn update_package_replaces_its_lines(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let package = create_package(&workshop.owner, build_labour_line("Wash", "10")).await;

    let body = json!({ "name": "Polish", "lines": [build_labour_line("Wax", "20")] });
    let updated = workshop
        .owner
        .patch(format!("/service-packages/{}", get_id(&package)), body)
        .await
        .expect_ok();

    assert_eq!(updated["lines"].as_array().unwrap().len(), 1);
    assert_eq!(updated["lines"][0]["description"], "Wax");
}

#[sqlx::test]
async fn delete_package_removes_it_from_list(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let package = create_package(&workshop.owner, build_labour_line("Wash", "10")).await;

    workshop
        .owner
        .delete(format!("/service-packages/{}", get_id(&package)))
        .await
        .expect_ok();

    assert!(
        !list_field_values(&list_packages(&workshop.owner).await, "id").contains(&package["id"])
    );
}
