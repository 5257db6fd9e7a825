//! A workshop's editable details, and the rules that they obey.

use rust_decimal::Decimal;
use uuid::Uuid;

use super::address::{Address, check_digit_count, check_saudi_tax_number, normalize_identifier};
use super::calendar::Calendar;
use super::countries::{CountryPreset, SAUDI_ARABIA, find_country_preset};
use super::enums::OdometerUnit;
use super::input::WorkshopInput;
use crate::accounts::enums::Locale;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult};
use crate::text::{normalize_phone, trim_optional};

/// The length of a field of the Saudi QR code has to fit in seven bits.
const MAX_SELLER_NAME_BYTES: usize = 127;
const COMMERCIAL_REGISTRATION_DIGIT_COUNT: usize = 10;

#[derive(Clone)]
pub struct WorkshopDetails {
    pub name: String,
    pub country: Option<String>,
    pub currency: String,
    pub tax_name: String,
    pub tax_rate: Decimal,
    pub time_zone: String,
    pub odometer_unit: OdometerUnit,
    pub locale: Locale,
    pub phone: Option<String>,
    pub tax_number: Option<String>,
    pub commercial_registration: Option<String>,
    pub address: Address,
    pub logo_media_id: Option<Uuid>,
}

impl WorkshopDetails {
    /// Returns the details that a new workshop starts from. The required ones are blank.
    pub fn new(locale: Locale) -> Self {
        Self {
            name: String::new(),
            country: None,
            currency: String::new(),
            tax_name: "Tax".to_owned(),
            tax_rate: Decimal::ZERO,
            time_zone: String::new(),
            odometer_unit: OdometerUnit::Km,
            locale,
            phone: None,
            tax_number: None,
            commercial_registration: None,
            address: Address::default(),
            logo_media_id: None,
        }
    }

    /// Returns these details with `input` applied, or every field error of the result.
    pub fn apply_input(&self, input: WorkshopInput) -> ApiResult<Self> {
        let country = input.country.map_or(self.country.clone(), |country| {
            trim_optional(country.as_deref()).map(str::to_uppercase)
        });
        let preset = country.as_deref().and_then(find_country_preset);
        let base = match preset {
            Some(preset) if country != self.country => self.with_preset(preset),
            _ => self.clone(),
        };
        let phone = input.phone.unwrap_or(base.phone);
        let tax_number = input.tax_number.unwrap_or(base.tax_number);
        let registration = input
            .commercial_registration
            .unwrap_or(base.commercial_registration);
        let time_zone = input.time_zone.unwrap_or(base.time_zone);

        let details = Self {
            name: input.name.unwrap_or(base.name).trim().to_owned(),
            currency: input
                .currency
                .unwrap_or(base.currency)
                .trim()
                .to_uppercase(),
            tax_name: input.tax_name.unwrap_or(base.tax_name).trim().to_owned(),
            tax_rate: input.tax_rate.unwrap_or(base.tax_rate),
            time_zone: Calendar::new(&time_zone)
                .map_or(time_zone, |calendar| calendar.get_time_zone_name().into()),
            odometer_unit: input.odometer_unit.unwrap_or(base.odometer_unit),
            locale: input.locale.unwrap_or(base.locale),
            phone: trim_optional(phone.as_deref())
                .map(|phone| normalize_phone(phone, country.as_deref())),
            tax_number: normalize_identifier(tax_number.as_deref()),
            commercial_registration: normalize_identifier(registration.as_deref()),
            address: base.address.apply_update(input.address.unwrap_or_default()),
            logo_media_id: input.logo_media_id.unwrap_or(base.logo_media_id),
            country,
        };
        let field_errors = details.list_field_errors();
        if field_errors.is_empty() {
            return Ok(details);
        }
        Err(ApiError::invalid_input(
            "workshop details are invalid",
            field_errors,
        ))
    }

    /// Tells whether every tax profile value that `previous` has is unchanged.
    pub fn preserves_tax_profile(&self, previous: &Self) -> bool {
        let values = previous.list_tax_profile_values().into_iter();
        values
            .zip(self.list_tax_profile_values())
            .all(|(previous, current)| previous.is_none() || previous == current)
    }

    fn list_tax_profile_values(&self) -> [&Option<String>; 7] {
        [
            &self.tax_number,
            &self.commercial_registration,
            &self.address.building_number,
            &self.address.street,
            &self.address.district,
            &self.address.city,
            &self.address.postal_code,
        ]
    }

    fn with_preset(&self, preset: &CountryPreset) -> Self {
        Self {
            currency: preset.currency.clone(),
            tax_name: preset.tax_name.clone(),
            tax_rate: preset.tax_rate,
            time_zone: preset.time_zone.clone(),
            odometer_unit: preset.odometer_unit,
            ..self.clone()
        }
    }

    fn list_field_errors(&self) -> Vec<FieldError> {
        let mut checks = vec![
            check_field("name", &self.name, |_| true),
            check_field("currency", &self.currency, is_currency_code),
            check_field("time_zone", &self.time_zone, |name| {
                Calendar::new(name).is_ok()
            }),
        ];
        if let Some(country) = &self.country {
            checks.push(check_field("country", country, |code| {
                code.parse::<phonenumber::country::Id>().is_ok()
            }));
        }
        if self.country.as_deref() == Some(SAUDI_ARABIA) {
            checks.extend([
                check_seller_name(&self.name),
                check_saudi_tax_number(self.tax_number.as_deref()),
                check_digit_count(
                    "commercial_registration",
                    self.commercial_registration.as_deref(),
                    COMMERCIAL_REGISTRATION_DIGIT_COUNT,
                ),
                self.address.check_saudi_format(),
            ]);
        }
        checks.into_iter().filter_map(Result::err).collect()
    }
}

fn check_field(field: &str, value: &str, is_valid: fn(&str) -> bool) -> Result<(), FieldError> {
    if value.is_empty() {
        return Err(FieldError::new(field, FieldErrorCode::Required));
    }
    if !is_valid(value) {
        return Err(FieldError::new(field, FieldErrorCode::InvalidValue));
    }
    Ok(())
}

fn is_currency_code(code: &str) -> bool {
    code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_uppercase())
}

/// The error's `max` counts the characters of `name` that fit, since users do not count bytes.
fn check_seller_name(name: &str) -> Result<(), FieldError> {
    if name.len() <= MAX_SELLER_NAME_BYTES {
        return Ok(());
    }
    let fitting_prefix = &name[..name.floor_char_boundary(MAX_SELLER_NAME_BYTES)];
    Err(FieldError::new("name", FieldErrorCode::TooLong)
        .with_param("max", fitting_prefix.chars().count()))
}
