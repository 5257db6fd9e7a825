//! Reads the non-empty rows of a CSV or XLSX file.

mod csv_file;
mod rows;
mod xlsx_file;

use std::fmt::Display;

pub use rows::{Cell, CellKind, Row};

use super::errors::TransferErrorCode;
use crate::http::{ApiError, ApiResult};

pub const MAX_RECORD_COUNT: usize = 50_000;
/// The header is among this many rows at the top.
pub const HEADER_SEARCH_ROW_COUNT: usize = 20;
const MAX_EXPANDED_MIB: usize = 64;
const MAX_EXPANDED_BYTES: usize = MAX_EXPANDED_MIB * 1024 * 1024;
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";
const PDF_SIGNATURE: &[u8] = b"%PDF";

/// Of a file's delimiters or sheets, reads the one whose top rows get the highest `score_rows`.
pub fn read_rows<Score: Ord>(
    file: &[u8],
    score_rows: impl Fn(&[Row]) -> Score,
) -> ApiResult<Vec<Row>> {
    if file.starts_with(COMPOUND_FILE_SIGNATURE) || file.starts_with(PDF_SIGNATURE) {
        return Err(reject_file("it is an XLS, an encrypted workbook or a PDF"));
    }
    if file.starts_with(ZIP_SIGNATURE) {
        let mut workbook = xlsx_file::open_workbook(file)?;
        let names = xlsx_file::list_sheet_names(&workbook);
        return read_best_candidate(&names, score_rows, |name, row_limit| {
            xlsx_file::read_sheet(&mut workbook, name, row_limit)
        });
    }
    let text = csv_file::decode_text(file)?;
    read_best_candidate(csv_file::DELIMITERS, score_rows, |delimiter, row_limit| {
        csv_file::read_rows(&text, *delimiter, row_limit)
    })
}

/// On equal scores, the first candidate wins. Reads one row past the limit, for the caller to reject.
fn read_best_candidate<Candidate, Score: Ord>(
    candidates: &[Candidate],
    score_rows: impl Fn(&[Row]) -> Score,
    mut read_candidate: impl FnMut(&Candidate, usize) -> ApiResult<Vec<Row>>,
) -> ApiResult<Vec<Row>> {
    let mut scored_candidates = Vec::new();
    for candidate in candidates {
        let top_rows = read_candidate(candidate, HEADER_SEARCH_ROW_COUNT)?;
        scored_candidates.push((score_rows(&top_rows), candidate));
    }
    let best = scored_candidates
        .iter()
        .rev()
        .max_by_key(|(score, _)| score);
    match best {
        Some((_, candidate)) => {
            read_candidate(candidate, HEADER_SEARCH_ROW_COUNT + MAX_RECORD_COUNT + 1)
        }
        None => Ok(Vec::new()),
    }
}

fn reject_file(cause: impl Display) -> ApiError {
    TransferErrorCode::UnsupportedFile.build_error(format!("file is not CSV or XLSX: {cause}"))
}

fn check_expanded_size(byte_count: usize) -> ApiResult<()> {
    if byte_count <= MAX_EXPANDED_BYTES {
        return Ok(());
    }
    Err(TransferErrorCode::FileExpandsTooMuch
        .build_error(format!("file expands to more than {MAX_EXPANDED_MIB} MiB"))
        .with_param("max_mib", MAX_EXPANDED_MIB))
}
