use askama::Template;
use askama::filters::HtmlSafe;

use crate::accounts::enums::Locale;

#[derive(Clone, Copy, PartialEq)]
pub enum DocumentLanguage {
    Single(Locale),
    /// Arabic with English beside it, as Saudi documents require.
    Bilingual,
}

/// A text in the document's language or languages. It escapes its own content.
#[derive(Template)]
#[template(path = "documents/label.html")]
pub struct Label {
    pub primary: String,
    secondary: Option<String>,
}

impl HtmlSafe for Label {}

impl DocumentLanguage {
    pub fn new(is_saudi: bool, locale: Locale) -> Self {
        if is_saudi {
            Self::Bilingual
        } else {
            Self::Single(locale)
        }
    }

    pub fn get_primary_locale(self) -> Locale {
        match self {
            Self::Single(locale) => locale,
            Self::Bilingual => Locale::Ar,
        }
    }

    pub fn build_label(self, english: &str, arabic: &str) -> Label {
        Label {
            primary: self
                .get_primary_locale()
                .select_text(english, arabic)
                .to_owned(),
            secondary: (self == Self::Bilingual && english != arabic).then(|| english.to_owned()),
        }
    }
}
