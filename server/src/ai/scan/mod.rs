//! `POST /ai/scan`.

mod description;
mod form;
mod label;
mod meal_photo;
mod model_food;
mod photo;

use std::sync::Arc;

use axum::{
    Json,
    extract::{DefaultBodyLimit, State},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use photo::PhotoProcessor;

use super::{AiServices, item::ScanItem};
use crate::{
    entitlements::FullAccess,
    error::{ApiError, ApiResult, ErrorBody},
    quota::{self, Feature},
    state::AppState,
};
use form::{MAX_FORM_BYTES, ScanForm, ScanRequest};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(scan_food))
        .layer(DefaultBodyLimit::max(MAX_FORM_BYTES))
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Estimate {
    #[schema(min_items = 1)]
    items: Vec<ScanItem>,
    /// The parts of a description that produced no item, in the user's words.
    unmatched_text: Vec<String>,
}

impl From<Vec<ScanItem>> for Estimate {
    fn from(items: Vec<ScanItem>) -> Self {
        Self {
            items,
            unmatched_text: Vec::new(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ScanUsage {
    scans_used: i32,
    /// The instant at which the oldest counted scan expires; null if `scansUsed` is 0.
    #[schema(required)]
    resets_on: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
struct ScanResponse {
    #[serde(flatten)]
    #[schema(inline)]
    estimate: Estimate,
    usage: ScanUsage,
}

/// Estimate the foods in a description, a meal photo or a label photo
#[utoipa::path(post, path = "/ai/scan", security(("bearer" = [])),
    request_body(content = ScanForm, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "At least one item", body = ScanResponse),
        (status = "default", description = "Error; costs no quota", body = ErrorBody),
    ),
)]
async fn scan_food(
    State(pool): State<PgPool>,
    State(ai): State<Arc<AiServices>>,
    access: FullAccess,
    request: ScanRequest,
) -> ApiResult<Json<ScanResponse>> {
    let operation = create_estimate(&pool, &ai, request);
    let (estimate, usage) = quota::run_with_quota(&pool, &access, Feature::Scan, operation).await?;
    Ok(Json(ScanResponse {
        estimate,
        usage: ScanUsage {
            scans_used: usage.used,
            resets_on: usage.resets_on,
        },
    }))
}

async fn create_estimate(
    pool: &PgPool,
    ai: &AiServices,
    request: ScanRequest,
) -> ApiResult<Estimate> {
    let estimate = match request {
        ScanRequest::Describe { text } => description::scan_description(pool, ai, &text).await?,
        ScanRequest::Meal { photo, note } => meal_photo::scan_meal_photo(pool, ai, photo, &note)
            .await?
            .into(),
        ScanRequest::Label { photo } => vec![label::scan_label(ai, photo).await?].into(),
    };
    if estimate.items.is_empty() {
        return Err(ApiError::NoFoodFound);
    }
    Ok(estimate)
}
