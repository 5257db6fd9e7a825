//! The one layout of every email.

use askama::Template;

use super::mail::Email;
use crate::accounts::enums::Locale;

#[derive(Template)]
#[template(path = "email.html")]
pub struct EmailContent {
    pub locale: Locale,
    /// The name in the header: the workshop's, or the app's.
    pub sender_name: String,
    pub subject: String,
    pub paragraphs: Vec<String>,
    pub action: EmailAction,
    pub footnote: String,
}

pub enum EmailAction {
    Code(String),
    Link { label: String, url: String },
}

impl EmailContent {
    pub fn render_email(&self, recipient: &str) -> askama::Result<Email> {
        let action = match &self.action {
            EmailAction::Code(code) => code.clone(),
            EmailAction::Link { label, url } => format!("{label}: {url}"),
        };
        Ok(Email {
            to: recipient.to_owned(),
            subject: self.subject.clone(),
            text: format!(
                "{}\n\n{action}\n\n{}\n",
                self.paragraphs.join("\n\n"),
                self.footnote
            ),
            html: self.render()?,
        })
    }
}
