use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::http::ApiResult;
use crate::vehicles::summary::VehicleSummary;
use crate::work_orders::{StageCounts, ViewCounts, count_stages, count_views};
use crate::workshops::scope::WorkshopScope;

/// The work order figures that the owner's and reception's homes share.
#[derive(Serialize, ToSchema)]
pub struct OrderFigures {
    pub stages: StageCounts,
    pub views: ViewCounts,
    /// The late order with the earliest promised time.
    pub most_delayed: Option<DelayedOrder>,
}

#[derive(Serialize, ToSchema)]
pub struct DelayedOrder {
    pub vehicle: VehicleSummary,
    pub promised_at: Timestamp,
}

pub async fn load_order_figures(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<OrderFigures> {
    Ok(OrderFigures {
        stages: count_stages(connection, scope).await?,
        views: count_views(connection, scope).await?,
        most_delayed: find_most_delayed_order(connection, scope).await?,
    })
}

async fn find_most_delayed_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<Option<DelayedOrder>> {
    sqlx::query!(
        r#"SELECT o.promised_at AS "promised_at!",
               (SELECT build_vehicle_summary(v) FROM vehicles v WHERE v.id = o.vehicle_id) AS "vehicle!"
           FROM work_orders o WHERE o.workshop_id = $1 AND is_work_order_late(o, $2)
           ORDER BY o.promised_at LIMIT 1"#,
        scope.workshop.id,
        scope.now,
    )
    .map(|row| DelayedOrder {
        vehicle: row.vehicle,
        promised_at: row.promised_at,
    })
    .fetch_optional(connection)
    .await
}
