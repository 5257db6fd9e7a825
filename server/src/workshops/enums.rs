use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "odometer_unit", rename_all = "snake_case")]
pub enum OdometerUnit {
    Km,
    Mi,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "counter_kind", rename_all = "snake_case")]
pub enum CounterKind {
    WorkOrder,
    Invoice,
    Receipt,
    SupplierOrder,
}
