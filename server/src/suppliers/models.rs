use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name};

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewSupplier {
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct SupplierUpdate {
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<Option<String>>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SupplierFilter {
    /// Part of a name or phone.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
    /// Archived suppliers in place of active ones.
    #[serde(default)]
    pub archived: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Supplier {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub is_archived: bool,
    /// Orders that are submitted and not yet received.
    pub open_order_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct SupplierPage {
    pub items: Vec<Supplier>,
    pub next_cursor: Option<String>,
}
