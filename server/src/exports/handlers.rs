use axum::http::header;
use axum::response::{IntoResponse, Response};
use jiff_sqlx::Date;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::archive::stream_archive;
use super::billing::{write_invoices, write_payments};
use super::catalogues::{add_catalogue_sheet, write_customers, write_parts};
use super::report::write_report;
use super::workbook::WorkbookWriter;
use crate::accounts::enums::Locale;
use crate::audit::log_document_action;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::validation::validate_date;
use crate::http::{ACCOUNTANT, ApiResult, OWNER, RECEPTION, STOREKEEPER, Staff, ValidQuery};
use crate::imports::fields::ImportKind;
use crate::reports::periods::Period;
use crate::reports::service::build_report;
use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

const XLSX: &str = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportLanguage {
    /// The language of the headers. The default is the workshop's.
    locale: Option<Locale>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportDates {
    /// The first date. Without `from` and `to`, every record is exported.
    #[validate(custom(function = "validate_date"))]
    from: Option<Date>,
    #[validate(custom(function = "validate_date"))]
    to: Option<Date>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TemplateSelection {
    #[param(inline)]
    kind: ImportKind,
}

impl ExportLanguage {
    fn get_locale(&self, scope: &WorkshopScope) -> Locale {
        self.locale.unwrap_or(scope.workshop.locale)
    }

    fn create_writer(&self, scope: &WorkshopScope) -> WorkbookWriter {
        WorkbookWriter::new(self.get_locale(scope), &scope.workshop.currency)
    }
}

impl ExportDates {
    fn get_range(&self, scope: &WorkshopScope) -> ApiResult<Option<TimeRange>> {
        match (self.from, self.to) {
            (Some(from), Some(to)) => scope.workshop.calendar.get_range(from, to).map(Some),
            (Some(_), None) => Err(FieldError::new("to", FieldErrorCode::Required).into()),
            (None, Some(_)) => Err(FieldError::new("from", FieldErrorCode::Required).into()),
            (None, None) => Ok(None),
        }
    }
}

#[utoipa::path(get, path = "/exports/customers", tag = "exports", params(ExportLanguage),
    responses((status = 200, description = "Customers and vehicles", content_type = XLSX)))]
pub async fn export_customers(
    staff: Staff<RECEPTION>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
) -> ApiResult<Response> {
    let mut writer = language.create_writer(&staff);
    write_customers(&mut *staff.acquire_connection().await?, &staff, &mut writer).await?;
    build_workbook_response("customers", writer).await
}

#[utoipa::path(get, path = "/exports/parts", tag = "exports", params(ExportLanguage),
    responses((status = 200, description = "Active parts and their stock", content_type = XLSX)))]
pub async fn export_parts(
    staff: Staff<STOREKEEPER>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
) -> ApiResult<Response> {
    let mut writer = language.create_writer(&staff);
    write_parts(&mut *staff.acquire_connection().await?, &staff, &mut writer).await?;
    build_workbook_response("parts", writer).await
}

#[utoipa::path(get, path = "/exports/invoices", tag = "exports", params(ExportLanguage, ExportDates),
    responses((status = 200, description = "Invoices and credit notes", content_type = XLSX)))]
pub async fn export_invoices(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(dates): ValidQuery<ExportDates>,
) -> ApiResult<Response> {
    let range = dates.get_range(&staff)?;
    let mut writer = language.create_writer(&staff);
    write_invoices(
        &mut *staff.acquire_connection().await?,
        &staff,
        range,
        &mut writer,
    )
    .await?;
    build_workbook_response("invoices", writer).await
}

#[utoipa::path(get, path = "/exports/payments", tag = "exports", params(ExportLanguage, ExportDates),
    responses((status = 200, description = "Payments, reversals and refunds", content_type = XLSX)))]
pub async fn export_payments(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(language): ValidQuery<ExportLanguage>,
    ValidQuery(dates): ValidQuery<ExportDates>,
) -> ApiResult<Response> {
    let range = dates.get_range(&staff)?;
    let mut writer = language.create_writer(&staff);
    write_payments(
        &mut *staff.acquire_connection().await?,
        &staff,
        range,
        &mut writer,
    )
    .await?;
    build_workbook_response("payments", writer).await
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
    let locale = language.get_locale(&staff);
    let body = stream_archive(staff.user.state, staff.scope, locale).await?;
    Ok(build_attachment("workshop.zip", "application/zip", body))
}

async fn build_workbook_response(name: &str, writer: WorkbookWriter) -> ApiResult<Response> {
    Ok(build_attachment(
        &format!("{name}.xlsx"),
        XLSX,
        writer.build_file().await?,
    ))
}

fn build_attachment(file_name: &str, content_type: &str, body: impl IntoResponse) -> Response {
    let disposition = format!("attachment; filename=\"{file_name}\"");
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_DISPOSITION, &disposition),
    ];
    (headers, body).into_response()
}
