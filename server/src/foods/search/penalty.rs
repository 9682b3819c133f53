//! Measures how far a candidate is from the query. The lowest penalty ranks first.

use std::collections::HashMap;

use itertools::Itertools;

use super::{
    candidates::Candidate,
    name_analysis::{NameTerm, Role, analyze_name},
    query::{Alternative, SearchQuery},
};
use crate::foods::{food::FoodSource, terms::extract_terms};

// For a typed word that the food's name lacks.
const MISSING_CLAUSE_PENALTY: f64 = 5.0;
const CORRECTION_PENALTY: f64 = 0.2;
const MISSING_OPTIONAL_CLAUSE_PENALTY: f64 = 1.5;
const ALIAS_MATCH_PENALTY: f64 = 2.0;

// For a word of a generic food's name that was not typed.
const HEAD_NOUN_PENALTY: f64 = 3.5;
const DISH_CATEGORY_PENALTY: f64 = 2.7;
const HEAD_MODIFIER_PENALTY: f64 = 1.5;
const UNUSUAL_FORM_PENALTY: f64 = 1.8;
const CATEGORY_PENALTY: f64 = 0.7;
const ACCOMPANIMENT_PENALTY: f64 = 0.6;
const DETAIL_PENALTY: f64 = 0.4;
const USUAL_FORM_PENALTY: f64 = 0.05;
const USUAL_COLOUR_PENALTY: f64 = 0.3;
/// For a food that only contains what was typed, such as `Beans, with salt` for `salt`.
const INGREDIENT_MATCH_PENALTY: f64 = 2.0;
const POPULARITY_BONUS_FACTOR: f64 = 0.25;

const PRODUCT_PENALTY: f64 = 3.8;
const PRODUCT_WORD_PENALTY: f64 = 0.7;
const MISSING_SERVING_PENALTY: f64 = 0.3;

// The lists below hold stemmed words.
/// Groups that USDA files foods under: `Fish, salmon`, `Soft drink, cola`.
const LEADING_CATEGORY_TERMS: &[&str] = &[
    "bean", "beef", "candi", "cheese", "coffee", "drink", "fast", "fish", "food", "lettuce",
    "melon", "nut", "pepper", "pork", "potato", "seed", "soft", "squash",
];
/// Groups that people leave out at the end of a name: `Feta cheese`, `Pistachio nuts`.
const TRAILING_CATEGORY_TERMS: &[&str] = &[
    "bean", "breast", "candi", "cheese", "fillet", "lettuce", "melon", "nut", "seed",
];
/// Leading groups that also name dishes: `Bread, rye`, `Bread, zucchini`.
const DISH_CATEGORY_TERMS: &[&str] = &["bread", "cereal", "soup", "tea"];
/// These describe the form that people mean when they name none.
const USUAL_FORM_TERMS: &[&str] = &[
    "classic", "cooked", "fast", "food", "fresh", "made", "original", "plain", "prepared", "raw",
    "regular", "whole",
];
const UNUSUAL_FORM_TERMS: &[&str] = &[
    "babyfood",
    "candied",
    "concentrate",
    "dehydrated",
    "dri",
    "dried",
    "fermented",
    "fried",
    "giblet",
    "imitation",
    "industrial",
    "ingredient",
    "meatless",
    "mix",
    "pickled",
    "powder",
    "school",
    "sprouted",
    "substitute",
    "toddler",
    "unprepared",
    "use",
];

/// The fraction of the matching products that have each term.
pub type TermFrequencies<'a> = HashMap<&'a str, f64>;

#[derive(Default)]
pub struct QueryMatch<'q> {
    penalty: f64,
    pub terms: Vec<&'q str>,
    pub alias_match_count: usize,
    pub corrected_word_count: usize,
}

impl QueryMatch<'_> {
    fn has_term(&self, term: &str) -> bool {
        self.terms.contains(&term)
    }
}

pub struct ScoredCandidate<'a> {
    pub query_match: QueryMatch<'a>,
    pub candidate: &'a Candidate,
    pub penalty: f64,
    pub is_brand_typed: bool,
}

pub struct AnalyzedCandidate<'a> {
    pub candidate: &'a Candidate,
    name_terms: Vec<NameTerm>,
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
        (self.name_terms.iter().map(|item| &item.term))
            .chain(&self.brand_terms)
            .map(String::as_str)
    }

    pub fn compute_score(
        &self,
        query: &'a SearchQuery,
        frequencies: &TermFrequencies,
    ) -> ScoredCandidate<'a> {
        let query_match = self.match_query(query);
        let name_penalty = if self.candidate.is_generic {
            self.compute_generic_penalty(&query_match)
        } else {
            self.compute_product_penalty(&query_match, frequencies)
        };
        let source_penalty = match self.candidate.source {
            FoodSource::Operator => -1.0,
            FoodSource::UsdaSurvey | FoodSource::UsdaBranded => 0.0,
            FoodSource::OpenFoodFacts => 0.3,
            FoodSource::UsdaSrLegacy | FoodSource::UsdaFoundation => 0.4,
        };
        ScoredCandidate {
            candidate: self.candidate,
            penalty: query_match.penalty + name_penalty + source_penalty,
            is_brand_typed: !self.brand_terms.is_empty()
                && (self.brand_terms.iter()).all(|term| query_match.has_term(term)),
            query_match,
        }
    }

    fn match_query<'q>(&self, query: &'q SearchQuery) -> QueryMatch<'q> {
        let mut query_match = QueryMatch::default();
        for clause in &query.clauses {
            let mut alternative = self.find_alternative(&clause.alternatives, &[]);
            if alternative.is_none() && !clause.is_optional {
                let aliases = self.candidate.aliases.as_deref().unwrap_or_default();
                alternative = self.find_alternative(&clause.alternatives, &extract_terms(aliases));
                query_match.alias_match_count += usize::from(alternative.is_some());
            }
            query_match.penalty += match alternative {
                Some(item) if item.is_correction => item.penalty + CORRECTION_PENALTY,
                Some(item) => item.penalty,
                None if clause.is_optional => MISSING_OPTIONAL_CLAUSE_PENALTY,
                None => MISSING_CLAUSE_PENALTY,
            };
            if let Some(alternative) = alternative {
                query_match
                    .terms
                    .extend(alternative.terms.iter().map(String::as_str));
                query_match.corrected_word_count += usize::from(alternative.is_correction);
            }
        }
        query_match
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

    fn compute_generic_penalty(&self, query_match: &QueryMatch) -> f64 {
        let (matched_terms, mut unmatched_terms): (Vec<_>, Vec<_>) =
            (self.name_terms.iter()).partition(|item| query_match.has_term(&item.term));
        let mut penalty = 0.0;
        if query_match.alias_match_count > 0 {
            penalty += ALIAS_MATCH_PENALTY;
            if self.is_common_name_typed(query_match) {
                unmatched_terms.retain(|item| !item.is_in_head());
            } else {
                penalty += ALIAS_MATCH_PENALTY;
            }
        } else if (matched_terms.iter())
            .all(|item| matches!(item.role, Role::Accompaniment | Role::Negated))
        {
            penalty += INGREDIENT_MATCH_PENALTY;
        }
        let get_penalty = |item| self.get_unmatched_term_penalty(item, query_match);
        penalty += unmatched_terms.into_iter().map(get_penalty).sum::<f64>();
        penalty - POPULARITY_BONUS_FACTOR * f64::from(self.candidate.report_count).ln_1p()
    }

    /// Whether the query has the whole first alias, such as `zucchini` for `Summer squash`. Later
    /// aliases are mostly variants, and a capitalized one is a brand with products of its own.
    fn is_common_name_typed(&self, query_match: &QueryMatch) -> bool {
        let aliases = self.candidate.aliases.as_deref().unwrap_or_default();
        let first_alias = aliases.split(';').next().unwrap_or_default();
        first_alias
            .split(", ")
            .filter(|alias| alias.starts_with(char::is_lowercase))
            .any(|alias| {
                extract_terms(alias)
                    .iter()
                    .all(|term| query_match.has_term(term))
            })
    }

    /// Whether the head consists of `categories` and the query names what is filed there. `ginger`
    /// does not name `Soft drink, ginger ale`, and `Fish, tofu, and vegetables` lists ingredients.
    fn is_filed_under(&self, categories: &[&str], query_match: &QueryMatch) -> bool {
        let mut head = self.name_terms.iter().take_while(|item| item.is_in_head());
        head.all(|item| categories.contains(&item.term.as_str()))
            && (self.name_terms.iter())
                .any(|item| item.is_last_in_segment && query_match.has_term(&item.term))
            && !self.candidate.name.contains(", and ")
    }

    fn get_unmatched_term_penalty(&self, item: &NameTerm, query_match: &QueryMatch) -> f64 {
        let term = item.term.as_str();
        let is_alternative_typed =
            (item.alternative_term.as_ref()).is_some_and(|term| query_match.has_term(term));
        match item.role {
            Role::Negated => USUAL_FORM_PENALTY,
            _ if is_alternative_typed => USUAL_FORM_PENALTY,
            _ if item.is_in_head() && self.is_filed_under(LEADING_CATEGORY_TERMS, query_match) => {
                CATEGORY_PENALTY
            }
            Role::HeadNoun if self.is_filed_under(DISH_CATEGORY_TERMS, query_match) => {
                DISH_CATEGORY_PENALTY
            }
            Role::HeadNoun if TRAILING_CATEGORY_TERMS.contains(&term) => CATEGORY_PENALTY,
            Role::HeadNoun => HEAD_NOUN_PENALTY,
            Role::HeadModifier => HEAD_MODIFIER_PENALTY,
            _ if UNUSUAL_FORM_TERMS.contains(&term) => UNUSUAL_FORM_PENALTY,
            _ if USUAL_FORM_TERMS.contains(&term) => USUAL_FORM_PENALTY,
            Role::Detail if term == "white" => USUAL_COLOUR_PENALTY,
            Role::Detail => DETAIL_PENALTY,
            Role::Accompaniment => ACCOMPANIMENT_PENALTY,
        }
    }

    /// A word that most matching products share, such as `bar` for `snickers`, costs little.
    fn compute_product_penalty(
        &self,
        query_match: &QueryMatch,
        frequencies: &TermFrequencies,
    ) -> f64 {
        let word_penalty: f64 = (self.name_terms.iter().map(|item| &item.term))
            .filter(|term| !query_match.has_term(term) && !self.brand_terms.contains(term))
            .filter(|term| !USUAL_FORM_TERMS.contains(&term.as_str()))
            .map(|term| PRODUCT_WORD_PENALTY * (1.0 - frequencies[term.as_str()]))
            .sum();
        let serving_penalty = if self.candidate.has_serving {
            0.0
        } else {
            MISSING_SERVING_PENALTY
        };
        PRODUCT_PENALTY + word_penalty + serving_penalty
    }
}
