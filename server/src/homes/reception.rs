use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::PREVIEW_ROW_COUNT;
use super::orders::{OrderFigures, load_order_figures};
use crate::appointments::enums::AppointmentStatus;
use crate::appointments::{
    Appointment, AppointmentFilter, list_appointments, summarize_appointments,
};
use crate::http::{ApiResult, PageQuery};
use crate::infra::database::begin_keyed_read;
use crate::work_orders::enums::Stage;
use crate::work_orders::{WorkOrderFilter, WorkOrderSummary, list_work_orders};
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct ReceptionHome {
    pub today: Date,
    /// Today's appointments that are not cancelled.
    pub appointment_count: i64,
    /// The first of today's appointments whose customer has not arrived.
    pub appointments: Vec<Appointment>,
    /// The first orders in the `ready` stage.
    pub ready_orders: Vec<WorkOrderSummary>,
    pub orders: OrderFigures,
}

pub async fn build_reception_home(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<ReceptionHome> {
    let today = scope.get_today();
    let page = PageQuery::first_page(PREVIEW_ROW_COUNT);
    let build_day_filter = |status| AppointmentFilter {
        date: Some(today),
        status,
        ..Default::default()
    };
    let booked = build_day_filter(Some(AppointmentStatus::Booked));
    let ready = WorkOrderFilter {
        stage: Some(Stage::Ready),
        ..Default::default()
    };
    let not_cancelled = build_day_filter(None);
    let appointment_count = summarize_appointments(connection, scope, &not_cancelled).await?;
    let appointments = list_appointments(connection, scope, &booked, &page).await?;
    let ready_orders = list_work_orders(connection, scope, &ready, &page).await?;
    let connection = &mut begin_keyed_read(connection).await?;
    Ok(ReceptionHome {
        today,
        appointment_count,
        appointments: appointments.items,
        ready_orders: ready_orders.items,
        orders: load_order_figures(connection, scope).await?,
    })
}
