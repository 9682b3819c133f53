//! Fair use: a rolling quota per subscription, decided in PostgreSQL on the database's clock.

mod reservation;

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;

use crate::{
    entitlements::{FullAccess, subscription::SubscriptionId},
    error::ApiResult,
};
use reservation::Reservation;

const QUOTA_WINDOW: TimeDelta = TimeDelta::days(7);

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "quota_feature", rename_all = "lowercase")]
pub enum Feature {
    Scan,
    Ask,
}

impl Feature {
    fn get_limit(self) -> i32 {
        match self {
            Self::Scan => 30,
            Self::Ask => 50,
        }
    }
}

/// Uses of one feature in the last 7 days.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotaUsage {
    pub used: i32,
    pub limit: i32,
    /// The instant at which the oldest counted use expires; null if `used` is 0.
    #[schema(required)]
    pub resets_on: Option<DateTime<Utc>>,
}

impl QuotaUsage {
    pub fn with_no_uses(feature: Feature) -> Self {
        Self {
            used: 0,
            limit: feature.get_limit(),
            resets_on: None,
        }
    }
}

/// Counts committed uses and reservations in flight.
pub async fn get_usage(
    executor: impl PgExecutor<'_>,
    subscription_id: &SubscriptionId,
    feature: Feature,
) -> sqlx::Result<QuotaUsage> {
    let row = sqlx::query!(
        r#"SELECT count(*)::integer AS "used!", min(used_at) AS oldest_used_at FROM quota_uses
           WHERE subscription_id = $1 AND feature = $2 AND expires_at > now()"#,
        subscription_id.as_bytes(),
        feature as Feature,
    )
    .fetch_one(executor)
    .await?;
    Ok(QuotaUsage {
        used: row.used,
        limit: feature.get_limit(),
        resets_on: row.oldest_used_at.map(|used_at| used_at + QUOTA_WINDOW),
    })
}

/// Reserves one use, awaits `operation`, and returns its output with the usage that includes it.
///
/// At the limit, returns `QuotaExceeded` without polling `operation`. The use is released if
/// `operation` fails or this future is dropped, as it is on a timeout or client disconnect.
pub async fn run_with_quota<T>(
    pool: &PgPool,
    access: &FullAccess,
    feature: Feature,
    operation: impl Future<Output = ApiResult<T>>,
) -> ApiResult<(T, QuotaUsage)> {
    // A separate task cannot be cancelled between the insert and the construction of its guard.
    let reserve_future =
        Reservation::reserve_use(pool.clone(), access.subscription_id.clone(), feature);
    let reservation = tokio::spawn(reserve_future)
        .await
        .context("the quota reservation task failed")??;
    match operation.await {
        Ok(output) => {
            let usage = get_usage(pool, &access.subscription_id, feature).await?;
            reservation.commit_use().await?;
            Ok((output, usage))
        }
        Err(error) => {
            reservation.release_use().await;
            Err(error)
        }
    }
}
