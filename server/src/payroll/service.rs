use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{PayrollEntry, PayrollEntryUpdate, get_month_start};
use super::queries::load_payroll_entry;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult};
use crate::supplier_bills::errors::ExpenseErrorCode;
use crate::text::trim_optional;
use crate::workshops::currency_change::lock_currency;
use crate::workshops::scope::WorkshopScope;

/// Adds an entry for each member who has base pay and no entry for `month`, unless they left before it.
pub async fn generate_entries(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    month: &str,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO payroll_entries (id, workshop_id, membership_id, month, base)
         SELECT gen_random_uuid(), $1, id, $2, round(monthly_base, $3) FROM memberships m
         WHERE workshop_id = $1 AND is_on_payroll(m, $4) ORDER BY id
         ON CONFLICT (workshop_id, month, membership_id) DO NOTHING",
        scope.workshop.id,
        month,
        scope.workshop.currency.minor_units.cast_signed(),
        get_month_start(scope, month)?,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() > 0 {
        lock_currency(connection, scope).await?;
    }
    Ok(())
}

pub async fn update_entry(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: PayrollEntryUpdate,
) -> ApiResult<()> {
    let entry = lock_unpaid_entry(connection, scope, id).await?;
    let additions = update.additions.unwrap_or(entry.additions.to_decimal());
    let deductions = update.deductions.unwrap_or(entry.deductions.to_decimal());
    let currency = &scope.workshop.currency;
    currency.check_decimal_places("additions", additions)?;
    currency.check_decimal_places("deductions", deductions)?;
    let gross = entry.base.to_decimal() + additions;
    if deductions > gross {
        let error = FieldError::new("deductions", FieldErrorCode::OutOfRange);
        return Err(error.with_param("max", scope.to_money(gross)).into());
    }
    let note = update.note.unwrap_or(entry.note);
    sqlx::query!(
        "UPDATE payroll_entries SET additions = $2, deductions = $3, note = $4 WHERE id = $1",
        id,
        additions,
        deductions,
        trim_optional(note.as_deref()),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_entry(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    lock_unpaid_entry(connection, scope, id).await?;
    sqlx::query!("DELETE FROM payroll_entries WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_entry_paid(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    is_paid: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payroll_entries SET paid_at = $3 WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
        is_paid.then_some(scope.now),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn pay_month(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    month: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE payroll_entries SET paid_at = $3 WHERE id IN (
             SELECT id FROM payroll_entries WHERE workshop_id = $1 AND month = $2 AND paid_at IS NULL
             ORDER BY id FOR NO KEY UPDATE)",
        scope.workshop.id,
        month,
        scope.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the entry, and refuses a paid one.
pub async fn lock_unpaid_entry(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<PayrollEntry> {
    sqlx::query!(
        "SELECT id FROM payroll_entries WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let entry = load_payroll_entry(connection, scope, id).await?;
    if entry.paid_at.is_some() {
        let message = format!("payroll entry {id} is paid");
        let code = ExpenseErrorCode::PayrollEntryPaid;
        return Err(ApiError::conflict(code, message));
    }
    Ok(entry)
}
