use std::{fs, io::Write};

use flate2::{Compression, write::GzEncoder};
use platenote_server::foods::{import::ImportFormat, search::search_foods};
use sqlx::PgPool;
use tempfile::NamedTempFile;

use crate::catalog::{
    OPEN_FOOD_FACTS_FIXTURE, find_food, find_product, import_file, import_open_food_facts,
    list_portions,
};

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

#[sqlx::test]
async fn prefers_the_english_name_and_the_first_brand(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_product(&pool, "02000000000015").await;

    assert_eq!(
        [food.name, food.brand.unwrap()],
        ["Oat & rice drink", "Example"]
    );
}

#[sqlx::test]
async fn offers_the_serving_and_the_package(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_product(&pool, "02000000000015").await;

    assert_eq!(
        list_portions(&food),
        [("1 glass", 250.0), ("1 package", 1000.0)]
    );
}

#[sqlx::test]
async fn converts_kilojoules(pool: PgPool) {
    import_open_food_facts(&pool).await;

    assert_eq!(find_food(&pool, "crackers").await.kcal, 400.0);
}

#[sqlx::test]
async fn reads_the_aggregated_set_without_its_estimates(pool: PgPool) {
    import_open_food_facts(&pool).await;

    let food = find_food(&pool, "camembert").await;

    assert_eq!((food.kcal, food.fiber_g), (284.0, None));
}

#[sqlx::test]
async fn reports_skipped_lines_by_reason(pool: PgPool) {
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
