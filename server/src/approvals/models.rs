use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::estimates::enums::{LineDecision, LineKind};
use crate::inspections::enums::InspectionRating;
use crate::media::signing::MediaUrls;
use crate::money::{Money, Quantity};
use crate::portal::workshops::PortalWorkshop;
use crate::vehicles::summary::VehicleSummary;

#[derive(Serialize, ToSchema)]
pub struct Approval {
    pub workshop: PortalWorkshop,
    pub work_order_id: Uuid,
    pub work_order_number: i32,
    pub vehicle: VehicleSummary,
    /// Whether the order already had approved work when this estimate was made.
    pub is_supplementary: bool,
    pub tax_rate: Quantity,
    pub expires_at: Option<Timestamp>,
    /// Null while the estimate awaits an answer.
    pub responded_at: Option<Timestamp>,
    pub signer_name: Option<String>,
    pub lines: Vec<ApprovalLine>,
    /// The totals cover every line before the answer, and the approved lines after it.
    pub subtotal: Money,
    pub tax: Money,
    pub total: Money,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovalLine {
    pub id: Uuid,
    pub kind: LineKind,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub line_total: Money,
    /// Set on a Saudi workshop's taxable lines, where consumer prices include VAT.
    pub line_total_with_tax: Option<Money>,
    pub taxable: bool,
    pub decision: LineDecision,
    pub is_withdrawn: bool,
    /// The inspection result that this line addresses.
    pub finding: Option<ApprovalFinding>,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct ApprovalFinding {
    pub rating: InspectionRating,
    pub note: Option<String>,
    pub photos: Vec<MediaUrls>,
}

/// What an account can see after it opened a link.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalAccess {
    /// The customer's vehicles, orders and invoices.
    Customer,
    /// This order only.
    Order,
    /// Nothing was linked, because the account is a member of the workshop.
    StaffPreview,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovalLinkResult {
    pub access: ApprovalAccess,
}
