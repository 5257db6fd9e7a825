use sqlx::PgConnection;

use super::billing::{write_invoices, write_payments};
use super::catalogues::{write_customers, write_parts};
use super::workbook::WorkbookWriter;
use crate::http::ApiResult;
use crate::workshops::calendar::TimeRange;
use crate::workshops::scope::WorkshopScope;

/// A list of records that is exported alone and in the archive.
#[derive(Clone, Copy)]
pub enum RecordSheet {
    Customers,
    Parts,
    Invoices(Option<TimeRange>),
    Payments(Option<TimeRange>),
}

impl RecordSheet {
    pub const ALL: [Self; 4] = [
        Self::Customers,
        Self::Parts,
        Self::Invoices(None),
        Self::Payments(None),
    ];

    pub fn get_file_stem(self) -> &'static str {
        match self {
            Self::Customers => "customers",
            Self::Parts => "parts",
            Self::Invoices(_) => "invoices",
            Self::Payments(_) => "payments",
        }
    }

    pub async fn write_records(
        self,
        connection: &mut PgConnection,
        scope: &WorkshopScope,
        writer: &mut WorkbookWriter,
    ) -> ApiResult<()> {
        match self {
            Self::Customers => write_customers(connection, scope, writer).await,
            Self::Parts => write_parts(connection, scope, writer).await,
            Self::Invoices(range) => write_invoices(connection, scope, range, writer).await,
            Self::Payments(range) => write_payments(connection, scope, range, writer).await,
        }
    }
}
