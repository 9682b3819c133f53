mod support;

use axum::{body::Body, http::Request};
use platenote_server::{error::ApiError, router::create_openapi_document};
use serde_json::json;
use sqlx::PgPool;
use support::TestServer;

#[sqlx::test]
async fn health_returns_200_when_the_database_answers(pool: PgPool) {
    let response = TestServer::new(&pool, &[]).send_get("/health").await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn health_returns_503_without_a_database(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    pool.close().await;

    assert_eq!(server.send_get("/health").await.status, 503);
}

#[sqlx::test]
async fn unknown_route_returns_the_error_format(pool: PgPool) {
    let response = TestServer::new(&pool, &[]).send_get("/unknown").await;

    assert_eq!(response.body["code"], "not_found");
}

#[sqlx::test]
async fn unsupported_method_returns_the_error_format(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    for uri in ["/health", "/foods/search", "/entitlement"] {
        let response = server.send_json(uri, None, &json!({})).await;

        assert_eq!(response.status, 405, "{uri}");
        assert_eq!(response.body["code"], "method_not_allowed", "{uri}");
    }
}

#[sqlx::test]
async fn body_that_is_not_json_returns_the_error_format(pool: PgPool) {
    let request = Request::post("/installs/token").body(Body::from("text"));

    let response = TestServer::new(&pool, &[])
        .send_request(request.unwrap())
        .await;

    assert_eq!(response.body["code"], "invalid_request");
}

#[test]
fn committed_openapi_document_matches_the_routes() {
    let committed = include_str!("../openapi.json").trim_end();

    let generated = create_openapi_document().to_pretty_json().unwrap();

    assert!(
        committed == generated,
        "openapi.json is stale: run `npm run api:generate`"
    );
}

#[sqlx::test]
async fn database_at_its_connection_limit_is_reported_as_unavailable(pool: PgPool) {
    let statement = "DO 'BEGIN RAISE too_many_connections; END'";

    let error = sqlx::raw_sql(statement).execute(&pool).await.unwrap_err();

    assert_eq!(
        ApiError::from(error).to_string(),
        "the database is unavailable"
    );
}
