use std::collections::HashMap;

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    mock::{
        MockPlayStore, SERVICE_ACCOUNT_KEY, create_purchase, create_receipt,
        create_unacknowledged_purchase, start_with_subscriber,
    },
    support::{get_start_error, write_temporary_file},
};

#[sqlx::test]
async fn failure_of_any_store_request_returns_503(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    store
        .add_purchase("a", &create_unacknowledged_purchase("ACTIVE"))
        .await;
    for (path_pattern, status) in [
        ("^/token$", 400),
        ("/subscriptionsv2/", 403),
        ("/subscriptionsv2/", 429),
        ("/subscriptionsv2/", 500),
        ("/subscriptionsv2/", 200),
        (":acknowledge$", 500),
    ] {
        store.fail_once(path_pattern, status).await;

        let response = store.server.send_receipt(&create_receipt("a")).await;

        assert_eq!(response.status, 503, "{path_pattern} {status}");
    }
}

#[sqlx::test]
async fn outage_revokes_nobody(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    store.add_purchase("a", &create_purchase("ACTIVE")).await;
    let body = json!({"installId": uuid::Uuid::new_v4(), "receipt": create_receipt("a")});
    let first_response = store.server.send_json("/installs/token", None, &body).await;
    store.fail_once("/subscriptionsv2/", 503).await;

    store.server.send_json("/installs/token", None, &body).await;

    let entitlement = store
        .server
        .get_entitlement(first_response.get_token())
        .await;
    assert_eq!(entitlement.body["fullAccess"], true);
}

#[sqlx::test]
async fn logs_an_outage_without_the_purchase_token(pool: PgPool) {
    let store = MockPlayStore::start_server(&pool).await;
    store.fail_once("/subscriptionsv2/", 500).await;
    let process = store.start_process(&pool).await;
    let body = json!({"installId": uuid::Uuid::new_v4(), "receipt": create_receipt("private")});

    let request = reqwest::Client::new().post(process.create_url("/installs/token"));
    request.json(&body).send().await.unwrap();

    process.send_sigterm().await;
    let (_, log) = process.wait_for_exit().await;
    assert!(log.contains("500 Internal Server Error"), "{log}");
    assert!(!log.contains("private"), "{log}");
}

#[sqlx::test]
async fn signs_the_oauth_assertion_with_the_service_account_key(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;

    let request = &store.find_requests("/token").await[0];

    let form: HashMap<_, _> = url::form_urlencoded::parse(&request.body).collect();
    let key = DecodingKey::from_rsa_pem(SERVICE_ACCOUNT_KEY.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[format!("{}/token", store.api.uri())]);
    let assertion = jsonwebtoken::decode::<Value>(&*form["assertion"], &key, &validation).unwrap();
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    assert_eq!(assertion.claims["iss"], "server@example.com");
    assert_eq!(
        assertion.claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
}

#[sqlx::test]
async fn reuses_the_access_token(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;

    store.redeem_token("a").await;

    assert_eq!(store.find_requests("/token").await.len(), 1);
}

#[sqlx::test]
async fn replaces_an_access_token_that_google_rejects(pool: PgPool) {
    let (store, _) = start_with_subscriber(&pool).await;
    store.fail_once("/subscriptionsv2/", 401).await;
    store.server.send_receipt(&create_receipt("a")).await;

    store.redeem_token("a").await;

    assert_eq!(store.find_requests("/token").await.len(), 2);
}

#[sqlx::test]
async fn refuses_to_start_with_an_invalid_key_file(pool: PgPool) {
    let file = write_temporary_file("{}");
    let flags = [
        "--play-store-service-account-file",
        file.path().to_str().unwrap(),
    ];

    assert_eq!(
        get_start_error(&pool, &flags),
        "PLAY_STORE_SERVICE_ACCOUNT_FILE is not a service account's JSON key"
    );
}
