//! Writes XLSX sheets row by row, in constant memory.

use jiff::civil::DateTime;
use jiff_sqlx::Date;
use rust_decimal::Decimal;
use rust_xlsxwriter::{ExcelDateTime, Format, FormatAlign, Workbook, Worksheet, XlsxError};

use crate::accounts::enums::Locale;
use crate::http::{ApiError, ApiResult};
use crate::infra::blocking::BlockingPool;
use crate::money::{Currency, Money, Quantity};

/// In characters. The minimum holds a time, or an amount of eleven digits.
const MIN_COLUMN_WIDTH: usize = 18;
const MAX_COLUMN_WIDTH: usize = 80;
/// Allows for capitals and bold text, which are wider than the digits that define a column's width.
const TEXT_WIDTH_PERCENTAGE: usize = 125;
const INDENT_WIDTH: usize = 2;
/// The `readingOrder` values of the XLSX format.
const LEFT_TO_RIGHT: u8 = 1;
const RIGHT_TO_LEFT: u8 = 2;
/// Excel has no earlier dates, so one is written as text.
const MIN_EXCEL_YEAR: i16 = 1900;

static COMPRESSION_POOL: BlockingPool = BlockingPool::new(1);

/// English and Arabic text.
pub type Label = (&'static str, &'static str);

pub enum Cell {
    Empty,
    Header(&'static str),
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
    formats: CellFormats,
    next_row_index: u32,
    /// Of the last sheet.
    column_widths: Vec<usize>,
}

struct CellFormats {
    header: Format,
    text: Format,
    /// An explicit direction keeps `+9665…` and `زيت 5W-30` in order on a sheet of either language.
    left_to_right_text: Format,
    right_to_left_text: Format,
    amount: Format,
    date: Format,
    time: Format,
}

impl WorkbookWriter {
    pub fn new(locale: Locale, currency: &Currency) -> Self {
        Self {
            locale,
            workbook: Workbook::new(),
            formats: CellFormats::new(locale, currency),
            next_row_index: 0,
            column_widths: Vec::new(),
        }
    }

    pub fn translate_label(&self, (english, arabic): Label) -> &'static str {
        self.locale.select_text(english, arabic)
    }

    pub fn add_sheet(&mut self, name: Label, headers: &[Label]) -> ApiResult<()> {
        let name = self.translate_label(name);
        self.workbook
            .add_worksheet_with_constant_memory()?
            .set_name(name)?
            .set_right_to_left(self.locale == Locale::Ar)
            .set_freeze_panes(1, 0)?;
        self.next_row_index = 0;
        self.column_widths = vec![0; headers.len()];
        let cells: Vec<Cell> = headers
            .iter()
            .map(|header| Cell::Header(self.translate_label(*header)))
            .collect();
        self.add_row(cells)
    }

    /// Makes a spreadsheet program keep the leading zeros of what is typed into the column.
    pub fn format_column_as_text(&mut self, column_index: u16) -> ApiResult<()> {
        get_last_sheet(&mut self.workbook).set_column_format(column_index, &self.formats.text)?;
        Ok(())
    }

    /// Appends to the last sheet, and widens its columns to fit.
    pub fn add_row(&mut self, cells: impl IntoIterator<Item = Cell>) -> ApiResult<()> {
        let sheet = get_last_sheet(&mut self.workbook);
        for ((column_index, cell), width) in (0..).zip(cells).zip(&mut self.column_widths) {
            let cell_width = cell.estimate_width();
            if cell_width > *width {
                *width = cell_width;
                sheet.set_column_width(column_index, cell_width as f64)?;
            }
            write_cell(
                sheet,
                self.next_row_index,
                column_index,
                cell,
                &self.formats,
            )?;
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

impl CellFormats {
    fn new(locale: Locale, currency: &Currency) -> Self {
        let build_format = |pattern: &str| Format::new().set_num_format(pattern);
        let fraction = "0".repeat(currency.minor_units as usize);
        let text_alignment = locale.select_text(FormatAlign::Left, FormatAlign::Right);
        let text = build_format("@").set_align(text_alignment).set_indent(1);
        Self {
            header: Format::new()
                .set_bold()
                .set_align(FormatAlign::Center)
                .set_font_color("#FFFFFF")
                .set_background_color("#C8170E"),
            left_to_right_text: text.clone().set_reading_direction(LEFT_TO_RIGHT),
            right_to_left_text: text.clone().set_reading_direction(RIGHT_TO_LEFT),
            text,
            amount: build_format(format!("#,##0.{fraction}").trim_end_matches('.')),
            date: build_format("yyyy-mm-dd"),
            time: build_format("yyyy-mm-dd hh:mm").set_reading_direction(LEFT_TO_RIGHT),
        }
    }
}

impl Cell {
    fn estimate_width(&self) -> usize {
        let character_count = match self {
            Self::Header(text) => text.chars().count(),
            Self::Text(text) => text.chars().count(),
            _ => 0,
        };
        (character_count * TEXT_WIDTH_PERCENTAGE / 100 + INDENT_WIDTH)
            .clamp(MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH)
    }
}

fn get_last_sheet(workbook: &mut Workbook) -> &mut Worksheet {
    let sheets = workbook.worksheets_mut();
    sheets.last_mut().expect("add_sheet was called")
}

fn write_cell(
    sheet: &mut Worksheet,
    row: u32,
    column: u16,
    cell: Cell,
    formats: &CellFormats,
) -> Result<(), XlsxError> {
    match cell {
        Cell::Empty => Ok(sheet),
        Cell::Header(text) => sheet.write_with_format(row, column, text, &formats.header),
        Cell::Text(text) if starts_in_arabic(&text) => {
            sheet.write_with_format(row, column, text, &formats.right_to_left_text)
        }
        Cell::Text(text) => sheet.write_with_format(row, column, text, &formats.left_to_right_text),
        Cell::Number(number) => sheet.write(row, column, number.as_f64()),
        Cell::Amount(amount) => {
            sheet.write_with_format(row, column, amount.as_f64(), &formats.amount)
        }
        Cell::Date(date) if date.to_jiff().year() < MIN_EXCEL_YEAR => {
            sheet.write(row, column, date.to_jiff().to_string())
        }
        Cell::Date(date) => {
            let time = convert_time(date.to_jiff().into())?;
            sheet.write_with_format(row, column, &time, &formats.date)
        }
        Cell::Time(time) => {
            sheet.write_with_format(row, column, &convert_time(time)?, &formats.time)
        }
    }?;
    Ok(())
}

fn starts_in_arabic(text: &str) -> bool {
    let first_letter = text.chars().find(|character| character.is_alphabetic());
    matches!(first_letter, Some('\u{0600}'..='\u{06FF}'))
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
