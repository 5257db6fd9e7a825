use std::collections::BTreeMap;
use std::fmt::Display;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use super::error_codes::{CommonErrorCode, ErrorCode, FieldErrorCode};

pub type ApiResult<T> = Result<T, ApiError>;

const DATA_EXCEPTION_CLASS: &str = "22";
/// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CLASSES: [&str; 3] = ["08", "53", "57"];

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// A technical description for logs. The app shows its own translation of `code`.
    pub message: String,
    pub params: BTreeMap<String, String>,
    pub field_errors: Vec<FieldError>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// A dotted path into the request, such as `lines.0.qty`.
    pub field: String,
    pub code: FieldErrorCode,
    pub params: BTreeMap<String, String>,
}

/// Ends a handler early.
#[derive(Debug)]
pub enum ApiError {
    Refusal(StatusCode, Box<ErrorBody>),
    /// The stored JSON response of an earlier request with the same `Idempotency-Key`.
    Replay(Vec<u8>),
}

impl FieldError {
    pub fn new(field: impl Into<String>, code: FieldErrorCode) -> Self {
        Self {
            field: field.into(),
            code,
            params: BTreeMap::new(),
        }
    }

    pub fn with_param(mut self, name: &str, value: impl Display) -> Self {
        self.params.insert(name.into(), value.to_string());
        self
    }
}

impl ApiError {
    pub fn new(status: StatusCode, code: impl Into<ErrorCode>, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code: code.into(),
            message: message.into(),
            params: BTreeMap::new(),
            field_errors: Vec::new(),
        };
        Self::Refusal(status, Box::new(body))
    }

    pub fn unauthorized(message: impl Into<String>) -> Self {
        Self::new(
            StatusCode::UNAUTHORIZED,
            CommonErrorCode::Unauthorized,
            message,
        )
    }

    pub fn forbidden(message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, CommonErrorCode::Forbidden, message)
    }

    pub fn not_found(resource: &str) -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            CommonErrorCode::NotFound,
            format!("{resource} not found"),
        )
    }

    /// A business rule refuses the request.
    pub fn conflict(code: impl Into<ErrorCode>, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn invalid_input(message: impl Into<String>, field_errors: Vec<FieldError>) -> Self {
        let body = ErrorBody {
            code: CommonErrorCode::ValidationFailed.into(),
            message: message.into(),
            params: BTreeMap::new(),
            field_errors,
        };
        Self::Refusal(StatusCode::UNPROCESSABLE_ENTITY, Box::new(body))
    }

    pub fn payload_too_large(max_bytes: usize) -> Self {
        let message = format!("request body exceeds {max_bytes} bytes");
        Self::new(
            StatusCode::PAYLOAD_TOO_LARGE,
            CommonErrorCode::PayloadTooLarge,
            message,
        )
        .with_param("max_mib", max_bytes / (1024 * 1024))
    }

    /// Logs `cause` and hides it from the client.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "request failed");
        let status = StatusCode::INTERNAL_SERVER_ERROR;
        Self::new(
            status,
            CommonErrorCode::InternalError,
            "internal server error",
        )
    }

    /// Logs `cause`, a failure of a dependency that a retry may get past.
    pub fn unavailable(cause: impl Display) -> Self {
        tracing::error!(%cause, "dependency unavailable");
        let status = StatusCode::SERVICE_UNAVAILABLE;
        Self::new(
            status,
            CommonErrorCode::ServiceUnavailable,
            "service temporarily unavailable",
        )
    }

    /// Adds a value that the app's translation of the code interpolates.
    pub fn with_param(mut self, name: &str, value: impl Display) -> Self {
        if let Self::Refusal(_, body) = &mut self {
            body.params.insert(name.into(), value.to_string());
        }
        self
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        match self {
            Self::Refusal(status, body) => {
                let retry_after = body.params.get("retry_after_seconds").cloned();
                let headers = retry_after.map(|seconds| [(header::RETRY_AFTER, seconds)]);
                (status, headers, Json(body)).into_response()
            }
            Self::Replay(body) => {
                ([(header::CONTENT_TYPE, "application/json")], body).into_response()
            }
        }
    }
}

impl From<FieldError> for ApiError {
    fn from(error: FieldError) -> Self {
        Self::invalid_input(
            format!("{} is invalid: {:?}", error.field, error.code),
            vec![error],
        )
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code());
        let is_in_class = |class| {
            sql_state
                .as_ref()
                .is_some_and(|code| code.starts_with(class))
        };
        if UNAVAILABLE_CLASSES.into_iter().any(is_in_class) {
            return Self::unavailable(&error);
        }
        if is_in_class(DATA_EXCEPTION_CLASS) {
            return Self::invalid_input("a value is outside the range of its column", Vec::new());
        }
        match error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => Self::unavailable(error),
            _ => Self::internal(error),
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(format!("{error:#}"))
    }
}

impl From<askama::Error> for ApiError {
    fn from(error: askama::Error) -> Self {
        Self::internal(error)
    }
}

pub trait OrNotFound<T> {
    /// Turns a missing row into a 404 that names `resource`.
    fn or_not_found(self, resource: &str) -> ApiResult<T>;
}

impl<T> OrNotFound<T> for Option<T> {
    fn or_not_found(self, resource: &str) -> ApiResult<T> {
        self.ok_or_else(|| ApiError::not_found(resource))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[sqlx::test(migrations = false)]
    async fn terminated_connection_is_service_unavailable(pool: sqlx::PgPool) {
        let statement = sqlx::query("SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(5)");
        let error = statement.execute(&pool).await.unwrap_err();

        let response = ApiError::from(error).into_response();

        assert_eq!(response.status(), StatusCode::SERVICE_UNAVAILABLE);
    }
}
