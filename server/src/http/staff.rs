use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use derive_more::Deref;
use sqlx::Postgres;
use sqlx::pool::PoolConnection;
use uuid::Uuid;

use super::error::{ApiError, ApiResult, FieldError, OrNotFound};
use super::error_codes::{CommonErrorCode, FieldErrorCode};
use super::signed_in::SignedIn;
use super::transaction::WriteTransaction;
use crate::memberships::enums::{MembershipStatus, Role};
use crate::state::AppState;
use crate::workshops::scope::{WorkshopScope, load_workshop_context};

pub const WORKSHOP_ID_HEADER: &str = "x-workshop-id";

pub const OWNER: u8 = 1 << Role::Owner as u8;
pub const RECEPTION: u8 = 1 << Role::Reception as u8;
pub const TECHNICIAN: u8 = 1 << Role::Technician as u8;
pub const STOREKEEPER: u8 = 1 << Role::Storekeeper as u8;
pub const ACCOUNTANT: u8 = 1 << Role::Accountant as u8;
pub const ANY_ROLE: u8 = u8::MAX;

/// Extractor for an active member of the workshop in `X-Workshop-Id` who holds one of `ROLES`, as
/// in `Staff<{ RECEPTION | ACCOUNTANT }>`. An owner holds every role.
#[derive(Deref)]
pub struct Staff<const ROLES: u8> {
    #[deref]
    pub scope: WorkshopScope,
    pub member: Member,
    pub user: SignedIn,
}

pub struct Member {
    pub id: Uuid,
    pub roles: Vec<Role>,
}

impl Member {
    /// Tells whether the member is an owner or holds a role in `role_mask`.
    pub fn has_any_role(&self, role_mask: u8) -> bool {
        self.roles
            .iter()
            .any(|role| (1 << *role as u8) & (role_mask | OWNER) != 0)
    }

    pub fn require_any_role(&self, role_mask: u8) -> ApiResult<()> {
        if self.has_any_role(role_mask) {
            return Ok(());
        }
        Err(ApiError::forbidden(format!(
            "roles {:?} do not allow this operation",
            self.roles
        )))
    }
}

impl<const ROLES: u8> Staff<ROLES> {
    pub async fn begin(&self) -> ApiResult<WriteTransaction> {
        self.user.begin().await
    }

    pub async fn acquire_connection(&self) -> sqlx::Result<PoolConnection<Postgres>> {
        self.user.state.pool.acquire().await
    }
}

impl<const ROLES: u8> FromRequestParts<AppState> for Staff<ROLES> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = SignedIn::read_access_token(parts, state)?;
        let (member, scope) = load_member(parts, &user).await?;
        member.require_any_role(ROLES)?;
        Ok(Self {
            scope,
            member,
            user,
        })
    }
}

async fn load_member(parts: &Parts, user: &SignedIn) -> ApiResult<(Member, WorkshopScope)> {
    let header = parts.headers.get(WORKSHOP_ID_HEADER);
    let workshop_id = header
        .and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok())
        .ok_or(FieldError::new(
            WORKSHOP_ID_HEADER,
            FieldErrorCode::Required,
        ))?;

    let mut connection = user.state.pool.acquire().await?;
    let row = sqlx::query!(
        r#"SELECT m.id AS "id?", m.roles AS "roles?", m.status AS "status?"
           FROM sessions s
           LEFT JOIN memberships m ON m.user_id = $2 AND m.workshop_id = $3
           WHERE s.id = $1"#,
        user.session_id,
        user.user_id,
        workshop_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::unauthorized("session was revoked"))?;
    let (id, roles) = row.id.zip(row.roles).or_not_found("workshop")?;
    if row.status != Some(MembershipStatus::Active) {
        let code = CommonErrorCode::MembershipInactive;
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            code,
            "membership is not active",
        ));
    }

    let workshop = load_workshop_context(&mut connection, workshop_id).await?;
    let scope = WorkshopScope::new(&user.state, workshop, Some(user.user_id));
    Ok((Member { id, roles }, scope))
}
