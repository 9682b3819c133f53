//! Maps FoodData Central's nutrients to the catalog's.

use crate::{foods::import::nutrients::RawNutrients, nutrients::KILOJOULES_PER_KCAL};

#[derive(Clone, Copy)]
enum Nutrient {
    Energy,
    Protein,
    Carbs,
    Fat,
    Fiber,
    Sugar,
}

const KILOJOULES_ID: u32 = 1062;

/// Nutrient id, nutrient number and target, with the preferred measure of each target first.
/// The Survey download has numbers in its `nutrient_id` column, and the others have ids.
const MEASURES: [(u32, Option<u32>, Nutrient); 13] = [
    (1008, Some(208), Nutrient::Energy),
    (2048, Some(958), Nutrient::Energy),
    (2047, Some(957), Nutrient::Energy),
    (KILOJOULES_ID, Some(268), Nutrient::Energy),
    (1003, Some(203), Nutrient::Protein),
    (1005, Some(205), Nutrient::Carbs),
    (1050, None, Nutrient::Carbs),
    (1004, Some(204), Nutrient::Fat),
    (1085, Some(298), Nutrient::Fat),
    (1079, Some(291), Nutrient::Fiber),
    (2033, Some(293), Nutrient::Fiber),
    (2000, Some(269), Nutrient::Sugar),
    (1063, None, Nutrient::Sugar),
];

/// For each `Nutrient`, the best amount so far and its index in `MEASURES`. One is in memory for
/// every food of the download, hence `f32`.
#[derive(Default)]
pub struct NutrientAmounts([Option<(u8, f32)>; 6]);

impl NutrientAmounts {
    pub fn add_amount(&mut self, nutrient_id: u32, amount: f32) {
        let Some((rank, (id, _, nutrient))) = (0..)
            .zip(MEASURES)
            .find(|&(_, (id, number, _))| id == nutrient_id || number == Some(nutrient_id))
        else {
            return;
        };
        let amount = match nutrient {
            _ if id == KILOJOULES_ID => amount / KILOJOULES_PER_KCAL as f32,
            // Carbohydrate "by difference" is slightly negative for some meat and fish.
            Nutrient::Carbs if (-1.0..0.0).contains(&amount) => 0.0,
            _ => amount,
        };
        let best = &mut self.0[nutrient as usize];
        if best.is_none_or(|(best_rank, _)| rank < best_rank) {
            *best = Some((rank, amount));
        }
    }

    pub fn to_raw_nutrients(&self) -> RawNutrients {
        let get_amount =
            |nutrient: Nutrient| self.0[nutrient as usize].map(|(_, amount)| f64::from(amount));
        RawNutrients {
            kcal: get_amount(Nutrient::Energy),
            protein_g: get_amount(Nutrient::Protein),
            carbs_g: get_amount(Nutrient::Carbs),
            fat_g: get_amount(Nutrient::Fat),
            fiber_g: get_amount(Nutrient::Fiber),
            sugar_g: get_amount(Nutrient::Sugar),
        }
    }
}
