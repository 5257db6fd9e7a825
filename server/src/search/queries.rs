//! Loads result rows by id, in the order of `ids`. The caller has checked access to each.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CustomerMatch, InvoiceMatch, VehicleMatch, WorkOrderMatch};
use crate::money::Currency;

pub async fn load_work_orders(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<WorkOrderMatch>> {
    sqlx::query!(
        r#"SELECT o.id, o.number, o.stage, o.created_at, w.time_zone,
               build_vehicle_summary(v) AS "vehicle!"
           FROM work_orders o
           JOIN vehicles v ON v.id = o.vehicle_id
           JOIN workshops w ON w.id = o.workshop_id
           WHERE o.id = ANY ($1) ORDER BY array_position($1, o.id)"#,
        ids,
    )
    .map(|row| WorkOrderMatch {
        id: row.id,
        number: row.number,
        stage: row.stage,
        vehicle: row.vehicle,
        created_at: row.created_at,
        time_zone: row.time_zone,
    })
    .fetch_all(connection)
    .await
}

pub async fn load_vehicles(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<VehicleMatch>> {
    sqlx::query!(
        r#"SELECT c.name, build_vehicle_summary(v) AS "vehicle!"
           FROM vehicles v JOIN customers c ON c.id = v.customer_id
           WHERE v.id = ANY ($1) ORDER BY array_position($1, v.id)"#,
        ids,
    )
    .map(|row| VehicleMatch {
        vehicle: row.vehicle,
        customer_name: row.name,
    })
    .fetch_all(connection)
    .await
}

pub async fn load_customers(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<CustomerMatch>> {
    sqlx::query_as!(
        CustomerMatch,
        "SELECT id, name, phone FROM customers WHERE id = ANY ($1) ORDER BY array_position($1, id)",
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_invoices(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<InvoiceMatch>> {
    sqlx::query!(
        "SELECT i.id, i.kind, i.number, i.issued_at, i.total, c.name, w.currency, w.time_zone
         FROM invoices i
         JOIN customers c ON c.id = i.customer_id
         JOIN workshops w ON w.id = i.workshop_id
         WHERE i.id = ANY ($1) ORDER BY array_position($1, i.id)",
        ids,
    )
    .map(|row| {
        let currency = Currency::new(&row.currency);
        InvoiceMatch {
            id: row.id,
            kind: row.kind,
            number: row.number,
            customer_name: row.name,
            issued_at: row.issued_at,
            total: currency.to_money(row.total),
            currency: currency.code,
            minor_units: currency.minor_units,
            time_zone: row.time_zone,
        }
    })
    .fetch_all(connection)
    .await
}
