use sqlx::PgConnection;
use uuid::Uuid;

use super::damage_marks::{insert_damage_marks, list_damage_marks};
use super::models::{CheckedInWorkOrder, NewWorkOrder};
use crate::appointments::mark_arrived;
use crate::customers::errors::CustomerErrorCode;
use crate::customers::queries::record_visit;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::memberships::enums::Role;
use crate::memberships::technicians::{lock_technician, try_lock_technician};
use crate::vehicles::models::VehicleOpenOrder;
use crate::vehicles::queries::{load_vehicle, lock_vehicle};
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::{EventDetails, record_event};
use crate::workshops::counters::allocate_number;
use crate::workshops::enums::CounterKind;
use crate::workshops::scope::WorkshopScope;

pub async fn check_in_vehicle(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    check_in: &NewWorkOrder,
) -> ApiResult<CheckedInWorkOrder> {
    let id = check_in.id.unwrap_or_else(Uuid::now_v7);
    let vehicle_id = check_in.vehicle_id;
    let customer_id = lock_vehicle(connection, scope, vehicle_id).await?;
    if let Some(stored_order) = find_order(connection, scope, id).await? {
        return Ok(stored_order);
    }
    let open_order = load_vehicle(connection, scope, vehicle_id)
        .await?
        .open_work_order;
    if let Some(open_order) = &open_order
        && check_in.allow_duplicate != Some(true)
    {
        return Err(build_open_order_error(open_order));
    }
    let technician_id = choose_technician(connection, scope, check_in.technician_id).await?;

    let created_at = scope.clamp_occurred_at(check_in.occurred_at);
    record_visit(connection, customer_id, created_at).await?;
    mark_arrived(
        connection,
        scope,
        check_in.appointment_id,
        vehicle_id,
        created_at,
    )
    .await?;
    let number = allocate_number(connection, scope.workshop.id, CounterKind::WorkOrder).await?;
    sqlx::query!(
        "INSERT INTO work_orders (id, workshop_id, number, customer_id, vehicle_id, technician_id,
             odometer, fuel_level, complaint, priority, promised_at, is_possible_duplicate, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (id) DO NOTHING RETURNING id",
        id,
        scope.workshop.id,
        number,
        customer_id,
        vehicle_id,
        technician_id,
        check_in.odometer,
        check_in.fuel_level,
        check_in.complaint.trim(),
        check_in.priority.unwrap_or_default(),
        check_in.promised_at,
        open_order.is_some(),
        created_at,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("work order")?;
    if let Some(marks) = &check_in.damage_marks {
        insert_damage_marks(connection, scope, id, marks).await?;
    }

    let order = find_order(connection, scope, id)
        .await?
        .or_not_found("work order")?;
    record_check_in_events(connection, scope, &order).await?;
    Ok(order)
}

/// Checks `chosen_id`. Without one, picks the only technician, else the only member.
async fn choose_technician(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    chosen_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    if chosen_id.is_some() {
        lock_technician(connection, scope, chosen_id).await?;
        return Ok(chosen_id);
    }
    let mut members = sqlx::query!(
        "SELECT id, roles FROM memberships WHERE workshop_id = $1 AND status = 'active'",
        scope.workshop.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    if members.len() > 1 {
        members.retain(|member| member.roles.contains(&Role::Technician));
    }
    match &members[..] {
        [only_member] => try_lock_technician(connection, scope, Some(only_member.id)).await,
        _ => Ok(None),
    }
}

async fn record_check_in_events(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &CheckedInWorkOrder,
) -> sqlx::Result<()> {
    let arrival = EventDetails {
        stage: Some(Stage::CheckedIn),
        occurred_at: Some(order.created_at),
        ..EventDetails::default()
    };
    record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::CheckedIn,
        arrival,
    )
    .await?;
    if order.technician_id.is_some() {
        let assignment = EventDetails {
            stage: None,
            membership_id: order.technician_id,
            ..arrival
        };
        let kind = WorkOrderEventKind::TechnicianAssigned;
        record_event(connection, scope, order.id, kind, assignment).await?;
    }
    Ok(())
}

async fn find_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> sqlx::Result<Option<CheckedInWorkOrder>> {
    let row = sqlx::query!(
        "SELECT number, stage, customer_id, vehicle_id, technician_id, odometer, fuel_level,
             complaint, priority, promised_at, is_possible_duplicate, created_at
         FROM work_orders WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    Ok(Some(CheckedInWorkOrder {
        id,
        number: row.number,
        stage: row.stage,
        customer_id: row.customer_id,
        vehicle_id: row.vehicle_id,
        technician_id: row.technician_id,
        odometer: row.odometer,
        fuel_level: row.fuel_level,
        complaint: row.complaint,
        priority: row.priority,
        promised_at: row.promised_at,
        is_possible_duplicate: row.is_possible_duplicate,
        created_at: row.created_at,
        damage_marks: list_damage_marks(connection, scope, id).await?,
    }))
}

fn build_open_order_error(order: &VehicleOpenOrder) -> ApiError {
    let message = format!("vehicle has open work order {}", order.number);
    ApiError::conflict(CustomerErrorCode::VehicleHasOpenOrder, message)
        .with_param("number", order.number)
        .with_param("work_order_id", order.id)
}
