//! The signature that a customer draws with their answer.

use std::io::Cursor;

use axum::Json;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use image::{ImageFormat, ImageReader};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ACCOUNTANT, ApiResult, OrNotFound, RECEPTION, Staff, ValidPath};

const DATA_URL_PREFIX: &str = "data:image/png;base64,";
const MAX_SIDE_PIXELS: u32 = 4096;

#[derive(Serialize, ToSchema)]
pub struct EstimateSignature {
    pub data_url: String,
}

/// Returns the PNG in `data_url`. The request body limit bounds its size.
pub fn decode_signature(data_url: &str) -> Result<Vec<u8>, FieldError> {
    let has_valid_header = |png: &Vec<u8>| {
        let dimensions =
            ImageReader::with_format(Cursor::new(png), ImageFormat::Png).into_dimensions();
        dimensions.is_ok_and(|(width, height)| width.max(height) <= MAX_SIDE_PIXELS)
    };
    data_url
        .strip_prefix(DATA_URL_PREFIX)
        .and_then(|base64| BASE64_STANDARD.decode(base64).ok())
        .filter(has_valid_header)
        .ok_or(FieldError::new("signature", FieldErrorCode::InvalidFormat))
}

#[utoipa::path(get, path = "/work-orders/{id}/estimates/{estimate_id}/signature", tag = "estimates",
    params(("id" = Uuid, Path), ("estimate_id" = Uuid, Path)),
    responses((status = 200, description = "The customer's signature", body = EstimateSignature)))]
pub async fn get_estimate_signature(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath((work_order_id, estimate_id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<EstimateSignature>> {
    let png = sqlx::query_scalar!(
        "SELECT signature_png FROM estimates
         WHERE workshop_id = $1 AND work_order_id = $2 AND id = $3",
        staff.workshop.id,
        work_order_id,
        estimate_id,
    )
    .fetch_optional(&staff.user.state.pool)
    .await?
    .flatten()
    .or_not_found("signature")?;
    let data_url = format!("{DATA_URL_PREFIX}{}", BASE64_STANDARD.encode(png));
    Ok(Json(EstimateSignature { data_url }))
}
