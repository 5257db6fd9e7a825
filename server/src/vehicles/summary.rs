use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A vehicle as other records show it. Queries select it with `build_vehicle_summary(v)`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "vehicle_summary")]
pub struct VehicleSummary {
    pub id: Uuid,
    pub plate: Option<String>,
    pub vin: Option<String>,
    pub make: String,
    pub model: String,
    pub year: Option<i16>,
    pub colour: Option<String>,
}
