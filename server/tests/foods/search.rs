//! The search route, on the sample catalog unless a test imports its own foods.

use platenote_server::foods::search::find_food_matches;
use serde_json::Value;
use sqlx::PgPool;

use crate::{
    catalog::import_sample_catalog,
    support::{TestResponse, TestServer, import_csv_rows},
};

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

#[sqlx::test]
async fn ranks_the_plain_food_first(pool: PgPool) {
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
async fn completes_prefixes(pool: PgPool) {
    let cases = [("ban", "Banana"), ("chick bre", "Chicken breast, grilled")];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn ignores_word_order(pool: PgPool) {
    assert_first_results(&pool, &[("brown rice", "Rice, brown, cooked")]).await;
}

#[sqlx::test]
async fn matches_singular_and_plural(pool: PgPool) {
    let cases = [("tomatoes", "Tomato"), ("strawberry", "Strawberries")];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn corrects_typos(pool: PgPool) {
    let cases = [
        ("bnaana", "Banana"),
        ("brocolli", "Broccoli, cooked"),
        ("xhicken breast", "Chicken breast, grilled"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn corrects_a_typo_that_a_generic_food_also_has(pool: PgPool) {
    let rows = (1..=120).map(|id| format!("{id},\"Blueberry jam, type {id}\",,,g,250,0,62,0,,,\n"));
    let rows = rows.collect::<String>()
        + "a,Blueberry muffin,,,g,380,5,53,16,,,\n\
           b,\"Bluberries, canned\",,,g,88,1,22,0,,,\n\
           c,Gourmet bluberry muffin,Example,,g,380,5,53,16,,,";
    import_csv_rows(&pool, &rows).await;

    assert_eq!(
        search_names(&pool, "bluberry muffin").await[0],
        "Blueberry muffin"
    );
}

#[sqlx::test]
async fn translates_a_two_word_name_in_either_order(pool: PgPool) {
    let rows = "1,\"Coffee, brewed\",,,g,1,0,0,0,,,\n2,Black coffee,Example,,ml,1,0,0,0,,,";
    import_csv_rows(&pool, rows).await;

    for text in ["black coffee", "coffee black"] {
        assert_eq!(search_names(&pool, text).await[0], "Coffee, brewed");
    }
}

#[sqlx::test]
async fn translates_a_corrected_word(pool: PgPool) {
    import_csv_rows(&pool, "1,\"Pasta, cooked\",,,g,157,6,31,1,,,").await;

    assert_eq!(search_names(&pool, "spagetti").await, ["Pasta, cooked"]);
}

#[sqlx::test]
async fn translates_british_names(pool: PgPool) {
    let cases = [
        ("aubergine", "Eggplant, cooked"),
        ("courg", "Zucchini, cooked"),
        ("wholemeal bread", "Bread, whole wheat"),
        ("double cream", "Heavy cream"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn joins_and_splits_compound_words(pool: PgPool) {
    let cases = [
        ("cheese cake", "Cheesecake"),
        ("icecream", "Ice cream, vanilla"),
    ];
    assert_first_results(&pool, &cases).await;
}

#[sqlx::test]
async fn does_not_require_amount_words(pool: PgPool) {
    assert_first_results(&pool, &[("2 large bananas", "Banana")]).await;
}

#[sqlx::test]
async fn drops_one_word_if_nothing_matches(pool: PgPool) {
    assert_first_results(&pool, &[("grandmas lasagna", "Lasagna")]).await;
}

#[sqlx::test]
async fn matches_a_brand(pool: PgPool) {
    assert_first_results(&pool, &[("example lemonade", "Sparkling lemonade")]).await;
}

#[sqlx::test]
async fn reads_an_emoji_as_its_name(pool: PgPool) {
    assert_first_results(&pool, &[("🍌🍌", "Banana")]).await;
}

#[sqlx::test]
async fn ignores_accents(pool: PgPool) {
    import_csv_rows(&pool, "1,Crème fraîche,,,g,290,2,3,30,,,").await;

    assert_eq!(
        search_names(&pool, "creme fraiche").await,
        ["Crème fraîche"]
    );
}

#[sqlx::test]
async fn ranks_a_generic_food_above_a_product(pool: PgPool) {
    let rows = "1,Banana,Example,,g,90,1,22,0,,,\n2,\"Banana, raw\",,,g,89,1,22,0,,,";
    import_csv_rows(&pool, rows).await;

    assert_eq!(
        search_names(&pool, "banana").await,
        ["Banana, raw", "Banana"]
    );
}

#[sqlx::test]
async fn collapses_duplicates_to_the_median_energy(pool: PgPool) {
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
async fn returns_at_most_25_foods(pool: PgPool) {
    import_sample_catalog(&pool).await;

    assert_eq!(search_names(&pool, "co").await.len(), 25);
}

#[sqlx::test]
async fn finds_nothing_in_an_empty_catalog(pool: PgPool) {
    assert_eq!(search_names(&pool, "banana bread").await, [""; 0]);
}

#[sqlx::test]
async fn finds_nothing_for_text_without_a_food(pool: PgPool) {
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
async fn treats_a_nul_byte_as_a_separator(pool: PgPool) {
    assert_first_results(&pool, &[("brown\0rice", "Rice, brown, cooked")]).await;
}

#[sqlx::test]
async fn rejects_a_single_character(pool: PgPool) {
    assert_eq!(send_search(&pool, "b").await.status, 400);
}

#[sqlx::test]
async fn rejects_101_characters(pool: PgPool) {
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
