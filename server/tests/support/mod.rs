//! Sends requests through the production router to a per-test PostgreSQL database.

// Each test binary uses a subset of these functions.
#![allow(dead_code)]

use std::{io::Write, net::SocketAddr};

use axum::{
    Router,
    body::Body,
    extract::ConnectInfo,
    http::{HeaderMap, Request, StatusCode},
};
use clap::Parser;
use http_body_util::BodyExt;
use platenote_server::{
    config::ServeConfig,
    foods::import::{ImportArguments, ImportFormat, import_foods},
    router::create_router,
    state::AppState,
};
use serde_json::Value;
use sqlx::PgPool;
use tower::ServiceExt;

#[derive(Clone)]
pub struct TestServer {
    pub router: Router,
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Value,
}

impl TestServer {
    /// `flags` are command-line flags of the `serve` subcommand.
    pub fn new(pool: &PgPool, flags: &[&str]) -> Self {
        let required_flags = ["serve", "--database-url=postgres:///unused"];
        let config = ServeConfig::parse_from(required_flags.iter().chain(flags));
        let state = AppState::new(&config, pool.clone()).unwrap();
        Self {
            router: create_router(&config, state),
        }
    }

    pub async fn send_request(&self, mut request: Request<Body>) -> TestResponse {
        let peer_address = SocketAddr::from(([127, 0, 0, 1], 50000));
        request.extensions_mut().insert(ConnectInfo(peer_address));
        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        let bytes = body.collect().await.unwrap().to_bytes();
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
}

/// Imports `rows` in the operator CSV format, given without the header line.
pub async fn import_csv_rows(pool: &PgPool, rows: &str) {
    let header = "id,name,brand,barcode,unit,kcal,protein_g,carbs_g,fat_g,fiber_g,sugar_g,portions";
    let mut file = tempfile::NamedTempFile::new().unwrap();
    writeln!(file, "{header}\n{rows}").unwrap();
    let arguments = ImportArguments {
        format: ImportFormat::Csv,
        file: file.path().into(),
    };
    import_foods(pool, &arguments).await.unwrap();
}
