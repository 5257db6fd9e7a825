use axum::Json;
use axum::body::Bytes;

use super::MAX_FILE_BYTES;
use super::customers::{insert_customers, load_existing_records, plan_customers};
use super::errors::TransferErrorCode;
use super::fields::ImportKind;
use super::models::{ImportOptions, ImportResult, ImportUpload};
use super::parts::{insert_parts, load_existing_skus, plan_parts};
use super::table::Table;
use crate::http::upload::Upload;
use crate::http::{ApiResult, OWNER, RECEPTION, STOREKEEPER, Staff, ValidQuery, WriteTransaction};
use crate::infra::blocking::BlockingPool;
use crate::infra::changes::ChangeSubject;

static PARSING_POOL: BlockingPool = BlockingPool::new(1);
/// A file at the limits takes over 100 MB from parsing to commit, so one import runs at a time.
static IMPORT_SLOT: tokio::sync::Mutex<()> = tokio::sync::Mutex::const_new(());

#[utoipa::path(post, path = "/imports/customers", tag = "imports", params(ImportOptions),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "What was or would be created", body = ImportResult)))]
pub async fn import_customers(
    staff: Staff<RECEPTION>,
    ValidQuery(options): ValidQuery<ImportOptions>,
    upload: Upload<MAX_FILE_BYTES>,
) -> ApiResult<Json<ImportResult>> {
    let _slot = IMPORT_SLOT.lock().await;
    let is_dry_run = options.dry_run;
    let table = read_table(upload.file, ImportKind::Customers, options).await?;

    let mut transaction = begin_import(&staff).await?;
    let existing = load_existing_records(&mut transaction, staff.workshop.id).await?;
    let (workshop, is_owner) = (staff.workshop.clone(), staff.member.has_any_role(OWNER));
    let (plan, result) = PARSING_POOL
        .run(move || plan_customers(&table, &workshop, is_owner, existing))
        .await?;
    if is_dry_run {
        return Ok(Json(result));
    }
    insert_customers(&mut transaction, &staff, &plan).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Bulk), result)
        .await
}

#[utoipa::path(post, path = "/imports/parts", tag = "imports", params(ImportOptions),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "What was or would be created", body = ImportResult)))]
pub async fn import_parts(
    staff: Staff<STOREKEEPER>,
    ValidQuery(options): ValidQuery<ImportOptions>,
    upload: Upload<MAX_FILE_BYTES>,
) -> ApiResult<Json<ImportResult>> {
    let _slot = IMPORT_SLOT.lock().await;
    let is_dry_run = options.dry_run;
    let table = read_table(upload.file, ImportKind::Parts, options).await?;

    let mut transaction = begin_import(&staff).await?;
    let existing_skus = load_existing_skus(&mut transaction, staff.workshop.id).await?;
    let currency = staff.workshop.currency.clone();
    let (parts, result) = PARSING_POOL
        .run(move || plan_parts(&table, &currency, &existing_skus))
        .await?;
    if is_dry_run {
        return Ok(Json(result));
    }
    insert_parts(&mut transaction, &staff, &parts).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Bulk), result)
        .await
}

/// A dry run accepts missing columns, so that the user can map them.
async fn read_table(file: Bytes, kind: ImportKind, options: ImportOptions) -> ApiResult<Table> {
    let is_dry_run = options.dry_run;
    let table = PARSING_POOL
        .run(move || Table::read(&file, kind, &options))
        .await??;
    let missing_fields = table.list_missing_fields();
    if is_dry_run || missing_fields.is_empty() {
        return Ok(table);
    }
    Err(TransferErrorCode::MissingColumns
        .build_error(format!("no column holds {missing_fields:?}")))
}

/// The advisory lock makes a repeated import on another instance wait and then skip its rows.
async fn begin_import<const ROLES: u8>(staff: &Staff<ROLES>) -> ApiResult<WriteTransaction> {
    let mut transaction = staff.begin().await?;
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended('import ' || $1::uuid, 0))",
        staff.workshop.id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction)
}
