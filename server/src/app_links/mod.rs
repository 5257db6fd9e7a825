//! The association files with which iOS and Android verify that the app may open this host's links.

use axum::Json;
use axum::extract::State;
use axum::routing::get;
use serde_json::{Value, json};

use crate::auth::providers::COMPLETION_PATH;
use crate::http::{ApiError, ApiResult, OrNotFound};
use crate::router::ApiRouter;
use crate::state::AppState;

/// The iOS bundle identifier and the Android application id.
pub const APP_ID: &str = "app.miftah";

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association))
}

async fn get_apple_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let team_id = state.settings.apple_team_id.as_ref();
    let app_ids = [format!(
        "{}.{APP_ID}",
        team_id.or_not_found("APPLE_TEAM_ID")?
    )];
    let components = json!([{ "/": "/approvals/*" }, { "/": COMPLETION_PATH }]);
    Ok(Json(json!({
        "applinks": { "details": [{ "appIDs": app_ids, "components": components }] },
        "webcredentials": { "apps": app_ids },
    })))
}

async fn get_android_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let fingerprints = &state.settings.android_certificate_fingerprints;
    if fingerprints.is_empty() {
        return Err(ApiError::not_found("ANDROID_CERTIFICATE_FINGERPRINTS"));
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
