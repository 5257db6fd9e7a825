use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{VehicleDetails, VehicleUpdate};
use super::queries::{load_vehicle, lock_vehicle};
use crate::appointments::detach_vehicle;
use crate::customers::errors::CustomerErrorCode;
use crate::customers::queries::{lock_customer, refresh_vehicle_search_text};
use crate::http::{ApiError, ApiResult};
use crate::workshops::scope::WorkshopScope;

/// Inserts the vehicle. Repeating `id` changes nothing.
pub async fn insert_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    customer_id: Uuid,
    details: &VehicleDetails,
) -> ApiResult<()> {
    lock_customer(connection, scope, customer_id).await?;
    let details = details.normalize_fields();
    sqlx::query!(
        "INSERT INTO vehicles (id, workshop_id, customer_id, plate, vin, make, model, year, colour,
             search_text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING",
        id,
        scope.workshop.id,
        customer_id,
        details.plate,
        details.vin,
        details.make,
        details.model,
        details.year.map(i32::from),
        details.colour,
        details.build_search_text(),
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    refresh_vehicle_search_text(connection, scope, customer_id).await
}

pub async fn update_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: VehicleUpdate,
) -> ApiResult<()> {
    let customer_id = lock_vehicle(connection, scope, id).await?;
    let current = load_vehicle(connection, scope, id).await?.summary;
    let details = VehicleDetails {
        plate: update.plate.unwrap_or(current.plate),
        vin: update.vin.unwrap_or(current.vin),
        make: update.make.unwrap_or(current.make),
        model: update.model.unwrap_or(current.model),
        year: update.year.unwrap_or(current.year),
        colour: update.colour.unwrap_or(current.colour),
    }
    .normalize_fields();
    details.require_identifier("plate")?;
    sqlx::query!(
        "UPDATE vehicles SET plate = $2, vin = $3, make = $4, model = $5, year = $6, colour = $7,
             search_text = $8
         WHERE id = $1",
        id,
        details.plate,
        details.vin,
        details.make,
        details.model,
        details.year.map(i32::from),
        details.colour,
        details.build_search_text(),
    )
    .execute(&mut *connection)
    .await?;
    refresh_vehicle_search_text(connection, scope, customer_id).await
}

/// Gives the vehicle to `new_owner_id`. Its orders and invoices stay with the previous owner.
pub async fn transfer_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    new_owner_id: Uuid,
) -> ApiResult<()> {
    let mut owner_ids = [lock_vehicle(connection, scope, id).await?, new_owner_id];
    owner_ids.sort();
    for customer_id in owner_ids {
        lock_customer(connection, scope, customer_id).await?;
    }
    sqlx::query!(
        "UPDATE vehicles SET customer_id = $2 WHERE id = $1",
        id,
        new_owner_id
    )
    .execute(&mut *connection)
    .await?;
    for customer_id in owner_ids {
        refresh_vehicle_search_text(connection, scope, customer_id).await?;
    }
    Ok(detach_vehicle(connection, scope, id, new_owner_id).await?)
}

/// Deletes a vehicle that was never checked in, and returns its owner's id.
pub async fn delete_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Uuid> {
    let customer_id = lock_vehicle(connection, scope, id).await?;
    if load_vehicle(connection, scope, id)
        .await?
        .last_visit_at
        .is_some()
    {
        let message = format!("vehicle {id} has work orders");
        return Err(ApiError::conflict(
            CustomerErrorCode::VehicleHasOrders,
            message,
        ));
    }
    sqlx::query!("DELETE FROM vehicles WHERE id = $1", id)
        .execute(&mut *connection)
        .await?;
    refresh_vehicle_search_text(connection, scope, customer_id).await?;
    Ok(customer_id)
}
