//! App Store signed transactions.

use std::path::PathBuf;

use anyhow::Context;
use app_store_server_library::{
    models::{
        app_store_environment::Environment, auto_renew_status::AutoRenewStatus,
        jws_transaction_decoded_payload::JWSTransactionDecodedPayload, status::Status,
    },
    signed_data_verifier::SignedDataVerifier,
};

use super::{
    Product,
    app_store_api::{AppStoreApi, AppStoreApiConfig},
    clamp_to_past, read_config_file,
};
use crate::entitlements::subscription::{SubscriptionId, SubscriptionReport};

#[derive(Clone, clap::Args)]
pub struct AppStoreConfig {
    /// DER file of Apple Root CA - G3; App Store receipts grant nothing without it
    #[arg(long, env, requires = "app_store_app_id")]
    app_store_root_certificate_file: Option<PathBuf>,

    /// The app's numeric Apple ID in App Store Connect
    #[arg(long, env, requires = "app_store_root_certificate_file")]
    app_store_app_id: Option<i64>,

    /// Accept the free Sandbox transactions that App Review and TestFlight send
    #[arg(long, env)]
    app_store_allow_sandbox: bool,

    #[command(flatten)]
    api: AppStoreApiConfig,
}

pub struct AppStore {
    verifiers: Vec<Verifier>,
    api: Option<AppStoreApi>,
}

impl AppStore {
    pub fn from_config(
        config: &AppStoreConfig,
        product: &Product,
        client: &reqwest::Client,
    ) -> anyhow::Result<Option<Self>> {
        let Some(path) = &config.app_store_root_certificate_file else {
            return Ok(None);
        };
        let root_certificate = read_config_file("APP_STORE_ROOT_CERTIFICATE_FILE", path)?;
        x509_parser::parse_x509_certificate(&root_certificate)
            .context("APP_STORE_ROOT_CERTIFICATE_FILE is not a DER certificate")?;

        // The library skips signature checks in the other environments (Xcode and LocalTesting).
        let mut environments = vec![Environment::Production];
        if config.app_store_allow_sandbox {
            environments.push(Environment::Sandbox);
        }
        let mut verifiers = Vec::new();
        for environment in environments {
            // Online checks are off, so certificates are judged at the transaction's signedDate.
            let signatures = SignedDataVerifier::new(
                vec![root_certificate.clone()],
                environment.clone(),
                product.bundle_id.clone(),
                config.app_store_app_id,
                false,
            )?;
            verifiers.push(Verifier {
                signatures,
                environment,
                product_id: product.product_id.clone(),
            });
        }
        let api = AppStoreApi::from_config(&config.api, &product.bundle_id, client)?;
        Ok(Some(Self { verifiers, api }))
    }

    pub async fn verify_transaction(
        &self,
        signed_transaction: &str,
        signed_renewal_info: Option<&str>,
    ) -> anyhow::Result<Option<SubscriptionReport>> {
        for verifier in &self.verifiers {
            if let Some(transaction) = verifier.decode_transaction(signed_transaction) {
                return match &self.api {
                    Some(api) => verifier.fetch_live_report(api, transaction).await,
                    None => Ok(verifier.create_report(transaction, signed_renewal_info)),
                };
            }
        }
        Ok(None)
    }
}

/// Verifies signed data of one App Store environment.
struct Verifier {
    signatures: SignedDataVerifier,
    environment: Environment,
    product_id: String,
}

impl Verifier {
    /// Checks the certificate chain, signature, bundle id, environment and product id.
    fn decode_transaction(&self, signed_transaction: &str) -> Option<JWSTransactionDecodedPayload> {
        self.signatures
            .verify_and_decode_signed_transaction(signed_transaction)
            .ok()
            .filter(|transaction| transaction.product_id.as_ref() == Some(&self.product_id))
    }

    /// Renewal info that is invalid or belongs to another subscription is ignored.
    fn create_report(
        &self,
        transaction: JWSTransactionDecodedPayload,
        signed_renewal_info: Option<&str>,
    ) -> Option<SubscriptionReport> {
        let original_id = transaction.original_transaction_id?;
        let (grace_expires_at, renew_status) = signed_renewal_info
            .and_then(|signed| self.signatures.verify_and_decode_renewal_info(signed).ok())
            .filter(|info| info.original_transaction_id.as_ref() == Some(&original_id))
            .map(|info| (info.grace_period_expires_date, info.auto_renew_status))
            .unwrap_or_default();
        let paid_until = transaction.expires_date?;
        let namespace = match self.environment {
            Environment::Production => "app_store",
            _ => "app_store_sandbox",
        };
        Some(SubscriptionReport {
            id: SubscriptionId::new(namespace, &original_id),
            expires_at: match transaction.revocation_date {
                Some(revoked_at) => clamp_to_past(revoked_at),
                None => paid_until.max(grace_expires_at.unwrap_or(paid_until)),
            },
            will_renew: renew_status.map(|status| status == AutoRenewStatus::On),
            period_started_at: transaction.purchase_date?,
            reported_at: transaction.signed_date?,
            replaced_id: None,
        })
    }

    /// Reports the subscription's latest transaction, which can be newer than the device's.
    async fn fetch_live_report(
        &self,
        api: &AppStoreApi,
        device_transaction: JWSTransactionDecodedPayload,
    ) -> anyhow::Result<Option<SubscriptionReport>> {
        let Some(original_id) = device_transaction.original_transaction_id else {
            return Ok(None);
        };
        let latest = api.fetch_status(&self.environment, &original_id).await?;
        let signed_transaction = latest.signed_transaction_info.unwrap_or_default();
        let transaction = self
            .decode_transaction(&signed_transaction)
            .context("signedTransactionInfo failed verification or names another product")?;
        let mut report = self
            .create_report(transaction, latest.signed_renewal_info.as_deref())
            .context("signedTransactionInfo lacks a required field")?;
        if !matches!(
            latest.status,
            Some(Status::Active | Status::BillingGracePeriod)
        ) {
            report.expires_at = clamp_to_past(report.expires_at);
        }
        Ok(Some(report))
    }
}
