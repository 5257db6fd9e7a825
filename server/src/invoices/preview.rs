//! What a final invoice would bill, and what staff should check before issuing it.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::billing::load_billing_state;
use super::errors::InvoiceErrorCode;
use super::models::Discount;
use super::rules::sum_prepayments;
use super::snapshot::InvoiceLine;
use crate::http::ApiResult;
use crate::money::{Money, Quantity};
use crate::vehicles::summary::VehicleSummary;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct InvoicePreview {
    pub work_order_number: i32,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub payment_terms_days: i32,
    pub vehicle: VehicleSummary,
    pub lines: Vec<InvoiceLine>,
    pub tax_name: String,
    pub tax_rate: Quantity,
    pub subtotal: Money,
    pub discount: Money,
    pub tax: Money,
    pub total: Money,
    pub prepaid: Money,
    /// The total less the prepayments. The invoice is refused while this is negative.
    pub amount_due: Money,
    pub warnings: InvoiceWarnings,
    /// Why the invoice cannot be issued now.
    pub blocker: Option<InvoiceErrorCode>,
    /// The final invoice, if one already stands.
    pub final_invoice_id: Option<Uuid>,
}

#[derive(Default, Serialize, ToSchema)]
pub struct InvoiceWarnings {
    /// Parts that were approved and have not left the store.
    pub unissued_parts: Vec<PartDiscrepancy>,
    /// Parts that left the store and are on no approved line.
    pub unbilled_parts: Vec<PartDiscrepancy>,
    /// The rate that the customer approved, if it differs from the current one.
    pub approved_tax_rate: Option<Quantity>,
}

#[derive(Serialize, ToSchema)]
pub struct PartDiscrepancy {
    pub part_id: Uuid,
    pub name: String,
    pub name_ar: Option<String>,
    pub qty: Quantity,
}

pub async fn load_invoice_preview(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    discount: Discount,
) -> ApiResult<InvoicePreview> {
    let state = load_billing_state(connection, scope, work_order_id).await?;
    let totals = state.calculate_totals(scope, discount)?;
    let prepaid = sum_prepayments(&state.prepayments);
    let order = sqlx::query!(
        r#"SELECT o.number, o.customer_id, c.name, c.payment_terms_days,
               build_vehicle_summary(v) AS "vehicle!",
               (SELECT approved_tax_rate FROM billable_lines
                WHERE workshop_id = $1 AND work_order_id = $2 AND taxable AND approved_tax_rate <> $3
                LIMIT 1) AS approved_tax_rate
           FROM work_orders o
           JOIN customers c ON c.id = o.customer_id
           JOIN vehicles v ON v.id = o.vehicle_id
           WHERE o.workshop_id = $1 AND o.id = $2"#,
        scope.workshop.id,
        work_order_id,
        state.tax_rate,
    )
    .fetch_one(&mut *connection)
    .await?;
    let warnings = InvoiceWarnings {
        approved_tax_rate: order.approved_tax_rate.map(Into::into),
        ..load_part_warnings(connection, scope, work_order_id).await?
    };
    Ok(InvoicePreview {
        work_order_number: order.number,
        customer_id: order.customer_id,
        customer_name: order.name,
        payment_terms_days: order.payment_terms_days,
        vehicle: order.vehicle,
        tax_name: scope.workshop.tax_name.clone(),
        tax_rate: state.tax_rate.into(),
        subtotal: scope.to_money(totals.subtotal),
        discount: scope.to_money(totals.discount),
        tax: scope.to_money(totals.tax),
        total: scope.to_money(totals.total),
        prepaid: scope.to_money(prepaid),
        amount_due: scope.to_money(totals.total - prepaid),
        warnings,
        blocker: state.find_invoice_blocker(),
        final_invoice_id: state.final_invoice.map(|invoice| invoice.id),
        lines: state.lines,
    })
}

async fn load_part_warnings(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> sqlx::Result<InvoiceWarnings> {
    let rows = sqlx::query!(
        r#"SELECT p.id, p.name, p.name_ar, sum(q.qty) AS "billed_less_issued_qty!"
           FROM (
               SELECT part_id, qty FROM billable_lines WHERE workshop_id = $1 AND work_order_id = $2
               UNION ALL
               SELECT part_id, returned_qty - qty FROM part_requests
               WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'issued'
           ) q
           JOIN parts p ON p.id = q.part_id
           GROUP BY p.id HAVING sum(q.qty) <> 0 ORDER BY p.name"#,
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await?;
    let mut warnings = InvoiceWarnings::default();
    for row in rows {
        let parts = if row.billed_less_issued_qty.is_sign_positive() {
            &mut warnings.unissued_parts
        } else {
            &mut warnings.unbilled_parts
        };
        parts.push(PartDiscrepancy {
            part_id: row.id,
            name: row.name,
            name_ar: row.name_ar,
            qty: row.billed_less_issued_qty.abs().into(),
        });
    }
    Ok(warnings)
}
