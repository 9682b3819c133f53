use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;

use crate::nutrients::Nutrients;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum BaseUnit {
    G,
    Ml,
}

/// The data set that a food was imported from.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "food_source", rename_all = "snake_case")]
pub(super) enum FoodSource {
    OpenFoodFacts,
    UsdaBranded,
    UsdaSrLegacy,
    UsdaFoundation,
    UsdaSurvey,
    Operator,
}

/// A household measure, such as `1 cup` or `1 slice`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Portion {
    pub label: String,
    /// Size of the portion in the food's `unit`.
    pub amount: f64,
}

/// A catalog record. Nutrients are per 100 of `unit`.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Food {
    pub id: String,
    pub name: String,
    #[schema(required)]
    pub brand: Option<String>,
    #[schema(required)]
    pub barcode: Option<String>,
    pub unit: BaseUnit,
    /// Grams in one `unit`; null for a volume of unknown density.
    #[schema(required)]
    pub grams_per_unit: Option<f64>,
    pub kcal: f64,
    pub protein_g: f64,
    pub carbs_g: f64,
    pub fat_g: f64,
    #[schema(required)]
    pub fiber_g: Option<f64>,
    #[schema(required)]
    pub sugar_g: Option<f64>,
    /// The default portion.
    pub serving: Portion,
    pub portions: Vec<Portion>,
    pub source: String,
}

impl Food {
    pub fn get_nutrients(&self) -> Nutrients {
        Nutrients {
            kcal: self.kcal,
            protein_g: self.protein_g,
            carbs_g: self.carbs_g,
            fat_g: self.fat_g,
            fiber_g: self.fiber_g,
            sugar_g: self.sugar_g,
        }
    }
}

pub(super) struct FoodRow {
    pub id: String,
    pub name: String,
    pub brand: Option<String>,
    pub barcode: Option<String>,
    pub unit: BaseUnit,
    pub kcal: f64,
    pub protein_g: f64,
    pub carbs_g: f64,
    pub fat_g: f64,
    pub fiber_g: Option<f64>,
    pub sugar_g: Option<f64>,
    pub portions: Json<Vec<Portion>>,
    pub source: String,
}

impl From<FoodRow> for Food {
    fn from(row: FoodRow) -> Self {
        let serving = row.portions.first().cloned().unwrap_or_else(|| Portion {
            label: match row.unit {
                BaseUnit::G => "100 g".into(),
                BaseUnit::Ml => "100 ml".into(),
            },
            amount: 100.0,
        });
        Self {
            id: row.id,
            name: row.name,
            brand: row.brand,
            barcode: row.barcode,
            unit: row.unit,
            grams_per_unit: (row.unit == BaseUnit::G).then_some(1.0),
            kcal: row.kcal,
            protein_g: row.protein_g,
            carbs_g: row.carbs_g,
            fat_g: row.fat_g,
            fiber_g: row.fiber_g,
            sugar_g: row.sugar_g,
            serving,
            portions: row.portions.0,
            source: row.source,
        }
    }
}
