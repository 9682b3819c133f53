use axum::{Json, extract::State};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::subscription::find_subscription;
use crate::{
    error::{ApiResult, ErrorBody},
    installs::AuthenticatedInstall,
    quota::{Feature, QuotaUsage, get_usage},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_entitlement))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Entitlement {
    full_access: bool,
    /// The instant at which access ends or ended; null without a verified subscription.
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
    /// Whether the subscription renews automatically; null if the store did not report it.
    #[schema(required)]
    will_renew: Option<bool>,
    usage: EntitlementUsage,
}

#[derive(Serialize, ToSchema)]
struct EntitlementUsage {
    scans: QuotaUsage,
    asks: QuotaUsage,
}

/// Get the install's Full Access state and fair-use counts
#[utoipa::path(get, path = "/entitlement", security(("bearer" = [])), responses(
    (status = 200, description = "The entitlement", body = Entitlement),
    (status = "default", description = "Error; 401 without a valid token", body = ErrorBody),
))]
async fn get_entitlement(
    State(pool): State<PgPool>,
    install: AuthenticatedInstall,
) -> ApiResult<Json<Entitlement>> {
    let entitlement = match find_subscription(&pool, install.install_id).await? {
        Some(subscription) => Entitlement {
            full_access: subscription.is_active,
            expires_at: Some(subscription.expires_at),
            will_renew: subscription.will_renew,
            usage: EntitlementUsage {
                scans: get_usage(&pool, &subscription.id, Feature::Scan).await?,
                asks: get_usage(&pool, &subscription.id, Feature::Ask).await?,
            },
        },
        None => Entitlement {
            full_access: false,
            expires_at: None,
            will_renew: None,
            usage: EntitlementUsage {
                scans: QuotaUsage::with_no_uses(Feature::Scan),
                asks: QuotaUsage::with_no_uses(Feature::Ask),
            },
        },
    };
    Ok(Json(entitlement))
}
