//! Changes to what an order bills after the customer has answered.

use axum::Json;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::drafts::save_draft;
use super::errors::EstimateErrorCode;
use super::lifecycle::require_no_final_invoice;
use super::models::{Estimate, NewEstimateLine};
use super::queries::load_estimate;
use crate::http::validation::validate_reason;
use crate::http::{ApiError, ApiResult, OrNotFound, RECEPTION, Staff, ValidJson, ValidPath};
use crate::infra::changes::ChangeSubject;
use crate::part_requests::cancel_open_requests;
use crate::tasks::cancel_task_of_line;
use crate::work_orders::enums::{Stage, WorkOrderEventKind};
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::lock_work_order;
use crate::workshops::scope::WorkshopScope;

#[derive(Deserialize, Validate, ToSchema)]
pub struct LineWithdrawal {
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LineCorrection {
    #[validate(nested)]
    pub lines: Vec<NewEstimateLine>,
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
}

/// Takes an approved line off the bill and cancels its open task and part request.
#[utoipa::path(post, path = "/work-orders/{id}/estimate-lines/{line_id}/withdraw", tag = "estimates",
    params(("id" = Uuid, Path), ("line_id" = Uuid, Path)), request_body = LineWithdrawal,
    responses((status = 200, description = "The line's estimate", body = Estimate)))]
pub async fn withdraw_estimate_line(
    staff: Staff<RECEPTION>,
    ValidPath((work_order_id, line_id)): ValidPath<(Uuid, Uuid)>,
    ValidJson(body): ValidJson<LineWithdrawal>,
) -> ApiResult<Json<Estimate>> {
    let mut transaction = staff.begin().await?;
    let mut order = lock_work_order(&mut transaction, &staff, work_order_id).await?;
    if order.stage != Stage::Delivered {
        order.require_open()?;
    }
    require_no_final_invoice(&order)?;
    let reason = body.reason.trim();
    let estimate_id =
        mark_line_withdrawn(&mut transaction, &staff, order.id, line_id, reason).await?;
    cancel_open_requests(&mut transaction, &staff, order.id, Some(line_id)).await?;
    cancel_task_of_line(&mut transaction, &staff, &mut order, line_id).await?;
    let estimate = load_estimate(&mut transaction, &staff, order.id, estimate_id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, estimate).await
}

/// Records lines as approved on a delivered order whose invoice is void. They create no task.
#[utoipa::path(post, path = "/work-orders/{id}/corrected-lines", tag = "estimates",
    params(("id" = Uuid, Path)), request_body = LineCorrection,
    responses((status = 200, description = "The estimate that holds the lines", body = Estimate)))]
pub async fn record_corrected_lines(
    staff: Staff<RECEPTION>,
    ValidPath(work_order_id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<LineCorrection>,
) -> ApiResult<Json<Estimate>> {
    let mut transaction = staff.begin().await?;
    let order = lock_work_order(&mut transaction, &staff, work_order_id).await?;
    if !is_correction_allowed(&mut transaction, &staff, order.id).await? {
        let message = format!(
            "work order {} is not delivered with a void invoice",
            order.number
        );
        return Err(ApiError::conflict(
            EstimateErrorCode::CorrectionNotAllowed,
            message,
        ));
    }
    let id = save_draft(&mut transaction, &staff, &order, &body.lines).await?;
    approve_correction(&mut transaction, &staff, order.id, id, body.reason.trim()).await?;
    let estimate = load_estimate(&mut transaction, &staff, order.id, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, estimate).await
}

pub async fn is_correction_allowed(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM work_orders o
               JOIN invoices i ON (i.workshop_id, i.work_order_id) = (o.workshop_id, o.id)
               WHERE o.workshop_id = $1 AND o.id = $2 AND o.stage = 'delivered'
                   AND NOT o.has_invoice AND i.kind = 'final'
           ) AS "is_allowed!""#,
        scope.workshop.id,
        work_order_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the id of the line's estimate.
async fn mark_line_withdrawn(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    line_id: Uuid,
    reason: &str,
) -> ApiResult<Uuid> {
    let line = sqlx::query!(
        r#"SELECT l.estimate_id, l.description, l.description_ar,
               l.decision = 'approved' AND l.withdrawn_at IS NULL AS "is_billable!"
           FROM estimate_lines l JOIN estimates e ON e.id = l.estimate_id
           WHERE l.workshop_id = $1 AND e.work_order_id = $2 AND l.id = $3"#,
        scope.workshop.id,
        work_order_id,
        line_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("estimate line")?;
    if !line.is_billable {
        let message = format!("line {line_id} is not approved or is already withdrawn");
        return Err(ApiError::conflict(
            EstimateErrorCode::EstimateLineNotBillable,
            message,
        ));
    }
    sqlx::query!(
        "UPDATE estimate_lines SET withdrawn_at = $2, withdrawal_reason = $3 WHERE id = $1",
        line_id,
        scope.now,
        reason,
    )
    .execute(&mut *connection)
    .await?;
    let details = EventDetails {
        subject: Some(&line.description),
        subject_ar: line.description_ar.as_deref(),
        reason: Some(reason),
        ..Default::default()
    };
    record_event(
        connection,
        scope,
        work_order_id,
        WorkOrderEventKind::LineWithdrawn,
        details,
    )
    .await?;
    Ok(line.estimate_id)
}

/// The line counts stay null, so a correction does not affect the approval rate.
async fn approve_correction(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    estimate_id: Uuid,
    reason: &str,
) -> sqlx::Result<()> {
    let lines = sqlx::query!(
        "WITH estimate AS (
             UPDATE estimates SET status = 'responded', responded_at = $3, correction_reason = $4,
                 recorded_by_user_id = $5
             WHERE id = $2)
         UPDATE estimate_lines SET decision = 'approved'
         WHERE workshop_id = $1 AND estimate_id = $2 RETURNING description, description_ar",
        scope.workshop.id,
        estimate_id,
        scope.now,
        reason,
        scope.actor_user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for line in lines {
        let details = EventDetails {
            subject: Some(&line.description),
            subject_ar: line.description_ar.as_deref(),
            reason: Some(reason),
            ..Default::default()
        };
        record_event(
            connection,
            scope,
            work_order_id,
            WorkOrderEventKind::LineCorrected,
            details,
        )
        .await?;
    }
    Ok(())
}
