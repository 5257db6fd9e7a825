use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use serde_json::Value;

use super::ApiClient;

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    let image = RgbImage::from_pixel(width, height, Rgb([200, 23, 14]));
    image.write_to(&mut output, ImageFormat::Jpeg).unwrap();
    output.into_inner()
}

pub async fn upload_test_image(client: &ApiClient) -> Value {
    client
        .upload_file("/media", &[], &build_jpeg(16, 16))
        .await
        .expect_ok()
}
