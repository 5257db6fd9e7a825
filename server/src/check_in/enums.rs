use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "vehicle_view", rename_all = "snake_case")]
pub enum VehicleView {
    Top,
    Front,
    Rear,
    Left,
    Right,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "damage_type", rename_all = "snake_case")]
pub enum DamageType {
    Scratch,
    Dent,
    Crack,
    Missing,
}
