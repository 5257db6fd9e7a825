//! Applies a customer's answer, however it arrived.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{LineDecision, ResponseChannel};
use super::models::EstimateResponse;
use super::signatures::decode_signature;
use crate::http::{ApiError, ApiResult};
use crate::notifications::{notify_customer_if_ready, notify_estimate_response};
use crate::part_requests::create_requests_for_lines;
use crate::tasks::create_tasks_for_lines;
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::LockedWorkOrder;
use crate::work_orders::stages::advance_stage;
use crate::workshops::scope::WorkshopScope;

/// Decides each line of an open estimate, then creates the approved work's tasks and part requests.
/// The actor in `scope`, if there is one, is the member who records the answer.
pub async fn apply_response(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &mut LockedWorkOrder,
    estimate_id: Uuid,
    response: &EstimateResponse,
    channel: ResponseChannel,
) -> ApiResult<()> {
    let signature = response
        .signature
        .as_deref()
        .map(decode_signature)
        .transpose()?;
    let signer_name = response.signer_name.trim();
    let (approved_ids, line_count) =
        decide_lines(connection, scope, estimate_id, &response.approved_line_ids).await?;
    sqlx::query!(
        "UPDATE estimates SET status = 'responded', responded_at = $3, response_channel = $4,
             signer_name = $5, signature_png = $6, recorded_by_user_id = $7,
             sent_at = coalesce(sent_at, $3),
             tax_rate = CASE WHEN status = 'draft' THEN $8 ELSE tax_rate END,
             (line_count, approved_line_count) = (
                 SELECT count(*), count(*) FILTER (WHERE decision = 'approved')
                 FROM estimate_lines WHERE workshop_id = $1 AND estimate_id = $2)
         WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        estimate_id,
        scope.now,
        channel,
        signer_name,
        signature,
        scope.actor_user_id,
        scope.workshop.tax_rate,
    )
    .execute(&mut *connection)
    .await?;

    advance_stage(connection, scope, order, Stage::AwaitingApproval).await?;
    let details = EventDetails {
        subject: Some(signer_name),
        ..Default::default()
    };
    record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::EstimateResponded,
        details,
    )
    .await?;
    // An answer at the counter is no news to the staff who took it.
    if channel != ResponseChannel::Counter {
        notify_estimate_response(connection, scope, order.id, approved_ids.len(), line_count)
            .await?;
    }
    if approved_ids.is_empty() {
        return Ok(notify_customer_if_ready(connection, scope, order).await?);
    }
    advance_stage(connection, scope, order, Stage::InProgress).await?;
    create_tasks_for_lines(connection, scope, order, &approved_ids).await?;
    create_requests_for_lines(connection, scope, order, &approved_ids).await
}

/// Tells whether the estimate's answer has the signer and the approved lines of `response`.
pub async fn is_stored_response(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    estimate_id: Uuid,
    response: &EstimateResponse,
) -> sqlx::Result<bool> {
    let approved_ids = sqlx::query_scalar!(
        r#"SELECT ARRAY(SELECT id FROM estimate_lines
               WHERE workshop_id = $1 AND estimate_id = $2 AND decision = 'approved') AS "ids!"
           FROM estimates WHERE id = $2 AND status = 'responded' AND signer_name = $3"#,
        scope.workshop.id,
        estimate_id,
        response.signer_name.trim(),
    )
    .fetch_optional(connection)
    .await?;
    let requested_ids: HashSet<&Uuid> = response.approved_line_ids.iter().collect();
    Ok(approved_ids.is_some_and(|ids| requested_ids == ids.iter().collect()))
}

/// Returns the ids of the approved lines, without repeats, and the number of all lines.
async fn decide_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    estimate_id: Uuid,
    requested_ids: &[Uuid],
) -> ApiResult<(Vec<Uuid>, usize)> {
    let lines = sqlx::query!(
        "UPDATE estimate_lines
         SET decision = (CASE WHEN id = ANY($3) THEN 'approved' ELSE 'declined' END)::line_decision
         WHERE workshop_id = $1 AND estimate_id = $2 RETURNING id, decision",
        scope.workshop.id,
        estimate_id,
        requested_ids,
    )
    .fetch_all(connection)
    .await?;
    let approved_lines = lines
        .iter()
        .filter(|line| line.decision == LineDecision::Approved);
    let approved_ids: Vec<Uuid> = approved_lines.map(|line| line.id).collect();
    if requested_ids.iter().all(|id| approved_ids.contains(id)) {
        return Ok((approved_ids, lines.len()));
    }
    Err(ApiError::not_found("estimate line"))
}
