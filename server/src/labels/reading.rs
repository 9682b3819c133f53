use crate::foods::food::BaseUnit;
use crate::nutrients::{Nutrients, compute_macronutrient_kcal};

/// Labels round energy to 10 kcal and each macronutrient to 1 g.
const ROUNDING_TOLERANCE_KCAL: f64 = 10.0;
/// Manufacturers may use food-specific factors instead of 4, 4 and 9 kcal per gram.
const FACTOR_TOLERANCE_RATIO: f64 = 0.05;

/// The amount of food that a table's values describe.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Basis {
    PerServing,
    Per100(BaseUnit),
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ServingSize {
    pub amount: f64,
    pub unit: BaseUnit,
}

#[derive(Clone, Debug, PartialEq)]
pub struct LabelReading {
    pub basis: Basis,
    pub serving_size: Option<ServingSize>,
    /// The serving's household measure, such as `2/3 cup`.
    pub serving_label: Option<String>,
    pub nutrients: Nutrients,
}

/// Returns whether `kcal` is within tolerance of the energy that the macronutrients supply.
///
/// North American carbohydrate includes fibre, which may count as 0 kcal. European
/// carbohydrate excludes it, and fibre adds 2 kcal per gram. Both conventions pass.
fn is_energy_consistent(nutrients: &Nutrients) -> bool {
    let fiber_g = nutrients.fiber_g.unwrap_or(0.0);
    let macro_kcal =
        compute_macronutrient_kcal(nutrients.protein_g, nutrients.carbs_g, nutrients.fat_g);
    let tolerance = ROUNDING_TOLERANCE_KCAL + FACTOR_TOLERANCE_RATIO * nutrients.kcal;
    let minimum = macro_kcal - 4.0 * fiber_g.min(nutrients.carbs_g) - tolerance;
    let maximum = macro_kcal + 2.0 * fiber_g + tolerance;
    (minimum..=maximum).contains(&nutrients.kcal)
}

impl LabelReading {
    /// Returns whether the values agree with each other and fit in the amount of food.
    pub fn is_plausible(&self) -> bool {
        let nutrients = &self.nutrients;
        let food_amount = match self.basis {
            Basis::Per100(_) => Some(100.0),
            Basis::PerServing => self.serving_size.map(|size| size.amount),
        };
        let macro_g = nutrients.protein_g + nutrients.carbs_g + nutrients.fat_g;
        // The factor allows for syrups, which weigh up to 1.45 g per millilitre.
        is_energy_consistent(nutrients)
            && food_amount.is_none_or(|amount| macro_g <= amount * 1.45 + 1.0)
            && nutrients.sugar_g.unwrap_or(0.0) <= nutrients.carbs_g + 1.0
            && (self.basis != Basis::PerServing
                || nutrients.fiber_g.unwrap_or(0.0) <= nutrients.carbs_g + 1.0)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_nutrients(kcal: f64, fiber_g: Option<f64>) -> Nutrients {
        Nutrients {
            kcal,
            protein_g: 10.0,
            carbs_g: 40.0,
            fat_g: 0.0,
            fiber_g,
            sugar_g: None,
        }
    }

    #[test]
    fn accepts_energy_within_label_rounding() {
        assert!(is_energy_consistent(&create_nutrients(210.0, None)));
    }

    #[test]
    fn rejects_kilojoules_given_as_kcal() {
        assert!(!is_energy_consistent(&create_nutrients(837.0, None)));
    }

    #[test]
    fn accepts_fibre_counted_as_zero_within_carbohydrate() {
        assert!(is_energy_consistent(&create_nutrients(120.0, Some(20.0))));
    }

    #[test]
    fn accepts_fibre_counted_in_addition_to_carbohydrate() {
        assert!(is_energy_consistent(&create_nutrients(240.0, Some(20.0))));
    }

    #[test]
    fn rejects_energy_that_is_not_a_number() {
        assert!(!is_energy_consistent(&create_nutrients(f64::NAN, None)));
    }
}
