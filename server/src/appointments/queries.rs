use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    Appointment, AppointmentDay, AppointmentDayRange, AppointmentFilter, AppointmentPage,
};
use crate::http::{ApiResult, OrNotFound, PageQuery};
use crate::workshops::scope::WorkshopScope;

pub async fn list_appointments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &AppointmentFilter,
    page: &PageQuery,
) -> ApiResult<AppointmentPage> {
    let (start, end) = get_time_bounds(scope, filter)?;
    let (after_time, after_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM filter_appointments($1, $2, $3, $4, $5)
           WHERE $6::timestamptz IS NULL OR (starts_at, id) > ($6, $7)
           ORDER BY starts_at, id LIMIT $8"#,
        scope.workshop.id,
        start,
        end,
        filter.status,
        filter.customer_id,
        after_time,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut items = select_appointments(connection, scope, &ids).await?;
    let next_cursor = page.truncate_rows(&mut items, |item| (item.starts_at, item.id));
    let total_count = summarize_appointments(connection, scope, filter).await?;
    Ok(AppointmentPage {
        items,
        next_cursor,
        total_count,
    })
}

/// Counts the rows of `list_appointments`.
pub async fn summarize_appointments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &AppointmentFilter,
) -> ApiResult<i64> {
    let (start, end) = get_time_bounds(scope, filter)?;
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM filter_appointments($1, $2, $3, $4, $5)"#,
        scope.workshop.id,
        start,
        end,
        filter.status,
        filter.customer_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(count)
}

/// Counts appointments per day, leaving out days that have none.
pub async fn list_appointment_days(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    days: &AppointmentDayRange,
) -> ApiResult<Vec<AppointmentDay>> {
    let calendar = &scope.workshop.calendar;
    let range = calendar.get_range(days.from, days.to)?;
    let days = sqlx::query_as!(
        AppointmentDay,
        r#"SELECT (starts_at AT TIME ZONE $4)::date AS "date!", count(*) AS "appointment_count!"
           FROM filter_appointments($1, $2, $3, NULL, NULL) GROUP BY 1 ORDER BY 1"#,
        scope.workshop.id,
        range.start,
        range.end,
        calendar.get_time_zone_name(),
    )
    .fetch_all(connection)
    .await?;
    Ok(days)
}

pub async fn load_appointment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Appointment> {
    let mut appointments = select_appointments(connection, scope, &[id]).await?;
    appointments.pop().or_not_found("appointment")
}

async fn select_appointments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Appointment>> {
    sqlx::query_as!(
        Appointment,
        r#"SELECT a.id, a.customer_id, c.name AS customer_name, c.phone AS customer_phone,
               a.vehicle_id, a.starts_at, a.note, a.status,
               (SELECT build_vehicle_summary(v) FROM vehicles v WHERE v.id = a.vehicle_id) AS vehicle
           FROM appointments a JOIN customers c ON c.id = a.customer_id
           WHERE a.workshop_id = $1 AND a.id = ANY($2) ORDER BY a.starts_at, a.id"#,
        scope.workshop.id,
        ids,
    )
    .fetch_all(connection)
    .await
}

fn get_time_bounds(
    scope: &WorkshopScope,
    filter: &AppointmentFilter,
) -> ApiResult<(Timestamp, Option<Timestamp>)> {
    let date = filter.date.unwrap_or_else(|| scope.get_today());
    let range = scope.workshop.calendar.get_range(date, date)?;
    Ok((range.start, filter.date.map(|_| range.end)))
}
