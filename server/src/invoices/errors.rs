use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InvoiceErrorCode {
    TaxProfileIncomplete,
    BuyerAddressIncomplete,
    OrderCancelled,
    AlreadyInvoiced,
    NothingToInvoice,
    EstimateAwaitingResponse,
    InvoiceTotalChanged,
    PrepaymentsExceedTotal,
    PrepaymentExceedsLimit,
    PrepaymentLocked,
    InvoiceNotVoidable,
    InvoiceNotPayable,
    PaymentExceedsBalance,
    PaymentNotReversible,
}
