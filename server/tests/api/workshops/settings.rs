use serde_json::json;
use sqlx::PgPool;

use crate::support::accounts::load_me;
use crate::support::media::upload_test_image;
use crate::support::{TestApp, TestWorkshop, create_test_workshop};

#[sqlx::test]
async fn update_keeps_omitted_fields_and_clears_null_ones(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let update = json!({ "commercial_registration": null, "address": { "city": "Jeddah" } });

    let workshop = owner.patch("/workshop", update).await.expect_ok();

    assert_eq!(workshop["commercial_registration"], json!(null));
    assert_eq!(workshop["tax_number"], "310122393500003");
    assert_eq!(workshop["address"]["city"], "Jeddah");
    assert_eq!(workshop["address"]["postal_code"], "12843");
}

#[sqlx::test]
async fn numbers_typed_in_arabic_digits_are_normalized(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let update = json!({ "tax_number": "٣٠٠٠٠٠٠٠٠٠٠٠٠٠٣", "phone": "٠٥٠١٢٣٤٥٦٧" });

    let workshop = owner.patch("/workshop", update).await.expect_ok();

    assert_eq!(workshop["tax_number"], "300000000000003");
    assert_eq!(workshop["phone"], "+966501234567");
}

#[sqlx::test]
async fn saudi_seller_name_is_limited_to_127_bytes(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;

    let at_limit = owner
        .patch("/workshop", json!({ "name": "ن".repeat(63) + "a" }))
        .await;
    let over_limit = owner
        .patch("/workshop", json!({ "name": "ن".repeat(64) }))
        .await;

    at_limit.expect_ok();
    over_limit.expect_field_error("name", "too_long");
    assert_eq!(
        over_limit.parse_json()["field_errors"][0]["params"]["max"],
        "63"
    );
}

#[sqlx::test]
async fn uploaded_image_becomes_the_logo(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    let media = upload_test_image(&owner).await;

    let workshop = owner
        .patch("/workshop", json!({ "logo_media_id": media["id"] }))
        .await
        .expect_ok();

    assert_eq!(
        owner
            .get(workshop["logo"]["url"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[sqlx::test]
async fn image_of_another_workshop_is_not_found(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let media = upload_test_image(&TestWorkshop::create_saudi(&workshop.app).await.owner).await;

    let response = workshop
        .owner
        .patch("/workshop", json!({ "logo_media_id": media["id"] }))
        .await;

    response.expect_error(404, "not_found");
}

#[sqlx::test]
async fn accountant_fills_in_missing_tax_details(pool: PgPool) {
    let details = json!({ "name": "Al Noor", "country": "SA" });
    let workshop = TestWorkshop::create(&TestApp::new(pool), details).await;
    let accountant = workshop.add_member("accountant").await.client;

    let profile = json!({ "tax_number": "310122393500003" });
    let updated = accountant
        .patch("/workshop/tax-profile", profile)
        .await
        .expect_ok();

    assert_eq!(updated["tax_number"], "310122393500003");
}

#[sqlx::test]
async fn accountant_cannot_change_a_tax_detail_that_is_set(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let accountant = workshop.add_member("accountant").await.client;

    let response = accountant
        .patch(
            "/workshop/tax-profile",
            json!({ "tax_number": "300000000000003" }),
        )
        .await;

    response.expect_error(403, "forbidden");
}

#[sqlx::test]
async fn only_owners_receive_the_code(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let reception = workshop.add_member("reception").await.client;

    assert_eq!(
        reception.get("/workshop").await.expect_ok()["code"],
        json!(null)
    );
}

#[sqlx::test]
async fn regenerated_code_replaces_the_old_one(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let user = workshop.app.create_user("Yusuf").await;

    let updated = workshop
        .owner
        .post("/workshop/code", json!({}))
        .await
        .expect_ok();

    let response = user
        .post("/memberships", json!({ "code": workshop.code }))
        .await;
    response.expect_error(409, "invalid_join_code");
    user.post("/memberships", json!({ "code": updated["code"] }))
        .await
        .expect_ok();
}

#[sqlx::test]
async fn closing_removes_members_and_disables_the_code(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let member = workshop.add_member("reception").await.client;

    workshop
        .owner
        .post("/workshop/close", json!({}))
        .await
        .expect_ok();

    assert_eq!(load_me(&member).await["memberships"], json!([]));
    let response = member
        .post("/memberships", json!({ "code": workshop.code }))
        .await;
    response.expect_error(409, "invalid_join_code");
}
