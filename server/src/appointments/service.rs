use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::AppointmentStatus;
use super::models::{AppointmentDetails, AppointmentUpdate};
use super::queries::load_appointment;
use crate::customers::errors::CustomerErrorCode;
use crate::customers::queries::lock_customer;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::text::trim_optional;
use crate::vehicles::queries::lock_vehicle;
use crate::workshops::scope::WorkshopScope;

pub async fn insert_appointment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    details: &AppointmentDetails,
) -> ApiResult<Uuid> {
    lock_customer_and_vehicle(connection, scope, details.customer_id, details.vehicle_id).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO appointments
             (id, workshop_id, customer_id, vehicle_id, starts_at, note, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        scope.workshop.id,
        details.customer_id,
        details.vehicle_id,
        details.starts_at,
        trim_optional(details.note.as_deref()),
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

pub async fn update_appointment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: AppointmentUpdate,
) -> ApiResult<()> {
    // The customer and the vehicle are checked as a pair, and locked before the appointment.
    let changes_customer_or_vehicle = update.customer_id.is_some() || update.vehicle_id.is_some();
    let current = load_appointment(connection, scope, id).await?;
    let customer_id = update.customer_id.unwrap_or(current.customer_id);
    let vehicle_id = update.vehicle_id.unwrap_or(current.vehicle_id);
    if changes_customer_or_vehicle {
        lock_customer_and_vehicle(connection, scope, customer_id, vehicle_id).await?;
    }
    lock_booked_appointment(connection, scope, id).await?;
    sqlx::query!(
        "UPDATE appointments SET customer_id = CASE WHEN $2 THEN $3 ELSE customer_id END,
             vehicle_id = CASE WHEN $2 THEN $4 ELSE vehicle_id END,
             starts_at = coalesce($5, starts_at), note = CASE WHEN $6 THEN $7 ELSE note END
         WHERE id = $1",
        id,
        changes_customer_or_vehicle,
        customer_id,
        vehicle_id,
        update.starts_at,
        update.note.is_some(),
        trim_optional(update.note.as_ref().and_then(Option::as_deref)),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn cancel_appointment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    lock_booked_appointment(connection, scope, id).await?;
    sqlx::query!(
        "UPDATE appointments SET status = 'cancelled' WHERE id = $1",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Marks `appointment_id` as arrived, and with it the vehicle's bookings on the day of `arrived_at`.
/// A cancelled `appointment_id` is accepted, because a queued check-in may precede the cancellation.
pub async fn mark_arrived(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    appointment_id: Option<Uuid>,
    vehicle_id: Uuid,
    arrived_at: Timestamp,
) -> ApiResult<()> {
    if let Some(id) = appointment_id {
        load_appointment(connection, scope, id).await?;
    }
    let date = scope.workshop.calendar.get_date(arrived_at);
    let day = scope.workshop.calendar.get_range(date, date)?;
    sqlx::query!(
        "UPDATE appointments a SET status = 'arrived', vehicle_id = (
             SELECT v.id FROM vehicles v WHERE v.id = $3 AND v.customer_id = a.customer_id)
         WHERE workshop_id = $1 AND (id = $2
             OR (vehicle_id = $3 AND status = 'booked' AND starts_at >= $4 AND starts_at < $5))",
        scope.workshop.id,
        appointment_id,
        vehicle_id,
        day.start,
        day.end,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes a transferred vehicle off the bookings of everyone but `owner_id`.
pub async fn detach_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    vehicle_id: Uuid,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE appointments SET vehicle_id = NULL
         WHERE workshop_id = $1 AND vehicle_id = $2 AND customer_id <> $3 AND status = 'booked'",
        scope.workshop.id,
        vehicle_id,
        owner_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn lock_customer_and_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
    vehicle_id: Option<Uuid>,
) -> ApiResult<()> {
    let owner_id = match vehicle_id {
        Some(vehicle_id) => lock_vehicle(connection, scope, vehicle_id).await?,
        None => customer_id,
    };
    lock_customer(connection, scope, customer_id).await?;
    if owner_id != customer_id {
        return Err(FieldError::new("vehicle_id", FieldErrorCode::InvalidValue).into());
    }
    Ok(())
}

async fn lock_booked_appointment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    let status = sqlx::query_scalar!(
        "SELECT status FROM appointments WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("appointment")?;
    if status == AppointmentStatus::Booked {
        return Ok(());
    }
    let message = format!("appointment {id} is {status:?}");
    Err(ApiError::conflict(
        CustomerErrorCode::AppointmentNotBooked,
        message,
    ))
}
