//! Food search: expand the words, fetch a bounded set of candidates, and rank them.

mod candidates;
pub mod name_analysis;
mod penalty;
mod query;
mod ranking;
mod synonyms;
mod vocabulary;

use sqlx::PgPool;

use self::query::{SearchMode, SearchQuery};
use super::food::{Food, FoodRow};

/// A search result with the evidence for it.
pub struct FoodMatch {
    pub food: Food,
    /// The ranking's distance from the query; lower is better.
    pub penalty: f64,
    pub is_generic: bool,
    /// The terms that the query matched, directly or by a synonym, compound or typo correction.
    pub matched_terms: Vec<String>,
    /// Query words that matched only an alias of the food.
    pub alias_match_count: usize,
    /// Query words that matched only after a typo correction.
    pub corrected_word_count: usize,
}

/// Returns up to `limit` foods for text that is being typed, best match first. If no food matches
/// every word of a short text, the foods that match all words but one are returned.
pub async fn search_foods(pool: &PgPool, text: &str, limit: i64) -> sqlx::Result<Vec<Food>> {
    let matches = find_matches(pool, text, limit, SearchMode::Incremental).await?;
    Ok(matches.into_iter().map(|item| item.food).collect())
}

/// Like `search_foods` for a complete `name`: no word is a prefix, and every word must match,
/// except an amount or a quality such as `large`.
pub async fn find_food_matches(
    pool: &PgPool,
    name: &str,
    limit: i64,
) -> sqlx::Result<Vec<FoodMatch>> {
    find_matches(pool, name, limit, SearchMode::WholeWords).await
}

async fn find_matches(
    pool: &PgPool,
    text: &str,
    limit: i64,
    mode: SearchMode,
) -> sqlx::Result<Vec<FoodMatch>> {
    let words = query::split_query(text);
    if words.is_empty() {
        return Ok(Vec::new());
    }
    let mut connection = pool.acquire().await?;
    let vocabulary = vocabulary::fetch_vocabulary(&mut connection, &words).await?;
    let query = SearchQuery::new(&words, &vocabulary, mode);
    let candidates = candidates::fetch_candidates(&mut connection, &query).await?;

    let mut ranked = ranking::rank_candidates(&query, &candidates);
    ranked.truncate(usize::try_from(limit).unwrap_or(0));
    let ids: Vec<&str> = ranked
        .iter()
        .map(|item| item.candidate.id.as_str())
        .collect();
    let mut rows = sqlx::query_as!(
        FoodRow,
        r#"SELECT id, name, brand, barcode, unit AS "unit: _", kcal, protein_g, carbs_g, fat_g,
                  fiber_g, sugar_g, portions AS "portions: _", source::text AS "source!"
           FROM foods WHERE id = ANY($1)"#,
        &ids as &[&str],
    )
    .fetch_all(&mut *connection)
    .await?;

    let matches = ranked.into_iter().filter_map(|item| {
        // The row is absent if an import replaced the food after it became a candidate.
        let index = rows.iter().position(|row| row.id == item.candidate.id)?;
        Some(FoodMatch {
            food: rows.swap_remove(index).into(),
            penalty: item.penalty,
            is_generic: item.candidate.is_generic,
            matched_terms: item
                .query_match
                .terms
                .into_iter()
                .map(str::to_owned)
                .collect(),
            alias_match_count: item.query_match.alias_match_count,
            corrected_word_count: item.query_match.corrected_word_count,
        })
    });
    Ok(matches.collect())
}
