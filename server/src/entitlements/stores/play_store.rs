//! Google Play purchase tokens, checked with the Play Developer API.

use std::{path::PathBuf, sync::LazyLock};

use anyhow::Context;
use chrono::{DateTime, Utc};
use regex::Regex;
use reqwest::{RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use serde_json::json;

use super::{
    Product, clamp_to_past, parse_base_url, read_config_file, service_account::ServiceAccount,
};
use crate::entitlements::subscription::{SubscriptionId, SubscriptionReport};

const ID_NAMESPACE: &str = "play_store";

/// Admits only tokens that URL parsing leaves unchanged. Otherwise `a`, `a?1` and `x/../a` would
/// verify as one purchase and receive three quotas.
static PURCHASE_TOKEN_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[A-Za-z0-9_-][A-Za-z0-9._-]{0,2047}$").expect("valid pattern"));

#[derive(Clone, clap::Args)]
pub struct PlayStoreConfig {
    /// JSON key of a Google service account; Play receipts grant nothing without it
    #[arg(long, env)]
    play_store_service_account_file: Option<PathBuf>,

    /// Base URL of the Google Play Developer API
    #[arg(long, env, value_parser = parse_base_url, default_value = "https://androidpublisher.googleapis.com")]
    play_store_api_url: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Purchase {
    subscription_state: SubscriptionState,
    acknowledgement_state: Option<String>,
    linked_purchase_token: Option<String>,
    #[serde(default)]
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
enum SubscriptionState {
    /// A cancelled subscription does not renew, and grants access until its expiry.
    #[serde(
        rename = "SUBSCRIPTION_STATE_ACTIVE",
        alias = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        alias = "SUBSCRIPTION_STATE_CANCELED"
    )]
    Entitled,
    #[serde(
        rename = "SUBSCRIPTION_STATE_PENDING",
        alias = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
    )]
    NeverPaid,
    /// On hold, paused, expired or revoked.
    #[serde(other)]
    Lapsed,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
    auto_renewing_plan: Option<AutoRenewingPlan>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AutoRenewingPlan {
    // Google's JSON omits fields that are false.
    #[serde(default)]
    auto_renew_enabled: bool,
}

pub struct PlayStore {
    client: reqwest::Client,
    service_account: ServiceAccount,
    purchases_url: String,
    product_id: String,
}

impl PlayStore {
    pub fn from_config(
        config: &PlayStoreConfig,
        product: &Product,
        client: &reqwest::Client,
    ) -> anyhow::Result<Option<Self>> {
        let Some(path) = &config.play_store_service_account_file else {
            return Ok(None);
        };
        let contents = read_config_file("PLAY_STORE_SERVICE_ACCOUNT_FILE", path)?;
        Ok(Some(Self {
            client: client.clone(),
            service_account: ServiceAccount::parse_key_file(&contents)
                .context("PLAY_STORE_SERVICE_ACCOUNT_FILE is not a service account's JSON key")?,
            purchases_url: format!(
                "{}/androidpublisher/v3/applications/{}/purchases",
                config.play_store_api_url, product.bundle_id
            ),
            product_id: product.product_id.clone(),
        }))
    }

    pub async fn verify_purchase(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<SubscriptionReport>> {
        if !PURCHASE_TOKEN_PATTERN.is_match(purchase_token) {
            return Ok(None);
        }
        let requested_at = Utc::now();
        let Some(purchase) = self.fetch_purchase(purchase_token).await? else {
            return Ok(None);
        };
        let mut line_items = purchase.line_items.into_iter();
        let Some(line_item) = line_items.find(|item| item.product_id == self.product_id) else {
            return Ok(None);
        };
        let expiry_time = line_item.expiry_time.unwrap_or(requested_at);
        let expires_at = match purchase.subscription_state {
            // The linked purchase stays in force until its replacement is paid for.
            SubscriptionState::NeverPaid => return Ok(None),
            SubscriptionState::Lapsed => clamp_to_past(expiry_time),
            SubscriptionState::Entitled => {
                let acknowledgement_state = purchase.acknowledgement_state.as_deref();
                if acknowledgement_state == Some("ACKNOWLEDGEMENT_STATE_PENDING") {
                    self.acknowledge_purchase(purchase_token).await?;
                }
                expiry_time
            }
        };
        Ok(Some(SubscriptionReport {
            id: SubscriptionId::new(ID_NAMESPACE, purchase_token),
            expires_at,
            will_renew: line_item
                .auto_renewing_plan
                .map(|plan| plan.auto_renew_enabled),
            // Every answer is live, so the time of the request alone orders the reports.
            period_started_at: requested_at,
            reported_at: requested_at,
            replaced_id: purchase
                .linked_purchase_token
                .map(|token| SubscriptionId::new(ID_NAMESPACE, &token)),
        }))
    }

    async fn fetch_purchase(&self, purchase_token: &str) -> anyhow::Result<Option<Purchase>> {
        let url = format!(
            "{}/subscriptionsv2/tokens/{purchase_token}",
            self.purchases_url
        );
        let response = self.send_authorized(self.client.get(url)).await?;
        match response.status() {
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => Ok(None),
            _ => Ok(Some(response.error_for_status()?.json().await?)),
        }
    }

    /// Google refunds a purchase that is not acknowledged within three days.
    async fn acknowledge_purchase(&self, purchase_token: &str) -> anyhow::Result<()> {
        let url = format!(
            "{}/subscriptions/{}/tokens/{purchase_token}:acknowledge",
            self.purchases_url, self.product_id
        );
        let request = self.client.post(url).json(&json!({}));
        let status = self.send_authorized(request).await?.status();
        anyhow::ensure!(status.is_success(), "acknowledge returned status {status}");
        Ok(())
    }

    async fn send_authorized(&self, request: RequestBuilder) -> anyhow::Result<Response> {
        let access_token = self.service_account.get_access_token(&self.client).await?;
        let response = request.bearer_auth(access_token).send().await?;
        if response.status() == StatusCode::UNAUTHORIZED {
            self.service_account.discard_access_token().await;
        }
        Ok(response)
    }
}
