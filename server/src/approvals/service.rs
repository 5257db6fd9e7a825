//! Resolves an approval token and applies what its holder does.

use axum::http::StatusCode;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::accounts::enums::Locale;
use crate::estimates::enums::{EstimateStatus, ResponseChannel};
use crate::estimates::errors::EstimateErrorCode;
use crate::estimates::lifecycle::{
    get_expiry_error_code, load_open_estimate, require_no_final_invoice, resolve_status,
};
use crate::estimates::models::EstimateResponse;
use crate::estimates::responses::{apply_response, is_stored_response};
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::infra::changes::{Change, ChangeSubject};
use crate::state::AppState;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::{LockedWorkOrder, lock_work_order};
use crate::workshops::scope::{WorkshopScope, load_workshop_context};

pub struct ApprovalLink {
    /// It has no actor: the token, not an account, authorizes the answer.
    pub scope: WorkshopScope,
    pub work_order_id: Uuid,
    pub estimate_id: Uuid,
    pub customer_locale: Locale,
    pub workshop_phone: Option<String>,
    /// Why the link no longer works.
    pub expiry_code: Option<EstimateErrorCode>,
}

impl ApprovalLink {
    /// Refuses with 410, naming the workshop so that the customer can call it.
    pub fn require_valid(&self) -> ApiResult<()> {
        let Some(code) = self.expiry_code else {
            return Ok(());
        };
        let message = format!("approval link is no longer valid: {code:?}");
        Err(ApiError::new(StatusCode::GONE, code, message)
            .with_param("workshop_name", &self.scope.workshop.name)
            .with_param(
                "workshop_phone",
                self.workshop_phone.as_deref().unwrap_or_default(),
            ))
    }

    pub fn build_change(&self) -> Change {
        self.scope
            .build_change(ChangeSubject::WorkOrder(self.work_order_id))
    }
}

pub async fn find_link(
    connection: &mut PgConnection,
    state: &AppState,
    token: &str,
) -> ApiResult<Option<ApprovalLink>> {
    let row = sqlx::query!(
        r#"SELECT e.id, e.workshop_id, e.work_order_id, e.status, e.expiry_reason, e.expires_at,
               e.token <> $1 AS "is_replaced!", w.closed_at IS NOT NULL AS "is_workshop_closed!",
               c.locale, w.phone
           FROM estimates e
           JOIN work_orders o ON o.id = e.work_order_id
           JOIN customers c ON c.id = o.customer_id
           JOIN workshops w ON w.id = e.workshop_id
           WHERE e.token = $1
               OR e.id = (SELECT estimate_id FROM replaced_approval_tokens WHERE token = $1)"#,
        token,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };

    let workshop = load_workshop_context(connection, row.workshop_id).await?;
    let scope = WorkshopScope::new(state, workshop, None);
    let expiry_code = match resolve_status(row.status, row.expires_at, scope.now) {
        _ if row.is_replaced => Some(EstimateErrorCode::EstimateReplaced),
        EstimateStatus::Expired => Some(get_expiry_error_code(row.expiry_reason)),
        EstimateStatus::Sent if row.is_workshop_closed => {
            Some(EstimateErrorCode::EstimateWithdrawn)
        }
        _ => None,
    };
    Ok(Some(ApprovalLink {
        scope,
        work_order_id: row.work_order_id,
        estimate_id: row.id,
        customer_locale: row.locale,
        workshop_phone: row.phone,
        expiry_code,
    }))
}

/// Locks the link's order, and refuses unless the link is valid once the lock is held.
pub async fn lock_link(
    connection: &mut PgConnection,
    state: &AppState,
    token: &str,
) -> ApiResult<(ApprovalLink, LockedWorkOrder)> {
    let link = find_link(connection, state, token)
        .await?
        .or_not_found("estimate")?;
    let order = lock_work_order(connection, &link.scope, link.work_order_id).await?;
    // A revision or a resend may have committed while this transaction waited for the lock.
    let link = find_link(connection, state, token)
        .await?
        .or_not_found("estimate")?;
    link.require_valid()?;
    Ok((link, order))
}

/// Records the first view of a link that awaits an answer, and tells whether this was it.
pub async fn record_view(connection: &mut PgConnection, link: &ApprovalLink) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE estimates SET viewed_at = $2 WHERE id = $1 AND status = 'sent' AND viewed_at IS NULL",
        link.estimate_id,
        link.scope.now,
    )
    .execute(&mut *connection)
    .await?;
    let is_first_view = result.rows_affected() > 0;
    if is_first_view {
        let kind = WorkOrderEventKind::EstimateViewed;
        record_event(
            connection,
            &link.scope,
            link.work_order_id,
            kind,
            EventDetails::default(),
        )
        .await?;
    }
    Ok(is_first_view)
}

/// Repeating the stored answer changes nothing, so a client can retry after a lost response.
pub async fn respond_by_token(
    connection: &mut PgConnection,
    state: &AppState,
    token: &str,
    response: &EstimateResponse,
    channel: ResponseChannel,
) -> ApiResult<ApprovalLink> {
    let (link, mut order) = lock_link(connection, state, token).await?;
    if is_stored_response(connection, &link.scope, link.estimate_id, response).await? {
        return Ok(link);
    }
    load_open_estimate(connection, &link.scope, &order, link.estimate_id).await?;
    order.require_open()?;
    require_no_final_invoice(&order)?;
    apply_response(
        connection,
        &link.scope,
        &mut order,
        link.estimate_id,
        response,
        channel,
    )
    .await?;
    Ok(link)
}
