//! The items that each new inspection offers.

use sqlx::PgConnection;
use uuid::Uuid;

use super::check_item_count;
use super::models::{ChecklistItem, ChecklistItemInput, ChecklistItemUpdate};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::text::trim_optional;
use crate::workshops::queries::lock_workshop;
use crate::workshops::scope::WorkshopScope;

const DEFAULT_CHECKLIST_CSV: &str = include_str!("../../data/default_checklist.csv");

pub async fn insert_default_checklist(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> ApiResult<()> {
    let mut reader = csv::Reader::from_reader(DEFAULT_CHECKLIST_CSV.as_bytes());
    for item in reader.deserialize() {
        insert_item(connection, workshop_id, &item.map_err(ApiError::internal)?).await?;
    }
    Ok(())
}

pub async fn list_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<Vec<ChecklistItem>> {
    sqlx::query_as!(
        ChecklistItem,
        "SELECT id, section, section_ar, name, name_ar FROM checklist_items
         WHERE workshop_id = $1 AND archived_at IS NULL ORDER BY position, id",
        scope.workshop.id,
    )
    .fetch_all(connection)
    .await
}

pub async fn create_item(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    item: &ChecklistItemInput,
) -> ApiResult<ChecklistItem> {
    check_item_count(list_items(connection, scope).await?.len() as i64 + 1)?;
    Ok(insert_item(connection, scope.workshop.id, item).await?)
}

async fn insert_item(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    item: &ChecklistItemInput,
) -> sqlx::Result<ChecklistItem> {
    sqlx::query_as!(
        ChecklistItem,
        "INSERT INTO checklist_items (id, workshop_id, section, section_ar, name, name_ar, position)
         SELECT $1, $2, $3, $4, $5, $6, coalesce(max(position) + 1, 0)
         FROM checklist_items WHERE workshop_id = $2
         RETURNING id, section, section_ar, name, name_ar",
        Uuid::now_v7(),
        workshop_id,
        item.section.trim(),
        trim_optional(item.section_ar.as_deref()),
        item.name.trim(),
        trim_optional(item.name_ar.as_deref()),
    )
    .fetch_one(connection)
    .await
}

pub async fn update_item(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: ChecklistItemUpdate,
) -> ApiResult<ChecklistItem> {
    let current = sqlx::query!(
        "SELECT section, section_ar, name, name_ar FROM checklist_items
         WHERE workshop_id = $1 AND id = $2 AND archived_at IS NULL FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("checklist item")?;
    let section = update.section.unwrap_or(current.section);
    let section_ar = update.section_ar.unwrap_or(current.section_ar);
    let name = update.name.unwrap_or(current.name);
    let name_ar = update.name_ar.unwrap_or(current.name_ar);
    Ok(sqlx::query_as!(
        ChecklistItem,
        "UPDATE checklist_items SET section = $2, section_ar = $3, name = $4, name_ar = $5
         WHERE id = $1 RETURNING id, section, section_ar, name, name_ar",
        id,
        section.trim(),
        trim_optional(section_ar.as_deref()),
        name.trim(),
        trim_optional(name_ar.as_deref()),
    )
    .fetch_one(connection)
    .await?)
}

/// Moves `item_ids` to the start, in that order. An archived item among them is accepted, since
/// another device may have removed it.
pub async fn reorder_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    item_ids: &[Uuid],
) -> ApiResult<()> {
    lock_workshop(connection, scope.workshop.id).await?;
    let stored_ids = sqlx::query_scalar!(
        "UPDATE checklist_items c SET position = ordered.position
         FROM (SELECT id, row_number() OVER (ORDER BY array_position($2, id), position, id) AS position
               FROM checklist_items WHERE workshop_id = $1) ordered
         WHERE c.id = ordered.id RETURNING c.id",
        scope.workshop.id,
        item_ids,
    )
    .fetch_all(connection)
    .await?;
    if item_ids.iter().all(|id| stored_ids.contains(id)) {
        return Ok(());
    }
    Err(ApiError::not_found("checklist item"))
}

pub async fn archive_item(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE checklist_items SET archived_at = $3 WHERE workshop_id = $1 AND id = $2 RETURNING id",
        scope.workshop.id,
        id,
        scope.now,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("checklist item")?;
    Ok(())
}
