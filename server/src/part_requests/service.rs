//! A request's transitions. Its work order's lock serializes them.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::PartRequestStatus;
use super::models::{NewPartRequest, PartRequest};
use super::queries::{load_request, load_requests};
use crate::http::{ApiError, ApiResult};
use crate::parts::enums::StockMovementKind;
use crate::parts::errors::StoreErrorCode;
use crate::parts::queries::require_active_parts;
use crate::parts::stock::{NewStockMovement, record_stock_movements};
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::workshops::scope::WorkshopScope;

/// Locks the request's order, and returns the request as it is under that lock.
pub async fn lock_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<(LockedWorkOrder, PartRequest)> {
    let work_order_id = load_request(connection, scope, id).await?.work_order_id;
    let order = lock_work_order(connection, scope, work_order_id).await?;
    Ok((order, load_request(connection, scope, id).await?))
}

pub async fn create_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    requested_by: Uuid,
    request: &NewPartRequest,
) -> ApiResult<Uuid> {
    let order = lock_work_order(connection, scope, request.work_order_id).await?;
    require_active_parts(connection, scope, &[request.part_id]).await?;
    order.require_open()?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO part_requests
             (id, workshop_id, work_order_id, part_id, qty, requested_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        scope.workshop.id,
        order.id,
        request.part_id,
        request.qty,
        requested_by,
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    record_creation_events(connection, scope, &order, &[id]).await?;
    Ok(id)
}

pub async fn record_creation_events(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    request_ids: &[Uuid],
) -> ApiResult<()> {
    for request in load_requests(connection, scope, request_ids).await? {
        let details = build_event_details(order, &request, None);
        let shortage = request.is_short.then_some(WorkOrderEventKind::PartShort);
        for kind in [WorkOrderEventKind::PartRequested]
            .into_iter()
            .chain(shortage)
        {
            record_event(connection, scope, order.id, kind, details).await?;
        }
    }
    Ok(())
}

/// Issues the whole quantity, or nothing if stock is short.
pub async fn issue_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    let (order, request) = lock_request(connection, scope, id).await?;
    resolve_request(connection, scope, &request, PartRequestStatus::Issued, None).await?;
    let qty = -request.qty.to_decimal();
    let movement = NewStockMovement {
        part_request_id: Some(id),
        ..NewStockMovement::new(request.part_id, StockMovementKind::Issue, qty)
    };
    record_stock_movements(connection, scope, &[movement]).await?;
    let details = build_event_details(&order, &request, None);
    let kind = WorkOrderEventKind::PartIssued;
    Ok(record_event(connection, scope, order.id, kind, details).await?)
}

pub async fn reject_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    reason: Option<&str>,
) -> ApiResult<()> {
    let (order, request) = lock_request(connection, scope, id).await?;
    let status = PartRequestStatus::Rejected;
    resolve_request(connection, scope, &request, status, reason).await?;
    let details = build_event_details(&order, &request, reason);
    let kind = WorkOrderEventKind::PartRejected;
    Ok(record_event(connection, scope, order.id, kind, details).await?)
}

/// Puts `qty` back in stock at the cost it was issued at, so that parts usage nets out.
pub async fn return_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    request: &PartRequest,
    qty: Option<Decimal>,
    reason: Option<&str>,
) -> ApiResult<()> {
    let returnable_qty = get_returnable_qty(request);
    let qty = qty.unwrap_or(returnable_qty);
    if qty.is_zero() || qty > returnable_qty {
        let message = format!("qty {qty} cannot be returned: returnable qty is {returnable_qty}");
        return Err(
            ApiError::conflict(StoreErrorCode::ReturnExceedsIssued, message)
                .with_param("qty", returnable_qty),
        );
    }
    let issue_cost = sqlx::query_scalar!(
        "UPDATE part_requests r SET returned_qty = r.returned_qty + $2
         FROM stock_movements m
         WHERE r.id = $1 AND m.part_request_id = $1 AND m.kind = 'issue'
         RETURNING m.unit_cost",
        request.id,
        qty,
    )
    .fetch_one(&mut *connection)
    .await?;
    let movement = NewStockMovement {
        unit_cost: Some(issue_cost),
        part_request_id: Some(request.id),
        reason,
        ..NewStockMovement::new(request.part_id, StockMovementKind::Return, qty)
    };
    record_stock_movements(connection, scope, &[movement]).await?;
    let details = build_event_details(order, request, reason);
    let kind = WorkOrderEventKind::PartReturned;
    Ok(record_event(connection, scope, order.id, kind, details).await?)
}

pub fn get_returnable_qty(request: &PartRequest) -> Decimal {
    if request.status == PartRequestStatus::Issued {
        (request.qty.to_decimal() - request.returned_qty.to_decimal()).normalize()
    } else {
        Decimal::ZERO
    }
}

/// Moves an open request to `status`. The caller holds the order's lock.
pub async fn resolve_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    request: &PartRequest,
    status: PartRequestStatus,
    rejection_reason: Option<&str>,
) -> ApiResult<()> {
    if request.status != PartRequestStatus::Requested {
        let message = format!("part request {} is {:?}", request.id, request.status);
        let code = StoreErrorCode::PartRequestResolved;
        return Err(ApiError::conflict(code, message));
    }
    sqlx::query!(
        "UPDATE part_requests SET status = $2, rejection_reason = $3, resolved_at = $4 WHERE id = $1",
        request.id,
        status,
        rejection_reason,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_event_details<'a>(
    order: &LockedWorkOrder,
    request: &'a PartRequest,
    reason: Option<&'a str>,
) -> EventDetails<'a> {
    EventDetails {
        membership_id: request.requested_by.or(order.technician_id),
        subject: Some(&request.part.name),
        subject_ar: request.part.name_ar.as_deref(),
        reason,
        ..EventDetails::default()
    }
}
