//! Live updates: committed changes, filtered per user, over a WebSocket.

mod audience;
mod hub;
mod messages;
mod socket;

use std::sync::Arc;

use axum::Extension;
use axum::routing::get;

use self::hub::Hub;
use crate::router::ApiRouter;

/// OpenAPI cannot describe a WebSocket, so `docs/offline.md` documents this route.
pub fn build_routes() -> ApiRouter {
    let hub = Arc::new(Hub::default());
    ApiRouter::new().route("/live", get(socket::open_socket).layer(Extension(hub)))
}
