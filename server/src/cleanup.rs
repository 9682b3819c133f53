//! The hourly deletion of rows that no longer affect any decision.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

/// Second, minute, hour, day, month and weekday.
const SCHEDULE: &str = "0 17 * * * *";
/// An install registers again with its next token request.
const INSTALL_RETENTION: TimeDelta = TimeDelta::days(30);
/// Exceeds one billing period plus grace, so a refund is remembered until the transaction signed
/// before it has expired.
const SUBSCRIPTION_RETENTION: TimeDelta = TimeDelta::days(180);

/// The deletions are idempotent, so every replica runs the job without coordination.
pub async fn start_cleanup_job(pool: PgPool) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(SCHEDULE, move |_, _| {
        let pool = pool.clone();
        Box::pin(async move {
            match delete_stale_rows(&pool, Utc::now()).await {
                Ok(row_count) => tracing::info!(row_count, "deleted stale rows"),
                Err(error) => tracing::warn!("failed to delete stale rows: {error}"),
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Returns the number of rows deleted.
pub async fn delete_stale_rows(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<u64> {
    let queries = [
        sqlx::query!("DELETE FROM quota_uses WHERE expires_at < $1", now),
        sqlx::query!(
            "DELETE FROM installs WHERE last_seen_at < $1",
            now - INSTALL_RETENTION,
        ),
        sqlx::query!(
            "DELETE FROM subscriptions WHERE expires_at < $1",
            now - SUBSCRIPTION_RETENTION,
        ),
    ];
    let mut row_count = 0;
    for query in queries {
        row_count += query.execute(pool).await?.rows_affected();
    }
    Ok(row_count)
}
