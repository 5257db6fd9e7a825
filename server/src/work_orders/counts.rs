//! The work order figures of the homes and of the list's filters.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::http::ApiResult;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct StageCounts {
    pub checked_in: i64,
    pub inspecting: i64,
    pub awaiting_approval: i64,
    pub in_progress: i64,
    pub ready: i64,
}

/// The length of the list of each `WorkOrderView`.
#[derive(Serialize, ToSchema)]
pub struct ViewCounts {
    pub delivered_today: i64,
    pub late: i64,
    pub awaiting_estimate: i64,
    pub stalled_estimate: i64,
    pub unassigned_tasks: i64,
    pub ready_to_invoice: i64,
    pub delivered_without_invoice: i64,
}

/// Counts the open orders of each stage.
pub async fn count_stages(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<StageCounts> {
    Ok(sqlx::query_as!(
        StageCounts,
        r#"SELECT count(*) FILTER (WHERE stage = 'checked_in') AS "checked_in!",
               count(*) FILTER (WHERE stage = 'inspecting') AS "inspecting!",
               count(*) FILTER (WHERE stage = 'awaiting_approval') AS "awaiting_approval!",
               count(*) FILTER (WHERE stage = 'in_progress') AS "in_progress!",
               count(*) FILTER (WHERE stage = 'ready') AS "ready!"
           FROM work_orders WHERE workshop_id = $1 AND stage < 'delivered'"#,
        scope.workshop.id,
    )
    .fetch_one(connection)
    .await?)
}

pub async fn count_views(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<ViewCounts> {
    Ok(sqlx::query_as!(
        ViewCounts,
        r#"SELECT
               (SELECT count(*) FROM filter_work_orders($1, 'delivered_today', $2, $3))
                   AS "delivered_today!",
               (SELECT count(*) FROM filter_work_orders($1, 'late', $2, $3))
                   AS "late!",
               (SELECT count(*) FROM filter_work_orders($1, 'awaiting_estimate', $2, $3))
                   AS "awaiting_estimate!",
               (SELECT count(*) FROM filter_work_orders($1, 'stalled_estimate', $2, $3))
                   AS "stalled_estimate!",
               (SELECT count(*) FROM filter_work_orders($1, 'unassigned_tasks', $2, $3))
                   AS "unassigned_tasks!",
               (SELECT count(*) FROM filter_work_orders($1, 'ready_to_invoice', $2, $3))
                   AS "ready_to_invoice!",
               (SELECT count(*) FROM filter_work_orders($1, 'delivered_without_invoice', $2, $3))
                   AS "delivered_without_invoice!""#,
        scope.workshop.id,
        scope.now,
        scope.get_today_range()?.start,
    )
    .fetch_one(connection)
    .await?)
}
