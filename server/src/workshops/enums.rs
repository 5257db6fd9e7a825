use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::money::group_digits;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "odometer_unit", rename_all = "snake_case")]
pub enum OdometerUnit {
    Km,
    Mi,
}

impl OdometerUnit {
    /// Returns `reading` with its unit, such as `84,200 km`.
    pub fn format_reading(self, reading: i32) -> String {
        let unit = match self {
            Self::Km => "km",
            Self::Mi => "mi",
        };
        format!("{} {unit}", group_digits(&reading.to_string()))
    }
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
