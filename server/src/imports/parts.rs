//! Plans and stores the parts of a file. A SKU that the workshop has is left as it is.

use std::collections::HashSet;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::INSERT_BATCH_SIZE;
use super::fields::ImportField;
use super::models::{ImportExample, ImportResult, RowErrorCode};
use super::numbers::NumberFormat;
use super::record::{Record, RowResult};
use super::table::Table;
use crate::http::ApiResult;
use crate::http::validation::{validate_amount, validate_quantity};
use crate::infra::database::collect_column;
use crate::money::Currency;
use crate::parts::enums::{PartUnit, StockMovementKind};
use crate::parts::queries::build_part_search_text;
use crate::parts::stock::{NewStockMovement, record_stock_movements};
use crate::workshops::scope::WorkshopScope;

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
        "piece pieces pc pcs each ea unit units set pair box can bottle قطعه حبه عدد طقم علبه",
    ),
    (PartUnit::Litre, "litre litres liter liters l ltr لتر"),
];

pub struct PlannedPart {
    id: Uuid,
    sku: String,
    name: String,
    name_ar: Option<String>,
    unit: PartUnit,
    on_hand: Decimal,
    min_level: Decimal,
    cost: Decimal,
    price: Decimal,
}

/// Returns the SKUs in lower case.
pub async fn load_existing_skus(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> sqlx::Result<HashSet<String>> {
    let skus = sqlx::query_scalar!(
        "SELECT sku FROM parts WHERE workshop_id = $1 AND archived_at IS NULL",
        workshop_id
    )
    .fetch_all(connection)
    .await?;
    Ok(skus.iter().map(|sku| sku.to_lowercase()).collect())
}

pub fn plan_parts(
    table: &Table,
    currency: &Currency,
    existing_skus: &HashSet<String>,
) -> (Vec<PlannedPart>, ImportResult) {
    let number_cells = table
        .list_records()
        .flat_map(|record| NUMBER_FIELDS.map(|field| record.find_cell(field)));
    let number_texts = number_cells
        .flatten()
        .filter(|cell| !cell.is_number)
        .map(|cell| &*cell.text);
    let format = NumberFormat::infer(currency, number_texts);

    let mut result = table.build_empty_result();
    let mut parts = Vec::new();
    let mut planned_skus = HashSet::new();
    for record in table.list_records() {
        match read_part(&record, currency, &format) {
            Err(error) => result.add_error(error),
            Ok(part) if !planned_skus.insert(part.sku.to_lowercase()) => {
                result.add_error(record.build_error(ImportField::Sku, RowErrorCode::DuplicateSku));
            }
            Ok(part) if existing_skus.contains(&part.sku.to_lowercase()) => {
                result.skipped_count += 1
            }
            Ok(part) => {
                result.add_example(|| ImportExample {
                    title: part.name.clone(),
                    details: vec![
                        part.sku.clone(),
                        format!(
                            "{} × {}",
                            part.on_hand,
                            currency.to_money(part.price).format_grouped()
                        ),
                    ],
                });
                parts.push(part);
            }
        }
    }
    result.created_count = parts.len();
    (parts, result)
}

pub async fn insert_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    parts: &[PlannedPart],
) -> ApiResult<()> {
    for batch in parts.chunks(INSERT_BATCH_SIZE) {
        sqlx::query!(
            "INSERT INTO parts (workshop_id, created_at, id, sku, name, name_ar, unit, min_level,
                 cost, price, search_text)
             SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[],
                 $7::part_unit[], $8::numeric[], $9::numeric[], $10::numeric[], $11::text[])",
            scope.workshop.id,
            scope.now,
            &collect_column(batch, |part| part.id),
            collect_column(batch, |part| &*part.sku) as _,
            collect_column(batch, |part| &*part.name) as _,
            collect_column(batch, |part| part.name_ar.as_deref()) as _,
            collect_column(batch, |part| part.unit) as _,
            &collect_column(batch, |part| part.min_level),
            &collect_column(batch, |part| part.cost),
            &collect_column(batch, |part| part.price),
            &collect_column(batch, |part| build_part_search_text(
                &part.sku,
                &part.name,
                part.name_ar.as_deref()
            )),
        )
        .execute(&mut *connection)
        .await?;
    }
    // With stale statistics, the foreign key checks below scan every part.
    sqlx::query!("ANALYZE parts")
        .execute(&mut *connection)
        .await?;
    let openings = collect_column(parts, |part| {
        NewStockMovement::new(part.id, StockMovementKind::Opening, part.on_hand)
    });
    record_stock_movements(connection, scope, &openings).await
}

fn read_part(
    record: &Record,
    currency: &Currency,
    format: &NumberFormat,
) -> RowResult<PlannedPart> {
    let read_quantity = |field| {
        let quantity = record.read_decimal(field, format, QUANTITY_DECIMAL_PLACES)?;
        record
            .check_validation(field, validate_quantity(&quantity))
            .map(|()| quantity)
    };
    let read_amount = |field| {
        let amount = record.read_decimal(field, format, currency.minor_units)?;
        record
            .check_validation(field, validate_amount(&amount))
            .map(|()| amount)
    };
    record.check_cell_count()?;
    Ok(PlannedPart {
        id: Uuid::now_v7(),
        sku: record.require_value(ImportField::Sku, record.read_identifier(ImportField::Sku)?)?,
        name: record.require_value(ImportField::Name, record.read_text(ImportField::Name)?)?,
        name_ar: record.read_text(ImportField::NameAr)?,
        unit: record
            .read_choice(ImportField::Unit, &UNITS)?
            .unwrap_or(PartUnit::Piece),
        on_hand: read_quantity(ImportField::OnHand)?,
        min_level: read_quantity(ImportField::MinLevel)?,
        cost: read_amount(ImportField::Cost)?,
        price: read_amount(ImportField::Price)?,
    })
}
