use axum::Json;
use axum::response::Html;
use uuid::Uuid;

use super::models::{PayrollEntry, PayrollEntryUpdate, PayrollFilter, PayrollMonth, PayrollPage};
use super::{payslip, queries, service};
use crate::http::{
    ACCOUNTANT, ApiResult, EmptyBody, OWNER, PageQuery, Staff, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/payroll", tag = "payroll", params(PayrollFilter, PageQuery),
    responses((status = 200, description = "A month's entries by name", body = PayrollPage)))]
pub async fn list_payroll(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(filter): ValidQuery<PayrollFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PayrollPage>> {
    let mut connection = staff.acquire_connection().await?;
    let payroll = queries::list_payroll(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(payroll))
}

/// Adds the month's missing entries and leaves existing ones unchanged.
#[utoipa::path(post, path = "/payroll/generate", tag = "payroll", request_body = PayrollMonth,
    responses((status = 200, description = "The month's first page", body = PayrollPage)))]
pub async fn generate_payroll(
    staff: Staff<ACCOUNTANT>,
    ValidJson(body): ValidJson<PayrollMonth>,
) -> ApiResult<Json<PayrollPage>> {
    let mut transaction = staff.begin().await?;
    service::generate_entries(&mut transaction, &staff, &body.month).await?;
    commit_month(transaction, &staff, body.month).await
}

/// Marks every unpaid entry of the month paid.
#[utoipa::path(post, path = "/payroll/pay", tag = "payroll", request_body = PayrollMonth,
    responses((status = 200, description = "The month's first page", body = PayrollPage)))]
pub async fn pay_payroll(
    staff: Staff<ACCOUNTANT>,
    ValidJson(body): ValidJson<PayrollMonth>,
) -> ApiResult<Json<PayrollPage>> {
    let mut transaction = staff.begin().await?;
    service::pay_month(&mut transaction, &staff, &body.month).await?;
    commit_month(transaction, &staff, body.month).await
}

#[utoipa::path(get, path = "/payroll/{id}", tag = "payroll", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The entry", body = PayrollEntry)))]
pub async fn get_payroll_entry(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PayrollEntry>> {
    let mut connection = staff.acquire_connection().await?;
    let entry = queries::load_payroll_entry(&mut connection, &staff, id).await?;
    Ok(Json(entry))
}

#[utoipa::path(get, path = "/payroll/{id}/document", tag = "payroll", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The payslip as self-contained HTML", body = String,
        content_type = "text/html")))]
pub async fn get_payslip_document(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = staff.acquire_connection().await?;
    let state = &staff.user.state;
    let html = payslip::render_payslip_document(&mut connection, state, &staff, id).await?;
    Ok(Html(html))
}

#[utoipa::path(patch, path = "/payroll/{id}", tag = "payroll", params(("id" = Uuid, Path)),
    request_body = PayrollEntryUpdate,
    responses((status = 200, description = "The updated entry", body = PayrollEntry)))]
pub async fn update_payroll_entry(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<PayrollEntryUpdate>,
) -> ApiResult<Json<PayrollEntry>> {
    let mut transaction = staff.begin().await?;
    service::update_entry(&mut transaction, &staff, id, body).await?;
    commit_entry(transaction, &staff, id).await
}

#[utoipa::path(delete, path = "/payroll/{id}", tag = "payroll", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The unpaid entry is deleted", body = EmptyBody)))]
pub async fn delete_payroll_entry(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    service::delete_entry(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Expenses);
    transaction.commit(change, EmptyBody {}).await
}

#[utoipa::path(post, path = "/payroll/{id}/pay", tag = "payroll", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The paid, locked entry", body = PayrollEntry)))]
pub async fn pay_payroll_entry(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PayrollEntry>> {
    let mut transaction = staff.begin().await?;
    service::lock_unpaid_entry(&mut transaction, &staff, id).await?;
    service::set_entry_paid(&mut transaction, &staff, id, true).await?;
    commit_entry(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/payroll/{id}/reopen", tag = "payroll", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The entry, unpaid again", body = PayrollEntry)))]
pub async fn reopen_payroll_entry(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PayrollEntry>> {
    let mut transaction = staff.begin().await?;
    service::set_entry_paid(&mut transaction, &staff, id, false).await?;
    commit_entry(transaction, &staff, id).await
}

async fn commit_month(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    month: String,
) -> ApiResult<Json<PayrollPage>> {
    let filter = PayrollFilter {
        month: Some(month),
        unpaid: false,
    };
    let page = PageQuery::default();
    let payroll = queries::list_payroll(&mut transaction, scope, &filter, &page).await?;
    let change = scope.build_change(ChangeSubject::Expenses);
    transaction.commit(change, payroll).await
}

async fn commit_entry(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<PayrollEntry>> {
    let entry = queries::load_payroll_entry(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Expenses);
    transaction.commit(change, entry).await
}
