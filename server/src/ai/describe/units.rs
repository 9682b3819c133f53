//! The units and sizes that a description can name.

use crate::foods::terms::stem_word;

const CUP_ML: f64 = 240.0;
pub const FLUID_OUNCE: Unit = define_volume("fl oz", 30.0);
pub const PIECE: Unit = define_household_unit("piece", Magnitude::Piece);
pub const GRAM: Unit = define_mass("g", 1.0);
pub const OUNCE: Unit = define_mass("oz", 28.35);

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

const fn define_mass(label: &'static str, grams: f64) -> Unit {
    Unit {
        label,
        magnitude: Magnitude::Grams(grams),
        is_household: false,
    }
}

const fn define_volume(label: &'static str, millilitres: f64) -> Unit {
    Unit {
        label,
        magnitude: Magnitude::Millilitres(millilitres),
        is_household: false,
    }
}

const fn define_household_unit(label: &'static str, magnitude: Magnitude) -> Unit {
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
        (define_mass("kg", 1000.0), &["kilo", "kilogram"]),
        (OUNCE, &["ounce"]),
        (define_mass("lb", 453.6), &["pound"]),
        (define_volume("ml", 1.0), &["millilitre", "milliliter"]),
        (define_volume("cl", 10.0), &[]),
        (define_volume("dl", 100.0), &[]),
        (define_volume("l", 1000.0), &["litre", "liter"]),
        (FLUID_OUNCE, &["floz"]),
        (
            define_household_unit("cup", Millilitres(CUP_ML)),
            &["cupful"],
        ),
        (
            define_household_unit("tbsp", Millilitres(15.0)),
            &["tablespoon", "tb", "tbl", "spoon", "spoonful"],
        ),
        (
            define_household_unit("tsp", Millilitres(5.0)),
            &["teaspoon"],
        ),
        (define_household_unit("pint", Millilitres(473.0)), &[]),
        (define_household_unit("glass", Millilitres(CUP_ML)), &[]),
        (define_household_unit("mug", Millilitres(300.0)), &[]),
        (define_household_unit("can", Millilitres(355.0)), &["tin"]),
        (define_household_unit("bottle", Millilitres(500.0)), &[]),
        (define_household_unit("shot", Millilitres(44.0)), &[]),
        (define_household_unit("bowl", Millilitres(CUP_ML)), &[]),
        (
            define_household_unit("plate", Millilitres(1.5 * CUP_ML)),
            &[],
        ),
        (define_household_unit("splash", Millilitres(30.0)), &[]),
        (
            define_household_unit("dollop", Millilitres(15.0)),
            &["squirt"],
        ),
        (define_household_unit("drizzle", Millilitres(10.0)), &[]),
        (define_household_unit("handful", Grams(30.0)), &[]),
        (define_household_unit("bite", Grams(15.0)), &[]),
        (define_household_unit("pat", Grams(7.0)), &["knob"]),
        (define_household_unit("square", Grams(10.0)), &[]),
        (define_household_unit("sprinkle", Grams(5.0)), &[]),
        (define_household_unit("pinch", Grams(0.5)), &["dash"]),
        (define_household_unit("slice", Piece), &["rasher"]),
        (PIECE, &["pc", "chunk"]),
        (define_household_unit("strip", Piece), &[]),
        (define_household_unit("stick", Piece), &[]),
        (define_household_unit("link", Piece), &[]),
        (define_household_unit("fillet", Piece), &["filet"]),
        (define_household_unit("wedge", Piece), &[]),
        (define_household_unit("spear", Piece), &[]),
        (define_household_unit("stalk", Piece), &[]),
        (define_household_unit("clove", Piece), &[]),
        (define_household_unit("ear", Piece), &[]),
        (define_household_unit("bar", Piece), &[]),
        (define_household_unit("scoop", Serving), &[]),
        (define_household_unit("bag", Serving), &[]),
        (
            define_household_unit("packet", Serving),
            &["pack", "package", "sachet"],
        ),
        (
            define_household_unit("container", Serving),
            &["tub", "pot", "carton"],
        ),
        (
            define_household_unit("serving", Serving),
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
