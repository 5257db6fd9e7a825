use axum::Json;
use axum::extract::State;
use utoipa_axum::routes;

use crate::http::{ApiResult, EmptyBody};
use crate::router::ApiRouter;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_health))
}

#[utoipa::path(get, path = "/health", tag = "health", security(()),
    responses((status = 200, description = "The database answers", body = EmptyBody)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<EmptyBody>> {
    sqlx::query!("SELECT 1 AS probe")
        .fetch_one(&state.pool)
        .await?;
    Ok(Json(EmptyBody {}))
}
