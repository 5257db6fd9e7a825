use jiff_sqlx::Date;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::money::{MoneyFigures, OpenBalance, load_money_figures, sum_bills};
use crate::http::{ApiResult, PageQuery};
use crate::infra::database::begin_keyed_read;
use crate::money::Money;
use crate::payments::enums::PaymentMethod;
use crate::payments::lists::{DailyCollection, list_daily_collections};
use crate::payroll::models::{PayrollFilter, PayrollSummary};
use crate::payroll::queries::summarize_payroll;
use crate::reports::models::MethodAmount;
use crate::reports::periods::{Period, ReportInterval};
use crate::supplier_bills::models::SupplierBillStatus;
use crate::work_orders::{
    ViewCounts, WorkOrderFilter, WorkOrderView, count_views, list_work_orders,
};
use crate::workshops::scope::WorkshopScope;

const CHART_DAY_COUNT: i32 = 7;

#[derive(Serialize, ToSchema)]
pub struct AccountantHome {
    pub today: Date,
    pub money: MoneyFigures,
    pub collected_by_method: Vec<MethodAmount>,
    pub recent_collections: RecentCollections,
    pub order_views: ViewCounts,
    /// The approved total of the orders in the `ready_to_invoice` view.
    pub ready_to_invoice_amount: Money,
    pub unpaid_bills: OpenBalance,
    /// The current month's payroll.
    pub payroll: PayrollSummary,
}

/// The collections of the seven days that end today.
#[derive(Serialize, ToSchema)]
pub struct RecentCollections {
    pub period: Period,
    pub amount: Money,
    pub days: Vec<DailyAmount>,
}

#[derive(Serialize, ToSchema)]
pub struct DailyAmount {
    pub date: Date,
    pub amount: Money,
}

pub async fn build_accountant_home(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<AccountantHome> {
    let today = scope.get_today();
    let period = Period::ending_on(today, CHART_DAY_COUNT);
    let dates: Vec<Date> = period
        .split(ReportInterval::Day)
        .iter()
        .map(|day| day.from)
        .collect();
    let money = load_money_figures(connection, scope).await?;
    let unpaid_bills = sum_bills(connection, scope, SupplierBillStatus::Unpaid).await?;
    let ready_to_invoice_amount = sum_ready_to_invoice(connection, scope).await?;

    let connection = &mut begin_keyed_read(connection).await?;
    let collections = list_daily_collections(connection, scope, &dates).await?;
    let sum_collections = |is_included: &dyn Fn(&DailyCollection) -> bool| {
        let rows = collections.iter().filter(|row| is_included(row));
        scope.to_money(rows.map(|row| row.amount).sum())
    };
    let methods = [
        PaymentMethod::Cash,
        PaymentMethod::Card,
        PaymentMethod::Transfer,
    ];
    let collected_by_method = methods.map(|method| MethodAmount {
        method,
        amount: sum_collections(&|row| row.date == today && row.method == method),
    });
    let days = dates.iter().map(|&date| DailyAmount {
        date,
        amount: sum_collections(&|row| row.date == date),
    });
    let recent_collections = RecentCollections {
        period,
        amount: sum_collections(&|_| true),
        days: days.collect(),
    };
    Ok(AccountantHome {
        today,
        money,
        collected_by_method: collected_by_method.into(),
        recent_collections,
        order_views: count_views(connection, scope).await?,
        ready_to_invoice_amount,
        unpaid_bills,
        payroll: summarize_payroll(connection, scope, &PayrollFilter::default()).await?,
    })
}

/// Adds up the list's rows, because tax is rounded per order.
async fn sum_ready_to_invoice(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<Money> {
    let filter = WorkOrderFilter {
        view: Some(WorkOrderView::ReadyToInvoice),
        ..Default::default()
    };
    let mut page = PageQuery::default();
    let mut amount = Decimal::ZERO;
    loop {
        let orders = list_work_orders(connection, scope, &filter, &page).await?;
        let totals = orders
            .items
            .iter()
            .filter_map(|order| order.uninvoiced_total);
        amount += totals.map(Money::to_decimal).sum::<Decimal>();
        page.cursor = orders.next_cursor;
        if page.cursor.is_none() {
            return Ok(scope.to_money(amount));
        }
    }
}
