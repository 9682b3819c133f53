//! A subscriber who calls the AI routes.

use std::io::Cursor;

use axum::{
    body::Body,
    http::{Request, header},
};
use image::{GrayImage, ImageFormat, Luma};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestResponse, TestServer};

pub struct Subscriber {
    pub server: TestServer,
    pub token: String,
}

impl Subscriber {
    /// `flags` are command-line flags of the `serve` subcommand.
    pub async fn new(pool: &PgPool, flags: &[&str]) -> Self {
        // Tesseract is slow while other tests occupy the cores.
        let server = TestServer::new(pool, &[&["--label-timeout-seconds=80"], flags].concat());
        let token = server.create_subscriber_token().await;
        Self { server, token }
    }

    pub async fn send_form(&self, fields: &[(&str, &[u8])]) -> TestResponse {
        let mut body = Vec::new();
        for (name, content) in fields {
            let headers =
                format!("--boundary\r\nContent-Disposition: form-data; name=\"{name}\"\r\n\r\n");
            body.extend([headers.as_bytes(), content, b"\r\n"].concat());
        }
        body.extend(b"--boundary--\r\n");
        let request = Request::post("/ai/scan")
            .header(header::AUTHORIZATION, format!("Bearer {}", self.token))
            .header(
                header::CONTENT_TYPE,
                "multipart/form-data; boundary=boundary",
            );
        self.server
            .send_request(request.body(Body::from(body)).unwrap())
            .await
    }

    pub async fn send_description(&self, text: &str) -> TestResponse {
        self.send_form(&[("kind", b"describe"), ("text", text.as_bytes())])
            .await
    }

    pub async fn send_photo(&self, kind: &str, photo: &[u8]) -> TestResponse {
        self.send_form(&[("kind", kind.as_bytes()), ("photo", photo)])
            .await
    }

    pub async fn send_json(&self, uri: &str, body: Value) -> TestResponse {
        self.server.send_json(uri, Some(&self.token), &body).await
    }

    pub async fn send_question(&self, text: &str) -> TestResponse {
        self.send_json("/ai/ask", json!({ "text": text })).await
    }

    /// `feature` is `scans` or `asks`.
    pub async fn get_use_count(&self, feature: &str) -> Value {
        self.server.get_entitlement(&self.token).await.body["usage"][feature]["used"].take()
    }
}

pub fn create_blank_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    GrayImage::from_pixel(width, height, Luma([255]))
        .write_to(&mut png, ImageFormat::Png)
        .unwrap();
    png.into_inner()
}

/// Formats a scan's items as `2 slice Toast = 145; ...`, with kcal after the equals sign.
pub fn summarize_items(response: &TestResponse) -> String {
    let items = response.body["items"].as_array().into_iter().flatten();
    let summaries: Vec<_> = items
        .map(|item| {
            let [qty, kcal] = ["qty", "kcal"].map(|key| item[key].as_f64().unwrap());
            let [unit, name] = ["unit", "name"].map(|key| item[key].as_str().unwrap());
            format!("{qty} {unit} {name} = {kcal:.0}")
        })
        .collect();
    summaries.join("; ")
}
