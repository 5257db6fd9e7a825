//! Finds the customers and vehicles behind a search of orders or invoices.
//!
//! For a rare term, a list looks its rows up by these ids. For a common term there are too many, so
//! the functions return `None`; the list then tests its newest rows, and soon has a full page.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::workshops::scope::WorkshopScope;

const MAX_MATCH_COUNT: usize = 1000;

/// The customer fields that a pattern is compared with.
#[derive(Clone, Copy, PartialEq)]
pub enum CustomerFields {
    Contact,
    ContactAndVehicles,
}

pub async fn find_matching_customer_ids(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    pattern: &str,
    fields: CustomerFields,
) -> sqlx::Result<Option<Vec<Uuid>>> {
    let rows = sqlx::query!(
        r#"SELECT id, contact_search_text LIKE $2 AS "is_contact_match!" FROM customers
           WHERE workshop_id = $1 AND search_text LIKE $2 LIMIT $3"#,
        scope.workshop.id,
        pattern,
        MAX_MATCH_COUNT as i64,
    )
    .fetch_all(connection)
    .await?;
    let ids = rows
        .iter()
        .filter(|row| row.is_contact_match || fields == CustomerFields::ContactAndVehicles)
        .map(|row| row.id);
    Ok((rows.len() < MAX_MATCH_COUNT).then(|| ids.collect()))
}

pub async fn find_matching_vehicle_ids(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    pattern: &str,
) -> sqlx::Result<Option<Vec<Uuid>>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM vehicles WHERE workshop_id = $1 AND search_text LIKE $2 LIMIT $3",
        scope.workshop.id,
        pattern,
        MAX_MATCH_COUNT as i64,
    )
    .fetch_all(connection)
    .await?;
    Ok((ids.len() < MAX_MATCH_COUNT).then_some(ids))
}
