use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

use crate::http::ApiError;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransferErrorCode {
    UnsupportedFile,
    UnsupportedEncoding,
    EmptyFile,
    TooManyRows,
    FileExpandsTooMuch,
    MissingColumns,
}

impl TransferErrorCode {
    pub fn build_error(self, message: impl Into<String>) -> ApiError {
        let status = match self {
            Self::UnsupportedFile | Self::UnsupportedEncoding => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::TooManyRows | Self::FileExpandsTooMuch => StatusCode::PAYLOAD_TOO_LARGE,
            Self::EmptyFile | Self::MissingColumns => StatusCode::UNPROCESSABLE_ENTITY,
        };
        ApiError::new(status, self, message)
    }
}
