use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::PREVIEW_ROW_COUNT;
use super::orders::{OrderFigures, load_order_figures};
use crate::appointments::enums::AppointmentStatus;
use crate::appointments::{
    Appointment, AppointmentFilter, list_appointments, summarize_appointments,
};
use crate::http::{ApiResult, PageQuery};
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
    pool: &PgPool,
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
    let (appointment_count, appointments, ready_orders, orders) = tokio::try_join!(
        async { summarize_appointments(&mut *pool.acquire().await?, scope, &not_cancelled).await },
        async { list_appointments(&mut *pool.acquire().await?, scope, &booked, &page).await },
        async { list_work_orders(&mut *pool.acquire().await?, scope, &ready, &page).await },
        async { load_order_figures(&mut *pool.acquire().await?, scope).await },
    )?;
    Ok(ReceptionHome {
        today,
        appointment_count,
        appointments: appointments.items,
        ready_orders: ready_orders.items,
        orders,
    })
}
