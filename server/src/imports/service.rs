//! Runs an import: reads the file, plans the new rows, and inserts them in one transaction.

use std::ops::Range;

use axum::Json;
use axum::body::Bytes;
use sqlx::PgConnection;
use tokio::sync::Mutex;

use super::customers::{PlannedRow, insert_customers, load_existing_records, plan_customers};
use super::errors::TransferErrorCode;
use super::fields::ImportKind;
use super::models::{ImportOptions, ImportProgress, ImportResult};
use super::parts::{PlannedPart, insert_parts, load_existing_skus, plan_parts};
use super::progress::record_progress;
use super::table::Table;
use crate::http::{ApiResult, OWNER, Staff};
use crate::infra::blocking::BlockingPool;
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

const BATCH_ROW_COUNT: usize = 1000;

static PARSING_POOL: BlockingPool = BlockingPool::new(1);
/// A file at the limits takes over 100 MB from parsing to commit, so one import runs at a time.
static IMPORT_SLOT: Mutex<()> = Mutex::const_new(());

/// The rows of a file that create a record.
enum Plan {
    Customers(Vec<PlannedRow>),
    Parts(Vec<PlannedPart>),
}

pub async fn run_import<const ROLES: u8>(
    staff: &Staff<ROLES>,
    kind: ImportKind,
    file: Bytes,
    options: ImportOptions,
) -> ApiResult<Json<ImportResult>> {
    let _slot = IMPORT_SLOT.lock().await;
    let table = read_table(file, kind, options.clone()).await?;

    let mut transaction = staff.begin().await?;
    lock_imports(&mut transaction, staff).await?;
    let (plan, result) = plan_rows(&mut transaction, staff, table).await?;
    if options.dry_run {
        return Ok(Json(result));
    }
    insert_plan(&mut transaction, staff, &plan, options.progress_key).await?;
    let change = staff.build_change(ChangeSubject::Bulk);
    transaction.commit(change, result).await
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
    let message = format!("no column holds {missing_fields:?}");
    Err(TransferErrorCode::MissingColumns.build_error(message))
}

/// Makes a repeated import on another instance wait, so that it finds the stored rows.
async fn lock_imports(connection: &mut PgConnection, scope: &WorkshopScope) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended('import ' || $1::uuid, 0))",
        scope.workshop.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn plan_rows<const ROLES: u8>(
    connection: &mut PgConnection,
    staff: &Staff<ROLES>,
    table: Table,
) -> ApiResult<(Plan, ImportResult)> {
    let workshop = staff.workshop.clone();
    match table.kind {
        ImportKind::Customers => {
            let existing = load_existing_records(connection, workshop.id).await?;
            let is_owner = staff.member.has_any_role(OWNER);
            let (rows, result) = PARSING_POOL
                .run(move || plan_customers(table, &workshop, is_owner, existing))
                .await?;
            Ok((Plan::Customers(rows), result))
        }
        ImportKind::Parts => {
            let existing_skus = load_existing_skus(connection, workshop.id).await?;
            let (parts, result) = PARSING_POOL
                .run(move || plan_parts(table, &workshop.currency, &existing_skus))
                .await?;
            Ok((Plan::Parts(parts), result))
        }
    }
}

async fn insert_plan<const ROLES: u8>(
    connection: &mut PgConnection,
    staff: &Staff<ROLES>,
    plan: &Plan,
    progress_key: Option<String>,
) -> ApiResult<()> {
    let total_row_count = plan.count_rows();
    for start in (0..total_row_count).step_by(BATCH_ROW_COUNT) {
        if start == BATCH_ROW_COUNT {
            plan.analyze_parent_table(connection).await?;
        }
        let end = total_row_count.min(start + BATCH_ROW_COUNT);
        plan.insert_rows(connection, staff, start..end).await?;
        if let Some(key) = &progress_key {
            let progress = ImportProgress {
                saved_row_count: end as i32,
                total_row_count: total_row_count as i32,
            };
            record_progress(&staff.user.state.pool, staff.workshop.id, key, progress).await?;
        }
    }
    Ok(())
}

impl Plan {
    fn count_rows(&self) -> usize {
        match self {
            Self::Customers(rows) => rows.len(),
            Self::Parts(parts) => parts.len(),
        }
    }

    async fn insert_rows(
        &self,
        connection: &mut PgConnection,
        scope: &WorkshopScope,
        range: Range<usize>,
    ) -> sqlx::Result<()> {
        match self {
            Self::Customers(rows) => insert_customers(connection, scope, &rows[range]).await,
            Self::Parts(parts) => insert_parts(connection, scope, &parts[range]).await,
        }
    }

    /// A foreign key check that was planned for a nearly empty table scans all of it for each row.
    async fn analyze_parent_table(&self, connection: &mut PgConnection) -> sqlx::Result<()> {
        let query = match self {
            Self::Customers(_) => sqlx::query!("ANALYZE customers (workshop_id, id)"),
            Self::Parts(_) => sqlx::query!("ANALYZE parts (workshop_id, id)"),
        };
        query.execute(connection).await?;
        Ok(())
    }
}
