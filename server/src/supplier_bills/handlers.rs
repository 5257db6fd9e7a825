use axum::Json;
use uuid::Uuid;

use super::models::{
    SupplierBill, SupplierBillFilter, SupplierBillInput, SupplierBillPage, SupplierBillUpdate,
};
use super::{queries, service};
use crate::http::{
    ACCOUNTANT, ApiResult, EmptyBody, PageQuery, Staff, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/supplier-bills", tag = "supplier_bills",
    params(SupplierBillFilter, PageQuery),
    responses((status = 200, description = "Bills by due date", body = SupplierBillPage)))]
pub async fn list_supplier_bills(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(filter): ValidQuery<SupplierBillFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<SupplierBillPage>> {
    let mut connection = staff.acquire_connection().await?;
    let bills = queries::list_supplier_bills(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(bills))
}

#[utoipa::path(post, path = "/supplier-bills", tag = "supplier_bills",
    request_body = SupplierBillInput,
    responses((status = 200, description = "The new bill", body = SupplierBill)))]
pub async fn create_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidJson(body): ValidJson<SupplierBillInput>,
) -> ApiResult<Json<SupplierBill>> {
    let mut transaction = staff.begin().await?;
    let id = service::create_bill(&mut transaction, &staff, &body).await?;
    commit_bill(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/supplier-bills/{id}", tag = "supplier_bills",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The bill", body = SupplierBill)))]
pub async fn get_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierBill>> {
    let mut connection = staff.acquire_connection().await?;
    let bill = queries::load_supplier_bill(&mut connection, &staff, id).await?;
    Ok(Json(bill))
}

#[utoipa::path(patch, path = "/supplier-bills/{id}", tag = "supplier_bills",
    params(("id" = Uuid, Path)), request_body = SupplierBillUpdate,
    responses((status = 200, description = "The updated bill", body = SupplierBill)))]
pub async fn update_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<SupplierBillUpdate>,
) -> ApiResult<Json<SupplierBill>> {
    let mut transaction = staff.begin().await?;
    service::update_bill(&mut transaction, &staff, id, body).await?;
    commit_bill(transaction, &staff, id).await
}

#[utoipa::path(delete, path = "/supplier-bills/{id}", tag = "supplier_bills",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The unpaid bill is deleted", body = EmptyBody)))]
pub async fn delete_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    service::delete_bill(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Expenses);
    transaction.commit(change, EmptyBody {}).await
}

#[utoipa::path(post, path = "/supplier-bills/{id}/pay", tag = "supplier_bills",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The paid bill", body = SupplierBill)))]
pub async fn pay_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierBill>> {
    let mut transaction = staff.begin().await?;
    service::lock_unpaid_bill(&mut transaction, &staff, id).await?;
    service::set_bill_paid(&mut transaction, &staff, id, true).await?;
    commit_bill(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/supplier-bills/{id}/reopen", tag = "supplier_bills",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The bill, unpaid again", body = SupplierBill)))]
pub async fn reopen_supplier_bill(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierBill>> {
    let mut transaction = staff.begin().await?;
    service::set_bill_paid(&mut transaction, &staff, id, false).await?;
    commit_bill(transaction, &staff, id).await
}

async fn commit_bill(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<SupplierBill>> {
    let bill = queries::load_supplier_bill(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Expenses);
    transaction.commit(change, bill).await
}
