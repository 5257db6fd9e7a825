//! One work order with everything that its screen shows.

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::Stage;
use super::notes::{WorkOrderNote, list_notes};
use super::office_view::{OfficeView, load_office_view};
use super::visibility::Audience;
use crate::check_in::{DamageMark, list_damage_marks};
use crate::http::{ApiResult, OrNotFound};
use crate::inspections::{InspectionItem, list_inspection_items};
use crate::part_requests::list_order_requests;
use crate::part_requests::models::PartRequest;
use crate::photos::{Photo, list_photos};
use crate::tasks::list_order_tasks;
use crate::tasks::models::Task;
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct WorkOrderDetail {
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
    pub vehicle_id: Uuid,
    pub vehicle: VehicleSummary,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub odometer: i32,
    /// Eighths of a tank.
    pub fuel_level: i32,
    pub complaint: String,
    pub priority: i32,
    pub promised_at: Option<Timestamp>,
    pub is_late: bool,
    pub is_possible_duplicate: bool,
    pub technician_id: Option<Uuid>,
    pub technician_name: Option<String>,
    pub inspection_finished_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub closed_at: Option<Timestamp>,
    /// A technician gets only their own.
    pub tasks: Vec<Task>,
    pub part_requests: Vec<PartRequest>,
    pub notes: Vec<WorkOrderNote>,
    pub damage_marks: Vec<DamageMark>,
    pub photos: Vec<Photo>,
    pub inspection_items: Vec<InspectionItem>,
    /// Absent for a technician.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub office: Option<OfficeView>,
}

pub async fn load_work_order(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    audience: Audience,
    id: Uuid,
) -> ApiResult<WorkOrderDetail> {
    let order = sqlx::query!(
        r#"SELECT o.number, o.stage, o.vehicle_id, o.customer_id, o.odometer, o.fuel_level,
               o.complaint, o.priority, o.promised_at, o.is_possible_duplicate, o.technician_id,
               o.inspection_finished_at, o.created_at, o.closed_at,
               is_work_order_late(o, $3) AS "is_late!",
               (SELECT name FROM customers WHERE id = o.customer_id) AS "customer_name!",
               (SELECT build_vehicle_summary(v) FROM vehicles v WHERE v.id = o.vehicle_id) AS "vehicle!",
               (SELECT u.display_name FROM memberships m JOIN users u ON u.id = m.user_id
                WHERE m.id = o.technician_id) AS technician_name
           FROM work_orders o WHERE o.workshop_id = $1 AND o.id = $2"#,
        scope.workshop.id,
        id,
        scope.now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("work order")?;

    let mut tasks = list_order_tasks(connection, scope, id).await?;
    let office = match audience {
        Audience::Office => Some(load_office_view(connection, scope, id).await?),
        Audience::Technician(membership_id) => {
            tasks.retain(|task| task.technician_id == Some(membership_id));
            None
        }
    };
    Ok(WorkOrderDetail {
        id,
        number: order.number,
        stage: order.stage,
        vehicle_id: order.vehicle_id,
        vehicle: order.vehicle,
        customer_id: order.customer_id,
        customer_name: order.customer_name,
        odometer: order.odometer,
        fuel_level: order.fuel_level,
        complaint: order.complaint,
        priority: order.priority,
        promised_at: order.promised_at,
        is_late: order.is_late,
        is_possible_duplicate: order.is_possible_duplicate,
        technician_id: order.technician_id,
        technician_name: order.technician_name,
        inspection_finished_at: order.inspection_finished_at,
        created_at: order.created_at,
        closed_at: order.closed_at,
        tasks,
        part_requests: list_order_requests(connection, scope, id).await?,
        notes: list_notes(connection, scope, id).await?,
        damage_marks: list_damage_marks(connection, scope, id).await?,
        photos: list_photos(connection, scope, id).await?,
        inspection_items: list_inspection_items(connection, scope, id).await?,
        office,
    })
}
