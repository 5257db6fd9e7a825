//! Announces a committed write to every server instance, for live updates.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

pub const CHANGE_CHANNEL: &str = "workshop_changes";

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct Change {
    pub workshop_id: Uuid,
    pub subject: ChangeSubject,
}

/// What changed, which decides who is told.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", content = "id", rename_all = "snake_case")]
pub enum ChangeSubject {
    /// The workshop's settings, checklist or service packages.
    Workshop,
    Membership(Uuid),
    /// A customer or one of their vehicles or appointments.
    Customer(Uuid),
    /// An order or one of its photos, inspection items, estimates, tasks or part requests.
    WorkOrder(Uuid),
    /// An invoice or payment of this work order.
    Billing(Uuid),
    /// Parts, stock, suppliers or supplier orders.
    Store,
    /// Supplier bills or payroll.
    Expenses,
    /// Many records at once, as after an import.
    Bulk,
}

/// PostgreSQL delivers the notification at commit. Send one per transaction: they serialize commits.
pub async fn publish_change(connection: &mut PgConnection, change: &Change) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, $2::jsonb::text)",
        CHANGE_CHANNEL,
        Json(change) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
