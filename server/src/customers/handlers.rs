use axum::Json;
use uuid::Uuid;

use super::models::{Customer, CustomerFilter, CustomerPage, CustomerUpdate, NewCustomer};
use super::{queries, service};
use crate::http::{
    ACCOUNTANT, ApiResult, EmptyBody, OWNER, PageQuery, RECEPTION, Staff, ValidJson, ValidPath,
    ValidQuery,
};
use crate::infra::changes::ChangeSubject;
use crate::infra::database::begin_keyed_read;

#[utoipa::path(get, path = "/customers", tag = "customers", params(CustomerFilter, PageQuery),
    responses((status = 200, description = "Customers, most recently added or checked in first", body = CustomerPage)))]
pub async fn list_customers(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidQuery(filter): ValidQuery<CustomerFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<CustomerPage>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(
        queries::list_customers(&mut connection, &staff, &filter, &page).await?,
    ))
}

#[utoipa::path(post, path = "/customers", tag = "customers", request_body = NewCustomer,
    responses((status = 200, description = "The new customer", body = Customer)))]
pub async fn create_customer(
    staff: Staff<RECEPTION>,
    ValidJson(body): ValidJson<NewCustomer>,
) -> ApiResult<Json<Customer>> {
    if body.payment_terms_days.is_some_and(|days| days > 0) {
        staff.member.require_any_role(OWNER)?;
    }
    let mut transaction = staff.begin().await?;
    let customer = service::create_customer(&mut transaction, &staff, &body).await?;
    transaction
        .commit(
            staff.build_change(ChangeSubject::Customer(customer.id)),
            customer,
        )
        .await
}

#[utoipa::path(get, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The customer", body = Customer)))]
pub async fn get_customer(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Customer>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    Ok(Json(
        queries::load_customer(&mut connection, &staff, id).await?,
    ))
}

#[utoipa::path(patch, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)),
    request_body = CustomerUpdate,
    responses((status = 200, description = "The updated customer", body = Customer)))]
pub async fn update_customer(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<CustomerUpdate>,
) -> ApiResult<Json<Customer>> {
    if body.payment_terms_days.is_some() {
        staff.member.require_any_role(OWNER)?;
    }
    let mut transaction = staff.begin().await?;
    let customer = service::update_customer(&mut transaction, &staff, id, body).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Customer(id)), customer)
        .await
}

#[utoipa::path(delete, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The customer is deleted", body = EmptyBody)))]
pub async fn delete_customer(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    service::delete_customer(&mut transaction, &staff, id).await?;
    transaction
        .commit(
            staff.build_change(ChangeSubject::Customer(id)),
            EmptyBody {},
        )
        .await
}
