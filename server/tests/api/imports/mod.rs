mod customers;
mod file_formats;
mod limits;
mod parts;
mod progress;

use miftah_dev::api_client::ApiResponse;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::create_test_workshop;

/// Sends `file` as a dry run to a new workshop.
async fn preview_import(pool: PgPool, kind: &str, file: impl AsRef<[u8]>) -> ApiResponse {
    let owner = create_test_workshop(pool).await.owner;
    let path = format!("/imports/{kind}?dry_run=true");
    owner.upload_file(&path, &[], file.as_ref()).await
}

async fn list_row_error_codes(pool: PgPool, kind: &str, file: impl AsRef<[u8]>) -> Vec<Value> {
    let result = preview_import(pool, kind, file).await.expect_ok();
    let errors = result["row_errors"].as_array().unwrap().iter();
    errors.map(|error| error["code"].clone()).collect()
}
