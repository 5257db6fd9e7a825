use csv::{ReaderBuilder, StringRecord};

use super::reject_file;
use super::rows::{CellKind, Row, RowCollector};
use crate::http::ApiResult;
use crate::imports::errors::TransferErrorCode;

pub const DELIMITERS: &[u8] = b",;\t|";

/// Returns the text with `\n` line ends. A byte order mark selects UTF-16.
pub fn decode_text(file: &[u8]) -> ApiResult<String> {
    let (text, _, had_errors) = encoding_rs::UTF_8.decode(file);
    if had_errors || text.contains('\0') {
        let message = "file is neither UTF-8 nor UTF-16 with a byte order mark";
        return Err(TransferErrorCode::UnsupportedEncoding.build_error(message));
    }
    Ok(text.replace("\r\n", "\n").replace('\r', "\n"))
}

pub fn read_rows(text: &str, delimiter: u8, row_limit: usize) -> ApiResult<Vec<Row>> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut collector = RowCollector::default();
    let mut record = StringRecord::new();
    let mut row_number = 0;
    while collector.rows.len() < row_limit
        && reader.read_record(&mut record).map_err(reject_file)?
    {
        row_number += 1 + count_empty_lines_before(&record, text);
        for (column_index, cell) in record.iter().enumerate() {
            collector.add_cell(row_number, column_index, cell, CellKind::Text)?;
        }
        if has_unclosed_quote(&record, delimiter) {
            collector.get_or_add_row(row_number).has_unclosed_quote = true;
        }
    }
    Ok(collector.rows)
}

/// The reader skips empty lines, which a spreadsheet program numbers as rows.
fn count_empty_lines_before(record: &StringRecord, text: &str) -> usize {
    let offset = record.position().map_or(0, |position| position.byte());
    let remaining_bytes = text.bytes().skip(offset as usize);
    remaining_bytes.take_while(|byte| *byte == b'\n').count()
}

/// Tells a cell that holds other rows from one with a line break: it has a row's delimiters.
fn has_unclosed_quote(record: &StringRecord, delimiter: u8) -> bool {
    record.iter().any(|cell| {
        cell.trim().contains('\n') && cell.split(char::from(delimiter)).count() >= record.len()
    })
}
