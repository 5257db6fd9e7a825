use axum::Json;
use uuid::Uuid;

use super::history::{VehicleVisitPage, list_visits};
use super::models::{NewVehicle, Vehicle, VehicleTransfer, VehicleUpdate};
use super::queries::load_vehicle;
use super::service;
use crate::http::{
    ACCOUNTANT, ApiResult, EmptyBody, PageQuery, RECEPTION, Staff, ValidJson, ValidPath,
    ValidQuery, WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(post, path = "/vehicles", tag = "vehicles", request_body = NewVehicle,
    responses((status = 200, description = "The new vehicle", body = Vehicle)))]
pub async fn create_vehicle(
    staff: Staff<RECEPTION>,
    ValidJson(body): ValidJson<NewVehicle>,
) -> ApiResult<Json<Vehicle>> {
    body.details.require_identifier("plate")?;
    let id = body.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = staff.begin().await?;
    service::insert_vehicle(
        &mut transaction,
        &staff,
        id,
        body.customer_id,
        &body.details,
    )
    .await?;
    commit_vehicle(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/vehicles/{id}", tag = "vehicles", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The vehicle", body = Vehicle)))]
pub async fn get_vehicle(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Vehicle>> {
    let mut connection = staff.acquire_connection().await?;
    Ok(Json(load_vehicle(&mut connection, &staff, id).await?))
}

#[utoipa::path(patch, path = "/vehicles/{id}", tag = "vehicles", params(("id" = Uuid, Path)),
    request_body = VehicleUpdate,
    responses((status = 200, description = "The updated vehicle", body = Vehicle)))]
pub async fn update_vehicle(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<VehicleUpdate>,
) -> ApiResult<Json<Vehicle>> {
    let mut transaction = staff.begin().await?;
    service::update_vehicle(&mut transaction, &staff, id, body).await?;
    commit_vehicle(transaction, &staff, id).await
}

#[utoipa::path(delete, path = "/vehicles/{id}", tag = "vehicles", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The vehicle is deleted", body = EmptyBody)))]
pub async fn delete_vehicle(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    let customer_id = service::delete_vehicle(&mut transaction, &staff, id).await?;
    let change = staff.build_change(ChangeSubject::Customer(customer_id));
    transaction.commit(change, EmptyBody {}).await
}

#[utoipa::path(post, path = "/vehicles/{id}/transfer", tag = "vehicles",
    params(("id" = Uuid, Path)), request_body = VehicleTransfer,
    responses((status = 200, description = "The vehicle with its new owner", body = Vehicle)))]
pub async fn transfer_vehicle(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<VehicleTransfer>,
) -> ApiResult<Json<Vehicle>> {
    let mut transaction = staff.begin().await?;
    service::transfer_vehicle(&mut transaction, &staff, id, body.customer_id).await?;
    commit_vehicle(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/vehicles/{id}/visits", tag = "vehicles",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, description = "The service history, newest first",
        body = VehicleVisitPage)))]
pub async fn list_vehicle_visits(
    staff: Staff<{ RECEPTION | ACCOUNTANT }>,
    ValidPath(id): ValidPath<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<VehicleVisitPage>> {
    let mut connection = staff.acquire_connection().await?;
    load_vehicle(&mut connection, &staff, id).await?;
    Ok(Json(list_visits(&mut connection, &staff, id, &page).await?))
}

async fn commit_vehicle(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<Vehicle>> {
    let vehicle = load_vehicle(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Customer(vehicle.customer_id));
    transaction.commit(change, vehicle).await
}
