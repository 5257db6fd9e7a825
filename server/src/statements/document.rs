use askama::Template;

use super::models::{CustomerStatement, StatementEntry, StatementEntryKind};
use crate::documents::{DocumentLayout, Label};
use crate::invoices::parties::Party;
use crate::workshops::scope::WorkshopScope;

#[derive(Template)]
#[template(path = "documents/statement.html")]
pub struct StatementTemplate<'a> {
    pub layout: DocumentLayout,
    pub scope: &'a WorkshopScope,
    pub customer: Party,
    pub statement: CustomerStatement,
}

impl StatementTemplate<'_> {
    fn build_entry_label(&self, entry: &StatementEntry) -> Label {
        let (english, arabic) = match entry.kind {
            StatementEntryKind::Final => ("Invoice", "فاتورة"),
            StatementEntryKind::Prepayment => ("Deposit invoice", "فاتورة عربون"),
            StatementEntryKind::CreditNote => ("Credit note", "إشعار دائن"),
            StatementEntryKind::Payment => ("Payment", "سند قبض"),
            StatementEntryKind::Reversal => ("Reversal", "إلغاء سند قبض"),
            StatementEntryKind::Refund => ("Refund", "سند صرف"),
        };
        self.layout.build_label(english, arabic)
    }
}
