//! Turns the rows of `food_portion.csv` into labelled portions with the default serving first.

use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;
use serde::Deserialize;

use crate::foods::{
    food::Portion,
    import::{
        names::remove_coding_notes,
        portions::{SERVING_LABEL, create_portion, format_count},
    },
};

/// The Survey portion for a participant who gave no amount, which is the food's typical amount.
const TYPICAL_AMOUNT_DESCRIPTION: &str = "Quantity not specified";
const MAX_PORTION_COUNT: usize = 12;
const MAX_LABEL_LENGTH: usize = 40;
/// A household measure stands for the typical amount if it is within this factor of it.
const MAX_SERVING_RATIO: f64 = 2.05;
const SAME_AMOUNT_RATIO: f64 = 1.05;
/// How much nearer a `SPECIAL_SIZE` must be to become the serving.
const SPECIAL_SIZE_FACTOR: f64 = 1.6;
/// Without a typical amount, heavier portions are a whole roast or package, not a serving.
const MAX_SERVING_GRAMS: f64 = 400.0;

/// Measures that only a survey coder uses.
static CODING_MEASURE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)^guideline|(cubic|surface|linear) inch|yields|with ice|refuse|^1 unit")
        .expect("the pattern is valid")
});

/// Parentheses, except those with only a volume, which tell sizes of bottles and cans apart.
static ANNOTATION: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"( \([\d.]+ (?:fl oz|liters?))[^)]*(\))| ?\([^)]*\)?|, any size|NLEA ")
        .expect("the pattern is valid")
});

/// Unusual and prepackaged sizes, and brand names, which have a capital letter.
static SPECIAL_SIZE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("large|mini|calorie|individual|single serving|pouch|packet|[A-Z]")
        .expect("the pattern is valid")
});

/// A label such as `1 6 oz container`, whose two numbers read as one.
static LEADING_SIZE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^1 ([\d.]+ (?:oz|fl oz|calorie)) (.+)").expect("the pattern is valid")
});

#[derive(Deserialize)]
pub struct PortionRow {
    pub fdc_id: u32,
    pub measure_unit_id: Option<u32>,
    seq_num: Option<u32>,
    amount: Option<f64>,
    portion_description: String,
    modifier: String,
    gram_weight: Option<f64>,
}

impl PortionRow {
    fn format_label(&self, unit_name: &str) -> Option<String> {
        let text = match self.amount.filter(|&count| count > 0.0) {
            // In the Survey, `modifier` is a numeric code.
            _ if self.modifier.parse::<u32>().is_ok() => self.portion_description.clone(),
            None => self.portion_description.clone(),
            Some(count) => {
                let unit_name = match unit_name {
                    "undetermined" => "",
                    "RACC" => "serving",
                    name => name,
                };
                let measure = [unit_name, &self.portion_description, &self.modifier]
                    .into_iter()
                    .filter(|part| !part.is_empty())
                    .join(", ");
                format!("{} {measure}", format_count(count))
            }
        };
        if CODING_MEASURE.is_match(&text) {
            return None;
        }
        let label = remove_coding_notes(&ANNOTATION.replace_all(&text, "$1$2"));
        let label = label.split_whitespace().join(" ");
        let label = LEADING_SIZE.replace(&label, "1 $2 ($1)").into_owned();
        (label.contains(' ') && label.len() <= MAX_LABEL_LENGTH).then_some(label)
    }
}

/// `rows` are one food's rows, each with the name of its measure unit.
pub fn create_portions(mut rows: Vec<(PortionRow, &str)>) -> Vec<Portion> {
    rows.sort_by_key(|(row, _)| row.seq_num);
    let typical_serving = rows
        .iter()
        .find(|(row, _)| row.portion_description == TYPICAL_AMOUNT_DESCRIPTION)
        .and_then(|(row, _)| create_portion(SERVING_LABEL, row.gram_weight?));
    let mut portions = rows
        .iter()
        .filter(|(row, _)| row.portion_description != TYPICAL_AMOUNT_DESCRIPTION)
        .filter_map(|(row, unit_name)| {
            create_portion(row.format_label(unit_name)?, row.gram_weight?)
        })
        .collect_vec();

    let serving_index = match &typical_serving {
        Some(serving) => find_nearest_portion(&portions, serving.amount),
        None => find_likely_serving(&portions),
    };
    let serving = serving_index.map(|index| portions.remove(index));
    let typical_serving = typical_serving.filter(|typical| {
        serving
            .as_ref()
            .is_none_or(|serving| get_ratio(serving.amount, typical.amount) > SAME_AMOUNT_RATIO)
    });
    if serving.is_none() && typical_serving.is_none() {
        return Vec::new();
    }
    (serving.into_iter().chain(typical_serving).chain(portions))
        .unique_by(|portion| portion.label.clone())
        .take(MAX_PORTION_COUNT)
        .collect()
}

fn get_ratio(first: f64, second: f64) -> f64 {
    first.max(second) / first.min(second)
}

fn find_nearest_portion(portions: &[Portion], typical_amount: f64) -> Option<usize> {
    let get_distance = |portion: &Portion| {
        let is_special_size = SPECIAL_SIZE.is_match(&portion.label);
        let factor = if is_special_size {
            SPECIAL_SIZE_FACTOR
        } else {
            1.0
        };
        // The typical amount is often exactly two of the food's natural unit, such as a cookie.
        let is_half = get_ratio(2.0 * portion.amount, typical_amount) < SAME_AMOUNT_RATIO;
        factor
            * if is_half {
                SAME_AMOUNT_RATIO
            } else {
                get_ratio(portion.amount, typical_amount)
            }
    };
    portions
        .iter()
        .map(get_distance)
        .enumerate()
        .filter(|&(_, distance)| distance <= MAX_SERVING_RATIO)
        .min_by(|(_, first), (_, second)| first.total_cmp(second))
        .map(|(index, _)| index)
}

fn find_likely_serving(portions: &[Portion]) -> Option<usize> {
    let get_rank = |portion: &Portion| match portion.label.split([' ', ',']).nth(1) {
        Some("medium") => 0,
        Some("serving") => 1,
        // A food that is also measured by the spoon, such as oil, is rarely eaten by the cup.
        Some("tbsp" | "tablespoon" | "tsp" | "teaspoon" | "slice") => 2,
        _ if portion.label == "1 fl oz" => 4,
        _ => 3,
    };
    portions
        .iter()
        .enumerate()
        .filter(|(_, portion)| portion.amount <= MAX_SERVING_GRAMS)
        .min_by_key(|(_, portion)| get_rank(portion))
        .map(|(index, _)| index)
}
