//! Reads and validates the fields of one row.

use std::ops::RangeInclusive;

use rust_decimal::Decimal;

use super::fields::ImportField;
use super::models::{RowError, RowErrorCode};
use super::numbers::{NumberFormat, restore_identifier, strip_zero_fraction};
use super::spreadsheet::{Cell, Row};
use crate::http::validation::{MAX_NAME_LENGTH, Validation, validate_line};
use crate::text::{convert_digits_to_ascii, normalize_search_text};

/// What people write in a cell that has no value, in lower case.
const BLANK_MARKERS: [&str; 6] = ["-", "–", "—", "n/a", "null", "لا يوجد"];
const FORMULA_ERRORS: [&str; 5] = ["#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!"];

pub type RowResult<T> = Result<T, RowError>;

pub struct Record<'a> {
    row: &'a Row,
    fields: &'a [Option<ImportField>],
    column_count: usize,
}

impl<'a> Record<'a> {
    pub fn new(row: &'a Row, fields: &'a [Option<ImportField>], column_count: usize) -> Self {
        Self {
            row,
            fields,
            column_count,
        }
    }

    pub fn find_cell(&self, field: ImportField) -> Option<&'a Cell> {
        let index = self
            .fields
            .iter()
            .position(|mapped| *mapped == Some(field))?;
        let cell = self.row.cells.get(index)?;
        let is_blank = cell.text.is_empty() || BLANK_MARKERS.contains(&&*cell.text.to_lowercase());
        (!is_blank).then_some(cell)
    }

    pub fn build_error(&self, field: ImportField, code: RowErrorCode) -> RowError {
        let text = self.find_cell(field).map_or("", |cell| &cell.text);
        let value = text.chars().take(MAX_NAME_LENGTH).collect();
        RowError {
            row: self.row.number,
            field: Some(field),
            code,
            value,
        }
    }

    pub fn check_cell_count(&self) -> RowResult<()> {
        match self.row.cells.len() > self.column_count {
            true => Err(RowError {
                row: self.row.number,
                field: None,
                code: RowErrorCode::ExtraCells,
                value: String::new(),
            }),
            false => Ok(()),
        }
    }

    /// Reports a failure of the API's own validators as an error of `field`.
    pub fn check_validation(&self, field: ImportField, validation: Validation) -> RowResult<()> {
        validation.map_err(|error| {
            let code = serde_json::from_value(error.code.as_ref().into());
            self.build_error(field, code.unwrap_or(RowErrorCode::InvalidValue))
        })
    }

    pub fn read_text(&self, field: ImportField) -> RowResult<Option<String>> {
        let Some(cell) = self.find_cell(field) else {
            return Ok(None);
        };
        if FORMULA_ERRORS.contains(&&*cell.text) {
            return Err(self.build_error(field, RowErrorCode::InvalidValue));
        }
        // A stray quotation mark makes the following rows part of the cell.
        if cell.text.contains('\n') && cell.text.contains([',', ';', '\t', '|']) {
            return Err(self.build_error(field, RowErrorCode::InvalidCharacters));
        }
        let text = cell
            .text
            .replace("\r\n", " ")
            .replace(char::is_whitespace, " ");
        self.check_validation(field, validate_line(&text))?;
        Ok(Some(text))
    }

    pub fn require_value<T>(&self, field: ImportField, value: Option<T>) -> RowResult<T> {
        value.ok_or_else(|| self.build_error(field, RowErrorCode::Required))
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
        let identifier = self
            .read_identifier(field)?
            .map(|text| convert_digits_to_ascii(&text));
        Ok(identifier.map(|text| strip_zero_fraction(&text).to_owned()))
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
    ) -> RowResult<Decimal> {
        let number = match self.find_cell(field) {
            None => Ok(Decimal::ZERO),
            Some(cell) if cell.is_number => cell.text.parse().map_err(|_| RowErrorCode::OutOfRange),
            Some(cell) => format.parse_number(&cell.text, decimal_places),
        };
        match number.map(|number| number.normalize()) {
            Ok(number) if number.scale() <= decimal_places => Ok(number),
            Ok(_) => Err(self.build_error(field, RowErrorCode::TooManyDecimals)),
            Err(code) => Err(self.build_error(field, code)),
        }
    }

    /// `choices` pairs each value with its normalized spellings, separated by spaces.
    pub fn read_choice<T: Copy>(
        &self,
        field: ImportField,
        choices: &[(T, &str)],
    ) -> RowResult<Option<T>> {
        let Some(text) = self
            .find_cell(field)
            .map(|cell| normalize_search_text(&cell.text))
        else {
            return Ok(None);
        };
        let choice = choices
            .iter()
            .find(|(_, spellings)| spellings.split(' ').any(|spelling| spelling == text));
        choice
            .map(|(value, _)| Some(*value))
            .ok_or_else(|| self.build_error(field, RowErrorCode::InvalidValue))
    }
}
