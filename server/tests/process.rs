mod support;

use serde_json::json;
use sqlx::{PgPool, PgTransaction};
use support::{
    process::{APPLICATION_NAME, ServerProcess},
    wait_until,
};
use tokio::{net::TcpStream, task::JoinHandle};
use uuid::Uuid;

/// Starts a request that stays in flight until the returned transaction ends.
async fn start_blocked_request(
    pool: &PgPool,
    process: &ServerProcess,
) -> (PgTransaction<'static>, JoinHandle<reqwest::Response>) {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE installs")
        .execute(&mut *transaction)
        .await
        .unwrap();
    let url = process.create_url("/installs/token");
    let body = json!({"installId": Uuid::new_v4()});
    let request = reqwest::Client::new().post(url).json(&body);
    let request = tokio::spawn(async { request.send().await.unwrap() });
    let waiter_query = "SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || {
        sqlx::query(waiter_query)
            .fetch_optional(pool)
            .await
            .unwrap()
            .is_some()
    })
    .await;
    (transaction, request)
}

/// Ends the process's connections with SQLSTATE 57P01, as a PostgreSQL restart does.
async fn terminate_connections(pool: &PgPool) {
    let terminated = sqlx::query(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1",
    )
    .bind(APPLICATION_NAME)
    .fetch_all(pool)
    .await;
    assert!(!terminated.unwrap().is_empty());
}

#[sqlx::test]
async fn completes_a_request_in_flight_on_sigterm(pool: PgPool) {
    let process = ServerProcess::start_server(&pool, &[]).await;
    let (transaction, request) = start_blocked_request(&pool, &process).await;

    process.send_sigterm().await;
    wait_until(async || TcpStream::connect(&process.address).await.is_err()).await;
    transaction.rollback().await.unwrap();

    assert_eq!(request.await.unwrap().status(), 200);
    assert_eq!(process.wait_for_exit().await.0.code(), Some(0));
}

#[sqlx::test]
async fn reconnects_after_its_database_connections_end(pool: PgPool) {
    let process = ServerProcess::start_server(&pool, &[]).await;

    terminate_connections(&pool).await;

    let response = reqwest::get(process.create_url("/health")).await.unwrap();
    assert_eq!(response.status(), 200);
}

#[sqlx::test]
async fn request_whose_database_connection_ends_returns_503(pool: PgPool) {
    let process = ServerProcess::start_server(&pool, &[]).await;
    let (_transaction, request) = start_blocked_request(&pool, &process).await;

    terminate_connections(&pool).await;

    assert_eq!(request.await.unwrap().status(), 503);
}

#[sqlx::test]
async fn logs_route_templates_and_no_part_of_the_url(pool: PgPool) {
    let process = ServerProcess::start_server(&pool, &[]).await;

    for path in [
        "/foods/search?q=private",
        "/foods/barcode/7310865001234",
        "/private",
    ] {
        reqwest::get(process.create_url(path)).await.unwrap();
    }

    process.send_sigterm().await;
    let (_, log) = process.wait_for_exit().await;
    assert!(log.contains("/foods/barcode/{ean}"), "{log}");
    assert!(
        !log.contains("private") && !log.contains("7310865001234"),
        "{log}"
    );
}
