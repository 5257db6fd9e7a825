use axum::Json;
use axum::response::Html;
use uuid::Uuid;

use super::ledger::load_payment_invoice_id;
use super::models::{
    CustomerPaymentAllocation, NewPayment, Payment, PaymentFilter, PaymentPage,
    PaymentReversalRequest,
};
use super::receipt::render_receipt_document;
use super::{lists, service};
use crate::http::{ACCOUNTANT, ApiResult, PageQuery, Staff, ValidJson, ValidPath, ValidQuery};
use crate::infra::changes::ChangeSubject;
use crate::invoices::record::lock_invoice;

#[utoipa::path(post, path = "/invoices/{id}/payments", tag = "payments", params(("id" = Uuid, Path)),
    request_body = NewPayment,
    responses((status = 200, description = "The payment, with its receipt number", body = Payment)))]
pub async fn record_payment(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewPayment>,
) -> ApiResult<Json<Payment>> {
    let mut transaction = staff.begin().await?;
    let locked = lock_invoice(&mut transaction, &staff, id).await?;
    let payment = service::pay_invoice(&mut transaction, &staff, &locked, &body).await?;
    let change = staff.build_change(ChangeSubject::Billing(locked.order.id));
    transaction.commit(change, payment).await
}

#[utoipa::path(post, path = "/customers/{id}/payments", tag = "payments", params(("id" = Uuid, Path)),
    request_body = NewPayment,
    responses((status = 200, description = "The amount as spread over the open invoices, oldest first",
        body = CustomerPaymentAllocation)))]
pub async fn record_customer_payment(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewPayment>,
) -> ApiResult<Json<CustomerPaymentAllocation>> {
    let mut transaction = staff.begin().await?;
    let items = service::pay_customer_invoices(&mut transaction, &staff, id, &body).await?;
    let change = staff.build_change(ChangeSubject::Customer(id));
    transaction
        .commit(change, CustomerPaymentAllocation { items })
        .await
}

#[utoipa::path(post, path = "/payments/{id}/reverse", tag = "payments", params(("id" = Uuid, Path)),
    request_body = PaymentReversalRequest,
    responses((status = 200, description = "The reversal", body = Payment)))]
pub async fn reverse_payment(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<PaymentReversalRequest>,
) -> ApiResult<Json<Payment>> {
    let mut transaction = staff.begin().await?;
    let invoice_id = load_payment_invoice_id(&mut transaction, &staff, id).await?;
    let locked = lock_invoice(&mut transaction, &staff, invoice_id).await?;
    let reason = body.reason.trim();
    let reversal = service::reverse_payment(&mut transaction, &staff, &locked, id, reason).await?;
    let change = staff.build_change(ChangeSubject::Billing(locked.order.id));
    transaction.commit(change, reversal).await
}

#[utoipa::path(get, path = "/payments", tag = "payments", params(PaymentFilter, PageQuery),
    responses((status = 200, description = "Payments, reversals and refunds, newest first",
        body = PaymentPage)))]
pub async fn list_payments(
    staff: Staff<ACCOUNTANT>,
    ValidQuery(filter): ValidQuery<PaymentFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PaymentPage>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(
        lists::list_payments(&mut connection, &staff, &filter, &page).await?,
    ))
}

#[utoipa::path(get, path = "/payments/{id}/document", tag = "payments", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The receipt as self-contained HTML", body = String,
        content_type = "text/html")))]
pub async fn get_receipt_document(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Html(
        render_receipt_document(&mut connection, &staff.user.state, &staff, id).await?,
    ))
}
