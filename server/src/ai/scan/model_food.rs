//! Foods that the model names, with nutrients from the catalog wherever it has a match.

use futures_util::future::try_join_all;
use serde::Deserialize;
use sqlx::PgPool;

use crate::{
    ai::{
        describe::resolve_weighed_food,
        inference::InferenceError,
        item::{MAX_NAME_LENGTH, NutrientSource, ScanItem, shorten_text},
        reply_schema::{Property, ReplySchema},
    },
    error::ApiResult,
    foods::food::BaseUnit,
    nutrients::Nutrients,
};

const MAX_FOOD_COUNT: usize = 30;
/// Pure fat has 9 kcal per gram; the rest allows for rounding.
const MAX_KCAL_PER_GRAM: f64 = 9.5;

pub const FOOD_FIELD_INSTRUCTIONS: &str = "\
`name` is a short generic English name that includes the preparation, such as \"grilled chicken \
breast\" or \"cooked white rice\". `grams` is the edible weight of the whole amount. `kcal`, \
`proteinG`, `carbsG` and `fatG` are for that whole amount.";

#[derive(Deserialize)]
pub struct ModelFood {
    name: String,
    grams: f64,
    #[serde(flatten)]
    nutrients: Nutrients,
}

#[derive(Deserialize)]
pub struct FoodList<T> {
    pub foods: Vec<T>,
}

pub const MACRO_PROPERTIES: &[Property] = &[
    ("kcal", ReplySchema::Number),
    ("proteinG", ReplySchema::Number),
    ("carbsG", ReplySchema::Number),
    ("fatG", ReplySchema::Number),
];

/// Returns the schema of a `FoodList` whose elements are `extra_properties` plus a `ModelFood`.
pub fn create_food_list_schema(extra_properties: &[Property]) -> ReplySchema {
    let amount_properties = [
        ("name", ReplySchema::String),
        ("grams", ReplySchema::Number),
    ];
    let food =
        ReplySchema::Object([extra_properties, &amount_properties, MACRO_PROPERTIES].concat());
    ReplySchema::Object(vec![("foods", ReplySchema::Array(Box::new(food)))])
}

impl ModelFood {
    fn to_item(&self) -> Result<ScanItem, InferenceError> {
        let item = ScanItem {
            name: shorten_text(&self.name, MAX_NAME_LENGTH),
            qty: self.grams,
            unit: "g".into(),
            nutrients: self.nutrients,
            grams_per_unit: Some(1.0),
            base_unit: BaseUnit::G,
            base_amount_per_unit: Some(1.0),
            portions: Vec::new(),
            nutrient_source: NutrientSource::Model,
        };
        if item.is_within_limits() && self.nutrients.kcal <= self.grams * MAX_KCAL_PER_GRAM {
            Ok(item)
        } else {
            Err(InferenceError::OutOfRange("a food's name or values"))
        }
    }
}

/// Returns one item for each of `foods`, in the same order.
pub async fn resolve_model_foods(pool: &PgPool, foods: &[ModelFood]) -> ApiResult<Vec<ScanItem>> {
    if foods.len() > MAX_FOOD_COUNT {
        return Err(InferenceError::OutOfRange("the food count").into());
    }
    try_join_all(foods.iter().map(|food| async {
        let model_item = food.to_item()?;
        let catalog_item = resolve_weighed_food(pool, &model_item.name, food.grams).await?;
        Ok(catalog_item.unwrap_or(model_item))
    }))
    .await
}
