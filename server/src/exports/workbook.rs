//! Writes XLSX sheets row by row, in constant memory.

use jiff::civil::DateTime;
use jiff_sqlx::Date;
use rust_decimal::Decimal;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, XlsxError};

use crate::accounts::enums::Locale;
use crate::http::{ApiError, ApiResult};
use crate::infra::blocking::BlockingPool;
use crate::money::{Currency, Money, Quantity};

const COLUMN_WIDTH: f64 = 20.0;
/// Excel has no earlier dates, so one is written as text.
const MIN_EXCEL_YEAR: i16 = 1900;

static COMPRESSION_POOL: BlockingPool = BlockingPool::new(1);

/// English and Arabic text.
pub type Label = (&'static str, &'static str);

pub enum Cell {
    Empty,
    /// Always stored as a string, so that `=1+1` is never a formula.
    Text(String),
    Number(Decimal),
    Amount(Decimal),
    Date(Date),
    Time(DateTime),
}

pub struct WorkbookWriter {
    pub locale: Locale,
    workbook: Workbook,
    sheet_count: usize,
    next_row_index: u32,
    text_format: Format,
    amount_format: Format,
    date_format: Format,
    time_format: Format,
}

impl WorkbookWriter {
    pub fn new(locale: Locale, currency: &Currency) -> Self {
        let fraction = "0".repeat(currency.minor_units as usize);
        let amount_pattern = format!("#,##0.{fraction}");
        Self {
            locale,
            workbook: Workbook::new(),
            sheet_count: 0,
            next_row_index: 0,
            text_format: Format::new().set_num_format("@"),
            amount_format: Format::new().set_num_format(amount_pattern.trim_end_matches('.')),
            date_format: Format::new().set_num_format("yyyy-mm-dd"),
            time_format: Format::new().set_num_format("yyyy-mm-dd hh:mm"),
        }
    }

    pub fn translate_label(&self, (english, arabic): Label) -> &'static str {
        self.locale.select_text(english, arabic)
    }

    pub fn add_sheet(&mut self, name: Label, headers: &[Label]) -> ApiResult<()> {
        let name = self.translate_label(name);
        let header_format = Format::new()
            .set_bold()
            .set_font_color("#FFFFFF")
            .set_background_color("#C8170E");
        let sheet = self.workbook.add_worksheet_with_constant_memory()?;
        sheet
            .set_name(name)?
            .set_right_to_left(self.locale == Locale::Ar)
            .set_freeze_panes(1, 0)?;
        for (index, (english, arabic)) in (0..).zip(headers) {
            sheet.set_column_width(index, COLUMN_WIDTH)?;
            sheet.write_string_with_format(
                0,
                index,
                self.locale.select_text(*english, arabic),
                &header_format,
            )?;
        }
        self.sheet_count += 1;
        self.next_row_index = 1;
        Ok(())
    }

    /// Appends to the last sheet.
    pub fn add_row(&mut self, cells: impl IntoIterator<Item = Cell>) -> ApiResult<()> {
        let sheet = self.workbook.worksheet_from_index(self.sheet_count - 1)?;
        let row = self.next_row_index;
        for (column, cell) in (0..).zip(cells) {
            match cell {
                Cell::Empty => continue,
                Cell::Text(text) => {
                    sheet.write_string_with_format(row, column, text, &self.text_format)
                }
                Cell::Number(number) => sheet.write_number(row, column, number.as_f64()),
                Cell::Amount(amount) => sheet.write_number_with_format(
                    row,
                    column,
                    amount.as_f64(),
                    &self.amount_format,
                ),
                Cell::Date(date) if date.to_jiff().year() < MIN_EXCEL_YEAR => {
                    sheet.write_string(row, column, date.to_jiff().to_string())
                }
                Cell::Date(date) => sheet.write_datetime_with_format(
                    row,
                    column,
                    convert_time(date.to_jiff().into())?,
                    &self.date_format,
                ),
                Cell::Time(time) => sheet.write_datetime_with_format(
                    row,
                    column,
                    convert_time(time)?,
                    &self.time_format,
                ),
            }?;
        }
        self.next_row_index += 1;
        Ok(())
    }

    pub async fn build_file(mut self) -> ApiResult<Vec<u8>> {
        Ok(COMPRESSION_POOL
            .run(move || self.workbook.save_to_buffer())
            .await??)
    }
}

fn convert_time(time: DateTime) -> Result<ExcelDateTime, XlsxError> {
    ExcelDateTime::from_ymd(time.year() as u16, time.month() as u8, time.day() as u8)?.and_hms(
        time.hour() as u16,
        time.minute() as u8,
        time.second(),
    )
}

impl From<XlsxError> for ApiError {
    fn from(error: XlsxError) -> Self {
        Self::internal(error)
    }
}

impl From<String> for Cell {
    fn from(text: String) -> Self {
        Self::Text(text)
    }
}

impl From<&str> for Cell {
    fn from(text: &str) -> Self {
        Self::Text(text.to_owned())
    }
}

impl From<i64> for Cell {
    fn from(number: i64) -> Self {
        Self::Number(number.into())
    }
}

impl From<Money> for Cell {
    fn from(money: Money) -> Self {
        Self::Amount(money.to_decimal())
    }
}

impl From<Quantity> for Cell {
    fn from(quantity: Quantity) -> Self {
        Self::Number(quantity.to_decimal())
    }
}

impl<T: Into<Cell>> From<Option<T>> for Cell {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Empty, Into::into)
    }
}
