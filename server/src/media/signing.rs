use aws_lc_rs::hmac;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// A URL stays the same within one window, so image caches work, and is valid for one more.
const WINDOW_SECONDS: i64 = 12 * 60 * 60;

/// Signed paths, relative to the API's address.
#[derive(Clone, Serialize, ToSchema)]
pub struct MediaUrls {
    pub id: Uuid,
    pub url: String,
    pub thumbnail_url: String,
}

#[derive(Clone)]
pub struct MediaSigner(std::sync::Arc<hmac::Key>);

impl MediaSigner {
    pub fn new(secret: &str) -> Self {
        let key = hmac::Key::new(hmac::HMAC_SHA256, format!("media:{secret}").as_bytes());
        Self(key.into())
    }

    pub fn sign_urls(&self, id: Uuid, now: Timestamp) -> MediaUrls {
        let expires = (now.to_jiff().as_second() / WINDOW_SECONDS + 2) * WINDOW_SECONDS;
        let signature = hmac::sign(&self.0, build_message(id, expires).as_bytes());
        let signature = BASE64_URL_SAFE_NO_PAD.encode(signature);
        let url = format!("/media/{id}?expires={expires}&signature={signature}");
        MediaUrls {
            id,
            thumbnail_url: format!("{url}&variant=thumbnail"),
            url,
        }
    }

    pub fn verify_signature(
        &self,
        id: Uuid,
        expires: i64,
        signature: &str,
        now: Timestamp,
    ) -> bool {
        let signature = BASE64_URL_SAFE_NO_PAD.decode(signature).unwrap_or_default();
        now.to_jiff().as_second() < expires
            && hmac::verify(&self.0, build_message(id, expires).as_bytes(), &signature).is_ok()
    }
}

fn build_message(id: Uuid, expires: i64) -> String {
    format!("{id}:{expires}")
}
