use axum::Json;
use axum::http::header;
use axum::response::{Html, IntoResponse};
use uuid::Uuid;

use super::billing::{OrderBilling, load_order_billing};
use super::detail::{load_invoice, load_invoice_xml};
use super::document::render_invoice_document;
use super::final_invoice::issue_final_invoice;
use super::models::{
    Discount, Invoice, InvoiceFilter, InvoicePage, InvoiceVoidRequest, NewInvoice,
};
use super::prepayment::issue_prepayment_invoice;
use super::preview::{InvoicePreview, load_invoice_preview};
use super::record::lock_invoice;
use super::{lists, voiding};
use crate::audit::log_document_action;
use crate::http::{
    ACCOUNTANT, ApiResult, PageQuery, RECEPTION, Staff, ValidJson, ValidPath, ValidQuery,
    WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::infra::database::begin_keyed_read;
use crate::payments::enums::PaymentKind;
use crate::payments::models::NewPayment;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/work-orders/{id}/billing", tag = "invoices", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The order's approved total and balance", body = OrderBilling)))]
pub async fn get_order_billing(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<OrderBilling>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(load_order_billing(&mut connection, &staff, id).await?))
}

#[utoipa::path(get, path = "/work-orders/{id}/invoice-preview", tag = "invoices",
    params(("id" = Uuid, Path), Discount),
    responses((status = 200, description = "What the final invoice would bill", body = InvoicePreview)))]
pub async fn get_invoice_preview(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(discount): ValidQuery<Discount>,
) -> ApiResult<Json<InvoicePreview>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    Ok(Json(
        load_invoice_preview(&mut connection, &staff, id, discount).await?,
    ))
}

#[utoipa::path(post, path = "/work-orders/{id}/invoices", tag = "invoices",
    params(("id" = Uuid, Path)), request_body = NewInvoice,
    responses((status = 200, description = "The final invoice", body = Invoice)))]
pub async fn issue_invoice(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewInvoice>,
) -> ApiResult<Json<Invoice>> {
    let mut transaction = staff.begin().await?;
    let invoice_id = issue_final_invoice(&mut transaction, &staff, id, &body).await?;
    commit_invoice(transaction, &staff, invoice_id).await
}

#[utoipa::path(post, path = "/work-orders/{id}/prepayments", tag = "invoices",
    params(("id" = Uuid, Path)), request_body = NewPayment,
    responses((status = 200, description = "The paid prepayment invoice", body = Invoice)))]
pub async fn record_prepayment(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewPayment>,
) -> ApiResult<Json<Invoice>> {
    let mut transaction = staff.begin().await?;
    let invoice_id = issue_prepayment_invoice(&mut transaction, &staff, id, &body).await?;
    commit_invoice(transaction, &staff, invoice_id).await
}

#[utoipa::path(get, path = "/invoices", tag = "invoices", params(InvoiceFilter, PageQuery),
    responses((status = 200, description = "Invoices and credit notes, newest first", body = InvoicePage)))]
pub async fn list_invoices(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(filter): ValidQuery<InvoiceFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<InvoicePage>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(
        lists::list_invoices(&mut connection, &staff, &filter, &page).await?,
    ))
}

#[utoipa::path(get, path = "/invoices/{id}", tag = "invoices", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The invoice or credit note", body = Invoice)))]
pub async fn get_invoice(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    Ok(Json(load_invoice(&mut connection, &staff, id).await?))
}

#[utoipa::path(get, path = "/invoices/{id}/document", tag = "invoices", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The document as self-contained HTML", body = String,
        content_type = "text/html")))]
pub async fn get_invoice_document(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Html(
        render_invoice_document(&mut connection, &staff.user.state, &staff, id).await?,
    ))
}

#[utoipa::path(get, path = "/invoices/{id}/xml", tag = "invoices", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The UBL of a Saudi document", body = String,
        content_type = "application/xml")))]
pub async fn get_invoice_xml(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let mut connection = staff.acquire_connection().await?;
    let xml = load_invoice_xml(&mut connection, &staff, id).await?;
    log_document_action(&mut connection, &staff, "invoice_xml_exported", id).await?;
    Ok((
        [(header::CONTENT_TYPE, "application/xml; charset=utf-8")],
        xml,
    ))
}

#[utoipa::path(post, path = "/invoices/{id}/void", tag = "invoices", params(("id" = Uuid, Path)),
    request_body = InvoiceVoidRequest,
    responses((status = 200, description = "The void invoice, with its credit note's id", body = Invoice)))]
pub async fn void_invoice(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<InvoiceVoidRequest>,
) -> ApiResult<Json<Invoice>> {
    let mut transaction = staff.begin().await?;
    let locked = lock_invoice(&mut transaction, &staff, id).await?;
    let reason = body.reason.trim();
    voiding::void_invoice(
        &mut transaction,
        &staff,
        &locked,
        PaymentKind::Refund,
        reason,
    )
    .await?;
    commit_invoice(transaction, &staff, id).await
}

async fn commit_invoice(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<Invoice>> {
    let invoice = load_invoice(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Billing(invoice.work_order_id));
    transaction.commit(change, invoice).await
}
