use askama::Template;
use jiff::civil::Date;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{PayrollEntry, get_first_day};
use super::queries::load_payroll_entry;
use crate::documents::{DocumentLayout, load_document_layout};
use crate::http::ApiResult;
use crate::money::Currency;
use crate::state::AppState;
use crate::workshops::scope::WorkshopScope;

#[derive(Template)]
#[template(path = "documents/payslip.html")]
struct PayslipDocument<'a> {
    layout: DocumentLayout,
    currency: &'a Currency,
    first_day: Date,
    paid_date: Option<Date>,
    entry: PayrollEntry,
}

/// Renders the entry in its member's language.
pub async fn render_payslip_document(
    connection: &mut PgConnection,
    state: &AppState,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<String> {
    let entry = load_payroll_entry(connection, scope, id).await?;
    let locale = sqlx::query_scalar!(
        "SELECT u.locale FROM memberships m JOIN users u ON u.id = m.user_id WHERE m.id = $1",
        entry.membership_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let calendar = &scope.workshop.calendar;
    let document = PayslipDocument {
        layout: load_document_layout(connection, state, scope, locale).await?,
        currency: &scope.workshop.currency,
        first_day: get_first_day(&entry.month)?,
        paid_date: entry.paid_at.map(|time| calendar.get_date(time).to_jiff()),
        entry,
    };
    Ok(document.render()?)
}
