use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    client::{Subscriber, create_blank_png, summarize_items},
    model_stub::ModelStub,
    support::TestResponse,
};

pub const US_LABEL: &[u8] = include_bytes!("../fixtures/labels/us-label.png");
const MISSING_TESSERACT_FLAG: &str = "--tesseract-path=/nonexistent/tesseract";

fn create_model_reading(basis: &str, serving_size: Option<f64>, kcal: f64) -> Value {
    json!({
        "basis": basis, "baseUnit": "ml", "servingSize": serving_size,
        "kcal": kcal, "proteinG": 1, "carbsG": 6.5, "fatG": 1.5, "fiberG": null, "sugarG": 4,
    })
}

async fn scan_blank_photo(pool: &PgPool, reading: Value) -> TestResponse {
    let model = ModelStub::with_json(reading).await;
    let subscriber = model.create_subscriber(pool, &[]).await;
    subscriber
        .send_photo("label", &create_blank_png(64, 64))
        .await
}

#[sqlx::test]
async fn reads_a_clear_label_without_the_model(pool: PgPool) {
    let model = ModelStub::with_text("Unused.").await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    let response = subscriber.send_photo("label", US_LABEL).await;

    assert_eq!(
        response.body["items"],
        json!([{
            "name": "Packaged food", "qty": 1.0, "unit": "serving",
            "kcal": 230.0, "proteinG": 3.0, "carbsG": 37.0, "fatG": 8.0, "fiberG": 4.0, "sugarG": 12.0,
            "gramsPerUnit": 55.0, "baseUnit": "g", "baseAmountPerUnit": 55.0,
            "portions": [{ "label": "1 serving", "amount": 55.0 }, { "label": "2/3 cup", "amount": 55.0 }],
            "nutrientSource": "label",
        }])
    );
    assert_eq!(model.list_request_bodies().await.len(), 0);
}

#[sqlx::test]
async fn unreadable_label_with_no_model_costs_no_quota(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    let response = subscriber
        .send_photo("label", &create_blank_png(64, 64))
        .await;

    assert_eq!(response.body["code"], "label_unreadable");
    assert_eq!(subscriber.get_use_count("scans").await, 0);
}

#[sqlx::test]
async fn falls_back_to_the_model_for_an_unreadable_label(pool: PgPool) {
    let response = scan_blank_photo(&pool, create_model_reading("per_100", None, 45.0)).await;

    assert_eq!(summarize_items(&response), "100 ml Packaged food = 45");
    assert_eq!(response.body["items"][0]["gramsPerUnit"], Value::Null);
}

#[sqlx::test]
async fn scales_a_per_100_table_to_its_serving(pool: PgPool) {
    let response =
        scan_blank_photo(&pool, create_model_reading("per_100", Some(200.0), 45.0)).await;

    assert_eq!(summarize_items(&response), "1 serving Packaged food = 90");
}

#[sqlx::test]
async fn serving_of_unknown_size_has_no_conversions(pool: PgPool) {
    let response = scan_blank_photo(&pool, create_model_reading("per_serving", None, 45.0)).await;

    let item = &response.body["items"][0];
    assert_eq!(
        json!([item["baseAmountPerUnit"], item["portions"]]),
        json!([null, []])
    );
}

#[sqlx::test]
async fn rejects_a_model_reading_whose_energy_contradicts_its_macros(pool: PgPool) {
    let response = scan_blank_photo(&pool, create_model_reading("per_100", None, 188.0)).await;

    assert_eq!(response.body["code"], "label_unreadable");
}

#[sqlx::test]
async fn reports_a_label_that_the_model_cannot_read(pool: PgPool) {
    let response = scan_blank_photo(&pool, create_model_reading("unreadable", None, 45.0)).await;

    assert_eq!(response.body["code"], "label_unreadable");
}

#[sqlx::test]
async fn uses_the_model_when_tesseract_is_missing(pool: PgPool) {
    let model = ModelStub::with_json(create_model_reading("per_100", None, 45.0)).await;
    let subscriber = model
        .create_subscriber(&pool, &[MISSING_TESSERACT_FLAG])
        .await;

    let response = subscriber.send_photo("label", US_LABEL).await;

    assert_eq!(response.body["items"][0]["nutrientSource"], "model");
}

#[sqlx::test]
async fn reports_a_server_with_neither_tesseract_nor_a_model(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[MISSING_TESSERACT_FLAG]).await;

    let response = subscriber.send_photo("label", US_LABEL).await;

    assert_eq!(response.body["code"], "model_not_configured");
}
