//! The workshop, actor and time that every feature function works within.

use jiff_sqlx::{Date, Timestamp};
use rust_decimal::Decimal;
use sqlx::PgConnection;
use uuid::Uuid;

use super::calendar::{Calendar, TimeRange};
use super::countries::SAUDI_ARABIA;
use crate::accounts::enums::Locale;
use crate::http::{ApiError, ApiResult};
use crate::infra::changes::{Change, ChangeSubject};
use crate::media::signing::{MediaSigner, MediaUrls};
use crate::money::{Currency, Money};
use crate::state::AppState;

#[derive(Clone)]
pub struct WorkshopContext {
    pub id: Uuid,
    pub name: String,
    pub country: Option<String>,
    pub currency: Currency,
    pub is_currency_locked: bool,
    pub tax_name: String,
    pub tax_rate: Decimal,
    pub calendar: Calendar,
    /// The language of a new customer's messages, unless staff choose another.
    pub locale: Locale,
}

pub struct WorkshopScope {
    pub workshop: WorkshopContext,
    /// `None` for a customer who uses an approval link without an account.
    pub actor_user_id: Option<Uuid>,
    pub now: Timestamp,
    media_signer: MediaSigner,
}

impl WorkshopContext {
    pub fn is_saudi(&self) -> bool {
        self.country.as_deref() == Some(SAUDI_ARABIA)
    }
}

impl WorkshopScope {
    pub fn new(state: &AppState, workshop: WorkshopContext, actor_user_id: Option<Uuid>) -> Self {
        let media_signer = state.media_signer.clone();
        Self {
            workshop,
            actor_user_id,
            now: state.get_current_time(),
            media_signer,
        }
    }

    pub fn get_today(&self) -> Date {
        self.workshop.calendar.get_date(self.now)
    }

    pub fn get_today_range(&self) -> ApiResult<TimeRange> {
        self.workshop
            .calendar
            .get_range(self.get_today(), self.get_today())
    }

    /// Returns the time of a write that was queued offline, which is never in the future.
    pub fn clamp_occurred_at(&self, occurred_at: Option<Timestamp>) -> Timestamp {
        occurred_at.map_or(self.now, |time| time.min(self.now))
    }

    pub fn to_money(&self, amount: Decimal) -> Money {
        self.workshop.currency.to_money(amount)
    }

    pub fn sign_media_urls(&self, media_id: Uuid) -> MediaUrls {
        self.media_signer.sign_urls(media_id, self.now)
    }

    pub fn build_change(&self, subject: ChangeSubject) -> Change {
        Change {
            workshop_id: self.workshop.id,
            subject,
        }
    }
}

pub async fn load_workshop_context(
    connection: &mut PgConnection,
    workshop_id: Uuid,
) -> ApiResult<WorkshopContext> {
    let row = sqlx::query!(
        "SELECT name, country, currency, is_currency_locked, tax_name, tax_rate, time_zone, locale
         FROM workshops WHERE id = $1",
        workshop_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(WorkshopContext {
        id: workshop_id,
        name: row.name,
        country: row.country,
        currency: Currency::new(&row.currency),
        is_currency_locked: row.is_currency_locked,
        tax_name: row.tax_name,
        tax_rate: row.tax_rate.normalize(),
        calendar: Calendar::new(&row.time_zone).map_err(ApiError::internal)?,
        locale: row.locale,
    })
}
