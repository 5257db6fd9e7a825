//! Runs the HTTP listener and the background work until a shutdown signal arrives.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::infra::allocator::configure_allocator;
use crate::infra::background_jobs::run_worker;
use crate::infra::cleanup::start_cleanup_schedule;
use crate::state::AppState;

pub async fn serve(address: SocketAddr, router: Router, state: AppState) -> anyhow::Result<()> {
    configure_allocator();
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?;
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut scheduler = start_cleanup_schedule(state.clone()).await?;
    tokio::spawn(run_worker(state));
    tracing::info!(%address, "listening");

    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    })
    .await?;
    scheduler.shutdown().await?;
    Ok(())
}
