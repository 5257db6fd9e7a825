use jiff_sqlx::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::http::ApiResult;
use crate::invoices::enums::InvoiceStatusFilter;
use crate::invoices::lists::summarize_invoices;
use crate::invoices::models::InvoiceFilter;
use crate::money::Money;
use crate::payments::lists::summarize_payments;
use crate::payments::models::PaymentFilter;
use crate::supplier_bills::models::{SupplierBillFilter, SupplierBillStatus};
use crate::supplier_bills::queries::summarize_supplier_bills;
use crate::workshops::scope::WorkshopScope;

/// The amounts that the owner's and the accountant's homes share.
#[derive(Serialize, ToSchema)]
pub struct MoneyFigures {
    pub collected_today: Money,
    pub invoiced_today: Money,
    pub unpaid_invoices: OpenBalance,
    pub overdue_invoices: OpenBalance,
    pub overdue_bills: OpenBalance,
}

#[derive(Serialize, ToSchema)]
pub struct OpenBalance {
    pub count: i64,
    pub amount: Money,
    pub earliest_due_date: Option<Date>,
}

pub async fn load_money_figures(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<MoneyFigures> {
    let today = scope.get_today();
    let issued_today = InvoiceFilter {
        from: Some(today),
        to: Some(today),
        ..Default::default()
    };
    let received_today = PaymentFilter {
        from: Some(today),
        to: Some(today),
        method: None,
    };
    Ok(MoneyFigures {
        collected_today: summarize_payments(connection, scope, &received_today)
            .await?
            .amount,
        invoiced_today: summarize_invoices(connection, scope, &issued_today)
            .await?
            .amount,
        unpaid_invoices: sum_invoices(connection, scope, InvoiceStatusFilter::Unpaid).await?,
        overdue_invoices: sum_invoices(connection, scope, InvoiceStatusFilter::Overdue).await?,
        overdue_bills: sum_bills(connection, scope, SupplierBillStatus::Overdue).await?,
    })
}

pub async fn sum_bills(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    status: SupplierBillStatus,
) -> ApiResult<OpenBalance> {
    let filter = SupplierBillFilter {
        status: Some(status),
        ..Default::default()
    };
    let bills = summarize_supplier_bills(connection, scope, &filter).await?;
    Ok(OpenBalance {
        count: bills.count,
        amount: bills.amount,
        earliest_due_date: bills.earliest_due_date,
    })
}

async fn sum_invoices(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    status: InvoiceStatusFilter,
) -> ApiResult<OpenBalance> {
    let filter = InvoiceFilter {
        status: Some(status),
        ..Default::default()
    };
    let invoices = summarize_invoices(connection, scope, &filter).await?;
    Ok(OpenBalance {
        count: invoices.count,
        amount: invoices.amount,
        earliest_due_date: invoices.earliest_due_date,
    })
}
