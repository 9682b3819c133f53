mod support;

use std::net::SocketAddr;

use axum::{body::Body, extract::ConnectInfo, http::Request};
use sqlx::PgPool;
use support::{TestResponse, TestServer};

const FOOD_URI: &str = "/foods/search?q=oat";
const ONE_REQUEST: &str = "--food-requests-per-minute=1";
const TRUSTED_PROXIES: &str = "--trusted-proxies=10.0.0.0/8";

/// A peer address and an X-Forwarded-For value. Neither is connected to.
type Client<'a> = (&'a str, &'a str);

async fn send_as(server: &TestServer, (peer, forwarded_for): Client<'_>) -> TestResponse {
    let request = Request::get(FOOD_URI)
        .extension(ConnectInfo(SocketAddr::new(peer.parse().unwrap(), 50000)))
        .header("x-forwarded-for", forwarded_for);
    server
        .send_request(request.body(Body::empty()).unwrap())
        .await
}

/// Returns the status for `second` after `first` has exhausted its limit.
async fn get_second_status(pool: &PgPool, first: Client<'_>, second: Client<'_>) -> u16 {
    let server = TestServer::new(pool, &[ONE_REQUEST, TRUSTED_PROXIES]);
    send_as(&server, first).await;
    send_as(&server, second).await.status.as_u16()
}

#[sqlx::test]
async fn request_over_the_limit_returns_rate_limited(pool: PgPool) {
    let server = TestServer::new(&pool, &[ONE_REQUEST]);
    server.send_get(FOOD_URI).await;

    let response = server.send_get(FOOD_URI).await;

    assert_eq!(response.status, 429);
    assert_eq!(response.body["code"], "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[sqlx::test]
async fn admits_one_minute_of_requests_as_a_burst(pool: PgPool) {
    let server = TestServer::new(&pool, &["--food-requests-per-minute=40"]);
    for index in 0..40 {
        assert_eq!(
            server.send_get(FOOD_URI).await.status,
            200,
            "request {index}"
        );
    }
}

#[sqlx::test]
async fn throttles_token_requests(pool: PgPool) {
    let server = TestServer::new(&pool, &["--access-requests-per-minute=1"]);
    server.send_receipt(&serde_json::Value::Null).await;

    let response = server.send_receipt(&serde_json::Value::Null).await;

    assert_eq!(response.status, 429);
}

#[sqlx::test]
async fn throttles_answer_reports(pool: PgPool) {
    let server = TestServer::new(&pool, &["--report-requests-per-hour=1"]);
    let token = server.create_free_token().await;
    let report = serde_json::json!({"text": "An answer."});
    server.send_json("/ai/reports", Some(&token), &report).await;

    let response = server.send_json("/ai/reports", Some(&token), &report).await;

    assert_eq!(response.status, 429);
}

#[sqlx::test]
async fn food_requests_do_not_count_against_token_requests(pool: PgPool) {
    let server = TestServer::new(&pool, &[ONE_REQUEST, "--access-requests-per-minute=1"]);
    server.send_get(FOOD_URI).await;

    let response = server.send_receipt(&serde_json::Value::Null).await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn does_not_throttle_health_checks(pool: PgPool) {
    let server = TestServer::new(&pool, &[ONE_REQUEST, "--access-requests-per-minute=1"]);
    server.send_get("/health").await;

    assert_eq!(server.send_get("/health").await.status, 200);
}

#[sqlx::test]
async fn counts_direct_clients_separately(pool: PgPool) {
    assert_eq!(
        get_second_status(&pool, ("192.0.2.1", ""), ("192.0.2.2", "")).await,
        200
    );
}

#[sqlx::test]
async fn ignores_the_forwarded_header_of_an_untrusted_peer(pool: PgPool) {
    let (first, second) = (("192.0.2.1", "198.51.100.1"), ("192.0.2.1", "198.51.100.2"));

    assert_eq!(get_second_status(&pool, first, second).await, 429);
}

#[sqlx::test]
async fn counts_clients_behind_two_trusted_proxies_separately(pool: PgPool) {
    let first = ("10.0.0.1", "192.0.2.1, 10.0.0.2");
    let second = ("10.0.0.1", "192.0.2.2, 10.0.0.2");

    assert_eq!(get_second_status(&pool, first, second).await, 200);
}

#[sqlx::test]
async fn ignores_entries_that_the_client_prepended(pool: PgPool) {
    let (first, second) = (
        ("10.0.0.1", "192.0.2.1"),
        ("10.0.0.1", "198.51.100.1, 192.0.2.1"),
    );

    assert_eq!(get_second_status(&pool, first, second).await, 429);
}

#[sqlx::test]
async fn counts_an_ipv6_64_network_as_one_client(pool: PgPool) {
    assert_eq!(
        get_second_status(&pool, ("2001:db8::1", ""), ("2001:db8::2", "")).await,
        429
    );
}

#[sqlx::test]
async fn counts_ipv4_mapped_clients_separately(pool: PgPool) {
    let (first, second) = (("::ffff:192.0.2.1", ""), ("::ffff:192.0.2.2", ""));

    assert_eq!(get_second_status(&pool, first, second).await, 200);
}
