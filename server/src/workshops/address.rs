//! Postal addresses and tax identifiers, which workshops and customers both have.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::validate_line;
use crate::text::{convert_digits_to_ascii, trim_optional};

#[derive(Clone, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
pub struct Address {
    #[validate(custom(function = "validate_line"))]
    pub building_number: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub street: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub district: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub city: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub postal_code: Option<String>,
}

/// An omitted field keeps its value, and null clears it.
#[derive(Default, Deserialize, Validate, ToSchema)]
pub struct AddressUpdate {
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub building_number: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub street: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub district: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub city: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub postal_code: Option<Option<String>>,
}

impl Address {
    pub fn apply_update(self, update: AddressUpdate) -> Self {
        let address = Self {
            building_number: update.building_number.unwrap_or(self.building_number),
            street: update.street.unwrap_or(self.street),
            district: update.district.unwrap_or(self.district),
            city: update.city.unwrap_or(self.city),
            postal_code: update.postal_code.unwrap_or(self.postal_code),
        };
        address.normalize_fields()
    }

    /// Trims every field, drops blank ones, and writes numbers with ASCII digits.
    pub fn normalize_fields(&self) -> Self {
        let trim_field = |field: &Option<String>| trim_optional(field.as_deref()).map(String::from);
        Self {
            building_number: normalize_identifier(self.building_number.as_deref()),
            street: trim_field(&self.street),
            district: trim_field(&self.district),
            city: trim_field(&self.city),
            postal_code: normalize_identifier(self.postal_code.as_deref()),
        }
    }

    pub fn check_saudi_format(&self) -> Result<(), FieldError> {
        check_digit_count(
            "address.building_number",
            self.building_number.as_deref(),
            4,
        )?;
        check_digit_count("address.postal_code", self.postal_code.as_deref(), 5)
    }
}

/// Trims a number such as a tax number and writes it with ASCII digits.
pub fn normalize_identifier(value: Option<&str>) -> Option<String> {
    trim_optional(value).map(convert_digits_to_ascii)
}

/// A Saudi VAT number has 15 digits, of which the first and the last are 3.
pub fn check_saudi_tax_number(tax_number: Option<&str>) -> Result<(), FieldError> {
    check_digit_count("tax_number", tax_number, 15)?;
    if tax_number.is_none_or(|number| number.starts_with('3') && number.ends_with('3')) {
        return Ok(());
    }
    Err(FieldError::new("tax_number", FieldErrorCode::InvalidFormat))
}

pub fn check_digit_count(
    field: &str,
    value: Option<&str>,
    digit_count: usize,
) -> Result<(), FieldError> {
    let is_valid =
        |value: &str| value.len() == digit_count && value.bytes().all(|byte| byte.is_ascii_digit());
    if value.is_none_or(is_valid) {
        return Ok(());
    }
    Err(FieldError::new(field, FieldErrorCode::InvalidFormat))
}
