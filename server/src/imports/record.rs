//! Reads and validates the fields of one row.

use std::ops::RangeInclusive;

use rust_decimal::Decimal;

use super::fields::ImportField;
use super::models::{RowError, RowErrorCode, truncate_text};
use super::numbers::{NumberFormat, restore_identifier, strip_number_formatting};
use super::spreadsheet::{Cell, CellKind, Row};
use crate::http::validation::{Validation, validate_line};
use crate::text::{convert_digits_to_ascii, normalize_search_text};

/// What people write in a cell that has no value.
const BLANK_MARKERS: [&str; 7] = ["", "-", "–", "—", "n/a", "null", "لا يوجد"];
const FORMULA_ERRORS: [&str; 8] = [
    "#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!",
];

pub type RowResult<T> = Result<T, RowError>;

pub struct Record<'a> {
    pub row: &'a Row,
    /// The field of each column.
    pub fields: &'a [Option<ImportField>],
}

impl<'a> Record<'a> {
    pub fn find_cell(&self, field: ImportField) -> Option<&'a Cell> {
        let index = self
            .fields
            .iter()
            .position(|mapped| *mapped == Some(field))?;
        let cell = self.row.cells.get(index)?;
        let is_blank = BLANK_MARKERS
            .iter()
            .any(|marker| marker.eq_ignore_ascii_case(&cell.text));
        (!is_blank).then_some(cell)
    }

    pub fn build_error(&self, field: ImportField, code: RowErrorCode) -> RowError {
        RowError {
            row: self.row.number,
            field: Some(field),
            code,
            value: truncate_text(self.find_cell(field).map_or("", |cell| &cell.text)),
        }
    }

    /// Rejects a row whose cells are not under their headers.
    pub fn check_structure(&self) -> RowResult<()> {
        let code = if self.row.has_unclosed_quote {
            RowErrorCode::UnclosedQuote
        } else if self.row.cells.len() > self.fields.len() {
            RowErrorCode::ExtraCells
        } else {
            return Ok(());
        };
        Err(RowError {
            row: self.row.number,
            field: None,
            code,
            value: String::new(),
        })
    }

    /// Reports a failure of the API's own validators as an error of `field`.
    pub fn check_validation(&self, field: ImportField, validation: Validation) -> RowResult<()> {
        validation.map_err(|error| {
            let code = serde_json::from_value(error.code.as_ref().into());
            self.build_error(field, code.unwrap_or(RowErrorCode::InvalidValue))
        })
    }

    pub fn require_value<T>(&self, field: ImportField, value: Option<T>) -> RowResult<T> {
        value.ok_or_else(|| self.build_error(field, RowErrorCode::Required))
    }

    /// A line break or a tab becomes a space.
    pub fn read_text(&self, field: ImportField) -> RowResult<Option<String>> {
        let Some(cell) = self.read_cell(field)? else {
            return Ok(None);
        };
        let text = cell
            .text
            .replace("\r\n", " ")
            .replace(char::is_whitespace, " ");
        self.check_validation(field, validate_line(&text))?;
        Ok(Some(text))
    }

    /// Reads text that a spreadsheet may have taken for a number.
    pub fn read_identifier(&self, field: ImportField) -> RowResult<Option<String>> {
        let identifier = self.read_text(field)?.map(|text| restore_identifier(&text));
        identifier
            .transpose()
            .map_err(|code| self.build_error(field, code))
    }

    /// Reads a string of digits, such as a phone, in ASCII.
    pub fn read_digits(&self, field: ImportField) -> RowResult<Option<String>> {
        let identifier = self.read_identifier(field)?;
        Ok(identifier.map(|text| strip_number_formatting(&convert_digits_to_ascii(&text))))
    }

    pub fn read_integer(
        &self,
        field: ImportField,
        range: RangeInclusive<i16>,
    ) -> RowResult<Option<i16>> {
        match self.read_digits(field)?.map(|digits| digits.parse()) {
            None => Ok(None),
            Some(Ok(number)) if range.contains(&number) => Ok(Some(number)),
            Some(Ok(_)) => Err(self.build_error(field, RowErrorCode::OutOfRange)),
            Some(Err(_)) => Err(self.build_error(field, RowErrorCode::InvalidNumber)),
        }
    }

    /// An empty cell is zero.
    pub fn read_decimal(
        &self,
        field: ImportField,
        format: &NumberFormat,
        decimal_places: u32,
        validate_number: fn(&Decimal) -> Validation,
    ) -> RowResult<Decimal> {
        let number = match self.read_cell(field)? {
            None => Ok(Decimal::ZERO),
            Some(cell) if cell.kind == CellKind::Number => {
                cell.text.parse().map_err(|_| RowErrorCode::OutOfRange)
            }
            Some(cell) => format.parse_number(&cell.text, decimal_places),
        };
        let number = number
            .map_err(|code| self.build_error(field, code))?
            .normalize();
        if number.scale() > decimal_places {
            return Err(self.build_error(field, RowErrorCode::TooManyDecimals));
        }
        self.check_validation(field, validate_number(&number))?;
        Ok(number)
    }

    /// `choices` pairs each value with its normalized spellings, separated by white space.
    pub fn read_choice<T: Copy>(
        &self,
        field: ImportField,
        choices: &[(T, &str)],
        unknown_code: RowErrorCode,
    ) -> RowResult<Option<T>> {
        let Some(cell) = self.read_cell(field)? else {
            return Ok(None);
        };
        let text = normalize_search_text(&cell.text);
        let (value, _) = choices
            .iter()
            .find(|(_, spellings)| spellings.split_whitespace().any(|known| known == text))
            .ok_or_else(|| self.build_error(field, unknown_code))?;
        Ok(Some(*value))
    }

    /// No field holds a date, so a date is a value that the spreadsheet converted, such as `9-3`.
    fn read_cell(&self, field: ImportField) -> RowResult<Option<&'a Cell>> {
        match self.find_cell(field) {
            Some(cell) if cell.kind == CellKind::Date => {
                Err(self.build_error(field, RowErrorCode::UnexpectedDate))
            }
            Some(cell) if FORMULA_ERRORS.contains(&&*cell.text) => {
                Err(self.build_error(field, RowErrorCode::FormulaError))
            }
            cell => Ok(cell),
        }
    }
}
