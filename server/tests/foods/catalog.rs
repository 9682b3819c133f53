//! Imports the fixtures and reads foods back.

use std::{
    fs,
    io::{Cursor, Write},
    path::{Path, PathBuf},
};

use platenote_server::foods::{
    barcode::find_food_by_barcode,
    food::Food,
    import::{ImportArguments, ImportFormat, ImportReport, import_foods},
    search::search_foods,
};
use sqlx::PgPool;
use zip::{ZipWriter, write::SimpleFileOptions};

use crate::support::write_temporary_file;

pub const OPEN_FOOD_FACTS_FIXTURE: &str = "tests/fixtures/open_food_facts.jsonl";
pub const SODA_BARCODE: &str = "00042563008123";

pub async fn import_file(
    pool: &PgPool,
    format: ImportFormat,
    file: impl Into<PathBuf>,
) -> anyhow::Result<ImportReport> {
    let file = file.into();
    import_foods(pool, &ImportArguments { format, file }).await
}

pub async fn import_sample_catalog(pool: &PgPool) {
    import_file(
        pool,
        ImportFormat::Csv,
        "../dev/sample-data/sample-catalog.csv",
    )
    .await
    .unwrap();
}

/// Imports the fixture of `data_type` as a zip file with the official layout.
pub async fn import_download(pool: &PgPool, data_type: &str) -> ImportReport {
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

pub async fn import_open_food_facts(pool: &PgPool) -> ImportReport {
    import_file(pool, ImportFormat::OpenFoodFacts, OPEN_FOOD_FACTS_FIXTURE)
        .await
        .unwrap()
}

pub async fn find_food(pool: &PgPool, text: &str) -> Food {
    search_foods(pool, text, 1).await.unwrap().remove(0)
}

pub async fn find_product(pool: &PgPool, key: &str) -> Food {
    find_food_by_barcode(pool, key).await.unwrap().unwrap()
}

pub fn list_portions(food: &Food) -> Vec<(&str, f64)> {
    let portions = food.portions.iter();
    portions
        .map(|portion| (portion.label.as_str(), portion.amount))
        .collect()
}
