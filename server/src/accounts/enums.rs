use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "locale", rename_all = "snake_case")]
pub enum Locale {
    Ar,
    En,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "auth_provider", rename_all = "snake_case")]
pub enum AuthProvider {
    Email,
    Google,
    Apple,
}

impl Locale {
    /// Returns the value for this locale.
    pub fn select_text<T>(self, english: T, arabic: T) -> T {
        match self {
            Self::En => english,
            Self::Ar => arabic,
        }
    }

    pub fn get_language_tag(self) -> &'static str {
        self.select_text("en", "ar")
    }

    pub fn get_text_direction(self) -> &'static str {
        self.select_text("ltr", "rtl")
    }
}
