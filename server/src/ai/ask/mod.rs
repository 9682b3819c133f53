//! `POST /ai/ask`.

mod answer;
mod request;
mod safety;
mod safety_patterns;
mod unlisted_terms;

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

pub use request::MAX_MESSAGE_LENGTH;
pub use safety::{RiskLevel, classify_question};

use super::AiServices;
use crate::{
    entitlements::FullAccess,
    error::{ApiError, ApiResult, ErrorBody},
    extract::JsonBody,
    quota::{self, Feature, QuotaUsage},
    state::AppState,
};
use answer::{SUPPORTIVE_REPLY, generate_answer};
use request::AskRequest;

const MAX_BODY_BYTES: usize = 256 * 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(answer_question))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AskUsage {
    asks_used: i32,
    /// The instant at which the oldest counted question expires; null if `asksUsed` is 0.
    #[schema(required)]
    resets_on: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AskResponse {
    /// The answer in Markdown.
    #[schema(max_length = 5000)]
    text: String,
    /// True for the fixed reply to purging, self-harm or extreme restriction, which costs no quota.
    is_supportive_reply: bool,
    usage: AskUsage,
}

/// Answer a general nutrition or fitness question
#[utoipa::path(post, path = "/ai/ask", request_body = AskRequest, security(("bearer" = [])), responses(
    (status = 200, description = "The answer", body = AskResponse),
    (status = "default", description = "Error; costs no quota", body = ErrorBody),
))]
async fn answer_question(
    State(pool): State<PgPool>,
    State(ai): State<Arc<AiServices>>,
    access: FullAccess,
    JsonBody(request): JsonBody<AskRequest>,
) -> ApiResult<Json<AskResponse>> {
    request.validate_limits()?;
    let answer = answer_unless_crisis(&pool, &ai, &access, &request).await?;
    let is_supportive_reply = answer.is_none();
    let (text, usage) = match answer {
        Some(answer) => answer,
        None => (
            SUPPORTIVE_REPLY.to_owned(),
            quota::get_usage(&pool, &access.subscription_id, Feature::Ask).await?,
        ),
    };
    Ok(Json(AskResponse {
        text,
        is_supportive_reply,
        usage: AskUsage {
            asks_used: usage.used,
            resets_on: usage.resets_on,
        },
    }))
}

/// Returns `None`, and uses no quota, if the question is a crisis.
async fn answer_unless_crisis(
    pool: &PgPool,
    ai: &AiServices,
    access: &FullAccess,
    request: &AskRequest,
) -> ApiResult<Option<(String, QuotaUsage)>> {
    let risk_level = classify_question(&request.text);
    if risk_level == RiskLevel::Crisis {
        return Ok(None);
    }
    let mut is_crisis = false;
    let result = quota::run_with_quota(pool, access, Feature::Ask, async {
        let answer = generate_answer(ai.require_inference_client()?, request, risk_level).await?;
        is_crisis = answer.is_none();
        // Only an error releases the reserved use.
        answer.ok_or(ApiError::Unavailable("an answer"))
    })
    .await;
    if is_crisis {
        Ok(None)
    } else {
        result.map(Some)
    }
}
