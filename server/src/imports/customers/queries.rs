use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::plan::{PlannedCustomer, PlannedRow, PlannedVehicle};
use crate::infra::database::collect_column;
use crate::workshops::scope::WorkshopScope;

pub struct ExistingCustomer {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
}

pub struct ExistingVehicle {
    pub customer_id: Uuid,
    pub plate: Option<String>,
    pub vin: Option<String>,
}

pub struct ExistingRecords {
    pub customers: Vec<ExistingCustomer>,
    pub vehicles: Vec<ExistingVehicle>,
}

pub async fn load_existing_records(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> sqlx::Result<ExistingRecords> {
    let customers = sqlx::query_as!(
        ExistingCustomer,
        "SELECT id, name, phone, email FROM customers WHERE workshop_id = $1 ORDER BY created_at, id",
        workshop_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let vehicles = sqlx::query_as!(
        ExistingVehicle,
        "SELECT customer_id, plate, vin FROM vehicles WHERE workshop_id = $1",
        workshop_id
    )
    .fetch_all(connection)
    .await?;
    Ok(ExistingRecords {
        customers,
        vehicles,
    })
}

pub async fn insert_customers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    rows: &[PlannedRow],
) -> sqlx::Result<()> {
    let customers: Vec<_> = rows.iter().flat_map(|row| &row.customer).collect();
    let vehicles: Vec<_> = rows.iter().flat_map(|row| &row.vehicle).collect();
    let mut vehicle_texts_by_customer: HashMap<Uuid, String> = HashMap::new();
    for vehicle in &vehicles {
        let text = vehicle_texts_by_customer.entry(vehicle.customer_id);
        text.or_default().extend([" ", &vehicle.search_text]);
    }
    let new_customer_texts: Vec<String> = customers
        .iter()
        .map(|customer| vehicle_texts_by_customer.remove(&customer.id))
        .map(Option::unwrap_or_default)
        .collect();

    insert_customer_batch(connection, scope, &customers, &new_customer_texts).await?;
    insert_vehicle_batch(connection, scope, &vehicles).await?;
    append_vehicle_search_texts(connection, vehicle_texts_by_customer).await
}

/// Makes customers that were stored earlier searchable by their new vehicles.
async fn append_vehicle_search_texts(
    connection: &mut PgConnection,
    texts_by_customer: HashMap<Uuid, String>,
) -> sqlx::Result<()> {
    let (customer_ids, texts): (Vec<Uuid>, Vec<String>) = texts_by_customer.into_iter().unzip();
    sqlx::query!(
        "UPDATE customers c SET vehicle_search_text = c.vehicle_search_text || added.text
         FROM unnest($1::uuid[], $2::text[]) AS added (id, text) WHERE c.id = added.id",
        &customer_ids,
        &texts,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_customer_batch(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    batch: &[&PlannedCustomer],
    vehicle_search_texts: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO customers (workshop_id, created_at, id, name, phone, email, locale, tax_number,
             building_number, street, district, city, postal_code, payment_terms_days,
             contact_search_text, vehicle_search_text)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[], $7::locale[],
             $8::text[], $9::text[], $10::text[], $11::text[], $12::text[], $13::text[],
             $14::smallint[], $15::text[], $16::text[])",
        scope.workshop.id,
        scope.now,
        &collect_column(batch, |customer| customer.id),
        collect_column(batch, |customer| &customer.details.contact.name) as _,
        collect_column(batch, |customer| &customer.details.contact.phone) as _,
        collect_column(batch, |customer| &customer.details.contact.email) as _,
        collect_column(batch, |customer| customer.details.locale) as _,
        collect_column(batch, |customer| &customer.details.tax_number) as _,
        collect_column(batch, |customer| &customer.details.address.building_number) as _,
        collect_column(batch, |customer| &customer.details.address.street) as _,
        collect_column(batch, |customer| &customer.details.address.district) as _,
        collect_column(batch, |customer| &customer.details.address.city) as _,
        collect_column(batch, |customer| &customer.details.address.postal_code) as _,
        &collect_column(batch, |customer| customer.details.payment_terms_days),
        collect_column(batch, |customer| &customer.contact_search_text) as _,
        vehicle_search_texts,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_vehicle_batch(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    batch: &[&PlannedVehicle],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO vehicles (workshop_id, created_at, id, customer_id, plate, vin, make, model,
             year, colour, search_text)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::text[],
             $8::text[], $9::smallint[], $10::text[], $11::text[])",
        scope.workshop.id,
        scope.now,
        &collect_column(batch, |_| Uuid::now_v7()),
        &collect_column(batch, |vehicle| vehicle.customer_id),
        collect_column(batch, |vehicle| &vehicle.details.plate) as _,
        collect_column(batch, |vehicle| &vehicle.details.vin) as _,
        collect_column(batch, |vehicle| &vehicle.details.make) as _,
        collect_column(batch, |vehicle| &vehicle.details.model) as _,
        collect_column(batch, |vehicle| vehicle.details.year) as _,
        collect_column(batch, |vehicle| &vehicle.details.colour) as _,
        collect_column(batch, |vehicle| &vehicle.search_text) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
