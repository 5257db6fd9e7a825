//! Proposes the lines of a new order from the low-stock list.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{MAX_LINE_COUNT, ReorderLine, ReorderSuggestion};
use crate::http::ApiResult;
use crate::parts::models::PartSummary;
use crate::parts::queries::require_active_parts;
use crate::suppliers::models::Supplier;
use crate::suppliers::queries::load_supplier;
use crate::workshops::scope::WorkshopScope;

/// Suggests whole quantities, of at least one, that bring stock to twice `min_level` once open
/// requests are issued and submitted orders arrive. A low-stock part that those orders already lift
/// above its `min_level` is left out, unless it is `part_id`.
pub async fn build_reorder_suggestion(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_id: Option<Uuid>,
) -> ApiResult<ReorderSuggestion> {
    require_active_parts(connection, scope, part_id.as_slice()).await?;
    let lines = sqlx::query!(
        r#"SELECT p.id, p.sku, p.name, p.name_ar, p.unit, p.cost,
               greatest(ceil(2 * p.min_level - projected.qty), 1) AS "qty!"
           FROM parts p
           LEFT JOIN parts_on_order ordered ON ordered.workshop_id = $1 AND ordered.part_id = p.id
           LEFT JOIN (SELECT part_id, sum(qty) AS qty FROM part_requests
                      WHERE workshop_id = $1 AND status = 'requested' GROUP BY part_id) requested
               ON requested.part_id = p.id
           CROSS JOIN LATERAL (
               SELECT p.on_hand + coalesce(ordered.qty, 0) - coalesce(requested.qty, 0) AS qty
           ) projected
           WHERE p.workshop_id = $1 AND CASE WHEN $2::uuid IS NOT NULL THEN p.id = $2
               ELSE matches_part_filter(p, NULL, true, false) AND projected.qty <= p.min_level END
           ORDER BY p.name, p.id LIMIT $3"#,
        scope.workshop.id,
        part_id,
        i64::from(MAX_LINE_COUNT),
    )
    .map(|row| ReorderLine {
        qty: row.qty.into(),
        cost: scope.to_money(row.cost),
        part: PartSummary {
            id: row.id,
            sku: row.sku,
            name: row.name,
            name_ar: row.name_ar,
            unit: row.unit,
        },
    })
    .fetch_all(&mut *connection)
    .await?;
    let part_ids: Vec<Uuid> = lines.iter().map(|line| line.part.id).collect();
    let supplier = find_last_supplier(connection, scope, &part_ids).await?;
    Ok(ReorderSuggestion { supplier, lines })
}

async fn find_last_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_ids: &[Uuid],
) -> ApiResult<Option<Supplier>> {
    let supplier_id = sqlx::query_scalar!(
        "SELECT o.supplier_id FROM supplier_order_lines l
         JOIN supplier_orders o ON o.id = l.supplier_order_id
         JOIN suppliers s ON s.id = o.supplier_id
         WHERE l.workshop_id = $1 AND l.part_id = ANY($2)
             AND o.status IN ('ordered', 'received') AND s.archived_at IS NULL
         ORDER BY o.number DESC LIMIT 1",
        scope.workshop.id,
        part_ids,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match supplier_id {
        Some(id) => Ok(Some(load_supplier(connection, scope, id).await?)),
        None => Ok(None),
    }
}
