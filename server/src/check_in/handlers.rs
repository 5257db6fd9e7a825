use axum::Json;

use super::models::{CheckedInWorkOrder, NewWorkOrder};
use super::service::check_in_vehicle;
use crate::http::{ApiResult, RECEPTION, Staff, ValidJson};
use crate::infra::changes::ChangeSubject;

#[utoipa::path(post, path = "/work-orders", tag = "work_orders", request_body = NewWorkOrder,
    responses((status = 200, description = "The new work order", body = CheckedInWorkOrder)))]
pub async fn create_work_order(
    staff: Staff<RECEPTION>,
    ValidJson(body): ValidJson<NewWorkOrder>,
) -> ApiResult<Json<CheckedInWorkOrder>> {
    let mut transaction = staff.begin().await?;
    let order = check_in_vehicle(&mut transaction, &staff, &body).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(order.id));
    transaction.commit(change, order).await
}
