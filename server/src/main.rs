use std::sync::Arc;

use miftah_server::config::Config;
use miftah_server::infra::clock::SystemClock;
use miftah_server::infra::database::connect_and_migrate;
use miftah_server::infra::mail::SmtpMailer;
use miftah_server::infra::media_store::open_media_store;
use miftah_server::router::build_router;
use miftah_server::serve::serve;
use miftah_server::state::{AppState, Services};
use tracing_subscriber::EnvFilter;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info".into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();

    let config = Config::read_from_environment()?;
    let services = Services {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&config.smtp_url, &config.mail_from)?),
        media_store: open_media_store(&config.media_store_url)?,
    };
    let pool = connect_and_migrate(config.database_url.parse()?, config.database_pool_size).await?;
    let state = AppState::new(pool, config.settings, services)?;
    serve(config.listen_address, build_router(state.clone()), state).await
}
