//! The search and barcode routes, on the sample catalog unless a test imports its own foods.

mod support;

use platenote_server::foods::{
    import::{ImportArguments, ImportFormat, import_foods},
    search::find_food_matches,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use support::{TestResponse, TestServer, import_csv_rows};

async fn import_sample_catalog(pool: &PgPool) {
    let arguments = ImportArguments {
        format: ImportFormat::Csv,
        file: "../dev/sample-data/sample-catalog.csv".into(),
    };
    import_foods(pool, &arguments).await.unwrap();
}

async fn send_search(pool: &PgPool, text: &str) -> TestResponse {
    let encoded_text: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
    let uri = format!("/foods/search?q={encoded_text}");
    TestServer::new(pool, &[]).send_get(&uri).await
}

async fn search_names(pool: &PgPool, text: &str) -> Vec<String> {
    let response = send_search(pool, text).await;
    assert_eq!(response.status, 200, "{text:?}: {}", response.body);
    let foods = response.body.as_array().unwrap().iter();
    foods
        .map(|food| food["name"].as_str().unwrap().to_owned())
        .collect()
}

/// Searches the sample catalog for each text and compares the first result's name.
async fn assert_first_results(pool: &PgPool, cases: &[(&str, &str)]) {
    import_sample_catalog(pool).await;
    for (text, expected_name) in cases {
        let names = search_names(pool, text).await;
        assert_eq!(
            names.first().map(String::as_str),
            Some(*expected_name),
            "{text:?}"
        );
    }
}

async fn get_barcode(pool: &PgPool, code: &str) -> TestResponse {
    let uri = format!("/foods/barcode/{code}");
    TestServer::new(pool, &[]).send_get(&uri).await
}

#[sqlx::test]
async fn search_ranks_the_plain_food_first(pool: PgPool) {
    let cases = [
        ("banana", "Banana"),
        ("apple", "Apple"),
        ("rice", "Rice, white, cooked"),
        ("chicken breast", "Chicken breast, grilled"),
        ("oat drink", "Oat drink"),
        ("butter", "Butter"),
        ("feta", "Cheese, feta"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_completes_prefixes(pool: PgPool) {
    let cases = [("ban", "Banana"), ("chick bre", "Chicken breast, grilled")];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_ignores_word_order(pool: PgPool) {
    assert_first_results(&pool, &[("brown rice", "Rice, brown, cooked")]).await;
}

#[sqlx::test]
async fn search_matches_singular_and_plural(pool: PgPool) {
    let cases = [("tomatoes", "Tomato"), ("strawberry", "Strawberries")];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_corrects_typos(pool: PgPool) {
    let cases = [
        ("bnaana", "Banana"),
        ("brocolli", "Broccoli, cooked"),
        ("xhicken breast", "Chicken breast, grilled"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_translates_british_names(pool: PgPool) {
    let cases = [
        ("aubergine", "Eggplant, cooked"),
        ("courg", "Zucchini, cooked"),
        ("wholemeal bread", "Bread, whole wheat"),
        ("double cream", "Heavy cream"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_joins_and_splits_compound_words(pool: PgPool) {
    let cases = [
        ("cheese cake", "Cheesecake"),
        ("icecream", "Ice cream, vanilla"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn search_does_not_require_amount_words(pool: PgPool) {
    assert_first_results(&pool, &[("2 large bananas", "Banana")]).await;
}

#[sqlx::test]
async fn search_drops_one_word_if_nothing_matches(pool: PgPool) {
    assert_first_results(&pool, &[("grandmas lasagna", "Lasagna")]).await;
}

#[sqlx::test]
async fn search_matches_a_brand(pool: PgPool) {
    assert_first_results(&pool, &[("example lemonade", "Sparkling lemonade")]).await;
}

#[sqlx::test]
async fn search_reads_an_emoji_as_its_name(pool: PgPool) {
    assert_first_results(&pool, &[("🍌🍌", "Banana")]).await;
}

#[sqlx::test]
async fn search_ignores_accents(pool: PgPool) {
    import_csv_rows(&pool, "1,Crème fraîche,,,g,290,2,3,30,,,").await;

    assert_eq!(
        search_names(&pool, "creme fraiche").await,
        ["Crème fraîche"]
    );
}

#[sqlx::test]
async fn search_ranks_a_generic_food_above_a_product(pool: PgPool) {
    let rows = "1,Banana,Example,,g,90,1,22,0,,,\n2,\"Banana, raw\",,,g,89,1,22,0,,,";
    import_csv_rows(&pool, rows).await;

    assert_eq!(
        search_names(&pool, "banana").await,
        ["Banana, raw", "Banana"]
    );
}

#[sqlx::test]
async fn search_collapses_duplicates_to_the_median_energy(pool: PgPool) {
    let rows = "1,Cola,Example,2000000000015,ml,60,0,11,0,,,\n\
                2,COLA,Example,2000000000022,ml,42,0,11,0,,,\n\
                3,Example Cola,,2000000000039,ml,41,0,11,0,,,\n\
                4,Cola,Example,2000000000046,ml,40,0,11,0,,,";
    import_csv_rows(&pool, rows).await;

    let foods = send_search(&pool, "example cola").await.body;

    let energies: Vec<&Value> = foods
        .as_array()
        .unwrap()
        .iter()
        .map(|food| &food["kcal"])
        .collect();
    assert_eq!(energies, [42.0]);
}

#[sqlx::test]
async fn search_returns_at_most_25_foods(pool: PgPool) {
    import_sample_catalog(&pool).await;

    assert_eq!(search_names(&pool, "co").await.len(), 25);
}

#[sqlx::test]
async fn search_finds_nothing_in_an_empty_catalog(pool: PgPool) {
    assert_eq!(search_names(&pool, "banana bread").await, [""; 0]);
}

#[sqlx::test]
async fn search_finds_nothing_for_text_without_a_food(pool: PgPool) {
    import_sample_catalog(&pool).await;
    let long_word = "z".repeat(100);
    let long_transliteration = "㎯".repeat(100);
    let texts = [
        "\0\0",
        "?!",
        "':* & | ! ( \\",
        "%_",
        "🎻🎻",
        &long_word,
        &long_transliteration,
    ];

    for text in texts {
        assert_eq!(search_names(&pool, text).await, [""; 0], "{text:?}");
    }
}

#[sqlx::test]
async fn search_treats_a_nul_byte_as_a_separator(pool: PgPool) {
    assert_first_results(&pool, &[("brown\0rice", "Rice, brown, cooked")]).await;
}

#[sqlx::test]
async fn search_rejects_a_single_character(pool: PgPool) {
    assert_eq!(send_search(&pool, "b").await.status, 400);
}

#[sqlx::test]
async fn search_rejects_101_characters(pool: PgPool) {
    assert_eq!(send_search(&pool, &"b".repeat(101)).await.status, 400);
}

#[sqlx::test]
async fn whole_word_matching_completes_no_prefix(pool: PgPool) {
    import_sample_catalog(&pool).await;

    assert_eq!(find_food_matches(&pool, "ban", 5).await.unwrap().len(), 0);
}

#[sqlx::test]
async fn whole_word_matching_counts_corrected_words(pool: PgPool) {
    import_sample_catalog(&pool).await;

    let matches = find_food_matches(&pool, "chiken breast", 1).await.unwrap();

    assert_eq!(matches[0].corrected_word_count, 1);
}

#[sqlx::test]
async fn barcode_returns_the_whole_record(pool: PgPool) {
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
async fn barcode_matches_12_13_and_14_digits(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,042563008123,ml,42,0,11,0,,,").await;

    for code in ["042563008123", "0042563008123", "00042563008123"] {
        assert_eq!(get_barcode(&pool, code).await.body["id"], "1", "{code}");
    }
}

#[sqlx::test]
async fn barcode_matches_a_upc_e_product_in_both_forms(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,04963406,ml,42,0,11,0,,,").await;

    for code in ["04963406", "049000006346"] {
        assert_eq!(get_barcode(&pool, code).await.body["id"], "1", "{code}");
    }
}

#[sqlx::test]
async fn barcode_matches_the_upc_a_form_of_a_code_that_is_also_an_ean_8(pool: PgPool) {
    import_csv_rows(&pool, "1,Cola,Example,01234565,ml,42,0,11,0,,,").await;

    assert_eq!(get_barcode(&pool, "012345000065").await.body["id"], "1");
}

#[sqlx::test]
async fn barcode_returns_404_for_an_unknown_code(pool: PgPool) {
    assert_eq!(get_barcode(&pool, "2000000000015").await.status, 404);
}

#[sqlx::test]
async fn barcode_rejects_other_lengths_and_characters(pool: PgPool) {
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
