//! Decides which parts of a file are new.

use std::collections::HashSet;

use rust_decimal::Decimal;

use crate::http::validation::{validate_amount, validate_quantity};
use crate::imports::fields::ImportField;
use crate::imports::models::{ImportExample, ImportResult, RowErrorCode};
use crate::imports::numbers::NumberFormat;
use crate::imports::record::{Record, RowResult};
use crate::imports::spreadsheet::CellKind;
use crate::imports::table::Table;
use crate::money::Currency;
use crate::parts::enums::PartUnit;
use crate::parts::queries::build_part_search_text;

const QUANTITY_DECIMAL_PLACES: u32 = 3;
const NUMBER_FIELDS: [ImportField; 4] = [
    ImportField::OnHand,
    ImportField::MinLevel,
    ImportField::Cost,
    ImportField::Price,
];
const UNITS: [(PartUnit, &str); 2] = [
    (
        PartUnit::Piece,
        "piece pieces pc pcs each ea no nos unit units set sets kit pair pack box carton can bottle
         roll قطعه قطع حبه عدد طقم زوج علبه كرتون",
    ),
    (
        PartUnit::Litre,
        "litre litres liter liters l lt ltr ltrs لتر",
    ),
];

pub struct PlannedPart {
    pub sku: String,
    pub name: String,
    pub name_ar: Option<String>,
    pub unit: PartUnit,
    pub on_hand: Decimal,
    pub min_level: Decimal,
    pub cost: Decimal,
    pub price: Decimal,
    pub search_text: String,
}

/// `existing_skus` are in lower case.
pub fn plan_parts(
    table: Table,
    currency: &Currency,
    existing_skus: &HashSet<String>,
    send_batch: impl Fn(Vec<PlannedPart>),
) -> ImportResult {
    let format = infer_number_format(&table, currency);
    let mut seen_skus = HashSet::new();
    let plan_record = |record: &Record, result: &mut ImportResult| {
        let part = read_part(record, currency, &format)?;
        let sku = part.sku.to_lowercase();
        if !seen_skus.insert(sku.clone()) {
            return Err(record.build_error(ImportField::Sku, RowErrorCode::DuplicateSku));
        }
        if existing_skus.contains(&sku) {
            return Ok(None);
        }
        result.created_count += 1;
        result.add_example(|| build_example(&part, currency));
        Ok(Some(part))
    };
    table.plan_records(plan_record, send_batch)
}

fn infer_number_format<'a>(table: &Table, currency: &'a Currency) -> NumberFormat<'a> {
    let texts = table
        .list_records()
        .flat_map(|record| NUMBER_FIELDS.map(|field| record.find_cell(field)))
        .flatten()
        .filter(|cell| cell.kind == CellKind::Text)
        .map(|cell| &*cell.text);
    NumberFormat::infer(currency, texts)
}

fn read_part(
    record: &Record,
    currency: &Currency,
    format: &NumberFormat,
) -> RowResult<PlannedPart> {
    let read_quantity =
        |field| record.read_decimal(field, format, QUANTITY_DECIMAL_PLACES, validate_quantity);
    let read_amount =
        |field| record.read_decimal(field, format, currency.minor_units, validate_amount);
    let sku = record.require_value(ImportField::Sku, record.read_identifier(ImportField::Sku)?)?;
    let name = record.require_value(ImportField::Name, record.read_text(ImportField::Name)?)?;
    let name_ar = record.read_text(ImportField::NameAr)?;
    Ok(PlannedPart {
        search_text: build_part_search_text(&sku, &name, name_ar.as_deref()),
        sku,
        name,
        name_ar,
        unit: record
            .read_choice(ImportField::Unit, &UNITS, RowErrorCode::UnknownUnit)?
            .unwrap_or(PartUnit::Piece),
        on_hand: read_quantity(ImportField::OnHand)?,
        min_level: read_quantity(ImportField::MinLevel)?,
        cost: read_amount(ImportField::Cost)?,
        price: read_amount(ImportField::Price)?,
    })
}

fn build_example(part: &PlannedPart, currency: &Currency) -> ImportExample {
    let price = currency.to_money(part.price).format_grouped();
    ImportExample {
        title: part.name.clone(),
        details: vec![part.sku.clone(), format!("{} × {price}", part.on_hand)],
    }
}
