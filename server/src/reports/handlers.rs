use axum::Json;

use super::documents::list_documents;
use super::models::{Report, ReportDocumentFilter, ReportDocumentPage};
use super::periods::Period;
use super::service::build_report;
use crate::http::{ACCOUNTANT, ApiResult, PageQuery, Staff, ValidQuery};

#[utoipa::path(get, path = "/reports", tag = "reports", params(Period),
    responses((status = 200, description = "The period's report", body = Report)))]
pub async fn get_report(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(period): ValidQuery<Period>,
) -> ApiResult<Json<Report>> {
    Ok(Json(
        build_report(&staff.user.state.pool, &staff, period).await?,
    ))
}

#[utoipa::path(get, path = "/reports/documents", tag = "reports",
    params(Period, ReportDocumentFilter, PageQuery),
    responses((status = 200, description = "The documents that add up to the period's revenue or tax",
        body = ReportDocumentPage)))]
pub async fn list_report_documents(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(period): ValidQuery<Period>,
    ValidQuery(filter): ValidQuery<ReportDocumentFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<ReportDocumentPage>> {
    let mut connection = staff.acquire_connection().await?;
    let documents = list_documents(&mut connection, &staff, period, filter.metric, &page).await?;
    Ok(Json(documents))
}
