//! Food search: expand the words, fetch a bounded set of candidates, and rank them.

mod candidates;
mod penalty;
mod query;
mod ranking;
mod synonyms;
mod vocabulary;

use sqlx::PgPool;

use self::query::SearchQuery;
use super::food::{Food, FoodRow};

/// Returns up to `limit` foods that match `text`, best match first. If no food matches every word,
/// the foods that match all words but one are returned.
pub async fn search_foods(pool: &PgPool, text: &str, limit: i64) -> sqlx::Result<Vec<Food>> {
    let words = query::split_query(text);
    if words.is_empty() {
        return Ok(Vec::new());
    }
    let mut connection = pool.acquire().await?;
    let vocabulary = vocabulary::fetch_vocabulary(&mut connection, &words).await?;
    let query = SearchQuery::new(&words, &vocabulary);
    let candidates = candidates::fetch_candidates(&mut connection, &query).await?;

    let mut ids = ranking::rank_candidates(&query, &candidates);
    ids.truncate(usize::try_from(limit).unwrap_or(0));
    let rows = sqlx::query_as!(
        FoodRow,
        r#"SELECT id, name, brand, barcode, unit AS "unit: _", kcal, protein_g, carbs_g, fat_g,
                  fiber_g, sugar_g, portions AS "portions: _", source::text AS "source!"
           FROM foods WHERE id = ANY($1) ORDER BY array_position($1, id)"#,
        &ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(rows.into_iter().map(Food::from).collect())
}
