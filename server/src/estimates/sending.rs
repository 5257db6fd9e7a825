use sqlx::PgConnection;

use super::lifecycle::{LINK_VALIDITY, OpenEstimate};
use super::models::SentEstimate;
use super::queries::load_estimate;
use crate::config::Settings;
use crate::http::ApiResult;
use crate::infra::clock::add_duration;
use crate::infra::secrets::generate_token;
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::LockedWorkOrder;
use crate::work_orders::stages::advance_stage;
use crate::workshops::scope::WorkshopScope;

pub fn build_approval_url(settings: &Settings, token: &str) -> String {
    settings.build_public_url(&format!("/approvals/{token}"))
}

/// Gives the estimate a new link, which replaces any earlier one and is valid for 14 days.
pub async fn issue_approval_link(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    settings: &Settings,
    order: &mut LockedWorkOrder,
    estimate: &OpenEstimate,
) -> ApiResult<SentEstimate> {
    let token = generate_token();
    let expires_at = add_duration(scope.now, LINK_VALIDITY);
    sqlx::query!(
        "WITH replaced AS (
             INSERT INTO replaced_approval_tokens (token, workshop_id, estimate_id)
             SELECT token, workshop_id, id FROM estimates WHERE id = $1 AND token IS NOT NULL)
         UPDATE estimates SET status = 'sent', token = $2, sent_at = $3, expires_at = $4,
             viewed_at = NULL, tax_rate = $5
         WHERE id = $1",
        estimate.id,
        token,
        scope.now,
        expires_at,
        scope.workshop.tax_rate,
    )
    .execute(&mut *connection)
    .await?;
    advance_stage(connection, scope, order, Stage::AwaitingApproval).await?;
    let kind = WorkOrderEventKind::EstimateSent;
    record_event(connection, scope, order.id, kind, EventDetails::default()).await?;

    Ok(SentEstimate {
        id: estimate.id,
        approval_url: build_approval_url(settings, &token),
        token,
        expires_at,
        total: load_estimate(connection, scope, order.id, estimate.id)
            .await?
            .total,
    })
}
