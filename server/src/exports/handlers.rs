use axum::http::header;
use axum::response::{IntoResponse, Response};

use super::archive::stream_archive;
use super::catalogues::add_catalogue_sheet;
use super::models::{ExportDates, ExportLanguage, TemplateSelection};
use super::report::write_report;
use super::sheets::RecordSheet;
use super::workbook::WorkbookWriter;
use crate::audit::log_document_action;
use crate::http::{ACCOUNTANT, ApiResult, OWNER, RECEPTION, STOREKEEPER, Staff, ValidQuery};
use crate::reports::periods::Period;
use crate::reports::service::build_report;

const XLSX: &str = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

#[utoipa::path(get, path = "/exports/customers", tag = "exports", params(ExportLanguage),
    responses((status = 200, description = "Customers and vehicles", content_type = XLSX)))]
pub async fn export_customers(
    staff: Staff<RECEPTION>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
) -> ApiResult<Response> {
    export_sheet(&staff, language, RecordSheet::Customers).await
}

#[utoipa::path(get, path = "/exports/parts", tag = "exports", params(ExportLanguage),
    responses((status = 200, description = "Active parts and their stock", content_type = XLSX)))]
pub async fn export_parts(
    staff: Staff<STOREKEEPER>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
) -> ApiResult<Response> {
    export_sheet(&staff, language, RecordSheet::Parts).await
}

#[utoipa::path(get, path = "/exports/invoices", tag = "exports", params(ExportLanguage, ExportDates),
    responses((status = 200, description = "Invoices and credit notes", content_type = XLSX)))]
pub async fn export_invoices(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(dates): ValidQuery<ExportDates>,
) -> ApiResult<Response> {
    let range = dates.get_range(&staff)?;
    export_sheet(&staff, language, RecordSheet::Invoices(range)).await
}

#[utoipa::path(get, path = "/exports/payments", tag = "exports", params(ExportLanguage, ExportDates),
    responses((status = 200, description = "Payments, reversals and refunds", content_type = XLSX)))]
pub async fn export_payments(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(dates): ValidQuery<ExportDates>,
) -> ApiResult<Response> {
    let range = dates.get_range(&staff)?;
    export_sheet(&staff, language, RecordSheet::Payments(range)).await
}

#[utoipa::path(get, path = "/exports/report", tag = "exports", params(ExportLanguage, Period),
    responses((status = 200, description = "The period's report", content_type = XLSX)))]
pub async fn export_report(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(period): ValidQuery<Period>,
) -> ApiResult<Response> {
    let report = build_report(&staff.user.state.pool, &staff, period).await?;
    let mut writer = language.create_writer(&staff);
    write_report(report, &mut writer)?;
    build_workbook_response("report", writer).await
}

#[utoipa::path(get, path = "/exports/import-template", tag = "exports",
    params(ExportLanguage, TemplateSelection),
    responses((status = 200, description = "A sheet with the import's headers", content_type = XLSX)))]
pub async fn export_import_template(
    staff: Staff<{ RECEPTION | STOREKEEPER }>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(selection): ValidQuery<TemplateSelection>,
) -> ApiResult<Response> {
    let mut writer = language.create_writer(&staff);
    add_catalogue_sheet(&mut writer, selection.kind)?;
    build_workbook_response("template", writer).await
}

#[utoipa::path(get, path = "/exports/archive", tag = "exports", params(ExportLanguage),
    responses((status = 200, description = "All records, XML documents and photos",
        content_type = "application/zip")))]
pub async fn export_archive(
    staff: Staff<OWNER>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
) -> ApiResult<Response> {
    log_document_action(
        &mut *staff.acquire_connection().await?,
        &staff,
        "archive_exported",
        staff.workshop.id,
    )
    .await?;
    let writer = language.create_writer(&staff);
    let body = stream_archive(staff.user.state, staff.scope, writer).await?;
    Ok(build_attachment("workshop.zip", "application/zip", body))
}

async fn export_sheet<const ROLES: u8>(
    staff: &Staff<ROLES>,
    language: ExportLanguage,
    sheet: RecordSheet,
) -> ApiResult<Response> {
    let mut writer = language.create_writer(staff);
    sheet
        .write_records(&mut *staff.acquire_connection().await?, staff, &mut writer)
        .await?;
    build_workbook_response(sheet.get_file_stem(), writer).await
}

async fn build_workbook_response(file_stem: &str, writer: WorkbookWriter) -> ApiResult<Response> {
    let file = writer.build_file().await?;
    Ok(build_attachment(&format!("{file_stem}.xlsx"), XLSX, file))
}

fn build_attachment(file_name: &str, content_type: &str, body: impl IntoResponse) -> Response {
    let disposition = format!("attachment; filename=\"{file_name}\"");
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_DISPOSITION, &disposition),
    ];
    (headers, body).into_response()
}
