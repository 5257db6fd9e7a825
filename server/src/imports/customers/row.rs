use crate::accounts::enums::Locale;
use crate::customers::contact::Contact;
use crate::http::validation::{MAX_YEAR, MIN_YEAR, validate_line, validate_optional_email};
use crate::imports::fields::ImportField;
use crate::imports::models::RowErrorCode;
use crate::imports::numbers::is_digits;
use crate::imports::record::{Record, RowResult};
use crate::text::{is_invisible, normalize_code, normalize_phone};
use crate::vehicles::models::VehicleDetails;
use crate::workshops::address::{Address, check_saudi_tax_number};
use crate::workshops::scope::WorkshopContext;

const LOCALES: [(Locale, &str); 2] = [
    (Locale::Ar, "ar arabic عربي العربيه"),
    (Locale::En, "en english انجليزي الانجليزيه"),
];
const MAX_PAYMENT_TERMS_DAYS: i16 = 365;
/// A shorter string of digits could pass for a foreign number by accident.
const MIN_INTERNATIONAL_DIGIT_COUNT: usize = 11;

pub struct CustomerDetails {
    pub contact: Contact,
    pub locale: Locale,
    pub tax_number: Option<String>,
    pub address: Address,
    pub payment_terms_days: i16,
}

pub fn read_customer(
    record: &Record,
    workshop: &WorkshopContext,
    is_owner: bool,
) -> RowResult<CustomerDetails> {
    let mut name = record.require_value(ImportField::Name, record.read_text(ImportField::Name)?)?;
    if let Some(last_name) = record.read_text(ImportField::LastName)? {
        name = format!("{name} {last_name}");
        record.check_validation(ImportField::LastName, validate_line(&name))?;
    }
    let email = record.read_text(ImportField::Email)?;
    record.check_validation(
        ImportField::Email,
        validate_optional_email(email.as_deref().unwrap_or_default()),
    )?;
    let payment_terms_days = record
        .read_integer(ImportField::PaymentTermsDays, 0..=MAX_PAYMENT_TERMS_DAYS)?
        .unwrap_or_default();
    if payment_terms_days > 0 && !is_owner {
        return Err(record.build_error(ImportField::PaymentTermsDays, RowErrorCode::OwnerOnly));
    }

    let customer = CustomerDetails {
        contact: Contact {
            phone: read_phone(record, workshop)?,
            ..Contact::new(workshop, &name, None, email.as_deref())
        },
        locale: record
            .read_choice(ImportField::Locale, &LOCALES, RowErrorCode::UnknownLanguage)?
            .unwrap_or(workshop.locale),
        tax_number: read_tax_number(record, workshop)?,
        address: Address {
            building_number: record.read_digits(ImportField::BuildingNumber)?,
            street: record.read_text(ImportField::Street)?,
            district: record.read_text(ImportField::District)?,
            city: record.read_text(ImportField::City)?,
            postal_code: record.read_digits(ImportField::PostalCode)?,
        },
        payment_terms_days,
    };
    if workshop.is_saudi() {
        check_saudi_address(record, &customer.address)?;
    }
    Ok(customer)
}

/// A row may name a vehicle by its plate alone, since many customer lists hold nothing more.
pub fn read_vehicle(record: &Record) -> RowResult<Option<VehicleDetails>> {
    let vehicle = VehicleDetails {
        plate: record.read_text(ImportField::Plate)?,
        vin: record.read_identifier(ImportField::Vin)?,
        make: record.read_text(ImportField::Make)?.unwrap_or_default(),
        model: record.read_text(ImportField::Model)?.unwrap_or_default(),
        year: record.read_integer(ImportField::Year, MIN_YEAR..=MAX_YEAR)?,
        colour: record.read_text(ImportField::Colour)?,
    }
    .normalize_fields();
    if vehicle.plate.is_some() || vehicle.vin.is_some() {
        return Ok(Some(vehicle));
    }
    if vehicle.make.is_empty() && vehicle.model.is_empty() {
        return Ok(None);
    }
    Err(record.build_error(ImportField::Plate, RowErrorCode::Required))
}

/// A spreadsheet that takes a phone for a number drops its leading zero or plus sign.
fn read_phone(record: &Record, workshop: &WorkshopContext) -> RowResult<Option<String>> {
    let Some(text) = record.read_digits(ImportField::Phone)? else {
        return Ok(None);
    };
    let phone = normalize_phone(&text.replace(is_invisible, ""), workshop.country.as_deref());
    if is_digits(&phone) && phone.len() >= MIN_INTERNATIONAL_DIGIT_COUNT && !phone.starts_with('0')
    {
        return Ok(Some(normalize_phone(&format!("+{phone}"), None)));
    }
    Ok(Some(phone))
}

/// A Saudi tax number has only digits, so any separator in it is formatting.
fn read_tax_number(record: &Record, workshop: &WorkshopContext) -> RowResult<Option<String>> {
    let text = record.read_digits(ImportField::TaxNumber)?;
    if !workshop.is_saudi() {
        return Ok(text);
    }
    let tax_number = text.as_deref().map(normalize_code);
    check_saudi_tax_number(tax_number.as_deref())
        .map_err(|_| record.build_error(ImportField::TaxNumber, RowErrorCode::InvalidTaxNumber))?;
    Ok(tax_number)
}

fn check_saudi_address(record: &Record, address: &Address) -> RowResult<()> {
    address
        .check_saudi_format()
        .map_err(|error| match error.field.as_str() {
            "address.building_number" => record.build_error(
                ImportField::BuildingNumber,
                RowErrorCode::InvalidBuildingNumber,
            ),
            _ => record.build_error(ImportField::PostalCode, RowErrorCode::InvalidPostalCode),
        })
}
