//! Behaviour that applies to every request.

use std::any::Any;
use std::time::Duration;

use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tracing::Span;

use super::error::{ApiError, ApiResult};

/// Long enough for a photo upload on a slow connection.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);

/// Logs the route pattern and not the URI, which can hold a token or a signature.
pub fn build_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    let request_id = request
        .headers()
        .get("x-request-id")
        .and_then(|value| value.to_str().ok());
    tracing::info_span!("request", method = %request.method(), route, request_id)
}

pub fn log_response(response: &Response, latency: Duration, _: &Span) {
    tracing::info!(
        status = response.status().as_u16(),
        latency_ms = latency.as_micros() as f64 / 1000.0,
        "request finished"
    );
}

pub async fn enforce_request_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(ApiError::unavailable)
}

pub async fn set_default_headers(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    headers.insert(
        header::REFERRER_POLICY,
        HeaderValue::from_static("no-referrer"),
    );
    response
}

pub fn build_panic_response(_: Box<dyn Any + Send>) -> Response {
    ApiError::internal("handler panicked").into_response()
}

pub async fn reject_unknown_route() -> ApiError {
    ApiError::not_found("route")
}
