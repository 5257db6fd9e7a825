//! The dev server: the real router on PostgreSQL, with stand-ins and sample data.

use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use axum::middleware;
use clap::Parser;
use jiff::Timestamp;
use miftah_dev::api_client::ApiClient;
use miftah_dev::clocks::{FixedClock, OffsetClock, apply_request_offset, build_clock_routes};
use miftah_dev::identity_provider::{FakeIdentityProvider, relay_completion_to_preview};
use miftah_dev::mailbox::build_mailbox_routes;
use miftah_dev::seed::{build_account_routes, seed_workshop};
use miftah_dev::stand_ins::StandIns;
use miftah_server::config::DEFAULT_DATABASE_POOL_SIZE;
use miftah_server::infra::clock::Clock;
use miftah_server::infra::database::connect_and_migrate;
use miftah_server::infra::media_store::open_media_store;
use miftah_server::router::build_router;
use miftah_server::serve::serve;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use sqlx::{PgPool, Postgres};
use tower_http::cors::CorsLayer;
use tracing_subscriber::EnvFilter;
use url::Url;

#[derive(Parser)]
struct Arguments {
    #[arg(
        long,
        env,
        default_value = "postgres://postgres:postgres@localhost:5432/miftah_dev"
    )]
    database_url: String,
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    #[arg(long, env, default_value = "http://localhost:8080")]
    public_url: Url,
    /// Drop the database first.
    #[arg(long)]
    reset: bool,
    /// Leave an empty database empty.
    #[arg(long)]
    no_seed: bool,
    /// Exit once the database is created, migrated and seeded.
    #[arg(long)]
    prepare_only: bool,
    /// The clock's initial time, in RFC 3339.
    #[arg(long)]
    start_time: Option<Timestamp>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn".into());
    tracing_subscriber::fmt().with_env_filter(log_filter).init();
    let arguments = Arguments::parse();

    create_database(&arguments.database_url, arguments.reset)
        .await
        .context("PostgreSQL is unreachable: start it, or set DATABASE_URL to its address")?;
    let options: PgConnectOptions = arguments.database_url.parse()?;
    let media_directory = Path::new(env!("CARGO_MANIFEST_DIR"))
        .with_file_name(".data")
        .join(options.get_database().unwrap_or("media"));
    let media_url = Url::from_directory_path(media_directory).expect("directory is absolute");
    let stand_ins = StandIns::new(arguments.public_url, open_media_store(&media_url)?);
    let pool = connect_and_migrate(options, DEFAULT_DATABASE_POOL_SIZE).await?;

    let clock = Arc::new(OffsetClock::new(arguments.start_time));
    if !arguments.no_seed {
        seed_empty_database(&pool, &stand_ins, clock.get_current_time()).await?;
    }
    if arguments.prepare_only {
        return Ok(());
    }

    let identity_provider = FakeIdentityProvider::new(clock.clone());
    let mut settings = stand_ins.build_settings();
    settings.identity_providers = identity_provider.build_settings(&settings.public_url);
    let state = stand_ins.build_state(pool, settings, clock.clone());
    let router = build_router(state.clone())
        .merge(build_account_routes())
        .merge(build_clock_routes(clock))
        .merge(build_mailbox_routes(stand_ins.mailer.clone()))
        .merge(identity_provider.build_routes())
        .layer(middleware::from_fn(relay_completion_to_preview))
        .layer(middleware::from_fn(apply_request_offset))
        // The browser preview has another origin; a phone has none.
        .layer(CorsLayer::very_permissive().max_age(std::time::Duration::from_secs(3600)));
    serve(arguments.listen_address, router, state).await
}

async fn create_database(database_url: &str, drops_existing: bool) -> sqlx::Result<()> {
    if drops_existing {
        Postgres::force_drop_database(database_url).await?;
    }
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}

async fn seed_empty_database(
    pool: &PgPool,
    stand_ins: &StandIns,
    now: Timestamp,
) -> sqlx::Result<()> {
    if sqlx::query_scalar("SELECT EXISTS (SELECT FROM users)")
        .fetch_one(pool)
        .await?
    {
        return Ok(());
    }
    let clock = Arc::new(FixedClock::new(now));
    let state = stand_ins.build_state(pool.clone(), stand_ins.build_settings(), clock.clone());
    seed_workshop(&ApiClient::new(state), &clock, now).await;
    Ok(())
}
