mod support;

use std::future::pending;

use chrono::{DateTime, TimeDelta, Utc};
use platenote_server::{
    entitlements::{FullAccess, subscription::SubscriptionId},
    error::{ApiError, ApiResult},
    quota::{Feature, QuotaUsage, get_usage, run_with_quota},
};
use sqlx::PgPool;
use support::{TestServer, insert_quota_uses, wait_until};
use tokio::{sync::oneshot, task::JoinHandle};

async fn create_subscriber(pool: &PgPool) -> FullAccess {
    TestServer::new(pool, &[]).create_subscriber_token().await;
    let subscription_id: SubscriptionId =
        sqlx::query_scalar("SELECT id FROM subscriptions ORDER BY reported_at DESC")
            .fetch_one(pool)
            .await
            .unwrap();
    FullAccess { subscription_id }
}

async fn use_feature(
    pool: &PgPool,
    access: &FullAccess,
    feature: Feature,
) -> ApiResult<QuotaUsage> {
    let ((), usage) = run_with_quota(pool, access, feature, async { Ok(()) }).await?;
    Ok(usage)
}

async fn count_scans(pool: &PgPool, access: &FullAccess) -> i32 {
    let usage = get_usage(pool, &access.subscription_id, Feature::Scan).await;
    usage.unwrap().used
}

/// Returns once the reservation is held by an operation that never completes.
async fn start_pending_scan(pool: &PgPool, access: &FullAccess) -> JoinHandle<()> {
    let (sender, receiver) = oneshot::channel();
    let (pool, subscription_id) = (pool.clone(), access.subscription_id.clone());
    let task = tokio::spawn(async move {
        let operation = async {
            sender.send(()).unwrap();
            pending::<ApiResult<()>>().await
        };
        let access = FullAccess { subscription_id };
        let result = run_with_quota(&pool, &access, Feature::Scan, operation).await;
        result.unwrap();
    });
    receiver.await.unwrap();
    task
}

async fn advance_clock(pool: &PgPool, duration: TimeDelta) {
    sqlx::query("UPDATE quota_uses SET used_at = used_at - $1, expires_at = expires_at - $1")
        .bind(duration)
        .execute(pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn admits_the_30th_scan(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 29, TimeDelta::zero()).await;

    let usage = use_feature(&pool, &access, Feature::Scan).await.unwrap();

    assert_eq!((usage.used, usage.limit), (30, 30));
}

#[sqlx::test]
async fn rejects_the_31st_scan_until_the_oldest_use_expires(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 29, TimeDelta::zero()).await;
    insert_quota_uses(&pool, "scan", 1, TimeDelta::days(5)).await;
    let oldest_used_at: DateTime<Utc> = sqlx::query_scalar("SELECT min(used_at) FROM quota_uses")
        .fetch_one(&pool)
        .await
        .unwrap();

    let result = use_feature(&pool, &access, Feature::Scan).await;

    let Err(ApiError::QuotaExceeded { resets_on }) = result else {
        panic!("expected QuotaExceeded");
    };
    assert_eq!(resets_on - oldest_used_at, TimeDelta::days(7));
}

#[sqlx::test]
async fn rejects_the_51st_question(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    insert_quota_uses(&pool, "ask", 49, TimeDelta::zero()).await;
    use_feature(&pool, &access, Feature::Ask).await.unwrap();

    let result = use_feature(&pool, &access, Feature::Ask).await;

    assert!(matches!(result, Err(ApiError::QuotaExceeded { .. })));
}

#[sqlx::test]
async fn counts_scans_and_questions_separately(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 30, TimeDelta::zero()).await;

    let usage = use_feature(&pool, &access, Feature::Ask).await.unwrap();

    assert_eq!(usage.used, 1);
}

#[sqlx::test]
async fn counts_subscriptions_separately(pool: PgPool) {
    create_subscriber(&pool).await;
    insert_quota_uses(&pool, "scan", 30, TimeDelta::zero()).await;
    let access = create_subscriber(&pool).await;

    let usage = use_feature(&pool, &access, Feature::Scan).await.unwrap();

    assert_eq!(usage.used, 1);
}

#[sqlx::test]
async fn counts_a_use_for_167_hours(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    use_feature(&pool, &access, Feature::Scan).await.unwrap();

    advance_clock(&pool, TimeDelta::hours(167)).await;

    assert_eq!(count_scans(&pool, &access).await, 1);
}

#[sqlx::test]
async fn stops_counting_a_use_after_168_hours(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    use_feature(&pool, &access, Feature::Scan).await.unwrap();

    advance_clock(&pool, TimeDelta::hours(168)).await;

    assert_eq!(count_scans(&pool, &access).await, 0);
}

#[sqlx::test]
async fn counts_an_operation_in_flight(pool: PgPool) {
    let access = create_subscriber(&pool).await;

    start_pending_scan(&pool, &access).await;

    assert_eq!(count_scans(&pool, &access).await, 1);
}

#[sqlx::test]
async fn releases_the_use_of_a_failed_operation(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    let operation = async { Err::<(), _>(ApiError::NoFoodFound) };

    let result = run_with_quota(&pool, &access, Feature::Scan, operation).await;

    assert!(matches!(result, Err(ApiError::NoFoodFound)));
    assert_eq!(count_scans(&pool, &access).await, 0);
}

#[sqlx::test]
async fn releases_the_use_of_a_cancelled_operation(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    let task = start_pending_scan(&pool, &access).await;

    task.abort();

    wait_until(async || count_scans(&pool, &access).await == 0).await;
}

#[sqlx::test]
async fn stops_counting_a_reservation_after_its_lease(pool: PgPool) {
    let access = create_subscriber(&pool).await;
    start_pending_scan(&pool, &access).await;

    advance_clock(&pool, TimeDelta::minutes(3)).await;

    assert_eq!(count_scans(&pool, &access).await, 0);
}
