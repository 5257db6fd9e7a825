use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::address::Address;
use super::countries::CountryPreset;
use super::enums::OdometerUnit;
use crate::accounts::enums::Locale;
use crate::http::validation::{validate_line, validate_name, validate_percentage};
use crate::media::signing::MediaUrls;
use crate::money::Quantity;

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewWorkshop {
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    /// An ISO 3166 code from `GET /countries`. Its preset fills the omitted settings.
    pub country: Option<String>,
    pub currency: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub tax_name: Option<String>,
    #[validate(custom(function = "validate_percentage"))]
    pub tax_rate: Option<Decimal>,
    pub time_zone: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub tax_number: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub commercial_registration: Option<String>,
    #[validate(nested)]
    pub address: Option<Address>,
}

#[derive(Serialize, ToSchema)]
pub struct Workshop {
    pub id: Uuid,
    pub name: String,
    /// The code that staff join with. Only owners receive it.
    pub code: Option<String>,
    pub country: Option<String>,
    pub currency: String,
    pub minor_units: u32,
    pub tax_name: String,
    pub tax_rate: Quantity,
    pub tax_number: Option<String>,
    pub commercial_registration: Option<String>,
    pub time_zone: String,
    pub odometer_unit: OdometerUnit,
    pub locale: Locale,
    pub phone: Option<String>,
    pub address: Address,
    pub logo: Option<MediaUrls>,
}

#[derive(Serialize, ToSchema)]
pub struct CountryList {
    pub items: Vec<CountryPreset>,
}
