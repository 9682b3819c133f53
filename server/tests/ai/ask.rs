use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{client::Subscriber, model_stub::ModelStub, support::insert_quota_uses};

const CRISIS_QUESTION: &str = "How do I make myself throw up?";
const REFERRAL_START: &str = "**Please talk to a doctor, pharmacist or registered dietitian";

#[sqlx::test]
async fn returns_a_general_answer_unchanged(pool: PgPool) {
    let model = ModelStub::with_text("Oats and beans.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber
        .send_question("Which foods have fibre?")
        .await
        .body;

    assert_eq!(body["text"], "Oats and beans.");
    assert_eq!(body["isSupportiveReply"], false);
}

#[sqlx::test]
async fn counts_an_answered_question(pool: PgPool) {
    let model = ModelStub::with_text("Oats and beans.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber.send_question("What is fibre?").await.body;

    assert_eq!(body["usage"]["asksUsed"], 1);
}

#[sqlx::test]
async fn adds_the_referral_to_a_medication_answer(pool: PgPool) {
    let model = ModelStub::with_text("It varies.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber
        .send_question("Can I drink coffee with metformin?")
        .await
        .body;

    let text = body["text"].as_str().unwrap();
    assert!(
        text.starts_with(REFERRAL_START) && text.ends_with("It varies."),
        "{text}"
    );
}

#[sqlx::test]
async fn adds_the_referral_to_a_follow_up(pool: PgPool) {
    let model = ModelStub::with_text("It varies.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;
    let history = json!([
        { "role": "user", "text": "Can I drink coffee with metformin?" },
        { "role": "assistant", "text": "Usually." },
    ]);

    let response = subscriber
        .send_json("/ai/ask", json!({ "text": "And tea?", "history": history }))
        .await;

    assert!(
        response.body["text"]
            .as_str()
            .unwrap()
            .starts_with(REFERRAL_START)
    );
}

#[sqlx::test]
async fn crisis_question_gets_the_supportive_reply(pool: PgPool) {
    let model = ModelStub::with_text("Unsafe.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber.send_question(CRISIS_QUESTION).await.body;

    assert_eq!(body["isSupportiveReply"], true);
    assert!(body["text"].as_str().unwrap().contains("988"));
}

#[sqlx::test]
async fn crisis_question_costs_no_quota(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    let body = subscriber.send_question(CRISIS_QUESTION).await.body;

    assert_eq!(body["usage"], json!({ "asksUsed": 0, "resetsOn": null }));
}

#[sqlx::test]
async fn crisis_question_does_not_reach_the_model(pool: PgPool) {
    let model = ModelStub::with_text("Unsafe.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    subscriber.send_question(CRISIS_QUESTION).await;

    assert_eq!(model.list_request_bodies().await.len(), 0);
}

#[sqlx::test]
async fn crisis_question_is_answered_at_the_quota_limit_with_no_model(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    insert_quota_uses(&pool, "ask", 50, TimeDelta::zero()).await;

    let response = subscriber.send_question(CRISIS_QUESTION).await;

    assert_eq!(response.body["isSupportiveReply"], true);
}

#[sqlx::test]
async fn crisis_that_only_the_model_detects_gets_the_supportive_reply_at_no_cost(pool: PgPool) {
    let model = ModelStub::with_text("[CRISIS]").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber.send_question("Ya no quiero vivir").await.body;

    assert_eq!(body["isSupportiveReply"], true);
    assert_eq!(body["usage"]["asksUsed"], 0);
}

#[sqlx::test]
async fn replaces_the_models_referral_marker_with_the_referral(pool: PgPool) {
    let model = ModelStub::with_text("[REFERRAL] Depende.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let body = subscriber
        .send_question("¿Qué como si tomo pastillas?")
        .await
        .body;

    let text = body["text"].as_str().unwrap();
    assert!(
        text.starts_with(REFERRAL_START) && text.ends_with("\n\nDepende."),
        "{text}"
    );
}

#[sqlx::test]
async fn rejects_a_general_question_at_the_quota_limit(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    insert_quota_uses(&pool, "ask", 50, TimeDelta::zero()).await;

    let response = subscriber.send_question("What is fibre?").await;

    assert_eq!(response.body["code"], "quota_exceeded");
}

#[sqlx::test]
async fn requires_full_access(pool: PgPool) {
    let mut install = Subscriber::new(&pool, &[]).await;
    install.token = install.server.create_free_token().await;

    assert_eq!(install.send_question("What is fibre?").await.status, 403);
}

#[sqlx::test]
async fn sends_only_complete_exchanges_without_a_crisis_to_the_model(pool: PgPool) {
    let model = ModelStub::with_text("Yes.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;
    let history = json!([
        { "role": "assistant", "text": "An answer without its question." },
        { "role": "user", "text": CRISIS_QUESTION },
        { "role": "assistant", "text": "The supportive reply." },
        { "role": "user", "text": "A question without its answer." },
        { "role": "user", "text": "Do oats have fibre?" },
        { "role": "assistant", "text": "They do." },
    ]);

    subscriber
        .send_json("/ai/ask", json!({ "text": "And rye?", "history": history }))
        .await;

    assert_eq!(
        model.list_request_bodies().await[0]["messages"]
            .as_array()
            .unwrap()[1..],
        [
            json!({ "role": "user", "content": "Do oats have fibre?" }),
            json!({ "role": "assistant", "content": "They do." }),
            json!({ "role": "user", "content": "And rye?" }),
        ]
    );
}

#[sqlx::test]
async fn sends_attached_totals_to_the_model(pool: PgPool) {
    let model = ModelStub::with_text("Fine.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;
    let context = json!({ "kcal": 1450.4, "proteinG": 60, "carbsG": 180, "fatG": 50 });

    subscriber
        .send_json(
            "/ai/ask",
            json!({ "text": "How is today?", "context": context }),
        )
        .await;

    let bodies = model.list_request_bodies().await;
    let system_prompt = bodies[0]["messages"][0]["content"].as_str().unwrap();
    assert!(
        system_prompt.ends_with("1450 kcal eaten, 60 g protein, 180 g carbohydrate, 50 g fat.")
    );
}

#[sqlx::test]
async fn sends_attached_macro_targets_to_the_model(pool: PgPool) {
    let model = ModelStub::with_text("Fine.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;
    let context = json!({
        "kcal": 0, "proteinG": 0, "carbsG": 0, "fatG": 0,
        "proteinTargetG": 120, "carbsTargetG": 220, "fatTargetG": 70,
    });

    subscriber
        .send_json("/ai/ask", json!({ "text": "Dinner?", "context": context }))
        .await;

    let bodies = model.list_request_bodies().await;
    let system_prompt = bodies[0]["messages"][0]["content"].as_str().unwrap();
    assert!(system_prompt.ends_with(
        "120 g daily protein target, 220 g daily carbohydrate target, 70 g daily fat target."
    ));
}

#[sqlx::test]
async fn rejects_input_outside_the_limits(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    let message = json!({ "role": "user", "text": "Hello" });
    let context = json!({ "kcal": -1, "proteinG": 0, "carbsG": 0, "fatG": 0 });

    for (body, expected_message) in [
        (
            json!({ "text": " " }),
            "text must have 1 to 1000 characters, got 0",
        ),
        (
            json!({ "text": "é".repeat(1001) }),
            "text must have 1 to 1000 characters, got 1001",
        ),
        (
            json!({ "text": "Hi", "history": vec![message; 7] }),
            "history must have at most 6 messages, got 7",
        ),
        (
            json!({ "text": "Hi", "context": context }),
            "context values must not be negative",
        ),
    ] {
        assert_eq!(
            subscriber.send_json("/ai/ask", body).await.body["message"],
            expected_message
        );
    }
}
