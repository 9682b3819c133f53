use platenote_server::foods::{
    food::BaseUnit,
    import::{ImportFormat, SkipReason},
};
use sqlx::PgPool;

use crate::catalog::{
    OPEN_FOOD_FACTS_FIXTURE, SODA_BARCODE, find_food, find_product, import_download, import_file,
    list_portions,
};

#[sqlx::test]
async fn survey_reads_nutrient_numbers(pool: PgPool) {
    import_download(&pool, "survey").await;

    let food = find_food(&pool, "whole milk").await;

    assert_eq!(
        [food.kcal, food.protein_g, food.carbs_g, food.fat_g],
        [60.0, 3.0, 5.0, 3.0]
    );
}

#[sqlx::test]
async fn survey_reports_a_food_without_energy(pool: PgPool) {
    let report = import_download(&pool, "survey").await;

    let expected = "Imported 4 rows (4 new or changed)\nSkipped 1: missing energy (fdc_id 3)";
    assert_eq!(report.to_string(), expected);
}

#[sqlx::test]
async fn survey_serving_is_the_portion_nearest_the_typical_amount(pool: PgPool) {
    import_download(&pool, "survey").await;

    let food = find_food(&pool, "whole milk").await;

    assert_eq!(list_portions(&food), [("1 cup", 240.0), ("1 fl oz", 30.0)]);
}

#[sqlx::test]
async fn survey_keeps_a_typical_amount_that_differs_from_the_serving(pool: PgPool) {
    import_download(&pool, "survey").await;

    let food = find_food(&pool, "ginger cookie").await;

    let expected = [
        ("1 medium cookie", 15.0),
        ("1 serving", 30.0),
        ("1 large cookie", 25.0),
    ];
    assert_eq!(list_portions(&food), expected);
}

#[sqlx::test]
async fn survey_food_is_found_by_its_additional_description(pool: PgPool) {
    import_download(&pool, "survey").await;

    assert_eq!(
        find_food(&pool, "zucchini").await.name,
        "Summer squash, green, raw"
    );
}

#[sqlx::test]
async fn sr_legacy_labels_portions_with_amount_and_modifier(pool: PgPool) {
    import_download(&pool, "sr_legacy").await;

    let food = find_food(&pool, "walnut oil").await;

    assert_eq!(list_portions(&food), [("1 tbsp", 14.0), ("1/2 cup", 110.0)]);
}

#[sqlx::test]
async fn sr_legacy_name_loses_its_food_group(pool: PgPool) {
    import_download(&pool, "sr_legacy").await;

    assert_eq!(find_food(&pool, "shrimp").await.name, "Shrimp, cooked");
}

#[sqlx::test]
async fn foundation_omits_laboratory_samples(pool: PgPool) {
    assert_eq!(import_download(&pool, "foundation").await.imported_count, 2);
}

#[sqlx::test]
async fn foundation_uses_fallback_nutrients(pool: PgPool) {
    import_download(&pool, "foundation").await;

    let food = find_food(&pool, "chicken").await;

    assert_eq!(
        (food.kcal, food.carbs_g, food.fat_g, food.fiber_g),
        (130.0, 0.0, 5.0, None)
    );
}

#[sqlx::test]
async fn foundation_converts_kilojoules(pool: PgPool) {
    import_download(&pool, "foundation").await;

    assert_eq!(find_food(&pool, "lentils").await.kcal, 100.0);
}

#[sqlx::test]
async fn branded_keeps_the_newest_version_of_a_barcode(pool: PgPool) {
    import_download(&pool, "branded").await;

    let food = find_product(&pool, SODA_BARCODE).await;

    assert_eq!((food.name.as_str(), food.kcal), ("Peach Soda", 40.0));
}

#[sqlx::test]
async fn branded_measures_a_drink_in_millilitres(pool: PgPool) {
    import_download(&pool, "branded").await;

    let food = find_product(&pool, SODA_BARCODE).await;

    assert_eq!(
        (food.unit, list_portions(&food)),
        (BaseUnit::Ml, vec![("12 fl oz", 355.0)])
    );
}

#[sqlx::test]
async fn branded_uses_the_owner_when_the_brand_is_blank(pool: PgPool) {
    import_download(&pool, "branded").await;

    assert_eq!(
        find_product(&pool, "00049000006346").await.brand.unwrap(),
        "Example Inc."
    );
}

#[sqlx::test]
async fn branded_skips_an_impossible_energy(pool: PgPool) {
    let report = import_download(&pool, "branded").await;

    assert_eq!(report.get_skipped_count(SkipReason::ImpossibleValue), 1);
}

#[sqlx::test]
async fn reads_an_extracted_directory(pool: PgPool) {
    let directory = "tests/fixtures/food_data_central/sr_legacy";

    let report = import_file(&pool, ImportFormat::FoodDataCentral, directory).await;

    assert_eq!(report.unwrap().imported_count, 2);
}

#[sqlx::test]
async fn rejects_a_file_that_is_not_a_zip(pool: PgPool) {
    let result = import_file(
        &pool,
        ImportFormat::FoodDataCentral,
        OPEN_FOOD_FACTS_FIXTURE,
    )
    .await;

    assert!(format!("{:#}", result.unwrap_err()).contains("expected a complete zip file"));
}
