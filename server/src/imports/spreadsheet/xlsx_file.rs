use std::io::{self, Cursor, Read};

use calamine::{Data, DataRef, Reader, SheetType, SheetVisible, Xlsx};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;
use zip::ZipArchive;

use super::rows::{CellKind, Row, RowCollector};
use super::{MAX_EXPANDED_BYTES, check_expanded_size, reject_file};
use crate::http::ApiResult;

/// Drops the binary noise of a calculated cell, as in 12.100000000000001.
const FLOAT_DECIMAL_PLACES: u32 = 9;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

pub fn open_workbook(file: &[u8]) -> ApiResult<Workbook<'_>> {
    check_archive_size(file)?;
    Xlsx::new(Cursor::new(file)).map_err(reject_file)
}

/// Leaves out hidden sheets and charts.
pub fn list_sheet_names(workbook: &Workbook) -> Vec<String> {
    let sheets = workbook.sheets_metadata().iter();
    sheets
        .filter(|sheet| sheet.visible == SheetVisible::Visible && sheet.typ == SheetType::WorkSheet)
        .map(|sheet| sheet.name.clone())
        .collect()
}

pub fn read_sheet(workbook: &mut Workbook, name: &str, row_limit: usize) -> ApiResult<Vec<Row>> {
    let mut reader = workbook.worksheet_cells_reader(name).map_err(reject_file)?;
    let mut collector = RowCollector::default();
    // The last row is complete only when a cell of the next one arrives.
    while collector.rows.len() <= row_limit
        && let Some(cell) = reader.next_cell().map_err(reject_file)?
    {
        let (row_index, column_index) = cell.get_position();
        let (text, kind) = convert_value(cell.get_value());
        collector.add_cell(row_index as usize + 1, column_index as usize, &text, kind)?;
    }
    Ok(collector.rows)
}

fn convert_value(value: &DataRef) -> (String, CellKind) {
    match value {
        DataRef::Float(number) => (format_float(*number), CellKind::Number),
        DataRef::DateTime(time) => {
            let (year, month, day, ..) = time.to_ymd_hms_milli();
            (format!("{year}-{month:02}-{day:02}"), CellKind::Date)
        }
        DataRef::DateTimeIso(text) => (text.clone(), CellKind::Date),
        value => (Data::from(value.clone()).to_string(), CellKind::Text),
    }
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
fn check_archive_size(file: &[u8]) -> ApiResult<()> {
    let mut archive = ZipArchive::new(Cursor::new(file)).map_err(reject_file)?;
    let mut byte_count = 0;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(reject_file)?;
        let mut content = entry.take((MAX_EXPANDED_BYTES + 1 - byte_count) as u64);
        byte_count += io::copy(&mut content, &mut io::sink()).map_err(reject_file)? as usize;
        check_expanded_size(byte_count)?;
    }
    Ok(())
}
