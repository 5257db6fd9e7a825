use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::billing::{BillingState, load_billing_state};
use super::enums::InvoiceKind;
use super::errors::InvoiceErrorCode;
use super::issuing::{Charges, draft_invoice, issue_document};
use super::models::Discount;
use super::record::require_unlocked_prepayments;
use super::rules::{calculate_included_tax, calculate_prepayment_limit, is_prepayment_taxable};
use super::snapshot::InvoiceLine;
use crate::http::{ApiError, ApiResult};
use crate::money::Totals;
use crate::payments::ledger::append_payment;
use crate::payments::models::NewPayment;
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::lock_work_order;
use crate::workshops::scope::WorkshopScope;

/// Issues a paid prepayment invoice with its receipt, and returns the invoice's id.
pub async fn issue_prepayment_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    payment: &NewPayment,
) -> ApiResult<Uuid> {
    payment.check_decimal_places(scope)?;
    let order = lock_work_order(connection, scope, work_order_id).await?;
    require_unlocked_prepayments(&order)?;
    let state = load_billing_state(connection, scope, order.id).await?;
    let approved = state.calculate_totals(scope, Discount::default())?;
    check_prepayment(scope, &state, &approved, payment.amount)?;

    let taxable = is_prepayment_taxable(&approved, state.tax_rate);
    let charges = build_charges(scope, payment.amount, taxable);
    let draft = draft_invoice(connection, scope, &order, InvoiceKind::Prepayment, charges).await?;
    let invoice = issue_document(connection, scope, &order, draft).await?;
    append_payment(connection, scope, invoice.id, payment).await?;
    let details = EventDetails {
        subject: Some(&invoice.number),
        ..Default::default()
    };
    record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::PrepaymentReceived,
        details,
    )
    .await?;
    Ok(invoice.id)
}

fn check_prepayment(
    scope: &WorkshopScope,
    state: &BillingState,
    approved: &Totals,
    amount: Decimal,
) -> ApiResult<()> {
    if state.is_cancelled {
        let message = "work order is cancelled";
        return Err(ApiError::conflict(
            InvoiceErrorCode::OrderCancelled,
            message,
        ));
    }
    if state.lines.is_empty() {
        let message = "work order has no approved line";
        return Err(ApiError::conflict(
            InvoiceErrorCode::NothingToInvoice,
            message,
        ));
    }
    let limit = calculate_prepayment_limit(approved, state.tax_rate, &state.prepayments);
    if amount > limit {
        let limit = scope.to_money(limit);
        let message = format!("amount {amount} exceeds prepayment limit {limit}");
        return Err(
            ApiError::conflict(InvoiceErrorCode::PrepaymentExceedsLimit, message)
                .with_param("limit_amount", limit),
        );
    }
    Ok(())
}

fn build_charges(scope: &WorkshopScope, gross: Decimal, taxable: bool) -> Charges {
    let tax_rate = if taxable {
        scope.workshop.tax_rate
    } else {
        Decimal::ZERO
    };
    let tax = calculate_included_tax(&scope.workshop.currency, gross, tax_rate);
    let net = gross - tax;
    let line = InvoiceLine {
        kind: None,
        part_id: None,
        description: "Deposit on approved work".to_owned(),
        description_ar: Some("عربون عن الأعمال المعتمدة".to_owned()),
        qty: Decimal::ONE.into(),
        unit_price: scope.to_money(net),
        line_total: scope.to_money(net),
        taxable,
        tax: scope.to_money(tax),
    };
    Charges {
        lines: vec![line],
        tax_rate,
        totals: Totals {
            subtotal: net,
            discount: Decimal::ZERO,
            taxable_discount: Decimal::ZERO,
            taxable_amount: if taxable { net } else { Decimal::ZERO },
            tax,
            total: gross,
        },
        prepayments: Vec::new(),
    }
}
