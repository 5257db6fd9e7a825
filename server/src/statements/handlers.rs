use askama::Template;
use axum::Json;
use axum::response::Html;
use uuid::Uuid;

use super::document::StatementTemplate;
use super::models::CustomerStatement;
use super::queries::load_statement;
use crate::documents::load_document_layout;
use crate::http::{ACCOUNTANT, ApiResult, Staff, ValidPath, ValidQuery};
use crate::invoices::parties::load_buyer;
use crate::reports::periods::Period;

#[utoipa::path(get, path = "/customers/{id}/statement", tag = "statements",
    params(("id" = Uuid, Path), Period),
    responses((status = 200, description = "The customer's account in the period", body = CustomerStatement)))]
pub async fn get_customer_statement(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(period): ValidQuery<Period>,
) -> ApiResult<Json<CustomerStatement>> {
    let mut connection = staff.acquire_connection().await?;
    let name = load_buyer(&mut connection, &staff, id).await?.party.name;
    Ok(Json(
        load_statement(&mut connection, &staff, id, name, period).await?,
    ))
}

#[utoipa::path(get, path = "/customers/{id}/statement/document", tag = "statements",
    params(("id" = Uuid, Path), Period),
    responses((status = 200, description = "The statement as self-contained HTML", body = String,
        content_type = "text/html")))]
pub async fn get_customer_statement_document(
    staff: Staff<ACCOUNTANT>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(period): ValidQuery<Period>,
) -> ApiResult<Html<String>> {
    let mut connection = staff.acquire_connection().await?;
    let buyer = load_buyer(&mut connection, &staff, id).await?;
    let name = buyer.party.name.clone();
    let template = StatementTemplate {
        statement: load_statement(&mut connection, &staff, id, name, period).await?,
        layout: load_document_layout(&mut connection, &staff.user.state, &staff, buyer.locale)
            .await?,
        scope: &staff,
        customer: buyer.party,
    };
    Ok(Html(template.render()?))
}
