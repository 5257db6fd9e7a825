use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::CounterKind;

/// Takes the next number of a series, and holds the counter's lock until the transaction ends.
pub async fn allocate_number(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    kind: CounterKind,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        "INSERT INTO counters (workshop_id, kind, value) VALUES ($1, $2, 1)
         ON CONFLICT (workshop_id, kind) DO UPDATE SET value = counters.value + 1
         RETURNING value",
        workshop_id,
        kind,
    )
    .fetch_one(connection)
    .await
}
