//! The units and sizes that a description can name.

use crate::foods::terms::stem_word;

const CUP_ML: f64 = 240.0;
pub const FLUID_OUNCE: Unit = volume("fl oz", 30.0);
pub const PIECE: Unit = household("piece", Magnitude::Piece);
pub const GRAM: Unit = mass("g", 1.0);
pub const OUNCE: Unit = mass("oz", 28.35);

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Magnitude {
    Grams(f64),
    Millilitres(f64),
    /// One piece of the food, whatever the catalog calls it.
    Piece,
    /// The food's default serving.
    Serving,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Unit {
    pub label: &'static str,
    /// Applies to a household unit only if the food has no portion named `label`.
    pub magnitude: Magnitude,
    pub is_household: bool,
}

impl Unit {
    /// Returns whether the unit is the same mass or volume for every food.
    pub fn is_standard_measure(self) -> bool {
        !self.is_household || matches!(self.label, "cup" | "tbsp" | "tsp")
    }
}

const fn mass(label: &'static str, grams: f64) -> Unit {
    Unit {
        label,
        magnitude: Magnitude::Grams(grams),
        is_household: false,
    }
}

const fn volume(label: &'static str, millilitres: f64) -> Unit {
    Unit {
        label,
        magnitude: Magnitude::Millilitres(millilitres),
        is_household: false,
    }
}

const fn household(label: &'static str, magnitude: Magnitude) -> Unit {
    Unit {
        label,
        magnitude,
        is_household: true,
    }
}

/// Each unit, with its spellings other than its label and their plurals.
const UNITS: &[(Unit, &[&str])] = {
    use Magnitude::{Grams, Millilitres, Piece, Serving};
    &[
        (GRAM, &["gram", "gramme", "gr", "gm", "grm"]),
        (mass("kg", 1000.0), &["kilo", "kilogram"]),
        (OUNCE, &["ounce"]),
        (mass("lb", 453.6), &["pound"]),
        (volume("ml", 1.0), &["millilitre", "milliliter"]),
        (volume("cl", 10.0), &[]),
        (volume("dl", 100.0), &[]),
        (volume("l", 1000.0), &["litre", "liter"]),
        (FLUID_OUNCE, &["floz"]),
        (household("cup", Millilitres(CUP_ML)), &["cupful"]),
        (
            household("tbsp", Millilitres(15.0)),
            &["tablespoon", "tb", "tbl", "spoon", "spoonful"],
        ),
        (household("tsp", Millilitres(5.0)), &["teaspoon"]),
        (household("pint", Millilitres(473.0)), &[]),
        (household("glass", Millilitres(CUP_ML)), &[]),
        (household("mug", Millilitres(300.0)), &[]),
        (household("can", Millilitres(355.0)), &["tin"]),
        (household("bottle", Millilitres(500.0)), &[]),
        (household("shot", Millilitres(44.0)), &[]),
        (household("bowl", Millilitres(CUP_ML)), &[]),
        (household("plate", Millilitres(1.5 * CUP_ML)), &[]),
        (household("splash", Millilitres(30.0)), &[]),
        (household("dollop", Millilitres(15.0)), &["squirt"]),
        (household("drizzle", Millilitres(10.0)), &[]),
        (household("handful", Grams(30.0)), &[]),
        (household("bite", Grams(15.0)), &[]),
        (household("pat", Grams(7.0)), &["knob"]),
        (household("square", Grams(10.0)), &[]),
        (household("sprinkle", Grams(5.0)), &[]),
        (household("pinch", Grams(0.5)), &["dash"]),
        (household("slice", Piece), &["rasher"]),
        (PIECE, &["pc", "chunk"]),
        (household("strip", Piece), &[]),
        (household("stick", Piece), &[]),
        (household("link", Piece), &[]),
        (household("fillet", Piece), &["filet"]),
        (household("wedge", Piece), &[]),
        (household("spear", Piece), &[]),
        (household("stalk", Piece), &[]),
        (household("clove", Piece), &[]),
        (household("ear", Piece), &[]),
        (household("bar", Piece), &[]),
        (household("scoop", Serving), &[]),
        (household("bag", Serving), &[]),
        (household("packet", Serving), &["pack", "package", "sachet"]),
        (household("container", Serving), &["tub", "pot", "carton"]),
        (
            household("serving", Serving),
            &["portion", "helping", "order", "side"],
        ),
    ]
};

pub fn find_unit(word: &str) -> Option<Unit> {
    let stem = stem_word(word);
    UNITS
        .iter()
        .find(|(unit, spellings)| unit.label == stem || spellings.contains(&stem.as_str()))
        .map(|(unit, _)| *unit)
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Size {
    pub label: &'static str,
    /// Relative to a medium portion; applies if the food has no portion named `label`.
    pub factor: f64,
}

pub fn find_size(word: &str) -> Option<Size> {
    let (label, factor) = match word {
        "small" | "little" | "tall" => ("small", 0.75),
        "medium" | "grande" => ("medium", 1.0),
        "large" | "big" | "huge" | "venti" | "heaped" | "heaping" | "generous" => ("large", 1.3),
        _ => return None,
    };
    Some(Size { label, factor })
}
