use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::plan::{CustomerPlan, PlannedCustomer, PlannedVehicle};
use crate::imports::INSERT_BATCH_SIZE;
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
    plan: &CustomerPlan,
) -> sqlx::Result<()> {
    let mut vehicle_texts: HashMap<Uuid, String> = HashMap::new();
    for vehicle in &plan.vehicles {
        let text = vehicle_texts.entry(vehicle.customer_id).or_default();
        text.extend([" ", &vehicle.search_text]);
    }
    for batch in plan.customers.chunks(INSERT_BATCH_SIZE) {
        let texts = batch
            .iter()
            .map(|customer| vehicle_texts.remove(&customer.id).unwrap_or_default());
        insert_customer_batch(connection, scope, batch, &texts.collect::<Vec<_>>()).await?;
    }
    // With stale statistics, the foreign key checks below scan every customer.
    sqlx::query!("ANALYZE customers")
        .execute(&mut *connection)
        .await?;
    for batch in plan.vehicles.chunks(INSERT_BATCH_SIZE) {
        insert_vehicle_batch(connection, scope, batch).await?;
    }

    // What is left belongs to customers that the workshop already had.
    let (customer_ids, texts): (Vec<Uuid>, Vec<String>) = vehicle_texts.into_iter().unzip();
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
    batch: &[PlannedCustomer],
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
        collect_column(batch, |customer| &customer.row.contact.name) as _,
        collect_column(batch, |customer| &customer.row.contact.phone) as _,
        collect_column(batch, |customer| &customer.row.contact.email) as _,
        collect_column(batch, |customer| customer.row.locale) as _,
        collect_column(batch, |customer| &customer.row.tax_number) as _,
        collect_column(batch, |customer| &customer.row.address.building_number) as _,
        collect_column(batch, |customer| &customer.row.address.street) as _,
        collect_column(batch, |customer| &customer.row.address.district) as _,
        collect_column(batch, |customer| &customer.row.address.city) as _,
        collect_column(batch, |customer| &customer.row.address.postal_code) as _,
        &collect_column(batch, |customer| customer.row.payment_terms_days),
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
    batch: &[PlannedVehicle],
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
