mod support;

use chrono::{TimeDelta, Utc};
use platenote_server::cleanup::delete_stale_rows;
use sqlx::PgPool;
use support::{TestServer, insert_quota_uses};

/// Creates a 90-day subscription with one install and one use, runs the job `day_count` days
/// later, and returns the row counts of (quota_uses, installs, subscriptions).
async fn count_rows_after(pool: &PgPool, day_count: i64) -> (i64, i64, i64) {
    TestServer::new(pool, &[]).create_subscriber_token().await;
    insert_quota_uses(pool, "scan", 1, TimeDelta::zero()).await;
    delete_stale_rows(pool, Utc::now() + TimeDelta::days(day_count))
        .await
        .unwrap();
    sqlx::query_as(
        "SELECT (SELECT count(*) FROM quota_uses), (SELECT count(*) FROM installs),
                (SELECT count(*) FROM subscriptions)",
    )
    .fetch_one(pool)
    .await
    .unwrap()
}

#[sqlx::test]
async fn keeps_every_row_within_the_quota_window(pool: PgPool) {
    assert_eq!(count_rows_after(&pool, 6).await, (1, 1, 1));
}

#[sqlx::test]
async fn deletes_a_use_after_the_quota_window(pool: PgPool) {
    assert_eq!(count_rows_after(&pool, 8).await, (0, 1, 1));
}

#[sqlx::test]
async fn deletes_an_install_unseen_for_30_days(pool: PgPool) {
    assert_eq!(count_rows_after(&pool, 31).await, (0, 0, 1));
}

#[sqlx::test]
async fn keeps_a_subscription_179_days_after_its_expiry(pool: PgPool) {
    assert_eq!(count_rows_after(&pool, 90 + 179).await, (0, 0, 1));
}

#[sqlx::test]
async fn deletes_a_subscription_181_days_after_its_expiry(pool: PgPool) {
    assert_eq!(count_rows_after(&pool, 90 + 181).await, (0, 0, 0));
}
