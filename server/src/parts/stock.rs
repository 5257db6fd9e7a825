//! The only code that changes `parts.on_hand`.

use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::StockMovementKind;
use super::errors::StoreErrorCode;
use super::models::{StockAdjustment, StockAdjustmentMode};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::infra::database::collect_column;
use crate::workshops::scope::WorkshopScope;

pub struct NewStockMovement<'a> {
    pub part_id: Uuid,
    pub kind: StockMovementKind,
    /// Negative when stock leaves the store. A movement of zero is skipped.
    pub qty: Decimal,
    /// The default is the part's current cost.
    pub unit_cost: Option<Decimal>,
    pub part_request_id: Option<Uuid>,
    pub supplier_order_id: Option<Uuid>,
    pub reason: Option<&'a str>,
}

impl NewStockMovement<'_> {
    pub fn new(part_id: Uuid, kind: StockMovementKind, qty: Decimal) -> Self {
        Self {
            part_id,
            kind,
            qty,
            unit_cost: None,
            part_request_id: None,
            supplier_order_id: None,
            reason: None,
        }
    }
}

/// Locks the parts in id order, and returns the `on_hand` of each that is in the workshop.
pub async fn lock_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Decimal>> {
    let rows = sqlx::query!(
        "SELECT id, on_hand FROM parts WHERE workshop_id = $1 AND id = ANY($2)
         ORDER BY id FOR NO KEY UPDATE",
        scope.workshop.id,
        part_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.on_hand)).collect())
}

/// Locks the part and returns its `on_hand`.
pub async fn lock_part(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Decimal> {
    let mut stock_by_part = lock_parts(connection, scope, &[id]).await?;
    stock_by_part.remove(&id).or_not_found("part")
}

/// Appends `movements` and applies them to `on_hand`, in three statements for any number of them.
/// Refuses all of them if one would take a part below zero.
pub async fn record_stock_movements(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    movements: &[NewStockMovement<'_>],
) -> ApiResult<()> {
    let part_ids = collect_column(movements, |movement| movement.part_id);
    let quantities = collect_column(movements, |movement| movement.qty);
    let stock_by_part = lock_parts(connection, scope, &part_ids).await?;
    let stock_levels = calculate_stock_levels(stock_by_part, movements)?;

    sqlx::query!(
        "INSERT INTO stock_movements (workshop_id, part_id, kind, qty, on_hand_after, unit_cost,
             part_request_id, supplier_order_id, reason, actor_user_id, occurred_at)
         SELECT $1, m.part_id, m.kind, m.qty, m.on_hand_after, coalesce(m.unit_cost, p.cost),
             m.part_request_id, m.supplier_order_id, m.reason, $2, $3
         FROM unnest($4::uuid[], $5::stock_movement_kind[], $6::numeric[], $7::numeric[],
             $8::numeric[], $9::uuid[], $10::uuid[], $11::text[]) WITH ORDINALITY
             AS m (part_id, kind, qty, on_hand_after, unit_cost, part_request_id,
                 supplier_order_id, reason, position)
         JOIN parts p ON p.id = m.part_id
         WHERE m.qty <> 0 ORDER BY m.position",
        scope.workshop.id,
        scope.actor_user_id,
        scope.now,
        &part_ids,
        collect_column(movements, |movement| movement.kind) as _,
        &quantities,
        &stock_levels,
        collect_column(movements, |movement| movement.unit_cost) as _,
        collect_column(movements, |movement| movement.part_request_id) as _,
        collect_column(movements, |movement| movement.supplier_order_id) as _,
        collect_column(movements, |movement| movement.reason) as _,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE parts p SET on_hand = p.on_hand + change.qty
         FROM (SELECT part_id, sum(qty) AS qty
               FROM unnest($1::uuid[], $2::numeric[]) AS m (part_id, qty) GROUP BY part_id) change
         WHERE p.id = change.part_id",
        &part_ids,
        &quantities,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Appends an opening movement for the `on_hand` with which each part was just inserted. A bulk
/// insert thereby avoids the update of `record_stock_movements`, which rewrites every index entry.
pub async fn record_opening_stock(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO stock_movements (workshop_id, part_id, kind, qty, on_hand_after, unit_cost,
             actor_user_id, occurred_at)
         SELECT workshop_id, id, 'opening', on_hand, on_hand, cost, $2, $3
         FROM parts WHERE id = ANY ($1) AND on_hand > 0",
        part_ids,
        scope.actor_user_id,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn adjust_stock(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_id: Uuid,
    adjustment: &StockAdjustment,
) -> ApiResult<()> {
    let on_hand = lock_part(connection, scope, part_id).await?;
    let qty = match adjustment.mode {
        StockAdjustmentMode::Count => adjustment.qty - on_hand,
        StockAdjustmentMode::Add => adjustment.qty,
        StockAdjustmentMode::Remove => -adjustment.qty,
    };
    let movement = NewStockMovement {
        reason: Some(adjustment.reason.trim()),
        ..NewStockMovement::new(part_id, StockMovementKind::Adjust, qty)
    };
    record_stock_movements(connection, scope, &[movement]).await
}

/// Returns the part's `on_hand` after each of `movements`.
fn calculate_stock_levels(
    mut stock_by_part: HashMap<Uuid, Decimal>,
    movements: &[NewStockMovement<'_>],
) -> ApiResult<Vec<Decimal>> {
    let apply_movement = |movement: &NewStockMovement<'_>| {
        let on_hand = stock_by_part
            .get_mut(&movement.part_id)
            .or_not_found("part")?;
        if *on_hand + movement.qty < Decimal::ZERO {
            let (qty, on_hand) = (movement.qty.abs().normalize(), on_hand.normalize());
            let message = format!("qty {qty} exceeds on_hand {on_hand}");
            return Err(
                ApiError::conflict(StoreErrorCode::InsufficientStock, message)
                    .with_param("qty", qty)
                    .with_param("on_hand", on_hand),
            );
        }
        *on_hand += movement.qty;
        Ok(*on_hand)
    };
    movements.iter().map(apply_movement).collect()
}
