//! How a description's wording maps to amounts.

use sqlx::PgPool;

use crate::describe_catalog::assert_resolutions;

#[sqlx::test]
async fn reads_number_words(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("two bananas", "Banana 240"),
            ("a couple of bananas", "Banana 240"),
            ("half a dozen boiled eggs", "Egg, boiled 300"),
            ("twenty-five grams of jam", "Jam 25"),
            ("two hundred and fifty grams of rice", "Rice, cooked 250"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn reads_fractions(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("half a banana", "Banana 60"),
            ("1/4 cup rice", "Rice, cooked 40"),
            ("1 1/2 cups rice", "Rice, cooked 240"),
            ("1½ cups rice", "Rice, cooked 240"),
            ("one and a half cups of rice", "Rice, cooked 240"),
            ("a cup and a half of rice", "Rice, cooked 240"),
            ("3/4 of a cup of rice", "Rice, cooked 120"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn reads_decimal_and_thousands_separators(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("1,5 cups rice", "Rice, cooked 240"),
            (".5 cup rice", "Rice, cooked 80"),
            ("0,125 kg rice", "Rice, cooked 125"),
            ("1,000 ml milk", "Milk 1000"),
            ("1.250 l milk", "Milk 1250"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn takes_the_middle_of_a_range(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("2-3 bananas", "Banana 300"),
            ("100 to 200g rice", "Rice, cooked 150"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn converts_units_through_the_foods_portions(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("4 oz rice", "Rice, cooked 113"),
            ("8 oz milk", "Milk 240"),
            ("1 tablespoon peanut butter", "Peanut butter 16"),
            ("1 tbsp sugar", "Sugar 12"),
            ("120 ml rice", "Rice, cooked 80"),
            ("a glass of milk", "Milk 240"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn applies_sizes(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("a large banana", "Banana 140"),
            ("small banana", "Banana 90"),
            ("a large boiled egg", "Egg, boiled 50"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn reads_an_amount_after_its_food(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("banana x2", "Banana 240"),
            ("rice 200g jam 10g", "Rice, cooked 200; Jam 10"),
            ("rice: 200 g", "Rice, cooked 200"),
            ("2 bananas (200 g)", "Banana 200"),
            ("2 cheddar slices", "Cheese, cheddar 56"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn combines_two_amounts_of_one_food(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("2 x 100g rice", "Rice, cooked 200"),
            ("2 bananas, 90 g each", "Banana 180"),
            ("2 cups (300 g) rice", "Rice, cooked 300"),
            ("two 330 ml bottles of milk", "Milk 660"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn assumes_a_splash_of_milk_only_in_a_hot_drink(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            (
                "coffee with sugar and milk",
                "Coffee, black 240; Sugar 4; Milk 30",
            ),
            ("latte with sugar and milk", "Latte 360; Sugar 4; Milk 30"),
            ("toast with milk", "Toast, white 25; Milk 240"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn leaves_an_amount_that_cannot_be_converted_unmatched(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("20 pistachios", "?20 pistachios"),
            ("200 g milk", "?200 g milk"),
            ("a cup of cheddar", "?a cup of cheddar"),
        ],
    )
    .await;
}

#[sqlx::test]
async fn leaves_an_amount_outside_the_limits_unmatched(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            ("0 g rice", "?0 g rice"),
            ("1/0 cup rice", "?1/0 cup rice"),
            ("50 kg rice", "?50 kg rice"),
        ],
    )
    .await;
}
