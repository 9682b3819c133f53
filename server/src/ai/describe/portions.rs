//! Converts a parsed amount to a measure of one catalog food.

use std::cmp::Reverse;

use itertools::Itertools;

use super::{
    amount::Amount,
    unit_portion::{PieceKind, UnitPortion},
    units::{FLUID_OUNCE, Magnitude, OUNCE, PIECE, Unit},
    vocabulary::contains_word,
};
use crate::{
    ai::item::Measure,
    foods::food::{BaseUnit, Food, Portion},
};

/// The catalog's label for the amount that people typically eat.
const TYPICAL_PORTION_LABEL: &str = "1 serving";
/// A larger count of a food with no per-piece portion means pieces, such as `20 pistachios`.
const MAX_SERVING_COUNT: f64 = 3.0;
/// These hold one serving of a food that has no volume.
const VESSEL_LABELS: &str = "bowl plate glass mug can bottle";

pub struct PortionSelector<'a> {
    food: &'a Food,
    amount: Amount,
    /// The terms by which the description names the food.
    name_terms: Vec<String>,
    typical_portion: &'a Portion,
    /// In ascending order of difference from `typical_portion`.
    portions: Vec<UnitPortion>,
}

impl<'a> PortionSelector<'a> {
    pub fn new(food: &'a Food, amount: Amount, name_terms: Vec<String>) -> Self {
        let typical_portion = (food.portions.iter())
            .find(|portion| portion.label == TYPICAL_PORTION_LABEL)
            .unwrap_or(&food.serving);
        let get_difference =
            |portion: &UnitPortion| (portion.size / typical_portion.amount).ln().abs();
        let portions = (food.portions.iter().map(UnitPortion::new))
            .sorted_by(|first, second| get_difference(first).total_cmp(&get_difference(second)))
            .collect();
        Self {
            food,
            amount,
            name_terms,
            typical_portion,
            portions,
        }
    }

    /// Returns `None` if the food has no portion or density that converts the amount.
    pub fn measure_amount(&self) -> Option<Measure> {
        match self.amount {
            Amount {
                unit: Some(OUNCE), ..
            } if self.is_drink() => self.measure_units(FLUID_OUNCE),
            Amount {
                unit: Some(unit), ..
            } => self.measure_units(unit),
            _ => self.measure_pieces(),
        }
    }

    /// Returns whether the food lacks a portion for the stated piece, size or household unit.
    pub fn is_approximate(&self) -> bool {
        let portion = match self.amount.unit {
            Some(unit) if !unit.is_household => return false,
            Some(unit) => self.find_unit_portion(unit),
            None if self.amount.count.is_none() || self.is_drink() => self.portions.first(),
            None => self.find_piece(),
        };
        let is_resized = self.amount.size.is_some_and(|size| size.factor != 1.0)
            && !self
                .portions
                .iter()
                .any(|portion| self.has_stated_size(portion));
        portion.is_none() || is_resized
    }

    fn get_count(&self) -> f64 {
        self.amount.count.unwrap_or(1.0)
    }

    fn is_drink(&self) -> bool {
        self.food.unit == BaseUnit::Ml
            || self
                .portions
                .iter()
                .any(|portion| portion.unit == Some(FLUID_OUNCE))
    }

    fn has_stated_size(&self, portion: &UnitPortion) -> bool {
        self.amount
            .size
            .is_some_and(|size| portion.has_term(size.label) && !portion.has_term("extra"))
    }

    fn find_unit_portion(&self, unit: Unit) -> Option<&UnitPortion> {
        let is_piece = unit.magnitude == Magnitude::Piece;
        let find_portion = |unit: Unit| {
            let portions = self
                .portions
                .iter()
                .filter(|portion| portion.has_unit(unit));
            portions.min_by_key(|portion| {
                (
                    portion.is_unprepared(),
                    unit.is_standard_measure() && portion.unit != Some(unit),
                    !self.has_stated_size(portion),
                    // The typical amount is often several pieces, so it does not indicate their size.
                    is_piece && portion.has_unusual_size(),
                )
            })
        };
        find_portion(unit).or_else(|| find_portion(PIECE).filter(|_| unit.label == "slice"))
    }

    /// Returns the portion that stands for one of the food.
    fn find_piece(&self) -> Option<&UnitPortion> {
        let is_counted = self.amount.count.is_some() && !self.is_drink();
        let pieces = self.portions.iter().filter_map(|portion| {
            let kind = portion.classify_piece(&self.name_terms)?;
            // `a ham` is a serving, but `3 ham` are slices.
            let is_meant = is_counted && (kind == PieceKind::WholeItem || self.get_count() > 1.0);
            (is_meant || self.has_stated_size(portion)).then_some((portion, kind))
        });
        let best_piece = pieces.min_by_key(|(portion, kind)| {
            let name_term_count = self
                .name_terms
                .iter()
                .filter(|term| portion.has_term(term))
                .count();
            (
                !self.has_stated_size(portion),
                *kind,
                portion.has_unusual_size(),
                Reverse(name_term_count),
            )
        });
        best_piece.map(|(portion, _)| portion)
    }

    /// Returns the food's base units in one millilitre.
    fn find_density(&self) -> Option<f64> {
        if self.food.unit == BaseUnit::Ml {
            return Some(1.0);
        }
        (self.portions.iter())
            .filter(|portion| !portion.is_unprepared())
            .find_map(|portion| Some(portion.size / portion.get_millilitres()?))
    }

    /// Applies the stated size, unless `label` already has it.
    fn create_measure(&self, qty: f64, label: &str, unit_size: f64) -> Measure {
        // The catalog's unsized egg is a large one.
        let label_with_size = if label == "egg" { "large egg" } else { label };
        match (self.amount.size)
            .filter(|size| size.factor != 1.0 && !label_with_size.contains(size.label))
        {
            Some(size) => {
                let nouns = label
                    .split(' ')
                    .filter(|word| !contains_word("medium regular or", word));
                let sized_label = [size.label].into_iter().chain(nouns).join(" ");
                Measure::new(qty, &sized_label, unit_size * size.factor)
            }
            None => Measure::new(qty, label, unit_size),
        }
    }

    fn measure_portion(&self, portion: &UnitPortion) -> Measure {
        self.create_measure(self.get_count(), &portion.label, portion.size)
    }

    fn measure_servings(&self) -> Option<Measure> {
        let serving = UnitPortion::new(self.typical_portion);
        let qty = self.get_count() * self.typical_portion.amount / serving.size;
        (self.get_count() <= MAX_SERVING_COUNT || self.is_drink())
            .then(|| self.create_measure(qty, &serving.label, serving.size))
    }

    fn measure_pieces(&self) -> Option<Measure> {
        let piece = self
            .find_piece()
            .map(|portion| self.measure_portion(portion));
        piece.or_else(|| self.measure_servings())
    }

    fn measure_units(&self, unit: Unit) -> Option<Measure> {
        if let Some(portion) = self.find_unit_portion(unit).filter(|_| unit.is_household) {
            return Some(self.measure_portion(portion));
        }
        let unit_size = match unit.magnitude {
            Magnitude::Grams(grams) => self.food.grams_per_unit.map(|density| grams / density),
            Magnitude::Millilitres(volume) => self.find_density().map(|density| volume * density),
            Magnitude::Piece => return self.measure_pieces(),
            Magnitude::Serving => return self.measure_servings(),
        };
        match unit_size {
            Some(size) if unit.is_household => {
                Some(self.create_measure(self.get_count(), unit.label, size))
            }
            Some(size) => Some(Measure::new(self.get_count(), unit.label, size)),
            None if contains_word(VESSEL_LABELS, unit.label) => self.measure_servings(),
            None => None,
        }
    }
}
