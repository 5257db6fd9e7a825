//! The background job queue and the scheduled cleanup.

use jiff::SignedDuration;
use miftah_server::infra::background_jobs::{BackgroundJob, enqueue_job};
use miftah_server::infra::cleanup::delete_expired_records;
use miftah_server::infra::mail::Email;
use sqlx::PgPool;

use crate::support::TestApp;

async fn enqueue_test_email(app: &TestApp) {
    let email = Email {
        to: "maha@example.com".into(),
        subject: "Subject".into(),
        text: "Text".into(),
        html: "<p>Text</p>".into(),
    };
    let now = app.state.get_current_time();
    enqueue_job(&app.state.pool, BackgroundJob::SendEmail(email), now)
        .await
        .unwrap();
}

#[sqlx::test]
async fn concurrent_workers_run_a_job_once(pool: PgPool) {
    let app = TestApp::new(pool);
    enqueue_test_email(&app).await;

    tokio::join!(app.deliver_emails(), app.deliver_emails());

    assert_eq!(app.deliver_emails().await.len(), 1);
}

#[sqlx::test]
async fn failed_email_is_retried_after_backoff(pool: PgPool) {
    let app = TestApp::new(pool);
    enqueue_test_email(&app).await;
    app.stand_ins.mailer.set_unavailable(true);
    app.deliver_emails().await;
    app.stand_ins.mailer.set_unavailable(false);
    assert!(app.deliver_emails().await.is_empty());

    app.clock.advance_time(SignedDuration::from_mins(1));

    assert_eq!(app.deliver_emails().await.len(), 1);
}

#[sqlx::test]
async fn cleanup_deletes_session_idle_for_90_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Maha").await;
    app.clock.advance_time(SignedDuration::from_hours(90 * 24));

    delete_expired_records(&app.state).await.unwrap();

    user.get("/me").await.expect_error(401, "unauthorized");
}
