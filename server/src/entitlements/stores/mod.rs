//! Receipt verification.

use serde::Deserialize;
use utoipa::ToSchema;

use super::subscription::SubscriptionReport;
use crate::error::ApiResult;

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

pub struct Stores {}

impl Stores {
    /// A store that is not configured grants nothing.
    pub async fn verify_receipt(&self, _: &Receipt) -> ApiResult<Option<SubscriptionReport>> {
        Ok(None)
    }
}
