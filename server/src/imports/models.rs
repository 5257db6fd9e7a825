use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::fields::ImportField;
use crate::http::validation::{MAX_NAME_LENGTH, validate_name};

const MAX_LISTED_ERROR_COUNT: usize = 1000;
const MAX_EXAMPLE_COUNT: usize = 5;

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body in the OpenAPI document"
)]
pub struct ImportUpload {
    /// A CSV or XLSX file of at most 10 MiB and 50,000 rows.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Clone, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ImportOptions {
    /// Reports the result and stores nothing.
    #[serde(default)]
    pub dry_run: bool,
    /// The field of each column in order, separated by commas and empty for an ignored column, as
    /// in `name,,phone`. The default is what the headers say.
    pub columns: Option<String>,
    /// The file has no header row, so its first row is a record.
    #[serde(default)]
    pub headerless: bool,
    /// A unique text of the client's choice, by which it can poll `/imports/progress`.
    #[validate(custom(function = "validate_name"))]
    pub progress_key: Option<String>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ProgressQuery {
    /// The `progress_key` of the import's request.
    #[validate(custom(function = "validate_name"))]
    pub progress_key: String,
}

/// Both counts are zero until the first rows are saved. Only the import's own response confirms
/// that they were committed.
#[derive(Default, Serialize, ToSchema)]
pub struct ImportProgress {
    /// Rows that are saved, skipped or left out.
    pub processed_row_count: i32,
    /// The data rows of the file.
    pub total_row_count: i32,
}

#[derive(Default, Serialize, ToSchema)]
pub struct ImportResult {
    /// New customers or parts.
    pub created_count: usize,
    pub created_vehicle_count: usize,
    /// Rows whose records the workshop already has. They change nothing.
    pub skipped_count: usize,
    /// Rows that are left out because of an error.
    pub error_count: usize,
    /// The first 1,000 of them.
    pub row_errors: Vec<RowError>,
    /// The first few new records.
    pub examples: Vec<ImportExample>,
    pub columns: Vec<ImportColumn>,
    pub available_fields: Vec<ImportField>,
    /// Required fields that no column holds. While there is one, no row is read.
    pub missing_fields: Vec<ImportField>,
    /// Whether the first table row is known to be a header.
    pub is_header_recognized: bool,
}

#[derive(Serialize, ToSchema)]
pub struct ImportColumn {
    pub header: String,
    pub example: String,
    pub field: Option<ImportField>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportExample {
    pub title: String,
    pub details: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RowError {
    /// The row's number in the file, from 1.
    pub row: usize,
    pub field: Option<ImportField>,
    pub code: RowErrorCode,
    pub value: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RowErrorCode {
    Required,
    TooLong,
    InvalidCharacters,
    InvalidEmail,
    InvalidValue,
    InvalidNumber,
    InvalidTaxNumber,
    InvalidBuildingNumber,
    InvalidPostalCode,
    UnknownUnit,
    UnknownLanguage,
    OutOfRange,
    TooManyDecimals,
    /// A separator that could be a decimal mark or a group separator, as in `1,250`.
    AmbiguousNumber,
    /// Scientific notation that has lost digits, as in `9.66501E+11`.
    TruncatedNumber,
    /// The workbook stores the cell as a date.
    UnexpectedDate,
    /// The cell shows an error such as `#N/A`.
    FormulaError,
    /// A stray quotation mark made the following lines part of this row.
    UnclosedQuote,
    /// The row has a value past the last header, so its cells are probably shifted.
    ExtraCells,
    DuplicateSku,
    VehicleHasOtherOwner,
    OwnerOnly,
}

/// Bounds the length of a cell's text in a response.
pub fn truncate_text(text: &str) -> String {
    text.chars().take(MAX_NAME_LENGTH).collect()
}

impl ImportResult {
    pub fn add_error(&mut self, error: RowError) {
        self.error_count += 1;
        if self.row_errors.len() < MAX_LISTED_ERROR_COUNT {
            self.row_errors.push(error);
        }
    }

    pub fn add_example(&mut self, build_example: impl FnOnce() -> ImportExample) {
        if self.examples.len() < MAX_EXAMPLE_COUNT {
            self.examples.push(build_example());
        }
    }
}
