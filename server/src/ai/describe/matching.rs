//! Decides which search results are the food that a name means.

use itertools::Itertools;
use sqlx::PgPool;

use super::{
    vocabulary::{CLASS_STEMS, CONNECTORS, NEUTRAL_STEMS, OPTIONAL_WORDS, SYNONYMS},
    words::{contains_word, get_stem, is_misspelling, split_stems},
};
use crate::foods::{food::Food, search::search_foods};

const SEARCH_LIMIT: i64 = 25;

// A match's cost is the sum of these; the lowest cost wins.
const SEARCH_RANK_COST: f64 = 0.25;
const VARIANT_WORD_COST: f64 = 1.0;
const CLASS_WORD_COST: f64 = 1.5;
const MISSING_OPTIONAL_WORD_COST: f64 = 3.0;
const MISSPELLING_COST: f64 = 8.0;
const BRAND_COST: f64 = 20.0;

#[derive(Clone, Copy, PartialEq)]
pub enum MatchScope {
    AnyFood,
    /// For names that may be accidental, since some product is named after almost every word.
    UnbrandedFood,
    /// An unbranded food whose name joins its ingredients with a connector.
    Dish,
}

/// Replaces everyday names with the catalog's wording.
fn apply_synonyms(words: &[&str]) -> String {
    let stems = words.iter().map(|word| get_stem(word)).collect_vec();
    let mut output = Vec::new();
    let mut index = 0;
    while index < words.len() {
        let synonym = SYNONYMS.iter().find_map(|(name, replacement)| {
            let name_length = name.split(' ').count();
            let is_match = name.split(' ').eq(stems[index..].iter().take(name_length));
            is_match.then_some((*replacement, name_length))
        });
        let (text, word_count) = synonym.unwrap_or((words[index], 1));
        output.push(text);
        index += word_count;
    }
    output.join(" ")
}

fn list_required_words(name: &str) -> String {
    name.split(' ')
        .filter(|word| !contains_word(OPTIONAL_WORDS, word))
        .join(" ")
}

fn is_same_word(typed: &str, word: &str) -> bool {
    typed == word || is_misspelling(typed, word)
}

/// Returns the cost of the words in `food`'s head noun that `typed_stems` lacks.
///
/// The head ends at the first comma, parenthesis or connector. `None` means that it names another
/// food, as `Soup, tomato` does for `tomato`.
fn compute_head_cost(food: &Food, typed_stems: &[String]) -> Option<f64> {
    let is_typed = |stem: &str| typed_stems.iter().any(|typed| is_same_word(typed, stem));
    let head_stems = split_stems(food.name.split([',', '(']).next()?);
    let brand_stems = split_stems(food.brand.as_deref().unwrap_or_default());
    let head = head_stems
        .split(|stem| matches!(stem.as_str(), "with" | "on" | "in"))
        .next()?;
    head.split(|stem| stem == "or")
        .filter_map(|alternative| {
            let missing_stems = alternative.iter().filter(|stem| {
                !is_typed(stem)
                    && !contains_word(NEUTRAL_STEMS, stem)
                    && !brand_stems.contains(stem)
            });
            missing_stems
                .map(|stem| {
                    let is_implied =
                        contains_word(CLASS_STEMS, stem) || contains_word(OPTIONAL_WORDS, stem);
                    (is_implied && food.brand.is_none()).then_some(CLASS_WORD_COST)
                })
                .sum::<Option<f64>>()
        })
        .min_by(f64::total_cmp)
}

/// Returns `None` unless `food` is a confident match for `name`.
fn compute_match_cost(food: &Food, name: &str, scope: MatchScope) -> Option<f64> {
    let name_stems = split_stems(&food.name);
    let is_in_scope = match scope {
        MatchScope::AnyFood => true,
        MatchScope::UnbrandedFood => food.brand.is_none(),
        MatchScope::Dish => {
            food.brand.is_none()
                && name_stems
                    .iter()
                    .any(|stem| contains_word(CONNECTORS, stem))
        }
    };
    if !is_in_scope {
        return None;
    }
    let brand_stems = split_stems(food.brand.as_deref().unwrap_or_default());
    let food_stems = || name_stems.iter().chain(&brand_stems);
    let typed_stems = split_stems(name);
    let mut cost = compute_head_cost(food, &typed_stems)?;
    for typed in &typed_stems {
        cost += if food_stems().contains(typed) || contains_word(CONNECTORS, typed) {
            0.0
        } else if contains_word(OPTIONAL_WORDS, typed) {
            MISSING_OPTIONAL_WORD_COST
        } else if food_stems().any(|stem| is_misspelling(typed, stem)) {
            MISSPELLING_COST
        } else {
            return None;
        };
    }
    let variant_word_count = name_stems
        .iter()
        .filter(|stem| !contains_word(NEUTRAL_STEMS, stem))
        .filter(|stem| !typed_stems.iter().any(|typed| is_same_word(typed, stem)))
        .count();
    let brand_cost = if food.brand.is_some() {
        BRAND_COST
    } else {
        0.0
    };
    Some(cost + brand_cost + VARIANT_WORD_COST * variant_word_count as f64)
}

/// Returns the catalog's confident matches for `words`, best first.
pub async fn find_matching_foods(
    pool: &PgPool,
    words: &[&str],
    scope: MatchScope,
) -> sqlx::Result<Vec<Food>> {
    let mut matches = Vec::new();
    for name in [apply_synonyms(words), words.join(" ")].into_iter().dedup() {
        let required_words = list_required_words(&name);
        if required_words.is_empty() {
            continue;
        }
        for query in [&name, &required_words].into_iter().dedup() {
            let query = query
                .split(' ')
                .filter(|word| !contains_word(CONNECTORS, word))
                .map(get_stem)
                .join(" ");
            let foods = search_foods(pool, &query, SEARCH_LIMIT).await?;
            matches.extend(foods.into_iter().enumerate().filter_map(|(rank, food)| {
                let cost = compute_match_cost(&food, &name, scope)?;
                Some((cost + SEARCH_RANK_COST * rank as f64, food))
            }));
        }
    }
    matches.sort_by(|a, b| a.0.total_cmp(&b.0));
    Ok(matches.into_iter().map(|(_, food)| food).collect())
}
