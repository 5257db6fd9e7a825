use sqlx::PgConnection;
use uuid::Uuid;

use super::address::Address;
use super::countries::CountryPreset;
use super::models::{NewWorkshop, Workshop};
use crate::http::SignedIn;
use crate::infra::secrets::generate_code;
use crate::money::Currency;
use crate::state::AppState;

pub const WORKSHOP_CODE_LENGTH: usize = 8;

pub async fn insert_workshop(
    connection: &mut PgConnection,
    user: &SignedIn,
    workshop: &NewWorkshop,
    preset: &CountryPreset,
) -> sqlx::Result<Uuid> {
    let address = workshop
        .address
        .clone()
        .unwrap_or_default()
        .normalize_fields();
    sqlx::query_scalar!(
        "INSERT INTO workshops (id, name, code, country, currency, tax_name, tax_rate, time_zone,
             odometer_unit, tax_number, commercial_registration, building_number, street, district,
             city, postal_code, created_at, locale)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17,
             (SELECT locale FROM users WHERE id = $18))
         RETURNING id",
        Uuid::now_v7(),
        workshop.name.trim(),
        generate_code(WORKSHOP_CODE_LENGTH),
        workshop.country,
        workshop.currency.as_ref().unwrap_or(&preset.currency),
        workshop.tax_name.as_ref().unwrap_or(&preset.tax_name),
        workshop.tax_rate.unwrap_or(preset.tax_rate),
        workshop.time_zone.as_ref().unwrap_or(&preset.time_zone),
        preset.odometer_unit,
        workshop.tax_number,
        workshop.commercial_registration,
        address.building_number,
        address.street,
        address.district,
        address.city,
        address.postal_code,
        user.now,
        user.user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn load_workshop(
    connection: &mut PgConnection,
    state: &AppState,
    workshop_id: Uuid,
    includes_code: bool,
) -> sqlx::Result<Workshop> {
    let row = sqlx::query!("SELECT * FROM workshops WHERE id = $1", workshop_id)
        .fetch_one(connection)
        .await?;
    Ok(Workshop {
        id: row.id,
        name: row.name,
        code: includes_code.then_some(row.code),
        country: row.country,
        minor_units: Currency::new(&row.currency).minor_units,
        currency: row.currency,
        tax_name: row.tax_name,
        tax_rate: row.tax_rate.into(),
        tax_number: row.tax_number,
        commercial_registration: row.commercial_registration,
        time_zone: row.time_zone,
        odometer_unit: row.odometer_unit,
        locale: row.locale,
        phone: row.phone,
        address: Address {
            building_number: row.building_number,
            street: row.street,
            district: row.district,
            city: row.city,
            postal_code: row.postal_code,
        },
        logo: row
            .logo_media_id
            .map(|id| state.media_signer.sign_urls(id, state.get_current_time())),
    })
}
