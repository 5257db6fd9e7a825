//! An in-process client of the real router, for the seed and the API tests.

use std::net::SocketAddr;

use axum::Router;
use axum::body::{Body, Bytes};
use axum::extract::ConnectInfo;
use axum::http::{HeaderMap, HeaderName, Method, Request, StatusCode, header};
use http_body_util::BodyExt;
use miftah_server::auth::access_tokens::AccessClaims;
use miftah_server::router::build_router;
use miftah_server::state::AppState;
use serde_json::{Value, json};
use tower::ServiceExt;

const MULTIPART_BOUNDARY: &str = "miftah-multipart-boundary";

#[derive(Clone)]
pub struct ApiClient {
    state: AppState,
    router: Router,
    /// The client signs a new access token per request, so it stays valid when the clock jumps.
    session: Option<AccessClaims>,
    headers: HeaderMap,
}

pub struct ApiResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl ApiClient {
    pub fn new(state: AppState) -> Self {
        let router = build_router(state.clone());
        Self {
            state,
            router,
            session: None,
            headers: HeaderMap::new(),
        }
    }

    /// Returns a client that is signed in with the `access_token` in `tokens`.
    pub fn with_session(&self, tokens: &Value) -> Self {
        let access_token = tokens["access_token"]
            .as_str()
            .expect("tokens has access_token");
        let now = self.state.get_current_time();
        let claims = self
            .state
            .access_token_keys
            .verify_token(access_token, now)
            .unwrap();
        Self {
            session: Some(claims),
            ..self.clone()
        }
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client
            .headers
            .insert(HeaderName::from_static(name), value.parse().unwrap());
        client
    }

    pub fn with_workshop(&self, workshop_id: &str) -> Self {
        self.with_header("x-workshop-id", workshop_id)
    }

    pub fn issue_access_token(&self) -> Option<String> {
        let now = self.state.get_current_time();
        let claims = self.session?;
        Some(
            self.state
                .access_token_keys
                .issue_token(claims.sub, claims.sid, now)
                .unwrap(),
        )
    }

    /// Registers a user and returns their signed-in client.
    pub async fn register_user(&self, email: &str, password: &str, display_name: &str) -> Self {
        let body = json!({ "email": email, "password": password, "display_name": display_name });
        self.with_session(&self.post("/auth/register", body).await.expect_ok())
    }

    pub async fn get(&self, path: impl AsRef<str>) -> ApiResponse {
        self.send_json(Method::GET, path, None).await
    }

    pub async fn post(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        self.send_json(Method::POST, path, Some(body)).await
    }

    pub async fn put(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        self.send_json(Method::PUT, path, Some(body)).await
    }

    pub async fn patch(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        self.send_json(Method::PATCH, path, Some(body)).await
    }

    pub async fn delete(&self, path: impl AsRef<str>) -> ApiResponse {
        self.send_json(Method::DELETE, path, None).await
    }

    pub async fn post_form(&self, path: &str, form: &str) -> ApiResponse {
        let content_type = "application/x-www-form-urlencoded";
        self.send_request(Method::POST, path, content_type, form.into())
            .await
    }

    pub async fn upload_file(
        &self,
        path: &str,
        fields: &[(&str, &str)],
        file: &[u8],
    ) -> ApiResponse {
        let part_start = format!("--{MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name=");
        let mut body = Vec::new();
        for (name, value) in fields {
            body.extend(format!("{part_start}\"{name}\"\r\n\r\n{value}\r\n").bytes());
        }
        body.extend(format!("{part_start}\"file\"; filename=\"upload\"\r\n\r\n").bytes());
        body.extend(file);
        body.extend(format!("\r\n--{MULTIPART_BOUNDARY}--\r\n").bytes());
        let content_type = format!("multipart/form-data; boundary={MULTIPART_BOUNDARY}");
        self.send_request(Method::POST, path, &content_type, body)
            .await
    }

    pub async fn send_json(
        &self,
        method: Method,
        path: impl AsRef<str>,
        body: Option<Value>,
    ) -> ApiResponse {
        let body = body.map(|body| body.to_string()).unwrap_or_default();
        self.send_request(method, path.as_ref(), "application/json", body.into())
            .await
    }

    pub async fn send_request(
        &self,
        method: Method,
        path: &str,
        content_type: &str,
        body: Vec<u8>,
    ) -> ApiResponse {
        // Parsing percent-encodes spaces and Arabic text in the query.
        let url = self.state.settings.public_url.join(path).unwrap();
        let mut request = Request::builder()
            .method(method)
            .uri(&url[url::Position::BeforePath..])
            .header(header::CONTENT_TYPE, content_type)
            .extension(ConnectInfo(SocketAddr::from(([127, 0, 0, 1], 0))));
        if let Some(token) = self.issue_access_token() {
            request = request.header(header::AUTHORIZATION, format!("Bearer {token}"));
        }
        let mut request = request.body(Body::from(body)).unwrap();
        request.headers_mut().extend(self.headers.clone());

        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        let body = body.collect().await.unwrap().to_bytes();
        ApiResponse {
            status: parts.status,
            headers: parts.headers,
            body,
        }
    }
}

impl ApiResponse {
    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn parse_json(&self) -> Value {
        let Ok(json) = serde_json::from_slice(&self.body) else {
            panic!("response {} is not JSON: {}", self.status, self.get_text());
        };
        json
    }

    /// Returns the JSON body of a 200 response.
    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        assert_eq!(self.status, StatusCode::OK, "{}", self.get_text());
        self.parse_json()
    }

    /// Returns the body of an error response with `status` and `code`.
    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) -> Value {
        let body = self.parse_json();
        assert_eq!(
            (self.status.as_u16(), body["code"].as_str()),
            (status, Some(code)),
            "{body}"
        );
        body
    }

    #[track_caller]
    pub fn expect_field_error(&self, field: &str, code: &str) {
        let body = self.expect_error(422, "validation_failed");
        let errors = body["field_errors"].as_array().unwrap();
        assert!(
            errors
                .iter()
                .any(|e| e["field"] == field && e["code"] == code),
            "{body}"
        );
    }
}

/// Returns the `id` of a JSON record.
#[track_caller]
pub fn get_id(record: &Value) -> String {
    record["id"].as_str().expect("record has an id").to_owned()
}
