//! Where an order stands with money: approved work, prepayments and the final invoice.

use jiff_sqlx::Date;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::enums::{InvoiceKind, InvoiceStatus};
use super::errors::InvoiceErrorCode;
use super::models::Discount;
use super::rules::{calculate_percentage, calculate_prepayment_limit, is_overdue, sum_prepayments};
use super::snapshot::{AppliedPrepayment, InvoiceLine};
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiResult, OrNotFound};
use crate::money::{Money, Totals, calculate_totals};
use crate::work_orders::enums::Stage;
use crate::workshops::scope::WorkshopScope;

#[derive(Serialize, ToSchema)]
pub struct OrderBilling {
    /// The approved lines with tax, before any discount.
    pub approved_total: Money,
    pub prepaid: Money,
    /// The final invoice's balance or, without one, the approved total less the prepayments.
    pub balance: Money,
    /// The largest prepayment that can be taken now.
    pub prepayment_limit: Money,
    /// The final invoice that is not void.
    pub final_invoice: Option<StandingInvoice>,
    /// Why a final invoice cannot be issued now.
    pub invoice_blocker: Option<InvoiceErrorCode>,
}

#[derive(Serialize, ToSchema)]
pub struct StandingInvoice {
    pub id: Uuid,
    pub number: String,
    pub status: InvoiceStatus,
    pub due_date: Date,
    pub is_overdue: bool,
    pub total: Money,
    pub paid: Money,
    pub balance: Money,
}

/// Everything that decides an order's next document.
pub(super) struct BillingState {
    pub is_cancelled: bool,
    pub has_pending_estimate: bool,
    /// The final invoice's rate or, without one, the workshop's current rate.
    pub tax_rate: Decimal,
    pub lines: Vec<InvoiceLine>,
    pub prepayments: Vec<AppliedPrepayment>,
    pub final_invoice: Option<StandingInvoice>,
}

pub async fn load_order_billing(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<OrderBilling> {
    let state = load_billing_state(connection, scope, work_order_id).await?;
    let approved = state.calculate_totals(scope, Discount::default())?;
    let prepaid = sum_prepayments(&state.prepayments);
    let uncovered_amount = scope.to_money(approved.total - prepaid);
    let prepayment_limit = if state.is_cancelled || state.final_invoice.is_some() {
        Decimal::ZERO
    } else {
        calculate_prepayment_limit(&approved, state.tax_rate, &state.prepayments)
    };
    Ok(OrderBilling {
        approved_total: scope.to_money(approved.total),
        prepaid: scope.to_money(prepaid),
        balance: (state.final_invoice.as_ref()).map_or(uncovered_amount, |invoice| invoice.balance),
        prepayment_limit: scope.to_money(prepayment_limit),
        invoice_blocker: state.find_invoice_blocker(),
        final_invoice: state.final_invoice,
    })
}

impl BillingState {
    pub fn calculate_totals(&self, scope: &WorkshopScope, discount: Discount) -> ApiResult<Totals> {
        let currency = &scope.workshop.currency;
        let apply_discount = |amount| {
            calculate_totals(
                currency,
                self.lines.iter().map(Into::into),
                self.tax_rate,
                amount,
            )
        };
        let amount = match (discount.discount_amount, discount.discount_percent) {
            (None, None) => Decimal::ZERO,
            (Some(amount), None) => {
                currency.check_decimal_places("discount_amount", amount)?;
                amount
            }
            (None, Some(percent)) => {
                calculate_percentage(currency, apply_discount(Decimal::ZERO)?.subtotal, percent)
            }
            (Some(_), Some(_)) => {
                return Err(
                    FieldError::new("discount_percent", FieldErrorCode::InvalidValue).into(),
                );
            }
        };
        Ok(apply_discount(amount)?)
    }

    pub fn find_invoice_blocker(&self) -> Option<InvoiceErrorCode> {
        if self.is_cancelled {
            Some(InvoiceErrorCode::OrderCancelled)
        } else if self.final_invoice.is_some() {
            Some(InvoiceErrorCode::AlreadyInvoiced)
        } else if self.has_pending_estimate {
            Some(InvoiceErrorCode::EstimateAwaitingResponse)
        } else if self.lines.is_empty() {
            Some(InvoiceErrorCode::NothingToInvoice)
        } else {
            None
        }
    }
}

pub(super) async fn load_billing_state(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
) -> ApiResult<BillingState> {
    let order = sqlx::query!(
        r#"SELECT stage, EXISTS (
               SELECT FROM estimates
               WHERE workshop_id = $1 AND work_order_id = $2 AND status = 'sent' AND expires_at > $3
           ) AS "has_pending_estimate!"
           FROM work_orders WHERE workshop_id = $1 AND id = $2"#,
        scope.workshop.id,
        work_order_id,
        scope.now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("work order")?;
    let documents = sqlx::query!(
        "SELECT id, kind, number, status, issued_at, due_date, tax_rate, tax, total, paid, balance
         FROM invoices
         WHERE workshop_id = $1 AND work_order_id = $2 AND kind <> 'credit_note' AND status <> 'void'
         ORDER BY sequence_number",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut tax_rate = scope.workshop.tax_rate;
    let mut prepayments = Vec::new();
    let mut final_invoice = None;
    for row in documents {
        if row.kind == InvoiceKind::Prepayment {
            prepayments.push(AppliedPrepayment {
                id: row.id,
                number: row.number,
                issued_at: row.issued_at,
                tax_rate: row.tax_rate.into(),
                tax: scope.to_money(row.tax),
                total: scope.to_money(row.total),
            });
        } else {
            tax_rate = row.tax_rate;
            final_invoice = Some(StandingInvoice {
                id: row.id,
                number: row.number,
                status: row.status,
                due_date: row.due_date,
                is_overdue: is_overdue(row.status, row.due_date, scope.get_today()),
                total: scope.to_money(row.total),
                paid: scope.to_money(row.paid),
                balance: scope.to_money(row.balance),
            });
        }
    }
    Ok(BillingState {
        is_cancelled: order.stage == Stage::Cancelled,
        has_pending_estimate: order.has_pending_estimate,
        lines: list_billable_lines(connection, scope, work_order_id, tax_rate).await?,
        tax_rate,
        prepayments,
        final_invoice,
    })
}

async fn list_billable_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    tax_rate: Decimal,
) -> sqlx::Result<Vec<InvoiceLine>> {
    sqlx::query!(
        r#"SELECT kind, part_id, description AS "description!", description_ar, qty AS "qty!",
               unit_price AS "unit_price!", line_total AS "line_total!", taxable AS "taxable!"
           FROM billable_lines WHERE workshop_id = $1 AND work_order_id = $2
           ORDER BY version, position"#,
        scope.workshop.id,
        work_order_id,
    )
    .map(|row| {
        let applied_rate = if row.taxable { tax_rate } else { Decimal::ZERO };
        let tax = calculate_percentage(&scope.workshop.currency, row.line_total, applied_rate);
        InvoiceLine {
            kind: row.kind,
            part_id: row.part_id,
            description: row.description,
            description_ar: row.description_ar,
            qty: row.qty.into(),
            unit_price: scope.to_money(row.unit_price),
            line_total: scope.to_money(row.line_total),
            taxable: row.taxable,
            tax: scope.to_money(tax),
        }
    })
    .fetch_all(connection)
    .await
}
