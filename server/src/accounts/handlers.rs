use axum::Json;

use super::models::Me;
use super::queries::load_me;
use crate::http::{ApiResult, SignedIn};

#[utoipa::path(get, path = "/me", tag = "accounts", security(("access_token" = [])),
    responses((status = 200, description = "The user and their memberships", body = Me)))]
pub async fn get_me(user: SignedIn) -> ApiResult<Json<Me>> {
    let mut connection = user.state.pool.acquire().await?;
    Ok(Json(load_me(&mut connection, &user).await?))
}
