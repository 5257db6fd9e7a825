//! Customers and parts, with the headers that an import recognizes.

use futures_util::TryStreamExt;
use sqlx::PgConnection;

use super::workbook::{Cell, Label, WorkbookWriter};
use crate::http::ApiResult;
use crate::imports::fields::{ImportField, ImportKind};
use crate::parts::enums::PartUnit;
use crate::workshops::scope::WorkshopScope;

/// Adds the sheet with its header row alone, which is also the import template.
pub fn add_catalogue_sheet(writer: &mut WorkbookWriter, kind: ImportKind) -> ApiResult<()> {
    let name = match kind {
        ImportKind::Customers => ("Customers", "العملاء"),
        ImportKind::Parts => ("Parts", "قطع الغيار"),
    };
    let definitions: Vec<_> = kind
        .list_definitions()
        .filter(|definition| definition.field != ImportField::LastName)
        .collect();
    let headers: Vec<Label> = definitions
        .iter()
        .map(|definition| (&*definition.label, &*definition.label_ar))
        .collect();
    writer.add_sheet(name, &headers)?;
    for (column_index, definition) in (0..).zip(definitions) {
        if !definition.field.is_number() {
            writer.format_column_as_text(column_index)?;
        }
    }
    Ok(())
}

pub fn get_unit_label(unit: PartUnit) -> Label {
    match unit {
        PartUnit::Piece => ("Piece", "قطعة"),
        PartUnit::Litre => ("Litre", "لتر"),
    }
}

/// Writes one row per vehicle, and one for a customer without any.
pub async fn write_customers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    writer: &mut WorkbookWriter,
) -> ApiResult<()> {
    add_catalogue_sheet(writer, ImportKind::Customers)?;
    let mut rows = sqlx::query!(
        r#"SELECT dense_rank() OVER (ORDER BY c.created_at, c.id) AS "reference!", c.name, c.phone,
               c.email, c.locale, c.tax_number, c.building_number, c.street, c.district, c.city,
               c.postal_code, c.payment_terms_days, v.plate, v.vin, v.make AS "make?",
               v.model AS "model?", v.year, v.colour
           FROM customers c
           LEFT JOIN vehicles v ON (v.workshop_id, v.customer_id) = (c.workshop_id, c.id)
           WHERE c.workshop_id = $1 ORDER BY c.created_at, c.id, v.created_at, v.id"#,
        scope.workshop.id,
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        writer.add_row([
            row.reference.into(),
            row.name.into(),
            row.phone.into(),
            row.email.into(),
            row.locale.select_text("English", "العربية").into(),
            row.tax_number.into(),
            row.building_number.into(),
            row.street.into(),
            row.district.into(),
            row.city.into(),
            row.postal_code.into(),
            i64::from(row.payment_terms_days).into(),
            row.plate.into(),
            row.vin.into(),
            row.make.into(),
            row.model.into(),
            row.year.map(i64::from).into(),
            row.colour.into(),
        ])?;
    }
    Ok(())
}

pub async fn write_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    writer: &mut WorkbookWriter,
) -> ApiResult<()> {
    add_catalogue_sheet(writer, ImportKind::Parts)?;
    let mut rows = sqlx::query!(
        "SELECT sku, name, name_ar, unit, on_hand, min_level, cost, price FROM parts
         WHERE workshop_id = $1 AND archived_at IS NULL ORDER BY name, sku",
        scope.workshop.id,
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        writer.add_row([
            row.sku.into(),
            row.name.into(),
            row.name_ar.into(),
            writer.translate_label(get_unit_label(row.unit)).into(),
            Cell::Number(row.on_hand),
            Cell::Number(row.min_level),
            Cell::Amount(row.cost),
            Cell::Amount(row.price),
        ])?;
    }
    Ok(())
}
