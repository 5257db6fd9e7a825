use askama::Template;
use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::check_in::DamageMark;
use crate::check_in::enums::{DamageType, VehicleView};
use crate::documents::{DocumentLayout, Label, load_document_layout};
use crate::http::ApiResult;
use crate::inspections::enums::InspectionRating;
use crate::part_requests::enums::PartRequestStatus;
use crate::state::AppState;
use crate::tasks::enums::TaskStatus;
use crate::work_orders::detail::{WorkOrderDetail, load_work_order};
use crate::work_orders::visibility::Audience;
use crate::workshops::calendar::Calendar;
use crate::workshops::queries::load_stored_workshop;
use crate::workshops::scope::WorkshopScope;

/// Each drawing is 400 by 220.
const OUTLINES: [(VehicleView, &str); 5] = [
    (
        VehicleView::Top,
        include_str!("../../data/vehicle_outlines/top.svg"),
    ),
    (
        VehicleView::Front,
        include_str!("../../data/vehicle_outlines/front.svg"),
    ),
    (
        VehicleView::Rear,
        include_str!("../../data/vehicle_outlines/rear.svg"),
    ),
    (
        VehicleView::Left,
        include_str!("../../data/vehicle_outlines/left.svg"),
    ),
    (
        VehicleView::Right,
        include_str!("../../data/vehicle_outlines/right.svg"),
    ),
];

#[derive(Template)]
#[template(path = "documents/job_card.html")]
struct JobCardTemplate<'a> {
    layout: DocumentLayout,
    calendar: &'a Calendar,
    order: WorkOrderDetail,
    customer_phone: Option<String>,
    odometer: String,
}

pub async fn render_job_card(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<String> {
    let mut order = load_work_order(connection, scope, Audience::Office, work_order_id).await?;
    order
        .tasks
        .retain(|task| task.status != TaskStatus::Cancelled);
    order
        .inspection_items
        .retain(|item| item.rating != InspectionRating::Ok);
    order.part_requests.retain(|request| {
        matches!(
            request.status,
            PartRequestStatus::Requested | PartRequestStatus::Issued
        )
    });

    let details = load_stored_workshop(connection, scope.workshop.id)
        .await?
        .details;
    let office = order.office.take();
    let locale = office
        .as_ref()
        .map_or(scope.workshop.locale, |office| office.customer_locale);
    let template = JobCardTemplate {
        layout: load_document_layout(connection, state, scope, locale).await?,
        calendar: &scope.workshop.calendar,
        customer_phone: office.and_then(|office| office.customer_phone),
        odometer: details.odometer_unit.format_reading(order.odometer),
        order,
    };
    Ok(template.render()?)
}

impl JobCardTemplate<'_> {
    fn format_time(&self, time: &Timestamp) -> String {
        let local_time = self.calendar.get_local_time(*time);
        local_time.strftime("%Y-%m-%d %H:%M").to_string()
    }

    /// Numbers the marks across all views, as the app does.
    fn list_view_marks(&self, view: &VehicleView) -> Vec<(usize, &DamageMark)> {
        let numbered_marks = (1..).zip(&self.order.damage_marks);
        numbered_marks
            .filter(|(_, mark)| mark.view == *view)
            .collect()
    }

    fn build_view_label(&self, view: &VehicleView) -> Label {
        let (english, arabic) = match view {
            VehicleView::Top => ("Top", "الأعلى"),
            VehicleView::Front => ("Front", "الأمام"),
            VehicleView::Rear => ("Rear", "الخلف"),
            VehicleView::Left => ("Left", "اليسار"),
            VehicleView::Right => ("Right", "اليمين"),
        };
        self.layout.build_label(english, arabic)
    }

    fn build_damage_label(&self, mark: &DamageMark) -> Label {
        let (english, arabic) = match mark.r#type {
            DamageType::Scratch => ("Scratch", "خدش"),
            DamageType::Dent => ("Dent", "انبعاج"),
            DamageType::Crack => ("Crack", "كسر"),
            DamageType::Missing => ("Missing", "مفقود"),
        };
        self.layout.build_label(english, arabic)
    }
}
