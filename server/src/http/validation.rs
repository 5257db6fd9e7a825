//! The input limits, as `validator` functions, and the conversion of their errors.

use jiff::tz::TimeZone;
use jiff_sqlx::{Date, Timestamp};
use rust_decimal::{Decimal, dec};
use serde_json::Value;
use validator::{ValidateEmail, ValidationError, ValidationErrors, ValidationErrorsKind};

use super::error::{ApiError, FieldError};
use super::error_codes::FieldErrorCode;
use crate::money::AMOUNT_LIMIT;

pub const MAX_NAME_LENGTH: usize = 120;
pub const MAX_NOTE_LENGTH: usize = 2000;
pub const MIN_YEAR: i16 = 1900;
pub const MAX_YEAR: i16 = 2200;
const MAX_DECIMAL_PLACES: u32 = 3;
const QUANTITY_LIMIT: Decimal = dec!(1_000_000);

pub type Validation = Result<(), ValidationError>;

/// One line of at most 120 characters that is not blank.
pub fn validate_name(value: &str) -> Validation {
    validate_not_blank(value)?;
    validate_line(value)
}

/// One line of at most 120 characters, which may be blank.
pub fn validate_line(value: &str) -> Validation {
    validate_text(value, MAX_NAME_LENGTH, &[])
}

/// Text of at most 2,000 characters, which may be blank.
pub fn validate_note(value: &str) -> Validation {
    validate_text(value, MAX_NOTE_LENGTH, &['\n', '\r', '\t'])
}

/// Text of at most 2,000 characters that is not blank.
pub fn validate_reason(value: &str) -> Validation {
    validate_not_blank(value)?;
    validate_note(value)
}

pub fn validate_email(value: &str) -> Validation {
    let address = value.trim();
    if address.validate_email() && address.parse::<lettre::Address>().is_ok() {
        return Ok(());
    }
    Err(ValidationError::new("invalid_email"))
}

/// An email address, or blank.
pub fn validate_optional_email(value: &str) -> Validation {
    if value.trim().is_empty() {
        Ok(())
    } else {
        validate_email(value)
    }
}

/// Zero or more, below 10^12. `Currency::check_decimal_places` checks the currency's scale.
pub fn validate_amount(value: &Decimal) -> Validation {
    validate_decimal(*value, AMOUNT_LIMIT)
}

pub fn validate_positive_amount(value: &Decimal) -> Validation {
    validate_positive(*value)?;
    validate_amount(value)
}

/// Zero or more, below 10^6, with at most three decimal places.
pub fn validate_quantity(value: &Decimal) -> Validation {
    validate_decimal(*value, QUANTITY_LIMIT)
}

pub fn validate_positive_quantity(value: &Decimal) -> Validation {
    validate_positive(*value)?;
    validate_quantity(value)
}

/// From 0 to 100, with at most three decimal places.
pub fn validate_percentage(value: &Decimal) -> Validation {
    if *value < Decimal::ZERO || *value > Decimal::ONE_HUNDRED {
        return Err(build_error("out_of_range", &[("min", &0), ("max", &100)]));
    }
    validate_decimal_places(*value)
}

pub fn validate_timestamp(value: &Timestamp) -> Validation {
    validate_year(TimeZone::UTC.to_datetime(value.to_jiff()).year())
}

pub fn validate_date(value: &Date) -> Validation {
    validate_year(value.to_jiff().year())
}

/// Builds an error whose `code` is the snake_case name of a `FieldErrorCode`.
pub fn build_error(
    code: &'static str,
    params: &[(&'static str, &dyn ToString)],
) -> ValidationError {
    let mut error = ValidationError::new(code);
    for (name, value) in params {
        error.add_param((*name).into(), &value.to_string());
    }
    error
}

fn validate_not_blank(value: &str) -> Validation {
    if value.trim().is_empty() {
        Err(ValidationError::new("required"))
    } else {
        Ok(())
    }
}

fn validate_text(value: &str, max_length: usize, allowed_controls: &[char]) -> Validation {
    if value.chars().count() > max_length {
        return Err(build_error("too_long", &[("max", &max_length)]));
    }
    let is_forbidden = |character: char| {
        let is_noncharacter = matches!(character, '\u{FFFE}' | '\u{FFFF}');
        is_noncharacter || (character.is_control() && !allowed_controls.contains(&character))
    };
    if value.contains(is_forbidden) {
        return Err(ValidationError::new("invalid_characters"));
    }
    Ok(())
}

fn validate_positive(value: Decimal) -> Validation {
    if value > Decimal::ZERO {
        return Ok(());
    }
    Err(build_error(
        "out_of_range",
        &[("min", &Decimal::new(1, MAX_DECIMAL_PLACES))],
    ))
}

fn validate_decimal(value: Decimal, exclusive_limit: Decimal) -> Validation {
    if value < Decimal::ZERO || value >= exclusive_limit {
        let max = exclusive_limit - Decimal::ONE;
        return Err(build_error("out_of_range", &[("min", &0), ("max", &max)]));
    }
    validate_decimal_places(value)
}

fn validate_decimal_places(value: Decimal) -> Validation {
    if value.normalize().scale() > MAX_DECIMAL_PLACES {
        return Err(build_error(
            "too_many_decimals",
            &[("max", &MAX_DECIMAL_PLACES)],
        ));
    }
    Ok(())
}

fn validate_year(year: i16) -> Validation {
    if (MIN_YEAR..=MAX_YEAR).contains(&year) {
        return Ok(());
    }
    Err(build_error(
        "out_of_range",
        &[("min", &MIN_YEAR), ("max", &MAX_YEAR)],
    ))
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = flatten_errors("", &errors);
        field_errors.sort_by(|left, right| left.field.cmp(&right.field));
        let fields: Vec<&str> = field_errors
            .iter()
            .map(|error| error.field.as_str())
            .collect();
        Self::invalid_input(
            format!("invalid fields: {}", fields.join(", ")),
            field_errors,
        )
    }
}

fn flatten_errors(prefix: &str, errors: &ValidationErrors) -> Vec<FieldError> {
    let flatten_field = |path: String, kind: &ValidationErrorsKind| match kind {
        ValidationErrorsKind::Field(errors) => errors
            .iter()
            .map(|error| convert_field_error(&path, error))
            .collect(),
        ValidationErrorsKind::Struct(errors) => flatten_errors(&format!("{path}."), errors),
        ValidationErrorsKind::List(items) => items
            .iter()
            .flat_map(|(index, errors)| flatten_errors(&format!("{path}.{index}."), errors))
            .collect(),
    };
    let fields = errors.errors().iter();
    fields
        .flat_map(|(name, kind)| flatten_field(format!("{prefix}{name}"), kind))
        .collect()
}

/// Converts `error`, leaving out the rejected value, which `validator` adds and may be a secret.
pub fn convert_field_error(field: &str, error: &ValidationError) -> FieldError {
    let code = match error.code.as_ref() {
        "range" => FieldErrorCode::OutOfRange,
        code => serde_json::from_value(code.into()).unwrap_or(FieldErrorCode::InvalidValue),
    };
    let params = error.params.iter().filter(|(name, _)| *name != "value");
    params.fold(
        FieldError::new(field, code),
        |error, (name, value)| match value {
            Value::String(text) => error.with_param(name, text),
            value => error.with_param(name, value),
        },
    )
}
