//! A client for the subset of the OpenAI chat API that llama.cpp, Ollama and vLLM share.

use std::time::Duration;

use anyhow::ensure;
use base64::prelude::{BASE64_STANDARD, Engine};
use reqwest::{StatusCode, redirect::Policy};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::{Value, json};
use tokio::sync::Semaphore;

use super::{config::InferenceConfig, reply_schema::ReplySchema};
use crate::error::{ApiError, ApiResult};

const MAX_RESPONSE_BYTES: usize = 256 * 1024;
const MAX_COMPLETION_TOKENS: u32 = 1536;
const TEXT_TEMPERATURE: f64 = 0.3;

#[derive(Serialize)]
#[serde(tag = "role", content = "content", rename_all = "lowercase")]
pub enum ChatMessage {
    System(String),
    User(String),
    Assistant(String),
    #[serde(rename = "user")]
    UserParts(Vec<Value>),
}

impl ChatMessage {
    pub fn with_jpeg(text: &str, jpeg: &[u8]) -> Self {
        let url = format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(jpeg));
        Self::UserParts(vec![
            json!({ "type": "text", "text": text }),
            json!({ "type": "image_url", "image_url": { "url": url } }),
        ])
    }
}

/// No variant holds response content, because an inference server can echo the request in it.
#[derive(Debug, thiserror::Error)]
pub enum InferenceError {
    #[error("the connection failed")]
    Connection,
    #[error("the HTTP status is {0}")]
    Status(StatusCode),
    #[error("the request exceeded INFERENCE_TIMEOUT_SECONDS")]
    Timeout,
    #[error("finish_reason is not `stop`, or content is empty")]
    Incomplete,
    #[error("the response does not match the expected schema")]
    Malformed,
    #[error("the response is outside the limit for {0}")]
    OutOfRange(&'static str),
}

impl From<InferenceError> for ApiError {
    fn from(error: InferenceError) -> Self {
        tracing::warn!("inference failed: {error}");
        match error {
            InferenceError::Timeout => Self::Timeout,
            _ => Self::Unavailable("the inference model"),
        }
    }
}

#[derive(Serialize)]
#[serde(tag = "type", content = "json_schema", rename_all = "snake_case")]
enum ResponseFormat {
    JsonSchema {
        name: &'static str,
        schema: ReplySchema,
    },
}

#[derive(Serialize)]
struct ChatRequest<'a> {
    model: &'a str,
    messages: &'a [ChatMessage],
    stream: bool,
    max_tokens: u32,
    temperature: f64,
    #[serde(skip_serializing_if = "Option::is_none")]
    response_format: Option<ResponseFormat>,
    #[serde(skip_serializing_if = "Option::is_none")]
    reasoning_effort: Option<&'a str>,
}

#[derive(Deserialize)]
struct ChatResponse {
    choices: [Choice; 1],
}

#[derive(Deserialize)]
struct Choice {
    finish_reason: Option<String>,
    message: ChoiceMessage,
}

#[derive(Deserialize)]
struct ChoiceMessage {
    content: Option<String>,
}

pub struct InferenceClient {
    http_client: reqwest::Client,
    endpoint: String,
    model: String,
    api_key: Option<String>,
    reasoning_effort: Option<String>,
    timeout: Duration,
    request_permits: Semaphore,
}

impl InferenceClient {
    /// Returns `None` when no model is configured.
    pub fn from_config(config: &InferenceConfig) -> anyhow::Result<Option<Self>> {
        let (Some(url), Some(model)) = (&config.inference_url, &config.inference_model) else {
            return Ok(None);
        };
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "INFERENCE_URL must start with http:// or https://"
        );
        // Photos and questions must reach the configured host only.
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .redirect(Policy::none())
            .build()?;
        Ok(Some(Self {
            http_client,
            endpoint: format!("{}/chat/completions", url.as_str().trim_end_matches('/')),
            model: model.clone(),
            api_key: config.inference_api_key.clone(),
            reasoning_effort: config.inference_reasoning_effort.clone(),
            timeout: Duration::from_secs(config.inference_timeout_seconds),
            request_permits: Semaphore::new(config.inference_concurrency.into()),
        }))
    }

    pub async fn complete_text(&self, messages: &[ChatMessage]) -> ApiResult<String> {
        Ok(self
            .request_completion(messages, TEXT_TEMPERATURE, None)
            .await?)
    }

    /// `messages` must also describe `schema`, which llama.cpp does not show to the model.
    pub async fn complete_json<T: DeserializeOwned>(
        &self,
        messages: &[ChatMessage],
        schema_name: &'static str,
        schema: ReplySchema,
    ) -> ApiResult<T> {
        let response_format = ResponseFormat::JsonSchema {
            name: schema_name,
            schema,
        };
        let content = self
            .request_completion(messages, 0.0, Some(response_format))
            .await?;
        Ok(serde_json::from_str(&content).map_err(|_| InferenceError::Malformed)?)
    }

    async fn request_completion(
        &self,
        messages: &[ChatMessage],
        temperature: f64,
        response_format: Option<ResponseFormat>,
    ) -> Result<String, InferenceError> {
        let request = ChatRequest {
            model: &self.model,
            messages,
            stream: false,
            max_tokens: MAX_COMPLETION_TOKENS,
            temperature,
            response_format,
            reasoning_effort: self.reasoning_effort.as_deref(),
        };
        let body = tokio::time::timeout(self.timeout, self.send_request(&request))
            .await
            .map_err(|_| InferenceError::Timeout)??;
        let ChatResponse { choices: [choice] } =
            serde_json::from_slice(&body).map_err(|_| InferenceError::Malformed)?;
        let content = choice.message.content.unwrap_or_default();
        if choice.finish_reason.as_deref() != Some("stop") || content.trim().is_empty() {
            return Err(InferenceError::Incomplete);
        }
        Ok(content.trim().to_owned())
    }

    async fn send_request(&self, request: &ChatRequest<'_>) -> Result<Vec<u8>, InferenceError> {
        let _permit = self.request_permits.acquire().await;
        let mut builder = self.http_client.post(&self.endpoint).json(request);
        if let Some(api_key) = &self.api_key {
            builder = builder.bearer_auth(api_key);
        }
        let map_error = |_| InferenceError::Connection;
        let mut response = builder.send().await.map_err(map_error)?;
        if !response.status().is_success() {
            return Err(InferenceError::Status(response.status()));
        }
        let mut body = Vec::new();
        while let Some(chunk) = response.chunk().await.map_err(map_error)? {
            body.extend_from_slice(&chunk);
            if body.len() > MAX_RESPONSE_BYTES {
                return Err(InferenceError::OutOfRange("body size"));
            }
        }
        Ok(body)
    }
}
