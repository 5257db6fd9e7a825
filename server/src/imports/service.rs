//! Runs an import in one transaction. A blocking thread plans each batch of rows while the
//! database inserts the one before.

use axum::Json;
use axum::body::Bytes;
use sqlx::PgConnection;
use tokio::sync::{Mutex, mpsc};
use tokio::task::JoinHandle;

use super::customers::{PlannedRow, insert_customers, load_existing_records, plan_customers};
use super::errors::TransferErrorCode;
use super::fields::ImportKind;
use super::models::{ImportOptions, ImportProgress, ImportResult};
use super::parts::{PlannedPart, insert_parts, load_existing_skus, plan_parts};
use super::progress::record_progress;
use super::table::{BATCH_ROW_COUNT, Table};
use crate::http::{ApiError, ApiResult, OWNER, Staff};
use crate::infra::blocking::BlockingPool;
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

const MAX_QUEUED_BATCH_COUNT: usize = 2;

static PARSING_POOL: BlockingPool = BlockingPool::new(1);
/// A file at the limits takes about 100 MB from parsing to commit, so one import runs at a time.
static IMPORT_SLOT: Mutex<()> = Mutex::const_new(());

/// The new records of `BATCH_ROW_COUNT` rows.
enum Batch {
    Customers(Vec<PlannedRow>),
    Parts(Vec<PlannedPart>),
}

struct Planning {
    total_row_count: usize,
    batches: mpsc::Receiver<Batch>,
    task: JoinHandle<ApiResult<ImportResult>>,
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
    let mut planning = start_planning(&mut transaction, staff, table).await?;
    if options.dry_run {
        return Ok(Json(planning.wait_for_result().await?));
    }
    insert_batches(&mut transaction, staff, &mut planning, options.progress_key).await?;
    let result = planning.wait_for_result().await?;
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

async fn start_planning<const ROLES: u8>(
    connection: &mut PgConnection,
    staff: &Staff<ROLES>,
    table: Table,
) -> ApiResult<Planning> {
    let total_row_count = table.count_rows();
    let workshop = staff.workshop.clone();
    let (sender, batches) = mpsc::channel(MAX_QUEUED_BATCH_COUNT);
    // The channel is closed in a dry run, and after a failed insert.
    let send_batch = move |batch| drop(sender.blocking_send(batch));
    let task = match table.kind {
        ImportKind::Customers => {
            let existing = load_existing_records(connection, workshop.id).await?;
            let is_owner = staff.member.has_any_role(OWNER);
            tokio::spawn(PARSING_POOL.run(move || {
                let send_rows = |rows| send_batch(Batch::Customers(rows));
                plan_customers(table, &workshop, is_owner, existing, send_rows)
            }))
        }
        ImportKind::Parts => {
            let existing_skus = load_existing_skus(connection, workshop.id).await?;
            tokio::spawn(PARSING_POOL.run(move || {
                let send_parts = |parts| send_batch(Batch::Parts(parts));
                plan_parts(table, &workshop.currency, &existing_skus, send_parts)
            }))
        }
    };
    Ok(Planning {
        total_row_count,
        batches,
        task,
    })
}

async fn insert_batches<const ROLES: u8>(
    connection: &mut PgConnection,
    staff: &Staff<ROLES>,
    planning: &mut Planning,
    progress_key: Option<String>,
) -> ApiResult<()> {
    let mut processed_row_count = 0;
    while let Some(batch) = planning.batches.recv().await {
        if processed_row_count == BATCH_ROW_COUNT {
            batch.analyze_parent_table(connection).await?;
        }
        batch.insert_records(connection, staff).await?;
        processed_row_count += BATCH_ROW_COUNT;
        if let Some(key) = &progress_key {
            let progress = ImportProgress {
                processed_row_count: processed_row_count.min(planning.total_row_count) as i32,
                total_row_count: planning.total_row_count as i32,
            };
            record_progress(&staff.user.state.pool, staff.workshop.id, key, progress).await?;
        }
    }
    Ok(())
}

impl Planning {
    /// Discards the batches that were not received.
    async fn wait_for_result(mut self) -> ApiResult<ImportResult> {
        self.batches.close();
        self.task.await.map_err(ApiError::internal)?
    }
}

impl Batch {
    async fn insert_records(
        &self,
        connection: &mut PgConnection,
        scope: &WorkshopScope,
    ) -> sqlx::Result<()> {
        match self {
            Self::Customers(rows) => insert_customers(connection, scope, rows).await,
            Self::Parts(parts) => insert_parts(connection, scope, parts).await,
        }
    }

    /// A foreign key check that was planned for a nearly empty table can read the whole workshop
    /// for each row. New statistics replace that plan.
    async fn analyze_parent_table(&self, connection: &mut PgConnection) -> sqlx::Result<()> {
        let query = match self {
            Self::Customers(_) => sqlx::query!("ANALYZE customers (workshop_id, id)"),
            Self::Parts(_) => sqlx::query!("ANALYZE parts (workshop_id, id)"),
        };
        query.execute(connection).await?;
        Ok(())
    }
}
