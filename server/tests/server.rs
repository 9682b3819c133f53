mod support;

use platenote_server::router::create_openapi_document;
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

#[test]
fn committed_openapi_document_matches_the_routes() {
    let committed = include_str!("../openapi.json").trim_end();

    let generated = create_openapi_document().to_pretty_json().unwrap();

    assert!(
        committed == generated,
        "openapi.json is stale: run `npm run api:generate`"
    );
}
