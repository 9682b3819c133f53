//! The nutrient values that the catalog, the label reader and scan results share.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const KILOJOULES_PER_KCAL: f64 = 4.184;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Nutrients {
    pub kcal: f64,
    pub protein_g: f64,
    pub carbs_g: f64,
    pub fat_g: f64,
    #[schema(required)]
    pub fiber_g: Option<f64>,
    #[schema(required)]
    pub sugar_g: Option<f64>,
}

impl Nutrients {
    /// Converts values per 100 g or ml to values for `base_amount` of the same unit.
    pub fn scale_from_100(self, base_amount: f64) -> Self {
        let scale = |value: f64| value * base_amount / 100.0;
        Self {
            kcal: scale(self.kcal),
            protein_g: scale(self.protein_g),
            carbs_g: scale(self.carbs_g),
            fat_g: scale(self.fat_g),
            fiber_g: self.fiber_g.map(scale),
            sugar_g: self.sugar_g.map(scale),
        }
    }

    /// Returns every value that is present.
    pub fn list_values(&self) -> impl Iterator<Item = f64> {
        [self.kcal, self.protein_g, self.carbs_g, self.fat_g]
            .into_iter()
            .chain(self.fiber_g)
            .chain(self.sugar_g)
    }
}

/// Applies the general Atwater factors.
pub fn compute_macronutrient_kcal(protein_g: f64, carbs_g: f64, fat_g: f64) -> f64 {
    4.0 * (protein_g + carbs_g) + 9.0 * fat_g
}
