//! Converts a parsed amount to a measure of one catalog food.

use itertools::Itertools;

use super::{
    amount::{Amount, parse_amount},
    tokens::tokenize_text,
    units::{FLUID_OUNCE, Magnitude, OUNCE, Size, Unit, find_unit},
    words::{contains_word, split_stems},
};
use crate::{
    ai::item::Measure,
    foods::food::{BaseUnit, Food, Portion},
};

/// Portion nouns that mean one item of a food, in order of preference.
const PIECE_STEMS: &str =
    "fruit nut berry whole item slice piece link patty fillet bar medium regular";

/// A larger count of a food with no per-piece portion means pieces, such as `20 pistachios`.
const MAX_SERVING_COUNT: f64 = 6.0;

/// A catalog portion reduced to a count of one, so `2 tbsp` of 30 g becomes `tbsp` of 15 g.
struct UnitPortion {
    label: String,
    size: f64,
    /// Stems of the label, without any parenthesized remark.
    stems: Vec<String>,
    /// The unit that the label begins with.
    unit: Option<Unit>,
}

impl UnitPortion {
    fn new(portion: &Portion) -> Self {
        let amount = parse_amount(&tokenize_text(&portion.label)).map(|(amount, _)| amount);
        let (count, label) = match portion.label.split_once(' ') {
            Some((number, rest)) => match parse_amount(&tokenize_text(number)) {
                Some((
                    Amount {
                        count: Some(count),
                        unit: None,
                        ..
                    },
                    _,
                )) if count > 0.0 => (count, rest),
                _ => (1.0, portion.label.as_str()),
            },
            None => (1.0, portion.label.as_str()),
        };
        Self {
            label: label.to_owned(),
            size: portion.amount / count,
            stems: split_stems(label.split('(').next().unwrap_or(label)),
            unit: amount.and_then(|amount| amount.unit),
        }
    }

    fn has_stem(&self, stem: &str) -> bool {
        self.stems.iter().any(|own_stem| own_stem == stem)
    }

    fn has_unit(&self, unit: Unit) -> bool {
        self.unit == Some(unit) || self.stems.iter().any(|stem| find_unit(stem) == Some(unit))
    }

    /// Returns whether the portion is a fixed mass or volume rather than a piece of the food.
    fn is_standard_measure(&self) -> bool {
        self.unit
            .is_some_and(|unit| !unit.is_household || matches!(unit.label, "cup" | "tbsp" | "tsp"))
    }

    /// Lower for the portion that a person means when they give no size.
    fn rank_typicality(&self) -> u8 {
        let has_any = |list| self.stems.iter().any(|stem| contains_word(list, stem));
        if has_any("yield guideline dry unpopped melted") {
            3
        } else if has_any("medium regular nf") {
            0
        } else if has_any(
            "small large mini miniature baby bite tiny jumbo extra thin thick fun king size",
        ) {
            2
        } else {
            1
        }
    }
}

struct FoodPortions<'a> {
    food: &'a Food,
    portions: Vec<UnitPortion>,
    size: Option<Size>,
}

impl FoodPortions<'_> {
    fn find_portion(&self, predicate: impl Fn(&UnitPortion) -> bool) -> Option<&UnitPortion> {
        let has_size =
            |portion: &UnitPortion| self.size.is_some_and(|size| portion.has_stem(size.label));
        self.portions
            .iter()
            .filter(|portion| predicate(portion))
            .min_by_key(|portion| {
                (
                    !has_size(portion),
                    portion.rank_typicality(),
                    portion.size != self.food.serving.amount,
                )
            })
    }

    fn find_piece(&self, name_stems: &[String]) -> Option<&UnitPortion> {
        let size_label = self.size.map(|size| size.label);
        let name_stems = name_stems.iter().map(String::as_str);
        name_stems
            .chain(size_label)
            .chain(PIECE_STEMS.split(' '))
            .find_map(|stem| {
                self.find_portion(|portion| {
                    portion.has_stem(stem)
                        && !portion.is_standard_measure()
                        && portion.rank_typicality() < 3
                })
            })
    }

    /// Returns the food's base units in one millilitre.
    fn find_density(&self) -> Option<f64> {
        if self.food.unit == BaseUnit::Ml {
            return Some(1.0);
        }
        let portion = self.find_portion(|portion| {
            portion.is_standard_measure()
                && portion
                    .unit
                    .is_some_and(|unit| matches!(unit.magnitude, Magnitude::Millilitres(_)))
        })?;
        match portion.unit?.magnitude {
            Magnitude::Millilitres(millilitres) => Some(portion.size / millilitres),
            _ => None,
        }
    }

    fn is_drink(&self) -> bool {
        self.food.unit == BaseUnit::Ml
            || self
                .portions
                .iter()
                .any(|portion| portion.has_unit(FLUID_OUNCE))
    }

    /// Applies the stated size, unless the portion already has it.
    fn create_measure(&self, count: f64, label: &str, unit_size: f64) -> Measure {
        match self
            .size
            .filter(|size| !label.contains(size.label) && size.factor != 1.0)
        {
            Some(size) => {
                let noun = label.replace("medium", "").replace("regular", "");
                let sized_label = [size.label]
                    .into_iter()
                    .chain(noun.split_whitespace())
                    .join(" ");
                Measure::new(count, &sized_label, unit_size * size.factor)
            }
            None => Measure::new(count, label, unit_size),
        }
    }

    fn measure_portion(&self, count: f64, portion: &UnitPortion) -> Measure {
        self.create_measure(count, &portion.label, portion.size)
    }

    fn measure_servings(&self, count: f64) -> Option<Measure> {
        let serving = UnitPortion::new(&self.food.serving);
        let qty = count * self.food.serving.amount / serving.size;
        (count <= MAX_SERVING_COUNT).then(|| self.measure_portion(qty, &serving))
    }

    fn measure_pieces(&self, count: f64, name_stems: &[String]) -> Option<Measure> {
        match self.find_piece(name_stems) {
            Some(portion) => Some(self.measure_portion(count, portion)),
            None => self.measure_servings(count),
        }
    }

    fn measure_units(&self, count: f64, unit: Unit, name_stems: &[String]) -> Option<Measure> {
        let unit = if unit == OUNCE && self.is_drink() {
            FLUID_OUNCE
        } else {
            unit
        };
        if unit.is_household
            && let Some(portion) = self.find_portion(|portion| portion.has_unit(unit))
        {
            return Some(self.measure_portion(count, portion));
        }
        let unit_size = match unit.magnitude {
            Magnitude::Grams(grams) => self.food.grams_per_unit.map(|density| grams / density),
            Magnitude::Millilitres(millilitres) => {
                self.find_density().map(|density| millilitres * density)
            }
            Magnitude::Piece => return self.measure_pieces(count, name_stems),
            Magnitude::Serving => return self.measure_servings(count),
        };
        match unit_size {
            Some(size) if unit.is_household => Some(self.create_measure(count, unit.label, size)),
            Some(size) => Some(Measure::new(count, unit.label, size)),
            None if contains_word("bowl plate glass mug can bottle", unit.label) => {
                self.measure_servings(count)
            }
            None => None,
        }
    }
}

/// Returns `None` if `food` has no portion or density that converts `amount`.
pub fn measure_food(food: &Food, amount: Option<Amount>, words: &[&str]) -> Option<Measure> {
    let Amount { count, size, unit } = amount.unwrap_or_default();
    let portions = FoodPortions {
        food,
        portions: food.portions.iter().map(UnitPortion::new).collect(),
        size,
    };
    let name_stems = split_stems(&words.iter().rev().join(" "));
    match (count, unit) {
        (_, Some(unit)) => portions.measure_units(count.unwrap_or(1.0), unit, &name_stems),
        (None, None) if size.is_none() => portions.measure_servings(1.0),
        _ => portions.measure_pieces(count.unwrap_or(1.0), &name_stems),
    }
}
