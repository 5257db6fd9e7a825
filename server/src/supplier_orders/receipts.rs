//! Receives a delivery against an order.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::SupplierOrderStatus;
use super::models::{SupplierOrderLine, SupplierReceipt, SupplierReceiptLine};
use super::service::{lock_order, set_status};
use crate::http::{ApiError, ApiResult};
use crate::money::calculate_line_total;
use crate::parts::enums::StockMovementKind;
use crate::parts::errors::StoreErrorCode;
use crate::parts::stock::{NewStockMovement, record_stock_movements};
use crate::workshops::scope::WorkshopScope;

/// A delivered quantity, assigned to one line of the order.
struct Allocation {
    line_id: Uuid,
    part_id: Uuid,
    qty: Decimal,
    cost: Decimal,
}

/// Adds the delivery to stock, and makes its unit costs the parts' costs. The order becomes
/// `received` when nothing is outstanding.
pub async fn receive_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    receipt: &SupplierReceipt,
) -> ApiResult<()> {
    for (index, line) in receipt.lines.iter().flatten().enumerate() {
        let (field, cost) = (format!("lines.{index}.cost"), line.cost.unwrap_or_default());
        scope.workshop.currency.check_decimal_places(&field, cost)?;
    }
    let mut order = lock_order(connection, scope, id, &[SupplierOrderStatus::Ordered]).await?;
    let outstanding_lines = list_outstanding_lines(&order.lines);
    let mut allocations = Vec::new();
    for delivered in receipt.lines.as_ref().unwrap_or(&outstanding_lines) {
        allocations.extend(allocate_delivery(&mut order.lines, delivered)?);
    }

    let build_movement = |allocation: &Allocation| NewStockMovement {
        unit_cost: Some(allocation.cost),
        supplier_order_id: Some(id),
        ..NewStockMovement::new(
            allocation.part_id,
            StockMovementKind::Receive,
            allocation.qty,
        )
    };
    let movements: Vec<_> = allocations.iter().map(build_movement).collect();
    record_stock_movements(connection, scope, &movements).await?;
    for allocation in &allocations {
        apply_allocation(connection, scope, allocation).await?;
    }
    if list_outstanding_lines(&order.lines).is_empty() {
        set_status(connection, scope, id, SupplierOrderStatus::Received).await?;
    }
    Ok(())
}

fn list_outstanding_lines(lines: &[SupplierOrderLine]) -> Vec<SupplierReceiptLine> {
    lines
        .iter()
        .map(|line| SupplierReceiptLine {
            part_id: line.part_id,
            line_id: Some(line.id),
            qty: line.get_outstanding_qty(),
            cost: None,
        })
        .filter(|line| !line.qty.is_zero())
        .collect()
}

/// Spreads `delivered` over the matching `lines`, and adds it to their `received_qty`.
fn allocate_delivery(
    lines: &mut [SupplierOrderLine],
    delivered: &SupplierReceiptLine,
) -> ApiResult<Vec<Allocation>> {
    let is_match = |line: &SupplierOrderLine| {
        line.part_id == delivered.part_id && delivered.line_id.is_none_or(|id| id == line.id)
    };
    if !lines.iter().any(is_match) {
        return Err(ApiError::not_found("supplier order line"));
    }
    let mut remaining_qty = delivered.qty;
    let mut allocations = Vec::new();
    for line in lines.iter_mut().filter(|line| is_match(line)) {
        let qty = remaining_qty.min(line.get_outstanding_qty());
        if qty.is_zero() {
            continue;
        }
        remaining_qty -= qty;
        line.received_qty = (line.received_qty.to_decimal() + qty).into();
        allocations.push(Allocation {
            line_id: line.id,
            part_id: line.part_id,
            qty,
            cost: delivered.cost.unwrap_or(line.cost.to_decimal()),
        });
    }
    if remaining_qty.is_zero() {
        return Ok(allocations);
    }
    let outstanding_qty = (delivered.qty - remaining_qty).normalize();
    let message = format!(
        "qty {} exceeds outstanding {outstanding_qty}",
        delivered.qty
    );
    Err(
        ApiError::conflict(StoreErrorCode::ReceiptExceedsOutstanding, message)
            .with_param("qty", outstanding_qty),
    )
}

/// The caller holds the part's lock.
async fn apply_allocation(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    allocation: &Allocation,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH part AS (UPDATE parts SET cost = $2 WHERE id = $1)
         UPDATE supplier_order_lines
         SET received_qty = received_qty + $4, received_amount = received_amount + $5 WHERE id = $3",
        allocation.part_id,
        allocation.cost,
        allocation.line_id,
        allocation.qty,
        calculate_line_total(&scope.workshop.currency, allocation.qty, allocation.cost),
    )
    .execute(connection)
    .await?;
    Ok(())
}
