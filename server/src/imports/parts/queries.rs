use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::plan::PlannedPart;
use crate::infra::database::collect_column;
use crate::parts::stock::record_opening_stock;
use crate::workshops::scope::WorkshopScope;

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

pub async fn insert_parts(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    parts: &[PlannedPart],
) -> sqlx::Result<()> {
    let ids = collect_column(parts, |_| Uuid::now_v7());
    sqlx::query!(
        "INSERT INTO parts (workshop_id, created_at, id, sku, name, name_ar, unit, on_hand,
             min_level, cost, price, search_text)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[],
             $7::part_unit[], $8::numeric[], $9::numeric[], $10::numeric[], $11::numeric[],
             $12::text[])",
        scope.workshop.id,
        scope.now,
        &ids,
        collect_column(parts, |part| &part.sku) as _,
        collect_column(parts, |part| &part.name) as _,
        collect_column(parts, |part| &part.name_ar) as _,
        collect_column(parts, |part| part.unit) as _,
        &collect_column(parts, |part| part.on_hand),
        &collect_column(parts, |part| part.min_level),
        &collect_column(parts, |part| part.cost),
        &collect_column(parts, |part| part.price),
        collect_column(parts, |part| &part.search_text) as _,
    )
    .execute(&mut *connection)
    .await?;
    record_opening_stock(connection, scope, &ids).await
}
