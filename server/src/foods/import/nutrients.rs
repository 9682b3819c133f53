//! Plausibility rules for the nutrients of every import format.

use super::report::SkipReason;
use crate::{
    foods::food::BaseUnit,
    nutrients::{Nutrients, compute_macronutrient_kcal},
};

/// Pure fat has 900 kcal per 100 g; values scaled up from a rounded label exceed that slightly.
const MAX_KCAL: f64 = 950.0;
const MAX_GRAMS_PER_100_G: f64 = 110.0;
/// Honey and syrups weigh up to 145 g per 100 ml.
const MAX_GRAMS_PER_100_ML: f64 = 145.0;
/// Sources rarely state alcohol, so this much energy may be unexplained by the macronutrients.
const MAX_ALCOHOL_KCAL: f64 = 400.0;

/// Values per 100 g or ml as a source states them.
#[derive(Clone, Copy, Debug, Default)]
pub struct RawNutrients {
    pub kcal: Option<f64>,
    pub protein_g: Option<f64>,
    pub carbs_g: Option<f64>,
    pub fat_g: Option<f64>,
    pub fiber_g: Option<f64>,
    pub sugar_g: Option<f64>,
}

pub fn round_to_hundredths(value: f64) -> f64 {
    (value * 100.0).round() / 100.0
}

pub fn validate_nutrients(raw: RawNutrients, unit: BaseUnit) -> Result<Nutrients, SkipReason> {
    let kcal = raw.kcal.ok_or(SkipReason::MissingEnergy)?;
    let macronutrients = [raw.protein_g, raw.carbs_g, raw.fat_g];
    let [protein_g, carbs_g, fat_g] = macronutrients.map(Option::unwrap_or_default);

    let gram_range = match unit {
        BaseUnit::G => 0.0..=MAX_GRAMS_PER_100_G,
        BaseUnit::Ml => 0.0..=MAX_GRAMS_PER_100_ML,
    };
    let total_g = Some(protein_g + carbs_g + fat_g);
    let mut gram_values = macronutrients
        .into_iter()
        .chain([total_g, raw.fiber_g, raw.sugar_g])
        .flatten();
    if !(0.0..=MAX_KCAL).contains(&kcal) || !gram_values.all(|grams| gram_range.contains(&grams)) {
        return Err(SkipReason::ImpossibleValue);
    }

    let macronutrient_kcal = compute_macronutrient_kcal(protein_g, carbs_g, fat_g);
    // A missing macronutrient is 0 only if the others explain the energy, as for an oil.
    if macronutrients.contains(&None) && kcal > 1.1 * macronutrient_kcal + 5.0 {
        return Err(SkipReason::MissingMacronutrient);
    }

    // Sugar above the carbohydrate total is a typing error in a value that the app can do without.
    let sugar_g = raw.sugar_g.filter(|&grams| grams <= 1.1 * carbs_g + 1.0);
    // Carbohydrate other than sugar may be fibre or a sweetener, with almost no energy.
    let min_kcal = compute_macronutrient_kcal(protein_g, sugar_g.unwrap_or_default(), fat_g);
    let is_kilojoules =
        macronutrient_kcal >= 30.0 && (3.9..=4.5).contains(&(kcal / macronutrient_kcal));
    if kcal < 0.5 * min_kcal - 10.0 || kcal > macronutrient_kcal + MAX_ALCOHOL_KCAL || is_kilojoules
    {
        return Err(SkipReason::InconsistentEnergy);
    }

    Ok(Nutrients {
        kcal: round_to_hundredths(kcal),
        protein_g: round_to_hundredths(protein_g),
        carbs_g: round_to_hundredths(carbs_g),
        fat_g: round_to_hundredths(fat_g),
        fiber_g: raw.fiber_g.map(round_to_hundredths),
        sugar_g: sugar_g.map(round_to_hundredths),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_nutrients(kcal: f64, protein_g: f64, carbs_g: f64, fat_g: f64) -> RawNutrients {
        RawNutrients {
            kcal: Some(kcal),
            protein_g: Some(protein_g),
            carbs_g: Some(carbs_g),
            fat_g: Some(fat_g),
            ..RawNutrients::default()
        }
    }

    fn get_skip_reason(raw: RawNutrients) -> Option<SkipReason> {
        validate_nutrients(raw, BaseUnit::G).err()
    }

    #[test]
    fn rejects_more_than_100_g_of_macronutrients() {
        let raw = create_nutrients(600.0, 50.0, 70.0, 10.0);

        assert_eq!(get_skip_reason(raw), Some(SkipReason::ImpossibleValue));
    }

    #[test]
    fn rejects_a_value_that_is_not_a_number() {
        let raw = create_nutrients(100.0, f64::NAN, 20.0, 1.0);

        assert_eq!(get_skip_reason(raw), Some(SkipReason::ImpossibleValue));
    }

    #[test]
    fn rejects_kilojoules_given_as_kcal() {
        let raw = create_nutrients(188.0, 1.0, 6.5, 1.5);

        assert_eq!(get_skip_reason(raw), Some(SkipReason::InconsistentEnergy));
    }

    #[test]
    fn rejects_zero_energy_for_a_food_with_fat() {
        let raw = create_nutrients(0.0, 5.0, 50.0, 30.0);

        assert_eq!(get_skip_reason(raw), Some(SkipReason::InconsistentEnergy));
    }

    #[test]
    fn accepts_a_spirit_without_macronutrients() {
        assert_eq!(
            get_skip_reason(create_nutrients(231.0, 0.0, 0.0, 0.0)),
            None
        );
    }

    #[test]
    fn accepts_a_missing_macronutrient_when_the_others_explain_the_energy() {
        let raw = RawNutrients {
            protein_g: None,
            ..create_nutrients(884.0, 0.0, 0.0, 100.0)
        };

        assert_eq!(get_skip_reason(raw), None);
    }

    #[test]
    fn rejects_a_missing_macronutrient_when_energy_is_unexplained() {
        let raw = RawNutrients {
            fat_g: None,
            ..create_nutrients(600.0, 20.0, 20.0, 0.0)
        };

        assert_eq!(get_skip_reason(raw), Some(SkipReason::MissingMacronutrient));
    }
}
