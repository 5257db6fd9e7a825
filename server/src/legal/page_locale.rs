use std::convert::Infallible;

use axum::extract::{FromRequestParts, Query};
use axum::http::header;
use axum::http::request::Parts;
use serde::Deserialize;

use crate::accounts::enums::Locale;

/// Extractor for a web page's language: `?lang=`, or else the browser's first language.
pub struct PageLocale(pub Locale);

#[derive(Deserialize)]
struct LanguageQuery {
    lang: Locale,
}

impl<S: Send + Sync> FromRequestParts<S> for PageLocale {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        if let Ok(Query(LanguageQuery { lang })) = Query::try_from_uri(&parts.uri) {
            return Ok(Self(lang));
        }
        let languages = parts.headers.get(header::ACCEPT_LANGUAGE);
        let prefers_arabic = languages.is_some_and(|value| value.as_bytes().starts_with(b"ar"));
        Ok(Self(if prefers_arabic {
            Locale::Ar
        } else {
            Locale::En
        }))
    }
}
