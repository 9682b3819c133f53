use std::{fs, sync::Arc};

use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::{
    client::create_blank_png,
    label::US_LABEL,
    model_stub::{ModelStub, create_completion, create_model_food},
    reports::create_reporter,
};

/// Occurs in each description, note, question, answer, report and error body of this test.
const MARKER: &str = "zyxprivate";

/// The marker, a label's text, and the start of a PNG or JPEG as bytes, hexadecimal and base64.
const FORBIDDEN_STRINGS: [&str; 8] = [
    MARKER,
    "carbohydrate",
    "ihdr",
    "jfif",
    "89504e47",
    "ffd8ffe0",
    "ivborw0kggo",
    "/9j/4aaq",
];

async fn send_private_requests(pool: &PgPool) {
    let foods = json!({ "foods": [create_model_food(MARKER, 100.0, 170.0)] });
    let photo = create_blank_png(64, 64);
    for model_response in [
        create_completion(&foods.to_string(), "stop"),
        create_completion(&json!({ "foods": MARKER }).to_string(), "stop"),
        ResponseTemplate::new(400).set_body_string(MARKER),
    ] {
        let model = ModelStub::start_server(model_response).await;
        let subscriber = model.create_subscriber(pool, &[]).await;
        subscriber.send_description(&format!("two {MARKER}")).await;
        subscriber
            .send_form(&[
                ("kind", b"meal"),
                ("photo", &photo),
                ("text", MARKER.as_bytes()),
            ])
            .await;
        subscriber.send_photo("label", US_LABEL).await;
        subscriber
            .send_question(&format!("What is {MARKER}?"))
            .await;
        subscriber
            .send_json("/ai/ask", json!({ "text": "Hi", "history": MARKER }))
            .await;
    }
    let (reporter, _message) = create_reporter(pool, "554 zyxprivate").await;
    reporter
        .send_json("/ai/reports", json!({ "text": MARKER }))
        .await;
}

fn find_forbidden_strings(text: &str) -> Vec<&str> {
    let text = text.to_lowercase();
    FORBIDDEN_STRINGS
        .into_iter()
        .filter(|forbidden| text.contains(forbidden))
        .collect()
}

#[sqlx::test]
async fn logs_contain_no_photo_description_or_question(pool: PgPool) {
    let log_file = tempfile::NamedTempFile::new().unwrap();
    // A global subscriber also receives the events of spawned and blocking tasks.
    tracing_subscriber::fmt()
        .with_env_filter("trace,wiremock=off")
        .with_writer(Arc::new(log_file.reopen().unwrap()))
        .init();

    send_private_requests(&pool).await;

    let logs = String::from_utf8_lossy(&fs::read(log_file.path()).unwrap()).into_owned();
    assert!(logs.contains("inference failed"));
    assert_eq!(find_forbidden_strings(&logs), [""; 0]);
}

#[sqlx::test]
async fn tables_contain_no_photo_description_or_question(pool: PgPool) {
    send_private_requests(&pool).await;

    let dump: String = sqlx::query_scalar("SELECT schema_to_xml('public', false, false, '')::text")
        .fetch_one(&pool)
        .await
        .unwrap();

    assert!(dump.contains("<feature>ask</feature>"));
    assert_eq!(find_forbidden_strings(&dump), [""; 0]);
}
