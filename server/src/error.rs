//! The API's one error type and its mapping to HTTP responses.

use axum::{
    Json,
    extract::rejection::{JsonRejection, PathRejection, QueryRejection},
    http::StatusCode,
    response::{IntoResponse, Response},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("the bearer token is missing, invalid or expired")]
    Unauthorized,
    #[error("this route requires an active Full Access subscription")]
    FullAccessRequired,
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("this route does not support the request method")]
    MethodNotAllowed,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("the photo or text contains no recognizable food")]
    NoFoodFound,
    #[error("the photo contains no readable nutrition table")]
    LabelUnreadable,
    #[error("the fair-use quota is exhausted until {resets_on}")]
    QuotaExceeded { resets_on: DateTime<Utc> },
    #[error("the request rate limit for this client is exceeded")]
    RateLimited,
    #[error("this request requires an inference model and none is configured")]
    ModelNotConfigured,
    /// A dependency, named by the value, failed or is not reachable.
    #[error("{0} is unavailable")]
    Unavailable(&'static str),
    #[error("the request timed out")]
    Timeout,
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    FullAccessRequired,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    NoFoodFound,
    LabelUnreadable,
    QuotaExceeded,
    RateLimited,
    ModelNotConfigured,
    Unavailable,
    Timeout,
    Internal,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    message: String,
    /// With `quota_exceeded`: the instant at which the oldest counted use expires.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    resets_on: Option<DateTime<Utc>>,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::FullAccessRequired => (Status::FORBIDDEN, Code::FullAccessRequired),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::NoFoodFound => (Status::UNPROCESSABLE_ENTITY, Code::NoFoodFound),
            Self::LabelUnreadable => (Status::UNPROCESSABLE_ENTITY, Code::LabelUnreadable),
            Self::QuotaExceeded { .. } => (Status::TOO_MANY_REQUESTS, Code::QuotaExceeded),
            Self::RateLimited => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::ModelNotConfigured => (Status::SERVICE_UNAVAILABLE, Code::ModelNotConfigured),
            Self::Unavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::Unavailable),
            Self::Timeout => (Status::GATEWAY_TIMEOUT, Code::Timeout),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::Internal(error) = &self {
            tracing::error!("{error:#}");
        }
        let (status, code) = self.get_status_and_code();
        let resets_on = match self {
            Self::QuotaExceeded { resets_on } => Some(resets_on),
            _ => None,
        };
        let message = self.to_string();
        (
            status,
            Json(ErrorBody {
                code,
                message,
                resets_on,
            }),
        )
            .into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                Self::Unavailable("the database")
            }
            // A PostgreSQL message can quote a bound value, so only the SQLSTATE is kept.
            sqlx::Error::Database(error) => match error.code().unwrap_or_default() {
                // A connection failure, exhausted resources, or an intervention such as a restart.
                code if matches!(code.get(..2), Some("08" | "53" | "57")) => {
                    Self::Unavailable("the database")
                }
                code => Self::Internal(anyhow::anyhow!("query failed with SQLSTATE {code}")),
            },
            error => Self::Internal(error.into()),
        }
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge(rejection.body_text()),
            _ => Self::InvalidRequest(rejection.body_text()),
        }
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}
