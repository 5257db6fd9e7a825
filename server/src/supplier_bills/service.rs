use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::ExpenseErrorCode;
use super::models::{SupplierBillInput, SupplierBillUpdate};
use super::queries::load_supplier_bill;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::infra::database::violates_constraint;
use crate::supplier_orders::queries::load_supplier_order;
use crate::suppliers::queries::load_supplier;
use crate::workshops::currency_change::lock_currency;
use crate::workshops::scope::WorkshopScope;

pub async fn create_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    bill: &SupplierBillInput,
) -> ApiResult<Uuid> {
    lock_currency(connection, scope).await?;
    let id = Uuid::now_v7();
    save_bill(connection, scope, id, bill).await?;
    Ok(id)
}

pub async fn update_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: SupplierBillUpdate,
) -> ApiResult<()> {
    lock_unpaid_bill(connection, scope, id).await?;
    let current = load_supplier_bill(connection, scope, id).await?;
    let bill = SupplierBillInput {
        supplier_id: update.supplier_id.unwrap_or(current.supplier_id),
        supplier_order_id: update
            .supplier_order_id
            .unwrap_or(current.supplier_order_id),
        reference: update.reference.unwrap_or(current.reference),
        amount: update.amount.unwrap_or(current.amount.to_decimal()),
        due_date: update.due_date.unwrap_or(current.due_date),
    };
    save_bill(connection, scope, id, &bill).await
}

/// Inserts the bill `id`, or replaces it. An archived supplier's last bill may still be recorded.
async fn save_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    bill: &SupplierBillInput,
) -> ApiResult<()> {
    let currency = &scope.workshop.currency;
    currency.check_decimal_places("amount", bill.amount)?;
    let supplier = load_supplier(connection, scope, bill.supplier_id).await?;
    if let Some(order_id) = bill.supplier_order_id {
        let detail = load_supplier_order(connection, scope, order_id).await?;
        if detail.order.supplier_id != supplier.id {
            return Err(FieldError::new("supplier_order_id", FieldErrorCode::InvalidValue).into());
        }
    }
    let result = sqlx::query!(
        "INSERT INTO supplier_bills (id, workshop_id, supplier_id, supplier_order_id, reference,
             amount, due_date, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO UPDATE
         SET supplier_id = $3, supplier_order_id = $4, reference = $5, amount = $6, due_date = $7",
        id,
        scope.workshop.id,
        supplier.id,
        bill.supplier_order_id,
        bill.reference.trim(),
        bill.amount,
        bill.due_date,
        scope.now,
    )
    .execute(connection)
    .await;
    match result {
        Err(error) if violates_constraint(&error, "supplier_bills_reference_key") => {
            Err(FieldError::new("reference", FieldErrorCode::AlreadyExists).into())
        }
        result => Ok(result.map(drop)?),
    }
}

/// Locks the bill, and refuses a paid one.
pub async fn lock_unpaid_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    let paid_at = sqlx::query_scalar!(
        "SELECT paid_at FROM supplier_bills WHERE workshop_id = $1 AND id = $2 FOR NO KEY UPDATE",
        scope.workshop.id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .or_not_found("supplier bill")?;
    if paid_at.is_some() {
        let message = format!("supplier bill {id} is paid");
        let code = ExpenseErrorCode::SupplierBillPaid;
        return Err(ApiError::conflict(code, message));
    }
    Ok(())
}

pub async fn set_bill_paid(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    is_paid: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE supplier_bills SET paid_at = $3 WHERE workshop_id = $1 AND id = $2",
        scope.workshop.id,
        id,
        is_paid.then_some(scope.now),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_bill(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
) -> ApiResult<()> {
    lock_unpaid_bill(connection, scope, id).await?;
    sqlx::query!("DELETE FROM supplier_bills WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
