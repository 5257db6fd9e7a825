use std::collections::HashMap;

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::linking::list_accounts;
use super::models::{Customer, CustomerFilter, CustomerListItem, CustomerPage};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::text::{build_search_pattern, normalize_phone, trim_optional};
use crate::vehicles::models::Vehicle;
use crate::vehicles::queries::list_customer_vehicles;
use crate::workshops::address::Address;
use crate::workshops::scope::WorkshopScope;

pub async fn list_customers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &CustomerFilter,
    page: &PageQuery,
) -> ApiResult<CustomerPage> {
    let (before_time, before_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let country = scope.workshop.country.as_deref();
    let mut rows = sqlx::query!(
        "SELECT id, name, phone, email, contact_search_text, active_at FROM customers
         WHERE workshop_id = $1
             AND ($2::text IS NULL OR search_text LIKE $2)
             AND ($3::text IS NULL OR phone = $3)
             AND ($4::timestamptz IS NULL OR (active_at, id) < ($4, $5))
         ORDER BY active_at DESC, id DESC LIMIT $6",
        scope.workshop.id,
        build_search_pattern(filter.q.as_deref()),
        trim_optional(filter.phone.as_deref()).map(|phone| normalize_phone(phone, country)),
        before_time,
        before_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| (row.active_at, row.id));

    let customer_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let mut vehicles_by_customer: HashMap<Uuid, Vec<Vehicle>> = HashMap::new();
    for vehicle in list_customer_vehicles(connection, scope, &customer_ids).await? {
        let vehicles = vehicles_by_customer.entry(vehicle.customer_id).or_default();
        vehicles.push(vehicle);
    }
    let items = rows.into_iter().map(|row| CustomerListItem {
        id: row.id,
        name: row.name,
        phone: row.phone,
        email: row.email,
        search_text: row.contact_search_text,
        vehicles: vehicles_by_customer.remove(&row.id).unwrap_or_default(),
    });
    Ok(CustomerPage {
        items: items.collect(),
        next_cursor,
    })
}

pub async fn load_customer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Customer> {
    let row = sqlx::query!(
        r#"SELECT name, phone, email, locale, tax_number, building_number, street, district, city,
               postal_code, payment_terms_days, linked_user_id, created_at, last_visit_at,
               EXISTS (SELECT FROM work_orders WHERE workshop_id = $1 AND customer_id = $2)
               OR EXISTS (
                   SELECT FROM vehicles v
                   JOIN work_orders o ON (o.workshop_id, o.vehicle_id) = (v.workshop_id, v.id)
                   WHERE v.workshop_id = $1 AND v.customer_id = $2
               ) AS "has_orders!"
           FROM customers WHERE workshop_id = $1 AND id = $2"#,
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("customer")?;
    let (mut linked_accounts, unconfirmed_accounts): (Vec<_>, Vec<_>) =
        list_accounts(connection, scope, id)
            .await?
            .into_iter()
            .partition(|account| Some(account.user_id) == row.linked_user_id);
    Ok(Customer {
        id,
        name: row.name,
        phone: row.phone,
        email: row.email,
        locale: row.locale,
        tax_number: row.tax_number,
        address: Address {
            building_number: row.building_number,
            street: row.street,
            district: row.district,
            city: row.city,
            postal_code: row.postal_code,
        },
        payment_terms_days: row.payment_terms_days,
        created_at: row.created_at,
        last_visit_at: row.last_visit_at,
        has_orders: row.has_orders,
        vehicles: list_customer_vehicles(connection, scope, &[id]).await?,
        linked_account: linked_accounts.pop(),
        unconfirmed_accounts,
    })
}

/// A transaction that also locks a vehicle locks the vehicle first.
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

/// Moves the customer to the top of the list, whose first page the app keeps for offline check-in.
pub async fn record_visit(
    connection: &mut PgConnection,
    id: Uuid,
    visited_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE customers SET last_visit_at = greatest(last_visit_at, $2) WHERE id = $1",
        id,
        visited_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Copies the search text of the customer's vehicles, so that one index finds a customer by plate.
pub async fn refresh_vehicle_search_text(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    // Locking in a statement of its own lets the update see a concurrent writer's vehicle.
    lock_customer(connection, scope, id).await?;
    sqlx::query!(
        "UPDATE customers SET vehicle_search_text = (
             SELECT coalesce(string_agg(search_text, ' '), '') FROM vehicles
             WHERE workshop_id = $1 AND customer_id = $2)
         WHERE id = $2",
        scope.workshop.id,
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
