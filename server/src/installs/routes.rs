use std::sync::Arc;

use axum::{
    Json,
    extract::{DefaultBodyLimit, State},
};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{TokenKeys, register_install};
use crate::{
    entitlements::stores::{Receipt, Stores},
    error::{ApiResult, ErrorBody},
    extract::JsonBody,
    state::AppState,
};

const MAX_BODY_BYTES: usize = 32 * 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_token))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TokenRequest {
    /// A random UUID that the app generates once.
    install_id: Uuid,
    #[schema(nullable = false)]
    receipt: Option<Receipt>,
}

#[derive(Serialize, ToSchema)]
struct TokenResponse {
    /// A JWT that is valid for 15 minutes.
    token: String,
}

/// Verify the receipt and issue a bearer token
///
/// A missing, invalid or expired receipt yields a token without Full Access. The body is limited
/// to 32 KiB.
#[utoipa::path(post, path = "/installs/token", request_body = TokenRequest, responses(
    (status = 200, description = "The token", body = TokenResponse),
    (status = "default", description = "Error; 503 during a store outage", body = ErrorBody),
))]
async fn create_token(
    State(pool): State<PgPool>,
    State(stores): State<Arc<Stores>>,
    State(token_keys): State<Arc<TokenKeys>>,
    JsonBody(request): JsonBody<TokenRequest>,
) -> ApiResult<Json<TokenResponse>> {
    let report = match &request.receipt {
        Some(receipt) => stores.verify_receipt(receipt).await?,
        None => None,
    };
    register_install(&pool, request.install_id, report.as_ref()).await?;
    let token = token_keys.issue_token(request.install_id, Utc::now())?;
    Ok(Json(TokenResponse { token }))
}
