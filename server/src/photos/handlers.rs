use axum::Json;
use uuid::Uuid;

use super::enums::PhotoKind;
use super::models::{NewPhoto, Photo};
use super::queries;
use crate::http::{ApiResult, EmptyBody, RECEPTION, Staff, TECHNICIAN, ValidJson, ValidPath};
use crate::infra::changes::ChangeSubject;
use crate::work_orders::locking::lock_work_order;
use crate::work_orders::visibility::require_assignment;

#[utoipa::path(post, path = "/work-orders/{id}/photos", tag = "photos",
    params(("id" = Uuid, Path)), request_body = NewPhoto,
    responses((status = 200, description = "The attached photo", body = Photo)))]
pub async fn add_photo(
    staff: Staff<{ RECEPTION | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<NewPhoto>,
) -> ApiResult<Json<Photo>> {
    let mut transaction = staff.begin().await?;
    require_assignment(&mut transaction, &staff, &staff.member, RECEPTION, id).await?;
    let order = lock_work_order(&mut transaction, &staff, id).await?;
    let photo = queries::insert_photo(&mut transaction, &staff, &order, &body).await?;
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, photo).await
}

/// Check-in photos record the vehicle's condition on arrival, so only reception deletes them.
#[utoipa::path(delete, path = "/work-orders/{id}/photos/{photo_id}", tag = "photos",
    params(("id" = Uuid, Path), ("photo_id" = Uuid, Path)),
    responses((status = 200, description = "The photo is deleted", body = EmptyBody)))]
pub async fn delete_photo(
    staff: Staff<{ RECEPTION | TECHNICIAN }>,
    ValidPath((id, photo_id)): ValidPath<(Uuid, Uuid)>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    require_assignment(&mut transaction, &staff, &staff.member, RECEPTION, id).await?;
    let order = lock_work_order(&mut transaction, &staff, id).await?;
    order.require_open()?;
    if queries::delete_photo(&mut transaction, &order, photo_id).await? == PhotoKind::Checkin {
        staff.member.require_any_role(RECEPTION)?;
    }
    let change = staff.build_change(ChangeSubject::WorkOrder(id));
    transaction.commit(change, EmptyBody {}).await
}
