use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationErrors};

use super::summary::VehicleSummary;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{MAX_YEAR, MIN_YEAR, validate_line, validate_name};
use crate::text::{build_search_text, list_plate_spellings, normalize_code, trim_optional};
use crate::work_orders::enums::Stage;

/// A vehicle needs a plate or a VIN.
#[derive(Deserialize, Validate, ToSchema)]
pub struct VehicleDetails {
    #[validate(custom(function = "validate_line"))]
    pub plate: Option<String>,
    #[validate(custom(function = "validate_line"))]
    pub vin: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub make: String,
    #[validate(custom(function = "validate_name"))]
    pub model: String,
    #[validate(range(min = MIN_YEAR, max = MAX_YEAR))]
    pub year: Option<i16>,
    #[validate(custom(function = "validate_line"))]
    pub colour: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewVehicle {
    /// A client-chosen id. Repeating it returns the stored vehicle.
    pub id: Option<Uuid>,
    pub customer_id: Uuid,
    #[serde(flatten)]
    pub details: VehicleDetails,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct VehicleUpdate {
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub plate: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub vin: Option<Option<String>>,
    #[validate(custom(function = "validate_name"))]
    pub make: Option<String>,
    #[validate(custom(function = "validate_name"))]
    pub model: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(range(min = MIN_YEAR, max = MAX_YEAR))]
    pub year: Option<Option<i16>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub colour: Option<Option<String>>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct VehicleTransfer {
    /// The new owner.
    pub customer_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct Vehicle {
    #[serde(flatten)]
    pub summary: VehicleSummary,
    pub customer_id: Uuid,
    pub customer_name: String,
    /// The normalized spellings of the plate, VIN, make and model, for searching offline.
    pub search_text: String,
    /// The reading at the latest check-in.
    pub last_odometer: Option<i32>,
    pub last_visit_at: Option<Timestamp>,
    pub open_work_order: Option<VehicleOpenOrder>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct VehicleOpenOrder {
    pub id: Uuid,
    pub number: i32,
    pub stage: Stage,
}

impl VehicleDetails {
    /// Trims every field, drops blank ones, and writes the VIN in upper case without separators.
    pub fn normalize_fields(&self) -> Self {
        let trim_field = |field: &Option<String>| trim_optional(field.as_deref()).map(String::from);
        Self {
            plate: trim_field(&self.plate),
            vin: trim_field(&self.vin.as_deref().map(normalize_code)),
            make: self.make.trim().to_owned(),
            model: self.model.trim().to_owned(),
            year: self.year,
            colour: trim_field(&self.colour),
        }
    }

    /// Reports `plate_field` as required when the vehicle has neither a plate nor a VIN.
    pub fn require_identifier(&self, plate_field: &str) -> Result<(), FieldError> {
        let details = self.normalize_fields();
        if details.plate.is_none() && details.vin.is_none() {
            return Err(FieldError::new(plate_field, FieldErrorCode::Required));
        }
        Ok(())
    }

    /// Builds `vehicles.search_text`. `customers.vehicle_search_text` joins these with spaces.
    pub fn build_search_text(&self) -> String {
        let mut values = self
            .plate
            .as_deref()
            .map(list_plate_spellings)
            .unwrap_or_default();
        values.extend(self.vin.clone());
        values.push(format!("{} {}", self.make, self.model));
        build_search_text(values)
    }
}

/// Written out because the derived version would prefix each field's path with `details`.
impl Validate for NewVehicle {
    fn validate(&self) -> Result<(), ValidationErrors> {
        self.details.validate()
    }
}
