//! Receipt verification.
//!
//! A verifier returns `None` for a receipt that proves no subscription to our product, and an error
//! when the store gives no answer, so that an outage leaves the stored state unchanged.

mod app_store;
mod app_store_api;
mod play_store;
mod service_account;

use std::{fs, path::Path, time::Duration};

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;

use super::subscription::SubscriptionReport;
use crate::error::{ApiError, ApiResult};
use app_store::{AppStore, AppStoreConfig};
use play_store::{PlayStore, PlayStoreConfig};

/// A verification makes up to three store requests, which must fit in the route's timeout.
const STORE_REQUEST_TIMEOUT: Duration = Duration::from_secs(4);
/// Access is judged on the database's clock, which can lag behind this host's.
const CLOCK_SKEW_MARGIN: TimeDelta = TimeDelta::minutes(1);

#[derive(Clone, clap::Args)]
pub struct StoresConfig {
    #[command(flatten)]
    product: Product,
    #[command(flatten)]
    app_store: AppStoreConfig,
    #[command(flatten)]
    play_store: PlayStoreConfig,
}

#[derive(Clone, clap::Args)]
struct Product {
    /// The app's iOS bundle id and Android package name
    #[arg(long, env, default_value = "app.platenote.journal")]
    bundle_id: String,

    /// Product id of the Full Access subscription in both stores
    #[arg(long, env, default_value = "full_access_3_months")]
    product_id: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Store {
    AppStore,
    PlayStore,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    pub store: Store,
    /// The App Store's signed transaction, or Google Play's purchase token.
    pub token: String,
    /// The App Store's signed renewal info, which states the grace period and the renewal status.
    #[schema(nullable = false)]
    pub renewal_info: Option<String>,
}

pub struct Stores {
    app_store: Option<AppStore>,
    play_store: Option<PlayStore>,
}

impl Stores {
    pub fn new(config: &StoresConfig) -> anyhow::Result<Self> {
        let client = reqwest::Client::builder()
            .timeout(STORE_REQUEST_TIMEOUT)
            .build()?;
        let stores = Self {
            app_store: AppStore::from_config(&config.app_store, &config.product, &client)?,
            play_store: PlayStore::from_config(&config.play_store, &config.product, &client)?,
        };
        tracing::info!(
            app_store = stores.app_store.is_some(),
            play_store = stores.play_store.is_some(),
            "configured stores"
        );
        Ok(stores)
    }

    /// A store that is not configured grants nothing.
    pub async fn verify_receipt(&self, receipt: &Receipt) -> ApiResult<Option<SubscriptionReport>> {
        match (&receipt.store, &self.app_store, &self.play_store) {
            (Store::AppStore, Some(app_store), _) => app_store
                .verify_transaction(&receipt.token, receipt.renewal_info.as_deref())
                .await
                .map_err(|error| log_outage("the App Store", error)),
            (Store::PlayStore, _, Some(play_store)) => play_store
                .verify_purchase(&receipt.token)
                .await
                .map_err(|error| log_outage("Google Play", error)),
            _ => Ok(None),
        }
    }
}

fn log_outage(store_name: &'static str, error: anyhow::Error) -> ApiError {
    // The request URL contains the purchase token or transaction id.
    let error = match error.downcast::<reqwest::Error>() {
        Ok(request_error) => request_error.without_url().into(),
        Err(error) => error,
    };
    tracing::warn!("receipt verification with {store_name} failed: {error:#}");
    ApiError::Unavailable(store_name)
}

/// Returns the expiry to store for a subscription whose state grants no access.
fn clamp_to_past(expires_at: DateTime<Utc>) -> DateTime<Utc> {
    expires_at.min(Utc::now() - CLOCK_SKEW_MARGIN)
}

fn read_config_file(variable_name: &str, path: &Path) -> anyhow::Result<Vec<u8>> {
    fs::read(path).with_context(|| format!("failed to read {variable_name} {}", path.display()))
}

/// Parses a base URL and returns it without a trailing slash.
fn parse_base_url(text: &str) -> Result<String, String> {
    match Url::parse(text) {
        Ok(url) if matches!(url.scheme(), "http" | "https") => {
            Ok(url.as_str().trim_end_matches('/').to_owned())
        }
        _ => Err("expected an http or https URL".into()),
    }
}
