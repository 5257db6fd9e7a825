//! A workshop as its customers see it.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::signing::MediaUrls;
use crate::workshops::enums::OdometerUnit;
use crate::workshops::scope::WorkshopScope;

#[derive(Clone, Serialize, ToSchema)]
pub struct PortalWorkshop {
    pub id: Uuid,
    pub name: String,
    pub phone: Option<String>,
    pub city: Option<String>,
    pub logo: Option<MediaUrls>,
    pub currency: String,
    pub minor_units: u32,
    pub tax_name: String,
    pub time_zone: String,
    pub odometer_unit: OdometerUnit,
}

pub async fn load_portal_workshop(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
) -> sqlx::Result<PortalWorkshop> {
    let workshop = &scope.workshop;
    let row = sqlx::query!(
        "SELECT phone, city, logo_media_id, odometer_unit FROM workshops WHERE id = $1",
        workshop.id,
    )
    .fetch_one(connection)
    .await?;
    Ok(PortalWorkshop {
        id: workshop.id,
        name: workshop.name.clone(),
        phone: row.phone,
        city: row.city,
        logo: row.logo_media_id.map(|id| scope.sign_media_urls(id)),
        currency: workshop.currency.code.clone(),
        minor_units: workshop.currency.minor_units,
        tax_name: workshop.tax_name.clone(),
        time_zone: workshop.calendar.get_time_zone_name().to_owned(),
        odometer_unit: row.odometer_unit,
    })
}
