//! Extractors that validate their input and reject it with the API's error body.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Path, Query, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::error::{ApiError, ApiResult, FieldError};
use super::error_codes::FieldErrorCode;

pub const MAX_JSON_BODY_BYTES: usize = 1024 * 1024;

pub struct ValidJson<T>(pub T);
pub struct ValidQuery<T>(pub T);
pub struct ValidPath<T>(pub T);

/// The JSON object `{}`.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
pub struct EmptyBody {}

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        let body = read_json_body(request).await?;
        let deserializer = &mut serde_json::Deserializer::from_slice(&body);
        let value: T = serde_path_to_error::deserialize(deserializer)
            .map_err(|error| convert_json_error(error.path(), error.inner()))?;
        value.validate()?;
        Ok(Self(value))
    }
}

impl<S: Send + Sync, T: DeserializeOwned + Validate> FromRequestParts<S> for ValidQuery<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let Query(value) = Query::<T>::try_from_uri(&parts.uri).map_err(reject_input)?;
        value.validate()?;
        Ok(Self(value))
    }
}

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for ValidPath<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let path = Path::from_request_parts(parts, state).await;
        path.map(|Path(value)| Self(value))
            .map_err(|_| ApiError::not_found("path"))
    }
}

pub(super) async fn read_json_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ApiError::payload_too_large(MAX_JSON_BODY_BYTES),
            _ => reject_input(rejection),
        })
}

/// Deserializes a PATCH field, so that an absent key is `None` and `null` is `Some(None)`.
/// Use it with `#[serde(default, deserialize_with = "deserialize_nullable")]`.
pub fn deserialize_nullable<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<T>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

fn reject_input(cause: impl Display) -> ApiError {
    ApiError::invalid_input(cause.to_string(), Vec::new())
}

fn convert_json_error(path: &serde_path_to_error::Path, error: &serde_json::Error) -> ApiError {
    if !error.is_data() {
        return reject_input(format!("request body is not valid JSON: {error}"));
    }
    let message = error.to_string();
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let segments = path
        .iter()
        .map(|segment| segment.to_string().replace(['[', ']'], ""));
    let field = segments
        .chain(missing_field.map(String::from))
        .collect::<Vec<_>>()
        .join(".");
    let code = match missing_field {
        Some(_) => FieldErrorCode::Required,
        None => FieldErrorCode::InvalidValue,
    };
    FieldError::new(field, code).into()
}
