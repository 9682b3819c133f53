use sqlx::PgPool;

use super::food::{Food, FoodRow};

/// Pads a code of 8, 12, 13 or 14 digits to the 14-digit key. The check digit is not verified.
pub fn normalize_barcode(code: &str) -> Option<String> {
    let is_valid = matches!(code.len(), 8 | 12..=14) && code.bytes().all(|b| b.is_ascii_digit());
    is_valid.then(|| format!("{code:0>14}"))
}

pub async fn find_food_by_barcode(pool: &PgPool, key: &str) -> sqlx::Result<Option<Food>> {
    let row = sqlx::query_as!(
        FoodRow,
        r#"SELECT id, name, brand, barcode, unit AS "unit: _", grams_per_unit, kcal, protein_g,
                  carbs_g, fat_g, fiber_g, sugar_g, portions AS "portions: _", source
           FROM foods WHERE barcode = $1"#,
        key,
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(Food::from))
}
