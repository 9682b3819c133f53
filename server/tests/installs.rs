mod support;

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use support::{TestServer, get_start_error};
use uuid::Uuid;

fn decode_claims(token: &str) -> Value {
    jsonwebtoken::dangerous::insecure_decode(token)
        .unwrap()
        .claims
}

#[sqlx::test]
async fn issues_a_token_for_15_minutes(pool: PgPool) {
    let body = json!({"installId": Uuid::new_v4()});

    let response = TestServer::new(&pool, &[])
        .send_json("/installs/token", None, &body)
        .await;

    let claims = decode_claims(response.get_token());
    assert_eq!(
        claims["exp"].as_i64().unwrap() - claims["iat"].as_i64().unwrap(),
        900
    );
}

#[sqlx::test]
async fn install_without_a_receipt_has_no_full_access(pool: PgPool) {
    let entitlement = TestServer::new(&pool, &[])
        .redeem_receipt(&Value::Null)
        .await;

    assert_eq!(entitlement["fullAccess"], false);
    assert_eq!(entitlement["expiresAt"], Value::Null);
}

#[sqlx::test]
async fn subscribers_install_id_without_the_receipt_grants_nothing(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    let install_id = decode_claims(&server.create_subscriber_token().await)["sub"].take();

    let response = server
        .send_json("/installs/token", None, &json!({"installId": install_id}))
        .await;

    let entitlement = server.get_entitlement(response.get_token()).await;
    assert_eq!(entitlement.body["fullAccess"], false);
}

#[sqlx::test]
async fn access_ends_with_the_subscription_while_the_token_is_valid(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    let token = server.create_subscriber_token().await;

    sqlx::query("UPDATE subscriptions SET expires_at = now()")
        .execute(&pool)
        .await
        .unwrap();

    assert_eq!(
        server.get_entitlement(&token).await.body["fullAccess"],
        false
    );
}

#[sqlx::test]
async fn rejects_a_malformed_body_with_400(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    for body in [
        json!({}),
        json!({"installId": "not-a-uuid"}),
        json!({"installId": Uuid::new_v4(), "receipt": {"store": "other", "token": "a"}}),
        json!({"installId": Uuid::new_v4(), "receipt": {"store": "play_store"}}),
    ] {
        let response = server.send_json("/installs/token", None, &body).await;

        assert_eq!(response.status, 400, "{body}");
    }
}

#[sqlx::test]
async fn rejects_a_body_over_32_kib(pool: PgPool) {
    let receipt = json!({"store": "app_store", "token": "a".repeat(32 * 1024)});

    let response = TestServer::new(&pool, &[]).send_receipt(&receipt).await;

    assert_eq!(response.body["code"], "payload_too_large");
}

#[sqlx::test]
async fn rejects_a_missing_token_with_401(pool: PgPool) {
    let response = TestServer::new(&pool, &[]).send_get("/entitlement").await;

    assert_eq!(response.status, 401);
}

#[sqlx::test]
async fn rejects_an_expired_token_with_401(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    let issued_at = Utc::now() - TimeDelta::seconds(902);
    let token = server
        .state
        .token_keys
        .issue_token(Uuid::new_v4(), issued_at)
        .unwrap();

    assert_eq!(server.get_entitlement(&token).await.status, 401);
}

#[sqlx::test]
async fn rejects_a_token_signed_with_another_secret_with_401(pool: PgPool) {
    let flags = ["--token-secret=another-secret-of-at-least-32-bytes"];
    let token = TestServer::new(&pool, &flags)
        .create_subscriber_token()
        .await;

    let response = TestServer::new(&pool, &[]).get_entitlement(&token).await;

    assert_eq!(response.status, 401);
}

#[sqlx::test]
async fn refuses_to_start_with_a_short_secret(pool: PgPool) {
    assert_eq!(
        get_start_error(&pool, &["--token-secret=short"]),
        "TOKEN_SECRET must have at least 32 bytes, got 5"
    );
}
