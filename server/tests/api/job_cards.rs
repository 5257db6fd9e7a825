use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{
    check_in_vehicle, create_customer, create_test_order, create_test_vehicle, create_vehicle,
};
use crate::support::work_orders::{build_order_path, create_order_in_progress};
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop};

async fn render_job_card(client: &ApiClient, order: &Value) -> String {
    let response = client.get(build_order_path(order, "/job-card")).await;
    assert_eq!(response.status, 200);
    response.get_text()
}

#[sqlx::test]
async fn job_card_draws_damage_mark_at_its_position_on_its_view(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let marks = json!({ "damage_marks": [{ "view": "left", "x": 0.2, "y": 0.6, "type": "dent" }] });
    let order = check_in_vehicle(&owner, &create_test_vehicle(&owner).await, marks).await;

    let html = render_job_card(&owner, &order).await;

    let marked_figure = html
        .split("<figure>")
        .find(|figure| figure.contains("translate(80 132)"));
    assert!(marked_figure.unwrap().contains(">Left<"));
}

#[sqlx::test]
async fn job_card_lists_the_work_without_its_price(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let html = render_job_card(&owner, &create_order_in_progress(&owner).await).await;

    assert!(html.contains("Replace brake pads"));
    assert!(!html.contains("200.00") && !html.contains("230.00"));
}

#[sqlx::test]
async fn saudi_job_card_is_bilingual(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let html = render_job_card(&owner, &create_test_order(&owner).await).await;

    assert!(html.contains("بطاقة عمل") && html.contains("Job card"));
}

#[sqlx::test]
async fn british_job_card_is_in_english_with_miles(pool: PgPool) {
    let details = json!({ "name": "Kwik Garage", "country": "GB" });
    let owner = TestWorkshop::create(&TestApp::new(pool), details)
        .await
        .owner;

    let html = render_job_card(&owner, &create_test_order(&owner).await).await;

    assert!(html.contains("84,200 mi") && !html.contains("بطاقة عمل"));
}

#[sqlx::test]
async fn job_card_shows_markup_in_a_name_as_text(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let customer = create_customer(&owner, json!({ "name": "</td><script>x()</script>" })).await;
    let order = check_in_vehicle(&owner, &create_vehicle(&owner, &customer).await, json!({})).await;

    let html = render_job_card(&owner, &order).await;

    assert!(html.contains("x()") && !html.contains("<script>"));
}
