use axum::Json;
use uuid::Uuid;

use super::models::{
    ReorderQuery, ReorderSuggestion, SupplierOrderDetail, SupplierOrderDraft, SupplierOrderFilter,
    SupplierOrderPage, SupplierOrderUpdate, SupplierReceipt,
};
use super::{queries, receipts, service, suggestions};
use crate::http::{
    ACCOUNTANT, ApiResult, PageQuery, STOREKEEPER, Staff, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/supplier-orders", tag = "supplier_orders",
    params(SupplierOrderFilter, PageQuery),
    responses((status = 200, description = "Orders, newest first", body = SupplierOrderPage)))]
pub async fn list_supplier_orders(
    staff: Staff<{ STOREKEEPER | ACCOUNTANT }>,
    ValidQuery(filter): ValidQuery<SupplierOrderFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<SupplierOrderPage>> {
    let mut connection = staff.acquire_connection().await?;
    let orders = queries::list_supplier_orders(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(orders))
}

#[utoipa::path(post, path = "/supplier-orders", tag = "supplier_orders",
    request_body = SupplierOrderDraft,
    responses((status = 200, description = "The new draft", body = SupplierOrderDetail)))]
pub async fn create_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidJson(body): ValidJson<SupplierOrderDraft>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    let id = service::create_draft(&mut transaction, &staff, &body).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/supplier-orders/{id}", tag = "supplier_orders",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The order", body = SupplierOrderDetail)))]
pub async fn get_supplier_order(
    staff: Staff<{ STOREKEEPER | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut connection = staff.acquire_connection().await?;
    let order = queries::load_supplier_order(&mut connection, &staff, id).await?;
    Ok(Json(order))
}

#[utoipa::path(patch, path = "/supplier-orders/{id}", tag = "supplier_orders",
    params(("id" = Uuid, Path)), request_body = SupplierOrderUpdate,
    responses((status = 200, description = "The updated draft", body = SupplierOrderDetail)))]
pub async fn update_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<SupplierOrderUpdate>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    service::update_draft(&mut transaction, &staff, id, &body).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/supplier-orders/{id}/submit", tag = "supplier_orders",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The submitted order", body = SupplierOrderDetail)))]
pub async fn submit_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    service::submit_order(&mut transaction, &staff, id).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/supplier-orders/{id}/receive", tag = "supplier_orders",
    params(("id" = Uuid, Path)), request_body = SupplierReceipt,
    responses((status = 200, description = "The order with its receipts", body = SupplierOrderDetail)))]
pub async fn receive_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<SupplierReceipt>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    receipts::receive_order(&mut transaction, &staff, id, &body).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/supplier-orders/{id}/close", tag = "supplier_orders",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The order, closed short", body = SupplierOrderDetail)))]
pub async fn close_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    service::close_order_short(&mut transaction, &staff, id).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/supplier-orders/{id}/cancel", tag = "supplier_orders",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The cancelled order", body = SupplierOrderDetail)))]
pub async fn cancel_supplier_order(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let mut transaction = staff.begin().await?;
    service::cancel_order(&mut transaction, &staff, id).await?;
    commit_order(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/reorder-suggestion", tag = "supplier_orders", params(ReorderQuery),
    responses((status = 200, description = "Lines for a new draft", body = ReorderSuggestion)))]
pub async fn get_reorder_suggestion(
    staff: Staff<STOREKEEPER>,
    ValidQuery(query): ValidQuery<ReorderQuery>,
) -> ApiResult<Json<ReorderSuggestion>> {
    let mut connection = staff.acquire_connection().await?;
    let suggestion =
        suggestions::build_reorder_suggestion(&mut connection, &staff, query.part_id).await?;
    Ok(Json(suggestion))
}

async fn commit_order(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<SupplierOrderDetail>> {
    let order = queries::load_supplier_order(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Store);
    transaction.commit(change, order).await
}
