use axum::Json;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::accountant::{AccountantHome, build_accountant_home};
use super::owner::{OwnerHome, build_owner_home};
use super::reception::{ReceptionHome, build_reception_home};
use super::storekeeper::{StorekeeperHome, build_storekeeper_home};
use crate::http::{ANY_ROLE, ApiResult, Staff, ValidQuery};
use crate::infra::database::begin_keyed_read;
use crate::memberships::enums::Role;
use crate::tasks::{TechnicianHome, build_technician_home};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HomeQuery {
    /// One of the caller's roles. An owner holds every role.
    pub role: Role,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "role", rename_all = "snake_case")]
pub enum Home {
    Owner(Box<OwnerHome>),
    Reception(Box<ReceptionHome>),
    Technician(TechnicianHome),
    Storekeeper(StorekeeperHome),
    Accountant(Box<AccountantHome>),
}

#[utoipa::path(get, path = "/home", tag = "homes", params(HomeQuery),
    responses((status = 200, description = "Everything that the role's home shows", body = Home)))]
pub async fn get_home(
    staff: Staff<ANY_ROLE>,
    ValidQuery(HomeQuery { role }): ValidQuery<HomeQuery>,
) -> ApiResult<Json<Home>> {
    staff.member.require_any_role(1 << role as u8)?;
    let connection = &mut staff.acquire_connection().await?;
    Ok(Json(match role {
        Role::Owner => Home::Owner(build_owner_home(connection, &staff).await?.into()),
        Role::Reception => Home::Reception(build_reception_home(connection, &staff).await?.into()),
        Role::Technician => {
            let connection = &mut begin_keyed_read(connection).await?;
            Home::Technician(build_technician_home(connection, &staff, staff.member.id).await?)
        }
        Role::Storekeeper => Home::Storekeeper(build_storekeeper_home(connection, &staff).await?),
        Role::Accountant => {
            Home::Accountant(build_accountant_home(connection, &staff).await?.into())
        }
    }))
}
