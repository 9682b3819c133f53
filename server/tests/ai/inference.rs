use std::time::Duration;

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::{
    client::Subscriber,
    model_stub::{ModelStub, create_completion},
};

const QUESTION: &str = "What is fibre?";

/// Returns the error code and the number of asks used after the model sends `response`.
async fn ask_failing_model(pool: &PgPool, response: ResponseTemplate) -> Value {
    let model = ModelStub::start_server(response).await;
    let subscriber = model
        .create_subscriber(pool, &["--inference-timeout-seconds=1"])
        .await;
    let response = subscriber.send_question(QUESTION).await;
    json!([
        response.body["code"],
        subscriber.get_use_count("asks").await
    ])
}

#[sqlx::test]
async fn sends_the_configured_model_name_and_reasoning_effort(pool: PgPool) {
    let model = ModelStub::with_text("An answer.").await;
    let subscriber = model
        .create_subscriber(&pool, &["--inference-reasoning-effort=none"])
        .await;

    subscriber.send_question(QUESTION).await;

    let body = &model.list_request_bodies().await[0];
    assert_eq!(
        [&body["model"], &body["reasoning_effort"]],
        ["test-model", "none"]
    );
}

#[sqlx::test]
async fn sends_the_api_key_as_a_bearer_token(pool: PgPool) {
    let model = ModelStub::with_text("An answer.").await;
    let subscriber = model
        .create_subscriber(&pool, &["--inference-api-key=test-key"])
        .await;

    subscriber.send_question(QUESTION).await;

    let requests = model.0.received_requests().await.unwrap();
    assert_eq!(requests[0].headers["authorization"], "Bearer test-key");
}

#[sqlx::test]
async fn missing_model_is_an_error_that_costs_no_quota(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    let response = subscriber.send_question(QUESTION).await;

    assert_eq!(response.body["code"], "model_not_configured");
    assert_eq!(subscriber.get_use_count("asks").await, 0);
}

#[sqlx::test]
async fn malformed_response_costs_no_quota(pool: PgPool) {
    for body in ["<html>", r#"{"choices":[]}"#, r#"{"choices":[{"finish_re"#] {
        let response = ResponseTemplate::new(200).set_body_string(body);

        assert_eq!(
            ask_failing_model(&pool, response).await,
            json!(["unavailable", 0]),
            "{body}"
        );
    }
}

#[sqlx::test]
async fn truncated_completion_costs_no_quota(pool: PgPool) {
    let response = create_completion("Fibre is the part of", "length");

    assert_eq!(
        ask_failing_model(&pool, response).await,
        json!(["unavailable", 0])
    );
}

#[sqlx::test]
async fn empty_completion_costs_no_quota(pool: PgPool) {
    let response = create_completion(" ", "stop");

    assert_eq!(
        ask_failing_model(&pool, response).await,
        json!(["unavailable", 0])
    );
}

#[sqlx::test]
async fn oversized_completion_costs_no_quota(pool: PgPool) {
    for length in [5001, 300_000] {
        let response = create_completion(&"a".repeat(length), "stop");

        assert_eq!(
            ask_failing_model(&pool, response).await,
            json!(["unavailable", 0])
        );
    }
}

#[sqlx::test]
async fn error_status_costs_no_quota(pool: PgPool) {
    for status in [400, 401, 500, 503] {
        let response = ResponseTemplate::new(status);

        assert_eq!(
            ask_failing_model(&pool, response).await,
            json!(["unavailable", 0]),
            "{status}"
        );
    }
}

#[sqlx::test]
async fn slow_response_times_out_and_costs_no_quota(pool: PgPool) {
    let response = create_completion("Late.", "stop").set_delay(Duration::from_secs(600));

    assert_eq!(
        ask_failing_model(&pool, response).await,
        json!(["timeout", 0])
    );
}

#[sqlx::test]
async fn does_not_follow_a_redirect(pool: PgPool) {
    let other_host = ModelStub::with_text("An answer.").await;
    let location = format!("{}/v1/chat/completions", other_host.0.uri());

    ask_failing_model(
        &pool,
        ResponseTemplate::new(307).insert_header("location", location),
    )
    .await;

    assert_eq!(other_host.list_request_bodies().await.len(), 0);
}

#[sqlx::test]
async fn queues_requests_beyond_the_concurrency_limit(pool: PgPool) {
    let response = create_completion("Late.", "stop").set_delay(Duration::from_secs(600));
    let model = ModelStub::start_server(response).await;
    let subscriber = model
        .create_subscriber(&pool, &["--inference-concurrency=2"])
        .await;
    let questions =
        futures_util::future::join_all([(); 3].map(|()| subscriber.send_question(QUESTION)));
    let count_requests_once_all_are_reserved = async {
        while subscriber.get_use_count("asks").await != 3
            || model.list_request_bodies().await.len() < 2
        {}
        subscriber.get_use_count("asks").await;
        model.list_request_bodies().await.len()
    };

    let request_count = tokio::select! {
        _ = questions => panic!("the delayed requests completed"),
        request_count = count_requests_once_all_are_reserved => request_count,
    };

    assert_eq!(request_count, 2);
}
