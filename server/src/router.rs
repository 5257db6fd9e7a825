use axum::extract::DefaultBodyLimit;
use axum::{Router, middleware};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;

use crate::http::extractors::MAX_JSON_BODY_BYTES;
use crate::http::idempotency::read_idempotency_key;
use crate::http::middleware::{
    build_panic_response, build_request_span, enforce_request_timeout, log_response,
    reject_unknown_route, set_default_headers,
};
use crate::state::AppState;

pub type ApiRouter = OpenApiRouter<AppState>;

pub fn build_api_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(crate::accounts::build_routes())
        .merge(crate::app_links::build_routes())
        .merge(crate::appointments::build_routes())
        .merge(crate::approvals::build_routes())
        .merge(crate::auth::build_routes())
        .merge(crate::check_in::build_routes())
        .merge(crate::customers::build_routes())
        .merge(crate::estimates::build_routes())
        .merge(crate::exports::build_routes())
        .merge(crate::health::build_routes())
        .merge(crate::homes::build_routes())
        .merge(crate::imports::build_routes())
        .merge(crate::inspections::build_routes())
        .merge(crate::invoices::build_routes())
        .merge(crate::job_cards::build_routes())
        .merge(crate::legal::build_routes())
        .merge(crate::live::build_routes())
        .merge(crate::media::build_routes())
        .merge(crate::memberships::build_routes())
        .merge(crate::notifications::build_routes())
        .merge(crate::part_requests::build_routes())
        .merge(crate::parts::build_routes())
        .merge(crate::payments::build_routes())
        .merge(crate::payroll::build_routes())
        .merge(crate::photos::build_routes())
        .merge(crate::portal::build_routes())
        .merge(crate::reports::build_routes())
        .merge(crate::search::build_routes())
        .merge(crate::service_packages::build_routes())
        .merge(crate::statements::build_routes())
        .merge(crate::supplier_bills::build_routes())
        .merge(crate::supplier_orders::build_routes())
        .merge(crate::suppliers::build_routes())
        .merge(crate::tasks::build_routes())
        .merge(crate::vehicles::build_routes())
        .merge(crate::work_orders::build_routes())
        .merge(crate::workshops::build_routes())
}

pub fn build_router(state: AppState) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(build_request_span)
        .on_response(log_response)
        // `ApiError` logs the cause of a 5xx response.
        .on_failure(());
    Router::from(build_api_routes())
        .fallback(reject_unknown_route)
        .layer(middleware::from_fn(read_idempotency_key))
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(middleware::from_fn(enforce_request_timeout))
        .layer(CatchPanicLayer::custom(build_panic_response))
        .layer(middleware::map_response(set_default_headers))
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(trace_layer)
        .layer(SetRequestIdLayer::x_request_id(MakeRequestUuid))
        .with_state(state)
}
