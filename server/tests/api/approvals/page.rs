use miftah_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::create_test_order;
use crate::support::estimates::{
    SentEstimate, build_labour_line, create_sent_estimate, load_estimate_overview,
    save_labour_draft, send_estimate,
};
use crate::support::work_orders::load_order;
use crate::support::{ApiClient, TestApp, create_test_workshop};

const MAX_PAGE_BYTES: usize = 100_000;

async fn load_page(app: &TestApp, sent: &SentEstimate, query: &str) -> ApiResponse {
    app.anonymous
        .get(format!("/approvals/{}{query}", sent.token))
        .await
}

async fn submit_form(app: &TestApp, sent: &SentEstimate, form: &str) -> ApiResponse {
    let path = format!("/approvals/{}?lang=en", sent.token);
    app.anonymous.post_form(&path, form).await
}

async fn load_latest_estimate(client: &ApiClient, sent: &SentEstimate) -> Value {
    load_estimate_overview(client, &sent.order).await["items"][0].clone()
}

#[sqlx::test]
async fn page_defaults_to_customer_language(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let order = load_order(&workshop.owner, &sent.order).await;
    let customer_id = order["customer_id"].as_str().unwrap();
    workshop
        .owner
        .patch(
            format!("/customers/{customer_id}"),
            json!({ "locale": "ar" }),
        )
        .await
        .expect_ok();

    let page = load_page(&workshop.app, &sent, "?lang=unknown")
        .await
        .get_text();

    assert!(page.contains(r#"<html lang="ar" dir="rtl">"#));
}

#[sqlx::test]
async fn page_escapes_line_description(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let line = build_labour_line("</td><script>x()</script> A&B", "10");
    let sent = send_estimate(&workshop.owner, &order, json!([line])).await;

    let page = load_page(&workshop.app, &sent, "").await.get_text();

    assert!(page.contains("&#60;script&#62;x()&#60;/script&#62; A&#38;B"));
}

#[sqlx::test]
async fn page_policy_allows_only_hashed_script(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = load_page(&workshop.app, &sent, "").await;

    let policy = response.headers["content-security-policy"]
        .to_str()
        .unwrap();
    assert!(policy.starts_with("default-src 'none'") && policy.contains("script-src 'sha256-"));
    assert!(!policy.contains("unsafe"));
}

#[sqlx::test]
async fn page_of_200_arabic_lines_is_under_100_kb(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let order = create_test_order(&workshop.owner).await;
    let lines = json!(vec![
        build_labour_line("تغيير فحمات الفرامل", "120");
        200
    ]);
    let sent = send_estimate(&workshop.owner, &order, lines).await;

    let byte_count = load_page(&workshop.app, &sent, "?lang=ar").await.body.len();

    assert!(byte_count < MAX_PAGE_BYTES, "page has {byte_count} bytes");
}

#[sqlx::test]
async fn form_confirmation_records_web_response(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = submit_form(
        &workshop.app,
        &sent,
        "action=confirm&line_1=approved&signer_name=Maha",
    )
    .await;

    assert_eq!(response.status, 303);
    let estimate = load_latest_estimate(&workshop.owner, &sent).await;
    assert_eq!(
        [&estimate["response_channel"], &estimate["total"]],
        ["web", "230.00"]
    );
}

#[sqlx::test]
async fn repeated_form_confirmation_shows_the_answer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    let form = "action=confirm&line_1=approved&signer_name=Maha";
    submit_form(&workshop.app, &sent, form).await;

    let response = submit_form(&workshop.app, &sent, form).await;

    assert_eq!(response.status, 200);
    assert!(response.get_text().contains("The workshop has your answer"));
}

#[sqlx::test]
async fn form_review_shows_total_without_answering(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let page = submit_form(&workshop.app, &sent, "action=review&line_1=approved")
        .await
        .get_text();

    assert!(page.contains(r#"<span id="total">230.00</span>"#));
    assert_eq!(
        load_latest_estimate(&workshop.owner, &sent).await["status"],
        "sent"
    );
}

#[sqlx::test]
async fn form_without_name_keeps_choices(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = submit_form(
        &workshop.app,
        &sent,
        "action=confirm&line_1=approved&signer_name=+",
    )
    .await;

    assert_eq!(response.status, 422);
    assert!(
        response
            .get_text()
            .contains(r#"name="line_1" value="approved" checked"#)
    );
}

#[sqlx::test]
async fn form_without_any_choice_is_rejected(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let response = submit_form(&workshop.app, &sent, "action=confirm&signer_name=Maha").await;

    assert!(
        response
            .get_text()
            .contains("Approve or decline the items first.")
    );
}

#[sqlx::test]
async fn expired_page_takes_no_answer(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    workshop.app.set_time("2027-01-24T09:30:00Z");

    let response = submit_form(
        &workshop.app,
        &sent,
        "action=confirm&line_1=approved&signer_name=Maha",
    )
    .await;

    assert_eq!(response.status, 410);
    assert!(response.get_text().contains("This estimate has expired"));
}

#[sqlx::test]
async fn replaced_page_shows_no_lines(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    save_labour_draft(&workshop.owner, &sent.order, "Wax", "20").await;

    let page = load_page(&workshop.app, &sent, "?lang=en").await.get_text();

    assert!(page.contains("This estimate was replaced") && !page.contains("Wheel alignment"));
}

#[sqlx::test]
async fn answered_page_has_no_form(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    sent.respond(&workshop.app.anonymous, &[1]).await;

    let page = load_page(&workshop.app, &sent, "?lang=en").await.get_text();

    assert!(page.contains("The workshop has your answer") && !page.contains("<form"));
}

#[sqlx::test]
async fn unknown_token_gives_not_found_page(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let response = workshop.app.anonymous.get("/approvals/unknown").await;

    assert_eq!(response.status, 404);
    assert!(response.get_text().contains("opened the whole link"));
}
