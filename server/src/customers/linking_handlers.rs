use axum::Json;
use uuid::Uuid;

use super::linking;
use super::models::{Customer, CustomerLinkCode};
use super::queries::load_customer;
use crate::http::{ApiResult, RECEPTION, Staff, ValidPath};
use crate::infra::changes::ChangeSubject;

#[utoipa::path(post, path = "/customers/{id}/link-code", tag = "customers",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "A new single-use code", body = CustomerLinkCode)))]
pub async fn create_link_code(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<CustomerLinkCode>> {
    let mut transaction = staff.begin().await?;
    let link_code = linking::create_link_code(&mut transaction, &staff, id).await?;
    transaction.commit_silently(link_code).await
}

#[utoipa::path(put, path = "/customers/{id}/accounts/{user_id}", tag = "customers",
    params(("id" = Uuid, Path), ("user_id" = Uuid, Path)),
    responses((status = 200, description = "The customer, linked to the account", body = Customer)))]
pub async fn confirm_customer_account(
    staff: Staff<RECEPTION>,
    ValidPath((id, user_id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<Customer>> {
    let mut transaction = staff.begin().await?;
    linking::confirm_account(&mut transaction, &staff, id, user_id).await?;
    let customer = load_customer(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Customer(id));
    transaction.commit(change, customer).await
}

#[utoipa::path(delete, path = "/customers/{id}/accounts/{user_id}", tag = "customers",
    params(("id" = Uuid, Path), ("user_id" = Uuid, Path)),
    responses((status = 200, description = "The customer, without the account", body = Customer)))]
pub async fn unlink_customer_account(
    staff: Staff<RECEPTION>,
    ValidPath((id, user_id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<Customer>> {
    let mut transaction = staff.begin().await?;
    linking::unlink_account(&mut transaction, &staff, id, user_id).await?;
    let customer = load_customer(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Customer(id));
    transaction.commit(change, customer).await
}
