//! The barcode route.

use serde_json::json;
use sqlx::PgPool;

use crate::{
    catalog::import_sample_catalog,
    support::{TestResponse, TestServer, import_csv_rows},
};

async fn get_barcode(pool: &PgPool, code: &str) -> TestResponse {
    let uri = format!("/foods/barcode/{code}");
    TestServer::new(pool, &[]).send_get(&uri).await
}

#[sqlx::test]
async fn returns_the_whole_record(pool: PgPool) {
    import_sample_catalog(&pool).await;

    let response = get_barcode(&pool, "7310865001234").await;

    let glass = json!({"label": "1 glass", "amount": 250.0});
    let expected = json!({
        "id": "sample-oat-drink", "name": "Oat drink", "brand": "Example",
        "barcode": "07310865001234", "unit": "ml", "gramsPerUnit": null, "kcal": 45.0,
        "proteinG": 1.0, "carbsG": 6.5, "fatG": 1.5, "fiberG": 0.8, "sugarG": 4.0,
        "serving": glass, "portions": [glass], "source": "operator",
    });
    assert_eq!(response.body, expected);
}

#[sqlx::test]
async fn matches_12_13_and_14_digits(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,042563008123,ml,42,0,11,0,,,").await;

    for code in ["042563008123", "0042563008123", "00042563008123"] {
        assert_eq!(get_barcode(&pool, code).await.body["id"], "1", "{code}");
    }
}

#[sqlx::test]
async fn matches_a_upc_e_product_in_both_forms(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,04963406,ml,42,0,11,0,,,").await;

    for code in ["04963406", "049000006346"] {
        assert_eq!(get_barcode(&pool, code).await.body["id"], "1", "{code}");
    }
}

#[sqlx::test]
async fn matches_the_upc_a_form_of_a_code_that_is_also_an_ean_8(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,01234565,ml,42,0,11,0,,,").await;

    assert_eq!(get_barcode(&pool, "012345000065").await.body["id"], "1");
}

#[sqlx::test]
async fn returns_404_for_an_unknown_code(pool: PgPool) {
    assert_eq!(get_barcode(&pool, "2000000000015").await.status, 404);
}

#[sqlx::test]
async fn rejects_other_lengths_and_characters(pool: PgPool) {
    for code in [
        "1234567",
        "123456789",
        "123456789012345",
        "1234567a",
        "123456%C3%A9",
    ] {
        assert_eq!(get_barcode(&pool, code).await.status, 400, "{code}");
    }
}
