use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::periods::{Period, ReportInterval};
use crate::invoices::enums::InvoiceKind;
use crate::money::{Money, Quantity};
use crate::parts::enums::PartUnit;
use crate::payments::enums::PaymentMethod;

#[derive(Serialize, ToSchema)]
pub struct Report {
    #[serde(flatten)]
    pub figures: ReportFigures,
    pub previous: ReportFigures,
    pub interval: ReportInterval,
    /// The figures of each interval of the period, oldest first.
    pub series: Vec<ReportFigures>,
    /// Issued less returned, by descending cost.
    pub parts_usage: Vec<PartUsage>,
    pub technicians: Vec<TechnicianWork>,
    /// Open balances as of today, whatever the period.
    pub receivables: Vec<ReceivableGroup>,
}

#[derive(Serialize, ToSchema)]
pub struct ReportFigures {
    #[serde(flatten)]
    pub period: Period,
    /// Final invoices net of tax, less their credit notes.
    pub revenue: Money,
    pub tax_collected: Money,
    /// Payments less reversals and refunds.
    pub collections: Money,
    pub collections_by_method: [MethodAmount; 3],
    /// The cost of parts issued less returned.
    pub parts_cost: Money,
    /// The stock parts' share of `revenue`, less `parts_cost`.
    pub parts_margin: Money,
    /// `revenue` per invoice that has any. Null without one.
    pub average_invoice: Option<Money>,
    /// The percentage of answered estimate lines that were approved. Null without an answer.
    pub approval_rate: Option<Quantity>,
}

#[derive(Serialize, ToSchema)]
pub struct MethodAmount {
    pub method: PaymentMethod,
    pub amount: Money,
}

#[derive(Serialize, ToSchema)]
pub struct PartUsage {
    pub part_id: Uuid,
    pub sku: String,
    pub name: String,
    pub name_ar: Option<String>,
    pub unit: PartUnit,
    pub qty: Quantity,
    pub cost: Money,
}

/// The tasks that one technician finished in the period.
#[derive(Serialize, ToSchema)]
pub struct TechnicianWork {
    pub membership_id: Uuid,
    pub display_name: String,
    pub task_count: i64,
    /// Leaves out the time that a colleague spent on a task before it was reassigned.
    pub worked_seconds: i64,
}

/// The open invoices that are overdue by a number of days within the limits. A null limit is open.
#[derive(Serialize, ToSchema)]
pub struct ReceivableGroup {
    pub min_days_overdue: Option<i32>,
    pub max_days_overdue: Option<i32>,
    pub invoice_count: i64,
    pub amount: Money,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DocumentMetric {
    Revenue,
    TaxCollected,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportDocumentFilter {
    #[param(inline)]
    pub metric: DocumentMetric,
}

#[derive(Serialize, ToSchema)]
pub struct ReportDocument {
    pub id: Uuid,
    pub kind: InvoiceKind,
    pub number: String,
    pub customer_name: String,
    pub issued_at: Timestamp,
    /// What the document adds to the metric. Negative for a credit note.
    pub amount: Money,
}

#[derive(Serialize, ToSchema)]
pub struct ReportDocumentPage {
    pub items: Vec<ReportDocument>,
    pub next_cursor: Option<String>,
    pub total_amount: Money,
}
