use axum::Json;
use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::workshops::{PortalAccount, PortalWorkshop};
use crate::http::{ApiResult, PageQuery, SignedIn, ValidQuery};
use crate::vehicles::summary::VehicleSummary;
use crate::work_orders::enums::Stage;

#[derive(Serialize, ToSchema)]
pub struct PortalOrder {
    pub id: Uuid,
    pub number: i32,
    pub workshop: PortalWorkshop,
    pub vehicle: VehicleSummary,
    pub stage: Stage,
    pub complaint: String,
    pub odometer: i32,
    pub promised_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub closed_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct PortalOrderPage {
    pub items: Vec<PortalOrder>,
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PortalOrderQuery {
    pub vehicle_id: Option<Uuid>,
}

#[derive(Default)]
pub struct PortalOrderFilter {
    pub id: Option<Uuid>,
    pub vehicle_id: Option<Uuid>,
    pub is_open_only: bool,
}

#[utoipa::path(get, path = "/portal/orders", tag = "portal", security(("access_token" = [])),
    params(PortalOrderQuery, PageQuery),
    responses((status = 200, description = "The caller's orders, newest first", body = PortalOrderPage)))]
pub async fn list_portal_orders(
    user: SignedIn,
    ValidQuery(query): ValidQuery<PortalOrderQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PortalOrderPage>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let filter = PortalOrderFilter {
        vehicle_id: query.vehicle_id,
        ..Default::default()
    };
    Ok(Json(
        list_orders(&mut connection, &account, &filter, &page).await?,
    ))
}

pub async fn list_orders(
    connection: &mut PgConnection,
    account: &PortalAccount,
    filter: &PortalOrderFilter,
    page: &PageQuery,
) -> ApiResult<PortalOrderPage> {
    let (cursor_time, cursor_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let mut rows = sqlx::query!(
        r#"SELECT o.id, o.workshop_id, o.number, o.stage, o.complaint, o.odometer, o.promised_at,
               o.created_at, o.closed_at,
               build_vehicle_summary(v) AS "vehicle!"
           FROM portal_work_orders p
           JOIN work_orders o ON o.id = p.work_order_id
           JOIN vehicles v ON v.id = o.vehicle_id
           WHERE p.user_id = $1 AND ($2::uuid IS NULL OR p.work_order_id = $2)
               AND (NOT $3 OR o.closed_at IS NULL) AND ($7::uuid IS NULL OR o.vehicle_id = $7)
               AND ($4::timestamptz IS NULL OR (o.created_at, o.id) < ($4, $5))
           ORDER BY o.created_at DESC, o.id DESC LIMIT $6"#,
        account.user_id,
        filter.id,
        filter.is_open_only,
        cursor_time,
        cursor_id,
        page.get_fetch_limit(),
        filter.vehicle_id,
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| (row.created_at, row.id));

    let mut items = Vec::new();
    for row in rows {
        items.push(PortalOrder {
            id: row.id,
            number: row.number,
            workshop: account.get_workshop(row.workshop_id)?.details.clone(),
            vehicle: row.vehicle,
            stage: row.stage,
            complaint: row.complaint,
            odometer: row.odometer,
            promised_at: row.promised_at,
            created_at: row.created_at,
            closed_at: row.closed_at,
        });
    }
    Ok(PortalOrderPage { items, next_cursor })
}
