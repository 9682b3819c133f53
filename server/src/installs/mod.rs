//! Anonymous installs and their bearer tokens.

mod routes;
mod token;

use sqlx::PgPool;
use uuid::Uuid;

pub use routes::create_router;
pub use token::{AuthenticatedInstall, TokenConfig, TokenKeys};

use crate::entitlements::subscription::{SubscriptionReport, record_subscription};

/// Links the install to the reported subscription, or to none if `report` is `None`.
pub async fn register_install(
    pool: &PgPool,
    install_id: Uuid,
    report: Option<&SubscriptionReport>,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    if let Some(report) = report {
        record_subscription(&mut transaction, report).await?;
    }
    sqlx::query!(
        "INSERT INTO installs (id, subscription_id) VALUES ($1, $2)
         ON CONFLICT (id) DO UPDATE SET subscription_id = $2, last_seen_at = now()",
        install_id,
        report.map(|report| report.id.as_bytes()),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
