use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::SupplierOrderStatus;
use super::models::{
    SupplierOrder, SupplierOrderDetail, SupplierOrderFilter, SupplierOrderLine, SupplierOrderPage,
};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::parts::models::PartSummary;
use crate::workshops::scope::WorkshopScope;

/// Lists orders, newest first.
pub async fn list_supplier_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &SupplierOrderFilter,
    page: &PageQuery,
) -> ApiResult<SupplierOrderPage> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM supplier_orders o
         WHERE workshop_id = $1 AND matches_supplier_order_filter(o, $2, $3)
             AND ($4::int IS NULL OR number < $4)
         ORDER BY number DESC LIMIT $5",
        scope.workshop.id,
        filter.status,
        filter.supplier_id,
        page.decode_cursor::<i32>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut items = select_orders(connection, scope, &ids).await?;
    let next_cursor = page.truncate_rows(&mut items, |order| order.number);
    let total_count = match filter.status {
        Some(SupplierOrderStatus::Draft | SupplierOrderStatus::Ordered) => {
            Some(summarize_supplier_orders(connection, scope, filter).await?)
        }
        _ => None,
    };
    Ok(SupplierOrderPage {
        items,
        next_cursor,
        total_count,
    })
}

/// Counts the orders that `filter` lists.
pub async fn summarize_supplier_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &SupplierOrderFilter,
) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM supplier_orders o
           WHERE o.workshop_id = $1 AND matches_supplier_order_filter(o, $2, $3)"#,
        scope.workshop.id,
        filter.status,
        filter.supplier_id,
    )
    .fetch_one(connection)
    .await?)
}

pub async fn load_supplier_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<SupplierOrderDetail> {
    let mut orders = select_orders(connection, scope, &[id]).await?;
    let order = orders.pop().or_not_found("supplier order")?;
    let lines = sqlx::query!(
        r#"SELECT l.id, l.part_id, l.qty, l.received_qty, l.cost, p.sku, p.name, p.name_ar, p.unit,
               calculate_supplier_line_total(l, $3, $4) AS "total!"
           FROM supplier_order_lines l JOIN parts p ON p.id = l.part_id
           WHERE l.workshop_id = $1 AND l.supplier_order_id = $2 ORDER BY l.position"#,
        scope.workshop.id,
        id,
        order.status,
        scope.workshop.currency.minor_units.cast_signed(),
    )
    .map(|row| SupplierOrderLine {
        id: row.id,
        part_id: row.part_id,
        part: PartSummary {
            id: row.part_id,
            sku: row.sku,
            name: row.name,
            name_ar: row.name_ar,
            unit: row.unit,
        },
        qty: row.qty.into(),
        received_qty: row.received_qty.into(),
        cost: scope.to_money(row.cost),
        total: scope.to_money(row.total),
    })
    .fetch_all(connection)
    .await?;
    Ok(SupplierOrderDetail { order, lines })
}

async fn select_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> ApiResult<Vec<SupplierOrder>> {
    Ok(sqlx::query!(
        r#"SELECT o.id, o.number, o.supplier_id, o.status, o.created_at, o.ordered_at, o.closed_at,
               s.name AS "supplier_name!", s.phone, lines.count AS "line_count!",
               lines.total AS "total!", lines.is_partly_received AS "is_partly_received!"
           FROM supplier_orders o
           JOIN suppliers s ON s.id = o.supplier_id
           CROSS JOIN LATERAL (
               SELECT count(*), sum(calculate_supplier_line_total(l, o.status, $3)) AS total,
                   bool_or(l.received_qty > 0) AND bool_or(l.received_qty < l.qty) AS is_partly_received
               FROM supplier_order_lines l
               WHERE l.workshop_id = $1 AND l.supplier_order_id = o.id) lines
           WHERE o.workshop_id = $1 AND o.id = ANY ($2)
           ORDER BY o.number DESC"#,
        scope.workshop.id,
        ids,
        scope.workshop.currency.minor_units.cast_signed(),
    )
    .map(|row| SupplierOrder {
        id: row.id,
        number: row.number,
        supplier_id: row.supplier_id,
        supplier_name: row.supplier_name,
        supplier_phone: row.phone,
        status: row.status,
        line_count: row.line_count,
        is_partly_received: row.is_partly_received,
        total: scope.to_money(row.total),
        created_at: row.created_at,
        ordered_at: row.ordered_at,
        closed_at: row.closed_at,
    })
    .fetch_all(connection)
    .await?)
}
