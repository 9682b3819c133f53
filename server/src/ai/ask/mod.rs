//! `POST /ai/ask`.

mod answer;
mod request;
mod safety;
mod safety_patterns;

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
    error::{ApiResult, ErrorBody},
    extract::JsonBody,
    quota::{self, Feature},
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
    request.validate()?;
    let risk_level = classify_question(&request.text);
    let is_supportive_reply = risk_level == RiskLevel::Crisis;
    let (text, usage) = if is_supportive_reply {
        let usage = quota::get_usage(&pool, &access.subscription_id, Feature::Ask).await?;
        (SUPPORTIVE_REPLY.to_owned(), usage)
    } else {
        quota::run_with_quota(&pool, &access, Feature::Ask, async {
            generate_answer(ai.require_inference_client()?, &request, risk_level).await
        })
        .await?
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
