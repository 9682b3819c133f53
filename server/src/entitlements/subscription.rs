//! Subscription state in PostgreSQL.

use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

/// A digest of the store's identifier, which is stable across renewals, reinstalls and devices.
#[derive(Clone, sqlx::Type)]
#[sqlx(transparent, no_pg_array)]
pub struct SubscriptionId(Vec<u8>);

impl SubscriptionId {
    pub fn new(namespace: &str, store_identifier: &str) -> Self {
        Self(Sha256::digest(format!("{namespace}:{store_identifier}")).to_vec())
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}

/// A store's verified statement about one subscription.
pub struct SubscriptionReport {
    pub id: SubscriptionId,
    /// The end of access, grace period included; in the past if expired, revoked or suspended.
    pub expires_at: DateTime<Utc>,
    pub will_renew: Option<bool>,
    /// The start of the billing period that the report describes.
    pub period_started_at: DateTime<Utc>,
    pub reported_at: DateTime<Utc>,
    /// The subscription that this one replaces after a plan change or resubscription.
    pub replaced_id: Option<SubscriptionId>,
}

pub struct Subscription {
    pub id: SubscriptionId,
    pub is_active: bool,
    pub expires_at: DateTime<Utc>,
    pub will_renew: Option<bool>,
}

pub async fn find_subscription(
    pool: &PgPool,
    install_id: Uuid,
) -> sqlx::Result<Option<Subscription>> {
    sqlx::query_as!(
        Subscription,
        r#"SELECT subscriptions.id AS "id: SubscriptionId", expires_at > now() AS "is_active!",
                  expires_at, will_renew
           FROM installs JOIN subscriptions ON subscriptions.id = subscription_id
           WHERE installs.id = $1"#,
        install_id,
    )
    .fetch_optional(pool)
    .await
}

/// Stores `report` unless a newer one is stored, so that replaying an old receipt neither undoes a
/// refund nor cancels a renewal.
pub async fn record_subscription(
    connection: &mut PgConnection,
    report: &SubscriptionReport,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO subscriptions AS stored
             (id, expires_at, will_renew, period_started_at, reported_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE
         SET expires_at = $2, will_renew = $3, period_started_at = $4, reported_at = $5
         WHERE (stored.period_started_at, stored.reported_at) <= ($4, $5)",
        report.id.as_bytes(),
        report.expires_at,
        report.will_renew,
        report.period_started_at,
        report.reported_at,
    )
    .execute(&mut *connection)
    .await?;
    if let Some(replaced_id) = &report.replaced_id {
        retire_subscription(connection, replaced_id, &report.id).await?;
    }
    Ok(())
}

/// Ends `replaced_id` permanently and moves its quota uses to `successor_id`.
async fn retire_subscription(
    connection: &mut PgConnection,
    replaced_id: &SubscriptionId,
    successor_id: &SubscriptionId,
) -> sqlx::Result<()> {
    // No later report sorts after 'infinity', so none can reactivate the row.
    sqlx::query!(
        "INSERT INTO subscriptions AS stored
             (id, expires_at, will_renew, period_started_at, reported_at)
         VALUES ($1, now(), false, 'infinity', now())
         ON CONFLICT (id) DO UPDATE
         SET expires_at = least(stored.expires_at, now()), will_renew = false,
             period_started_at = 'infinity', reported_at = now()",
        replaced_id.as_bytes(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE quota_uses SET subscription_id = $2 WHERE subscription_id = $1",
        replaced_id.as_bytes(),
        successor_id.as_bytes(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
