use axum::Json;
use uuid::Uuid;

use super::models::{
    Appointment, AppointmentDayList, AppointmentDayRange, AppointmentDetails, AppointmentFilter,
    AppointmentPage, AppointmentUpdate,
};
use super::{queries, service};
use crate::http::{
    ApiResult, PageQuery, RECEPTION, Staff, ValidJson, ValidPath, ValidQuery, WriteTransaction,
};
use crate::infra::changes::ChangeSubject;
use crate::workshops::scope::WorkshopScope;

#[utoipa::path(get, path = "/appointments", tag = "appointments",
    params(AppointmentFilter, PageQuery),
    responses((status = 200, description = "Appointments, earliest first", body = AppointmentPage)))]
pub async fn list_appointments(
    staff: Staff<RECEPTION>,
    ValidQuery(filter): ValidQuery<AppointmentFilter>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<AppointmentPage>> {
    let mut connection = staff.acquire_connection().await?;
    let appointments = queries::list_appointments(&mut connection, &staff, &filter, &page).await?;
    Ok(Json(appointments))
}

#[utoipa::path(get, path = "/appointment-days", tag = "appointments", params(AppointmentDayRange),
    responses((status = 200, description = "The days that have appointments",
        body = AppointmentDayList)))]
pub async fn list_appointment_days(
    staff: Staff<RECEPTION>,
    ValidQuery(range): ValidQuery<AppointmentDayRange>,
) -> ApiResult<Json<AppointmentDayList>> {
    let mut connection = staff.acquire_connection().await?;
    let items = queries::list_appointment_days(&mut connection, &staff, &range).await?;
    Ok(Json(AppointmentDayList { items }))
}

#[utoipa::path(post, path = "/appointments", tag = "appointments", request_body = AppointmentDetails,
    responses((status = 200, description = "The new appointment", body = Appointment)))]
pub async fn create_appointment(
    staff: Staff<RECEPTION>,
    ValidJson(body): ValidJson<AppointmentDetails>,
) -> ApiResult<Json<Appointment>> {
    let mut transaction = staff.begin().await?;
    let id = service::insert_appointment(&mut transaction, &staff, &body).await?;
    commit_appointment(transaction, &staff, id).await
}

#[utoipa::path(get, path = "/appointments/{id}", tag = "appointments", params(("id" = Uuid, Path)),
    responses((status = 200, description = "The appointment", body = Appointment)))]
pub async fn get_appointment(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Appointment>> {
    let mut connection = staff.acquire_connection().await?;
    let appointment = queries::load_appointment(&mut connection, &staff, id).await?;
    Ok(Json(appointment))
}

#[utoipa::path(patch, path = "/appointments/{id}", tag = "appointments", params(("id" = Uuid, Path)),
    request_body = AppointmentUpdate,
    responses((status = 200, description = "The updated appointment", body = Appointment)))]
pub async fn update_appointment(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
    ValidJson(body): ValidJson<AppointmentUpdate>,
) -> ApiResult<Json<Appointment>> {
    let mut transaction = staff.begin().await?;
    service::update_appointment(&mut transaction, &staff, id, body).await?;
    commit_appointment(transaction, &staff, id).await
}

#[utoipa::path(post, path = "/appointments/{id}/cancel", tag = "appointments",
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The cancelled appointment", body = Appointment)))]
pub async fn cancel_appointment(
    staff: Staff<RECEPTION>,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<Appointment>> {
    let mut transaction = staff.begin().await?;
    service::cancel_appointment(&mut transaction, &staff, id).await?;
    commit_appointment(transaction, &staff, id).await
}

async fn commit_appointment(
    mut transaction: WriteTransaction,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Json<Appointment>> {
    let appointment = queries::load_appointment(&mut transaction, scope, id).await?;
    let change = scope.build_change(ChangeSubject::Customer(appointment.customer_id));
    transaction.commit(change, appointment).await
}
