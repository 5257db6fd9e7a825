//! Finds a file's header row and maps its columns to fields.

use std::cmp::Reverse;

use super::errors::TransferErrorCode;
use super::fields::{ImportField, ImportKind};
use super::models::{ImportColumn, ImportOptions, ImportResult};
use super::record::Record;
use super::spreadsheet::{
    HEADER_SEARCH_ROW_COUNT, MAX_RECORD_COUNT, Row, read_rows, reject_row_count,
};
use crate::http::ApiResult;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::validation::MAX_NAME_LENGTH;
use crate::text::normalize_search_text;

/// The first cell of a summary row, normalized.
const TOTAL_LABELS: [&str; 6] = [
    "total",
    "totals",
    "grandtotal",
    "subtotal",
    "الاجمالي",
    "المجموع",
];

pub struct Table {
    kind: ImportKind,
    header: Option<Row>,
    rows: Vec<Row>,
    /// The field of each column.
    fields: Vec<Option<ImportField>>,
}

impl Table {
    pub fn read(file: &[u8], kind: ImportKind, options: &ImportOptions) -> ApiResult<Self> {
        let mut rows = read_rows(file, |rows| {
            rows.iter().map(|row| score_header(kind, row)).max()
        })?;
        let header = (!options.headerless)
            .then(|| take_header(kind, &mut rows))
            .flatten();
        if rows.len() > MAX_RECORD_COUNT {
            return Err(reject_row_count());
        }
        rows.retain(|row| {
            has_letter_or_digit(row)
                && !is_total_row(row)
                && !header
                    .as_ref()
                    .is_some_and(|header| has_same_text(header, row))
        });
        if rows.is_empty() {
            return Err(TransferErrorCode::EmptyFile.build_error("file has no data rows"));
        }

        let mut table = Self {
            kind,
            header,
            rows,
            fields: Vec::new(),
        };
        table.fields = match &options.columns {
            Some(columns) => parse_columns(kind, columns)?,
            None => table.recognize_columns(),
        };
        Ok(table)
    }

    /// Returns no record while a required field has no column.
    pub fn list_records(&self) -> impl Iterator<Item = Record<'_>> {
        let rows = if self.list_missing_fields().is_empty() {
            &self.rows[..]
        } else {
            &[]
        };
        let column_count = self.count_columns();
        rows.iter()
            .map(move |row| Record::new(row, &self.fields, column_count))
    }

    /// Returns a result that describes the columns and counts nothing yet.
    pub fn build_empty_result(&self) -> ImportResult {
        let shorten_text = |text: &str| text.chars().take(MAX_NAME_LENGTH).collect();
        let columns = (0..self.count_columns()).map(|index| ImportColumn {
            header: shorten_text(self.get_header(index)),
            example: shorten_text(self.find_example(index)),
            field: self.fields.get(index).copied().flatten(),
        });
        ImportResult {
            columns: columns.collect(),
            available_fields: self.kind.list_fields(),
            missing_fields: self.list_missing_fields(),
            is_header_recognized: self
                .header
                .as_ref()
                .is_some_and(|row| score_header(self.kind, row).0 > 0),
            ..Default::default()
        }
    }

    fn count_columns(&self) -> usize {
        let top_rows = self.rows.iter().take(HEADER_SEARCH_ROW_COUNT);
        let header_count = self.header.as_ref().map_or(0, |header| header.cells.len());
        // A column without a header counts when most rows fill it, as a column of remarks does.
        let mut cell_counts: Vec<usize> = top_rows.map(|row| row.cells.len()).collect();
        cell_counts.sort();
        match self.header {
            Some(_) => header_count.max(cell_counts[(cell_counts.len() - 1) / 2]),
            None => cell_counts[cell_counts.len() - 1],
        }
    }

    pub fn list_missing_fields(&self) -> Vec<ImportField> {
        let required_fields = self.kind.list_required_fields().iter().copied();
        required_fields
            .filter(|field| !self.fields.contains(&Some(*field)))
            .collect()
    }

    /// Of two columns with the same field, the first gets it.
    fn recognize_columns(&self) -> Vec<Option<ImportField>> {
        let mut fields = Vec::new();
        for index in 0..self.count_columns() {
            let field = match self.kind.recognize_header(self.get_header(index)) {
                // In Gulf usage, "موديل" is the model year.
                Some(ImportField::Model)
                    if !self.get_header(index).is_ascii() && is_year(self.find_example(index)) =>
                {
                    Some(ImportField::Year)
                }
                field => field,
            };
            fields.push(field.filter(|_| !fields.contains(&field)));
        }
        fields
    }

    fn get_header(&self, index: usize) -> &str {
        self.header
            .as_ref()
            .and_then(|header| header.cells.get(index))
            .map_or("", |cell| &cell.text)
    }

    fn find_example(&self, index: usize) -> &str {
        let mut texts = self
            .rows
            .iter()
            .filter_map(|row| Some(&*row.cells.get(index)?.text));
        texts.find(|text| !text.is_empty()).unwrap_or_default()
    }
}

/// The number of recognized headers, then the number of filled cells.
fn score_header(kind: ImportKind, row: &Row) -> (usize, usize) {
    let filled_cells = row.cells.iter().filter(|cell| !cell.text.is_empty());
    let recognized_cells = filled_cells
        .clone()
        .filter(|cell| kind.recognize_header(&cell.text).is_some());
    (recognized_cells.count(), filled_cells.count())
}

/// Removes the header row and the title rows above it.
fn take_header(kind: ImportKind, rows: &mut Vec<Row>) -> Option<Row> {
    let top_rows = rows.iter().take(HEADER_SEARCH_ROW_COUNT).enumerate();
    let (index, _) = top_rows.max_by_key(|(index, row)| {
        let (recognized_count, filled_count) = score_header(kind, row);
        // A title has one cell. Past that, a longer row is no likelier to be the header.
        (recognized_count, filled_count > 1, Reverse(*index))
    })?;
    rows.drain(..=index).next_back()
}

fn parse_columns(kind: ImportKind, columns: &str) -> Result<Vec<Option<ImportField>>, FieldError> {
    let mut fields = Vec::new();
    for name in columns.split(',') {
        let field = serde_json::from_value(name.into()).ok();
        let is_valid = field.is_some_and(|field| kind.list_fields().contains(&field))
            && !fields.contains(&field);
        if !name.is_empty() && !is_valid {
            return Err(FieldError::new("columns", FieldErrorCode::InvalidValue));
        }
        fields.push(field);
    }
    Ok(fields)
}

fn is_total_row(row: &Row) -> bool {
    let first_cell = row.cells.iter().find(|cell| !cell.text.is_empty());
    let mut other_cells = row
        .cells
        .iter()
        .filter(|cell| !cell.text.is_empty())
        .skip(1);
    first_cell.is_some_and(|cell| TOTAL_LABELS.contains(&&*normalize_search_text(&cell.text)))
        && other_cells.all(|cell| !cell.text.contains(char::is_alphabetic))
}

/// A row without one is a rule, such as `-----`.
fn has_letter_or_digit(row: &Row) -> bool {
    row.cells
        .iter()
        .any(|cell| cell.text.contains(char::is_alphanumeric))
}

fn has_same_text(left: &Row, right: &Row) -> bool {
    left.cells
        .iter()
        .map(|cell| &cell.text)
        .eq(right.cells.iter().map(|cell| &cell.text))
}

fn is_year(text: &str) -> bool {
    normalize_search_text(text)
        .parse()
        .is_ok_and(|year: u16| (1950..2100).contains(&year))
}
