use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::address::Address;
use super::countries::CountryPreset;
use super::enums::OdometerUnit;
use crate::accounts::enums::Locale;
use crate::media::signing::MediaUrls;
use crate::money::Quantity;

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

#[derive(Serialize, ToSchema)]
pub struct CurrencyLock {
    /// True after the first sent estimate, invoice, supplier bill or payroll entry.
    pub is_locked: bool,
}
