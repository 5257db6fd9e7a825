use crate::invoices::lists::parse_sequence_number;
use crate::text::{build_search_pattern, normalize_search_text};

const TRIGRAM_LENGTH: usize = 3;

/// A query, in the forms that the searched columns are compared with.
pub struct SearchTerm {
    /// The `LIKE` pattern for a `search_text` column.
    pub pattern: String,
    /// False when the query is too short for a trigram index.
    pub is_indexable: bool,
    pub order_number: Option<i32>,
    pub invoice_number: Option<i32>,
}

impl SearchTerm {
    /// Returns `None` for a blank `query`.
    pub fn parse(query: &str) -> Option<Self> {
        let text = normalize_search_text(query);
        Some(Self {
            pattern: build_search_pattern(Some(query))?,
            is_indexable: text.chars().count() >= TRIGRAM_LENGTH,
            order_number: text.parse().ok(),
            invoice_number: parse_sequence_number(query),
        })
    }
}
