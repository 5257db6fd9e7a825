use axum::Json;
use uuid::Uuid;

use super::models::{
    ServicePackage, ServicePackageInput, ServicePackageList, ServicePackageUpdate,
};
use super::queries::{delete_package, insert_package, list_packages, load_package, update_package};
use crate::http::{ApiResult, EmptyBody, OWNER, RECEPTION, Staff, ValidJson, ValidPath};
use crate::infra::changes::ChangeSubject;

#[utoipa::path(get, path = "/service-packages", tag = "service_packages",
    responses((status = 200, description = "Every package, oldest first", body = ServicePackageList)))]
pub async fn list_service_packages(staff: Staff<RECEPTION>) -> ApiResult<Json<ServicePackageList>> {
    let mut connection = staff.acquire_connection().await?;
    let items = list_packages(&mut connection, &staff, None).await?;
    Ok(Json(ServicePackageList { items }))
}

#[utoipa::path(post, path = "/service-packages", tag = "service_packages",
    request_body = ServicePackageInput,
    responses((status = 200, description = "The new package", body = ServicePackage)))]
pub async fn create_service_package(
    staff: Staff<OWNER>,
    ValidJson(body): ValidJson<ServicePackageInput>,
) -> ApiResult<Json<ServicePackage>> {
    let mut transaction = staff.begin().await?;
    let id = insert_package(&mut transaction, &staff, &body).await?;
    let package = load_package(&mut transaction, &staff, id).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Workshop), package)
        .await
}

#[utoipa::path(patch, path = "/service-packages/{id}", tag = "service_packages",
    params(("id" = Uuid, Path)), request_body = ServicePackageUpdate,
    responses((status = 200, description = "The updated package", body = ServicePackage)))]
pub async fn update_service_package(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<ServicePackageUpdate>,
) -> ApiResult<Json<ServicePackage>> {
    let mut transaction = staff.begin().await?;
    update_package(&mut transaction, &staff, id, &body).await?;
    let package = load_package(&mut transaction, &staff, id).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Workshop), package)
        .await
}

#[utoipa::path(delete, path = "/service-packages/{id}", tag = "service_packages",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The package is deleted", body = EmptyBody)))]
pub async fn delete_service_package(
    staff: Staff<OWNER>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<EmptyBody>> {
    let mut transaction = staff.begin().await?;
    delete_package(&mut transaction, &staff, id).await?;
    transaction
        .commit(staff.build_change(ChangeSubject::Workshop), EmptyBody {})
        .await
}
