//! The items that each new inspection offers.

use sqlx::PgConnection;
use uuid::Uuid;

use super::check_item_count;
use super::models::{ChecklistItem, ChecklistItemInput};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::text::trim_optional;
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
    item: &ChecklistItemInput,
) -> ApiResult<ChecklistItem> {
    sqlx::query_as!(
        ChecklistItem,
        "UPDATE checklist_items SET section = $3, section_ar = $4, name = $5, name_ar = $6
         WHERE workshop_id = $1 AND id = $2 AND archived_at IS NULL
         RETURNING id, section, section_ar, name, name_ar",
        scope.workshop.id,
        id,
        item.section.trim(),
        trim_optional(item.section_ar.as_deref()),
        item.name.trim(),
        trim_optional(item.name_ar.as_deref()),
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("checklist item")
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
