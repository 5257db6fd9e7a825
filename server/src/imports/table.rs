//! Finds a file's header row and maps its columns to fields.

use std::cmp::Reverse;

use super::errors::TransferErrorCode;
use super::fields::{ImportField, ImportKind};
use super::models::{ImportColumn, ImportOptions, ImportResult, truncate_text};
use super::record::{Record, RowResult};
use super::spreadsheet::{Cell, HEADER_SEARCH_ROW_COUNT, MAX_RECORD_COUNT, Row, read_rows};
use crate::http::ApiResult;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::text::normalize_search_text;

pub const BATCH_ROW_COUNT: usize = 1000;
/// The first cell of a summary row, normalized.
const TOTAL_LABELS: [&str; 6] = [
    "total",
    "totals",
    "grandtotal",
    "subtotal",
    "الاجمالي",
    "المجموع",
];
const MIN_PHONE_DIGIT_COUNT: usize = 7;

pub struct Table {
    pub kind: ImportKind,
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
        let header = match options.headerless {
            true => None,
            false => take_header(kind, &mut rows),
        };
        if rows.len() > MAX_RECORD_COUNT {
            return Err(TransferErrorCode::TooManyRows
                .build_error(format!("file has more than {MAX_RECORD_COUNT} rows"))
                .with_param("max_rows", MAX_RECORD_COUNT));
        }
        rows.retain(|row| is_data_row(row, header.as_ref()));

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
        table.fields.resize(table.count_columns(), None);
        let fields = &table.fields;
        table.rows.retain(|row| !is_total(&Record { row, fields }));
        if table.rows.is_empty() {
            return Err(TransferErrorCode::EmptyFile.build_error("file has no data rows"));
        }
        Ok(table)
    }

    pub fn list_missing_fields(&self) -> Vec<ImportField> {
        let required_fields = self.kind.list_required_fields().iter().copied();
        required_fields
            .filter(|field| !self.fields.contains(&Some(*field)))
            .collect()
    }

    pub fn count_rows(&self) -> usize {
        self.rows.len()
    }

    pub fn list_records(&self) -> impl Iterator<Item = Record<'_>> {
        let fields = &self.fields;
        self.rows.iter().map(move |row| Record { row, fields })
    }

    /// Collects the errors of `plan_record`, and passes what it plans for every `BATCH_ROW_COUNT`
    /// rows to `send_batch`. `None` counts as skipped.
    /// Reads no row while a required field has no column.
    pub fn plan_records<Planned>(
        self,
        mut plan_record: impl FnMut(&Record, &mut ImportResult) -> RowResult<Option<Planned>>,
        send_batch: impl Fn(Vec<Planned>),
    ) -> ImportResult {
        let mut result = self.describe_columns();
        if !result.missing_fields.is_empty() {
            return result;
        }
        let fields = &self.fields;
        let mut rows = self.rows.into_iter().peekable();
        while rows.peek().is_some() {
            let mut batch = Vec::new();
            for row in rows.by_ref().take(BATCH_ROW_COUNT) {
                let record = Record { row: &row, fields };
                let outcome = record
                    .check_structure()
                    .and_then(|()| plan_record(&record, &mut result));
                match outcome {
                    Ok(Some(planned)) => batch.push(planned),
                    Ok(None) => result.skipped_count += 1,
                    Err(error) => result.add_error(error),
                }
            }
            send_batch(batch);
        }
        result
    }

    fn describe_columns(&self) -> ImportResult {
        let columns = self.fields.iter().enumerate();
        let columns = columns.map(|(index, field)| ImportColumn {
            header: truncate_text(self.get_header(index)),
            example: truncate_text(self.find_example(index)),
            field: *field,
        });
        ImportResult {
            columns: columns.collect(),
            available_fields: self.kind.list_fields(),
            missing_fields: self.list_missing_fields(),
            is_header_recognized: self
                .header
                .as_ref()
                .is_some_and(|row| score_header(self.kind, row).recognized_count > 0),
            ..Default::default()
        }
    }

    /// A column without a header counts when most top rows fill it, as a column of remarks does.
    fn count_columns(&self) -> usize {
        let cell_counts = self.rows.iter().map(|row| row.cells.len());
        let Some(header) = &self.header else {
            return cell_counts.max().unwrap_or_default();
        };
        let mut top_counts: Vec<usize> = cell_counts.take(HEADER_SEARCH_ROW_COUNT).collect();
        top_counts.sort();
        let median_count = top_counts.get(top_counts.len().saturating_sub(1) / 2);
        header
            .cells
            .len()
            .max(median_count.copied().unwrap_or_default())
    }

    /// Of two columns with the same field, the first that has a value gets it.
    fn recognize_columns(&self) -> Vec<Option<ImportField>> {
        let mut indexes: Vec<usize> = (0..self.count_columns()).collect();
        indexes.sort_by_cached_key(|index| self.find_example(*index).is_empty());
        let mut fields = vec![None; indexes.len()];
        for index in indexes {
            let field = self.recognize_column(index);
            if !fields.contains(&field) {
                fields[index] = field;
            }
        }
        fields
    }

    fn recognize_column(&self, index: usize) -> Option<ImportField> {
        let header = self.get_header(index);
        match self.kind.recognize_header(header)? {
            // In Gulf usage, "موديل" is the model year.
            ImportField::Model if !header.is_ascii() && is_year(self.find_example(index)) => {
                Some(ImportField::Year)
            }
            field => Some(field),
        }
    }

    fn get_header(&self, index: usize) -> &str {
        self.header.as_ref().map_or("", |row| row.get_text(index))
    }

    fn find_example(&self, index: usize) -> &str {
        let mut texts = self.rows.iter().map(|row| row.get_text(index));
        texts.find(|text| !text.is_empty()).unwrap_or_default()
    }
}

/// Compares by its fields in order.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct HeaderScore {
    recognized_count: usize,
    filled_count: usize,
}

fn score_header(kind: ImportKind, row: &Row) -> HeaderScore {
    let fields = row
        .list_filled_texts()
        .filter_map(|text| kind.recognize_header(text));
    HeaderScore {
        recognized_count: fields.count(),
        filled_count: row.list_filled_texts().count(),
    }
}

/// Removes the header row and the title rows above it.
fn take_header(kind: ImportKind, rows: &mut Vec<Row>) -> Option<Row> {
    let top_rows = rows.iter().take(HEADER_SEARCH_ROW_COUNT).enumerate();
    let (index, _) = top_rows.max_by_key(|(index, row)| {
        let score = score_header(kind, row);
        // A title has one cell. Past that, a longer row is no likelier to be the header.
        let has_several_cells = score.filled_count > 1;
        (score.recognized_count, has_several_cells, Reverse(*index))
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

/// False for a separator such as `-----`, and for a repetition of `header`.
fn is_data_row(row: &Row, header: Option<&Row>) -> bool {
    let has_content = row
        .list_filled_texts()
        .any(|text| text.contains(char::is_alphanumeric));
    let is_header =
        header.is_some_and(|header| header.list_filled_texts().eq(row.list_filled_texts()));
    has_content && !is_header
}

/// Text or a phone beside the label shows that the row is a record named "Total".
fn is_total(record: &Record) -> bool {
    let mut texts = record.row.list_filled_texts();
    let label = normalize_search_text(texts.next().unwrap_or_default());
    let is_phone =
        |cell: &Cell| cell.text.matches(char::is_numeric).count() >= MIN_PHONE_DIGIT_COUNT;
    TOTAL_LABELS.contains(&&*label)
        && !texts.any(|text| text.contains(char::is_alphabetic))
        && !record.find_cell(ImportField::Phone).is_some_and(is_phone)
}

fn is_year(text: &str) -> bool {
    normalize_search_text(text)
        .parse()
        .is_ok_and(|year: u16| (1950..2100).contains(&year))
}
