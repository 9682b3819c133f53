mod support;

use sqlx::PgPool;
use support::{TestServer, import_csv_rows};

#[sqlx::test]
async fn search_matches_a_prefix(pool: PgPool) {
    import_csv_rows(&pool, "1,Banana,,,g,89,1.1,22.8,0.3,2.6,12.2,1 medium=118").await;

    let response = TestServer::new(&pool, &[])
        .send_get("/foods/search?q=ban")
        .await;

    assert_eq!(response.body[0]["name"], "Banana");
}

#[sqlx::test]
async fn search_rejects_a_single_character(pool: PgPool) {
    let response = TestServer::new(&pool, &[])
        .send_get("/foods/search?q=b")
        .await;

    assert_eq!(response.status, 400);
}
