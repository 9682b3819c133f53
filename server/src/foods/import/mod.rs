//! The `import-foods` subcommand: a reader thread parses the file while PostgreSQL loads its rows.

mod food_data_central;
mod load;
mod names;
mod nutrients;
mod open_food_facts;
mod operator_csv;
mod popularity;
mod portions;
mod progress;
mod report;
mod sink;

use std::path::PathBuf;

use anyhow::Context;
use sqlx::PgPool;

pub use report::{ImportReport, SkipReason};

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum ImportFormat {
    /// A USDA FoodData Central CSV download, as a zip file or an extracted directory
    FoodDataCentral,
    /// The Open Food Facts JSONL export, as a .jsonl.gz or .jsonl file
    OpenFoodFacts,
    /// Report counts for the FoodData Central Survey foods, which must be imported first
    Popularity,
    /// The operator's own foods
    Csv,
}

#[derive(clap::Args)]
pub struct ImportArguments {
    pub format: ImportFormat,
    pub file: PathBuf,
}

/// Imports the file in one transaction, so a failure or an interrupt leaves the catalog unchanged.
pub async fn import_foods(
    pool: &PgPool,
    arguments: &ImportArguments,
) -> anyhow::Result<ImportReport> {
    let path = &arguments.file;
    match arguments.format {
        ImportFormat::FoodDataCentral => {
            load::load_foods(pool, path, food_data_central::read_foods).await
        }
        ImportFormat::OpenFoodFacts => {
            load::load_foods(pool, path, open_food_facts::read_foods).await
        }
        ImportFormat::Popularity => popularity::load_report_counts(pool, path).await,
        ImportFormat::Csv => load::load_foods(pool, path, operator_csv::read_foods).await,
    }
    .with_context(|| format!("failed to import {}", path.display()))
}
