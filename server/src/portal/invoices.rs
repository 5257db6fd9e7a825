use axum::Json;
use axum::response::Html;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json as JsonColumn;
use utoipa::ToSchema;
use uuid::Uuid;

use super::workshops::{LinkedWorkshop, PortalAccount, PortalWorkshop};
use crate::http::{ApiResult, OrNotFound, PageQuery, SignedIn, ValidPath, ValidQuery};
use crate::invoices::detail::load_invoice;
use crate::invoices::document::render_invoice_document;
use crate::invoices::enums::{InvoiceKind, InvoiceStatus};
use crate::invoices::models::Invoice;
use crate::invoices::rules::is_overdue;
use crate::money::Money;
use crate::payments::receipt::render_receipt_document;
use crate::vehicles::summary::VehicleSummary;

#[derive(Serialize, ToSchema)]
pub struct PortalInvoice {
    pub id: Uuid,
    pub number: String,
    pub kind: InvoiceKind,
    pub status: InvoiceStatus,
    pub is_overdue: bool,
    pub workshop: PortalWorkshop,
    pub vehicle: VehicleSummary,
    pub issued_at: Timestamp,
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
pub struct PortalInvoicePage {
    pub items: Vec<PortalInvoice>,
    pub next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct PortalInvoiceDetail {
    pub invoice: Invoice,
    pub workshop: PortalWorkshop,
}

#[utoipa::path(get, path = "/portal/invoices", tag = "portal", security(("access_token" = [])),
    params(PageQuery),
    responses((status = 200, description = "The caller's invoices, newest first", body = PortalInvoicePage)))]
pub async fn list_portal_invoices(
    user: SignedIn,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<PortalInvoicePage>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    Ok(Json(
        list_invoices(&mut connection, &account, None, &page).await?,
    ))
}

#[utoipa::path(get, path = "/portal/invoices/{id}", tag = "portal", security(("access_token" = [])),
    params(("id" = Uuid, Path)),
    responses((status = 200, description = "The caller's invoice", body = PortalInvoiceDetail)))]
pub async fn get_portal_invoice(
    user: SignedIn,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Json<PortalInvoiceDetail>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let workshop = find_invoice_workshop(&mut connection, &account, id).await?;
    Ok(Json(PortalInvoiceDetail {
        invoice: load_invoice(&mut connection, &workshop.scope, id).await?,
        workshop: workshop.details.clone(),
    }))
}

#[utoipa::path(get, path = "/portal/invoices/{id}/document", tag = "portal",
    security(("access_token" = [])), params(("id" = Uuid, Path)),
    responses((status = 200, description = "The invoice as a self-contained page", body = String,
        content_type = "text/html")))]
pub async fn get_portal_invoice_document(
    user: SignedIn,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let scope = &find_invoice_workshop(&mut connection, &account, id)
        .await?
        .scope;
    Ok(Html(
        render_invoice_document(&mut connection, &user.state, scope, id).await?,
    ))
}

#[utoipa::path(get, path = "/portal/payments/{id}/document", tag = "portal",
    security(("access_token" = [])), params(("id" = Uuid, Path)),
    responses((status = 200, description = "The receipt as a self-contained page", body = String,
        content_type = "text/html")))]
pub async fn get_portal_receipt_document(
    user: SignedIn,
    ValidPath(id): ValidPath<Uuid>,
) -> ApiResult<Html<String>> {
    let mut connection = user.state.pool.acquire().await?;
    let account = PortalAccount::load(&mut connection, &user).await?;
    let invoice_id = sqlx::query_scalar!("SELECT invoice_id FROM payments WHERE id = $1", id)
        .fetch_optional(&mut *connection)
        .await?
        .or_not_found("invoice")?;
    let scope = &find_invoice_workshop(&mut connection, &account, invoice_id)
        .await?
        .scope;
    Ok(Html(
        render_receipt_document(&mut connection, &user.state, scope, id).await?,
    ))
}

/// Returns the account's invoices, of one order or of all.
pub async fn list_invoices(
    connection: &mut PgConnection,
    account: &PortalAccount,
    work_order_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<PortalInvoicePage> {
    let (cursor_time, cursor_id) = page.decode_cursor::<(Timestamp, Uuid)>()?.unzip();
    let mut rows = sqlx::query!(
        r#"SELECT i.id, i.workshop_id, i.number, i.kind, i.status, i.issued_at, i.due_date, i.total,
               i.snapshot -> 'vehicle' AS "vehicle!: JsonColumn<VehicleSummary>"
           FROM portal_work_orders p
           JOIN invoices i ON (i.workshop_id, i.work_order_id) = (p.workshop_id, p.work_order_id)
           WHERE p.user_id = $1 AND ($2::uuid IS NULL OR p.work_order_id = $2)
               AND ($3::timestamptz IS NULL OR (i.issued_at, i.id) < ($3, $4))
           ORDER BY i.issued_at DESC, i.id DESC LIMIT $5"#,
        account.user_id,
        work_order_id,
        cursor_time,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut rows, |row| (row.issued_at, row.id));

    let mut items = Vec::new();
    for row in rows {
        let LinkedWorkshop { scope, details, .. } = account.get_workshop(row.workshop_id)?;
        items.push(PortalInvoice {
            id: row.id,
            number: row.number,
            kind: row.kind,
            status: row.status,
            is_overdue: is_overdue(row.status, row.due_date, scope.get_today()),
            workshop: details.clone(),
            vehicle: row.vehicle.0,
            issued_at: row.issued_at,
            total: scope.to_money(row.total),
        });
    }
    Ok(PortalInvoicePage { items, next_cursor })
}

/// Gives 404 unless the account may see the invoice's order.
async fn find_invoice_workshop<'a>(
    connection: &mut PgConnection,
    account: &'a PortalAccount,
    invoice_id: Uuid,
) -> ApiResult<&'a LinkedWorkshop> {
    let workshop_id = sqlx::query_scalar!(
        "SELECT i.workshop_id FROM invoices i
         JOIN portal_work_orders p ON p.work_order_id = i.work_order_id
         WHERE p.user_id = $1 AND i.id = $2",
        account.user_id,
        invoice_id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("invoice")?;
    account.get_workshop(workshop_id)
}
