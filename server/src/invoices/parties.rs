//! The seller and the buyer of a document, and the details that a Saudi document requires of them.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::InvoiceErrorCode;
use crate::accounts::enums::Locale;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::workshops::address::Address;
use crate::workshops::enums::OdometerUnit;
use crate::workshops::queries::load_stored_workshop;
use crate::workshops::scope::WorkshopScope;

#[derive(Clone, Serialize, Deserialize)]
pub struct Party {
    pub name: String,
    pub phone: Option<String>,
    pub tax_number: Option<String>,
    pub commercial_registration: Option<String>,
    pub address: Address,
}

pub struct Seller {
    pub party: Party,
    pub logo_media_id: Option<Uuid>,
    pub odometer_unit: OdometerUnit,
}

pub struct Buyer {
    pub party: Party,
    pub locale: Locale,
    pub payment_terms_days: i32,
}

impl Party {
    /// Returns the address on one line, or `None` when it is empty.
    pub fn format_address(&self) -> Option<String> {
        let join_present = |values: &[&Option<String>], separator: &str| {
            let present: Vec<&str> = values.iter().filter_map(|value| value.as_deref()).collect();
            (!present.is_empty()).then(|| present.join(separator))
        };
        let address = &self.address;
        let street = join_present(&[&address.building_number, &address.street], " ");
        let city = join_present(&[&address.city, &address.postal_code], " ");
        join_present(&[&street, &address.district, &city], " · ")
    }

    /// Returns the request paths of the tax details that are absent, such as `address.street`.
    pub fn list_missing_tax_fields(&self) -> Vec<&'static str> {
        let fields = [
            ("tax_number", &self.tax_number),
            ("address.building_number", &self.address.building_number),
            ("address.street", &self.address.street),
            ("address.district", &self.address.district),
            ("address.city", &self.address.city),
            ("address.postal_code", &self.address.postal_code),
        ];
        let missing = fields.into_iter().filter(|(_, value)| value.is_none());
        missing.map(|(field, _)| field).collect()
    }
}

pub async fn load_seller(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<Seller> {
    let details = load_stored_workshop(connection, scope.workshop.id)
        .await?
        .details;
    Ok(Seller {
        party: Party {
            name: details.name,
            phone: details.phone,
            tax_number: details.tax_number,
            commercial_registration: details.commercial_registration,
            address: details.address,
        },
        logo_media_id: details.logo_media_id,
        odometer_unit: details.odometer_unit,
    })
}

pub async fn load_buyer(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    customer_id: Uuid,
) -> ApiResult<Buyer> {
    let row = sqlx::query!(
        "SELECT name, phone, tax_number, building_number, street, district, city, postal_code,
             locale, payment_terms_days
         FROM customers WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        customer_id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("customer")?;
    Ok(Buyer {
        party: Party {
            name: row.name,
            phone: row.phone,
            tax_number: row.tax_number,
            commercial_registration: None,
            address: Address {
                building_number: row.building_number,
                street: row.street,
                district: row.district,
                city: row.city,
                postal_code: row.postal_code,
            },
        },
        locale: row.locale,
        payment_terms_days: row.payment_terms_days,
    })
}

/// The seller needs a VAT number and an address. A buyer with a VAT number needs an address.
pub fn require_saudi_details(seller: &Party, buyer: &Party) -> ApiResult<()> {
    require_tax_fields(seller, InvoiceErrorCode::TaxProfileIncomplete)?;
    if buyer.tax_number.is_some() {
        require_tax_fields(buyer, InvoiceErrorCode::BuyerAddressIncomplete)?;
    }
    Ok(())
}

/// Names the missing fields in `field_errors` and, joined by commas, in `params.missing_fields`.
fn require_tax_fields(party: &Party, code: InvoiceErrorCode) -> ApiResult<()> {
    let fields = party.list_missing_tax_fields();
    if fields.is_empty() {
        return Ok(());
    }
    let joined_fields = fields.join(",");
    let mut error = ApiError::conflict(code, format!("Saudi invoice requires {joined_fields}"))
        .with_param("missing_fields", joined_fields);
    if let ApiError::Refusal(_, body) = &mut error {
        let build_error = |field| FieldError::new(field, FieldErrorCode::Required);
        body.field_errors = fields.into_iter().map(build_error).collect();
    }
    Err(error)
}
