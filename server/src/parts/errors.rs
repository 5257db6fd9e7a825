use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StoreErrorCode {
    InsufficientStock,
    PartArchived,
    SkuInUse,
    PartRequestResolved,
    ReturnExceedsIssued,
    SupplierArchived,
    SupplierOrderStatusChanged,
    SupplierOrderPartlyReceived,
    ReceiptExceedsOutstanding,
}
