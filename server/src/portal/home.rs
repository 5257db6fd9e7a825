use axum::Json;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::estimates::{PendingEstimate, list_pending_estimates};
use super::invoices::{PortalInvoice, list_invoices};
use super::orders::{PortalOrder, PortalOrderFilter, list_orders};
use super::workshops::{PortalAccount, PortalWorkshop};
use crate::http::{ApiResult, PageQuery, SignedIn};
use crate::infra::database::begin_keyed_read;
use crate::vehicles::summary::VehicleSummary;

const MAX_VEHICLE_COUNT: u16 = 50;
const RECENT_INVOICE_COUNT: u16 = 3;

#[derive(Serialize, ToSchema)]
pub struct PortalHome {
    pub workshops: Vec<PortalWorkshop>,
    /// Whether a workshop shows the caller single orders only, until it confirms the account.
    pub has_unconfirmed_link: bool,
    pub pending_estimates: Vec<PendingEstimate>,
    pub open_orders: Vec<PortalOrder>,
    /// The caller's vehicles that are not in `open_orders`.
    pub vehicles: Vec<PortalVehicle>,
    pub recent_invoices: Vec<PortalInvoice>,
}

#[derive(Serialize, ToSchema)]
pub struct PortalVehicle {
    pub vehicle: VehicleSummary,
    pub workshop: PortalWorkshop,
    /// The vehicle's latest check-in under its present owner.
    pub last_visit_at: Option<Timestamp>,
}

#[utoipa::path(get, path = "/portal/home", tag = "portal", security(("access_token" = [])),
    responses((status = 200, description = "The customer's home", body = PortalHome)))]
pub async fn get_portal_home(user: SignedIn) -> ApiResult<Json<PortalHome>> {
    let mut connection = user.state.pool.acquire().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let order_filter = PortalOrderFilter {
        is_open_only: true,
        ..Default::default()
    };
    let order_page = PageQuery::first_page(MAX_VEHICLE_COUNT);
    let orders = list_orders(&mut connection, &account, &order_filter, &order_page).await?;
    let invoice_page = PageQuery::first_page(RECENT_INVOICE_COUNT);
    let invoices = list_invoices(&mut connection, &account, None, &invoice_page).await?;

    Ok(Json(PortalHome {
        workshops: account
            .workshops
            .iter()
            .map(|workshop| workshop.details.clone())
            .collect(),
        has_unconfirmed_link: account
            .workshops
            .iter()
            .any(|workshop| !workshop.is_confirmed),
        pending_estimates: list_pending_estimates(&mut connection, &account, None).await?,
        vehicles: list_other_vehicles(&mut connection, &account, &orders.items).await?,
        open_orders: orders.items,
        recent_invoices: invoices.items,
    }))
}

async fn list_other_vehicles(
    connection: &mut PgConnection,
    account: &PortalAccount,
    open_orders: &[PortalOrder],
) -> ApiResult<Vec<PortalVehicle>> {
    let excluded_ids: Vec<Uuid> = open_orders.iter().map(|order| order.vehicle.id).collect();
    let rows = sqlx::query!(
        r#"SELECT c.workshop_id, latest.created_at AS "last_visit_at?",
               build_vehicle_summary(v) AS "vehicle!"
           FROM customers c
           JOIN vehicles v ON (v.workshop_id, v.customer_id) = (c.workshop_id, c.id)
           LEFT JOIN LATERAL (
               SELECT o.created_at FROM work_orders o
               WHERE (o.workshop_id, o.vehicle_id, o.customer_id) = (v.workshop_id, v.id, c.id)
               ORDER BY o.number DESC LIMIT 1) latest ON true
           WHERE c.linked_user_id = $1 AND v.id <> ALL($2)
           ORDER BY latest.created_at DESC NULLS LAST, v.id LIMIT $3"#,
        account.user_id,
        &excluded_ids,
        i64::from(MAX_VEHICLE_COUNT),
    )
    .fetch_all(connection)
    .await?;

    let mut vehicles = Vec::new();
    for row in rows {
        vehicles.push(PortalVehicle {
            vehicle: row.vehicle,
            workshop: account.get_workshop(row.workshop_id)?.details.clone(),
            last_visit_at: row.last_visit_at,
        });
    }
    Ok(vehicles)
}
