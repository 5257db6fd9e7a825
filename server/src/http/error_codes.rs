use derive_more::From;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::accounts::errors::AccountErrorCode;
use crate::customers::errors::CustomerErrorCode;
use crate::estimates::errors::EstimateErrorCode;
use crate::imports::errors::TransferErrorCode;
use crate::invoices::errors::InvoiceErrorCode;
use crate::parts::errors::StoreErrorCode;
use crate::supplier_bills::errors::ExpenseErrorCode;
use crate::work_orders::errors::WorkOrderErrorCode;
use crate::workshops::errors::WorkshopErrorCode;

/// Every `code` of an error response. The app has a translation for each.
#[derive(Clone, Copy, Debug, From, Serialize, ToSchema)]
#[serde(untagged)]
pub enum ErrorCode {
    Common(CommonErrorCode),
    Account(AccountErrorCode),
    Workshop(WorkshopErrorCode),
    Customer(CustomerErrorCode),
    WorkOrder(WorkOrderErrorCode),
    Estimate(EstimateErrorCode),
    Invoice(InvoiceErrorCode),
    Store(StoreErrorCode),
    Expense(ExpenseErrorCode),
    Transfer(TransferErrorCode),
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CommonErrorCode {
    Unauthorized,
    Forbidden,
    MembershipInactive,
    NotFound,
    ValidationFailed,
    PayloadTooLarge,
    UnsupportedMediaType,
    ImageTooLarge,
    MediaQuotaExceeded,
    IdempotencyKeyReused,
    RateLimited,
    ServiceUnavailable,
    InternalError,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooLong,
    TooShort,
    OutOfRange,
    TooManyDecimals,
    TooManyItems,
    InvalidEmail,
    InvalidFormat,
    InvalidCharacters,
    InvalidValue,
    AlreadyExists,
}
