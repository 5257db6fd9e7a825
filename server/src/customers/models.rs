use jiff_sqlx::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::accounts::enums::Locale;
use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{validate_line, validate_name, validate_optional_email};
use crate::vehicles::models::{Vehicle, VehicleDetails};
use crate::workshops::address::{Address, AddressUpdate};

const MAX_PAYMENT_TERMS_DAYS: i32 = 365;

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
    #[validate(custom(function = "validate_line"))]
    pub tax_number: Option<String>,
    #[validate(nested)]
    pub address: Option<Address>,
    /// Only the owner may set a value other than 0.
    #[validate(range(min = 0, max = MAX_PAYMENT_TERMS_DAYS))]
    pub payment_terms_days: Option<i32>,
    /// The customer's first vehicle, created in the same transaction.
    #[validate(nested)]
    pub vehicle: Option<VehicleDetails>,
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
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_line"))]
    pub tax_number: Option<Option<String>>,
    #[validate(nested)]
    pub address: Option<AddressUpdate>,
    /// Only the owner may send this field.
    #[validate(range(min = 0, max = MAX_PAYMENT_TERMS_DAYS))]
    pub payment_terms_days: Option<i32>,
}

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    /// Part of a name, phone, email or plate.
    #[validate(custom(function = "validate_line"))]
    pub q: Option<String>,
    /// A whole phone number, in any format.
    #[validate(custom(function = "validate_line"))]
    pub phone: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Customer {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    pub locale: Locale,
    pub tax_number: Option<String>,
    pub address: Address,
    pub payment_terms_days: i32,
    pub created_at: Timestamp,
    pub last_visit_at: Option<Timestamp>,
    /// Whether a work order refers to the customer or one of their vehicles, which blocks deletion.
    pub has_orders: bool,
    pub vehicles: Vec<Vehicle>,
    pub linked_account: Option<CustomerAccount>,
    /// Other accounts that opened an approval link of this customer.
    pub unconfirmed_accounts: Vec<CustomerAccount>,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerAccount {
    pub user_id: Uuid,
    pub display_name: String,
    pub email: String,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerListItem {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub email: Option<String>,
    /// The normalized spellings of the name, phone and email, for searching offline.
    pub search_text: String,
    pub vehicles: Vec<Vehicle>,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerPage {
    pub items: Vec<CustomerListItem>,
    pub next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct CustomerLinkCode {
    pub code: String,
    pub expires_at: Timestamp,
}
