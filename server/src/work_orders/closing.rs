//! The two ways an order ends: handover and cancellation.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::enums::{PaymentState, Stage, WorkOrderEventKind};
use super::errors::WorkOrderErrorCode;
use super::events::{EventDetails, record_event};
use super::locking::{LockedWorkOrder, lock_work_order};
use super::rules::get_payment_state;
use super::stages::transition_stage;
use crate::http::staff::Member;
use crate::http::validation::validate_reason;
use crate::http::{ApiError, ApiResult, OWNER};
use crate::workshops::scope::WorkshopScope;
use crate::{estimates, part_requests, tasks};

#[derive(Deserialize, Validate, ToSchema)]
pub struct Cancellation {
    #[validate(custom(function = "validate_reason"))]
    pub reason: String,
    /// Puts the parts that were issued to the order back in stock.
    #[serde(default)]
    pub return_parts: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct Handover {
    /// Lets an owner hand over an order that is not invoiced or not paid.
    #[validate(custom(function = "validate_reason"))]
    pub override_reason: Option<String>,
}

pub async fn cancel_work_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    cancellation: &Cancellation,
) -> ApiResult<()> {
    let mut order = lock_work_order(connection, scope, id).await?;
    order.require_open()?;
    require_no_invoice(connection, scope, id).await?;

    let reason = cancellation.reason.trim();
    tasks::cancel_open_tasks(connection, scope, &order).await?;
    close_pending_records(connection, scope, id).await?;
    if cancellation.return_parts {
        part_requests::return_issued_parts(connection, scope, &order, reason).await?;
    }
    transition_stage(
        connection,
        scope,
        &mut order,
        Stage::Cancelled,
        Some(reason),
    )
    .await
}

pub async fn hand_over_work_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    member: &Member,
    id: Uuid,
    handover: &Handover,
) -> ApiResult<()> {
    let mut order = lock_work_order(connection, scope, id).await?;
    // The stage is checked first, so an order that is not ready is never refused for its payment.
    transition_stage(connection, scope, &mut order, Stage::Delivered, None).await?;

    if let Some(refusal) = find_payment_refusal(connection, scope, &order).await? {
        let reason = handover.override_reason.as_deref().ok_or(refusal)?;
        member.require_any_role(OWNER)?;
        let details = EventDetails {
            reason: Some(reason.trim()),
            ..Default::default()
        };
        record_event(
            connection,
            scope,
            id,
            WorkOrderEventKind::HandoverOverridden,
            details,
        )
        .await?;
    }
    close_pending_records(connection, scope, id).await
}

async fn close_pending_records(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    estimates::expire_open_estimates(connection, scope, id).await?;
    part_requests::cancel_open_requests(connection, scope, id, None).await
}

/// Returns the error that refuses a handover without an override, if payment does not allow one.
async fn find_payment_refusal(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
) -> sqlx::Result<Option<ApiError>> {
    let row = sqlx::query!(
        "SELECT payment_terms_days,
             (SELECT balance FROM invoices WHERE workshop_id = $1 AND work_order_id = $2
                  AND kind = 'final' AND status <> 'void') AS balance
         FROM customers WHERE id = $3",
        scope.workshop.id,
        order.id,
        order.customer_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(
        match get_payment_state(row.balance, row.payment_terms_days) {
            PaymentState::Paid | PaymentState::OnTerms => None,
            PaymentState::NotInvoiced => {
                let message = format!("work order {} has no final invoice", order.number);
                Some(ApiError::conflict(
                    WorkOrderErrorCode::HandoverNeedsInvoice,
                    message,
                ))
            }
            PaymentState::Unpaid => {
                let balance = scope.to_money(row.balance.unwrap_or_default());
                let message = format!("work order {} has invoice balance {balance}", order.number);
                let error = ApiError::conflict(WorkOrderErrorCode::HandoverNeedsPayment, message);
                Some(error.with_param("balance", balance))
            }
        },
    )
}

async fn require_no_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<()> {
    let invoice_number = sqlx::query_scalar!(
        "SELECT number FROM invoices
         WHERE workshop_id = $1 AND work_order_id = $2 AND kind <> 'credit_note' AND status <> 'void'
         ORDER BY sequence_number DESC LIMIT 1",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_optional(connection)
    .await?;
    let Some(number) = invoice_number else {
        return Ok(());
    };
    let message = format!("invoice {number} must be voided before the work order is cancelled");
    Err(
        ApiError::conflict(WorkOrderErrorCode::WorkOrderInvoiced, message)
            .with_param("number", number),
    )
}
