use anyhow::{Context, ensure};
use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MIN_SECRET_BYTE_COUNT: usize = 32;

#[derive(Clone, clap::Args)]
pub struct TokenConfig {
    /// HS256 secret for install tokens: at least 32 bytes, identical on every replica
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: String,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    iat: i64,
    exp: i64,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(config: &TokenConfig) -> anyhow::Result<Self> {
        let secret = config.token_secret.as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTE_COUNT,
            "TOKEN_SECRET must have at least {MIN_SECRET_BYTE_COUNT} bytes, got {}",
            secret.len()
        );
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn issue_token(&self, install_id: Uuid, now: DateTime<Utc>) -> anyhow::Result<String> {
        let claims = Claims {
            sub: install_id,
            iat: now.timestamp(),
            exp: (now + TOKEN_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .context("failed to sign the install token")
    }

    fn verify_token(&self, token: &str) -> Option<Uuid> {
        let data = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        Some(data.ok()?.claims.sub)
    }
}

/// Extractor that rejects with 401 unless the request has a valid bearer token.
pub struct AuthenticatedInstall {
    pub install_id: Uuid,
}

impl FromRequestParts<AppState> for AuthenticatedInstall {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        parts
            .headers
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
            .and_then(|(_, token)| state.token_keys.verify_token(token))
            .map(|install_id| Self { install_id })
            .ok_or(ApiError::Unauthorized)
    }
}
