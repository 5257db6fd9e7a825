use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{NewSupplier, Supplier, SupplierFilter, SupplierPage, SupplierUpdate};
use crate::http::{ApiError, ApiResult, OrNotFound, PageQuery};
use crate::parts::errors::StoreErrorCode;
use crate::text::{
    build_search_pattern, build_search_text, list_phone_spellings, normalize_phone, trim_optional,
};
use crate::workshops::scope::WorkshopScope;

/// Lists suppliers by name.
pub async fn list_suppliers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    filter: &SupplierFilter,
    page: &PageQuery,
) -> ApiResult<SupplierPage> {
    let mut items = select_suppliers(connection, scope, None, filter, page).await?;
    let next_cursor = page.truncate_rows(&mut items, |row| (row.name.clone(), row.id));
    Ok(SupplierPage { items, next_cursor })
}

pub async fn load_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<Supplier> {
    let (filter, page) = (SupplierFilter::default(), PageQuery::default());
    let mut suppliers = select_suppliers(connection, scope, Some(id), &filter, &page).await?;
    suppliers.pop().or_not_found("supplier")
}

/// Selects the supplier `id`, or else a page of `filter`.
async fn select_suppliers(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Option<Uuid>,
    filter: &SupplierFilter,
    page: &PageQuery,
) -> ApiResult<Vec<Supplier>> {
    let (after_name, after_id) = page.decode_cursor::<(String, Uuid)>()?.unzip();
    Ok(sqlx::query_as!(
        Supplier,
        r#"SELECT s.id, s.name, s.phone, s.archived_at IS NOT NULL AS "is_archived!",
               coalesce(o.count, 0) AS "open_order_count!"
           FROM suppliers s
           LEFT JOIN (SELECT supplier_id, count(*) FROM supplier_orders
                      WHERE workshop_id = $1 AND status = 'ordered' GROUP BY supplier_id) o
               ON o.supplier_id = s.id
           WHERE s.workshop_id = $1
               AND CASE WHEN $2::uuid IS NULL THEN (s.archived_at IS NOT NULL) = $3 ELSE s.id = $2 END
               AND ($4::text IS NULL OR s.search_text LIKE $4)
               AND ($5::text IS NULL OR (s.name, s.id) > ($5, $6))
           ORDER BY s.name, s.id LIMIT $7"#,
        scope.workshop.id,
        id,
        filter.archived,
        build_search_pattern(filter.q.as_deref()),
        after_name,
        after_id,
        page.get_fetch_limit(),
    )
    .fetch_all(connection)
    .await?)
}

/// Gives 404 if the supplier is not in the workshop, and 409 if it is archived.
pub async fn require_active_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    if load_supplier(connection, scope, id).await?.is_archived {
        let message = format!("supplier {id} is archived");
        let code = StoreErrorCode::SupplierArchived;
        return Err(ApiError::conflict(code, message));
    }
    Ok(())
}

pub async fn insert_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    supplier: &NewSupplier,
) -> ApiResult<Uuid> {
    let id = Uuid::now_v7();
    save_supplier(connection, scope, id, supplier).await?;
    Ok(id)
}

pub async fn update_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: SupplierUpdate,
) -> ApiResult<()> {
    let current = sqlx::query!(
        "SELECT name, phone FROM suppliers WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("supplier")?;
    let supplier = NewSupplier {
        name: update.name.unwrap_or(current.name),
        phone: update.phone.unwrap_or(current.phone),
    };
    save_supplier(connection, scope, id, &supplier).await
}

pub async fn set_supplier_archived(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    is_archived: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE suppliers SET archived_at = $3 WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
        is_archived.then_some(scope.now),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn save_supplier(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    supplier: &NewSupplier,
) -> ApiResult<()> {
    let phone = trim_optional(supplier.phone.as_deref())
        .map(|phone| normalize_phone(phone, scope.workshop.country.as_deref()));
    let phone_spellings = phone.iter().flat_map(|phone| list_phone_spellings(phone));
    let search_text = build_search_text(phone_spellings.chain([supplier.name.clone()]));
    sqlx::query!(
        "INSERT INTO suppliers (id, workshop_id, name, phone, search_text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (workshop_id, id) DO UPDATE SET name = $3, phone = $4, search_text = $5",
        id,
        scope.workshop.id,
        supplier.name.trim(),
        phone,
        search_text,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
