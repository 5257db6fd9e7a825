use axum::Json;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::estimates::{PendingEstimate, list_pending_estimates};
use super::invoices::{PortalInvoice, list_invoices};
use super::orders::{PortalOrder, PortalOrderFilter, list_orders};
use super::workshops::PortalAccount;
use crate::estimates::enums::LineKind;
use crate::http::{ApiResult, OrNotFound, PageQuery, SignedIn, ValidPath};
use crate::infra::database::begin_keyed_read;
use crate::inspections::list_inspection_items;
use crate::inspections::models::InspectionItem;
use crate::money::{Money, PricedLine, Quantity, calculate_totals};
use crate::photos::enums::PhotoKind;
use crate::photos::{Photo, list_photos};
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct PortalOrderDetail {
    pub order: PortalOrder,
    pub pending_estimate: Option<PendingEstimate>,
    pub approved_work: ApprovedWork,
    pub inspection_items: Vec<InspectionItem>,
    pub check_in_photos: Vec<Photo>,
    pub invoices: Vec<PortalInvoice>,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovedWork {
    pub lines: Vec<ApprovedLine>,
    /// The rate of the latest approved estimate.
    pub tax_rate: Quantity,
    pub subtotal: Money,
    pub tax: Money,
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovedLine {
    pub id: Uuid,
    pub kind: LineKind,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub line_total: Money,
    pub taxable: bool,
}

#[utoipa::path(get, path = "/portal/orders/{id}", tag = "portal", security(("access_token" = [])),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The caller's order", body = PortalOrderDetail)))]
pub async fn get_portal_order(
    user: SignedIn,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PortalOrderDetail>> {
    let mut connection = user.state.pool.acquire().await?;
    let mut connection = begin_keyed_read(&mut connection).await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let page = PageQuery::default();
    let order_filter = PortalOrderFilter {
        id: Some(id),
        ..Default::default()
    };
    let mut orders = list_orders(&mut connection, &account, &order_filter, &page).await?;
    let order = orders.items.pop().or_not_found("work order")?;
    let scope = &account.get_workshop(order.workshop.id)?.scope;

    let mut check_in_photos = list_photos(&mut connection, scope, id).await?;
    check_in_photos.retain(|photo| photo.kind == PhotoKind::Checkin);
    Ok(Json(PortalOrderDetail {
        order,
        pending_estimate: list_pending_estimates(&mut connection, &account, Some(id))
            .await?
            .pop(),
        approved_work: load_approved_work(&mut connection, scope, id).await?,
        inspection_items: list_inspection_items(&mut connection, scope, id).await?,
        check_in_photos,
        invoices: list_invoices(&mut connection, &account, Some(id), &page)
            .await?
            .items,
    }))
}

async fn load_approved_work(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<ApprovedWork> {
    let rows = sqlx::query!(
        "SELECT l.id, l.kind, l.description, l.description_ar, l.qty, l.unit_price, l.line_total,
             l.taxable, b.approved_tax_rate
         FROM billable_lines b JOIN estimate_lines l ON l.id = b.id
         WHERE b.workshop_id = $1 AND b.work_order_id = $2 ORDER BY b.version, b.position",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await?;
    let tax_rate = rows
        .last()
        .and_then(|row| row.approved_tax_rate)
        .unwrap_or_default();
    let priced_lines = rows.iter().map(|row| PricedLine {
        line_total: row.line_total,
        taxable: row.taxable,
    });
    let totals = calculate_totals(
        &scope.workshop.currency,
        priced_lines,
        tax_rate,
        Decimal::ZERO,
    )?;

    let lines = rows.into_iter().map(|row| ApprovedLine {
        id: row.id,
        kind: row.kind,
        description: row.description,
        description_ar: row.description_ar,
        qty: row.qty.into(),
        unit_price: scope.to_money(row.unit_price),
        line_total: scope.to_money(row.line_total),
        taxable: row.taxable,
    });
    Ok(ApprovedWork {
        lines: lines.collect(),
        tax_rate: tax_rate.into(),
        subtotal: scope.to_money(totals.subtotal),
        tax: scope.to_money(totals.tax),
        total: scope.to_money(totals.total),
    })
}
