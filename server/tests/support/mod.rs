//! Sends requests through the production router to a per-test PostgreSQL database.

// Each test binary uses a subset of these functions.
#![allow(dead_code)]

pub mod process;

use std::{io::Write, net::SocketAddr, time::Duration};

use axum::{
    Router,
    body::{Body, to_bytes},
    extract::ConnectInfo,
    http::{HeaderMap, Request, StatusCode, header},
};
use chrono::{TimeDelta, Utc};
use clap::{CommandFactory, FromArgMatches};
use platenote_server::{
    config::ServeConfig,
    entitlements::subscription::{SubscriptionId, SubscriptionReport},
    foods::import::{ImportArguments, ImportFormat, import_foods},
    installs::register_install,
    router::create_router,
    state::AppState,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::NamedTempFile;
use tower::ServiceExt;
use uuid::Uuid;

const DEFAULT_FLAGS: &[&str] = &[
    "serve",
    "--token-secret=test-secret-of-at-least-32-bytes",
    "--food-requests-per-minute=1000000",
    "--access-requests-per-minute=1000000",
    "--report-requests-per-hour=1000000",
];

#[derive(Clone)]
pub struct TestServer {
    pub router: Router,
    pub state: AppState,
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Value,
}

impl TestResponse {
    pub fn get_token(&self) -> &str {
        self.body["token"].as_str().unwrap()
    }
}

impl TestServer {
    /// `flags` are command-line flags of the `serve` subcommand.
    pub fn new(pool: &PgPool, flags: &[&str]) -> Self {
        let config = parse_config(flags);
        let state = AppState::new(&config, pool.clone()).unwrap();
        Self {
            router: create_router(&config, state.clone()),
            state,
        }
    }

    /// The peer is a loopback address unless `request` has a `ConnectInfo` extension.
    pub async fn send_request(&self, mut request: Request<Body>) -> TestResponse {
        let peer_address = SocketAddr::from(([127, 0, 0, 1], 50000));
        request
            .extensions_mut()
            .get_or_insert(ConnectInfo(peer_address));
        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        let bytes = to_bytes(body, usize::MAX).await.unwrap();
        TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: serde_json::from_slice(&bytes).unwrap_or(Value::Null),
        }
    }

    pub async fn send_get(&self, uri: &str) -> TestResponse {
        self.send_request(Request::get(uri).body(Body::empty()).unwrap())
            .await
    }

    /// Sends `body` as JSON, with `token` as the bearer token if given.
    pub async fn send_json(&self, uri: &str, token: Option<&str>, body: &Value) -> TestResponse {
        let mut request = Request::post(uri).header(header::CONTENT_TYPE, "application/json");
        if let Some(token) = token {
            request = request.header(header::AUTHORIZATION, format!("Bearer {token}"));
        }
        self.send_request(request.body(Body::from(body.to_string())).unwrap())
            .await
    }

    pub async fn get_entitlement(&self, token: &str) -> TestResponse {
        let request =
            Request::get("/entitlement").header(header::AUTHORIZATION, format!("Bearer {token}"));
        self.send_request(request.body(Body::empty()).unwrap())
            .await
    }

    /// Requests a token for `receipt` as a new install.
    pub async fn send_receipt(&self, receipt: &Value) -> TestResponse {
        let body = json!({"installId": Uuid::new_v4(), "receipt": receipt});
        self.send_json("/installs/token", None, &body).await
    }

    /// Returns the entitlement that a new install obtains with `receipt`.
    pub async fn redeem_receipt(&self, receipt: &Value) -> Value {
        let response = self.send_receipt(receipt).await;
        assert_eq!(response.status, 200, "{}", response.body);
        self.get_entitlement(response.get_token()).await.body
    }

    /// Returns the bearer token of a new install with a new, active subscription.
    pub async fn create_subscriber_token(&self) -> String {
        let now = Utc::now();
        self.create_install_token(Some(&SubscriptionReport {
            id: SubscriptionId::new("test", &Uuid::new_v4().to_string()),
            expires_at: now + TimeDelta::days(90),
            will_renew: Some(true),
            period_started_at: now,
            reported_at: now,
            replaced_id: None,
        }))
        .await
    }

    /// Returns the bearer token of a new install without a subscription.
    pub async fn create_free_token(&self) -> String {
        self.create_install_token(None).await
    }

    async fn create_install_token(&self, report: Option<&SubscriptionReport>) -> String {
        let install_id = Uuid::new_v4();
        register_install(&self.state.pool, install_id, report)
            .await
            .unwrap();
        let token_keys = &self.state.token_keys;
        token_keys.issue_token(install_id, Utc::now()).unwrap()
    }
}

/// Parses flags of the `serve` subcommand, which override `DEFAULT_FLAGS`.
fn parse_config(flags: &[&str]) -> ServeConfig {
    let matches = ServeConfig::command()
        .args_override_self(true)
        .try_get_matches_from(
            [DEFAULT_FLAGS, &["--database-url=postgres:///unused"], flags].concat(),
        )
        .unwrap();
    ServeConfig::from_arg_matches(&matches).unwrap()
}

/// Polls `condition` until it is true, and panics after 30 seconds.
pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll_loop = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    let result = tokio::time::timeout(Duration::from_secs(30), poll_loop).await;
    result.expect("the condition was still false at the timeout");
}

pub fn write_temporary_file(contents: impl AsRef<[u8]>) -> NamedTempFile {
    let mut file = NamedTempFile::new().unwrap();
    file.write_all(contents.as_ref()).unwrap();
    file
}

/// Returns the error with which the server refuses to start with `flags`.
pub fn get_start_error(pool: &PgPool, flags: &[&str]) -> String {
    let result = AppState::new(&parse_config(flags), pool.clone());
    result.err().expect("expected a start error").to_string()
}

/// Records `use_count` uses of `feature` ("scan" or "ask") for every subscription, `age` ago.
pub async fn insert_quota_uses(pool: &PgPool, feature: &str, use_count: i32, age: TimeDelta) {
    sqlx::query(
        "INSERT INTO quota_uses (subscription_id, feature, used_at, expires_at)
         SELECT id, $1::quota_feature, now() - $3, now() - $3 + interval '168 hours'
         FROM subscriptions, generate_series(1, $2)",
    )
    .bind(feature)
    .bind(use_count)
    .bind(age)
    .execute(pool)
    .await
    .unwrap();
}

/// Imports `rows` in the operator CSV format, given without the header line.
pub async fn import_csv_rows(pool: &PgPool, rows: &str) {
    let header = "id,name,brand,barcode,unit,kcal,protein_g,carbs_g,fat_g,fiber_g,sugar_g,portions";
    let file = write_temporary_file(format!("{header}\n{rows}\n"));
    let arguments = ImportArguments {
        format: ImportFormat::Csv,
        file: file.path().into(),
    };
    import_foods(pool, &arguments).await.unwrap();
}
