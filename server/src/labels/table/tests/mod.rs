mod ocr_errors;
mod per_100;
mod per_serving;

use super::*;
use crate::foods::food::BaseUnit;
use crate::labels::LabelReading;
use crate::labels::consensus::Consensus;

const US_TABLE: &str = "Nutrition Facts
    Serving size 1 1/2 cups (60g)
    Amount per serving
    Calories 240
    Total Fat 6g 8%
    Saturated Fat 1.5g 8%
    Sodium 210mg 9%
    Total Carbohydrate 41g 15%
    Dietary Fiber 5g 18%
    Total Sugars 11g
    Includes 9g Added Sugars 18%
    Protein 7g";
const US_AMOUNTS: Amounts = (240.0, 7.0, 41.0, 6.0, Some(5.0), Some(11.0));

const UK_TABLE: &str = "Typical values Per 100g Per 45g serving
    Energy 1580kJ 711kJ
    375kcal 169kcal
    Fat 6.1g 2.7g
    of which saturates 1.2g 0.5g
    Carbohydrate 64.5g 29.0g
    of which sugars 17.3g 7.8g
    Fibre 8.4g 3.8g
    Protein 11.2g 5.0g
    Salt 0.30g 0.14g";
const UK_AMOUNTS: Amounts = (375.0, 11.2, 64.5, 6.1, Some(8.4), Some(17.3));

/// kcal, protein, carbohydrate, fat, fibre and sugar.
type Amounts = (f64, f64, f64, f64, Option<f64>, Option<f64>);

fn create_parser(text: &str) -> TableParser {
    let create_word = |text: &str| Word {
        text: text.into(),
        confidence: 0.95,
    };
    let mut parser = TableParser::default();
    for line in text.lines() {
        parser.add_line(&line.split_whitespace().map(create_word).collect_vec());
    }
    parser
}

fn read_text(text: &str) -> Option<LabelReading> {
    let mut consensus = Consensus::default();
    consensus.add_table(create_parser(text).into_table());
    consensus.get_best_reading()
}

fn read_amounts(text: &str) -> Amounts {
    let nutrients = read_text(text)
        .expect("text has no accepted reading")
        .nutrients;
    (
        nutrients.kcal,
        nutrients.protein_g,
        nutrients.carbs_g,
        nutrients.fat_g,
        nutrients.fiber_g,
        nutrients.sugar_g,
    )
}

fn read_basis(text: &str) -> Option<Basis> {
    read_text(text).map(|reading| reading.basis)
}

#[test]
fn is_complete_after_the_last_nutrient() {
    assert!(create_parser(US_TABLE).is_complete());
}

#[test]
fn is_incomplete_while_fibre_can_still_follow() {
    assert!(!create_parser(&US_TABLE.replace("Dietary Fiber 5g", "")).is_complete());
}
