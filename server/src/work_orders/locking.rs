use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::Stage;
use super::errors::WorkOrderErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::workshops::scope::WorkshopScope;

/// A work order whose row this transaction has locked. Every write to an order or to a record that
/// belongs to it takes this lock first, before any invoice, part or counter.
pub struct LockedWorkOrder {
    pub id: Uuid,
    pub number: i32,
    pub customer_id: Uuid,
    pub vehicle_id: Uuid,
    pub technician_id: Option<Uuid>,
    pub stage: Stage,
    pub has_invoice: bool,
}

pub async fn lock_work_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<LockedWorkOrder> {
    sqlx::query_as!(
        LockedWorkOrder,
        "SELECT id, number, customer_id, vehicle_id, technician_id, stage, has_invoice
         FROM work_orders WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("work order")
}

impl LockedWorkOrder {
    pub fn is_open(&self) -> bool {
        !matches!(self.stage, Stage::Delivered | Stage::Cancelled)
    }

    pub fn require_open(&self) -> ApiResult<()> {
        if self.is_open() {
            return Ok(());
        }
        let message = format!("work order {} is {:?}", self.number, self.stage);
        Err(ApiError::conflict(
            WorkOrderErrorCode::WorkOrderClosed,
            message,
        ))
    }
}
