use std::collections::HashMap;

use axum::body::{Bytes, HttpBody};
use axum::extract::multipart::MultipartError;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use tokio::sync::{Semaphore, SemaphorePermit};

use super::error::{ApiError, ApiResult, FieldError};
use super::error_codes::FieldErrorCode;

/// Room for the boundaries and text fields, to add to a route's `DefaultBodyLimit`.
pub const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

const MAX_BUFFERED_BYTES: usize = 32 * 1024 * 1024;
/// One permit per buffered byte. An upload that does not fit waits before its body is read.
static BUFFER_BUDGET: Semaphore = Semaphore::const_new(MAX_BUFFERED_BYTES);

/// Extractor for a multipart body with a `file` part of at most `MAX_BYTES`, and text fields.
pub struct Upload<const MAX_BYTES: usize> {
    pub file: Bytes,
    pub text_fields: HashMap<String, String>,
    _buffer_permit: SemaphorePermit<'static>,
}

impl<S: Send + Sync, const MAX_BYTES: usize> FromRequest<S> for Upload<MAX_BYTES> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let content_length = request.body().size_hint().upper().unwrap_or(u64::MAX);
        let buffer_permit = BUFFER_BUDGET
            .acquire_many(content_length.min(MAX_BYTES as u64) as u32)
            .await
            .map_err(ApiError::internal)?;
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
        Ok(Self {
            file,
            text_fields,
            _buffer_permit: buffer_permit,
        })
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    const FILE_BYTES: usize = MAX_BUFFERED_BYTES / 2 + 1;

    async fn extract_upload() -> Upload<FILE_BYTES> {
        let file = "x".repeat(FILE_BYTES);
        let body =
            format!("--b\r\nContent-Disposition: form-data; name=file\r\n\r\n{file}\r\n--b--\r\n");
        let mut request = Request::builder()
            .header("content-type", "multipart/form-data; boundary=b")
            .body(body.into())
            .unwrap();
        axum::extract::DefaultBodyLimit::disable().apply(&mut request);
        Upload::from_request(request, &()).await.unwrap()
    }

    #[tokio::test]
    async fn upload_past_buffer_budget_waits_for_earlier_upload() {
        let first_upload = extract_upload().await;
        let mut second_upload = Box::pin(extract_upload());
        assert!(second_upload.as_mut().now_or_never().is_none());

        drop(first_upload);

        assert_eq!(second_upload.await.file.len(), FILE_BYTES);
    }
}
