//! The quota as a client of real server processes sees it.

mod support;

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use itertools::Itertools;
use reqwest::RequestBuilder;
use serde_json::Value;
use sqlx::PgPool;
use support::{TestServer, import_csv_rows, insert_quota_uses, process::ServerProcess, wait_until};
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};

const BANANA_ROW: &str = "1,Banana,,,g,90,1,23,0.5,,12,1 medium=120";
const SCAN_FORM: &str = "--boundary\r\n\
    Content-Disposition: form-data; name=\"kind\"\r\n\r\ndescribe\r\n--boundary\r\n\
    Content-Disposition: form-data; name=\"text\"\r\n\r\na banana\r\n--boundary--\r\n";

fn create_scan(client: &reqwest::Client, process: &ServerProcess, token: &str) -> RequestBuilder {
    client
        .post(process.create_url("/ai/scan"))
        .bearer_auth(token)
        .header("content-type", "multipart/form-data; boundary=boundary")
        .body(SCAN_FORM)
}

async fn send_scan(pool: &PgPool, token: &str) -> (u16, Value) {
    let process = ServerProcess::start_server(pool, &[]).await;
    let request = create_scan(&reqwest::Client::new(), &process, token);
    let response = request.send().await.unwrap();
    (response.status().as_u16(), response.json().await.unwrap())
}

#[sqlx::test]
async fn admits_exactly_30_of_100_concurrent_scans_across_two_instances(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;
    let token = TestServer::new(&pool, &[]).create_subscriber_token().await;
    let processes = [
        ServerProcess::start_server(&pool, &[]).await,
        ServerProcess::start_server(&pool, &[]).await,
    ];
    let client = reqwest::Client::new();

    let scans = (0..100).map(|index| create_scan(&client, &processes[index % 2], &token).send());
    let responses = join_all(scans).await;

    let status_counts = responses
        .into_iter()
        .counts_by(|response| response.unwrap().status().as_u16());
    assert_eq!(status_counts, [(200, 30), (429, 70)].into());
}

#[sqlx::test]
async fn scan_at_the_limit_returns_the_reset_instant(pool: PgPool) {
    let token = TestServer::new(&pool, &[]).create_subscriber_token().await;
    insert_quota_uses(&pool, "scan", 30, TimeDelta::hours(36)).await;

    let (status, body) = send_scan(&pool, &token).await;

    let resets_on: DateTime<Utc> = body["resetsOn"].as_str().unwrap().parse().unwrap();
    assert_eq!(
        (status, body["code"].as_str()),
        (429, Some("quota_exceeded"))
    );
    assert_eq!((resets_on - Utc::now()).num_days(), 5);
}

#[sqlx::test]
async fn scan_with_an_invalid_token_returns_401(pool: PgPool) {
    assert_eq!(send_scan(&pool, "invalid").await.0, 401);
}

#[sqlx::test]
async fn scan_returns_403_once_the_subscription_expires(pool: PgPool) {
    let token = TestServer::new(&pool, &[]).create_subscriber_token().await;
    sqlx::query("UPDATE subscriptions SET expires_at = now()")
        .execute(&pool)
        .await
        .unwrap();

    assert_eq!(send_scan(&pool, &token).await.0, 403);
}

#[sqlx::test]
async fn client_disconnect_releases_the_use(pool: PgPool) {
    let model = MockServer::start().await;
    let delayed_response = ResponseTemplate::new(200).set_delay(Duration::from_secs(600));
    Mock::given(any())
        .respond_with(delayed_response)
        .mount(&model)
        .await;
    let flags = [
        "--inference-model=test-model",
        "--inference-url",
        &model.uri(),
    ];
    let process = ServerProcess::start_server(&pool, &flags).await;
    let server = TestServer::new(&pool, &[]);
    let token = server.create_subscriber_token().await;
    let count_scans =
        async || server.get_entitlement(&token).await.body["usage"]["scans"]["used"].take();
    let scan = tokio::spawn(create_scan(&reqwest::Client::new(), &process, &token).send());
    wait_until(async || !model.received_requests().await.unwrap().is_empty()).await;
    assert_eq!(count_scans().await, 1);

    scan.abort();

    wait_until(async || count_scans().await == 0).await;
}
