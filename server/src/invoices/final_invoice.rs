use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::billing::{BillingState, load_billing_state};
use super::enums::InvoiceKind;
use super::errors::InvoiceErrorCode;
use super::issuing::{Charges, draft_invoice, issue_document};
use super::models::{Discount, NewInvoice};
use super::record::update_has_invoice;
use super::rules::sum_prepayments;
use crate::http::{ApiError, ApiResult};
use crate::work_orders::enums::WorkOrderEventKind;
use crate::work_orders::events::{EventDetails, record_event};
use crate::work_orders::locking::lock_work_order;
use crate::workshops::scope::WorkshopScope;

/// Bills the order's approved lines, less its prepayments, and returns the invoice's id.
pub async fn issue_final_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    request: &NewInvoice,
) -> ApiResult<Uuid> {
    let order = lock_work_order(connection, scope, work_order_id).await?;
    let state = load_billing_state(connection, scope, order.id).await?;
    if let Some(code) = state.find_invoice_blocker() {
        let message = format!("work order {} cannot be invoiced: {code:?}", order.number);
        return Err(ApiError::conflict(code, message));
    }
    let discount = Discount {
        discount_amount: request.discount_amount,
        discount_percent: request.discount_percent,
    };
    let totals = state.calculate_totals(scope, discount)?;
    check_total(scope, &state, totals.total, request.expected_total)?;

    let charges = Charges {
        lines: state.lines,
        tax_rate: state.tax_rate,
        totals,
        prepayments: state.prepayments,
    };
    let draft = draft_invoice(connection, scope, &order, InvoiceKind::Final, charges).await?;
    let invoice = issue_document(connection, scope, &order, draft).await?;
    update_has_invoice(connection, &order, true).await?;
    let details = EventDetails {
        subject: Some(&invoice.number),
        ..Default::default()
    };
    record_event(
        connection,
        scope,
        order.id,
        WorkOrderEventKind::InvoiceIssued,
        details,
    )
    .await?;
    Ok(invoice.id)
}

fn check_total(
    scope: &WorkshopScope,
    state: &BillingState,
    total: Decimal,
    expected_total: Option<Decimal>,
) -> ApiResult<()> {
    let total_amount = scope.to_money(total);
    if let Some(expected_total) = expected_total.filter(|expected| *expected != total) {
        let message =
            format!("invoice total {total_amount} differs from expected_total {expected_total}");
        return Err(
            ApiError::conflict(InvoiceErrorCode::InvoiceTotalChanged, message)
                .with_param("total_amount", total_amount),
        );
    }
    let prepaid = sum_prepayments(&state.prepayments);
    if prepaid > total {
        let prepaid_amount = scope.to_money(prepaid);
        let message = format!("prepayments {prepaid_amount} exceed invoice total {total_amount}");
        return Err(
            ApiError::conflict(InvoiceErrorCode::PrepaymentsExceedTotal, message)
                .with_param("prepaid_amount", prepaid_amount)
                .with_param("total_amount", total_amount),
        );
    }
    Ok(())
}
