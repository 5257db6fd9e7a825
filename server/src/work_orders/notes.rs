//! Staff-only notes on an order.

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::http::validation::validate_reason;
use crate::workshops::scope::WorkshopScope;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewWorkOrderNote {
    #[validate(custom(function = "validate_reason"))]
    pub body: String,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderNote {
    pub id: Uuid,
    pub body: String,
    pub author_name: String,
    pub created_at: Timestamp,
}

pub async fn insert_note(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    note: &NewWorkOrderNote,
) -> sqlx::Result<WorkOrderNote> {
    sqlx::query_as!(
        WorkOrderNote,
        r#"INSERT INTO work_order_notes
               (id, workshop_id, work_order_id, author_user_id, body, created_at)
           VALUES ($1, $2, $3, $4, $5, $6)
           RETURNING id, body, created_at,
               (SELECT display_name FROM users WHERE id = $4) AS "author_name!""#,
        Uuid::now_v7(),
        scope.workshop.id,
        work_order_id,
        scope.actor_user_id,
        note.body.trim(),
        scope.now,
    )
    .fetch_one(connection)
    .await
}

/// Lists the order's notes, newest first.
pub async fn list_notes(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<Vec<WorkOrderNote>> {
    sqlx::query_as!(
        WorkOrderNote,
        "SELECT n.id, n.body, u.display_name AS author_name, n.created_at
         FROM work_order_notes n JOIN users u ON u.id = n.author_user_id
         WHERE n.workshop_id = $1 AND n.work_order_id = $2 ORDER BY n.id DESC",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await
}
