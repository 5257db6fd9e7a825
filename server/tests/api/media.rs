use image::ImageDecoder;
use image::codecs::jpeg::JpegDecoder;
use jiff::SignedDuration;
use miftah_server::infra::cleanup::delete_expired_records;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::check_in::create_test_order;
use crate::support::invoices::create_test_invoice;
use crate::support::media::{build_jpeg, upload_test_image};
use crate::support::work_orders::build_order_path;
use crate::support::{ApiClient, TestApp, TestWorkshop, create_test_workshop, get_id};

const METADATA_MARKER: &[u8] = b"GPS 24.7136N 46.6753E";

/// Returns a 40 x 20 JPEG whose EXIF block says "rotate 90 degrees" and holds `METADATA_MARKER`.
fn build_jpeg_with_exif() -> Vec<u8> {
    let orientation_tag =
        b"Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let payload = [orientation_tag, METADATA_MARKER].concat();
    let length = (payload.len() as u16 + 2).to_be_bytes();
    let jpeg = build_jpeg(40, 20);
    [&jpeg[..2], &[0xFF, 0xE1], &length, &payload, &jpeg[2..]].concat()
}

fn get_url(media: &Value) -> &str {
    media["url"].as_str().unwrap()
}

async fn upload_and_download(workshop: &TestWorkshop, file: &[u8], url_field: &str) -> Vec<u8> {
    let media = workshop
        .owner
        .upload_file("/media", &[], file)
        .await
        .expect_ok();
    workshop
        .app
        .anonymous
        .get(media[url_field].as_str().unwrap())
        .await
        .body
        .into()
}

fn read_dimensions(jpeg: Vec<u8>) -> (u32, u32) {
    JpegDecoder::new(std::io::Cursor::new(jpeg))
        .unwrap()
        .dimensions()
}

#[sqlx::test]
async fn upload_drops_metadata(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let stored = upload_and_download(&workshop, &build_jpeg_with_exif(), "url").await;

    assert!(
        !stored
            .windows(METADATA_MARKER.len())
            .any(|window| window == METADATA_MARKER)
    );
}

#[sqlx::test]
async fn upload_applies_exif_orientation(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let stored = upload_and_download(&workshop, &build_jpeg_with_exif(), "url").await;

    assert_eq!(read_dimensions(stored), (20, 40));
}

#[sqlx::test]
async fn thumbnail_fits_320_pixels(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let thumbnail = upload_and_download(&workshop, &build_jpeg(640, 480), "thumbnail_url").await;

    assert_eq!(read_dimensions(thumbnail), (320, 240));
}

#[sqlx::test]
async fn upload_rejects_svg(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .upload_file("/media", &[], b"<svg onload='x()'/>")
        .await;

    response.expect_error(415, "unsupported_media_type");
}

#[sqlx::test]
async fn upload_rejects_side_above_2560_pixels(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .upload_file("/media", &[], &build_jpeg(2561, 8))
        .await;

    response.expect_error(413, "image_too_large");
}

#[sqlx::test]
async fn upload_rejects_file_above_8_mebibytes(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;

    let response = workshop
        .owner
        .upload_file("/media", &[], &vec![0; 9 << 20])
        .await;

    assert_eq!(
        response.expect_error(413, "payload_too_large")["params"]["max_mib"],
        "8"
    );
}

#[sqlx::test]
async fn upload_rejects_file_past_workshop_quota(pool: PgPool) {
    let app = TestApp::with_settings(pool, |settings| settings.media_quota_bytes = 100);
    let workshop = TestWorkshop::create_saudi(&app).await;

    let response = workshop
        .owner
        .upload_file("/media", &[], &build_jpeg(16, 16))
        .await;

    response.expect_error(413, "media_quota_exceeded");
}

#[sqlx::test]
async fn upload_with_repeated_id_keeps_first_image(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let fields = [("id", &*Uuid::new_v4().to_string())];
    workshop
        .owner
        .upload_file("/media", &fields, &build_jpeg(16, 16))
        .await
        .expect_ok();

    let media = workshop
        .owner
        .upload_file("/media", &fields, &build_jpeg(8, 8))
        .await
        .expect_ok();

    assert_eq!(
        read_dimensions(workshop.owner.get(get_url(&media)).await.body.into()),
        (16, 16)
    );
}

#[sqlx::test]
async fn download_rejects_missing_signature(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let media = upload_test_image(&workshop.owner).await;

    let response = workshop.owner.get(media["path"].as_str().unwrap()).await;

    response.expect_error(403, "forbidden");
}

#[sqlx::test]
async fn download_rejects_expired_signature(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let media = upload_test_image(&workshop.owner).await;
    workshop
        .app
        .clock
        .advance_time(SignedDuration::from_hours(24));

    workshop
        .owner
        .get(get_url(&media))
        .await
        .expect_error(403, "forbidden");
}

#[sqlx::test]
async fn download_rejects_signature_of_another_image(pool: PgPool) {
    let workshop = create_test_workshop(pool).await;
    let signed = upload_test_image(&workshop.owner).await;
    let other = upload_test_image(&workshop.owner).await;

    let url = get_url(&signed).replace(&get_id(&signed), &get_id(&other));

    workshop.owner.get(url).await.expect_error(403, "forbidden");
}

/// Runs the cleanup 30 days later and counts the stored objects: two for each remaining image.
async fn count_objects_after_cleanup(app: &TestApp) -> usize {
    app.clock.advance_time(SignedDuration::from_hours(30 * 24));
    delete_expired_records(&app.state).await.unwrap();
    futures_util::StreamExt::count(app.stand_ins.media_store.list(None)).await
}

async fn upload_logo(client: &ApiClient) {
    let body = json!({ "logo_media_id": upload_test_image(client).await["id"] });
    client.patch("/workshop", body).await.expect_ok();
}

#[sqlx::test]
async fn cleanup_deletes_media_unattached_for_30_days(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    upload_test_image(&owner).await;

    assert_eq!(count_objects_after_cleanup(&app).await, 0);
}

#[sqlx::test]
async fn cleanup_keeps_order_photo(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    let path = build_order_path(&create_test_order(&owner).await, "/photos");
    let body = json!({ "media_id": upload_test_image(&owner).await["id"] });
    owner.post(path, body).await.expect_ok();

    assert_eq!(count_objects_after_cleanup(&app).await, 2);
}

#[sqlx::test]
async fn cleanup_keeps_current_logo_and_logo_of_issued_invoice(pool: PgPool) {
    let TestWorkshop { app, owner, .. } = create_test_workshop(pool).await;
    upload_logo(&owner).await;
    create_test_invoice(&owner).await;
    upload_logo(&owner).await;

    assert_eq!(count_objects_after_cleanup(&app).await, 4);
}
