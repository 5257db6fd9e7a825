use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{PartRequest, PartRequestFilter, PartRequestPage};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::infra::database::begin_keyed_read;
use crate::parts::models::PartSummary;
use crate::workshops::scope::WorkshopScope;

#[derive(Default)]
struct Selection<'a> {
    filter: PartRequestFilter,
    work_order_ids: Option<&'a [Uuid]>,
    is_newest_first: bool,
}

/// Lists open requests oldest first, and any other selection newest first.
pub async fn list_part_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PartRequestFilter,
    page: &PageQuery,
) -> ApiResult<PartRequestPage> {
    let selection = Selection {
        filter: *filter,
        is_newest_first: !filter.is_queue(),
        ..Selection::default()
    };
    let mut requests = select_page(connection, scope, selection, page).await?;
    if filter.is_queue() {
        requests.total_count = Some(summarize_part_requests(connection, scope, filter).await?);
    }
    Ok(requests)
}

/// Counts the requests that `filter` lists.
pub async fn summarize_part_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PartRequestFilter,
) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM part_requests r LEFT JOIN parts p ON p.id = r.part_id
           WHERE r.workshop_id = $1 AND matches_part_request_filter(r, p, $2, $3)"#,
        scope.workshop.id,
        filter.status,
        filter.short,
    )
    .fetch_one(connection)
    .await?)
}

/// Lists the requests of the open orders that the technician works on, newest first.
pub async fn list_technician_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Uuid,
    page: &PageQuery,
) -> ApiResult<PartRequestPage> {
    let work_order_ids = sqlx::query_scalar!(
        "SELECT o.id FROM work_orders o
         WHERE o.workshop_id = $1 AND o.closed_at IS NULL AND (o.technician_id = $2 OR $2 = ANY(
             SELECT t.technician_id FROM tasks t WHERE t.workshop_id = $1 AND t.work_order_id = o.id))",
        scope.workshop.id,
        technician_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let selection = Selection {
        work_order_ids: Some(&work_order_ids),
        is_newest_first: true,
        ..Selection::default()
    };
    select_page(connection, scope, selection, page).await
}

/// Lists all of an order's requests, oldest first.
pub async fn list_order_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<Vec<PartRequest>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM part_requests WHERE workshop_id = $1 AND work_order_id = $2",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_requests(connection, scope, &ids).await
}

pub(super) async fn load_request(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<PartRequest> {
    let mut requests = load_requests(connection, scope, &[id]).await?;
    requests.pop().or_not_found("part request")
}

async fn select_page(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    selection: Selection<'_>,
    page: &PageQuery,
) -> ApiResult<PartRequestPage> {
    let (cursor_time, cursor_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let mut keys = sqlx::query!(
        "SELECT r.id, r.created_at FROM part_requests r LEFT JOIN parts p ON p.id = r.part_id
         WHERE r.workshop_id = $1 AND matches_part_request_filter(r, p, $2, $3)
             AND ($4::uuid[] IS NULL OR r.work_order_id = ANY($4))
             AND ($6::timestamptz IS NULL OR CASE WHEN $5
                 THEN (r.created_at, r.id) < ($6, $7) ELSE (r.created_at, r.id) > ($6, $7) END)
         ORDER BY CASE WHEN $5 THEN r.created_at END DESC, CASE WHEN $5 THEN r.id END DESC,
             r.created_at, r.id
         LIMIT $8",
        scope.workshop.id,
        selection.filter.status,
        selection.filter.short,
        selection.work_order_ids,
        selection.is_newest_first,
        cursor_time,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut keys, |key| (key.created_at, key.id));
    let ids: Vec<Uuid> = keys.iter().map(|key| key.id).collect();
    let mut transaction = begin_keyed_read(connection).await?;
    let mut items = load_requests(&mut transaction, scope, &ids).await?;
    if selection.is_newest_first {
        items.reverse();
    }
    Ok(PartRequestPage {
        items,
        next_cursor,
        total_count: None,
    })
}

/// Loads the workshop's requests `ids`, oldest first.
pub(super) async fn load_requests(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> ApiResult<Vec<PartRequest>> {
    // The WHERE clause hides the length of `ids` and the workshop's indexes from the planner, so
    // that one cached plan, a lookup by id, serves every call.
    Ok(sqlx::query!(
        r#"SELECT r.id, r.work_order_id, r.part_id, r.line_id, r.qty, r.returned_qty, r.status,
               r.requested_by, r.rejection_reason, r.created_at, r.resolved_at,
               p.sku, p.name, p.name_ar, p.unit, p.on_hand, o.number,
               is_part_request_short(r, p) AS "is_short!",
               coalesce(ordered.qty, 0) AS "on_order!",
               build_vehicle_summary(v) AS "vehicle!",
               (SELECT u.display_name FROM memberships m JOIN users u ON u.id = m.user_id
                WHERE m.id = coalesce(r.requested_by, o.technician_id)) AS recipient_name
           FROM part_requests r
           JOIN parts p ON p.id = r.part_id
           JOIN work_orders o ON o.id = r.work_order_id
           JOIN vehicles v ON v.id = o.vehicle_id
           LEFT JOIN parts_on_order ordered ON ordered.workshop_id = $1 AND ordered.part_id = r.part_id
           WHERE r.id = ANY (ARRAY(SELECT unnest($2::uuid[])))
               AND r.workshop_id IS NOT DISTINCT FROM $1
           ORDER BY r.created_at, r.id"#,
        scope.workshop.id,
        ids,
    )
    .map(|row| PartRequest {
        id: row.id,
        work_order_id: row.work_order_id,
        work_order_number: row.number,
        vehicle: row.vehicle,
        part_id: row.part_id,
        part: PartSummary {
            id: row.part_id,
            sku: row.sku,
            name: row.name,
            name_ar: row.name_ar,
            unit: row.unit,
        },
        line_id: row.line_id,
        qty: row.qty.into(),
        returned_qty: row.returned_qty.into(),
        on_hand: row.on_hand.into(),
        on_order: row.on_order.into(),
        status: row.status,
        is_short: row.is_short,
        requested_by: row.requested_by,
        recipient_name: row.recipient_name,
        rejection_reason: row.rejection_reason,
        created_at: row.created_at,
        resolved_at: row.resolved_at,
    })
    .fetch_all(connection)
    .await?)
}
