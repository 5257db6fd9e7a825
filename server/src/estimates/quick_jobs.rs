//! A walk-in's packages, approval at the counter and assignment, in one transaction.

use axum::Json;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::drafts::save_draft;
use super::enums::ResponseChannel;
use super::errors::EstimateErrorCode;
use super::lifecycle::lock_estimable_order;
use super::models::{Estimate, EstimateResponse};
use super::queries::load_estimate;
use super::responses::apply_response;
use crate::http::validation::validate_name;
use crate::http::{ApiError, ApiResult, RECEPTION, Staff, ValidJson, ValidPath};
use crate::infra::changes::ChangeSubject;
use crate::memberships::technicians::lock_technician;
use crate::service_packages::collect_package_lines;
use crate::work_orders::assign_technician;
use crate::work_orders::locking::LockedWorkOrder;
use crate::workshops::currency_change::lock_currency;
use crate::workshops::scope::WorkshopScope;

#[derive(Deserialize, Validate, ToSchema)]
pub struct QuickJob {
    pub service_package_ids: Vec<Uuid>,
    /// Who approved at the counter.
    #[validate(custom(function = "validate_name"))]
    pub signer_name: String,
    /// The default is the order's technician.
    pub technician_id: Option<Uuid>,
}

#[utoipa::path(post, path = "/work-orders/{id}/quick-job", tag = "estimates",
    params(("id" = Uuid, Path)), request_body = QuickJob,
    responses((status = 200, description = "The approved estimate", body = Estimate)))]
pub async fn start_quick_job(
    staff: Staff<RECEPTION>,
    ValidPath(work_order_id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<QuickJob>,
) -> ApiResult<Json<Estimate>> {
    let mut transaction = staff.begin().await?;
    lock_currency(&mut transaction, &staff).await?;
    lock_technician(&mut transaction, &staff, body.technician_id).await?;
    let mut order = lock_estimable_order(&mut transaction, &staff, work_order_id).await?;
    let lines = collect_package_lines(&mut transaction, &staff, &body.service_package_ids).await?;
    if body.technician_id.is_some() {
        assign_technician(&mut transaction, &staff, &mut order, body.technician_id).await?;
    }
    require_no_open_estimate(&mut transaction, &staff, &order).await?;

    let id = save_draft(&mut transaction, &staff, &order, &lines).await?;
    let draft = load_estimate(&mut transaction, &staff, order.id, id).await?;
    let response = EstimateResponse {
        signer_name: body.signer_name,
        approved_line_ids: draft.lines.iter().map(|line| line.id).collect(),
        signature: None,
    };
    let channel = ResponseChannel::Counter;
    apply_response(&mut transaction, &staff, &mut order, id, &response, channel).await?;
    let estimate = load_estimate(&mut transaction, &staff, order.id, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, estimate).await
}

/// A quick job would otherwise overwrite a draft or expire a link without anyone noticing.
async fn require_no_open_estimate(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    order: &LockedWorkOrder,
) -> ApiResult<()> {
    let open_id = sqlx::query_scalar!(
        "SELECT id FROM estimates
         WHERE workshop_id = $1 AND work_order_id = $2 AND status IN ('draft', 'sent')",
        scope.workshop.id,
        order.id,
    )
    .fetch_optional(connection)
    .await?;
    let Some(id) = open_id else {
        return Ok(());
    };
    let message = format!("work order {} has the open estimate {id}", order.number);
    Err(ApiError::conflict(
        EstimateErrorCode::EstimateAlreadyOpen,
        message,
    ))
}
