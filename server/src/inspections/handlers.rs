use axum::Json;
use uuid::Uuid;

use super::models::{
    Checklist, ChecklistItem, ChecklistItemInput, ChecklistItemUpdate, ChecklistOrder, Inspection,
    InspectionRatings,
};
use super::{checklist, queries, rating};
use crate::http::{
    ApiResult, EmptyBody, OWNER, RECEPTION, Staff, TECHNICIAN, ValidJson, ValidPath,
};
use crate::infra::changes::ChangeSubject;
use crate::tasks::models::ActionTime;
use crate::work_orders::locking::lock_work_order;
use crate::work_orders::visibility::require_assignment;

type Inspector = Staff<{ RECEPTION | TECHNICIAN }>;

#[utoipa::path(get, path = "/work-orders/{id}/inspection", tag = "inspections",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The rated and unrated items", body = Inspection)))]
pub async fn get_inspection(
    staff: Inspector,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Inspection>> {
    let mut connection = staff.acquire_connection().await?;
    require_assignment(&mut connection, &staff, &staff.member, RECEPTION, id).await?;
    Ok(Json(
        queries::load_inspection(&mut connection, &staff, id).await?,
    ))
}

#[utoipa::path(post, path = "/work-orders/{id}/inspection-items", tag = "inspections",
    params(("id" = Uuid, Path)), request_body = InspectionRatings,
    responses((status = 200, description = "The inspection with the new ratings", body = Inspection)))]
pub async fn rate_inspection_items(
    staff: Inspector,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<InspectionRatings>,
) -> ApiResult<Json<Inspection>> {
    let mut transaction = staff.begin().await?;
    let mut order = lock_work_order(&mut transaction, &staff, id).await?;
    require_assignment(&mut transaction, &staff, &staff.member, RECEPTION, id).await?;
    rating::rate_items(&mut transaction, &staff, &mut order, &body).await?;
    let inspection = queries::load_inspection(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, inspection).await
}

#[utoipa::path(post, path = "/work-orders/{id}/finish-inspection", tag = "inspections",
    params(("id" = Uuid, Path)), request_body = ActionTime,
    responses((status = 200, description = "The finished inspection", body = Inspection)))]
pub async fn finish_inspection(
    staff: Inspector,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ActionTime>,
) -> ApiResult<Json<Inspection>> {
    let mut transaction = staff.begin().await?;
    let order = lock_work_order(&mut transaction, &staff, id).await?;
    require_assignment(&mut transaction, &staff, &staff.member, RECEPTION, id).await?;
    rating::finish_inspection(&mut transaction, &staff, &order, body.occurred_at).await?;
    let inspection = queries::load_inspection(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, inspection).await
}

#[utoipa::path(get, path = "/checklist-items", tag = "inspections",
    responses((status = 200, description = "The whole checklist, in order", body = Checklist)))]
pub async fn list_checklist_items(staff: Inspector) -> ApiResult<Json<Checklist>> {
    let mut connection = staff.acquire_connection().await?;
    let items = checklist::list_items(&mut connection, &staff).await?;
    Ok(Json(Checklist { items }))
}

#[utoipa::path(post, path = "/checklist-items", tag = "inspections",
    request_body = ChecklistItemInput,
    responses((status = 200, description = "The new item", body = ChecklistItem)))]
pub async fn create_checklist_item(
    staff: Staff<OWNER>,
    ValidJson(body): ValidJson<ChecklistItemInput>,
) -> ApiResult<Json<ChecklistItem>> {
    let mut transaction = staff.begin().await?;
    let item = checklist::create_item(&mut transaction, &staff, &body).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, item).await
}

#[utoipa::path(patch, path = "/checklist-items/{id}", tag = "inspections",
    params(("id" = Uuid, Path)), request_body = ChecklistItemUpdate,
    responses((status = 200, description = "The updated item", body = ChecklistItem)))]
pub async fn update_checklist_item(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ChecklistItemUpdate>,
) -> ApiResult<Json<ChecklistItem>> {
    let mut transaction = staff.begin().await?;
    let item = checklist::update_item(&mut transaction, &staff, id, body).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, item).await
}

#[utoipa::path(delete, path = "/checklist-items/{id}", tag = "inspections",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The item is off the checklist", body = EmptyBody)))]
pub async fn delete_checklist_item(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    checklist::archive_item(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, EmptyBody {}).await
}

#[utoipa::path(put, path = "/checklist-order", tag = "inspections", request_body = ChecklistOrder,
    responses((status = 200, description = "The whole checklist, in its new order", body = Checklist)))]
pub async fn reorder_checklist(
    staff: Staff<OWNER>,
    ValidJson(body): ValidJson<ChecklistOrder>,
) -> ApiResult<Json<Checklist>> {
    let mut transaction = staff.begin().await?;
    checklist::reorder_items(&mut transaction, &staff, &body.item_ids).await?;
    let items = checklist::list_items(&mut transaction, &staff).await?;
    let change = staff.build_change(ChangeSubject::Workshop);
    transaction.commit(change, Checklist { items }).await
}
