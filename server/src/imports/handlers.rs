use axum::Json;

use super::MAX_FILE_BYTES;
use super::fields::ImportKind;
use super::models::{ImportOptions, ImportProgress, ImportResult, ImportUpload, ProgressQuery};
use super::progress::find_progress;
use super::service::run_import;
use crate::http::upload::Upload;
use crate::http::{ApiResult, RECEPTION, STOREKEEPER, Staff, ValidQuery};

#[utoipa::path(post, path = "/imports/customers", tag = "imports", params(ImportOptions),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "What was or would be created", body = ImportResult)))]
pub async fn import_customers(
    staff: Staff<RECEPTION>,
    ValidQuery(options): ValidQuery<ImportOptions>,
    upload: Upload<MAX_FILE_BYTES>,
) -> ApiResult<Json<ImportResult>> {
    run_import(&staff, ImportKind::Customers, upload.file, options).await
}

#[utoipa::path(post, path = "/imports/parts", tag = "imports", params(ImportOptions),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "What was or would be created", body = ImportResult)))]
pub async fn import_parts(
    staff: Staff<STOREKEEPER>,
    ValidQuery(options): ValidQuery<ImportOptions>,
    upload: Upload<MAX_FILE_BYTES>,
) -> ApiResult<Json<ImportResult>> {
    run_import(&staff, ImportKind::Parts, upload.file, options).await
}

#[utoipa::path(get, path = "/imports/progress", tag = "imports", params(ProgressQuery),
    responses((status = 200, description = "How many rows are processed", body = ImportProgress)))]
pub async fn get_import_progress(
    staff: Staff<{ RECEPTION | STOREKEEPER }>,
    ValidQuery(query): ValidQuery<ProgressQuery>,
) -> ApiResult<Json<ImportProgress>> {
    let pool = &staff.user.state.pool;
    let progress = find_progress(pool, staff.workshop.id, &query.progress_key).await?;
    Ok(Json(progress.unwrap_or_default()))
}
