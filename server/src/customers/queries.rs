use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::contact::Contact;
use super::errors::CustomerErrorCode;
use super::models::{Customer, CustomerFilter, CustomerPage, CustomerUpdate, NewCustomer};
use crate::http::{ApiError, ApiResult, OrNotFound, PageQuery};
use crate::text::build_search_pattern;
use crate::workshops::scope::WorkshopScope;

pub async fn list_customers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &CustomerFilter,
    page: &PageQuery,
) -> ApiResult<CustomerPage> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let mut items = sqlx::query_as!(
        Customer,
        "SELECT id, name, phone, email, locale, created_at FROM customers
         WHERE workshop_id = $1
             AND ($2::text IS NULL OR search_text LIKE $2)
             AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
         ORDER BY created_at DESC, id DESC LIMIT $5",
        scope.workshop.id,
        build_search_pattern(filter.q.as_deref()),
        before_time,
        before_id,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |customer| (customer.created_at, customer.id));
    Ok(CustomerPage { items, next_cursor })
}

pub async fn load_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Customer> {
    sqlx::query_as!(
        Customer,
        "SELECT id, name, phone, email, locale, created_at FROM customers
         WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("customer")
}

pub async fn lock_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM customers WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("customer")?;
    Ok(())
}

pub async fn insert_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer: &NewCustomer,
) -> ApiResult<Customer> {
    let id = customer.id.unwrap_or_else(Uuid::now_v7);
    let (phone, email) = (customer.phone.as_deref(), customer.email.as_deref());
    let contact = Contact::new(&scope.workshop, &customer.name, phone, email);
    sqlx::query!(
        "INSERT INTO customers
             (id, workshop_id, name, phone, email, contact_search_text, locale, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING",
        id,
        scope.workshop.id,
        contact.name,
        contact.phone,
        contact.email,
        contact.build_search_text(),
        customer.locale.unwrap_or(scope.workshop.locale),
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    load_customer(connection, scope, id).await
}

pub async fn update_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: CustomerUpdate,
) -> ApiResult<Customer> {
    lock_customer(connection, scope, id).await?;
    let current = load_customer(connection, scope, id).await?;
    let contact = Contact::new(
        &scope.workshop,
        &update.name.unwrap_or(current.name),
        update.phone.unwrap_or(current.phone).as_deref(),
        update.email.unwrap_or(current.email).as_deref(),
    );
    sqlx::query!(
        "UPDATE customers SET name = $2, phone = $3, email = $4, contact_search_text = $5, locale = $6
         WHERE id = $1",
        id,
        contact.name,
        contact.phone,
        contact.email,
        contact.build_search_text(),
        update.locale.unwrap_or(current.locale),
    )
    .execute(&mut *connection)
    .await?;
    load_customer(connection, scope, id).await
}

/// Deletes the customer with their vehicles and appointments, unless an order refers to them.
pub async fn delete_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    lock_customer(connection, scope, id).await?;
    match sqlx::query!("DELETE FROM customers WHERE id = $1", id)
        .execute(connection)
        .await
    {
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            let message = format!("customer {id} or one of their vehicles has work orders");
            Err(ApiError::conflict(
                CustomerErrorCode::CustomerHasOrders,
                message,
            ))
        }
        result => Ok(result.map(drop)?),
    }
}
