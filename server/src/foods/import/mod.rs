//! The `import-foods` subcommand.

use std::path::PathBuf;

use anyhow::Context;
use serde::Deserialize;
use sqlx::{PgPool, types::Json};

use super::{
    barcode::normalize_barcode,
    food::{BaseUnit, Portion},
};

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum ImportFormat {
    /// The operator's own foods
    Csv,
}

#[derive(clap::Args)]
pub struct ImportArguments {
    pub format: ImportFormat,
    pub file: PathBuf,
}

#[derive(Deserialize)]
struct CsvFood {
    id: String,
    name: String,
    brand: Option<String>,
    barcode: Option<String>,
    unit: BaseUnit,
    kcal: f64,
    protein_g: f64,
    carbs_g: f64,
    fat_g: f64,
    fiber_g: Option<f64>,
    sugar_g: Option<f64>,
    /// `label=amount` pairs separated by `|`.
    portions: String,
}

fn parse_portion(text: &str) -> anyhow::Result<Portion> {
    let (label, amount) = text
        .split_once('=')
        .with_context(|| format!("portion {text:?} is not label=amount"))?;
    Ok(Portion {
        label: label.into(),
        amount: amount.parse()?,
    })
}

/// Imports the file in one transaction and returns a summary.
pub async fn import_foods(pool: &PgPool, arguments: &ImportArguments) -> anyhow::Result<String> {
    let mut transaction = pool.begin().await?;
    let mut row_count = 0;
    for record in csv::Reader::from_path(&arguments.file)?.deserialize() {
        let food: CsvFood = record?;
        let portions: Vec<Portion> = food
            .portions
            .split_terminator('|')
            .map(parse_portion)
            .collect::<Result<_, _>>()?;
        sqlx::query!("DELETE FROM foods WHERE id = $1", food.id)
            .execute(&mut *transaction)
            .await?;
        sqlx::query!(
            "INSERT INTO foods (id, source, name, brand, barcode, unit, grams_per_unit, kcal,
                                protein_g, carbs_g, fat_g, fiber_g, sugar_g, portions)
             VALUES ($1, 'operator', $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)",
            food.id,
            food.name,
            food.brand,
            food.barcode.as_deref().and_then(normalize_barcode),
            food.unit as _,
            (food.unit == BaseUnit::G).then_some(1.0),
            food.kcal,
            food.protein_g,
            food.carbs_g,
            food.fat_g,
            food.fiber_g,
            food.sugar_g,
            Json(portions) as _,
        )
        .execute(&mut *transaction)
        .await?;
        row_count += 1;
    }
    transaction.commit().await?;
    Ok(format!("Imported {row_count} foods"))
}
