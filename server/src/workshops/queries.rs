use jiff_sqlx::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::address::Address;
use super::details::WorkshopDetails;
use super::models::Workshop;
use crate::infra::secrets::generate_code;
use crate::money::Currency;
use crate::state::AppState;

pub const WORKSHOP_CODE_LENGTH: usize = 8;

pub struct StoredWorkshop {
    pub code: String,
    pub is_currency_locked: bool,
    pub details: WorkshopDetails,
}

pub async fn insert_workshop(
    connection: &mut PgConnection,
    details: &WorkshopDetails,
    now: Timestamp,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO workshops
             (id, code, name, currency, tax_name, tax_rate, time_zone, odometer_unit, locale, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        id,
        generate_code(WORKSHOP_CODE_LENGTH),
        details.name,
        details.currency,
        details.tax_name,
        details.tax_rate,
        details.time_zone,
        details.odometer_unit,
        details.locale,
        now,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

pub async fn update_details(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    details: &WorkshopDetails,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE workshops SET name = $2, country = $3, currency = $4, tax_name = $5, tax_rate = $6,
             time_zone = $7, odometer_unit = $8, locale = $9, phone = $10, tax_number = $11,
             commercial_registration = $12, building_number = $13, street = $14, district = $15,
             city = $16, postal_code = $17, logo_media_id = $18
         WHERE id = $1",
        workshop_id,
        details.name,
        details.country,
        details.currency,
        details.tax_name,
        details.tax_rate,
        details.time_zone,
        details.odometer_unit,
        details.locale,
        details.phone,
        details.tax_number,
        details.commercial_registration,
        details.address.building_number,
        details.address.street,
        details.address.district,
        details.address.city,
        details.address.postal_code,
        details.logo_media_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_code(connection: &mut PgConnection, workshop_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE workshops SET code = $2 WHERE id = $1",
        workshop_id,
        generate_code(WORKSHOP_CODE_LENGTH),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Serializes changes to a workshop's settings and team. Take it before any work order's lock.
pub async fn lock_workshop(connection: &mut PgConnection, workshop_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT id FROM workshops WHERE id = $1 FOR NO KEY UPDATE",
        workshop_id
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

/// Removes every member and disables the workshop's codes. Its records stay.
pub async fn mark_workshop_closed(
    connection: &mut PgConnection,
    workshop_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    lock_workshop(connection, workshop_id).await?;
    sqlx::query!(
        "WITH removed AS (UPDATE memberships SET status = 'removed' WHERE workshop_id = $1)
         UPDATE workshops SET closed_at = $2 WHERE id = $1",
        workshop_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_stored_workshop(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> sqlx::Result<StoredWorkshop> {
    let row = sqlx::query!("SELECT * FROM workshops WHERE id = $1", workshop_id)
        .fetch_one(connection)
        .await?;
    let details = WorkshopDetails {
        name: row.name,
        country: row.country,
        currency: row.currency,
        tax_name: row.tax_name,
        tax_rate: row.tax_rate,
        time_zone: row.time_zone,
        odometer_unit: row.odometer_unit,
        locale: row.locale,
        phone: row.phone,
        tax_number: row.tax_number,
        commercial_registration: row.commercial_registration,
        address: Address {
            building_number: row.building_number,
            street: row.street,
            district: row.district,
            city: row.city,
            postal_code: row.postal_code,
        },
        logo_media_id: row.logo_media_id,
    };
    Ok(StoredWorkshop {
        code: row.code,
        is_currency_locked: row.is_currency_locked,
        details,
    })
}

pub async fn load_workshop(
    connection: &mut PgConnection,
    state: &AppState,
    workshop_id: Uuid,
    includes_code: bool,
) -> sqlx::Result<Workshop> {
    let StoredWorkshop { code, details, .. } =
        load_stored_workshop(connection, workshop_id).await?;
    Ok(Workshop {
        id: workshop_id,
        name: details.name,
        code: includes_code.then_some(code),
        country: details.country,
        minor_units: Currency::new(&details.currency).minor_units,
        currency: details.currency,
        tax_name: details.tax_name,
        tax_rate: details.tax_rate.into(),
        tax_number: details.tax_number,
        commercial_registration: details.commercial_registration,
        time_zone: details.time_zone,
        odometer_unit: details.odometer_unit,
        locale: details.locale,
        phone: details.phone,
        address: details.address,
        logo: details
            .logo_media_id
            .map(|id| state.media_signer.sign_urls(id, state.get_current_time())),
    })
}
