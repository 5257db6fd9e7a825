use jiff_sqlx::Date;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;

use super::money::{MoneyFigures, OpenBalance, load_money_figures, sum_bills, sum_payments};
use crate::http::{ApiResult, PageQuery};
use crate::money::Money;
use crate::payments::enums::PaymentMethod;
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
    pool: &PgPool,
    scope: &WorkshopScope,
) -> ApiResult<AccountantHome> {
    let (money, recent_collections, order_views, ready_to_invoice_amount) = tokio::try_join!(
        async { load_money_figures(&mut *pool.acquire().await?, scope).await },
        async { load_recent_collections(&mut *pool.acquire().await?, scope).await },
        async { count_views(&mut *pool.acquire().await?, scope).await },
        async { sum_ready_to_invoice(&mut *pool.acquire().await?, scope).await },
    )?;
    let connection = &mut pool.acquire().await?;
    let today = scope.get_today();
    let mut collected_by_method = Vec::new();
    for method in [
        PaymentMethod::Cash,
        PaymentMethod::Card,
        PaymentMethod::Transfer,
    ] {
        let amount = sum_payments(connection, scope, today, Some(method)).await?;
        collected_by_method.push(MethodAmount { method, amount });
    }
    Ok(AccountantHome {
        today,
        money,
        collected_by_method,
        recent_collections,
        order_views,
        ready_to_invoice_amount,
        unpaid_bills: sum_bills(connection, scope, SupplierBillStatus::Unpaid).await?,
        payroll: summarize_payroll(connection, scope, &PayrollFilter::default()).await?,
    })
}

async fn load_recent_collections(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> ApiResult<RecentCollections> {
    let period = Period::ending_on(scope.get_today(), CHART_DAY_COUNT);
    let mut days = Vec::new();
    for Period { from: date, .. } in period.split(ReportInterval::Day) {
        let amount = sum_payments(connection, scope, date, None).await?;
        days.push(DailyAmount { date, amount });
    }
    Ok(RecentCollections {
        period,
        amount: scope.to_money(days.iter().map(|day| day.amount.to_decimal()).sum()),
        days,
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
