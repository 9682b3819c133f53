use std::time::Duration;

use anyhow::Context;
use sqlx::{PgPool, postgres::PgPoolOptions};

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);

/// Connects to PostgreSQL and applies pending migrations.
pub async fn open_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(&config.database_url)
        .await
        .context("failed to connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("failed to apply database migrations")?;
    Ok(pool)
}
