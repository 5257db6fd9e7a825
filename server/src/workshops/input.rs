//! The request bodies that set a workshop's details.

use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::address::AddressUpdate;
use super::enums::OdometerUnit;
use crate::accounts::enums::Locale;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name, validate_percentage};

/// An omitted field keeps its value, and null clears it. A new workshop needs `name`, and either
/// a `country` with a preset or its own `currency` and `time_zone`.
#[derive(Default, Deserialize, Validate, ToSchema)]
pub struct WorkshopInput {
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    /// An ISO 3166 code. A preset from `GET /countries` fills the omitted settings.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub country: Option<Option<String>>,
    /// An ISO 4217 code.
    pub currency: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub tax_name: Option<String>,
    #[validate(custom(function = "validate_percentage"))]
    pub tax_rate: Option<Decimal>,
    /// An IANA time zone name.
    pub time_zone: Option<String>,
    pub odometer_unit: Option<OdometerUnit>,
    /// The language of a new customer's messages.
    pub locale: Option<Locale>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub tax_number: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub commercial_registration: Option<Option<String>>,
    #[validate(nested)]
    pub address: Option<AddressUpdate>,
    /// An upload of this workshop, from `POST /media`.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub logo_media_id: Option<Option<Uuid>>,
}

/// The details that a tax invoice prints. An omitted field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
pub struct TaxProfileUpdate {
    #[validate(custom(function = "validate_name"))]
    pub tax_number: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub commercial_registration: Option<String>,
    #[validate(nested)]
    pub address: Option<AddressUpdate>,
}

impl From<TaxProfileUpdate> for WorkshopInput {
    fn from(update: TaxProfileUpdate) -> Self {
        Self {
            tax_number: update.tax_number.map(Some),
            commercial_registration: update.commercial_registration.map(Some),
            address: update.address,
            ..Self::default()
        }
    }
}
