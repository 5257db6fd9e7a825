use std::sync::LazyLock;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::enums::OdometerUnit;

pub const SAUDI_ARABIA: &str = "SA";

/// The settings that choosing a country fills in.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct CountryPreset {
    pub country: String,
    pub currency: String,
    pub minor_units: u32,
    pub tax_name: String,
    pub tax_rate: Decimal,
    pub time_zone: String,
    pub odometer_unit: OdometerUnit,
}

pub static COUNTRY_PRESETS: LazyLock<Vec<CountryPreset>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("../../data/countries.csv").as_bytes())
        .deserialize()
        .collect::<Result<_, _>>()
        .expect("countries.csv matches CountryPreset")
});

pub fn find_country_preset(country: &str) -> Option<&'static CountryPreset> {
    COUNTRY_PRESETS
        .iter()
        .find(|preset| preset.country == country)
}
