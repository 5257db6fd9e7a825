use sqlx::PgConnection;
use uuid::Uuid;

use super::models::SearchResults;
use super::term::SearchTerm;
use super::{GROUP_SIZE, queries};

/// Searches the records of the customers that are linked to `user_id`, in every workshop, and the
/// single orders that an approval link opened.
pub async fn find_own_records(
    connection: &mut PgConnection,
    user_id: Uuid,
    term: &SearchTerm,
) -> sqlx::Result<SearchResults> {
    let vehicle_ids = sqlx::query_scalar!(
        "SELECT v.id FROM customers c
         JOIN vehicles v ON (v.workshop_id, v.customer_id) = (c.workshop_id, c.id)
         WHERE c.linked_user_id = $1 AND v.search_text LIKE $2
         ORDER BY v.created_at DESC LIMIT $3",
        user_id,
        term.pattern,
        i64::from(GROUP_SIZE),
    )
    .fetch_all(&mut *connection)
    .await?;
    let orders = sqlx::query!(
        r#"SELECT o.id, i.id AS "invoice_id?",
               (o.number = $3 OR v.search_text LIKE $2) IS TRUE AS "is_order_match!"
           FROM portal_work_orders p
           JOIN work_orders o ON o.id = p.work_order_id
           JOIN vehicles v ON v.id = o.vehicle_id
           LEFT JOIN invoices i ON (i.workshop_id, i.work_order_id) = (o.workshop_id, o.id)
           WHERE p.user_id = $1
               AND (o.number = $3 OR i.sequence_number = $4 OR v.search_text LIKE $2)
           ORDER BY (o.number = $3 OR i.sequence_number = $4) IS TRUE DESC, o.created_at DESC, o.id,
               i.sequence_number DESC
           LIMIT $5"#,
        user_id,
        term.pattern,
        term.order_number,
        term.invoice_number,
        i64::from(GROUP_SIZE),
    )
    .fetch_all(&mut *connection)
    .await?;
    let matching_orders = orders.iter().filter(|row| row.is_order_match);
    let order_ids: Vec<_> = matching_orders.map(|row| row.id).collect();
    let invoice_ids: Vec<_> = orders.iter().filter_map(|row| row.invoice_id).collect();
    Ok(SearchResults {
        vehicles: queries::load_vehicles(connection, &vehicle_ids).await?,
        work_orders: queries::load_work_orders(connection, &order_ids).await?,
        invoices: queries::load_invoices(connection, &invoice_ids).await?,
        ..SearchResults::default()
    })
}
