use super::check_expanded_size;
use crate::http::ApiResult;
use crate::text::is_invisible;

const MAX_COLUMN_COUNT: usize = 100;

#[derive(Clone, Copy, Default, PartialEq)]
pub enum CellKind {
    /// Every cell of a CSV file.
    #[default]
    Text,
    /// A dot in its text is a decimal mark.
    Number,
    Date,
}

#[derive(Default)]
pub struct Cell {
    pub text: Box<str>,
    pub kind: CellKind,
}

pub struct Row {
    /// The number that a spreadsheet program shows, from 1.
    pub number: usize,
    /// Ends with the last non-empty cell.
    pub cells: Vec<Cell>,
    /// A stray quotation mark made the following lines of a CSV file part of one cell.
    pub has_unclosed_quote: bool,
}

/// Collects cells in reading order, within the column and memory limits.
#[derive(Default)]
pub struct RowCollector {
    pub rows: Vec<Row>,
    byte_count: usize,
}

impl Row {
    pub fn list_filled_texts(&self) -> impl Iterator<Item = &str> {
        let texts = self.cells.iter().map(|cell| &*cell.text);
        texts.filter(|text| !text.is_empty())
    }

    pub fn get_text(&self, column_index: usize) -> &str {
        self.cells.get(column_index).map_or("", |cell| &cell.text)
    }
}

impl RowCollector {
    pub fn add_cell(
        &mut self,
        row_number: usize,
        column_index: usize,
        text: &str,
        kind: CellKind,
    ) -> ApiResult<()> {
        let text = text
            .trim_matches(|character: char| character.is_whitespace() || is_invisible(character));
        if text.is_empty() || column_index >= MAX_COLUMN_COUNT {
            return Ok(());
        }
        let cells = &mut self.get_or_add_row(row_number).cells;
        let added_cell_count = (column_index + 1).saturating_sub(cells.len());
        cells.resize_with(cells.len() + added_cell_count, Cell::default);
        cells[column_index] = Cell {
            text: text.into(),
            kind,
        };
        self.byte_count += text.len() + added_cell_count * size_of::<Cell>();
        check_expanded_size(self.byte_count)
    }

    pub fn get_or_add_row(&mut self, number: usize) -> &mut Row {
        if self.rows.last().is_none_or(|row| row.number != number) {
            if let Some(finished_row) = self.rows.last_mut() {
                finished_row.cells.shrink_to_fit();
            }
            self.rows.push(Row {
                number,
                cells: Vec::new(),
                has_unclosed_quote: false,
            });
        }
        self.rows.last_mut().expect("rows is not empty")
    }
}
