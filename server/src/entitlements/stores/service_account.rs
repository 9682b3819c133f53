//! OAuth 2.0 access tokens for a Google service account (RFC 7523).

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const REFRESH_MARGIN: TimeDelta = TimeDelta::minutes(1);

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: String,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

#[derive(Clone)]
struct AccessToken {
    value: String,
    refresh_at: DateTime<Utc>,
}

pub struct ServiceAccount {
    client_email: String,
    token_uri: String,
    signing_key: EncodingKey,
    cached_token: Mutex<Option<AccessToken>>,
}

impl ServiceAccount {
    pub fn parse_key_file(contents: &[u8]) -> anyhow::Result<Self> {
        let file: KeyFile = serde_json::from_slice(contents)?;
        Ok(Self {
            signing_key: EncodingKey::from_rsa_pem(file.private_key.as_bytes())
                .context("private_key is not an RSA key in PEM format")?,
            client_email: file.client_email,
            token_uri: file.token_uri,
            cached_token: Mutex::new(None),
        })
    }

    pub async fn get_access_token(&self, client: &reqwest::Client) -> anyhow::Result<String> {
        // The lock is not held during the request, or callers would queue up in an outage.
        let cached_token = self.cached_token.lock().await.clone();
        if let Some(token) = cached_token.filter(|token| Utc::now() < token.refresh_at) {
            return Ok(token.value);
        }
        let token = self.fetch_access_token(client).await?;
        *self.cached_token.lock().await = Some(token.clone());
        Ok(token.value)
    }

    pub async fn discard_access_token(&self) {
        *self.cached_token.lock().await = None;
    }

    async fn fetch_access_token(&self, client: &reqwest::Client) -> anyhow::Result<AccessToken> {
        let now = Utc::now();
        let claims = json!({
            "iss": self.client_email,
            "aud": self.token_uri,
            "scope": SCOPE,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.signing_key)?;
        let form = [("grant_type", GRANT_TYPE), ("assertion", &assertion)];
        let response = client.post(&self.token_uri).form(&form).send().await?;
        let status = response.status();
        anyhow::ensure!(status.is_success(), "token_uri returned status {status}");
        let response: TokenResponse = response.json().await?;
        Ok(AccessToken {
            value: response.access_token,
            refresh_at: now + TimeDelta::seconds(response.expires_in.into()) - REFRESH_MARGIN,
        })
    }
}
