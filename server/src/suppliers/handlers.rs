use axum::Json;
use uuid::Uuid;

use super::models::{NewSupplier, Supplier, SupplierFilter, SupplierPage, SupplierUpdate};
use super::queries;
use crate::http::{
    ACCOUNTANT, ApiResult, PageQuery, STOREKEEPER, Staff, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/suppliers", tag = "suppliers", params(SupplierFilter, PageQuery),
    responses((status = 200, description = "Suppliers by name", body = SupplierPage)))]
pub async fn list_suppliers(
    staff: Staff<{ STOREKEEPER | ACCOUNTANT }>,
    ValidQuery(filter): ValidQuery<SupplierFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<SupplierPage>> {
    let mut connection = staff.acquire_connection().await?;
    let suppliers = queries::list_suppliers(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(suppliers))
}

/// An accountant may add a supplier too, in order to record its first bill.
#[utoipa::path(post, path = "/suppliers", tag = "suppliers", request_body = NewSupplier,
    responses((status = 200, description = "The new supplier", body = Supplier)))]
pub async fn create_supplier(
    staff: Staff<{ STOREKEEPER | ACCOUNTANT }>,
    ValidJson(body): ValidJson<NewSupplier>,
) -> ApiResult<Json<Supplier>> {
    let mut transaction = staff.begin().await?;
    let id = queries::insert_supplier(&mut transaction, &staff, &body).await?;
    commit_supplier(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/suppliers/{id}", tag = "suppliers", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The supplier", body = Supplier)))]
pub async fn get_supplier(
    staff: Staff<{ STOREKEEPER | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Supplier>> {
    let mut connection = staff.acquire_connection().await?;
    let supplier = queries::load_supplier(&mut connection, &staff, id).await?;
    Ok(Json(supplier))
}

#[utoipa::path(patch, path = "/suppliers/{id}", tag = "suppliers", params(("id" = Uuid, Path)),
    request_body = SupplierUpdate,
    responses((status = 200, description = "The updated supplier", body = Supplier)))]
pub async fn update_supplier(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<SupplierUpdate>,
) -> ApiResult<Json<Supplier>> {
    let mut transaction = staff.begin().await?;
    queries::update_supplier(&mut transaction, &staff, id, body).await?;
    commit_supplier(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/suppliers/{id}/archive", tag = "suppliers",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The archived supplier", body = Supplier)))]
pub async fn archive_supplier(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Supplier>> {
    let mut transaction = staff.begin().await?;
    queries::set_supplier_archived(&mut transaction, &staff, id, true).await?;
    commit_supplier(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/suppliers/{id}/restore", tag = "suppliers",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The supplier, active again", body = Supplier)))]
pub async fn restore_supplier(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Supplier>> {
    let mut transaction = staff.begin().await?;
    queries::set_supplier_archived(&mut transaction, &staff, id, false).await?;
    commit_supplier(transaction, &staff, id).await
}

async fn commit_supplier(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<Supplier>> {
    let supplier = queries::load_supplier(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Store);
    transaction.commit(change, supplier).await
}
