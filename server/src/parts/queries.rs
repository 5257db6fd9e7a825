use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{PartUnit, StockMovementKind};
use super::errors::StoreErrorCode;
use super::models::{NewPart, Part, PartAudience, PartFilter, PartPage, PartUpdate};
use super::stock::{NewStockMovement, lock_part, record_stock_movements};
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound, PageQuery};
use crate::infra::database::violates_constraint;
use crate::text::{build_search_pattern, build_search_text, trim_optional};
use crate::workshops::scope::WorkshopScope;

const SKU_INDEX: &str = "parts_sku_key";

pub fn build_part_search_text(sku: &str, name: &str, name_ar: Option<&str>) -> String {
    build_search_text([sku, name].into_iter().chain(name_ar))
}

/// Lists parts by name.
pub async fn list_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    audience: PartAudience,
    filter: &PartFilter,
    page: &PageQuery,
) -> ApiResult<PartPage> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM parts p
         WHERE workshop_id = $1 AND matches_part_filter(p, $2, $3, $4)
             AND ($5::text IS NULL OR (name, id) > ($5, $6))
         ORDER BY name, id LIMIT $7",
        scope.workshop.id,
        build_search_pattern(filter.q.as_deref()),
        filter.low_stock,
        filter.archived,
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut items = select_parts(connection, scope, audience, &ids).await?;
    let next_cursor = page.truncate_rows(&mut items, |part| (part.name.clone(), part.id));
    let total_count = if filter.low_stock {
        Some(summarize_parts(connection, scope, filter).await?)
    } else {
        None
    };
    Ok(PartPage {
        items,
        next_cursor,
        total_count,
    })
}

/// Counts the parts that `filter` lists.
pub async fn summarize_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &PartFilter,
) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM parts p
           WHERE p.workshop_id = $1 AND matches_part_filter(p, $2, $3, $4)"#,
        scope.workshop.id,
        build_search_pattern(filter.q.as_deref()),
        filter.low_stock,
        filter.archived,
    )
    .fetch_one(connection)
    .await?)
}

pub async fn load_part(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    audience: PartAudience,
    id: Uuid,
) -> ApiResult<Part> {
    let mut parts = select_parts(connection, scope, audience, &[id]).await?;
    parts.pop().or_not_found("part")
}

async fn select_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    audience: PartAudience,
    ids: &[Uuid],
) -> ApiResult<Vec<Part>> {
    Ok(sqlx::query!(
        r#"SELECT p.id, p.sku, p.name, p.name_ar, p.unit, p.on_hand, p.min_level, p.cost, p.price,
               p.archived_at, coalesce(o.qty, 0) AS "on_order!",
               p.on_hand <= p.min_level AS "is_low_stock!"
           FROM parts p
           LEFT JOIN parts_on_order o ON o.workshop_id = $1 AND o.part_id = p.id
           WHERE p.workshop_id = $1 AND p.id = ANY ($2)
           ORDER BY p.name, p.id"#,
        scope.workshop.id,
        ids,
    )
    .map(|row| Part {
        id: row.id,
        sku: row.sku,
        name: row.name,
        name_ar: row.name_ar,
        unit: row.unit,
        on_hand: row.on_hand.into(),
        min_level: row.min_level.into(),
        on_order: row.on_order.into(),
        is_low_stock: row.is_low_stock,
        is_archived: row.archived_at.is_some(),
        cost: (audience == PartAudience::Store).then(|| scope.to_money(row.cost)),
        price: (audience != PartAudience::Technician).then(|| scope.to_money(row.price)),
    })
    .fetch_all(connection)
    .await?)
}

/// Gives 404 if one of `part_ids` is not in the workshop, and 409 if one is archived.
pub async fn require_active_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part_ids: &[Uuid],
) -> ApiResult<()> {
    let unusable_part = sqlx::query!(
        r#"SELECT p.sku AS "sku?" FROM unnest($2::uuid[]) AS requested (id)
           LEFT JOIN parts p ON (p.workshop_id, p.id) = ($1, requested.id)
           WHERE p.id IS NULL OR p.archived_at IS NOT NULL LIMIT 1"#,
        scope.workshop.id,
        part_ids,
    )
    .fetch_optional(connection)
    .await?;
    let Some(part) = unusable_part else {
        return Ok(());
    };
    let sku = part.sku.or_not_found("part")?;
    let message = format!("part {sku} is archived");
    Err(ApiError::conflict(StoreErrorCode::PartArchived, message).with_param("sku", sku))
}

pub async fn insert_part(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    part: &NewPart,
) -> ApiResult<Uuid> {
    check_amounts(scope, part.cost, part.price)?;
    let id = Uuid::now_v7();
    let name_ar = trim_optional(part.name_ar.as_deref());
    sqlx::query!(
        "INSERT INTO parts (id, workshop_id, sku, name, name_ar, unit, min_level, cost, price,
             search_text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        id,
        scope.workshop.id,
        part.sku.trim(),
        part.name.trim(),
        name_ar,
        part.unit.unwrap_or(PartUnit::Piece),
        part.min_level,
        part.cost,
        part.price,
        build_part_search_text(&part.sku, &part.name, name_ar),
        scope.now,
    )
    .execute(&mut *connection)
    .await
    .map_err(convert_duplicate_sku_error)?;
    let opening = NewStockMovement::new(id, StockMovementKind::Opening, part.on_hand);
    record_stock_movements(connection, scope, &[opening]).await?;
    Ok(id)
}

pub async fn update_part(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: PartUpdate,
) -> ApiResult<()> {
    lock_part(connection, scope, id).await?;
    let current = load_part(connection, scope, PartAudience::Store, id).await?;
    let (cost, price) = (update.cost, update.price);
    check_amounts(scope, cost.unwrap_or_default(), price.unwrap_or_default())?;
    let sku = update.sku.unwrap_or(current.sku);
    let name = update.name.unwrap_or(current.name);
    let name_ar = update.name_ar.unwrap_or(current.name_ar);
    let name_ar = trim_optional(name_ar.as_deref());
    sqlx::query!(
        "UPDATE parts SET sku = $2, name = $3, name_ar = $4, search_text = $5, unit = $6,
             min_level = coalesce($7, min_level), cost = coalesce($8, cost),
             price = coalesce($9, price)
         WHERE id = $1",
        id,
        sku.trim(),
        name.trim(),
        name_ar,
        build_part_search_text(&sku, &name, name_ar),
        update.unit.unwrap_or(current.unit),
        update.min_level,
        cost,
        price,
    )
    .execute(connection)
    .await
    .map_err(convert_duplicate_sku_error)?;
    Ok(())
}

/// Restoring is refused if an active part has taken the SKU in the meantime.
pub async fn set_part_archived(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    is_archived: bool,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE parts SET archived_at = $3 WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
        is_archived.then_some(scope.now),
    )
    .execute(connection)
    .await;
    match result {
        Err(error) if violates_constraint(&error, SKU_INDEX) => {
            let message = format!("an active part has the sku of part {id}");
            Err(ApiError::conflict(StoreErrorCode::SkuInUse, message))
        }
        result => Ok(result.map(drop)?),
    }
}

fn check_amounts(scope: &WorkshopScope, cost: Decimal, price: Decimal) -> Result<(), FieldError> {
    let currency = &scope.workshop.currency;
    currency.check_decimal_places("cost", cost)?;
    currency.check_decimal_places("price", price)
}

fn convert_duplicate_sku_error(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, SKU_INDEX) {
        FieldError::new("sku", FieldErrorCode::AlreadyExists).into()
    } else {
        error.into()
    }
}
