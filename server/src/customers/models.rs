use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::accounts::enums::Locale;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name, validate_optional_email};

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewCustomer {
    /// A client-chosen id. Repeating it returns the stored customer.
    pub id: Option<Uuid>,
    #[validate(custom(function = "validate_name"))]
    pub name: String,
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<String>,
    #[validate(custom(function = "validate_optional_email"))]
    pub email: Option<String>,
    /// The language of messages to the customer. The default is the workshop's.
    pub locale: Option<Locale>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct CustomerUpdate {
    #[validate(custom(function = "validate_name"))]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_optional_email"))]
    pub email: Option<Option<String>>,
    pub locale: Option<Locale>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    /// Part of a name, phone, email or plate.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Customer {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub locale: Locale,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerPage {
    pub items: Vec<Customer>,
    pub next_cursor: Option<String>,
}
