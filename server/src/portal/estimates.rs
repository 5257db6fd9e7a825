use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::workshops::{PortalAccount, PortalWorkshop};
use crate::estimates::queries::load_estimate;
use crate::http::ApiResult;
use crate::money::Money;
use crate::vehicles::summary::VehicleSummary;

#[derive(Serialize, ToSchema)]
pub struct PendingEstimate {
    pub token: String,
    pub workshop: PortalWorkshop,
    pub vehicle: VehicleSummary,
    pub total: Money,
    pub expires_at: Timestamp,
}

/// Returns the estimates that await the account's answer, of one order or of all.
pub async fn list_pending_estimates(
    connection: &mut PgConnection,
    account: &PortalAccount,
    work_order_id: Option<Uuid>,
) -> ApiResult<Vec<PendingEstimate>> {
    let rows = sqlx::query!(
        r#"SELECT e.id, e.workshop_id, e.work_order_id, e.token AS "token!",
               e.expires_at AS "expires_at!",
               build_vehicle_summary(v) AS "vehicle!"
           FROM portal_work_orders p
           JOIN estimates e ON (e.workshop_id, e.work_order_id) = (p.workshop_id, p.work_order_id)
           JOIN work_orders o ON o.id = e.work_order_id
           JOIN vehicles v ON v.id = o.vehicle_id
           JOIN workshops w ON w.id = e.workshop_id AND w.closed_at IS NULL
           WHERE p.user_id = $1 AND ($2::uuid IS NULL OR p.work_order_id = $2)
               AND e.status = 'sent' AND e.expires_at > $3
           ORDER BY e.expires_at"#,
        account.user_id,
        work_order_id,
        account.now,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut estimates = Vec::new();
    for row in rows {
        let workshop = account.get_workshop(row.workshop_id)?;
        let estimate =
            load_estimate(connection, &workshop.scope, row.work_order_id, row.id).await?;
        estimates.push(PendingEstimate {
            token: row.token,
            workshop: workshop.details.clone(),
            vehicle: row.vehicle,
            total: estimate.total,
            expires_at: row.expires_at,
        });
    }
    Ok(estimates)
}
