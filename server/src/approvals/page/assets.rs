//! The page's inline style and script, the policy that allows only them, and its fonts.

use std::sync::LazyLock;

use aws_lc_rs::digest::{SHA256, digest};
use axum::http::header;
use axum::response::IntoResponse;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;

use crate::documents::fonts::{REGULAR_FONT, SEMIBOLD_FONT};
use crate::http::{ApiError, ApiResult, ValidPath};

pub const STYLE: &str = include_str!("../../../templates/approval/page.css");
pub const SCRIPT: &str = include_str!("../../../templates/approval/page.js");

pub static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    format!(
        "default-src 'none'; style-src {}; script-src {}; img-src 'self' data:; font-src 'self'; \
         connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
        build_hash_source(STYLE),
        build_hash_source(SCRIPT),
    )
});

pub async fn get_font(ValidPath(name): ValidPath<String>) -> ApiResult<impl IntoResponse> {
    let font = match name.as_str() {
        "Document-Regular.woff2" => REGULAR_FONT,
        "Document-SemiBold.woff2" => SEMIBOLD_FONT,
        _ => return Err(ApiError::not_found("font")),
    };
    let headers = [
        (header::CONTENT_TYPE, "font/woff2"),
        (header::CACHE_CONTROL, "public, max-age=31536000, immutable"),
    ];
    Ok((headers, font))
}

fn build_hash_source(content: &str) -> String {
    format!(
        "'sha256-{}'",
        BASE64_STANDARD.encode(digest(&SHA256, content.as_bytes()))
    )
}
