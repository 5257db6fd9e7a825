//! Reads a part's stock history.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{StockMovement, StockMovementPage};
use crate::http::{ApiResult, PageQuery};
use crate::workshops::scope::WorkshopScope;

pub async fn list_stock_movements(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_id: Uuid,
    page: &PageQuery,
) -> ApiResult<StockMovementPage> {
    let mut rows = sqlx::query!(
        r#"SELECT m.id, m.kind, m.qty, m.on_hand_after, m.unit_cost, m.reason, m.occurred_at,
               m.part_request_id, m.supplier_order_id, u.display_name AS "actor_name?",
               CASE WHEN m.kind = 'issue' THEN r.qty - r.returned_qty END AS returnable_qty,
               w.number AS "work_order_number?", s.name AS "supplier_name?"
           FROM (SELECT * FROM stock_movements
                 WHERE workshop_id = $1 AND part_id = $2 AND ($3::bigint IS NULL OR id < $3)
                 ORDER BY id DESC LIMIT $4) m
           LEFT JOIN users u ON u.id = m.actor_user_id
           LEFT JOIN part_requests r ON r.id = m.part_request_id
           LEFT JOIN work_orders w ON w.id = r.work_order_id
           LEFT JOIN supplier_orders o ON o.id = m.supplier_order_id
           LEFT JOIN suppliers s ON s.id = o.supplier_id
           ORDER BY m.id DESC"#,
        scope.workshop.id,
        part_id,
        page.decode_cursor::<i64>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| row.id);
    let items = rows.into_iter().map(|row| StockMovement {
        id: row.id.to_string(),
        kind: row.kind,
        qty: row.qty.into(),
        on_hand_after: row.on_hand_after.into(),
        unit_cost: scope.to_money(row.unit_cost),
        reason: row.reason,
        actor_name: row.actor_name,
        part_request_id: row.part_request_id,
        returnable_qty: row.returnable_qty.map(Into::into),
        work_order_number: row.work_order_number,
        supplier_order_id: row.supplier_order_id,
        supplier_name: row.supplier_name,
        occurred_at: row.occurred_at,
    });
    Ok(StockMovementPage {
        items: items.collect(),
        next_cursor,
    })
}
