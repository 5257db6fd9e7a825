//! A workshop as its customers see it.

use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::{ApiResult, OrNotFound, SignedIn};
use crate::media::signing::MediaUrls;
use crate::workshops::enums::OdometerUnit;
use crate::workshops::scope::{WorkshopScope, load_workshop_context};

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

/// The signed-in customer and the workshops that they are linked to.
pub struct PortalAccount {
    pub user_id: Uuid,
    pub now: Timestamp,
    pub workshops: Vec<LinkedWorkshop>,
}

pub struct LinkedWorkshop {
    pub scope: WorkshopScope,
    pub details: PortalWorkshop,
    /// False when the account only holds single orders, from approval links.
    pub is_confirmed: bool,
}

impl PortalAccount {
    pub async fn load(connection: &mut PgConnection, user: &SignedIn) -> ApiResult<Self> {
        let rows = sqlx::query!(
            r#"SELECT workshop_id AS "id!", bool_or(is_confirmed) AS "is_confirmed!"
               FROM (SELECT workshop_id, true AS is_confirmed FROM customers WHERE linked_user_id = $1
                   UNION ALL SELECT workshop_id, false FROM work_order_access WHERE user_id = $1) links
               GROUP BY workshop_id ORDER BY workshop_id"#,
            user.user_id,
        )
        .fetch_all(&mut *connection)
        .await?;
        let mut workshops = Vec::new();
        for row in rows {
            let workshop = load_workshop_context(connection, row.id).await?;
            let scope = WorkshopScope::new(&user.state, workshop, Some(user.user_id));
            let details = load_portal_workshop(connection, &scope).await?;
            workshops.push(LinkedWorkshop {
                scope,
                details,
                is_confirmed: row.is_confirmed,
            });
        }
        Ok(Self {
            user_id: user.user_id,
            now: user.now,
            workshops,
        })
    }

    pub fn get_workshop(&self, id: Uuid) -> ApiResult<&LinkedWorkshop> {
        let workshop = self
            .workshops
            .iter()
            .find(|workshop| workshop.details.id == id);
        workshop.or_not_found("workshop")
    }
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
