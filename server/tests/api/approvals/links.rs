use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{
    SentEstimate, build_labour_line, create_sent_estimate, create_urgent_finding,
    load_estimate_overview, send_estimate,
};
use crate::support::{ApiClient, TestWorkshop, create_test_workshop};

async fn create_estimate_sent_in_march(workshop: &TestWorkshop) -> SentEstimate {
    workshop.app.set_time("2027-03-20T10:00:00Z");
    create_sent_estimate(&workshop.owner).await
}

async fn load_viewed_time(client: &ApiClient, sent: &SentEstimate) -> Value {
    load_estimate_overview(client, &sent.order).await["items"][0]["viewed_at"].clone()
}

#[sqlx::test]
async fn respond_is_accepted_one_second_before_expiry(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_estimate_sent_in_march(&workshop).await;
    workshop.app.set_time("2027-04-03T09:59:59Z");

    let approval = sent.respond(&workshop.app.anonymous, &[1]).await;

    assert_eq!(approval["total"], "230.00");
}

#[sqlx::test]
async fn link_is_refused_at_expiry_instant(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_estimate_sent_in_march(&workshop).await;
    workshop.app.set_time("2027-04-03T10:00:00Z");
    let client = &workshop.app.anonymous;

    let read = client.get(sent.build_token_path("")).await;
    let write = client
        .post(sent.build_token_path("/respond"), sent.build_response(&[1]))
        .await;

    read.expect_error(410, "estimate_expired");
    write.expect_error(410, "estimate_expired");
}

#[sqlx::test]
async fn answered_estimate_never_expires(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_estimate_sent_in_march(&workshop).await;
    sent.respond(&workshop.app.anonymous, &[1]).await;
    workshop.app.set_time("2027-06-01T10:00:00Z");

    let approval = sent.request_approval(&workshop.app).await.expect_ok();

    assert_eq!(approval["signer_name"], "Faisal");
}

#[sqlx::test]
async fn get_approval_shows_finding_with_photos(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let mut line = build_labour_line("Replace pads", "200");
    line["inspection_item_id"] = create_urgent_finding(&workshop.owner, &order).await["id"].clone();
    let sent = send_estimate(&workshop.owner, &order, json!([line])).await;

    let approval = sent.request_approval(&workshop.app).await.expect_ok();

    let finding = &approval["lines"][0]["finding"];
    assert_eq!(
        [&finding["rating"], &finding["note"]],
        ["urgent", "2 mm left"]
    );
    let photo = workshop
        .app
        .anonymous
        .get(finding["photos"][0]["url"].as_str().unwrap())
        .await;
    assert_eq!(photo.status, 200);
}

#[sqlx::test]
async fn get_approval_shows_saudi_prices_with_vat(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let approval = sent.request_approval(&workshop.app).await.expect_ok();

    assert_eq!(approval["lines"][1]["line_total_with_tax"], "230.00");
}

#[sqlx::test]
async fn get_requests_do_not_mark_link_viewed(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    sent.request_approval(&workshop.app).await.expect_ok();
    workshop
        .app
        .anonymous
        .get(format!("/approvals/{}", sent.token))
        .await;

    assert_eq!(load_viewed_time(&workshop.owner, &sent).await, Value::Null);
}

#[sqlx::test]
async fn mark_viewed_keeps_first_view_time(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    for time in ["2027-01-11T08:00:00Z", "2027-01-12T08:00:00Z"] {
        workshop.app.set_time(time);
        workshop
            .app
            .anonymous
            .post(sent.build_token_path("/view"), json!({}))
            .await
            .expect_ok();
    }

    assert_eq!(
        load_viewed_time(&workshop.owner, &sent).await,
        "2027-01-11T08:00:00Z"
    );
}

#[sqlx::test]
async fn staff_preview_does_not_mark_link_viewed(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    workshop
        .owner
        .post(sent.build_token_path("/link"), json!({}))
        .await
        .expect_ok();

    assert_eq!(load_viewed_time(&workshop.owner, &sent).await, Value::Null);
}

#[sqlx::test]
async fn closing_the_workshop_invalidates_link(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    workshop
        .owner
        .post("/workshop/close", json!({}))
        .await
        .expect_ok();

    sent.request_approval(&workshop.app)
        .await
        .expect_error(410, "estimate_withdrawn");
}
