//! Reads the Open Food Facts JSONL export, one product a line.

use std::{
    collections::HashMap,
    fs::File,
    io::{BufRead, BufReader},
    path::Path,
};

use flate2::read::MultiGzDecoder;
use serde::Deserialize;
use serde_json::Value;

use super::{
    nutrients::RawNutrients,
    portions::{create_portion, create_product_serving},
    progress::track_progress,
    report::SkipReason,
    sink::{FoodRecord, FoodSink},
};
use crate::{
    foods::food::{BaseUnit, FoodSource, Portion},
    nutrients::KILOJOULES_PER_KCAL,
};

/// A package without a stated serving is one serving if it is within both limits.
const MAX_SINGLE_SERVING_AMOUNT: f64 = 500.0;
const MAX_SINGLE_SERVING_KCAL: f64 = 300.0;

/// Numeric fields are `Value`, because the export has both numbers and strings in them.
#[derive(Default, Deserialize)]
#[serde(default)]
struct Product {
    code: String,
    product_name: Option<String>,
    product_name_en: Option<String>,
    brands: Option<String>,
    serving_size: Option<String>,
    serving_quantity: Value,
    serving_quantity_unit: Option<String>,
    product_quantity: Value,
    product_quantity_unit: Option<String>,
    /// The older nutrient schema.
    nutriments: Value,
    nutrition: Option<Nutrition>,
}

#[derive(Deserialize)]
struct Nutrition {
    aggregated_set: Option<NutrientSet>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct NutrientSet {
    per: String,
    preparation: String,
    nutrients: HashMap<String, Value>,
}

pub fn read_foods(path: &Path, sink: &mut FoodSink) -> anyhow::Result<()> {
    let file = File::open(path)?;
    let byte_count = file.metadata()?.len();
    let file = track_progress(file, &path.display().to_string(), byte_count);
    let reader: Box<dyn BufRead> = if path.extension().is_some_and(|extension| extension == "gz") {
        Box::new(BufReader::new(MultiGzDecoder::new(file)))
    } else {
        Box::new(BufReader::new(file))
    };
    for (line_number, line) in (1_u64..).zip(reader.split(b'\n')) {
        let line = line?;
        let location = format_args!("line {line_number}");
        match serde_json::from_slice(&line) {
            Ok(product) => sink.add_food(convert_product(product), location)?,
            Err(_) if line.trim_ascii().is_empty() => {}
            Err(_) => sink.skip_row(SkipReason::MalformedRow, location),
        }
    }
    Ok(())
}

fn convert_product(product: Product) -> FoodRecord {
    let nutrients = product.get_nutrients();
    let unit = product.get_unit();
    let portions = product.get_portions(unit, nutrients.kcal.unwrap_or_default());
    let name = [product.product_name_en, product.product_name]
        .into_iter()
        .flatten()
        .find(|name| !name.trim().is_empty());
    FoodRecord {
        id: format!("off-{}", product.code),
        source: FoodSource::OpenFoodFacts,
        name: name.unwrap_or_default(),
        brand: product
            .brands
            .and_then(|brands| brands.split(',').next().map(str::to_owned)),
        barcode: Some(product.code),
        unit,
        nutrients,
        portions,
        aliases: Vec::new(),
    }
}

fn parse_number(value: &Value) -> Option<f64> {
    value.as_f64().or_else(|| value.as_str()?.parse().ok())
}

fn parse_unit(text: &str) -> Option<BaseUnit> {
    match text {
        "g" | "100g" => Some(BaseUnit::G),
        "ml" | "100ml" => Some(BaseUnit::Ml),
        _ => None,
    }
}

impl Product {
    fn get_nutrient_set(&self) -> Option<&NutrientSet> {
        let set = self.nutrition.as_ref()?.aggregated_set.as_ref()?;
        (set.preparation != "prepared" && parse_unit(&set.per).is_some()).then_some(set)
    }

    /// Returns the label's value per 100 g or ml, and never one estimated from the ingredients.
    fn get_nutrient(&self, name: &str) -> Option<f64> {
        match self
            .get_nutrient_set()
            .and_then(|set| set.nutrients.get(name))
        {
            Some(nutrient) if nutrient["source"] == "estimate" => None,
            Some(nutrient) => parse_number(&nutrient["value"]),
            None => parse_number(&self.nutriments[format!("{name}_100g")]),
        }
    }

    fn get_nutrients(&self) -> RawNutrients {
        let get_first =
            |names: [&str; 2]| names.into_iter().find_map(|name| self.get_nutrient(name));
        let kilojoules = get_first(["energy-kj", "energy"]);
        RawNutrients {
            kcal: self
                .get_nutrient("energy-kcal")
                .or(kilojoules.map(|value| value / KILOJOULES_PER_KCAL)),
            protein_g: self.get_nutrient("proteins"),
            carbs_g: get_first(["carbohydrates", "carbohydrates-total"]),
            fat_g: self.get_nutrient("fat"),
            fiber_g: self.get_nutrient("fiber"),
            sugar_g: self.get_nutrient("sugars"),
        }
    }

    fn get_unit(&self) -> BaseUnit {
        let reference_quantity = self.get_nutrient_set().map(|set| &set.per);
        [
            self.serving_quantity_unit.as_ref(),
            self.product_quantity_unit.as_ref(),
            reference_quantity,
        ]
        .into_iter()
        .find_map(|text| parse_unit(text?))
        .unwrap_or(BaseUnit::G)
    }

    fn get_portions(&self, unit: BaseUnit, kcal: f64) -> Vec<Portion> {
        let household_text = self.serving_size.as_deref().unwrap_or_default();
        let serving = parse_number(&self.serving_quantity)
            .and_then(|amount| create_product_serving(household_text, amount));
        let package = parse_number(&self.product_quantity)
            .filter(|_| self.product_quantity_unit.as_deref().and_then(parse_unit) == Some(unit))
            .and_then(|amount| create_portion("1 package", amount))
            .filter(|package| match &serving {
                Some(serving) => package.amount > serving.amount && package.label != serving.label,
                None => {
                    package.amount <= MAX_SINGLE_SERVING_AMOUNT
                        && package.amount * kcal / 100.0 <= MAX_SINGLE_SERVING_KCAL
                }
            });
        serving.into_iter().chain(package).collect()
    }
}
