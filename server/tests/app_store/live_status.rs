use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256};
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::path};

use crate::{
    signer::{Signer, parse_date},
    support::{TestServer, write_temporary_file},
};

/// A server with an In-App Purchase key, and a mock of both App Store Server API hosts.
struct MockAppStore {
    api: MockServer,
    api_key: KeyPair,
    signer: Signer,
    server: TestServer,
}

impl MockAppStore {
    async fn start_server(pool: &PgPool) -> Self {
        let api = MockServer::start().await;
        let api_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let key_file = write_temporary_file(api_key.serialize_pem());
        let signer = Signer::generate_chain();
        let flags = [
            "--app-store-allow-sandbox",
            "--app-store-key-id=KEY123",
            "--app-store-issuer-id=issuer-1",
            &format!("--app-store-key-file={}", key_file.path().display()),
            &format!("--app-store-api-url={}/Production", api.uri()),
            &format!("--app-store-sandbox-api-url={}/Sandbox", api.uri()),
        ];
        let server = signer.create_server(pool, &flags);
        Self {
            api,
            api_key,
            signer,
            server,
        }
    }

    async fn set_response(&self, environment: &str, response: ResponseTemplate) {
        self.api.reset().await;
        Mock::given(path(format!(
            "/{environment}/inApps/v1/subscriptions/2000000001"
        )))
        .respond_with(response)
        .mount(&self.api)
        .await;
    }

    /// `overrides` applies to both the signed transaction and the signed renewal info.
    async fn set_status(&self, status: u8, overrides: Value) {
        let body = json!({"data": [{"lastTransactions": [
            {"originalTransactionId": "9", "status": 2},
            {
                "originalTransactionId": "2000000001",
                "status": status,
                "signedTransactionInfo": self.signer.sign_transaction(overrides.clone()),
                "signedRenewalInfo": self.signer.sign_renewal_info(overrides.clone()),
            },
        ]}]});
        let environment = overrides["environment"].as_str().unwrap_or("Production");
        self.set_response(environment, ResponseTemplate::new(200).set_body_json(body))
            .await;
    }

    async fn redeem_transaction(&self, overrides: Value) -> Value {
        self.server
            .redeem_receipt(&self.signer.create_receipt(overrides))
            .await
    }
}

#[sqlx::test]
async fn live_status_decides_access(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    for (status, expected) in [(1, true), (2, false), (3, false), (4, true), (5, false)] {
        store.set_status(status, json!({})).await;

        let entitlement = store.redeem_transaction(json!({})).await;

        assert_eq!(entitlement["fullAccess"], expected, "status {status}");
    }
}

#[sqlx::test]
async fn renewal_unknown_to_the_device_grants_full_access(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    store
        .set_status(1, json!({"purchaseDate": parse_date("2025-04-01")}))
        .await;

    let entitlement = store
        .redeem_transaction(json!({"expiresDate": parse_date("2025-04-01")}))
        .await;

    assert_eq!(entitlement["fullAccess"], true);
}

#[sqlx::test]
async fn live_grace_period_sets_the_expiry(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    let overrides = json!({
        "expiresDate": parse_date("2025-04-01"),
        "gracePeriodExpiresDate": parse_date("2099-01-01"),
    });
    store.set_status(4, overrides).await;

    let entitlement = store.redeem_transaction(json!({})).await;

    assert_eq!(entitlement["expiresAt"], "2099-01-01T00:00:00Z");
}

#[sqlx::test]
async fn sandbox_transaction_is_checked_at_the_sandbox_address(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    store.set_status(1, json!({"environment": "Sandbox"})).await;

    let entitlement = store
        .redeem_transaction(json!({"environment": "Sandbox"}))
        .await;

    assert_eq!(entitlement["fullAccess"], true);
}

#[sqlx::test]
async fn forged_transaction_causes_no_api_request(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;

    store
        .server
        .send_receipt(&Signer::generate_chain().create_receipt(json!({})))
        .await;

    assert_eq!(store.api.received_requests().await.unwrap().len(), 0);
}

#[sqlx::test]
async fn api_failure_returns_503(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    for status in [401, 404, 429, 500] {
        store
            .set_response("Production", ResponseTemplate::new(status))
            .await;

        let response = store
            .server
            .send_receipt(&store.signer.create_receipt(json!({})))
            .await;

        assert_eq!(response.status, 503, "status {status}");
    }
}

#[sqlx::test]
async fn signs_the_api_request_with_the_in_app_purchase_key(pool: PgPool) {
    let store = MockAppStore::start_server(&pool).await;
    store.set_status(1, json!({})).await;

    store.redeem_transaction(json!({})).await;

    let request = &store.api.received_requests().await.unwrap()[0];
    let authorization = request.headers["authorization"].to_str().unwrap();
    let key = DecodingKey::from_ec_pem(store.api_key.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["appstoreconnect-v1"]);
    let bearer_token = authorization.strip_prefix("Bearer ").unwrap();
    let token = jsonwebtoken::decode::<Value>(bearer_token, &key, &validation).unwrap();
    assert_eq!(token.header.kid.as_deref(), Some("KEY123"));
    assert_eq!(token.claims["iss"], "issuer-1");
    assert_eq!(token.claims["bid"], "app.platenote.journal");
}
