//! The browser flow's way back to the app.

use askama::Template;
use axum::Form;
use axum::extract::State;
use axum::response::{Html, Redirect};
use serde::Deserialize;
use serde_json::Value;
use url::form_urlencoded::Serializer;

use super::COMPLETION_PATH;
use super::apple_tokens::redeem_authorization_code;
use super::client::ProviderClient;
use super::models::IdentityProvider;
use crate::accounts::enums::Locale;
use crate::app_links::APP_ID;
use crate::http::{ApiResult, ValidPath};
use crate::legal::page_locale::PageLocale;
use crate::state::AppState;

const CANCELLATION_ERRORS: [&str; 2] = ["access_denied", "user_cancelled_authorize"];

/// Google sends it in the query, and Apple as a posted form.
#[derive(Default, Deserialize)]
#[serde(default)]
pub struct AuthorizationResponse {
    state: String,
    code: Option<String>,
    error: String,
    /// Apple's JSON with the user's name, at the first authorization only.
    user: String,
}

#[derive(Template)]
#[template(path = "pages/sign_in_complete.html")]
struct CompletionPage {
    locale: Locale,
}

/// Redirects to the app link. The token travels in the fragment, which no server receives.
pub async fn handle_callback(
    State(state): State<AppState>,
    ValidPath(provider): ValidPath<IdentityProvider>,
    Form(response): Form<AuthorizationResponse>,
) -> ApiResult<Redirect> {
    let client = ProviderClient::new(&state, provider)?;
    let tokens = match &response.code {
        Some(code) => redeem_authorization_code(&client, &client.settings.client_id, code)
            .await
            .ok(),
        None => None,
    };

    let mut fragment = Serializer::new(String::new());
    fragment.append_pair("state", &response.state);
    match tokens {
        Some(tokens) => fragment
            .append_pair("id_token", &tokens.id_token)
            .append_pair("display_name", &read_apple_name(&response.user)),
        None if CANCELLATION_ERRORS.contains(&response.error.as_str()) => {
            fragment.append_pair("error", "cancelled")
        }
        None => fragment.append_pair("error", "failed"),
    };
    let url = state.settings.build_public_url(COMPLETION_PATH);
    Ok(Redirect::to(&format!("{url}#{}", fragment.finish())))
}

/// Shown only if the browser did not hand the app link to the app, as Android does after a redirect.
pub async fn render_completion_page(PageLocale(locale): PageLocale) -> ApiResult<Html<String>> {
    Ok(Html(CompletionPage { locale }.render()?))
}

fn read_apple_name(user_json: &str) -> String {
    let user: Value = serde_json::from_str(user_json).unwrap_or_default();
    let names = ["firstName", "lastName"].map(|key| user["name"][key].as_str());
    names.into_iter().flatten().collect::<Vec<_>>().join(" ")
}
