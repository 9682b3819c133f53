//! Measures how far a candidate is from the query. The lowest penalty ranks first.

use std::collections::HashMap;

use itertools::Itertools;

use super::{
    candidates::Candidate,
    query::{Alternative, SearchQuery},
};
use crate::foods::{
    food::FoodSource,
    terms::{extract_terms, is_stop_word, split_words, stem_word},
};

// For a typed word that the food's name lacks.
const MISSING_CLAUSE_PENALTY: f64 = 5.0;
const MISSING_OPTIONAL_CLAUSE_PENALTY: f64 = 1.5;
const ALIAS_MATCH_PENALTY: f64 = 2.5;

// For a word of the name that was not typed. The head is the name up to its first comma.
const HEAD_NOUN_PENALTY: f64 = 3.0;
const HEAD_MODIFIER_PENALTY: f64 = 1.6;
const CATEGORY_PENALTY: f64 = 0.6;
const DETAIL_PENALTY: f64 = 0.4;
const UNUSUAL_FORM_PENALTY: f64 = 1.5;
const PRODUCT_WORD_PENALTY: f64 = 0.7;

const PRODUCT_PENALTY: f64 = 4.0;
const BRAND_MATCH_BONUS: f64 = 2.0;
const POPULARITY_BONUS_FACTOR: f64 = 0.25;

// The lists below hold stemmed words.
/// USDA files foods under these, as in `Fish, salmon` and `Cheese, Feta`.
const CATEGORY_TERMS: &[&str] = &[
    "bean", "beef", "bread", "candi", "cereal", "cheese", "coffee", "fast", "fish", "food",
    "lettuce", "melon", "nut", "pepper", "pork", "potato", "seed", "squash",
];
/// These describe the form that people mean when they name none.
const USUAL_FORM_TERMS: &[&str] = &[
    "classic", "cooked", "fresh", "original", "plain", "raw", "regular", "white", "whole",
];
const UNUSUAL_FORM_TERMS: &[&str] = &[
    "babi",
    "babyfood",
    "concentrate",
    "dehydrated",
    "dri",
    "dried",
    "imitation",
    "meatless",
    "mix",
    "powder",
    "substitute",
    "toddler",
    "unprepared",
    "use",
];

/// How many product candidates have each term, as a fraction of them.
pub type TermFrequencies<'a> = HashMap<&'a str, f64>;

#[derive(Clone, Copy, PartialEq)]
enum Role {
    HeadNoun,
    HeadModifier,
    Detail,
    /// After `no` or `without`: the food lacks it.
    Negated,
}

pub struct AnalyzedCandidate<'a> {
    pub candidate: &'a Candidate,
    name_terms: Vec<(String, Role)>,
    brand_terms: Vec<String>,
}

impl<'a> AnalyzedCandidate<'a> {
    pub fn new(candidate: &'a Candidate) -> Self {
        Self {
            candidate,
            name_terms: analyze_name(&candidate.name),
            brand_terms: candidate
                .brand
                .as_deref()
                .map_or_else(Vec::new, extract_terms),
        }
    }

    /// Returns the terms of the name and the brand.
    pub fn list_terms(&self) -> impl Iterator<Item = &str> {
        (self.name_terms.iter().map(|(term, _)| term))
            .chain(&self.brand_terms)
            .map(String::as_str)
    }

    pub fn compute_penalty(&self, query: &SearchQuery, frequencies: &TermFrequencies) -> f64 {
        let (match_penalty, matched_terms) = self.match_clauses(query);
        let name_penalty = if self.candidate.is_generic {
            self.compute_generic_penalty(&matched_terms)
        } else {
            self.compute_product_penalty(&matched_terms, frequencies)
        };
        let source_penalty = match self.candidate.source {
            FoodSource::Operator => -1.0,
            FoodSource::UsdaSurvey | FoodSource::UsdaBranded => 0.0,
            FoodSource::OpenFoodFacts => 0.3,
            FoodSource::UsdaSrLegacy | FoodSource::UsdaFoundation => 0.6,
        };
        let popularity = f64::from(self.candidate.report_count).ln_1p();
        match_penalty + name_penalty + source_penalty - POPULARITY_BONUS_FACTOR * popularity
    }

    /// Returns the penalty of each clause's best alternative in total, and the matched terms.
    fn match_clauses<'q>(&self, query: &'q SearchQuery) -> (f64, Vec<&'q str>) {
        let mut total_penalty = 0.0;
        let mut matched_terms = Vec::new();
        for clause in &query.clauses {
            if let Some(alternative) = self.find_alternative(&clause.alternatives, &[]) {
                total_penalty += alternative.penalty;
                matched_terms.extend(alternative.terms.iter().map(String::as_str));
            } else if clause.is_optional {
                total_penalty += MISSING_OPTIONAL_CLAUSE_PENALTY;
            } else {
                let alias_terms =
                    extract_terms(self.candidate.aliases.as_deref().unwrap_or_default());
                total_penalty += self
                    .find_alternative(&clause.alternatives, &alias_terms)
                    .map_or(MISSING_CLAUSE_PENALTY, |found| {
                        found.penalty + ALIAS_MATCH_PENALTY
                    });
            }
        }
        (total_penalty, matched_terms)
    }

    fn find_alternative<'q>(
        &self,
        alternatives: &'q [Alternative],
        alias_terms: &[String],
    ) -> Option<&'q Alternative> {
        let has_term =
            |term: &String| self.list_terms().contains(term.as_str()) || alias_terms.contains(term);
        alternatives
            .iter()
            .find(|alternative| alternative.terms.iter().all(has_term))
    }

    fn compute_generic_penalty(&self, matched_terms: &[&str]) -> f64 {
        let get_penalty = |(term, role): &(String, Role)| {
            let term = term.as_str();
            let is_head = matches!(role, Role::HeadNoun | Role::HeadModifier);
            match role {
                _ if matched_terms.contains(&term) => 0.0,
                Role::Negated => 0.05,
                _ if UNUSUAL_FORM_TERMS.contains(&term) && *role != Role::HeadNoun => {
                    UNUSUAL_FORM_PENALTY
                }
                _ if is_head && self.has_category_head() => CATEGORY_PENALTY,
                Role::HeadNoun => HEAD_NOUN_PENALTY,
                Role::HeadModifier => HEAD_MODIFIER_PENALTY,
                Role::Detail if USUAL_FORM_TERMS.contains(&term) => 0.05,
                Role::Detail => DETAIL_PENALTY,
            }
        };
        self.name_terms.iter().map(get_penalty).sum()
    }

    fn has_category_head(&self) -> bool {
        self.candidate.name.contains(',')
            && (self.name_terms.iter())
                .take_while(|(_, role)| matches!(role, Role::HeadNoun | Role::HeadModifier))
                .all(|(term, _)| CATEGORY_TERMS.contains(&term.as_str()))
    }

    /// A word that most matching products share, such as `bar` for `snickers`, costs little.
    fn compute_product_penalty(
        &self,
        matched_terms: &[&str],
        frequencies: &TermFrequencies,
    ) -> f64 {
        let word_penalty: f64 = (self.name_terms.iter())
            .filter(|(term, _)| !self.brand_terms.contains(term))
            .map(|(term, _)| term.as_str())
            .filter(|term| !matched_terms.contains(term) && !USUAL_FORM_TERMS.contains(term))
            .map(|term| PRODUCT_WORD_PENALTY * (1.0 - frequencies[term]))
            .sum();
        let is_brand_typed = !self.brand_terms.is_empty()
            && (self.brand_terms.iter()).all(|term| matched_terms.contains(&term.as_str()));
        let brand_bonus = if is_brand_typed {
            BRAND_MATCH_BONUS
        } else {
            0.0
        };
        PRODUCT_PENALTY + word_penalty - brand_bonus
    }
}

/// Assigns each term its role: in `Tuna salad with egg, no dressing`, `salad` is the head noun.
fn analyze_name(name: &str) -> Vec<(String, Role)> {
    let mut terms: Vec<(String, Role)> = Vec::new();
    for (index, segment) in name.split([',', '(']).enumerate() {
        let mut role = if index == 0 {
            Role::HeadModifier
        } else {
            Role::Detail
        };
        for word in split_words(segment) {
            match word.as_str() {
                "no" | "not" | "without" | "excluding" => role = Role::Negated,
                "or" if role == Role::HeadModifier => role = Role::Detail,
                _ => {}
            }
            if !is_stop_word(&word) {
                terms.push((stem_word(&word), role));
            }
        }
    }
    if let Some((_, role)) = terms
        .iter_mut()
        .rfind(|(_, role)| *role == Role::HeadModifier)
    {
        *role = Role::HeadNoun;
    }
    terms
}
