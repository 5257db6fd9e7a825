use jiff::civil;
use jiff_sqlx::Timestamp;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::http::extractors::deserialize_nullable;
use crate::http::validation::{
    Validation, build_error, validate_amount, validate_date, validate_note,
};
use crate::http::{ApiError, ApiResult};
use crate::memberships::enums::Role;
use crate::money::Money;
use crate::workshops::scope::WorkshopScope;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PayrollFilter {
    /// `YYYY-MM`. The default is the current month in the workshop's time zone.
    #[validate(custom(function = "validate_month"))]
    pub month: Option<String>,
    /// Only entries that are not marked paid.
    #[serde(default)]
    pub unpaid: bool,
}

impl PayrollFilter {
    pub fn get_month(&self, scope: &WorkshopScope) -> String {
        let format_current_month = || scope.get_today().to_jiff().strftime("%Y-%m").to_string();
        self.month.clone().unwrap_or_else(format_current_month)
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PayrollMonth {
    /// `YYYY-MM`.
    #[validate(custom(function = "validate_month"))]
    pub month: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PayrollEntryUpdate {
    #[validate(custom(function = "validate_amount"))]
    pub additions: Option<Decimal>,
    #[validate(custom(function = "validate_amount"))]
    pub deductions: Option<Decimal>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[validate(custom(function = "validate_note"))]
    pub note: Option<Option<String>>,
}

#[derive(Serialize, ToSchema)]
pub struct PayrollEntry {
    pub id: Uuid,
    pub membership_id: Uuid,
    pub display_name: String,
    pub roles: Vec<Role>,
    pub month: String,
    /// The member's `monthly_base` when the entry was generated.
    pub base: Money,
    pub additions: Money,
    pub deductions: Money,
    pub net: Money,
    pub note: Option<String>,
    pub paid_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
pub struct PayrollSummary {
    pub month: String,
    /// The entries that the filter selects. The other figures cover the whole month.
    pub total_count: i64,
    pub total_amount: Money,
    pub month_count: i64,
    pub month_amount: Money,
    pub unpaid_count: i64,
    pub unpaid_amount: Money,
    /// Members who have base pay but no entry: generating adds them.
    pub missing_entry_count: i64,
    /// Active members, other than owners, who have neither base pay nor an entry: generating skips them.
    pub missing_base_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct PayrollPage {
    pub items: Vec<PayrollEntry>,
    pub next_cursor: Option<String>,
    #[serde(flatten)]
    pub summary: PayrollSummary,
}

/// Returns the first day of a validated or stored `YYYY-MM` month.
pub fn get_first_day(month: &str) -> ApiResult<civil::Date> {
    parse_month(month).ok_or_else(|| ApiError::internal(format!("month {month} is invalid")))
}

pub fn get_month_start(scope: &WorkshopScope, month: &str) -> ApiResult<Timestamp> {
    let first_day = get_first_day(month)?.into();
    Ok(scope
        .workshop
        .calendar
        .get_range(first_day, first_day)?
        .start)
}

fn parse_month(month: &str) -> Option<civil::Date> {
    let first_day = format!("{month}-01").parse().ok();
    first_day.filter(|_| month.len() == "YYYY-MM".len())
}

fn validate_month(month: &str) -> Validation {
    let first_day = parse_month(month).ok_or_else(|| build_error("invalid_format", &[]))?;
    validate_date(&first_day.into())
}
