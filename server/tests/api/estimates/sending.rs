use miftah_server::infra::mail::Email;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::check_in::{check_in_vehicle, create_customer, create_vehicle};
use crate::support::estimates::{
    SentEstimate, build_labour_line, create_sent_estimate, load_estimate_overview, send_estimate,
};
use crate::support::{ApiClient, TestApp, create_test_workshop, get_id};

async fn list_estimate_emails(app: &TestApp) -> Vec<Email> {
    let mut emails = app.deliver_emails().await;
    emails.retain(|email| email.text.contains("/approvals/"));
    emails
}

/// Sends the 200 emails that a day allows, and returns the path that sends another.
async fn exhaust_mail_limit(client: &ApiClient) -> String {
    let path = create_sent_estimate(client).await.build_staff_path("send");
    for _ in 0..200 {
        client
            .post(&path, json!({ "send_email": true }))
            .await
            .expect_ok();
    }
    path
}

async fn send_to_customer(client: &ApiClient, customer: Value) -> SentEstimate {
    let vehicle = create_vehicle(client, &create_customer(client, customer).await).await;
    let order = check_in_vehicle(client, &vehicle, json!({})).await;
    send_estimate(client, &order, json!([build_labour_line("Wash", "200")])).await
}

#[sqlx::test]
async fn send_estimate_moves_uninspected_order_to_awaiting_approval(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let overview = load_estimate_overview(&workshop.owner, &sent.order).await;

    assert_eq!(overview["stage"], "awaiting_approval");
}

#[sqlx::test]
async fn send_estimate_emails_link_in_customer_language(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = json!({ "name": "Maha", "email": "maha@example.com", "locale": "en" });
    let sent = send_to_customer(&workshop.owner, customer).await;

    let link = workshop
        .owner
        .post(sent.build_staff_path("send"), json!({}))
        .await
        .expect_ok();

    let emails = list_estimate_emails(&workshop.app).await;
    assert_eq!(emails.len(), 1);
    assert_eq!(emails[0].to, "maha@example.com");
    assert!(emails[0].text.contains("It comes to SAR 230.00"));
    assert!(
        emails[0]
            .html
            .contains(link["approval_url"].as_str().unwrap())
    );
}

#[sqlx::test]
async fn send_estimate_escapes_customer_name_in_email(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let customer = json!({ "name": "</td><script>x()</script>", "email": "maha@example.com" });
    let sent = send_to_customer(&workshop.owner, customer).await;

    workshop
        .owner
        .post(sent.build_staff_path("send"), json!({}))
        .await
        .expect_ok();

    let html = &list_estimate_emails(&workshop.app).await[0].html;
    assert!(html.contains("x()") && !html.contains("<script>"));
}

#[sqlx::test]
async fn send_estimate_refuses_email_without_address(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = send_to_customer(&workshop.owner, json!({ "name": "Maha" })).await;

    let response = workshop
        .owner
        .post(sent.build_staff_path("send"), json!({ "send_email": true }))
        .await;

    response.expect_error(409, "customer_email_missing");
    sent.request_approval(&workshop.app).await.expect_ok();
}

#[sqlx::test]
async fn send_estimate_limits_workshop_to_200_emails_a_day(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let colleague = workshop.add_member("reception").await.client;
    let path = exhaust_mail_limit(&workshop.owner).await;

    let response = colleague.post(&path, json!({ "send_email": true })).await;

    response.expect_error(429, "rate_limited");
    colleague
        .post(&path, json!({ "send_email": false }))
        .await
        .expect_ok();
}

#[sqlx::test]
async fn send_estimate_limits_sender_across_workshops(pool: PgPool) {
    let owner = create_test_workshop(pool).await.owner;
    exhaust_mail_limit(&owner).await;
    let details = json!({ "name": "Second branch", "country": "SA" });
    let owner = owner.with_workshop(&get_id(
        &owner.post("/workshops", details).await.expect_ok(),
    ));
    let path = create_sent_estimate(&owner).await.build_staff_path("send");

    let response = owner.post(path, json!({ "send_email": true })).await;

    response.expect_error(429, "rate_limited");
}

#[sqlx::test]
async fn resend_invalidates_earlier_link(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    workshop
        .owner
        .post(sent.build_staff_path("send"), json!({}))
        .await
        .expect_ok();

    let response = sent.request_approval(&workshop.app).await;
    response.expect_error(410, "estimate_replaced");
}

#[sqlx::test]
async fn resend_renews_timed_out_estimate(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;
    workshop.app.set_time("2027-01-30T09:30:00Z");

    let link = workshop
        .owner
        .post(sent.build_staff_path("send"), json!({}))
        .await
        .expect_ok();

    let path = format!("/estimates/{}", link["token"].as_str().unwrap());
    let approval = workshop.app.anonymous.get(path).await.expect_ok();
    assert_eq!(approval["expires_at"], "2027-02-13T09:30:00Z");
}

#[sqlx::test]
async fn withdraw_estimate_invalidates_link(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    workshop
        .owner
        .post(sent.build_staff_path("withdraw"), json!({}))
        .await
        .expect_ok();

    let response = sent.request_approval(&workshop.app).await;
    response.expect_error(410, "estimate_withdrawn");
}

#[sqlx::test]
async fn cancel_order_invalidates_link(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let sent = create_sent_estimate(&workshop.owner).await;

    let path = format!("/work-orders/{}/cancel", get_id(&sent.order));
    workshop
        .owner
        .post(path, json!({ "reason": "Sold the car" }))
        .await
        .expect_ok();

    let response = sent.request_approval(&workshop.app).await;
    response.expect_error(410, "estimate_withdrawn");
}
