//! Reads a USDA FoodData Central CSV download: Survey, SR Legacy, Foundation or Branded.
//!
//! The tables are joined in memory on `fdc_id`. Only the newest version of a product and six of its
//! nutrients are held, so memory grows with the number of foods and not with the download's size.

mod download;
mod household_portions;
mod nutrient_amounts;
mod products;

use std::{collections::HashMap, path::Path};

use serde::Deserialize;

use self::{
    download::Download,
    household_portions::{PortionRow, create_portions},
    nutrient_amounts::NutrientAmounts,
    products::{Product, read_products},
};
use super::{
    names::{remove_coding_notes, remove_repeated_suffix},
    sink::{FoodRecord, FoodSink},
};
use crate::foods::food::{BaseUnit, FoodSource};

const ADDITIONAL_DESCRIPTION_TYPE_ID: u32 = 1001;

#[derive(Deserialize)]
struct FoodRow {
    fdc_id: u32,
    description: String,
}

#[derive(Deserialize)]
struct CodeRow {
    fdc_id: u32,
    #[serde(alias = "NDB_number")]
    food_code: Option<u32>,
}

#[derive(Deserialize)]
struct NutrientRow {
    fdc_id: u32,
    nutrient_id: u32,
    amount: Option<f32>,
}

#[derive(Deserialize)]
struct MeasureUnitRow {
    id: u32,
    name: String,
}

#[derive(Deserialize)]
struct AttributeRow {
    fdc_id: u32,
    food_attribute_type_id: Option<u32>,
    value: String,
}

struct GenericFood<'a> {
    id: String,
    source: FoodSource,
    portion_rows: Vec<(PortionRow, &'a str)>,
    aliases: Vec<String>,
}

pub fn format_survey_id(food_code: u32) -> String {
    format!("usda-survey-{food_code}")
}

pub fn read_foods(path: &Path, sink: &mut FoodSink) -> anyhow::Result<()> {
    let mut download = Download::open(path)?;
    download.require_table("food.csv")?;
    download.require_table("food_nutrient.csv")?;

    let mut unit_names = HashMap::new();
    download.read_table("measure_unit.csv", |row: MeasureUnitRow| {
        unit_names.insert(row.id, row.name);
        Ok(())
    })?;
    let mut generic_foods = read_generic_foods(&mut download, &unit_names)?;
    let mut products = read_products(&mut download, sink)?;

    let mut amounts: HashMap<u32, NutrientAmounts> = (generic_foods.keys().chain(products.keys()))
        .map(|&fdc_id| (fdc_id, NutrientAmounts::default()))
        .collect();
    download.read_table("food_nutrient.csv", |row: NutrientRow| {
        if let (Some(amounts), Some(amount)) = (amounts.get_mut(&row.fdc_id), row.amount) {
            amounts.add_amount(row.nutrient_id, amount);
        }
        Ok(())
    })?;

    download.read_table("food.csv", |row: FoodRow| {
        let record = if let Some(food) = generic_foods.remove(&row.fdc_id) {
            convert_generic_food(food, &row.description, &amounts[&row.fdc_id])
        } else if let Some(product) = products.remove(&row.fdc_id) {
            convert_product(*product, &row.description, &amounts[&row.fdc_id])
        } else {
            // A laboratory sample or a superseded version.
            return Ok(());
        };
        sink.add_food(record, format_args!("fdc_id {}", row.fdc_id))
    })
}

/// Ids come from the food code or NDB number, because `fdc_id` changes with each release.
fn read_generic_foods<'a>(
    download: &mut Download,
    unit_names: &'a HashMap<u32, String>,
) -> anyhow::Result<HashMap<u32, GenericFood<'a>>> {
    let mut foods = HashMap::new();
    for (table, source) in [
        ("survey_fndds_food.csv", FoodSource::UsdaSurvey),
        ("sr_legacy_food.csv", FoodSource::UsdaSrLegacy),
        ("foundation_food.csv", FoodSource::UsdaFoundation),
    ] {
        download.read_table(table, |row: CodeRow| {
            let code = row.food_code.unwrap_or(row.fdc_id);
            let id = match source {
                FoodSource::UsdaSurvey => format_survey_id(code),
                FoodSource::UsdaSrLegacy => format!("usda-sr-{code}"),
                _ => format!("usda-foundation-{code}"),
            };
            let food = GenericFood {
                id,
                source,
                portion_rows: Vec::new(),
                aliases: Vec::new(),
            };
            foods.insert(row.fdc_id, food);
            Ok(())
        })?;
    }
    if foods.is_empty() {
        return Ok(foods);
    }

    download.read_table("food_portion.csv", |row: PortionRow| {
        if let Some(food) = foods.get_mut(&row.fdc_id) {
            let unit_name = row.measure_unit_id.and_then(|id| unit_names.get(&id));
            food.portion_rows
                .push((row, unit_name.map_or("", String::as_str)));
        }
        Ok(())
    })?;
    download.read_table("food_attribute.csv", |row: AttributeRow| {
        if let Some(food) = foods.get_mut(&row.fdc_id)
            && row.food_attribute_type_id == Some(ADDITIONAL_DESCRIPTION_TYPE_ID)
            && !row.value.starts_with("NS ")
            && row.value != "NFS"
        {
            food.aliases.push(remove_coding_notes(&row.value));
        }
        Ok(())
    })?;
    Ok(foods)
}

fn convert_generic_food(
    food: GenericFood,
    description: &str,
    amounts: &NutrientAmounts,
) -> FoodRecord {
    FoodRecord {
        id: food.id,
        source: food.source,
        name: remove_coding_notes(description),
        brand: None,
        barcode: None,
        unit: BaseUnit::G,
        nutrients: amounts.to_raw_nutrients(),
        portions: create_portions(food.portion_rows),
        aliases: food.aliases,
    }
}

fn convert_product(product: Product, description: &str, amounts: &NutrientAmounts) -> FoodRecord {
    FoodRecord {
        id: format!("usda-branded-{}", product.barcode),
        source: FoodSource::UsdaBranded,
        name: remove_repeated_suffix(description).to_owned(),
        brand: Some(product.brand),
        barcode: Some(product.barcode),
        unit: product.unit,
        nutrients: amounts.to_raw_nutrients(),
        portions: product.serving.into_iter().collect(),
        aliases: Vec::new(),
    }
}
