use aws_lc_rs::digest::{SHA256, digest};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Inspection, InspectionItem, UnratedItem};
use crate::http::{ApiResult, OrNotFound};
use crate::workshops::scope::WorkshopScope;

pub async fn load_inspection(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<Inspection> {
    let order = sqlx::query!(
        r#"SELECT o.stage, o.complaint, o.inspection_finished_at,
               build_vehicle_summary(v) AS "vehicle!"
           FROM work_orders o JOIN vehicles v ON v.id = o.vehicle_id
           WHERE o.workshop_id = $1 AND o.id = $2"#,
        scope.workshop.id,
        work_order_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("work order")?;
    Ok(Inspection {
        work_order_id,
        stage: order.stage,
        vehicle: order.vehicle,
        complaint: order.complaint,
        finished_at: order.inspection_finished_at,
        items: list_inspection_items(connection, scope, work_order_id).await?,
        unrated_items: list_unrated_items(connection, scope, work_order_id).await?,
    })
}

/// Lists the rated items in checklist order, then the findings outside the checklist.
pub async fn list_inspection_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<Vec<InspectionItem>> {
    Ok(sqlx::query!(
        r#"SELECT i.id, i.checklist_item_id, i.section, i.section_ar, i.name, i.name_ar, i.rating,
               i.note, coalesce(c.position, i.position) AS "position!",
               array_remove(array_agg(p.id ORDER BY p.taken_at, p.id), NULL) AS "photo_ids!"
           FROM inspection_items i
           LEFT JOIN checklist_items c ON c.workshop_id = $1 AND c.id = i.checklist_item_id
           LEFT JOIN photos p
               ON p.workshop_id = $1 AND p.work_order_id = $2 AND p.inspection_item_id = i.id
           WHERE i.workshop_id = $1 AND i.work_order_id = $2
           GROUP BY i.id, c.id ORDER BY i.checklist_item_id IS NULL, "position!""#,
        scope.workshop.id,
        work_order_id,
    )
    .map(|row| InspectionItem {
        id: row.id,
        checklist_item_id: row.checklist_item_id,
        section: row.section,
        section_ar: row.section_ar,
        name: row.name,
        name_ar: row.name_ar,
        position: row.position,
        rating: row.rating,
        note: row.note,
        photos: row
            .photo_ids
            .into_iter()
            .map(|id| scope.sign_media_urls(id))
            .collect(),
    })
    .fetch_all(connection)
    .await?)
}

async fn list_unrated_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<UnratedItem>> {
    sqlx::query!(
        "SELECT id, section, section_ar, name, name_ar, position FROM checklist_items c
         WHERE workshop_id = $1 AND archived_at IS NULL AND NOT EXISTS (
             SELECT FROM inspection_items i
             WHERE i.workshop_id = $1 AND i.work_order_id = $2 AND i.checklist_item_id = c.id)
         ORDER BY position, id",
        scope.workshop.id,
        work_order_id,
    )
    .map(|row| UnratedItem {
        id: derive_item_id(work_order_id, row.id),
        checklist_item_id: row.id,
        section: row.section,
        section_ar: row.section_ar,
        name: row.name,
        name_ar: row.name_ar,
        position: row.position,
    })
    .fetch_all(connection)
    .await
}

/// Returns the id of the inspection item that rates `checklist_item_id` on an order.
pub fn derive_item_id(work_order_id: Uuid, checklist_item_id: Uuid) -> Uuid {
    let input = [*work_order_id.as_bytes(), *checklist_item_id.as_bytes()].concat();
    let hash = digest(&SHA256, &input);
    let bytes = std::array::from_fn(|index| hash.as_ref()[index]);
    uuid::Builder::from_custom_bytes(bytes).into_uuid()
}
