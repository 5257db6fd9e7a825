use jiff_sqlx::{Date, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::money::Money;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StatementEntryKind {
    Final,
    Prepayment,
    CreditNote,
    Payment,
    Reversal,
    Refund,
}

/// `closing_balance` = `opening_balance` + `billed_amount` - `paid_amount`.
#[derive(Serialize, ToSchema)]
pub struct CustomerStatement {
    pub customer_name: String,
    pub from: Date,
    pub to: Date,
    pub opening_balance: Money,
    /// Invoices less credit notes.
    pub billed_amount: Money,
    /// Payments less reversals and refunds.
    pub paid_amount: Money,
    pub closing_balance: Money,
    /// What the customer owes now, whatever the period.
    pub current_balance: Money,
    pub open_invoice_count: i64,
    /// Oldest first.
    pub entries: Vec<StatementEntry>,
}

#[derive(Serialize, ToSchema)]
pub struct StatementEntry {
    pub kind: StatementEntryKind,
    pub invoice_id: Uuid,
    /// An invoice or receipt number.
    pub number: String,
    pub plate: Option<String>,
    pub occurred_at: Timestamp,
    /// Positive when it adds to what the customer owes.
    pub amount: Money,
    /// What the customer owes after this entry.
    pub balance: Money,
}

impl StatementEntryKind {
    pub fn is_payment(self) -> bool {
        matches!(self, Self::Payment | Self::Reversal | Self::Refund)
    }
}
