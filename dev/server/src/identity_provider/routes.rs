use askama::Template;
use axum::extract::{Path, Query, Request, State};
use axum::http::StatusCode;
use axum::middleware::Next;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use miftah_server::auth::providers::COMPLETION_PATH;
use miftah_server::auth::providers::models::IdentityProvider;
use miftah_server::auth::providers::settings::APPLE_ISSUER;
use miftah_server::infra::secrets::generate_token;
use serde::Deserialize;
use serde_json::{Value, json};

use super::keys::{APPLE_CLIENT_KEY, SIGNING_KEY};
use super::{APPLE_TEAM_ID, FakeIdentityProvider, GOOGLE_CLIENT_SECRET};

type OAuthError = (StatusCode, Json<Value>);

#[derive(Deserialize)]
struct AuthorizationRequest {
    redirect_uri: String,
    state: String,
    nonce: String,
    response_mode: Option<String>,
}

#[derive(Deserialize)]
struct Consent {
    name: String,
    email: String,
    #[serde(default)]
    omits_email: bool,
    #[serde(default)]
    is_cancelled: bool,
}

#[derive(Deserialize)]
struct ClientRequest {
    client_id: String,
    client_secret: String,
    #[serde(alias = "token")]
    code: String,
    redirect_uri: Option<String>,
}

#[derive(Template)]
#[template(path = "identity_consent.html")]
struct ConsentPage {
    provider: IdentityProvider,
}

#[derive(Template)]
#[template(path = "identity_redirect.html")]
struct RedirectPage {
    method: &'static str,
    redirect_uri: String,
    fields: Vec<(&'static str, String)>,
}

impl FakeIdentityProvider {
    pub fn build_routes(&self) -> Router {
        let routes = Router::new()
            .route("/authorize", get(render_consent_page).post(submit_consent))
            .route("/token", post(exchange_code))
            .route("/revoke", post(revoke_token))
            .route("/keys", get(list_keys));
        Router::new()
            .nest("/dev/identity/{provider}", routes)
            .with_state(self.clone())
    }
}

/// Middleware that stands in for the app link: the preview's popup reports its URL to its opener.
pub async fn relay_completion_to_preview(request: Request, next: Next) -> Response {
    if request.uri().path() == COMPLETION_PATH {
        return Html("<script>opener.postMessage(location.href, '*')</script>").into_response();
    }
    next.run(request).await
}

async fn render_consent_page(Path(provider): Path<IdentityProvider>) -> Html<String> {
    Html(ConsentPage { provider }.to_string())
}

async fn submit_consent(
    State(fake): State<FakeIdentityProvider>,
    Path(provider): Path<IdentityProvider>,
    Query(request): Query<AuthorizationRequest>,
    Form(consent): Form<Consent>,
) -> Html<String> {
    let mut claims = fake.build_claims(provider, &consent.email, &request.nonce);
    if consent.omits_email {
        claims["email"] = Value::Null;
    }
    let mut fields = vec![("state", request.state)];
    match provider {
        IdentityProvider::Google => claims["name"] = consent.name.into(),
        IdentityProvider::Apple => {
            fields.push((
                "user",
                json!({ "name": { "firstName": consent.name } }).to_string(),
            ));
        }
    }
    let redirect_uri = request.redirect_uri;
    fields.push(if consent.is_cancelled {
        ("error", "access_denied".into())
    } else {
        (
            "code",
            fake.issue_authorization_code(claims, Some(redirect_uri.clone())),
        )
    });
    let is_form_post = request.response_mode.as_deref() == Some("form_post");
    let page = RedirectPage {
        method: if is_form_post { "post" } else { "get" },
        redirect_uri,
        fields,
    };
    Html(page.to_string())
}

async fn exchange_code(
    State(fake): State<FakeIdentityProvider>,
    Path(provider): Path<IdentityProvider>,
    Form(request): Form<ClientRequest>,
) -> Result<Json<Value>, OAuthError> {
    authenticate_client(provider, &request)?;
    let grant = fake
        .records
        .lock()
        .unwrap()
        .grants_by_code
        .remove(&request.code);
    let grant = grant
        .filter(|grant| grant.claims["aud"] == request.client_id)
        .filter(|grant| grant.redirect_uri == request.redirect_uri)
        .ok_or_else(|| build_oauth_error("invalid_grant"))?;

    let id_token = fake.sign_id_token(&grant.claims);
    let refresh_token = generate_token();
    let subject = grant.claims["sub"].as_str().unwrap_or_default().to_owned();
    let mut records = fake.records.lock().unwrap();
    records
        .subjects_by_refresh_token
        .insert(refresh_token.clone(), subject);
    Ok(Json(
        json!({ "id_token": id_token, "refresh_token": refresh_token }),
    ))
}

async fn revoke_token(
    State(fake): State<FakeIdentityProvider>,
    Path(provider): Path<IdentityProvider>,
    Form(request): Form<ClientRequest>,
) -> Result<(), OAuthError> {
    authenticate_client(provider, &request)?;
    let mut records = fake.records.lock().unwrap();
    let subject = records.subjects_by_refresh_token.remove(&request.code);
    records.revoked_subjects.extend(subject);
    Ok(())
}

async fn list_keys(State(fake): State<FakeIdentityProvider>) -> Json<JwkSet> {
    fake.records.lock().unwrap().key_request_count += 1;
    let mut key = Jwk::from_encoding_key(&SIGNING_KEY, Algorithm::RS256).unwrap();
    key.common.key_id = Some(fake.get_key_id());
    Json(JwkSet { keys: vec![key] })
}

fn authenticate_client(
    provider: IdentityProvider,
    request: &ClientRequest,
) -> Result<(), OAuthError> {
    let is_valid = match provider {
        IdentityProvider::Google => request.client_secret == GOOGLE_CLIENT_SECRET,
        IdentityProvider::Apple => is_valid_apple_secret(request),
    };
    is_valid
        .then_some(())
        .ok_or_else(|| build_oauth_error("invalid_client"))
}

fn is_valid_apple_secret(request: &ClientRequest) -> bool {
    let public_key = Jwk::from_encoding_key(&APPLE_CLIENT_KEY, Algorithm::ES256).unwrap();
    let public_key = DecodingKey::from_jwk(&public_key).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_required_spec_claims(&["aud", "exp", "iss", "sub"]);
    validation.set_audience(&[APPLE_ISSUER]);
    validation.set_issuer(&[APPLE_TEAM_ID]);
    validation.sub = Some(request.client_id.clone());
    // The library would compare `exp` with the system clock.
    validation.validate_exp = false;
    jsonwebtoken::decode::<Value>(&request.client_secret, &public_key, &validation).is_ok()
}

fn build_oauth_error(code: &str) -> OAuthError {
    (StatusCode::BAD_REQUEST, Json(json!({ "error": code })))
}
