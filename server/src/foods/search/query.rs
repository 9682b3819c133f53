//! Interprets the typed words: plurals, prefixes, typos, compounds and synonyms.

use itertools::Itertools;

use super::{
    synonyms::find_synonyms,
    vocabulary::{COMMON_TERM_WEIGHT, TermStatistics, Vocabulary, join_compound, split_compound},
};
use crate::foods::terms::{is_stop_word, split_words, stem_word};

const MAX_WORD_COUNT: usize = 10;
/// Each reading is an index scan, so the words before the last share this many completions and
/// corrections.
const SHARED_INEXACT_READING_COUNT: usize = 8;

// A reading of a word costs one of these, less a bonus for how frequent its term is.
const COMPLETION_PENALTY: f64 = 2.0;
const FIRST_EDIT_PENALTY: f64 = 4.0;
const FURTHER_EDIT_PENALTY: f64 = 1.5;
const PRODUCT_ONLY_PENALTY: f64 = 1.5;
const FREQUENCY_BONUS_FACTOR: f64 = 0.4;
/// Readings that cost this much more than the best one are dropped.
const MAX_PENALTY_GAP: f64 = 1.5;
/// The last word may be unfinished, so its unlikely completions are kept too.
const MAX_LAST_COMPLETION_GAP: f64 = 4.0;
const MIN_TWO_EDIT_LENGTH: usize = 6;
/// A spelling that is this many times rarer than one a single edit away is a typo in the catalog.
const MISSPELLING_WEIGHT_RATIO: i32 = 100;
/// A shorter term is often a real word one edit away from another, such as `basted` and `based`.
const MIN_MISSPELLING_LENGTH: usize = 7;
const COMPOUND_PENALTY: f64 = 0.3;

/// Stemmed words for an amount or a quality, which the name of a generic food usually omits.
const OPTIONAL_TERMS: &[&str] = &[
    "bottle", "bowl", "can", "chopped", "cooked", "cup", "diced", "fillet", "fresh", "glass",
    "half", "handful", "homemade", "large", "medium", "mug", "organic", "piece", "plain", "plate",
    "portion", "regular", "ripe", "serving", "slice", "sliced", "small", "tbsp", "tsp",
];

/// One reading of the typed text. A food matches it if it has all of `terms`.
pub struct Alternative {
    pub terms: Vec<String>,
    pub penalty: f64,
    pub is_correction: bool,
}

impl Alternative {
    fn new(terms: Vec<String>, penalty: f64) -> Self {
        Self {
            terms,
            penalty,
            is_correction: false,
        }
    }
}

/// A typed word or two-word phrase. A food matches it if it matches any alternative.
pub struct Clause {
    /// In ascending order of penalty.
    pub alternatives: Vec<Alternative>,
    pub is_optional: bool,
}

#[derive(Clone, Copy, PartialEq)]
pub enum SearchMode {
    /// A word may be a prefix, and one word may stay unmatched.
    Incremental,
    WholeWords,
}

pub struct SearchQuery {
    pub clauses: Vec<Clause>,
    pub mode: SearchMode,
}

pub fn split_query(text: &str) -> Vec<String> {
    let mut words = split_words(text);
    // On its own, a stop word is a prefix: `or` for `orange`.
    if !words.iter().all(|word| is_stop_word(word)) {
        words.retain(|word| !is_stop_word(word));
    }
    words.into_iter().unique().take(MAX_WORD_COUNT).collect()
}

impl SearchQuery {
    pub fn new(words: &[String], vocabulary: &Vocabulary, mode: SearchMode) -> Self {
        let mut clauses = Vec::new();
        let mut remaining_words = words;
        while let [word, following_words @ ..] = remaining_words {
            let phrase = following_words
                .first()
                .and_then(|next_word| read_phrase(word, next_word, vocabulary));
            if let Some(alternatives) = phrase {
                clauses.push(Clause::new(alternatives, false));
                remaining_words = &following_words[1..];
            } else {
                let is_last = following_words.is_empty();
                let mut alternatives = read_word(word, is_last, vocabulary, mode);
                if !is_last {
                    limit_inexact_readings(
                        &mut alternatives,
                        word,
                        (SHARED_INEXACT_READING_COUNT / (words.len() - 1)).max(1),
                    );
                }
                clauses.push(Clause::new(alternatives, is_optional_word(word)));
                remaining_words = following_words;
            }
        }
        if clauses.iter().all(|clause| clause.is_optional) {
            for clause in &mut clauses {
                clause.is_optional = false;
            }
        }
        Self { clauses, mode }
    }
}

impl Clause {
    fn new(mut alternatives: Vec<Alternative>, is_optional: bool) -> Self {
        let synonyms = alternatives
            .iter()
            .flat_map(|alternative| {
                find_synonyms(&alternative.terms).map(|synonym| Alternative {
                    terms: synonym.catalog_terms.clone(),
                    penalty: alternative.penalty + synonym.penalty,
                    is_correction: alternative.is_correction,
                })
            })
            .filter(|synonym| synonym.penalty <= MAX_LAST_COMPLETION_GAP)
            .collect_vec();
        alternatives.extend(synonyms);
        alternatives.sort_by(|first, second| first.penalty.total_cmp(&second.penalty));
        Self {
            alternatives,
            is_optional,
        }
    }
}

/// Numbers, also with a unit (`2`, `100g`), and `OPTIONAL_TERMS`.
fn is_optional_word(word: &str) -> bool {
    let suffix = word.trim_start_matches(|character: char| character.is_ascii_digit());
    matches!(suffix, "" | "g" | "ml" | "oz") || OPTIONAL_TERMS.contains(&stem_word(word).as_str())
}

/// Reads two words as one clause if they have a synonym or are also written as one word.
fn read_phrase(first: &str, second: &str, vocabulary: &Vocabulary) -> Option<Vec<Alternative>> {
    let terms = vec![stem_word(first), stem_word(second)];
    let compound = join_compound(first, second);
    let is_compound = vocabulary.get_term(&compound).is_some_and(|term| {
        let is_unfinished = second.len() < 3 && first.parse::<u32>().is_err();
        !is_unfinished && (term.is_generic || term.weight >= 20)
    });
    if !is_compound && find_synonyms(&terms).next().is_none() {
        return None;
    }
    Some(vec![
        Alternative::new(terms, 0.0),
        Alternative::new(vec![compound], COMPOUND_PENALTY),
    ])
}

fn read_word(
    word: &str,
    is_last: bool,
    vocabulary: &Vocabulary,
    mode: SearchMode,
) -> Vec<Alternative> {
    let stem = stem_word(word);
    let is_correctable = vocabulary.is_correctable(word);
    let mut readings = Vec::new();
    for term in vocabulary.iter() {
        let (penalty, max_gap, is_correction) = if term.term == stem {
            (0.0, f64::INFINITY, false)
        } else if mode == SearchMode::Incremental && term.term.starts_with(word) {
            let max_gap = if is_last {
                MAX_LAST_COMPLETION_GAP
            } else {
                MAX_PENALTY_GAP
            };
            (COMPLETION_PENALTY, max_gap, false)
        } else if is_correctable && let Some(penalty) = get_typo_penalty([word, &stem], &term.term)
        {
            (penalty, MAX_PENALTY_GAP, true)
        } else {
            continue;
        };
        let alternative = Alternative {
            terms: vec![term.term.clone()],
            penalty: penalty + get_rarity_penalty(term, vocabulary),
            is_correction,
        };
        readings.push((alternative, max_gap));
    }

    let min_penalty = (readings.iter().map(|(item, _)| item.penalty)).fold(f64::INFINITY, f64::min);
    let single_terms = readings
        .into_iter()
        .filter_map(|(mut alternative, max_gap)| {
            alternative.penalty -= min_penalty;
            (alternative.penalty <= max_gap).then_some(alternative)
        });
    let compounds = split_compound(word)
        .filter(|parts| {
            is_correctable && parts.iter().all(|part| is_generic_term(part, vocabulary))
        })
        .map(|parts| Alternative::new(parts.into(), COMPOUND_PENALTY));
    single_terms.chain(compounds).collect()
}

/// Keeps the literal reading of `word` and its `max_inexact_count` best other readings.
fn limit_inexact_readings(
    alternatives: &mut Vec<Alternative>,
    word: &str,
    max_inexact_count: usize,
) {
    let literal_terms = [stem_word(word)];
    alternatives.sort_by(|first, second| first.penalty.total_cmp(&second.penalty));
    let mut inexact_count = 0;
    alternatives.retain(|alternative| {
        let is_literal = alternative.terms == literal_terms;
        inexact_count += usize::from(!is_literal);
        is_literal || inexact_count <= max_inexact_count
    });
}

fn is_generic_term(term: &str, vocabulary: &Vocabulary) -> bool {
    vocabulary
        .get_term(term)
        .is_some_and(|term| term.is_generic)
}

/// A different ending is no evidence, since it usually marks another word or a brand.
fn is_catalog_misspelling(term: &TermStatistics, vocabulary: &Vocabulary) -> bool {
    term.weight < COMMON_TERM_WEIGHT
        && term.term.len() >= MIN_MISSPELLING_LENGTH
        && vocabulary.iter().any(|other| {
            other.weight / MISSPELLING_WEIGHT_RATIO >= term.weight
                && other.term[..1] == term.term[..1]
                && other.term.bytes().last() == term.term.bytes().last()
                && strsim::osa_distance(&other.term, &term.term) == 1
        })
}

/// Product names have many typos, so a term that no generic food has is less credible. So is a
/// generic food's own typo.
fn get_rarity_penalty(term: &TermStatistics, vocabulary: &Vocabulary) -> f64 {
    let product_penalty = if term.is_generic && !is_catalog_misspelling(term, vocabulary) {
        0.0
    } else {
        PRODUCT_ONLY_PENALTY
    };
    product_penalty - FREQUENCY_BONUS_FACTOR * f64::from(term.weight).ln()
}

/// Compares both the word and its stem, because a typo can change what stemming removes.
fn get_typo_penalty([word, stem]: [&str; 2], term: &str) -> Option<f64> {
    if stem.len().abs_diff(term.len()) > 2 {
        return None;
    }
    let has_same_initial = word[..1] == term[..1];
    match strsim::osa_distance(word, term).min(strsim::osa_distance(stem, term)) {
        1 if has_same_initial => Some(FIRST_EDIT_PENALTY),
        1 => Some(FIRST_EDIT_PENALTY + FURTHER_EDIT_PENALTY),
        2 if has_same_initial && word.len() >= MIN_TWO_EDIT_LENGTH => {
            Some(FIRST_EDIT_PENALTY + FURTHER_EDIT_PENALTY)
        }
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_the_literal_reading_and_the_best_inexact_one() {
        let mut alternatives = Vec::from(
            [("chip", 1.0), ("chi", 3.0), ("chicken", 0.0)]
                .map(|(term, penalty)| Alternative::new(vec![term.into()], penalty)),
        );

        limit_inexact_readings(&mut alternatives, "chi", 1);

        let terms = alternatives
            .iter()
            .flat_map(|item| &item.terms)
            .collect_vec();
        assert_eq!(terms, ["chicken", "chi"]);
    }
}
