//! A work order as lists show it.

use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{EstimateState, PaymentState, Stage};
use super::rules::{calculate_approved_total, get_payment_state};
use crate::accounts::enums::Locale;
use crate::money::Money;
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::scope::WorkshopScope;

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
    /// The inspection is finished and no estimate has been sent.
    pub is_awaiting_estimate: bool,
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

/// Loads the workshop's orders `ids`, newest first.
pub async fn load_summaries(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> sqlx::Result<Vec<WorkOrderSummary>> {
    // The WHERE clause hides the length of `ids` and the workshop's indexes from the planner, so
    // that one cached plan, a lookup by id, serves every call.
    sqlx::query!(
        r#"SELECT o.id, o.number, o.stage, o.customer_id, o.odometer, o.complaint, o.priority,
               o.promised_at, o.created_at, o.closed_at, o.is_possible_duplicate,
               c.name AS customer_name, c.locale AS customer_locale, c.payment_terms_days,
               build_vehicle_summary(v) AS "vehicle!",
               is_work_order_late(o, $3) AS "is_late!",
               is_awaiting_estimate(o) AS "is_awaiting_estimate!",
               (SELECT true FROM part_requests r
                WHERE o.closed_at IS NULL AND r.workshop_id = $1 AND r.work_order_id = o.id
                    AND r.status = 'requested' LIMIT 1) AS is_waiting_for_parts,
               e.state AS "estimate_state?: EstimateState", e.viewed_at AS "estimate_viewed_at?",
               i.id AS "invoice_id?", i.balance AS "balance?: Decimal",
               l.subtotal, l.taxable_subtotal
           FROM work_orders o
           JOIN customers c ON c.id = o.customer_id
           JOIN vehicles v ON v.id = o.vehicle_id
           LEFT JOIN LATERAL (
               SELECT * FROM find_latest_estimate(o, $3) WHERE o.closed_at IS NULL LIMIT 1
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
           WHERE o.id = ANY (ARRAY(SELECT unnest($2::uuid[])))
               AND o.workshop_id IS NOT DISTINCT FROM $1
           ORDER BY o.number DESC"#,
        scope.workshop.id,
        ids,
        scope.now,
    )
    .map(|row| WorkOrderSummary {
        id: row.id,
        number: row.number,
        stage: row.stage,
        vehicle: row.vehicle,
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
        is_awaiting_estimate: row.is_awaiting_estimate,
        is_waiting_for_parts: row.is_waiting_for_parts.is_some(),
        is_possible_duplicate: row.is_possible_duplicate,
        estimate_state: row.estimate_state,
        estimate_viewed_at: row.estimate_viewed_at,
        payment_state: get_payment_state(row.balance, row.payment_terms_days),
        invoice_id: row.invoice_id,
        balance: row.balance.map(|balance| scope.to_money(balance)),
        uninvoiced_total: calculate_approved_total(scope, row.subtotal, row.taxable_subtotal),
    })
    .fetch_all(connection)
    .await
}
