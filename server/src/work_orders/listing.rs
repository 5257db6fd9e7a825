//! Work order lists and their counts. `filter_work_orders` in the schema defines both.

use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::{EstimateState, PaymentState, Stage, WorkOrderView};
use super::rules::{calculate_approved_total, get_payment_state};
use crate::accounts::enums::Locale;
use crate::http::validation::validate_line;
use crate::http::{ApiResult, PageQuery};
use crate::money::Money;
use crate::text::{build_search_pattern, normalize_search_text};
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::scope::WorkshopScope;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct WorkOrderFilter {
    pub stage: Option<Stage>,
    pub view: Option<WorkOrderView>,
    pub customer_id: Option<Uuid>,
    pub vehicle_id: Option<Uuid>,
    /// An order number, or part of a plate, VIN, make, model, customer name or phone.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderSummary {
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
    pub vehicle: VehicleSummary,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub customer_locale: Locale,
    pub odometer: i32,
    pub complaint: String,
    pub priority: i32,
    pub promised_at: Option<Timestamp>,
    pub created_at: Timestamp,
    pub closed_at: Option<Timestamp>,
    pub is_late: bool,
    pub is_waiting_for_parts: bool,
    pub is_possible_duplicate: bool,
    pub estimate_state: Option<EstimateState>,
    pub estimate_viewed_at: Option<Timestamp>,
    pub payment_state: PaymentState,
    /// The final invoice that stands, if any.
    pub invoice_id: Option<Uuid>,
    pub balance: Option<Money>,
    /// What the approved lines come to with tax. Set only while a ready order awaits its invoice.
    pub uninvoiced_total: Option<Money>,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderPage {
    pub items: Vec<WorkOrderSummary>,
    pub next_cursor: Option<String>,
    /// Null for a list that spans the workshop's whole history.
    pub total_count: Option<i64>,
}

impl WorkOrderFilter {
    fn parse_order_number(&self) -> Option<i32> {
        normalize_search_text(self.q.as_deref()?).parse().ok()
    }

    fn is_bounded(&self) -> bool {
        self.view.is_some()
            || self.customer_id.is_some()
            || self.vehicle_id.is_some()
            || self.stage.is_some_and(|stage| stage < Stage::Delivered)
    }
}

/// Lists the matching orders, newest first.
pub async fn list_work_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &WorkOrderFilter,
    page: &PageQuery,
) -> ApiResult<WorkOrderPage> {
    let mut items = sqlx::query!(
        r#"SELECT o.id, o.number, o.stage, o.customer_id, o.odometer, o.complaint, o.priority,
               o.promised_at, o.created_at, o.closed_at, o.is_possible_duplicate,
               c.name AS customer_name, c.locale AS customer_locale, c.payment_terms_days,
               build_vehicle_summary(v) AS "vehicle!: Json<VehicleSummary>",
               is_work_order_late(o, $8) AS "is_late!",
               (SELECT true FROM part_requests r
                WHERE o.closed_at IS NULL AND r.workshop_id = $1 AND r.work_order_id = o.id
                    AND r.status = 'requested' LIMIT 1) AS is_waiting_for_parts,
               e.state AS "estimate_state?: EstimateState", e.viewed_at AS "estimate_viewed_at?",
               i.id AS "invoice_id?", i.balance AS "balance?: Decimal",
               l.subtotal, l.taxable_subtotal
           FROM (SELECT id FROM filter_work_orders($1, $2, $3, $4, $5, $6, $7, $8, $9)
                 WHERE $10::int IS NULL OR number < $10 ORDER BY number DESC LIMIT $11) page
           JOIN work_orders o ON o.id = page.id
           JOIN customers c ON c.id = o.customer_id
           JOIN vehicles v ON v.id = o.vehicle_id
           LEFT JOIN LATERAL (
               SELECT * FROM find_latest_estimate(o, $8) WHERE o.closed_at IS NULL LIMIT 1
           ) e ON true
           LEFT JOIN LATERAL (
               SELECT id, balance FROM invoices
               WHERE o.has_invoice AND workshop_id = $1 AND work_order_id = o.id
                   AND kind = 'final' AND status <> 'void' LIMIT 1
           ) i ON true
           CROSS JOIN LATERAL (
               SELECT sum(line_total) AS subtotal,
                   sum(line_total) FILTER (WHERE taxable) AS taxable_subtotal
               FROM billable_lines
               WHERE o.stage = 'ready' AND NOT o.has_invoice AND workshop_id = $1
                   AND work_order_id = o.id
           ) l
           ORDER BY o.number DESC"#,
        scope.workshop.id,
        filter.stage,
        filter.view as _,
        filter.customer_id,
        filter.vehicle_id,
        build_search_pattern(filter.q.as_deref()),
        filter.parse_order_number(),
        scope.now,
        scope.get_today_range()?.start,
        page.decode_cursor::<i32>()?,
        page.get_fetch_limit(),
    )
    .map(|row| WorkOrderSummary {
        id: row.id,
        number: row.number,
        stage: row.stage,
        vehicle: row.vehicle.0,
        customer_id: row.customer_id,
        customer_name: row.customer_name,
        customer_locale: row.customer_locale,
        odometer: row.odometer,
        complaint: row.complaint,
        priority: row.priority,
        promised_at: row.promised_at,
        created_at: row.created_at,
        closed_at: row.closed_at,
        is_late: row.is_late,
        is_waiting_for_parts: row.is_waiting_for_parts.is_some(),
        is_possible_duplicate: row.is_possible_duplicate,
        estimate_state: row.estimate_state,
        estimate_viewed_at: row.estimate_viewed_at,
        payment_state: get_payment_state(row.balance, row.payment_terms_days),
        invoice_id: row.invoice_id,
        balance: row.balance.map(|balance| scope.to_money(balance)),
        uninvoiced_total: calculate_approved_total(scope, row.subtotal, row.taxable_subtotal),
    })
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = page.truncate_rows(&mut items, |order| order.number);

    let total_count = if !filter.is_bounded() {
        None
    } else if page.cursor.is_none() && next_cursor.is_none() {
        Some(items.len() as i64)
    } else {
        Some(summarize_work_orders(connection, scope, filter).await?)
    };
    Ok(WorkOrderPage {
        items,
        next_cursor,
        total_count,
    })
}

/// Counts the orders that `list_work_orders` returns for `filter`.
pub async fn summarize_work_orders(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &WorkOrderFilter,
) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM filter_work_orders($1, $2, $3, $4, $5, $6, $7, $8, $9)"#,
        scope.workshop.id,
        filter.stage,
        filter.view as _,
        filter.customer_id,
        filter.vehicle_id,
        build_search_pattern(filter.q.as_deref()),
        filter.parse_order_number(),
        scope.now,
        scope.get_today_range()?.start,
    )
    .fetch_one(connection)
    .await?)
}
