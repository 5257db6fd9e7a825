//! A technician's jobs for today: open tasks and inspections, and those done today.

use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{AssignmentKind, TaskStatus};
use crate::http::{ApiResult, PageQuery};
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::scope::WorkshopScope;

const HOME_ASSIGNMENT_LIMIT: u16 = 100;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AssignmentFilter {
    pub status: Option<TaskStatus>,
    pub kind: Option<AssignmentKind>,
}

#[derive(Serialize, ToSchema)]
pub struct Assignment {
    /// The id of the task, or of the order for an inspection.
    pub id: Uuid,
    pub kind: AssignmentKind,
    pub status: TaskStatus,
    /// Null for an inspection.
    pub description: Option<String>,
    pub description_ar: Option<String>,
    pub work_order_id: Uuid,
    pub work_order_number: i32,
    pub vehicle: VehicleSummary,
    pub complaint: String,
    pub priority: i32,
    pub promised_at: Option<Timestamp>,
    pub started_at: Option<Timestamp>,
    pub done_at: Option<Timestamp>,
    pub worked_seconds: i32,
    pub requested_part_count: i64,
    pub issued_part_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct AssignmentPage {
    pub items: Vec<Assignment>,
    pub next_cursor: Option<String>,
    pub total_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct AssignmentCounts {
    pub todo: i64,
    pub started: i64,
    pub done: i64,
}

#[derive(Serialize, ToSchema)]
pub struct TechnicianHome {
    pub counts: AssignmentCounts,
    /// The first 100 jobs, in working order.
    pub assignments: Vec<Assignment>,
}

/// Priority, promised time, order number, id, and whether the job is done.
type SortKey = (i32, Option<Timestamp>, i32, Uuid, bool);

pub async fn build_technician_home(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Uuid,
) -> ApiResult<TechnicianHome> {
    let filter = AssignmentFilter::default();
    let page = PageQuery::first_page(HOME_ASSIGNMENT_LIMIT);
    let (assignments, _) = fetch_page(connection, scope, technician_id, &filter, &page).await?;
    let counts = count_assignments(connection, scope, technician_id, &filter).await?;
    Ok(TechnicianHome {
        counts,
        assignments,
    })
}

/// Lists open jobs before done ones, each by priority descending, then promised time with nulls
/// last, then order number.
pub async fn list_assignments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Uuid,
    filter: &AssignmentFilter,
    page: &PageQuery,
) -> ApiResult<AssignmentPage> {
    let (items, next_cursor) = fetch_page(connection, scope, technician_id, filter, page).await?;
    let counts = count_assignments(connection, scope, technician_id, filter).await?;
    Ok(AssignmentPage {
        items,
        next_cursor,
        total_count: counts.todo + counts.started + counts.done,
    })
}

async fn fetch_page(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Uuid,
    filter: &AssignmentFilter,
    page: &PageQuery,
) -> ApiResult<(Vec<Assignment>, Option<String>)> {
    let after = page.decode_cursor::<SortKey>()?;
    let mut items = sqlx::query!(
        r#"SELECT a.id AS "id!", a.kind AS "kind!: AssignmentKind", a.status AS "status!",
               a.work_order_id AS "work_order_id!", a.number, a.complaint, a.priority, a.promised_at,
               t.description AS "description?", t.description_ar, t.started_at,
               t.worked_seconds AS "worked_seconds?",
               CASE a.kind WHEN 'task' THEN t.done_at ELSE a.inspection_finished_at END AS done_at,
               (SELECT build_vehicle_summary(v) FROM vehicles v WHERE v.id = a.vehicle_id) AS "vehicle!",
               parts.requested_count AS "requested_count!", parts.issued_count AS "issued_count!"
           FROM (
               SELECT a.*, o.number, o.complaint, o.priority, o.promised_at, o.vehicle_id,
                   o.inspection_finished_at
               FROM list_assignments($1, $2, $3) a JOIN work_orders o ON o.id = a.work_order_id
               WHERE ($4::task_status IS NULL OR a.status = $4)
                   AND ($5::assignment_kind IS NULL OR a.kind = $5)
                   AND ($6::int IS NULL
                       OR (a.status = 'done', -o.priority, coalesce(o.promised_at, 'infinity'),
                           o.number, a.id) > ($10, -$6, coalesce($7::timestamptz, 'infinity'), $8, $9))
               ORDER BY a.status = 'done', o.priority DESC, o.promised_at, o.number, a.id LIMIT $11
           ) a
           LEFT JOIN tasks t ON t.id = a.id
           CROSS JOIN LATERAL (
               SELECT count(*) FILTER (WHERE status = 'requested') AS requested_count,
                   count(*) FILTER (WHERE status = 'issued') AS issued_count
               FROM part_requests WHERE workshop_id = $1 AND work_order_id = a.work_order_id
           ) parts
           ORDER BY a.status = 'done', a.priority DESC, a.promised_at, a.number, a.id"#,
        scope.workshop.id,
        technician_id,
        scope.get_today_range()?.start,
        filter.status,
        filter.kind as _,
        after.map(|key| key.0),
        after.and_then(|key| key.1),
        after.map(|key| key.2),
        after.map(|key| key.3),
        after.map(|key| key.4),
        page.get_fetch_limit(),
    )
    .map(|row| Assignment {
        id: row.id,
        kind: row.kind,
        status: row.status,
        description: row.description,
        description_ar: row.description_ar,
        work_order_id: row.work_order_id,
        work_order_number: row.number,
        vehicle: row.vehicle,
        complaint: row.complaint,
        priority: row.priority,
        promised_at: row.promised_at,
        started_at: row.started_at,
        done_at: row.done_at,
        worked_seconds: row.worked_seconds.unwrap_or_default(),
        requested_part_count: row.requested_count,
        issued_part_count: row.issued_count,
    })
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |item| -> SortKey {
        (
            item.priority,
            item.promised_at,
            item.work_order_number,
            item.id,
            item.status == TaskStatus::Done,
        )
    });
    Ok((items, next_cursor))
}

async fn count_assignments(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    technician_id: Uuid,
    filter: &AssignmentFilter,
) -> ApiResult<AssignmentCounts> {
    Ok(sqlx::query_as!(
        AssignmentCounts,
        r#"SELECT count(*) FILTER (WHERE status = 'todo') AS "todo!",
               count(*) FILTER (WHERE status = 'started') AS "started!",
               count(*) FILTER (WHERE status = 'done') AS "done!"
           FROM list_assignments($1, $2, $3)
           WHERE ($4::task_status IS NULL OR status = $4)
               AND ($5::assignment_kind IS NULL OR kind = $5)"#,
        scope.workshop.id,
        technician_id,
        scope.get_today_range()?.start,
        filter.status,
        filter.kind as _,
    )
    .fetch_one(connection)
    .await?)
}
