//! The listener's lifecycle.

use std::net::SocketAddr;

use anyhow::Context;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};

use crate::{cleanup, config::ServeConfig, database, router, state::AppState};

/// Serves until SIGINT or SIGTERM, then completes the requests in flight.
pub async fn run_server(config: ServeConfig) -> anyhow::Result<()> {
    let pool = database::open_database(&config.database).await?;
    let state = AppState::new(&config, pool.clone())?;
    let router = router::create_router(&config, state);
    let mut scheduler = cleanup::start_cleanup_job(pool.clone()).await?;

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(config.listen_address)
        .await
        .with_context(|| format!("failed to bind LISTEN_ADDRESS {}", config.listen_address))?;
    tracing::info!("listening on {}", listener.local_addr()?);

    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
    .await?;
    scheduler.shutdown().await?;
    pool.close().await;
    Ok(())
}
