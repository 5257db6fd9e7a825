//! Decodes an upload and encodes it again, which drops its metadata, such as a GPS position.

use std::io::Cursor;

use axum::http::StatusCode;
use image::codecs::jpeg::JpegEncoder;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits,
};

use crate::http::error_codes::CommonErrorCode;
use crate::http::{ApiError, ApiResult};

const MAX_SIDE_PIXELS: u32 = 2560;
const THUMBNAIL_SIDE_PIXELS: u32 = 320;
const JPEG_QUALITY: u8 = 82;

pub struct ProcessedImage {
    pub content_type: &'static str,
    pub full_size: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Gives PNG for an image with an alpha channel, such as a logo, and JPEG otherwise.
pub fn process_image(upload: &[u8]) -> ApiResult<ProcessedImage> {
    let image = decode_image(upload).map_err(convert_decoding_error)?;
    let format = if image.color().has_alpha() {
        ImageFormat::Png
    } else {
        ImageFormat::Jpeg
    };
    let thumbnail = image.thumbnail(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS);
    Ok(ProcessedImage {
        content_type: format.to_mime_type(),
        thumbnail: encode_image(thumbnail, format).map_err(ApiError::internal)?,
        full_size: encode_image(image, format).map_err(ApiError::internal)?,
    })
}

fn decode_image(upload: &[u8]) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SIDE_PIXELS);
    let mut reader = ImageReader::new(Cursor::new(upload)).with_guessed_format()?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

fn encode_image(image: DynamicImage, format: ImageFormat) -> ImageResult<Vec<u8>> {
    let mut output = Cursor::new(Vec::new());
    match format {
        ImageFormat::Jpeg => image
            .into_rgb8()
            .write_with_encoder(JpegEncoder::new_with_quality(&mut output, JPEG_QUALITY))?,
        _ => image.write_to(&mut output, format)?,
    }
    Ok(output.into_inner())
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    if let ImageError::Limits(_) = error {
        let message = format!("image exceeds {MAX_SIDE_PIXELS} pixels on a side");
        return ApiError::new(
            StatusCode::PAYLOAD_TOO_LARGE,
            CommonErrorCode::ImageTooLarge,
            message,
        )
        .with_param("max_pixels", MAX_SIDE_PIXELS);
    }
    ApiError::new(
        StatusCode::UNSUPPORTED_MEDIA_TYPE,
        CommonErrorCode::UnsupportedMediaType,
        format!("file is not a JPEG, PNG or WebP image: {error}"),
    )
}
