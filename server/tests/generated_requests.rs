//! Malformed and oversized requests, derived from the OpenAPI document for every operation.

mod support;

use std::sync::LazyLock;

use axum::{
    body::Body,
    http::{Request, header},
};
use itertools::Itertools;
use platenote_server::router::create_openapi_document;
use serde_json::{Map, Value, json};
use sqlx::PgPool;
use support::{TestResponse, TestServer};
use url::form_urlencoded::byte_serialize;

/// Exceeds the body limit of every route.
const OVERSIZED_BYTE_COUNT: usize = 9 * 1024 * 1024;

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(create_openapi_document()));

fn resolve_schema(schema: &Value) -> &Value {
    match schema["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(&reference[1..]).unwrap(),
        None if schema["oneOf"].is_array() => resolve_schema(&schema["oneOf"][0]),
        None => schema,
    }
}

fn list_entries(object: &Value) -> impl Iterator<Item = (&String, &Value)> {
    object.as_object().into_iter().flatten()
}

fn create_valid_value(schema: &Value) -> Value {
    let schema = resolve_schema(schema);
    match (schema["type"].as_str(), schema["enum"].as_array()) {
        (_, Some(variants)) => variants.last().unwrap().clone(),
        (Some("object"), _) => list_entries(&schema["properties"])
            .map(|(name, property)| (name.clone(), create_valid_value(property)))
            .collect(),
        (Some("array"), _) => json!([create_valid_value(&schema["items"])]),
        (Some("string"), _) if schema["format"] == "uuid" => json!(uuid::Uuid::nil()),
        // Valid as text and as a barcode.
        (Some("string"), _) => json!("12345670"),
        _ => json!(1),
    }
}

/// Returns copies of a valid value, each with one part replaced or removed.
fn list_mutations(schema: &Value) -> Vec<Value> {
    let schema = resolve_schema(schema);
    let valid_value = create_valid_value(schema);
    let mut mutations = vec![
        json!(null),
        json!(true),
        json!(-1),
        json!(f64::MAX),
        json!([[]]),
        json!({}),
        json!(""),
        json!("a\0\u{202e}\u{10ffff}🍌 ':*&|!(\\%"),
        json!("é".repeat(10_000)),
    ];
    mutations.extend(schema["enum"].as_array().into_iter().flatten().cloned());
    if let Some(max_length) = schema["maxLength"].as_u64() {
        // One character that transliterates to several words.
        mutations.push(json!("㎯".repeat(max_length as usize)));
    }
    if let Some(items) = schema.get("items") {
        mutations.push(json!(vec![create_valid_value(items); 1000]));
        mutations.extend(list_mutations(items).into_iter().map(|item| json!([item])));
    }
    for (name, property) in list_entries(&schema["properties"]) {
        let mut object = valid_value.clone();
        for mutation in list_mutations(property) {
            object[name] = mutation;
            mutations.push(object.clone());
        }
        object.as_object_mut().unwrap().remove(name);
        mutations.push(object);
    }
    mutations
}

fn format_text(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

#[derive(Clone)]
struct GeneratedRequest {
    method: String,
    path: &'static str,
    media_type: &'static str,
    parameters: Value,
    body: Vec<u8>,
}

struct Operation {
    valid_request: GeneratedRequest,
    /// An object schema with one property for each path or query parameter.
    parameter_schema: Value,
    body_schema: Option<&'static Value>,
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, path_item) in list_entries(&DOCUMENT["paths"]) {
        for (method, operation) in list_entries(path_item) {
            let properties: Map<_, _> = (operation["parameters"].as_array().into_iter().flatten())
                .map(|parameter| (format_text(&parameter["name"]), parameter["schema"].clone()))
                .collect();
            let parameter_schema = json!({ "type": "object", "properties": properties });
            let content = list_entries(&operation["requestBody"]["content"]).next();
            let media_type = content.map_or("text/plain", |(media_type, _)| media_type);
            let body_schema = content.map(|(_, content)| &content["schema"]);
            let valid_request = GeneratedRequest {
                method: method.to_uppercase(),
                path,
                media_type,
                parameters: create_valid_value(&parameter_schema),
                body: body_schema.map_or_else(Vec::new, |schema| {
                    encode_body(media_type, &create_valid_value(schema))
                }),
            };
            operations.push(Operation {
                valid_request,
                parameter_schema,
                body_schema,
            });
        }
    }
    operations
}

fn encode_body(media_type: &str, value: &Value) -> Vec<u8> {
    if media_type != "multipart/form-data" {
        return value.to_string().into();
    }
    let mut parts = list_entries(value).map(|(name, field)| {
        let text = format_text(field);
        format!("--x\r\nContent-Disposition: form-data; name=\"{name}\"\r\n\r\n{text}\r\n")
    });
    (parts.join("") + "--x--\r\n").into()
}

impl GeneratedRequest {
    fn with_body(&self, body: impl Into<Vec<u8>>) -> Self {
        Self {
            body: body.into(),
            ..self.clone()
        }
    }

    async fn send_to(self, server: &TestServer, token: &str) -> TestResponse {
        let mut uri = format!("{}?", self.path);
        for (name, value) in list_entries(&self.parameters) {
            let text: String = byte_serialize(format_text(value).as_bytes())
                .take(20_000)
                .collect();
            uri = uri.replace(&format!("{{{name}}}"), &text);
            if !self.path.contains(&format!("{{{name}}}")) {
                uri += &format!("{name}={text}&");
            }
        }
        let request = Request::builder()
            .method(self.method.as_str())
            .uri(uri.replace(['{', '}'], ""))
            .header(header::AUTHORIZATION, format!("Bearer {token}"))
            .header(
                header::CONTENT_TYPE,
                format!("{}; boundary=x", self.media_type),
            );
        server
            .send_request(request.body(Body::from(self.body)).unwrap())
            .await
    }
}

impl Operation {
    fn list_malformed_requests(&self) -> Vec<GeneratedRequest> {
        let valid = &self.valid_request;
        let mut requests = vec![
            valid.with_body([]),
            valid.with_body(&valid.body[..valid.body.len() / 2]),
            valid.with_body([0xff, 0xfe, 0x00]),
            valid.with_body("[".repeat(10_000)),
            GeneratedRequest {
                media_type: "image/gif",
                ..valid.clone()
            },
        ];
        for parameters in list_mutations(&self.parameter_schema) {
            requests.push(GeneratedRequest {
                parameters,
                ..valid.clone()
            });
        }
        for body in self.body_schema.into_iter().flat_map(list_mutations) {
            requests.push(valid.with_body(encode_body(valid.media_type, &body)));
        }
        requests
    }
}

async fn assert_no_internal_error(server: &TestServer, token: &str) {
    for request in list_operations()
        .iter()
        .flat_map(Operation::list_malformed_requests)
    {
        let description = format!(
            "{} {:.200} {:.400}",
            request.path,
            request.parameters.to_string(),
            String::from_utf8_lossy(&request.body)
        );
        let TestResponse { status, body, .. } = request.send_to(server, token).await;

        assert_ne!(status, 500, "{description}");
        let has_error_format = body["code"].is_string() && body["message"].is_string();
        assert!(
            status.is_success() || has_error_format,
            "{description}: {status} {body}"
        );
    }
}

/// Otherwise a mutation could be rejected before the server reads the part that it changed.
#[sqlx::test]
async fn unmodified_requests_pass_validation(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    let token = server.create_subscriber_token().await;

    for Operation { valid_request, .. } in list_operations() {
        let path = valid_request.path;
        let response = valid_request.send_to(&server, &token).await;

        assert!(
            !matches!(response.status.as_u16(), 400..=403),
            "{path}: {}",
            response.body
        );
    }
}

#[sqlx::test]
async fn malformed_requests_of_a_subscriber_cause_no_internal_error(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);

    assert_no_internal_error(&server, &server.create_subscriber_token().await).await;
}

#[sqlx::test]
async fn malformed_requests_with_an_invalid_token_cause_no_internal_error(pool: PgPool) {
    assert_no_internal_error(&TestServer::new(&pool, &[]), "invalid").await;
}

#[sqlx::test]
async fn oversized_bodies_are_rejected(pool: PgPool) {
    let server = TestServer::new(&pool, &[]);
    let token = server.create_subscriber_token().await;
    let value = json!({ "text": "a".repeat(OVERSIZED_BYTE_COUNT) });

    for operation in list_operations()
        .iter()
        .filter(|operation| operation.body_schema.is_some())
    {
        let valid = &operation.valid_request;
        let request = valid.with_body(encode_body(valid.media_type, &value));
        let response = request.send_to(&server, &token).await;

        assert_eq!(response.body["code"], "payload_too_large", "{}", valid.path);
    }
}
