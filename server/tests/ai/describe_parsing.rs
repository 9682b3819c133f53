//! How a description's wording maps to catalog foods and amounts.

use itertools::Itertools;
use platenote_server::ai::resolve_description;
use sqlx::PgPool;

use crate::support::import_csv_rows;

const CATALOG_ROWS: &str = r#"1,Banana,,,g,90,1,23,0.3,2.6,12,1 medium=120|1 large=140
2,"Egg, boiled",,,g,150,12,1,11,0,1,1 egg=50
3,"Egg, scrambled",,,g,150,10,2,11,0,1,1 egg=60
4,"Toast, white",,,g,290,9,54,4,3,6,1 slice=25
5,Jam,,,g,280,0,69,0,1,48,1 tbsp=20
6,Macaroni and cheese,,,g,200,8,22,9,1,2,1 cup=220
7,"Cheese, cheddar",,,g,400,23,3,33,0,0,1 slice=28
8,"Coffee, black",,,ml,1,0,0,0,0,0,1 cup=240
9,Sugar,,,g,390,0,100,0,0,100,1 tsp=4
10,"Rice, cooked",,,g,130,3,28,0,0,0,1 cup=160
11,Milk,,,ml,60,3,5,3,0,5,1 cup=240
12,Peanut butter,,,g,600,22,22,51,5,10,2 tbsp=32
13,"Soup, tomato",,,g,40,1,8,1,1,5,1 cup=245
14,Pistachios,,,g,560,20,27,45,10,8,1 handful=28
15,"Cream, half and half",,,g,130,3,4,12,0,4,1 tbsp=15
16,Banana,Example,,g,500,2,58,30,7,35,1 bag=30
18,"Rice, dry",,,g,360,7,80,1,1,0,1 cup=185
19,"Pancakes",,,g,230,6,28,10,1,6,1 pancake=40
20,"Fish, salmon",,,g,200,22,0,12,0,0,1 fillet=150
17,Choco spread,Example,,g,540,6,57,31,3,56,1 serving=15"#;

/// Each case is a description and its expected result, with `?` before unmatched text.
async fn assert_resolutions(pool: &PgPool, cases: &[(&str, &str)]) {
    import_csv_rows(pool, CATALOG_ROWS).await;
    let mut mismatches = Vec::new();
    for (text, expected) in cases {
        let mentions = resolve_description(pool, text).await.unwrap();
        let items = mentions
            .iter()
            .flat_map(|mention| &mention.items)
            .map(|item| {
                let base_amount = item.qty * item.base_amount_per_unit.unwrap();
                format!("{} {base_amount:.0}", item.name)
            });
        let unmatched = mentions.iter().flat_map(|mention| &mention.unmatched_text);
        let actual = items
            .chain(unmatched.map(|text| format!("?{text}")))
            .join("; ");
        if actual != *expected {
            mismatches.push(format!("{text:?}: expected {expected:?}, got {actual:?}"));
        }
    }
    assert!(mismatches.is_empty(), "{}", mismatches.join("\n"));
}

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
async fn assumes_a_splash_of_milk_only_in_a_hot_drink(pool: PgPool) {
    assert_resolutions(
        &pool,
        &[
            (
                "coffee with sugar and milk",
                "Coffee, black 240; Sugar 4; Milk 30",
            ),
            ("toast with milk", "Toast, white 25; Milk 240"),
        ],
    )
    .await;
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
