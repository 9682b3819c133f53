//! One food of a scan result.

use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    foods::food::{BaseUnit, Food, Portion},
    nutrients::Nutrients,
    text::truncate_at_word,
};

pub const MAX_NAME_LENGTH: usize = 80;
const MAX_UNIT_LENGTH: usize = 40;
const MAX_VALUE: f64 = 10_000.0;

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum NutrientSource {
    Catalog,
    Label,
    Model,
}

/// An amount of a food, such as 2 slices of 25 g.
#[derive(Debug)]
pub struct Measure {
    pub qty: f64,
    pub unit: String,
    /// Size of one `unit` in the food's base unit.
    pub unit_size: f64,
}

impl Measure {
    pub fn new(qty: f64, unit: &str, unit_size: f64) -> Self {
        Self {
            qty,
            unit: unit.to_owned(),
            unit_size,
        }
    }
}

/// Nutrients are for the whole `qty`.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScanItem {
    #[schema(min_length = 1, max_length = 80)]
    pub name: String,
    #[schema(exclusive_minimum = 0, maximum = 10000)]
    pub qty: f64,
    /// What `qty` counts, without a number: `g`, `ml`, `cup`, `slice`, `serving` and so on.
    pub unit: String,
    #[serde(flatten)]
    pub nutrients: Nutrients,
    /// Grams in one `unit`; null for a volume of unknown density or a serving of unknown size.
    #[schema(required)]
    pub grams_per_unit: Option<f64>,
    /// The unit of `baseAmountPerUnit` and of each portion's `amount`.
    pub base_unit: BaseUnit,
    /// Size of one `unit` in `baseUnit`; null for a serving of unknown size, which has no portions.
    /// The item equals `qty * baseAmountPerUnit / portion.amount` of any portion.
    #[schema(required)]
    pub base_amount_per_unit: Option<f64>,
    /// Other measures of this food, as in `Food`.
    pub portions: Vec<Portion>,
    pub nutrient_source: NutrientSource,
}

impl ScanItem {
    pub fn from_food(food: &Food, measure: Measure) -> Self {
        let name = match &food.brand {
            Some(brand) => format!("{} ({brand})", food.name),
            None => food.name.clone(),
        };
        Self {
            name: shorten_text(&name, MAX_NAME_LENGTH),
            qty: measure.qty,
            unit: shorten_text(&measure.unit, MAX_UNIT_LENGTH),
            nutrients: food
                .get_nutrients()
                .scale_from_100(measure.qty * measure.unit_size),
            grams_per_unit: food.grams_per_unit.map(|grams| grams * measure.unit_size),
            base_unit: food.unit,
            base_amount_per_unit: Some(measure.unit_size),
            portions: food.portions.clone(),
            nutrient_source: NutrientSource::Catalog,
        }
    }

    /// Checks the journal's limits for a name, a quantity and nutrients.
    pub fn is_within_limits(&self) -> bool {
        (1..=MAX_NAME_LENGTH).contains(&self.name.chars().count())
            && self.qty > 0.0
            && self.qty <= MAX_VALUE
            && self
                .nutrients
                .list_values()
                .all(|value| (0.0..=MAX_VALUE).contains(&value))
    }
}

/// Truncates `text` at a word, and removes a remark in parentheses that the limit would split.
pub fn shorten_text(text: &str, max_length: usize) -> String {
    let text = text.trim();
    let kept_text = truncate_at_word(text, max_length);
    if kept_text == text {
        return text.to_owned();
    }
    let kept_text = match kept_text.rsplit_once(" (") {
        Some((start, remark)) if !remark.contains(')') => start,
        _ => kept_text,
    };
    kept_text.trim_end_matches([',', ' ']).to_owned()
}
