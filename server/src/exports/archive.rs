//! Streams everything that a workshop has as one ZIP file, from one database snapshot.

use std::io;
use std::time::Duration;

use anyhow::anyhow;
use async_zip::tokio::write::ZipFileWriter;
use async_zip::{Compression, ZipEntryBuilder};
use axum::body::Body;
use futures_util::{AsyncWriteExt, StreamExt, TryStreamExt, stream};
use sqlx::{AssertSqlSafe, PgConnection};
use tokio::io::DuplexStream;
use tokio::sync::Semaphore;
use tokio_util::io::ReaderStream;

use super::sheets::RecordSheet;
use super::workbook::WorkbookWriter;
use crate::http::{ApiError, ApiResult};
use crate::media::storage::{MediaLocation, MediaVariant};
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

const BUFFER_BYTES: usize = 64 * 1024;
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(2 * 60 * 60);
const TABLES: &str = "appointments audit_log checklist_items customers damage_marks estimate_lines
    estimates inspection_items invoices memberships part_requests parts payments payroll_entries
    photos service_package_lines service_packages stock_movements supplier_bills
    supplier_order_lines supplier_orders suppliers tasks vehicles work_order_events
    work_order_notes work_orders";
/// Credentials, derived search columns, and the XML, which has files of its own.
const OMITTED_COLUMNS: &str =
    "{token,link_code,code,search_text,contact_search_text,vehicle_search_text,xml}";

/// A download holds a database connection for as long as it takes.
static DOWNLOAD_SLOTS: Semaphore = Semaphore::const_new(2);

type Archive = ZipFileWriter<DuplexStream>;

pub async fn stream_archive(
    state: AppState,
    scope: WorkshopScope,
    workbook: WorkbookWriter,
) -> ApiResult<Body> {
    let slot = DOWNLOAD_SLOTS
        .acquire()
        .await
        .map_err(ApiError::unavailable)?;
    let (reader, writer) = tokio::io::duplex(BUFFER_BYTES);
    let task = tokio::spawn(tokio::time::timeout(DOWNLOAD_TIMEOUT, async move {
        let _slot = slot;
        write_archive(&state, &scope, workbook, ZipFileWriter::with_tokio(writer)).await
    }));
    // Ending the body with an error tells the client that the file is incomplete.
    let failure = stream::once(task).filter_map(async |outcome| match outcome {
        Ok(Ok(Ok(()))) => None,
        outcome => {
            tracing::error!(?outcome, "cannot write the archive");
            Some(Err(io::Error::other("archive is incomplete")))
        }
    });
    Ok(Body::from_stream(ReaderStream::new(reader).chain(failure)))
}

async fn write_archive(
    state: &AppState,
    scope: &WorkshopScope,
    workbook: WorkbookWriter,
    mut archive: Archive,
) -> anyhow::Result<()> {
    let mut transaction = state
        .pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let workbook_file = build_workbook_file(&mut transaction, scope, workbook)
        .await
        .map_err(|error| anyhow!("{error:?}"))?;
    let entry = build_entry("workshop.xlsx", Compression::Stored);
    archive.write_entry_whole(entry, &workbook_file).await?;

    let staff = "(SELECT u.id, u.display_name, m.workshop_id FROM users u JOIN memberships m ON m.user_id = u.id)";
    let workshops = "(SELECT *, id AS workshop_id FROM workshops)";
    let tables = TABLES.split_whitespace().map(|table| (table, table));
    for (name, source) in tables.chain([("users", staff), ("workshops", workshops)]) {
        write_table(&mut transaction, scope, &mut archive, name, source).await?;
    }
    write_xml_documents(&mut transaction, scope, &mut archive).await?;
    write_media(&mut transaction, state, scope, &mut archive).await?;
    archive.close().await?;
    Ok(())
}

fn build_entry(path: &str, compression: Compression) -> ZipEntryBuilder {
    ZipEntryBuilder::new(path.into(), compression)
}

async fn build_workbook_file(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    mut workbook: WorkbookWriter,
) -> ApiResult<Vec<u8>> {
    for sheet in RecordSheet::ALL {
        sheet
            .write_records(connection, scope, &mut workbook)
            .await?;
    }
    workbook.build_file().await
}

/// Writes one JSON object per line. `source` is a constant table name or subquery.
async fn write_table(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    archive: &mut Archive,
    name: &str,
    source: &'static str,
) -> anyhow::Result<()> {
    let sql = format!(
        "SELECT (to_jsonb(r) - '{OMITTED_COLUMNS}'::text[])::text || E'\\n' FROM {source} r WHERE workshop_id = $1"
    );
    let mut lines = sqlx::query_scalar::<_, String>(AssertSqlSafe(sql))
        .bind(scope.workshop.id)
        .fetch(connection);
    let entry = build_entry(&format!("records/{name}.jsonl"), Compression::Deflate);
    let mut entry = archive.write_entry_stream(entry).await?;
    while let Some(line) = lines.try_next().await? {
        entry.write_all(line.as_bytes()).await?;
    }
    Ok(entry.close().await?)
}

async fn write_xml_documents(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    archive: &mut Archive,
) -> anyhow::Result<()> {
    let mut documents = sqlx::query!(
        r#"SELECT number, xml AS "xml!" FROM invoices
           WHERE workshop_id = $1 AND xml IS NOT NULL ORDER BY sequence_number"#,
        scope.workshop.id,
    )
    .fetch(connection);
    while let Some(document) = documents.try_next().await? {
        let path = format!("xml/{}.xml", document.number);
        let entry = build_entry(&path, Compression::Deflate);
        archive
            .write_entry_whole(entry, document.xml.as_bytes())
            .await?;
    }
    Ok(())
}

async fn write_media(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    archive: &mut Archive,
) -> anyhow::Result<()> {
    let workshop_id = scope.workshop.id;
    let mut rows = sqlx::query!(
        "SELECT id, content_type FROM media WHERE workshop_id = $1",
        workshop_id
    )
    .fetch(connection);
    while let Some(media) = rows.try_next().await? {
        let location = MediaLocation {
            workshop_id,
            id: media.id,
        };
        let bytes = location
            .read_object(&*state.services.media_store, MediaVariant::FullSize)
            .await?;
        let extension = media.content_type.trim_start_matches("image/");
        let path = format!("media/{}.{extension}", media.id);
        let entry = build_entry(&path, Compression::Stored);
        archive.write_entry_whole(entry, &bytes).await?;
    }
    Ok(())
}
