use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "part_unit", rename_all = "snake_case")]
pub enum PartUnit {
    Piece,
    Litre,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "stock_movement_kind", rename_all = "snake_case")]
pub enum StockMovementKind {
    Opening,
    Issue,
    Return,
    Receive,
    Adjust,
}
