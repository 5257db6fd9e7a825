//! An order's draft and its status transitions.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::SupplierOrderStatus::{self, Cancelled, Draft, Ordered, Received};
use super::models::{
    SupplierOrderDetail, SupplierOrderDraft, SupplierOrderDraftLine, SupplierOrderUpdate,
};
use super::queries::load_supplier_order;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::money::{PricedLine, calculate_line_total, calculate_totals};
use crate::parts::errors::StoreErrorCode;
use crate::parts::queries::require_active_parts;
use crate::suppliers::queries::require_active_supplier;
use crate::workshops::counters::allocate_number;
use crate::workshops::enums::CounterKind;
use crate::workshops::scope::WorkshopScope;

pub async fn create_draft(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    draft: &SupplierOrderDraft,
) -> ApiResult<Uuid> {
    check_lines(connection, scope, &draft.lines).await?;
    require_active_supplier(connection, scope, draft.supplier_id).await?;
    let id = Uuid::now_v7();
    let number = allocate_number(connection, scope.workshop.id, CounterKind::SupplierOrder).await?;
    sqlx::query!(
        "INSERT INTO supplier_orders (id, workshop_id, supplier_id, number, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        id,
        scope.workshop.id,
        draft.supplier_id,
        number,
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    insert_lines(connection, scope, id, &draft.lines).await?;
    Ok(id)
}

pub async fn update_draft(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: &SupplierOrderUpdate,
) -> ApiResult<()> {
    lock_order(connection, scope, id, &[Draft]).await?;
    if let Some(supplier_id) = update.supplier_id {
        require_active_supplier(connection, scope, supplier_id).await?;
        sqlx::query!(
            "UPDATE supplier_orders SET supplier_id = $2 WHERE id = $1",
            id,
            supplier_id
        )
        .execute(&mut *connection)
        .await?;
    }
    if let Some(lines) = &update.lines {
        check_lines(connection, scope, lines).await?;
        sqlx::query!(
            "DELETE FROM supplier_order_lines WHERE workshop_id = $1 AND supplier_order_id = $2",
            scope.workshop.id,
            id,
        )
        .execute(&mut *connection)
        .await?;
        insert_lines(connection, scope, id, lines).await?;
    }
    Ok(())
}

pub async fn submit_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    lock_order(connection, scope, id, &[Draft]).await?;
    set_status(connection, scope, id, Ordered).await
}

/// Stops expecting what is outstanding. An order with no receipt ends as cancelled.
pub async fn close_order_short(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    let order = lock_order(connection, scope, id, &[Ordered]).await?.order;
    let status = if order.is_partly_received {
        Received
    } else {
        Cancelled
    };
    set_status(connection, scope, id, status).await
}

pub async fn cancel_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    let detail = lock_order(connection, scope, id, &[Draft, Ordered]).await?;
    if detail.order.is_partly_received {
        let message = format!("supplier order {id} has receipts and can only be closed short");
        let code = StoreErrorCode::SupplierOrderPartlyReceived;
        return Err(ApiError::conflict(code, message));
    }
    set_status(connection, scope, id, Cancelled).await
}

/// Locks the order, before any part, and refuses a status outside `allowed_statuses`.
pub async fn lock_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    allowed_statuses: &[SupplierOrderStatus],
) -> ApiResult<SupplierOrderDetail> {
    let status = sqlx::query_scalar!(
        "SELECT status FROM supplier_orders WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("supplier order")?;
    if !allowed_statuses.contains(&status) {
        let message = format!("supplier order {id} is {status:?}, expected {allowed_statuses:?}");
        let code = StoreErrorCode::SupplierOrderStatusChanged;
        return Err(ApiError::conflict(code, message));
    }
    load_supplier_order(connection, scope, id).await
}

pub async fn set_status(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    status: SupplierOrderStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE supplier_orders
         SET status = $2, ordered_at = coalesce(ordered_at, $3), closed_at = $4 WHERE id = $1",
        id,
        status,
        (status == Ordered).then_some(scope.now),
        matches!(status, Received | Cancelled).then_some(scope.now),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn check_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    lines: &[SupplierOrderDraftLine],
) -> ApiResult<()> {
    let currency = &scope.workshop.currency;
    for (index, line) in lines.iter().enumerate() {
        currency.check_decimal_places(&format!("lines.{index}.cost"), line.cost)?;
    }
    let priced_lines = lines.iter().map(|line| PricedLine {
        line_total: calculate_line_total(currency, line.qty, line.cost),
        taxable: false,
    });
    // Only the limit on the total matters here.
    calculate_totals(currency, priced_lines, Decimal::ZERO, Decimal::ZERO)?;

    let part_ids: Vec<Uuid> = lines.iter().map(|line| line.part_id).collect();
    require_active_parts(connection, scope, &part_ids).await
}

async fn insert_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order_id: Uuid,
    lines: &[SupplierOrderDraftLine],
) -> ApiResult<()> {
    let (part_ids, quantities, costs): (Vec<_>, Vec<_>, Vec<_>) = lines
        .iter()
        .map(|line| (line.part_id, line.qty, line.cost))
        .collect();
    sqlx::query!(
        "INSERT INTO supplier_order_lines
             (id, workshop_id, supplier_order_id, position, part_id, qty, cost)
         SELECT gen_random_uuid(), $1, $2, position, part_id, qty, cost
         FROM unnest($3::uuid[], $4::numeric[], $5::numeric[])
             WITH ORDINALITY AS l (part_id, qty, cost, position)",
        scope.workshop.id,
        order_id,
        &part_ids,
        &quantities,
        &costs,
    )
    .execute(connection)
    .await?;
    Ok(())
}
