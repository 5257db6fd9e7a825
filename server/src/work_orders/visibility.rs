use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::staff::Member;
use crate::http::{ACCOUNTANT, ApiError, ApiResult, RECEPTION};
use crate::workshops::scope::WorkshopScope;

/// The roles that see every order, with its customer and amounts.
pub const OFFICE_ROLES: u8 = RECEPTION | ACCOUNTANT;

/// Decides how much of an order a response holds.
#[derive(Clone, Copy)]
pub enum Audience {
    Office,
    /// The technician with this membership id.
    Technician(Uuid),
}

impl Audience {
    pub fn from_member(member: &Member) -> Self {
        if member.has_any_role(OFFICE_ROLES) {
            Self::Office
        } else {
            Self::Technician(member.id)
        }
    }

    pub fn get_technician_id(self) -> Option<Uuid> {
        match self {
            Self::Office => None,
            Self::Technician(membership_id) => Some(membership_id),
        }
    }
}

/// Gives 404 unless the order is in the workshop and `member` may work on it: they hold a role in
/// `unrestricted_roles`, or are the technician of the order or of one of its tasks.
pub async fn require_assignment(
    connection: &mut PgConnection,
    scope: &WorkshopScope,
    member: &Member,
    unrestricted_roles: u8,
    work_order_id: Uuid,
) -> ApiResult<()> {
    let is_visible = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM work_orders o
               WHERE o.workshop_id = $1 AND o.id = $2 AND ($3 OR o.technician_id = $4 OR EXISTS (
                   SELECT FROM tasks t
                   WHERE t.workshop_id = $1 AND t.work_order_id = $2 AND t.technician_id = $4))
           ) AS "is_visible!""#,
        scope.workshop.id,
        work_order_id,
        member.has_any_role(unrestricted_roles),
        member.id,
    )
    .fetch_one(connection)
    .await?;
    if is_visible {
        Ok(())
    } else {
        Err(ApiError::not_found("work order"))
    }
}
