use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use anyhow::ensure;
use askama::Template;
use async_trait::async_trait;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;
use axum::{Json, Router};
use miftah_server::infra::mail::{Email, Mailer};

#[derive(Default)]
pub struct InMemoryMailer {
    emails: Mutex<Vec<Email>>,
    is_unavailable: AtomicBool,
}

#[derive(Template)]
#[template(path = "mailbox.html")]
struct MailboxPage {
    emails: Vec<Email>,
}

impl InMemoryMailer {
    /// Returns the sent emails, newest first.
    pub fn list_emails(&self) -> Vec<Email> {
        self.emails.lock().unwrap().iter().rev().cloned().collect()
    }

    pub fn set_unavailable(&self, is_unavailable: bool) {
        self.is_unavailable.store(is_unavailable, Ordering::Relaxed);
    }
}

#[async_trait]
impl Mailer for InMemoryMailer {
    async fn send_email(&self, email: Email) -> anyhow::Result<()> {
        ensure!(
            !self.is_unavailable.load(Ordering::Relaxed),
            "mailer is unavailable"
        );
        self.emails.lock().unwrap().push(email);
        Ok(())
    }
}

pub fn build_mailbox_routes(mailer: Arc<InMemoryMailer>) -> Router {
    Router::new()
        .route("/dev/mailbox", get(render_mailbox))
        .route("/dev/mailbox/messages", get(list_messages))
        .with_state(mailer)
}

async fn render_mailbox(State(mailer): State<Arc<InMemoryMailer>>) -> Html<String> {
    Html(
        MailboxPage {
            emails: mailer.list_emails(),
        }
        .to_string(),
    )
}

async fn list_messages(State(mailer): State<Arc<InMemoryMailer>>) -> Json<Vec<Email>> {
    Json(mailer.list_emails())
}
