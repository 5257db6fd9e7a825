//! Writes to an order's inspection.

use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::check_item_count;
use super::models::{InspectionItemInput, InspectionRatings};
use super::queries::derive_item_id;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::text::trim_optional;
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::errors::WorkOrderErrorCode;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::LockedWorkOrder;
use crate::work_orders::stages::advance_stage;
use crate::workshops::scope::WorkshopScope;

/// What an inspection item copies from the checklist.
struct ItemTemplate {
    section: Option<String>,
    section_ar: Option<String>,
    name: String,
    name_ar: Option<String>,
    position: Option<i32>,
}

/// Saves the ratings. The first one moves a checked-in order to inspecting.
pub async fn rate_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    ratings: &InspectionRatings,
) -> ApiResult<()> {
    order.require_open()?;
    if ratings.items.is_empty() {
        return Err(FieldError::new("items", FieldErrorCode::Required).into());
    }
    check_item_count(ratings.items.len() as i64)?;
    let rated_at = scope.clamp_occurred_at(ratings.occurred_at);
    for (index, item) in ratings.items.iter().enumerate() {
        if !update_item(connection, scope, order.id, item, rated_at).await? {
            let template = load_template(connection, scope, item, index).await?;
            insert_item(connection, scope, order.id, item, template, rated_at).await?;
        }
    }
    check_item_count(count_items(connection, scope, order.id).await?)?;
    advance_stage(connection, scope, order, Stage::Inspecting).await
}

/// Tells whether the order has the item. A rating that is newer than `rated_at` stays.
async fn update_item(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    item: &InspectionItemInput,
    rated_at: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE inspection_items
         SET rating = CASE WHEN rated_at <= $7 THEN $5 ELSE rating END,
             note = CASE WHEN $6::text IS NOT NULL AND (rated_at <= $7 OR note IS NULL)
                 THEN nullif($6, '') ELSE note END,
             rated_at = greatest(rated_at, $7)
         WHERE workshop_id = $1 AND work_order_id = $2 AND (id = $3 OR checklist_item_id = $4)",
        scope.workshop.id,
        work_order_id,
        item.id,
        item.checklist_item_id,
        item.rating,
        item.note.as_deref().map(str::trim),
        rated_at,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

async fn load_template(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    item: &InspectionItemInput,
    index: usize,
) -> ApiResult<ItemTemplate> {
    let Some(checklist_item_id) = item.checklist_item_id else {
        let name = trim_optional(item.name.as_deref()).ok_or_else(|| {
            FieldError::new(format!("items.{index}.name"), FieldErrorCode::Required)
        })?;
        return Ok(ItemTemplate {
            section: None,
            section_ar: None,
            name: name.into(),
            name_ar: None,
            position: None,
        });
    };
    sqlx::query_as!(
        ItemTemplate,
        r#"SELECT section AS "section?", section_ar, name, name_ar, position AS "position?"
           FROM checklist_items WHERE workshop_id = $1 AND id = $2"#,
        scope.workshop.id,
        checklist_item_id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("checklist item")
}

async fn insert_item(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    item: &InspectionItemInput,
    template: ItemTemplate,
    rated_at: Timestamp,
) -> ApiResult<()> {
    let derived_id = item
        .checklist_item_id
        .map(|id| derive_item_id(work_order_id, id));
    // No row is inserted when the client's id belongs to an item of another order.
    sqlx::query!(
        "INSERT INTO inspection_items (id, workshop_id, work_order_id, checklist_item_id, section,
             section_ar, name, name_ar, position, rating, note, rated_at)
         SELECT $1, $2, $3, $4, $5, $6, $7, $8, coalesce($9, count(*)::int), $10, $11, $12
         FROM inspection_items WHERE workshop_id = $2 AND work_order_id = $3
         ON CONFLICT DO NOTHING RETURNING id",
        item.id.or(derived_id).unwrap_or_else(Uuid::now_v7),
        scope.workshop.id,
        work_order_id,
        item.checklist_item_id,
        template.section,
        template.section_ar,
        template.name,
        template.name_ar,
        template.position,
        item.rating,
        trim_optional(item.note.as_deref()),
        rated_at,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("inspection item")?;
    Ok(())
}

/// Marks the inspection as finished. Repeating it keeps the first time.
pub async fn finish_inspection(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
    occurred_at: Option<Timestamp>,
) -> ApiResult<()> {
    order.require_open()?;
    if count_items(connection, scope, order.id).await? == 0 {
        let message = format!("work order {} has no rated inspection item", order.number);
        return Err(ApiError::conflict(
            WorkOrderErrorCode::InspectionEmpty,
            message,
        ));
    }
    let result = sqlx::query!(
        "UPDATE work_orders SET inspection_finished_at = $2
         WHERE id = $1 AND inspection_finished_at IS NULL",
        order.id,
        scope.clamp_occurred_at(occurred_at),
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() > 0 {
        let details = EventDetails {
            membership_id: order.technician_id,
            occurred_at,
            ..Default::default()
        };
        let kind = WorkOrderEventKind::InspectionFinished;
        record_event(connection, scope, order.id, kind, details).await?;
    }
    Ok(())
}

async fn count_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM inspection_items
           WHERE workshop_id = $1 AND work_order_id = $2"#,
        scope.workshop.id,
        work_order_id,
    )
    .fetch_one(connection)
    .await
}
