use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::http::validation::validate_line;
use crate::invoices::enums::InvoiceKind;
use crate::money::{Money, Quantity};
use crate::vehicles::summary::VehicleSummary;
use crate::work_orders::enums::Stage;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// A plate, VIN, customer name or phone, order or invoice number, part name or SKU.
    #[validate(custom(function = validate_line))]
    pub q: String,
}

/// A group that the caller may not see is empty.
#[derive(Default, Serialize, ToSchema)]
pub struct SearchResults {
    /// True when the query has fewer than three characters, so older records were not searched.
    pub is_partial: bool,
    pub work_orders: Vec<WorkOrderMatch>,
    pub vehicles: Vec<VehicleMatch>,
    pub customers: Vec<CustomerMatch>,
    pub invoices: Vec<InvoiceMatch>,
    pub parts: Vec<PartMatch>,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrderMatch {
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
    pub vehicle: VehicleSummary,
    pub created_at: Timestamp,
    pub time_zone: String,
}

#[derive(Serialize, ToSchema)]
pub struct VehicleMatch {
    pub vehicle: VehicleSummary,
    pub customer_name: String,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerMatch {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
}

/// It carries its currency and time zone, because a customer's results span workshops.
#[derive(Serialize, ToSchema)]
pub struct InvoiceMatch {
    pub id: Uuid,
    pub kind: InvoiceKind,
    pub number: String,
    pub customer_name: String,
    pub issued_at: Timestamp,
    pub total: Money,
    pub currency: String,
    pub minor_units: u32,
    pub time_zone: String,
}

#[derive(Serialize, ToSchema)]
pub struct PartMatch {
    pub id: Uuid,
    pub sku: String,
    pub name: String,
    pub name_ar: Option<String>,
    pub on_hand: Quantity,
}
