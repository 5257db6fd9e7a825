//! A Saudi document as UBL 2.1. The template is canonical XML, so its text is hashed as it is.

use std::fmt;

use askama::Template;
use askama::filters::Escaper;
use aws_lc_rs::digest::{SHA256, digest};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::enums::InvoiceKind;
use super::rules::format_invoice_number;
use super::snapshot::InvoiceSnapshot;
use crate::money::{Money, Quantity};

const XML_DECLARATION: &str = "<?xml version=\"1.0\" encoding=\"UTF-8\"?>\n";
/// The length limit of a credit note's reason (KSA-10).
const MAX_REASON_LENGTH: usize = 1000;

pub struct UblSource<'a> {
    pub id: Uuid,
    pub kind: InvoiceKind,
    pub sequence_number: i32,
    pub issued_at: Timestamp,
    /// `None` for the first document of the series.
    pub previous_hash: Option<String>,
    pub qr_payload: &'a str,
    pub snapshot: &'a InvoiceSnapshot,
}

pub struct UblDocument {
    pub xml: String,
    /// The next document's previous invoice hash (PIH).
    pub hash: String,
}

/// Escapes text nodes as Canonical XML does. `askama.toml` applies it to `.ubl` templates.
#[derive(Clone, Copy)]
pub struct CanonicalXmlEscaper;

/// The lines of one VAT category: standard-rated, or out of scope when `rate` is 0.
struct TaxBreakdown {
    rate: Quantity,
    discount: Money,
    taxable_amount: Money,
    tax: Money,
}

#[derive(Template)]
#[template(path = "documents/invoice.ubl")]
struct UblTemplate<'a> {
    source: &'a UblSource<'a>,
    snapshot: &'a InvoiceSnapshot,
    breakdowns: &'a [TaxBreakdown],
    includes_qr: bool,
}

pub fn build_ubl_document(source: &UblSource) -> askama::Result<UblDocument> {
    let breakdowns = list_tax_breakdowns(source.snapshot);
    let render_xml = |includes_qr| {
        let template = UblTemplate {
            source,
            snapshot: source.snapshot,
            breakdowns: &breakdowns,
            includes_qr,
        };
        template.render()
    };
    Ok(UblDocument {
        xml: format!("{XML_DECLARATION}{}", render_xml(true)?),
        hash: BASE64_STANDARD.encode(digest(&SHA256, render_xml(false)?.as_bytes())),
    })
}

fn list_tax_breakdowns(snapshot: &InvoiceSnapshot) -> Vec<TaxBreakdown> {
    let amounts = snapshot.amounts;
    let zero = snapshot.currency.to_money(Decimal::ZERO);
    let mut breakdowns = Vec::new();
    let mut out_of_scope = TaxBreakdown {
        rate: Decimal::ZERO.into(),
        discount: amounts.discount,
        taxable_amount: snapshot.get_total_before_tax(),
        tax: zero,
    };
    let line_rates = || (snapshot.lines.iter()).map(|line| snapshot.get_applied_rate(line.taxable));
    if line_rates().any(|rate| rate != out_of_scope.rate) {
        breakdowns.push(TaxBreakdown {
            rate: amounts.tax_rate,
            discount: amounts.taxable_discount,
            taxable_amount: amounts.taxable_amount,
            tax: amounts.tax,
        });
        out_of_scope.discount =
            snapshot.subtract_amounts(amounts.discount, amounts.taxable_discount);
        out_of_scope.taxable_amount =
            snapshot.subtract_amounts(out_of_scope.taxable_amount, amounts.taxable_amount);
    }
    if line_rates().any(|rate| rate == out_of_scope.rate) {
        breakdowns.push(out_of_scope);
    }
    breakdowns
}

impl UblTemplate<'_> {
    fn get_number(&self) -> String {
        format_invoice_number(self.source.sequence_number)
    }

    fn get_type_code(&self) -> &'static str {
        match self.source.kind {
            InvoiceKind::Final => "388",
            InvoiceKind::Prepayment => "386",
            InvoiceKind::CreditNote => "381",
        }
    }

    fn get_previous_hash(&self) -> String {
        let build_first_hash = || BASE64_STANDARD.encode(hex::encode(digest(&SHA256, b"0")));
        self.source
            .previous_hash
            .clone()
            .unwrap_or_else(build_first_hash)
    }

    fn get_credit_reason(&self) -> Option<String> {
        let reason = &self.snapshot.credited_invoice.as_ref()?.reason;
        Some(reason.chars().take(MAX_REASON_LENGTH).collect())
    }
}

impl Escaper for CanonicalXmlEscaper {
    fn write_escaped_str<W: fmt::Write>(&self, mut output: W, text: &str) -> fmt::Result {
        text.chars().try_for_each(|character| match character {
            '&' => output.write_str("&amp;"),
            '<' => output.write_str("&lt;"),
            '>' => output.write_str("&gt;"),
            '\r' => output.write_str("&#xD;"),
            character => output.write_char(character),
        })
    }
}
