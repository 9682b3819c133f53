//! A mock of the Google Play Developer API and its OAuth endpoint.

use std::sync::LazyLock;

use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::NamedTempFile;
use wiremock::{
    Mock, MockServer, Request, ResponseTemplate,
    matchers::{bearer_token, method, path, path_regex},
};

use crate::support::{TestServer, process::ServerProcess, write_temporary_file};

pub const PURCHASES_PATH: &str =
    "/androidpublisher/v3/applications/app.platenote.journal/purchases";

pub static SERVICE_ACCOUNT_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap());

pub struct MockPlayStore {
    pub api: MockServer,
    pub server: TestServer,
    key_file: NamedTempFile,
}

fn create_flags<'a>(key_file: &'a NamedTempFile, api_url: &'a str) -> [&'a str; 4] {
    let key_path = key_file.path().to_str().unwrap();
    [
        "--play-store-service-account-file",
        key_path,
        "--play-store-api-url",
        api_url,
    ]
}

impl MockPlayStore {
    pub async fn start_server(pool: &PgPool) -> Self {
        let api = MockServer::start().await;
        let key = json!({
            "client_email": "server@example.com",
            "private_key": SERVICE_ACCOUNT_KEY.serialize_pem(),
            "token_uri": format!("{}/token", api.uri()),
        });
        let key_file = write_temporary_file(key.to_string());
        let server = TestServer::new(pool, &create_flags(&key_file, &api.uri()));
        let store = Self {
            api,
            server,
            key_file,
        };
        store.reset_responses().await;
        store
    }

    pub async fn start_process(&self, pool: &PgPool) -> ServerProcess {
        ServerProcess::start_server(pool, &create_flags(&self.key_file, &self.api.uri())).await
    }

    /// Afterwards OAuth and acknowledgements succeed, and every purchase token is unknown.
    pub async fn reset_responses(&self) {
        self.api.reset().await;
        let token = json!({"access_token": "access-token", "expires_in": 3600});
        Mock::given(path("/token"))
            .respond_with(ResponseTemplate::new(200).set_body_json(token))
            .mount(&self.api)
            .await;
        Mock::given(path_regex(":acknowledge$"))
            .and(method("POST"))
            .and(bearer_token("access-token"))
            .respond_with(ResponseTemplate::new(204))
            .mount(&self.api)
            .await;
    }

    pub async fn add_purchase(&self, purchase_token: &str, purchase: &Value) {
        let purchase_path = format!("{PURCHASES_PATH}/subscriptionsv2/tokens/{purchase_token}");
        Mock::given(path(purchase_path))
            .and(method("GET"))
            .and(bearer_token("access-token"))
            .respond_with(ResponseTemplate::new(200).set_body_json(purchase))
            .mount(&self.api)
            .await;
    }

    /// Answers the next request whose path matches `path_pattern` with `status`.
    pub async fn fail_once(&self, path_pattern: &str, status: u16) {
        Mock::given(path_regex(path_pattern))
            .respond_with(ResponseTemplate::new(status))
            .with_priority(1)
            .up_to_n_times(1)
            .mount(&self.api)
            .await;
    }

    pub async fn find_requests(&self, path_suffix: &str) -> Vec<Request> {
        let mut requests = self.api.received_requests().await.unwrap();
        requests.retain(|request| request.url.path().ends_with(path_suffix));
        requests
    }

    pub async fn redeem_token(&self, purchase_token: &str) -> Value {
        self.server
            .redeem_receipt(&create_receipt(purchase_token))
            .await
    }

    pub async fn redeem_purchase(&self, purchase_token: &str, purchase: &Value) -> Value {
        self.add_purchase(purchase_token, purchase).await;
        self.redeem_token(purchase_token).await
    }
}

pub fn create_receipt(purchase_token: &str) -> Value {
    json!({"store": "play_store", "token": purchase_token})
}

/// An acknowledged purchase that expires in 2100; `state` omits the `SUBSCRIPTION_STATE_` prefix.
pub fn create_purchase(state: &str) -> Value {
    json!({
        "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{
            "productId": "full_access_3_months",
            "expiryTime": "2100-01-01T00:00:00Z",
            "autoRenewingPlan": {"autoRenewEnabled": true},
        }],
    })
}

pub fn create_unacknowledged_purchase(state: &str) -> Value {
    let mut purchase = create_purchase(state);
    purchase["acknowledgementState"] = json!("ACKNOWLEDGEMENT_STATE_PENDING");
    purchase
}

pub fn create_linked_purchase(state: &str, linked_token: &str) -> Value {
    let mut purchase = create_purchase(state);
    purchase["linkedPurchaseToken"] = json!(linked_token);
    purchase
}

/// Returns the store and the bearer token of an install that redeemed the purchase token "a".
pub async fn start_with_subscriber(pool: &PgPool) -> (MockPlayStore, String) {
    let store = MockPlayStore::start_server(pool).await;
    store.add_purchase("a", &create_purchase("ACTIVE")).await;
    let response = store.server.send_receipt(&create_receipt("a")).await;
    (store, response.get_token().to_owned())
}
