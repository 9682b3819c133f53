//! Validates the foods of every format and encodes them for `COPY`.

use std::fmt::Display;

use itertools::Itertools;
use serde::Serialize;
use tokio::sync::mpsc;

use super::{
    names::clean_name,
    nutrients::{RawNutrients, validate_nutrients},
    report::{ImportReport, SkipReason},
};
use crate::{
    foods::{
        barcode::normalize_imported_barcode,
        food::{BaseUnit, FoodSource, Portion},
        terms::extract_terms,
    },
    nutrients::Nutrients,
};

/// The column order is the field order of `StagedFood`.
pub const COPY_STATEMENT: &str = "COPY staged_foods (
    row_index, id, source, name, brand, barcode, unit, kcal, protein_g, carbs_g, fat_g, fiber_g,
    sugar_g, portions, aliases, search_terms, search_tier
) FROM STDIN (FORMAT csv)";

const BATCH_ROW_COUNT: usize = 2000;

/// A food as a reader found it.
pub struct FoodRecord {
    pub id: String,
    pub source: FoodSource,
    pub name: String,
    pub brand: Option<String>,
    pub barcode: Option<String>,
    pub unit: BaseUnit,
    pub nutrients: RawNutrients,
    pub portions: Vec<Portion>,
    pub aliases: Vec<String>,
}

#[derive(Serialize)]
struct StagedFood {
    row_index: u64,
    id: String,
    source: FoodSource,
    name: String,
    brand: Option<String>,
    barcode: Option<String>,
    unit: BaseUnit,
    nutrients: Nutrients,
    portions: String,
    aliases: String,
    search_terms: String,
    search_tier: u8,
}

pub struct FoodSink {
    sender: mpsc::Sender<Vec<u8>>,
    batch: Vec<StagedFood>,
    report: ImportReport,
}

impl FoodSink {
    pub fn new(sender: mpsc::Sender<Vec<u8>>) -> Self {
        Self {
            sender,
            batch: Vec::new(),
            report: ImportReport::default(),
        }
    }

    /// Stages `record`, or reports it as skipped at `location` if it is invalid.
    pub fn add_food(&mut self, record: FoodRecord, location: impl Display) -> anyhow::Result<()> {
        match validate_food(record, self.report.imported_count) {
            Ok(food) => {
                self.batch.push(food);
                self.report.imported_count += 1;
            }
            Err(reason) => self.skip_row(reason, location),
        }
        if self.batch.len() == BATCH_ROW_COUNT {
            self.send_batch()?;
        }
        Ok(())
    }

    pub fn skip_row(&mut self, reason: SkipReason, location: impl Display) {
        self.report.skip_row(reason, location);
    }

    pub fn flush_and_report(mut self) -> anyhow::Result<ImportReport> {
        self.send_batch()?;
        Ok(self.report)
    }

    fn send_batch(&mut self) -> anyhow::Result<()> {
        let mut writer = csv::WriterBuilder::new()
            .has_headers(false)
            .from_writer(Vec::new());
        for food in self.batch.drain(..) {
            writer.serialize(food)?;
        }
        Ok(self.sender.blocking_send(writer.into_inner()?)?)
    }
}

fn validate_food(record: FoodRecord, row_index: u64) -> Result<StagedFood, SkipReason> {
    let name = clean_name(&record.name).ok_or(SkipReason::MissingName)?;
    let brand = record.brand.as_deref().and_then(clean_name);
    let barcode = record
        .barcode
        .map(|code| normalize_imported_barcode(&code).ok_or(SkipReason::InvalidBarcode))
        .transpose()?;
    let nutrients = validate_nutrients(record.nutrients, record.unit)?;

    let aliases = record.aliases.join(";");
    let terms = [&name, brand.as_deref().unwrap_or_default(), &aliases]
        .into_iter()
        .flat_map(extract_terms)
        .sorted_unstable()
        .dedup()
        .collect_vec();
    if terms.is_empty() {
        return Err(SkipReason::MissingName);
    }
    let search_tier = match terms.len() {
        _ if brand.is_none() && barcode.is_none() => 0,
        ..=4 => 1,
        5..=7 => 2,
        8.. => 3,
    };

    Ok(StagedFood {
        row_index,
        id: record.id,
        source: record.source,
        name,
        brand,
        barcode,
        unit: record.unit,
        nutrients,
        portions: serde_json::to_string(&record.portions).expect("a portion serializes to JSON"),
        aliases,
        search_terms: terms.join(" "),
        search_tier,
    })
}
