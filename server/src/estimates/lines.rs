//! Checks and stores the labour and part lines of an estimate.

use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::LineKind;
use super::models::NewEstimateLine;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult};
use crate::money::{PricedLine, Totals, calculate_line_total, calculate_totals};
use crate::parts::queries::require_active_parts;
use crate::text::trim_optional;
use crate::workshops::scope::WorkshopScope;

const MAX_LINE_COUNT: usize = 200;

/// Lines as one array per column, for `unnest`.
#[derive(Default)]
pub struct LineColumns {
    pub kinds: Vec<LineKind>,
    pub part_ids: Vec<Option<Uuid>>,
    pub descriptions: Vec<String>,
    pub arabic_descriptions: Vec<Option<String>>,
    pub quantities: Vec<Decimal>,
    pub unit_prices: Vec<Decimal>,
    pub taxable_flags: Vec<bool>,
}

impl LineColumns {
    pub fn new(lines: &[NewEstimateLine]) -> Self {
        let mut columns = Self::default();
        for line in lines {
            let description_ar = trim_optional(line.description_ar.as_deref());
            columns.kinds.push(line.kind);
            columns.part_ids.push(line.part_id);
            columns
                .descriptions
                .push(line.description.trim().to_owned());
            columns
                .arabic_descriptions
                .push(description_ar.map(String::from));
            columns.quantities.push(line.qty);
            columns.unit_prices.push(line.unit_price);
            columns.taxable_flags.push(line.taxable);
        }
        columns
    }
}

fn calculate_new_line_totals(
    scope: &WorkshopScope,
    lines: &[NewEstimateLine],
) -> Result<Totals, FieldError> {
    let currency = &scope.workshop.currency;
    let priced_lines = lines.iter().map(|line| PricedLine {
        line_total: calculate_line_total(currency, line.qty, line.unit_price),
        taxable: line.taxable,
    });
    calculate_totals(
        currency,
        priced_lines,
        scope.workshop.tax_rate,
        Decimal::ZERO,
    )
}

/// Refuses an empty or oversized list, a price finer than the currency, a total past the amount
/// limit and a part that is archived or in another workshop.
pub async fn check_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    lines: &[NewEstimateLine],
) -> ApiResult<()> {
    if lines.is_empty() {
        return Err(FieldError::new("lines", FieldErrorCode::Required).into());
    }
    if lines.len() > MAX_LINE_COUNT {
        let error = FieldError::new("lines", FieldErrorCode::TooManyItems);
        return Err(error.with_param("max", MAX_LINE_COUNT).into());
    }
    for (index, line) in lines.iter().enumerate() {
        let field = format!("lines.{index}.unit_price");
        scope
            .workshop
            .currency
            .check_decimal_places(&field, line.unit_price)?;
    }
    calculate_new_line_totals(scope, lines)?;

    let part_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.part_id).collect();
    require_active_parts(connection, scope, &part_ids).await
}

pub(super) async fn insert_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    estimate_id: Uuid,
    lines: &[NewEstimateLine],
) -> ApiResult<()> {
    check_lines(connection, scope, lines).await?;
    let item_ids: Vec<Option<Uuid>> = lines.iter().map(|line| line.inspection_item_id).collect();
    check_inspection_items(connection, scope, work_order_id, &item_ids).await?;

    let columns = LineColumns::new(lines);
    let ids: Vec<Uuid> = lines.iter().map(|_| Uuid::now_v7()).collect();
    let line_totals: Vec<Decimal> = lines
        .iter()
        .map(|line| calculate_line_total(&scope.workshop.currency, line.qty, line.unit_price))
        .collect();
    sqlx::query!(
        "INSERT INTO estimate_lines (workshop_id, estimate_id, id, kind, part_id,
             inspection_item_id, description, description_ar, qty, unit_price, line_total, taxable,
             position)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::line_kind[], $5::uuid[], $6::uuid[],
             $7::text[], $8::text[], $9::numeric[], $10::numeric[], $11::numeric[], $12::boolean[])
             WITH ORDINALITY",
        scope.workshop.id,
        estimate_id,
        &ids,
        &columns.kinds as _,
        &columns.part_ids as _,
        &item_ids as _,
        &columns.descriptions,
        &columns.arabic_descriptions as _,
        &columns.quantities,
        &columns.unit_prices,
        &line_totals,
        &columns.taxable_flags,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn check_inspection_items(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    work_order_id: Uuid,
    item_ids: &[Option<Uuid>],
) -> ApiResult<()> {
    let order_item_ids = sqlx::query_scalar!(
        "SELECT id FROM inspection_items WHERE workshop_id = $1 AND work_order_id = $2",
        scope.workshop.id,
        work_order_id,
    )
    .fetch_all(connection)
    .await?;
    if item_ids
        .iter()
        .flatten()
        .all(|id| order_item_ids.contains(id))
    {
        return Ok(());
    }
    Err(ApiError::not_found("inspection item"))
}
