use base64::prelude::{BASE64_STANDARD, Engine};
use image::{ExtendedColorType, GenericImageView, ImageEncoder, codecs::jpeg::JpegEncoder};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    client::{Subscriber, create_blank_png, summarize_items},
    model_stub::{ModelStub, create_model_food},
    support::{TestResponse, import_csv_rows},
};

async fn scan_with_reply(pool: &PgPool, foods: Value) -> TestResponse {
    let model = ModelStub::with_json(json!({ "foods": foods })).await;
    let subscriber = model.create_subscriber(pool, &[]).await;
    subscriber.send_photo("meal", &create_blank_png(8, 8)).await
}

/// Returns the JPEG that the model receives for an upload of `photo`.
async fn capture_model_jpeg(pool: &PgPool, photo: &[u8]) -> Vec<u8> {
    let model = ModelStub::with_json(json!({ "foods": [] })).await;
    model
        .create_subscriber(pool, &[])
        .await
        .send_photo("meal", photo)
        .await;
    let bodies = model.list_request_bodies().await;
    let url = bodies[0]["messages"][1]["content"][1]["image_url"]["url"]
        .as_str()
        .unwrap();
    BASE64_STANDARD
        .decode(url.strip_prefix("data:image/jpeg;base64,").unwrap())
        .unwrap()
}

/// Returns a 16x8 JPEG whose Exif data has orientation 6 (rotate 90 degrees) and a private marker.
fn create_jpeg_with_exif() -> Vec<u8> {
    let exif = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0home-location";
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    encoder
        .write_image(&[128; 16 * 8], 16, 8, ExtendedColorType::L8)
        .unwrap();
    jpeg
}

#[sqlx::test]
async fn takes_nutrients_from_the_catalog_when_it_has_the_food(pool: PgPool) {
    import_csv_rows(
        &pool,
        r#"1,"Rice, white, cooked",,,g,130,2.7,28,0.3,0.4,0.1,1 cup=158"#,
    )
    .await;

    let response = scan_with_reply(
        &pool,
        json!([create_model_food("white rice", 200.0, 999.0)]),
    )
    .await;

    assert_eq!(
        summarize_items(&response),
        "200 g Rice, white, cooked = 260"
    );
    assert_eq!(response.body["items"][0]["nutrientSource"], "catalog");
}

#[sqlx::test]
async fn keeps_the_models_values_when_the_catalog_match_is_partial(pool: PgPool) {
    import_csv_rows(&pool, "1,Rice,,,g,130,2.7,28,0.3,0.4,0.1,1 cup=158").await;

    let response = scan_with_reply(
        &pool,
        json!([create_model_food("Jollof rice", 200.0, 340.0)]),
    )
    .await;

    assert_eq!(summarize_items(&response), "200 g Jollof rice = 340");
    assert_eq!(response.body["items"][0]["nutrientSource"], "model");
    assert_eq!(response.body["items"][0]["fiberG"], Value::Null);
}

#[sqlx::test]
async fn shortens_a_long_name_at_a_word(pool: PgPool) {
    let food = create_model_food(&"crêpe ".repeat(20), 100.0, 200.0);

    let response = scan_with_reply(&pool, json!([food])).await;

    assert_eq!(
        response.body["items"][0]["name"],
        "crêpe ".repeat(13).trim_end()
    );
}

#[sqlx::test]
async fn reports_no_food_found_for_an_empty_list(pool: PgPool) {
    assert_eq!(
        scan_with_reply(&pool, json!([])).await.body["code"],
        "no_food_found"
    );
}

#[sqlx::test]
async fn rejects_a_reply_outside_the_limits(pool: PgPool) {
    for foods in [
        json!([create_model_food(" ", 100.0, 200.0)]),
        json!([create_model_food("Stew", 0.0, 0.0)]),
        json!([create_model_food("Stew", 10_001.0, 200.0)]),
        json!([create_model_food("Stew", 100.0, -1.0)]),
        json!([create_model_food("Stew", 5000.0, 10_001.0)]),
        json!([create_model_food("Stew", 10.0, 500.0)]),
        json!(vec![create_model_food("Stew", 100.0, 200.0); 31]),
        json!([{ "name": "Stew" }]),
    ] {
        assert_eq!(
            scan_with_reply(&pool, foods.clone()).await.body["code"],
            "unavailable",
            "{foods}"
        );
    }
}

#[sqlx::test]
async fn sends_the_note_as_a_json_string(pool: PgPool) {
    let model = ModelStub::with_json(json!({ "foods": [] })).await;
    let subscriber = model.create_subscriber(&pool, &[]).await;
    let photo = create_blank_png(8, 8);

    subscriber
        .send_form(&[
            ("kind", b"meal"),
            ("photo", &photo),
            ("text", br#"a 6" sub"#),
        ])
        .await;

    let bodies = model.list_request_bodies().await;
    assert_eq!(
        bodies[0]["messages"][1]["content"][0]["text"],
        r#"{"note":"a 6\" sub"}"#
    );
}

#[sqlx::test]
async fn requests_the_name_before_the_estimates(pool: PgPool) {
    let model = ModelStub::with_json(json!({ "foods": [] })).await;
    let subscriber = model.create_subscriber(&pool, &[]).await;

    subscriber.send_photo("meal", &create_blank_png(8, 8)).await;

    let requests = model.0.received_requests().await.unwrap();
    let expected_format = concat!(
        r#""response_format":{"type":"json_schema","json_schema":{"name":"meal_photo","schema":"#,
        r#"{"type":"object","properties":{"foods":{"type":"array","items":"#,
        r#"{"type":"object","properties":{"name":{"type":"string"},"grams":{"type":"number"},"#,
    );
    assert!(String::from_utf8_lossy(&requests[0].body).contains(expected_format));
}

#[sqlx::test]
async fn reduces_the_photo_for_the_model(pool: PgPool) {
    let jpeg = capture_model_jpeg(&pool, &create_blank_png(2560, 64)).await;

    assert_eq!(
        image::load_from_memory(&jpeg).unwrap().dimensions(),
        (1280, 32)
    );
}

#[sqlx::test]
async fn applies_the_exif_orientation(pool: PgPool) {
    let jpeg = capture_model_jpeg(&pool, &create_jpeg_with_exif()).await;

    assert_eq!(
        image::load_from_memory(&jpeg).unwrap().dimensions(),
        (8, 16)
    );
}

#[sqlx::test]
async fn sends_no_metadata_to_the_model(pool: PgPool) {
    let jpeg = capture_model_jpeg(&pool, &create_jpeg_with_exif()).await;

    assert!(!String::from_utf8_lossy(&jpeg).contains("home-location"));
}

#[sqlx::test]
async fn missing_model_is_an_error_that_costs_no_quota(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    let response = subscriber.send_photo("meal", &create_blank_png(8, 8)).await;

    assert_eq!(response.body["code"], "model_not_configured");
    assert_eq!(subscriber.get_use_count("scans").await, 0);
}
