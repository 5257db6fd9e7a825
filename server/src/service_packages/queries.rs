use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    ServicePackage, ServicePackageInput, ServicePackageLine, ServicePackageUpdate,
};
use crate::estimates::lines::{LineColumns, check_lines};
use crate::estimates::models::NewEstimateLine;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::text::trim_optional;
use crate::workshops::scope::WorkshopScope;

/// Returns the packages with `ids`, or all of them, oldest first.
pub async fn list_packages(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<ServicePackage>> {
    let rows = sqlx::query!(
        r#"SELECT s.id, s.name, s.name_ar, l.kind, l.description, l.description_ar, l.qty,
               l.unit_price, l.taxable, p.id AS "part_id?", p.on_hand AS "part_on_hand?"
           FROM service_packages s
           JOIN service_package_lines l ON (l.workshop_id, l.service_package_id) = (s.workshop_id, s.id)
           LEFT JOIN parts p ON p.id = l.part_id AND p.archived_at IS NULL
           WHERE s.workshop_id = $1 AND ($2::uuid[] IS NULL OR s.id = ANY($2))
           ORDER BY s.created_at, s.id, l.position"#,
        scope.workshop.id,
        ids,
    )
    .fetch_all(connection)
    .await?;

    let mut packages: Vec<ServicePackage> = Vec::new();
    for row in rows {
        let line = ServicePackageLine {
            kind: row.kind,
            description: row.description,
            description_ar: row.description_ar,
            qty: row.qty.into(),
            unit_price: scope.to_money(row.unit_price),
            taxable: row.taxable,
            part_id: row.part_id,
            part_on_hand: row.part_on_hand.map(Into::into),
        };
        match packages.last_mut() {
            Some(package) if package.id == row.id => package.lines.push(line),
            _ => packages.push(ServicePackage {
                id: row.id,
                name: row.name,
                name_ar: row.name_ar,
                lines: vec![line],
            }),
        }
    }
    Ok(packages)
}

pub async fn load_package(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<ServicePackage> {
    let mut packages = list_packages(connection, scope, Some(&[id])).await?;
    packages.pop().or_not_found("service package")
}

/// Returns the lines of the packages with `ids` as estimate lines.
pub async fn collect_package_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    ids: &[Uuid],
) -> ApiResult<Vec<NewEstimateLine>> {
    if ids.is_empty() {
        return Err(FieldError::new("service_package_ids", FieldErrorCode::Required).into());
    }
    let packages = list_packages(connection, scope, Some(ids)).await?;
    if !ids
        .iter()
        .all(|id| packages.iter().any(|package| package.id == *id))
    {
        return Err(ApiError::not_found("service package"));
    }
    let lines = packages.iter().flat_map(|package| &package.lines);
    Ok(lines.map(NewEstimateLine::from).collect())
}

pub async fn insert_package(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    package: &ServicePackageInput,
) -> ApiResult<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO service_packages (id, workshop_id, name, name_ar, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        id,
        scope.workshop.id,
        package.name.trim(),
        trim_optional(package.name_ar.as_deref()),
        scope.now,
    )
    .execute(&mut *connection)
    .await?;
    insert_package_lines(connection, scope, id, &package.lines).await?;
    Ok(id)
}

pub async fn update_package(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: &ServicePackageUpdate,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE service_packages
         SET name = coalesce($3, name), name_ar = CASE WHEN $4 THEN $5 ELSE name_ar END
         WHERE workshop_id = $1 AND id = $2 RETURNING id",
        scope.workshop.id,
        id,
        update.name.as_deref().map(str::trim),
        update.name_ar.is_some(),
        trim_optional(update.name_ar.as_ref().and_then(Option::as_deref)),
    )
    .fetch_optional(&mut *connection)
    .await?
    .or_not_found("service package")?;
    let Some(lines) = &update.lines else {
        return Ok(());
    };
    sqlx::query!(
        "DELETE FROM service_package_lines WHERE workshop_id = $1 AND service_package_id = $2",
        scope.workshop.id,
        id,
    )
    .execute(&mut *connection)
    .await?;
    insert_package_lines(connection, scope, id, lines).await
}

pub async fn delete_package(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM service_packages WHERE workshop_id = $1 AND id = $2 RETURNING id",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("service package")?;
    Ok(())
}

async fn insert_package_lines(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    package_id: Uuid,
    lines: &[NewEstimateLine],
) -> ApiResult<()> {
    if lines.iter().any(|line| line.inspection_item_id.is_some()) {
        return Err(ApiError::not_found("inspection item"));
    }
    check_lines(connection, scope, lines).await?;
    let columns = LineColumns::new(lines);
    sqlx::query!(
        "INSERT INTO service_package_lines (workshop_id, service_package_id, kind, part_id,
             description, description_ar, qty, unit_price, taxable, position)
         SELECT $1, $2, * FROM unnest($3::line_kind[], $4::uuid[], $5::text[], $6::text[],
             $7::numeric[], $8::numeric[], $9::boolean[]) WITH ORDINALITY",
        scope.workshop.id,
        package_id,
        &columns.kinds as _,
        &columns.part_ids as _,
        &columns.descriptions,
        &columns.arabic_descriptions as _,
        &columns.quantities,
        &columns.unit_prices,
        &columns.taxable_flags,
    )
    .execute(connection)
    .await?;
    Ok(())
}
