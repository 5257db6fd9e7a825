use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::{DamageType, VehicleView};
use crate::http::validation::validate_note;
use crate::workshops::scope::WorkshopScope;

#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
pub struct DamageMark {
    pub view: VehicleView,
    /// A fraction of the outline's width from its left edge, in every language.
    #[validate(range(min = 0.0, max = 1.0))]
    pub x: f64,
    /// A fraction of the outline's height from its top edge.
    #[validate(range(min = 0.0, max = 1.0))]
    pub y: f64,
    pub r#type: DamageType,
    #[validate(custom(function = "validate_note"))]
    pub note: Option<String>,
}

/// Returns the order's marks in the sequence that numbers them.
pub async fn list_damage_marks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<DamageMark>> {
    sqlx::query_as!(
        DamageMark,
        "SELECT view, x, y, type, note FROM damage_marks
         WHERE workshop_id = $1 AND work_order_id = $2 ORDER BY position",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await
}

pub(super) async fn insert_damage_marks(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    marks: &[DamageMark],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO damage_marks (id, workshop_id, work_order_id, position, view, x, y, type, note)
         SELECT gen_random_uuid(), $1, $2, position, view, x, y, type, nullif(trim(note), '')
         FROM ROWS FROM (jsonb_to_recordset($3)
             AS (view vehicle_view, x float8, y float8, type damage_type, note text))
             WITH ORDINALITY AS mark (view, x, y, type, note, position)",
        scope.workshop.id,
        work_order_id,
        Json(marks) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
