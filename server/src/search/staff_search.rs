use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use super::models::{PartMatch, SearchResults};
use super::term::SearchTerm;
use super::{GROUP_SIZE, queries};
use crate::http::staff::Member;
use crate::http::{ACCOUNTANT, RECEPTION, STOREKEEPER, TECHNICIAN};
use crate::workshops::scope::WorkshopScope;

const RECENT_ROW_COUNT: i64 = 2000;

/// Holds the arguments that the queries of one search share.
pub struct StaffSearch<'a> {
    pub connection: &'a mut PgConnection,
    pub scope: &'a WorkshopScope,
    pub term: SearchTerm,
}

impl StaffSearch<'_> {
    pub async fn find_results(mut self, member: &Member) -> sqlx::Result<SearchResults> {
        let mut results = SearchResults::default();
        if member.has_any_role(RECEPTION | ACCOUNTANT) {
            let vehicle_ids = self.find_newest_ids("vehicles").await?;
            let customer_ids = self.find_newest_ids("customers").await?;
            let order_ids = self.find_order_ids(&customer_ids, &vehicle_ids).await?;
            results.vehicles = queries::load_vehicles(self.connection, &vehicle_ids).await?;
            results.customers = queries::load_customers(self.connection, &customer_ids).await?;
            results.work_orders = queries::load_work_orders(self.connection, &order_ids).await?;
            results.is_partial = !self.term.is_indexable;
            if member.has_any_role(ACCOUNTANT) {
                let invoice_ids = self.find_invoice_ids(&order_ids).await?;
                results.invoices = queries::load_invoices(self.connection, &invoice_ids).await?;
            }
        } else if member.has_any_role(TECHNICIAN) {
            let order_ids = self.find_assigned_order_ids(member.id).await?;
            results.work_orders = queries::load_work_orders(self.connection, &order_ids).await?;
            results.is_partial = !self.term.is_indexable;
        }
        if member.has_any_role(STOREKEEPER) {
            results.parts = self.find_parts().await?;
        }
        Ok(results)
    }

    /// Scans the newest rows of `table`, which fills the group for a common term. Only otherwise
    /// does it use the trigram index, which is fast for a rare term and slow for a common one.
    async fn find_newest_ids(&mut self, table: &'static str) -> sqlx::Result<Vec<Uuid>> {
        let ids = self.select_ids(table, Some(RECENT_ROW_COUNT)).await?;
        if ids.len() == usize::from(GROUP_SIZE) || !self.term.is_indexable {
            return Ok(ids);
        }
        self.select_ids(table, None).await
    }

    async fn select_ids(
        &mut self,
        table: &'static str,
        recent_row_count: Option<i64>,
    ) -> sqlx::Result<Vec<Uuid>> {
        let mut query =
            QueryBuilder::new("SELECT id FROM (SELECT id, created_at, search_text FROM ");
        query
            .push(table)
            .push(" WHERE workshop_id = ")
            .push_bind(self.scope.workshop.id);
        match recent_row_count {
            Some(row_count) => query
                .push(" ORDER BY created_at DESC, id DESC LIMIT ")
                .push(row_count),
            // OFFSET 0 keeps the planner from scanning the whole created_at index for few matches.
            None => query
                .push(" AND search_text LIKE ")
                .push_bind(&self.term.pattern)
                .push(" OFFSET 0"),
        };
        query
            .push(") candidates WHERE search_text LIKE ")
            .push_bind(&self.term.pattern);
        query
            .push(" ORDER BY created_at DESC, id DESC LIMIT ")
            .push(GROUP_SIZE);
        query
            .build_query_scalar()
            .fetch_all(&mut *self.connection)
            .await
    }

    /// Returns the order with the term's number, then matching open orders, then the latest orders
    /// of the customers and vehicles that were found.
    async fn find_order_ids(
        &mut self,
        customer_ids: &[Uuid],
        vehicle_ids: &[Uuid],
    ) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            r#"SELECT id AS "id!" FROM (
                   SELECT id, number, closed_at FROM work_orders
                   WHERE workshop_id = $1 AND number = $2
                   UNION
                   SELECT id, number, closed_at FROM work_orders o
                   WHERE workshop_id = $1 AND closed_at IS NULL AND (
                       (SELECT search_text FROM vehicles WHERE id = o.vehicle_id) LIKE $3
                       OR (SELECT contact_search_text FROM customers WHERE id = o.customer_id) LIKE $3)
                   UNION
                   SELECT o.* FROM customers c, LATERAL (
                       SELECT id, number, closed_at FROM work_orders
                       WHERE workshop_id = $1 AND customer_id = c.id ORDER BY number DESC LIMIT $6) o
                   WHERE c.id = ANY ($4) AND c.contact_search_text LIKE $3
                   UNION
                   SELECT o.* FROM unnest($5::uuid[]) v (id), LATERAL (
                       SELECT id, number, closed_at FROM work_orders
                       WHERE workshop_id = $1 AND vehicle_id = v.id ORDER BY number DESC LIMIT $6) o
               ) matches
               ORDER BY number = $2 DESC, closed_at IS NULL DESC, number DESC LIMIT $6"#,
            self.scope.workshop.id,
            self.term.order_number,
            self.term.pattern,
            customer_ids,
            vehicle_ids,
            i64::from(GROUP_SIZE),
        )
        .fetch_all(&mut *self.connection)
        .await
    }

    /// Compares vehicles and order numbers only: a match by phone would reveal the phone.
    async fn find_assigned_order_ids(&mut self, technician_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
        let vehicle_ids = self.find_newest_ids("vehicles").await?;
        sqlx::query_scalar!(
            "SELECT id FROM work_orders o
             WHERE workshop_id = $1
                 AND (number = $2 OR vehicle_id = ANY ($4) OR closed_at IS NULL)
                 AND (number = $2 OR (SELECT search_text FROM vehicles WHERE id = o.vehicle_id) LIKE $3)
                 AND (technician_id = $5 OR $5 IN (
                     SELECT technician_id FROM tasks WHERE workshop_id = $1 AND work_order_id = o.id))
             ORDER BY number = $2 DESC, closed_at IS NULL DESC, number DESC LIMIT $6",
            self.scope.workshop.id,
            self.term.order_number,
            self.term.pattern,
            &vehicle_ids,
            technician_id,
            i64::from(GROUP_SIZE),
        )
        .fetch_all(&mut *self.connection)
        .await
    }

    /// Returns the document with the term's number, then those of the orders that were found.
    async fn find_invoice_ids(&mut self, order_ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM invoices
             WHERE workshop_id = $1 AND (sequence_number = $2 OR work_order_id = ANY ($3))
             ORDER BY sequence_number = $2 DESC, -sequence_number LIMIT $4",
            self.scope.workshop.id,
            self.term.invoice_number,
            order_ids,
            i64::from(GROUP_SIZE),
        )
        .fetch_all(&mut *self.connection)
        .await
    }

    async fn find_parts(&mut self) -> sqlx::Result<Vec<PartMatch>> {
        sqlx::query!(
            "SELECT id, sku, name, name_ar, on_hand FROM parts
             WHERE workshop_id = $1 AND archived_at IS NULL AND search_text LIKE $2
             ORDER BY name, id LIMIT $3",
            self.scope.workshop.id,
            self.term.pattern,
            i64::from(GROUP_SIZE),
        )
        .map(|row| PartMatch {
            id: row.id,
            sku: row.sku,
            name: row.name,
            name_ar: row.name_ar,
            on_hand: row.on_hand.into(),
        })
        .fetch_all(&mut *self.connection)
        .await
    }
}
