//! The `describe` kind of `POST /ai/scan`: its response, quota and model fallback.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::{
    client::{Subscriber, summarize_items},
    model_stub::{ModelStub, create_model_food},
    support::{import_csv_rows, insert_quota_uses},
};

const BANANA_ROW: &str = "1,Banana,,,g,90,1,23,0.5,,12,1 medium=120|1 large=140";

fn create_entry_reply(entry: u32, name: &str) -> Value {
    let mut food = create_model_food(name, 150.0, 250.0);
    food["entry"] = entry.into();
    json!({ "foods": [food] })
}

#[sqlx::test]
async fn returns_nutrients_for_the_whole_quantity(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;

    let response = Subscriber::new(&pool, &[])
        .await
        .send_description("2 bananas")
        .await;

    assert_eq!(
        response.body["items"],
        json!([{
            "name": "Banana", "qty": 2.0, "unit": "medium",
            "kcal": 216.0, "proteinG": 2.4, "carbsG": 55.2, "fatG": 1.2, "fiberG": null, "sugarG": 28.8,
            "gramsPerUnit": 120.0, "baseUnit": "g", "baseAmountPerUnit": 120.0,
            "portions": [{ "label": "1 medium", "amount": 120.0 }, { "label": "1 large", "amount": 140.0 }],
            "nutrientSource": "catalog",
        }])
    );
}

#[sqlx::test]
async fn measures_a_drink_of_unknown_density_in_millilitres(pool: PgPool) {
    import_csv_rows(&pool, "1,Oat drink,,,ml,45,1,6.5,1.5,0.8,4,1 glass=250").await;

    let response = Subscriber::new(&pool, &[])
        .await
        .send_description("a glass of oat drink")
        .await;

    let item = &response.body["items"][0];
    assert_eq!(
        json!([
            item["kcal"],
            item["gramsPerUnit"],
            item["baseUnit"],
            item["baseAmountPerUnit"]
        ]),
        json!([112.5, null, "ml", 250.0])
    );
}

#[sqlx::test]
async fn counts_one_scan(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;

    let response = Subscriber::new(&pool, &[])
        .await
        .send_description("a banana")
        .await;

    assert_eq!(response.body["usage"]["scansUsed"], 1);
}

#[sqlx::test]
async fn rejects_a_scan_at_the_quota_limit(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    insert_quota_uses(&pool, "scan", 30, TimeDelta::zero()).await;

    let response = subscriber.send_description("a banana").await;

    assert_eq!(response.body["code"], "quota_exceeded");
}

#[sqlx::test]
async fn requires_full_access(pool: PgPool) {
    let mut install = Subscriber::new(&pool, &[]).await;
    install.token = install.server.create_free_token().await;

    assert_eq!(install.send_description("a banana").await.status, 403);
}

#[sqlx::test]
async fn rejects_a_description_over_500_characters(pool: PgPool) {
    let response = Subscriber::new(&pool, &[])
        .await
        .send_description(&"a".repeat(501))
        .await;

    assert_eq!(
        response.body["message"],
        "text must have 1 to 500 characters, got 501"
    );
}

#[sqlx::test]
async fn description_without_a_known_food_costs_no_quota(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    let response = subscriber.send_description("two injera").await;

    assert_eq!(response.body["code"], "no_food_found");
    assert_eq!(subscriber.get_use_count("scans").await, 0);
}

#[sqlx::test]
async fn resolvable_description_does_not_reach_the_model(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;
    let model = ModelStub::with_text("Unused.").await;

    model
        .create_subscriber(&pool, &[])
        .await
        .send_description("I had a banana today")
        .await;

    assert_eq!(model.list_request_bodies().await.len(), 0);
}

#[sqlx::test]
async fn sends_only_unresolved_text_to_the_model(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;
    let model = ModelStub::with_json(create_entry_reply(1, "Injera")).await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let response = subscriber.send_description("two injera and a banana").await;

    assert_eq!(
        summarize_items(&response),
        "150 g Injera = 250; 1 medium Banana = 108"
    );
    assert_eq!(
        model.list_request_bodies().await[0]["messages"][1]["content"],
        r#"[{"entry":1,"text":"two injera"}]"#
    );
}

#[sqlx::test]
async fn model_replaces_a_partial_match(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;
    let model = ModelStub::with_json(create_entry_reply(1, "Banana lumpia")).await;

    let response = model
        .create_subscriber(&pool, &[])
        .await
        .send_description("banana lumpia")
        .await;

    assert_eq!(summarize_items(&response), "150 g Banana lumpia = 250");
}

#[sqlx::test]
async fn text_that_the_model_omits_stays_unmatched(pool: PgPool) {
    let model = ModelStub::with_json(create_entry_reply(2, "Injera")).await;

    let response = model
        .create_subscriber(&pool, &[])
        .await
        .send_description("Doro Wat, injera")
        .await;

    assert_eq!(response.body["unmatchedText"], json!(["Doro Wat"]));
}

#[sqlx::test]
async fn rejects_a_reply_for_an_unknown_entry(pool: PgPool) {
    let model = ModelStub::with_json(create_entry_reply(2, "Injera")).await;

    let response = model
        .create_subscriber(&pool, &[])
        .await
        .send_description("injera")
        .await;

    assert_eq!(response.body["code"], "unavailable");
}

#[sqlx::test]
async fn keeps_catalog_items_when_the_model_fails(pool: PgPool) {
    import_csv_rows(&pool, BANANA_ROW).await;
    let model = ModelStub::start_server(ResponseTemplate::new(500)).await;

    let response = model
        .create_subscriber(&pool, &[])
        .await
        .send_description("a banana, two injera")
        .await;

    assert_eq!(summarize_items(&response), "1 medium Banana = 108");
    assert_eq!(response.body["unmatchedText"], json!(["two injera"]));
}
