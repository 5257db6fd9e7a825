use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use std::collections::HashMap;

use super::error::{ApiError, ApiResult, FieldError};
use super::error_codes::FieldErrorCode;

/// Room for the boundaries and text fields, to add to a route's `DefaultBodyLimit`.
pub const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

/// Extractor for a multipart body with a `file` part of at most `MAX_BYTES`, and text fields.
pub struct Upload<const MAX_BYTES: usize> {
    pub file: Bytes,
    pub text_fields: HashMap<String, String>,
}

impl<S: Send + Sync, const MAX_BYTES: usize> FromRequest<S> for Upload<MAX_BYTES> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let convert_error = |error: MultipartError| match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ApiError::payload_too_large(MAX_BYTES),
            _ => ApiError::invalid_input(error.body_text(), Vec::new()),
        };
        let mut multipart = Multipart::from_request(request, state)
            .await
            .map_err(|rejection| ApiError::invalid_input(rejection.body_text(), Vec::new()))?;

        let mut file = None;
        let mut text_fields = HashMap::new();
        while let Some(field) = multipart.next_field().await.map_err(convert_error)? {
            match field.name().unwrap_or_default().to_owned() {
                name if name == "file" => file = Some(field.bytes().await.map_err(convert_error)?),
                name => {
                    text_fields.insert(name, field.text().await.map_err(convert_error)?);
                }
            }
        }
        let file = file.ok_or(FieldError::new("file", FieldErrorCode::Required))?;
        if file.len() > MAX_BYTES {
            return Err(ApiError::payload_too_large(MAX_BYTES));
        }
        Ok(Self { file, text_fields })
    }
}
