use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::estimates::enums::LineKind;
use crate::estimates::models::NewEstimateLine;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name};
use crate::money::{Money, Quantity};

#[derive(Deserialize, Validate, ToSchema)]
pub struct ServicePackageInput {
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<String>,
    /// A package belongs to no order, so its lines have no `inspection_item_id`.
    #[validate(nested)]
    pub lines: Vec<NewEstimateLine>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ServicePackageUpdate {
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub name_ar: Option<Option<String>>,
    /// Replaces every line.
    #[validate(nested)]
    pub lines: Option<Vec<NewEstimateLine>>,
}

#[derive(Serialize, ToSchema)]
pub struct ServicePackage {
    pub id: Uuid,
    pub name: String,
    pub name_ar: Option<String>,
    pub lines: Vec<ServicePackageLine>,
}

#[derive(Serialize, ToSchema)]
pub struct ServicePackageLine {
    pub kind: LineKind,
    pub description: String,
    pub description_ar: Option<String>,
    pub qty: Quantity,
    pub unit_price: Money,
    pub taxable: bool,
    /// Null when the part has since been archived.
    pub part_id: Option<Uuid>,
    pub part_on_hand: Option<Quantity>,
}

#[derive(Serialize, ToSchema)]
pub struct ServicePackageList {
    pub items: Vec<ServicePackage>,
}

impl From<&ServicePackageLine> for NewEstimateLine {
    fn from(line: &ServicePackageLine) -> Self {
        Self {
            kind: line.kind,
            description: line.description.clone(),
            description_ar: line.description_ar.clone(),
            qty: line.qty.to_decimal(),
            unit_price: line.unit_price.to_decimal(),
            taxable: line.taxable,
            part_id: line.part_id,
            inspection_item_id: None,
        }
    }
}
