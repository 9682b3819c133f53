//! The App Store Server API's status endpoint. The library's own client has a fixed address.

use std::path::PathBuf;

use anyhow::Context;
use app_store_server_library::models::{
    app_store_environment::Environment, last_transactions_item::LastTransactionsItem,
    status_response::StatusResponse,
};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;

use super::{parse_base_url, read_config_file};

const BEARER_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(5);

#[derive(Clone, clap::Args)]
pub struct AppStoreApiConfig {
    /// In-App Purchase key (.p8); enables live status from the App Store Server API
    #[arg(long, env, requires_all = ["app_store_key_id", "app_store_issuer_id", "app_store_root_certificate_file"])]
    app_store_key_file: Option<PathBuf>,

    /// Id of the In-App Purchase key
    #[arg(long, env, requires = "app_store_key_file")]
    app_store_key_id: Option<String>,

    /// Issuer id of the In-App Purchase key
    #[arg(long, env, requires = "app_store_key_file")]
    app_store_issuer_id: Option<String>,

    /// Base URL of the App Store Server API
    #[arg(long, env, value_parser = parse_base_url, default_value = "https://api.storekit.apple.com")]
    app_store_api_url: String,

    /// Base URL of the App Store Server API for Sandbox transactions
    #[arg(long, env, value_parser = parse_base_url, default_value = "https://api.storekit-sandbox.apple.com")]
    app_store_sandbox_api_url: String,
}

pub struct AppStoreApi {
    client: reqwest::Client,
    config: AppStoreApiConfig,
    bundle_id: String,
    signing_key: EncodingKey,
}

impl AppStoreApi {
    pub fn from_config(
        config: &AppStoreApiConfig,
        bundle_id: &str,
        client: &reqwest::Client,
    ) -> anyhow::Result<Option<Self>> {
        let Some(path) = &config.app_store_key_file else {
            return Ok(None);
        };
        let signing_key = EncodingKey::from_ec_pem(&read_config_file("APP_STORE_KEY_FILE", path)?)
            .context("APP_STORE_KEY_FILE is not an EC private key in PKCS #8 PEM format")?;
        let api = Self {
            client: client.clone(),
            config: config.clone(),
            bundle_id: bundle_id.to_owned(),
            signing_key,
        };
        api.sign_bearer_token()
            .context("APP_STORE_KEY_FILE is not a P-256 key")?;
        Ok(Some(api))
    }

    /// `original_transaction_id` comes from data that Apple signed, so a 404 is an error too.
    pub async fn fetch_status(
        &self,
        environment: &Environment,
        original_transaction_id: &str,
    ) -> anyhow::Result<LastTransactionsItem> {
        let base_url = match environment {
            Environment::Production => &self.config.app_store_api_url,
            _ => &self.config.app_store_sandbox_api_url,
        };
        let url = format!("{base_url}/inApps/v1/subscriptions/{original_transaction_id}");
        let request = self.client.get(url).bearer_auth(self.sign_bearer_token()?);
        let response: StatusResponse = request.send().await?.error_for_status()?.json().await?;
        // The response lists every subscription that the customer has in this app.
        let groups = response.data.unwrap_or_default();
        groups
            .into_iter()
            .flat_map(|group| group.last_transactions.unwrap_or_default())
            .find(|item| item.original_transaction_id.as_deref() == Some(original_transaction_id))
            .context("the status response omits the requested originalTransactionId")
    }

    fn sign_bearer_token(&self) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = self.config.app_store_key_id.clone();
        let now = Utc::now();
        let claims = json!({
            "iss": self.config.app_store_issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
            "iat": now.timestamp(),
            "exp": (now + BEARER_TOKEN_LIFETIME).timestamp(),
        });
        jsonwebtoken::encode(&header, &claims, &self.signing_key)
    }
}
