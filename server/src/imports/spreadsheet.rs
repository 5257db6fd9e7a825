//! Reads the non-empty rows of a CSV or XLSX file.

use std::fmt::Display;
use std::io::{self, Cursor, Read};

use calamine::{DataRef, Reader, SheetVisible, Xlsx};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;

use super::errors::TransferErrorCode;
use crate::http::{ApiError, ApiResult};

pub const MAX_RECORD_COUNT: usize = 50_000;
/// The header is among this many rows at the top.
pub const HEADER_SEARCH_ROW_COUNT: usize = 20;
const MAX_COLUMN_COUNT: usize = 100;
const MAX_EXPANDED_BYTES: usize = 64 * 1024 * 1024;
const DELIMITERS: [u8; 4] = *b"|\t;,";
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const BINARY_SIGNATURES: [&[u8]; 2] = [b"\xD0\xCF\x11\xE0", b"%PDF"];
/// Drops the binary noise of a calculated cell, as in 12.100000000000001.
const FLOAT_DECIMAL_PLACES: u32 = 9;

#[derive(Clone, Default)]
pub struct Cell {
    pub text: Box<str>,
    /// The workbook stores a number, so a dot in `text` is a decimal mark.
    pub is_number: bool,
}

pub struct Row {
    /// The number that a spreadsheet program shows, from 1.
    pub number: usize,
    /// Ends with the last non-empty cell.
    pub cells: Vec<Cell>,
}

/// Collects cells in reading order, within the row and memory limits.
#[derive(Default)]
struct RowCollector {
    rows: Vec<Row>,
    byte_count: usize,
}

/// Of a file's delimiters or sheets, reads the one whose top rows get the highest `score_rows`.
pub fn read_rows<Score: Ord>(
    file: &[u8],
    score_rows: impl Fn(&[Row]) -> Score,
) -> ApiResult<Vec<Row>> {
    if file.starts_with(ZIP_SIGNATURE) {
        return read_workbook(file, score_rows);
    }
    if BINARY_SIGNATURES
        .iter()
        .any(|signature| file.starts_with(signature))
    {
        return Err(reject_file("it is a PDF, an XLS or an encrypted workbook"));
    }
    let (text, _, had_errors) = encoding_rs::UTF_8.decode(file);
    if had_errors || text.contains('\0') {
        let message = "file is neither UTF-8 nor UTF-16 with a byte order mark";
        return Err(TransferErrorCode::UnsupportedEncoding.build_error(message));
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    read_best_candidate(DELIMITERS, score_rows, |delimiter, limit| {
        read_csv(&text, *delimiter, limit)
    })
}

pub fn reject_row_count() -> ApiError {
    TransferErrorCode::TooManyRows
        .build_error(format!("file has more than {MAX_RECORD_COUNT} rows"))
        .with_param("max_rows", MAX_RECORD_COUNT)
}

/// On equal scores, the last candidate wins.
fn read_best_candidate<Candidate, Score: Ord>(
    candidates: impl IntoIterator<Item = Candidate>,
    score_rows: impl Fn(&[Row]) -> Score,
    mut read_candidate: impl FnMut(&Candidate, usize) -> ApiResult<Vec<Row>>,
) -> ApiResult<Vec<Row>> {
    let mut scored = Vec::new();
    for candidate in candidates {
        scored.push((
            score_rows(&read_candidate(&candidate, HEADER_SEARCH_ROW_COUNT)?),
            candidate,
        ));
    }
    match scored.iter().max_by_key(|(score, _)| score) {
        Some((_, best)) => read_candidate(best, HEADER_SEARCH_ROW_COUNT + MAX_RECORD_COUNT + 1),
        None => Ok(Vec::new()),
    }
}

fn read_csv(text: &str, delimiter: u8, row_limit: usize) -> ApiResult<Vec<Row>> {
    let mut builder = csv::ReaderBuilder::new();
    builder
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true);
    let mut collector = RowCollector::default();
    let mut row_number = 0;
    for record in builder.from_reader(text.as_bytes()).records() {
        let record = record.map_err(reject_file)?;
        let offset = record
            .position()
            .map_or(0, |position| position.byte() as usize);
        let skipped_line_count = text
            .bytes()
            .skip(offset)
            .take_while(|byte| *byte == b'\n')
            .count();
        row_number += 1 + skipped_line_count;
        for (column_index, text) in record.iter().enumerate() {
            collector.add_cell(row_number, column_index, text, false)?;
        }
        if collector.rows.len() >= row_limit {
            break;
        }
    }
    Ok(collector.rows)
}

fn read_workbook<Score: Ord>(
    file: &[u8],
    score_rows: impl Fn(&[Row]) -> Score,
) -> ApiResult<Vec<Row>> {
    check_expanded_size(file)?;
    let mut workbook = Xlsx::new(Cursor::new(file)).map_err(reject_file)?;
    let sheets = workbook.sheets_metadata().iter().rev();
    let names: Vec<String> = sheets
        .filter(|sheet| {
            sheet.visible == SheetVisible::Visible && sheet.typ == calamine::SheetType::WorkSheet
        })
        .map(|sheet| sheet.name.clone())
        .collect();
    read_best_candidate(names, score_rows, |name, limit| {
        read_sheet(&mut workbook, name, limit)
    })
}

fn read_sheet(
    workbook: &mut Xlsx<Cursor<&[u8]>>,
    name: &str,
    row_limit: usize,
) -> ApiResult<Vec<Row>> {
    let mut reader = workbook.worksheet_cells_reader(name).map_err(reject_file)?;
    let mut collector = RowCollector::default();
    while collector.rows.len() <= row_limit
        && let Some(cell) = reader.next_cell().map_err(reject_file)?
    {
        let (row_index, column_index) = cell.get_position();
        let (text, is_number) = match cell.get_value() {
            DataRef::Float(number) => (format_float(*number), true),
            // Its serial number would pass for a quantity or a price.
            DataRef::DateTime(_) => ("#DATE".to_owned(), false),
            value => (calamine::Data::from(value.clone()).to_string(), false),
        };
        collector.add_cell(
            row_index as usize + 1,
            column_index as usize,
            &text,
            is_number,
        )?;
    }
    Ok(collector.rows)
}

fn format_float(number: f64) -> String {
    match Decimal::from_f64(number) {
        Some(decimal) => decimal
            .round_dp(FLOAT_DECIMAL_PLACES)
            .normalize()
            .to_string(),
        None => number.to_string(),
    }
}

/// A small archive can expand to gigabytes, whatever sizes it declares.
fn check_expanded_size(file: &[u8]) -> ApiResult<()> {
    let mut archive = zip::ZipArchive::new(Cursor::new(file)).map_err(reject_file)?;
    let mut remaining_bytes = MAX_EXPANDED_BYTES as u64;
    for index in 0..archive.len() {
        let mut entry = archive
            .by_index(index)
            .map_err(reject_file)?
            .take(remaining_bytes);
        remaining_bytes -= io::copy(&mut entry, &mut io::sink()).map_err(reject_file)?;
    }
    if remaining_bytes == 0 {
        Err(reject_expanded_size())
    } else {
        Ok(())
    }
}

impl RowCollector {
    fn add_cell(
        &mut self,
        number: usize,
        column_index: usize,
        text: &str,
        is_number: bool,
    ) -> ApiResult<()> {
        let text = text
            .trim_matches(|character: char| character.is_whitespace() || is_invisible(character));
        if text.is_empty() || column_index >= MAX_COLUMN_COUNT {
            return Ok(());
        }
        if self.rows.last().is_none_or(|row| row.number != number) {
            self.rows.push(Row {
                number,
                cells: Vec::new(),
            });
        }
        let cells = &mut self.rows.last_mut().expect("a row was pushed").cells;
        let added_cell_count = (column_index + 1).saturating_sub(cells.len());
        cells.resize_with(cells.len() + added_cell_count, Cell::default);
        cells[column_index] = Cell {
            text: text.into(),
            is_number,
        };
        self.byte_count += text.len() + added_cell_count * size_of::<Cell>();
        if self.byte_count > MAX_EXPANDED_BYTES {
            Err(reject_expanded_size())
        } else {
            Ok(())
        }
    }
}

/// Zero-width characters and direction marks, which text that is pasted from a phone often has.
pub fn is_invisible(character: char) -> bool {
    matches!(character, '\u{061C}' | '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}' | '\u{FEFF}')
}

fn reject_file(cause: impl Display) -> ApiError {
    TransferErrorCode::UnsupportedFile.build_error(format!("file is not CSV or XLSX: {cause}"))
}

fn reject_expanded_size() -> ApiError {
    TransferErrorCode::FileExpandsTooMuch
        .build_error(format!(
            "file expands to more than {MAX_EXPANDED_BYTES} bytes"
        ))
        .with_param("max_mib", MAX_EXPANDED_BYTES / (1024 * 1024))
}
