//! An OpenAI-compatible server with one fixed response.

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{method, path},
};

use crate::client::Subscriber;

pub struct ModelStub(pub MockServer);

pub fn create_completion(content: &str, finish_reason: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "choices": [{
            "index": 0,
            "finish_reason": finish_reason,
            "message": { "role": "assistant", "content": content },
        }],
    }))
}

pub fn create_model_food(name: &str, grams: f64, kcal: f64) -> Value {
    json!({ "name": name, "grams": grams, "kcal": kcal, "proteinG": 5, "carbsG": 20, "fatG": 8 })
}

impl ModelStub {
    pub async fn start_server(response: ResponseTemplate) -> Self {
        let server = MockServer::start().await;
        Mock::given(method("POST"))
            .and(path("/v1/chat/completions"))
            .respond_with(response)
            .mount(&server)
            .await;
        Self(server)
    }

    pub async fn with_text(content: &str) -> Self {
        Self::start_server(create_completion(content, "stop")).await
    }

    pub async fn with_json(content: Value) -> Self {
        Self::with_text(&content.to_string()).await
    }

    /// Returns a subscriber of a server that uses this model, with further `serve` flags.
    pub async fn create_subscriber(&self, pool: &PgPool, flags: &[&str]) -> Subscriber {
        let url_flag = format!("--inference-url={}/v1", self.0.uri());
        let model_flags = [&url_flag, "--inference-model=test-model"];
        Subscriber::new(pool, &[&model_flags, flags].concat()).await
    }

    pub async fn list_request_bodies(&self) -> Vec<Value> {
        let requests = self.0.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.body_json().unwrap())
            .collect()
    }
}
