use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invoice_kind", rename_all = "snake_case")]
pub enum InvoiceKind {
    Final,
    Prepayment,
    CreditNote,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invoice_status", rename_all = "snake_case")]
pub enum InvoiceStatus {
    Unpaid,
    Partial,
    Paid,
    Void,
}

/// The heading that a document carries.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InvoiceTitle {
    Invoice,
    TaxInvoice,
    SimplifiedTaxInvoice,
    PrepaymentInvoice,
    CreditNote,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InvoiceStatusFilter {
    /// Unpaid or partly paid.
    Unpaid,
    /// Unpaid or partly paid, and past the due date.
    Overdue,
    Partial,
    Paid,
    Void,
}

impl InvoiceStatus {
    pub fn is_open(self) -> bool {
        matches!(self, Self::Unpaid | Self::Partial)
    }
}
