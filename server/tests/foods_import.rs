//! Imports of the public data sets' formats.

mod support;

use std::{
    fs,
    io::{Cursor, Write},
    path::{Path, PathBuf},
};

use flate2::{Compression, write::GzEncoder};
use platenote_server::foods::{
    barcode::find_food_by_barcode,
    food::{BaseUnit, Food},
    import::{ImportArguments, ImportFormat, ImportReport, SkipReason, import_foods},
    search::search_foods,
};
use sqlx::PgPool;
use support::{import_csv_rows, write_temporary_file};
use tempfile::NamedTempFile;
use zip::{ZipWriter, write::SimpleFileOptions};

const OPEN_FOOD_FACTS_FIXTURE: &str = "tests/fixtures/open_food_facts.jsonl";
const SODA_BARCODE: &str = "00042563008123";

async fn import_file(
    pool: &PgPool,
    format: ImportFormat,
    file: impl Into<PathBuf>,
) -> anyhow::Result<ImportReport> {
    let file = file.into();
    import_foods(pool, &ImportArguments { format, file }).await
}

/// Imports the fixture of `data_type` as a zip file with the official layout.
async fn import_download(pool: &PgPool, data_type: &str) -> ImportReport {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    for entry in
        fs::read_dir(Path::new("tests/fixtures/food_data_central").join(data_type)).unwrap()
    {
        let entry = entry.unwrap();
        let name = format!("download_2025-01-01/{}", entry.file_name().display());
        archive
            .start_file(name, SimpleFileOptions::default())
            .unwrap();
        archive.write_all(&fs::read(entry.path()).unwrap()).unwrap();
    }
    let file = write_temporary_file(archive.finish().unwrap().into_inner());
    import_file(pool, ImportFormat::FoodDataCentral, file.path())
        .await
        .unwrap()
}

async fn import_open_food_facts(pool: &PgPool) -> ImportReport {
    import_file(pool, ImportFormat::OpenFoodFacts, OPEN_FOOD_FACTS_FIXTURE)
        .await
        .unwrap()
}

async fn import_popularity(pool: &PgPool, rows: &str) -> anyhow::Result<ImportReport> {
    let file = write_temporary_file(format!("food_code,report_count\n{rows}"));
    import_file(pool, ImportFormat::Popularity, file.path()).await
}

/// Writes the Open Food Facts fixture as gzip, without its last `missing_byte_count` bytes.
fn write_gzip_fixture(missing_byte_count: usize) -> NamedTempFile {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder
        .write_all(&fs::read(OPEN_FOOD_FACTS_FIXTURE).unwrap())
        .unwrap();
    let bytes = encoder.finish().unwrap();
    let file = NamedTempFile::with_suffix(".jsonl.gz").unwrap();
    fs::write(&file, &bytes[..bytes.len() - missing_byte_count]).unwrap();
    file
}

async fn find_food(pool: &PgPool, text: &str) -> Food {
    search_foods(pool, text, 1).await.unwrap().remove(0)
}

async fn find_product(pool: &PgPool, key: &str) -> Food {
    find_food_by_barcode(pool, key).await.unwrap().unwrap()
}

fn list_portions(food: &Food) -> Vec<(&str, f64)> {
    let portions = food.portions.iter();
    portions
        .map(|portion| (portion.label.as_str(), portion.amount))
        .collect()
}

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
async fn popularity_changes_the_first_result(pool: PgPool) {
    import_download(&pool, "survey").await;
    assert_eq!(find_food(&pool, "milk").await.name, "Milk");

    import_popularity(&pool, "101,60\n102,2000").await.unwrap();

    assert_eq!(find_food(&pool, "milk").await.name, "Milk, whole");
}

#[sqlx::test]
async fn popularity_survives_a_repeated_survey_import(pool: PgPool) {
    import_download(&pool, "survey").await;
    import_popularity(&pool, "102,2000").await.unwrap();

    import_download(&pool, "survey").await;

    assert_eq!(find_food(&pool, "milk").await.name, "Milk, whole");
}

#[sqlx::test]
async fn popularity_requires_the_survey_foods(pool: PgPool) {
    let error = import_popularity(&pool, "102,2000").await.unwrap_err();

    assert!(format!("{error:#}").contains("import the FoodData Central Survey foods first"));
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
async fn food_data_central_reads_an_extracted_directory(pool: PgPool) {
    let directory = "tests/fixtures/food_data_central/sr_legacy";

    let report = import_file(&pool, ImportFormat::FoodDataCentral, directory).await;

    assert_eq!(report.unwrap().imported_count, 2);
}

#[sqlx::test]
async fn food_data_central_rejects_a_file_that_is_not_a_zip(pool: PgPool) {
    let result = import_file(
        &pool,
        ImportFormat::FoodDataCentral,
        OPEN_FOOD_FACTS_FIXTURE,
    )
    .await;

    assert!(format!("{:#}", result.unwrap_err()).contains("expected a complete zip file"));
}

#[sqlx::test]
async fn open_food_facts_prefers_the_english_name_and_the_first_brand(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_product(&pool, "02000000000015").await;

    assert_eq!(
        [food.name, food.brand.unwrap()],
        ["Oat & rice drink", "Example"]
    );
}

#[sqlx::test]
async fn open_food_facts_offers_the_serving_and_the_package(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_product(&pool, "02000000000015").await;

    assert_eq!(
        list_portions(&food),
        [("1 glass", 250.0), ("1 package", 1000.0)]
    );
}

#[sqlx::test]
async fn open_food_facts_converts_kilojoules(pool: PgPool) {
    import_open_food_facts(&pool).await;

    assert_eq!(find_food(&pool, "crackers").await.kcal, 400.0);
}

#[sqlx::test]
async fn open_food_facts_reads_the_aggregated_set_without_its_estimates(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_food(&pool, "camembert").await;

    assert_eq!((food.kcal, food.fiber_g), (284.0, None));
}

#[sqlx::test]
async fn open_food_facts_reports_skipped_lines_by_reason(pool: PgPool) {
    let file = write_gzip_fixture(0);

    let report = import_file(&pool, ImportFormat::OpenFoodFacts, file.path()).await;

    let expected = "Imported 4 rows (4 new or changed)\n\
                    Skipped 1: malformed row (line 6)\n\
                    Skipped 1: missing energy (line 4)";
    assert_eq!(report.unwrap().to_string(), expected);
}

#[sqlx::test]
async fn truncated_download_imports_nothing(pool: PgPool) {
    let file = write_gzip_fixture(20);

    import_file(&pool, ImportFormat::OpenFoodFacts, file.path())
        .await
        .unwrap_err();

    assert_eq!(search_foods(&pool, "crackers", 1).await.unwrap().len(), 0);
}

#[sqlx::test]
async fn repeated_import_changes_nothing(pool: PgPool) {
    import_download(&pool, "branded").await;

    assert_eq!(import_download(&pool, "branded").await.changed_count, 0);
}

#[sqlx::test]
async fn usda_keeps_a_barcode_against_open_food_facts(pool: PgPool) {
    import_download(&pool, "branded").await;

    import_open_food_facts(&pool).await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.source,
        "usda_branded"
    );
}

#[sqlx::test]
async fn usda_takes_a_barcode_from_open_food_facts(pool: PgPool) {
    import_open_food_facts(&pool).await;

    import_download(&pool, "branded").await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.source,
        "usda_branded"
    );
}

#[sqlx::test]
async fn operator_keeps_a_barcode_against_usda(pool: PgPool) {
    import_csv_rows(&pool, "1,Corrected soda,,042563008123,ml,42,0,11,0,,,").await;

    import_download(&pool, "branded").await;

    assert_eq!(
        find_product(&pool, SODA_BARCODE).await.name,
        "Corrected soda"
    );
}
