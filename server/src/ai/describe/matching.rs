//! Decides which search results are the food that a name means.

use itertools::Itertools;
use sqlx::PgPool;

use super::{
    meanings::list_usual_meanings,
    vocabulary::{
        CLASS_TERMS, CONNECTORS, OPTIONAL_WORDS, UNCOOKED_WORDS, contains_word,
        remove_optional_words,
    },
};
use crate::foods::{
    search::{
        FoodMatch, find_food_matches,
        name_analysis::{NameTerm, Role, analyze_name},
    },
    terms::{extract_terms, split_words},
};

const SEARCH_LIMIT: i64 = 12;
/// Added to the search penalty of a food that matches only a simplified name.
const FALLBACK_NAME_PENALTY: f64 = 1.0;
const UNMATCHED_REMARK_PENALTY: f64 = 1.0;

#[derive(Clone, Copy)]
pub enum MatchScope {
    /// The words are a whole name.
    Name,
    /// The words are part of a phrase and may be no name at all. Some product, alias or typo
    /// correction matches almost any word, so only a literal match with a generic food counts.
    Fragment,
    /// The words contain a connector, so they may be one dish or several foods.
    Dish,
}

/// Relates the words of a result's name to the words that the search matched.
struct MatchEvidence<'a> {
    food_match: &'a FoodMatch,
    name_terms: Vec<NameTerm>,
}

impl<'a> MatchEvidence<'a> {
    fn new(food_match: &'a FoodMatch) -> Self {
        // `Hot chocolate / cocoa` lists alternatives.
        let name_terms = analyze_name(&food_match.food.name.replace(" / ", " or "));
        Self {
            food_match,
            name_terms,
        }
    }

    fn is_matched(&self, name_term: &NameTerm) -> bool {
        let mut terms = [&name_term.term]
            .into_iter()
            .chain(&name_term.alternative_term);
        terms.any(|term| self.food_match.matched_terms.contains(term))
    }

    fn find_head_noun(&self) -> Option<&NameTerm> {
        self.name_terms
            .iter()
            .find(|term| term.role == Role::HeadNoun)
    }

    /// False for `Soup, tomato` as a match of `tomato`.
    fn is_head_noun_matched(&self) -> bool {
        // In `Egg omelet or scrambled egg`, the word before `or` is a head noun too.
        let is_alternative_noun = |(modifier, term): (&NameTerm, &NameTerm)| {
            modifier.alternative_term.is_none()
                && term.is_in_head()
                && term.alternative_term.is_some()
                && self.is_matched(term)
        };
        self.find_head_noun()
            .is_some_and(|noun| self.is_matched(noun))
            || self
                .name_terms
                .iter()
                .tuple_windows()
                .any(is_alternative_noun)
    }

    /// True for `Fish, salmon` as a match of `salmon`, and for `Pesto sauce` as one of `pesto`.
    fn is_head_noun_implied(&self) -> bool {
        self.find_head_noun()
            .is_some_and(|noun| contains_word(CLASS_TERMS, &noun.term))
            && self.name_terms.iter().any(|term| {
                matches!(term.role, Role::HeadModifier | Role::Detail) && self.is_matched(term)
            })
    }

    /// True if every word is matched, apart from those that `is_exempt` accepts.
    fn is_name_matched(&self, is_exempt: impl Fn(&NameTerm) -> bool) -> bool {
        self.name_terms.iter().all(|term| {
            self.is_matched(term) || is_exempt(term) || contains_word(OPTIONAL_WORDS, &term.term)
        })
    }

    fn is_brand_matched(&self) -> bool {
        let terms = extract_terms(self.food_match.food.brand.as_deref().unwrap_or_default());
        !terms.is_empty()
            && terms
                .iter()
                .all(|term| self.food_match.matched_terms.contains(term))
    }

    /// True for `Coffee, no sugar` as a match of `coffee with sugar`.
    fn is_negated_term_matched(&self) -> bool {
        (self.name_terms.iter()).any(|term| term.role == Role::Negated && self.is_matched(term))
    }

    /// True for `Hamburger (McDonalds)` as a match of `hamburger`.
    fn has_unmatched_remark(&self) -> bool {
        self.food_match.food.name.ends_with(')')
            && self
                .name_terms
                .last()
                .is_some_and(|term| !self.is_matched(term))
    }

    fn is_confident(&self, scope: MatchScope) -> bool {
        let FoodMatch {
            is_generic,
            alias_match_count,
            corrected_word_count,
            food,
            ..
        } = self.food_match;
        let is_literal = *alias_match_count == 0 && *corrected_word_count == 0;
        let is_same_food =
            self.is_head_noun_matched() || (is_literal && self.is_head_noun_implied());
        // One word can be another name for a food, but several may match unrelated aliases.
        let is_single_alias = (
            *alias_match_count,
            *corrected_word_count,
            self.food_match.matched_terms.len(),
        ) == (1, 0, 1);
        match (scope, is_generic) {
            (MatchScope::Name, true) => is_same_food || is_single_alias,
            (MatchScope::Name, false) => {
                is_literal
                    && (self.is_name_matched(|term| !term.is_in_head()) || self.is_brand_matched())
            }
            (MatchScope::Fragment, true) => is_literal && is_same_food,
            (MatchScope::Dish, true) => {
                self.is_head_noun_matched()
                    && !self.is_negated_term_matched()
                    && split_words(&food.name)
                        .iter()
                        .any(|word| contains_word(CONNECTORS, word))
                    && self
                        .is_name_matched(|term| term.role == Role::Negated || term.term == "made")
            }
            (MatchScope::Fragment | MatchScope::Dish, false) => false,
        }
    }
}

async fn search_confident_matches(
    pool: &PgPool,
    name: &str,
    scope: MatchScope,
) -> sqlx::Result<Vec<FoodMatch>> {
    let matches = find_food_matches(pool, name, SEARCH_LIMIT).await?;
    let confident_matches = matches.into_iter().filter_map(|mut food_match| {
        let evidence = MatchEvidence::new(&food_match);
        let is_confident = evidence.is_confident(scope);
        if evidence.has_unmatched_remark() {
            food_match.penalty += UNMATCHED_REMARK_PENALTY;
        }
        is_confident.then_some(food_match)
    });
    Ok(confident_matches.collect())
}

/// Returns the catalog's confident matches for `name`, which is lowercase and single-spaced.
pub async fn find_confident_matches(
    pool: &PgPool,
    name: &str,
    scope: MatchScope,
) -> sqlx::Result<Vec<FoodMatch>> {
    let required_name = remove_optional_words(name);
    if required_name.is_empty() {
        return Ok(Vec::new());
    }
    for usual_meaning in list_usual_meanings(name) {
        let matches = search_confident_matches(pool, &usual_meaning, MatchScope::Name).await?;
        if !matches.is_empty() {
            return Ok(matches);
        }
    }
    let mut matches = search_confident_matches(pool, name, scope).await?;
    for fallback_name in list_fallback_names(&required_name).filter(|fallback| fallback != name) {
        if matches
            .iter()
            .any(|food_match| food_match.is_generic && food_match.alias_match_count == 0)
        {
            break;
        }
        for mut food_match in search_confident_matches(pool, &fallback_name, scope).await? {
            food_match.penalty += FALLBACK_NAME_PENALTY;
            matches.push(food_match);
        }
    }
    Ok(matches)
}

/// Returns `required_name` with each of the catalog's words for "uncooked", if it has such a word.
fn list_fallback_names(required_name: &str) -> impl Iterator<Item = String> {
    let replace_with = |replacement: &'static str| {
        (required_name.split(' '))
            .map(|word| {
                if UNCOOKED_WORDS.contains(&word) {
                    replacement
                } else {
                    word
                }
            })
            .join(" ")
    };
    [replace_with("dry"), replace_with("raw")]
        .into_iter()
        .dedup()
}
