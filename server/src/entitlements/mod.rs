//! Full Access: what the stores report about a subscription, and the access that it grants.

mod routes;
pub mod stores;
pub mod subscription;

use axum::{extract::FromRequestParts, http::request::Parts};

pub use routes::create_router;
use subscription::{SubscriptionId, find_subscription};

use crate::{
    error::{ApiError, ApiResult},
    installs::AuthenticatedInstall,
    state::AppState,
};

/// Extractor that rejects with 401 without a valid token, and 403 without an active subscription.
///
/// It reads the database at each request, so a token never outlasts its subscription.
pub struct FullAccess {
    pub subscription_id: SubscriptionId,
}

impl FromRequestParts<AppState> for FullAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let install = AuthenticatedInstall::from_request_parts(parts, state).await?;
        find_subscription(&state.pool, install.install_id)
            .await?
            .filter(|subscription| subscription.is_active)
            .map(|subscription| Self {
                subscription_id: subscription.id,
            })
            .ok_or(ApiError::FullAccessRequired)
    }
}
