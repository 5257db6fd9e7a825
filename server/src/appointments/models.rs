use jiff_sqlx::{Date, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::enums::AppointmentStatus;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_date, validate_note, validate_timestamp};
use crate::vehicles::summary::VehicleSummary;

#[derive(Deserialize, Validate, ToSchema)]
pub struct AppointmentDetails {
    pub customer_id: Uuid,
    /// One of the customer's vehicles.
    pub vehicle_id: Option<Uuid>,
    #[validate(custom(function = "validate_timestamp"))]
    pub starts_at: Timestamp,
    #[validate(custom(function = "validate_note"))]
    pub note: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AppointmentUpdate {
    pub customer_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub vehicle_id: Option<Option<Uuid>>,
    #[validate(custom(function = "validate_timestamp"))]
    pub starts_at: Option<Timestamp>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_note"))]
    pub note: Option<Option<String>>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AppointmentFilter {
    /// One day in the workshop's time zone. The default is every day from today on.
    #[validate(custom(function = "validate_date"))]
    pub date: Option<Date>,
    /// The default is every status except `cancelled`.
    pub status: Option<AppointmentStatus>,
    pub customer_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AppointmentDayRange {
    #[validate(custom(function = "validate_date"))]
    pub from: Date,
    /// The last day, inclusive.
    #[validate(custom(function = "validate_date"))]
    pub to: Date,
}

#[derive(Serialize, ToSchema)]
pub struct Appointment {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub customer_phone: Option<String>,
    pub vehicle_id: Option<Uuid>,
    pub vehicle: Option<VehicleSummary>,
    pub starts_at: Timestamp,
    pub note: Option<String>,
    pub status: AppointmentStatus,
}

#[derive(Serialize, ToSchema)]
pub struct AppointmentPage {
    pub items: Vec<Appointment>,
    pub next_cursor: Option<String>,
    pub total_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct AppointmentDay {
    pub date: Date,
    /// The number of appointments that are not cancelled.
    pub appointment_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct AppointmentDayList {
    pub items: Vec<AppointmentDay>,
}
