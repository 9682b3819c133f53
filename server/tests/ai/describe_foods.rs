//! How a description's wording maps to catalog foods.

use sqlx::PgPool;

use crate::describe_catalog::assert_resolutions;

#[sqlx::test]
async fn ignores_filler_times_and_places(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            (
                "Um, so I think I had like a banana this morning",
                "Banana 120",
            ),
            (
                "For a snack at 7:30 I ate 2 bananas at the office",
                "Banana 240",
            ),
            ("1. banana\n2. jam", "Banana 120; Jam 20"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn distinguishes_a_dish_from_two_foods(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("mac and cheese", "Macaroni and cheese 220"),
            (
                "2 cups mac & cheese and toast",
                "Macaroni and cheese 440; Toast, white 25",
            ),
            ("toast and jam", "Toast, white 25; Jam 20"),
            (
                "coffee w/ half and half",
                "Coffee, black 240; Cream, half and half 15",
            ),
        ],
    )
    .await;
}

#[sqlx::test]
async fn omits_negated_ingredients(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("coffee no sugar", "Coffee, black 240"),
            ("I didn't have the toast, just jam", "Jam 20"),
            (
                "coffee with no milk or sugar and a banana",
                "Coffee, black 240; Banana 120",
            ),
            ("toast w/o peanut butter, jam", "Toast, white 25; Jam 20"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn splits_an_unpunctuated_list(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            (
                "two bananas three slices of toast",
                "Banana 240; Toast, white 75",
            ),
            (
                "2 scrambled eggs toast black coffee",
                "Egg, scrambled 120; Toast, white 25; Coffee, black 240",
            ),
        ],
    )
    .await;
}

#[sqlx::test]
async fn corrects_a_misspelling(pool: PgPool) {
    assert_resolutions(&pool, &[("2 bannanas", "Banana 240")]).await;
}

#[sqlx::test]
async fn distinguishes_uncooked_from_cooked(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("50 g uncooked rice", "Rice, dry 50"),
            ("50 g rice", "Rice, cooked 50"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn matches_a_food_filed_under_its_class(pool: PgPool) {
    assert_resolutions(&pool, &[("grilled salmon", "Fish, salmon 150")]).await;
}

#[sqlx::test]
async fn counts_the_last_noun_of_a_compound(pool: PgPool) {
    assert_resolutions(&pool, &[("3 banana pancakes", "Pancakes 120; ?banana")]).await;
}

#[sqlx::test]
async fn returns_foods_past_the_lookup_limit_as_unmatched(pool: PgPool) {
    let expected = format!("{}?jam", "Jam 20; ".repeat(80));

    assert_resolutions(&pool, &[(&"jam,".repeat(81), &expected)]).await;
}

#[sqlx::test]
async fn counts_measured_ingredients_instead_of_their_dish(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[(
            "pancakes made from a banana and 2 boiled eggs",
            "Banana 120; Egg, boiled 100",
        )],
    )
    .await;
}

#[sqlx::test]
async fn attaches_a_trailing_preparation(pool: PgPool) {
    assert_resolutions(&pool, &[("2 eggs, scrambled", "Egg, scrambled 120")]).await;
}

#[sqlx::test]
async fn matches_a_branded_product_only_without_a_generic_food(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("fresh banana", "Banana 120"),
            ("choco spread", "Choco spread (Example) 15"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn returns_unknown_foods_in_the_users_words(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            (
                "a banana and 2 Pão de Queijo",
                "Banana 120; ?2 Pão de Queijo",
            ),
            ("rice, 饺子", "Rice, cooked 160; ?饺子"),
            ("coffee and a slice", "Coffee, black 240; ?a slice"),
            ("Jollof rice", "Rice, cooked 160; ?Jollof"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn does_not_match_a_dish_to_its_ingredient(pool: PgPool) {
    assert_resolutions(&pool, &[("a tomato", "?a tomato")]).await;
}

#[sqlx::test]
async fn reads_chips_as_fries_only_beside_a_hot_dish(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("fish and chips", "Fish, fried 140; French fries 110"),
            ("a banana and chips", "Banana 120; Potato chips 28"),
            (
                "a boiled egg and a bag of chips",
                "Egg, boiled 50; Potato chips 28",
            ),
        ],
    )
    .await;
}

#[sqlx::test]
async fn counts_the_milk_of_a_milk_drink_once(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("iced oat milk latte", "Latte, with non-dairy milk 360"),
            ("a latte with soy milk", "Latte, with non-dairy milk 360"),
            ("whole milk latte", "Latte 360"),
        ],
    )
    .await;
}
