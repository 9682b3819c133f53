use chrono::TimeDelta;
use sqlx::PgPool;

use super::{Feature, QUOTA_WINDOW, get_usage};
use crate::{
    entitlements::subscription::SubscriptionId,
    error::{ApiError, ApiResult},
};

/// Frees a reservation whose process crashed. Must exceed the longest request timeout.
const LEASE_DURATION: TimeDelta = TimeDelta::minutes(3);

/// Guard for one reserved use, which is released on drop unless committed.
pub struct Reservation {
    pool: PgPool,
    use_id: i64,
    is_settled: bool,
}

impl Reservation {
    pub async fn reserve_use(
        pool: PgPool,
        subscription_id: SubscriptionId,
        feature: Feature,
    ) -> ApiResult<Self> {
        let mut transaction = pool.begin().await?;
        // The row lock serializes count-then-insert across all replicas.
        sqlx::query!(
            "SELECT id FROM subscriptions WHERE id = $1 FOR NO KEY UPDATE",
            subscription_id.as_bytes(),
        )
        .fetch_one(&mut *transaction)
        .await?;
        let usage = get_usage(&mut *transaction, &subscription_id, feature).await?;
        if let Some(resets_on) = usage.resets_on
            && usage.used >= usage.limit
        {
            return Err(ApiError::QuotaExceeded { resets_on });
        }
        let use_id = sqlx::query_scalar!(
            "INSERT INTO quota_uses (subscription_id, feature, expires_at)
             VALUES ($1, $2, now() + $3) RETURNING id",
            subscription_id.as_bytes(),
            feature as Feature,
            LEASE_DURATION as TimeDelta,
        )
        .fetch_one(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(Self {
            pool,
            use_id,
            is_settled: false,
        })
    }

    pub async fn commit_use(mut self) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE quota_uses SET expires_at = used_at + $2 WHERE id = $1",
            self.use_id,
            QUOTA_WINDOW as TimeDelta,
        )
        .execute(&self.pool)
        .await?;
        self.is_settled = true;
        Ok(())
    }

    /// Unlike a drop, completes before the response, so an immediate retry finds the use free.
    pub async fn release_use(mut self) {
        delete_use(self.pool.clone(), self.use_id).await;
        self.is_settled = true;
    }
}

impl Drop for Reservation {
    fn drop(&mut self) {
        if !self.is_settled {
            tokio::spawn(delete_use(self.pool.clone(), self.use_id));
        }
    }
}

async fn delete_use(pool: PgPool, use_id: i64) {
    let query = sqlx::query!("DELETE FROM quota_uses WHERE id = $1", use_id);
    if let Err(error) = query.execute(&pool).await {
        tracing::warn!("failed to release a quota reservation before its lease ends: {error}");
    }
}
