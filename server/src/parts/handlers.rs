use axum::Json;
use uuid::Uuid;

use super::models::{
    NewPart, Part, PartAudience, PartFilter, PartPage, PartUpdate, StockAdjustment,
    StockMovementPage,
};
use super::{movements, queries, stock};
use crate::http::{
    ApiResult, PageQuery, RECEPTION, STOREKEEPER, Staff, TECHNICIAN, ValidJson, ValidPath,
    ValidQuery, WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::infra::database::begin_keyed_read;

#[utoipa::path(get, path = "/parts", tag = "parts", params(PartFilter, PageQuery),
    responses((status = 200, description = "Parts by name", body = PartPage)))]
pub async fn list_parts(
    staff: Staff<{ STOREKEEPER | RECEPTION | TECHNICIAN }>,
    ValidQuery(filter): ValidQuery<PartFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PartPage>> {
    let mut connection = staff.acquire_connection().await?;
    let audience = PartAudience::from(&staff.member);
    let parts = queries::list_parts(&mut connection, &staff, audience, &filter, &page).await?;
    Ok(Json(parts))
}

#[utoipa::path(post, path = "/parts", tag = "parts", request_body = NewPart,
    responses((status = 200, description = "The new part", body = Part)))]
pub async fn create_part(
    staff: Staff<STOREKEEPER>,
    ValidJson(body): ValidJson<NewPart>,
) -> ApiResult<Json<Part>> {
    let mut transaction = staff.begin().await?;
    let id = queries::insert_part(&mut transaction, &staff, &body).await?;
    commit_part(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/parts/{id}", tag = "parts", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The part", body = Part)))]
pub async fn get_part(
    staff: Staff<{ STOREKEEPER | RECEPTION | TECHNICIAN }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Part>> {
    let mut connection = staff.acquire_connection().await?;
    let audience = PartAudience::from(&staff.member);
    let part = queries::load_part(&mut connection, &staff, audience, id).await?;
    Ok(Json(part))
}

#[utoipa::path(patch, path = "/parts/{id}", tag = "parts", params(("id" = Uuid, Path)),
    request_body = PartUpdate,
    responses((status = 200, description = "The updated part", body = Part)))]
pub async fn update_part(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<PartUpdate>,
) -> ApiResult<Json<Part>> {
    let mut transaction = staff.begin().await?;
    queries::update_part(&mut transaction, &staff, id, body).await?;
    commit_part(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/parts/{id}/archive", tag = "parts", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The archived part", body = Part)))]
pub async fn archive_part(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Part>> {
    let mut transaction = staff.begin().await?;
    queries::set_part_archived(&mut transaction, &staff, id, true).await?;
    commit_part(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/parts/{id}/restore", tag = "parts", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The part, active again", body = Part)))]
pub async fn restore_part(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Part>> {
    let mut transaction = staff.begin().await?;
    queries::set_part_archived(&mut transaction, &staff, id, false).await?;
    commit_part(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/parts/{id}/adjust", tag = "parts", params(("id" = Uuid, Path)),
    request_body = StockAdjustment,
    responses((status = 200, description = "The part with its new stock", body = Part)))]
pub async fn adjust_part_stock(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<StockAdjustment>,
) -> ApiResult<Json<Part>> {
    let mut transaction = staff.begin().await?;
    stock::adjust_stock(&mut transaction, &staff, id, &body).await?;
    commit_part(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/parts/{id}/movements", tag = "parts",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, description = "Movements, newest first", body = StockMovementPage)))]
pub async fn list_stock_movements(
    staff: Staff<STOREKEEPER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<StockMovementPage>> {
    let mut connection = staff.acquire_connection().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let part = queries::load_part(&mut connection, &staff, PartAudience::Store, id).await?;
    let history = movements::list_stock_movements(&mut connection, &staff, part.id, &page).await?;
    Ok(Json(history))
}

async fn commit_part(
    mut transaction: WriteTransaction,
    staff: &Staff<STOREKEEPER>,
    id: Uuid,
) -> ApiResult<Json<Part>> {
    let part = queries::load_part(&mut transaction, staff, PartAudience::Store, id).await?;
    let change = staff.build_change(ChangeSubject::Store);
    transaction.commit(change, part).await
}
