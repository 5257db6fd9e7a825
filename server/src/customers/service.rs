use sqlx::PgConnection;
use uuid::Uuid;

use super::contact::Contact;
use super::errors::CustomerErrorCode;
use super::models::{Customer, CustomerUpdate, NewCustomer};
use super::queries::{load_customer, lock_customer};
use crate::http::{ApiError, ApiResult};
use crate::vehicles::service::insert_vehicle;
use crate::workshops::address::{Address, check_saudi_tax_number, normalize_identifier};
use crate::workshops::scope::WorkshopScope;

pub async fn create_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer: &NewCustomer,
) -> ApiResult<Customer> {
    let id = customer.id.unwrap_or_else(Uuid::now_v7);
    let (phone, email) = (customer.phone.as_deref(), customer.email.as_deref());
    let contact = Contact::new(&scope.workshop, &customer.name, phone, email);
    let insertion = sqlx::query!(
        "INSERT INTO customers (id, workshop_id, name, phone, email, contact_search_text, locale,
             payment_terms_days, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING",
        id,
        scope.workshop.id,
        contact.name,
        contact.phone,
        contact.email,
        contact.build_search_text(),
        customer.locale.unwrap_or(scope.workshop.locale),
        customer.payment_terms_days.unwrap_or_default(),
        scope.now,
    )
    .execute(&mut *connection)
    .await?;

    if insertion.rows_affected() > 0 {
        let address = customer.address.clone().unwrap_or_default();
        save_buyer_details(
            connection,
            scope,
            id,
            customer.tax_number.as_deref(),
            &address,
        )
        .await?;
        if let Some(vehicle) = &customer.vehicle {
            vehicle.require_identifier("vehicle.plate")?;
            insert_vehicle(connection, scope, Uuid::now_v7(), id, vehicle).await?;
        }
    }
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
        "UPDATE customers SET name = $2, phone = $3, email = $4, contact_search_text = $5,
             locale = $6, payment_terms_days = $7
         WHERE id = $1",
        id,
        contact.name,
        contact.phone,
        contact.email,
        contact.build_search_text(),
        update.locale.unwrap_or(current.locale),
        update
            .payment_terms_days
            .unwrap_or(current.payment_terms_days),
    )
    .execute(&mut *connection)
    .await?;

    if update.tax_number.is_some() || update.address.is_some() {
        let tax_number = update.tax_number.unwrap_or(current.tax_number);
        let address = current
            .address
            .apply_update(update.address.unwrap_or_default());
        save_buyer_details(connection, scope, id, tax_number.as_deref(), &address).await?;
    }
    load_customer(connection, scope, id).await
}

/// Deletes the customer with their vehicles and appointments, unless an order refers to them.
pub async fn delete_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM vehicles WHERE workshop_id = $1 AND customer_id = $2 ORDER BY id FOR UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_all(&mut *connection)
    .await?;
    lock_customer(connection, scope, id).await?;
    if load_customer(connection, scope, id).await?.has_orders {
        let message = format!("customer {id} or one of their vehicles has work orders");
        return Err(ApiError::conflict(
            CustomerErrorCode::CustomerHasOrders,
            message,
        ));
    }
    sqlx::query!("DELETE FROM customers WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Stores what a tax invoice shows of a business buyer.
async fn save_buyer_details(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    tax_number: Option<&str>,
    address: &Address,
) -> ApiResult<()> {
    let tax_number = normalize_identifier(tax_number);
    let address = address.normalize_fields();
    if scope.workshop.is_saudi() {
        check_saudi_tax_number(tax_number.as_deref())?;
        address.check_saudi_format()?;
    }
    sqlx::query!(
        "UPDATE customers SET tax_number = $2, building_number = $3, street = $4, district = $5,
             city = $6, postal_code = $7
         WHERE id = $1",
        id,
        tax_number,
        address.building_number,
        address.street,
        address.district,
        address.city,
        address.postal_code,
    )
    .execute(connection)
    .await?;
    Ok(())
}
