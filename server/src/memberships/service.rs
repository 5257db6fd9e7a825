//! Changes to a member's status, roles and pay.

use sqlx::PgConnection;
use uuid::Uuid;

use super::enums::{MembershipStatus, Role};
use super::models::{Membership, MembershipUpdate};
use super::queries;
use crate::http::error::FieldError;
use crate::http::error_codes::FieldErrorCode;
use crate::http::{ApiError, ApiResult};
use crate::money::Money;
use crate::notifications::mark_join_request_read;
use crate::tasks::unassign_member;
use crate::workshops::errors::WorkshopErrorCode;
use crate::workshops::queries::lock_workshop;
use crate::workshops::scope::WorkshopScope;

pub async fn change_membership(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    id: Uuid,
    update: MembershipUpdate,
) -> ApiResult<()> {
    lock_workshop(connection, scope.workshop.id).await?;
    let member = queries::load_membership(connection, scope, id).await?;
    let status = resolve_status(&member, &update)?;
    let is_active = status == MembershipStatus::Active;

    let mut roles = update.roles.unwrap_or(member.roles);
    roles.sort_by_key(|role| *role as u8);
    roles.dedup();
    if is_active && roles.is_empty() {
        return Err(FieldError::new("roles", FieldErrorCode::Required).into());
    }
    let monthly_base = update
        .monthly_base
        .unwrap_or(member.monthly_base.map(Money::to_decimal));
    if let Some(amount) = monthly_base {
        let currency = &scope.workshop.currency;
        currency.check_decimal_places("monthly_base", amount)?;
    }

    queries::update_membership(connection, scope, id, status, &roles, monthly_base).await?;
    if queries::count_owners(connection, scope.workshop.id).await? == 0 {
        let message = format!("membership {id} is the last owner");
        return Err(ApiError::conflict(WorkshopErrorCode::LastOwner, message)
            .with_param("workshop_name", &scope.workshop.name));
    }
    if status != MembershipStatus::Pending {
        mark_join_request_read(connection, scope.workshop.id, id, scope.now).await?;
    }
    let can_hold_tasks =
        is_active && (roles.contains(&Role::Technician) || roles.contains(&Role::Owner));
    if !can_hold_tasks {
        unassign_member(connection, scope, id).await?;
    }
    Ok(())
}

/// A membership only moves forward; a removed person returns with a new join request.
fn resolve_status(member: &Membership, update: &MembershipUpdate) -> ApiResult<MembershipStatus> {
    use MembershipStatus::{Active, Pending, Removed};

    let implied_status = match update.roles {
        Some(_) => Active,
        None => member.status,
    };
    match (member.status, update.status.unwrap_or(implied_status)) {
        (Removed, Pending | Active) => Err(ApiError::conflict(
            WorkshopErrorCode::MembershipRemoved,
            format!("membership {} is removed", member.id),
        )),
        (Active, Pending) => Err(FieldError::new("status", FieldErrorCode::InvalidValue).into()),
        (_, status) => Ok(status),
    }
}
