use itertools::Itertools;
use sqlx::PgPool;

use super::food::{Food, FoodRow};

/// Returns up to `limit` foods that match `text`, best match first.
pub async fn search_foods(pool: &PgPool, text: &str, limit: i64) -> sqlx::Result<Vec<Food>> {
    let prefix_query = text
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(|word| format!("{word}:*"))
        .join(" & ");
    let rows = sqlx::query_as!(
        FoodRow,
        r#"SELECT id, name, brand, barcode, unit AS "unit: _", grams_per_unit, kcal, protein_g,
                  carbs_g, fat_g, fiber_g, sugar_g, portions AS "portions: _", source
           FROM foods WHERE search_vector @@ to_tsquery('simple', $1)
           ORDER BY brand IS NOT NULL, length(name), id LIMIT $2"#,
        prefix_query,
        limit,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows.into_iter().map(Food::from).collect())
}
