//! Fetches the catalog terms that the words of a query could stand for.

use std::collections::BTreeMap;

use itertools::Itertools;
use sqlx::PgConnection;

use super::synonyms;
use crate::foods::terms::stem_word;

const MAX_COMPLETION_COUNT: i64 = 24;
const MAX_CORRECTION_COUNT: i64 = 8;
const MIN_CORRECTED_LENGTH: usize = 4;
const MIN_COMPOUND_PART_LENGTH: usize = 3;
/// A word of generic foods with at least this weight is never treated as a typo or a compound.
pub const COMMON_TERM_WEIGHT: i32 = 100;

pub struct TermStatistics {
    pub term: String,
    pub weight: i32,
    pub is_generic: bool,
}

pub struct Vocabulary(BTreeMap<String, TermStatistics>);

impl Vocabulary {
    pub fn get_term(&self, term: &str) -> Option<&TermStatistics> {
        self.0.get(term)
    }

    pub fn iter(&self) -> impl Iterator<Item = &TermStatistics> {
        self.0.values()
    }

    pub fn is_common(&self, word: &str) -> bool {
        self.get_term(&stem_word(word))
            .is_some_and(|term| term.is_generic && term.weight >= COMMON_TERM_WEIGHT)
    }

    pub fn is_correctable(&self, word: &str) -> bool {
        word.len() >= MIN_CORRECTED_LENGTH
            && word.bytes().all(|byte| byte.is_ascii_alphabetic())
            && !self.is_common(word)
    }

    fn add_terms(&mut self, terms: impl IntoIterator<Item = TermStatistics>) {
        for term in terms {
            if self
                .get_term(&term.term)
                .is_none_or(|known| known.weight < term.weight)
            {
                self.0.insert(term.term.clone(), term);
            }
        }
    }
}

/// Returns each way to read `word` as two terms, such as `hot` and `dog`.
pub fn split_compound(word: &str) -> impl Iterator<Item = [String; 2]> {
    (MIN_COMPOUND_PART_LENGTH..=word.len().saturating_sub(MIN_COMPOUND_PART_LENGTH))
        .map(|index| [stem_word(&word[..index]), stem_word(&word[index..])])
}

pub fn join_compound(first_word: &str, second_word: &str) -> String {
    stem_word(&format!("{first_word}{second_word}"))
}

pub async fn fetch_vocabulary(
    connection: &mut PgConnection,
    words: &[String],
) -> sqlx::Result<Vocabulary> {
    let mut vocabulary = Vocabulary(BTreeMap::new());
    // A synonym is completed and corrected like any term, even if no food has it.
    vocabulary.add_terms(synonyms::list_single_terms().map(|term| TermStatistics {
        term: term.to_owned(),
        weight: COMMON_TERM_WEIGHT,
        is_generic: true,
    }));

    let exact_terms = (words.iter().map(|word| stem_word(word)))
        .chain(
            words
                .windows(2)
                .map(|pair| join_compound(&pair[0], &pair[1])),
        )
        .chain(words.iter().flat_map(|word| split_compound(word)).flatten())
        .collect_vec();
    // `{` follows `z` in the "C" collation, so the range holds the terms with the prefix.
    let terms = sqlx::query_as!(
        TermStatistics,
        r#"SELECT term AS "term!", weight AS "weight!", is_generic AS "is_generic!"
           FROM food_terms WHERE term = ANY($1)
           UNION ALL
           SELECT completion.* FROM unnest($2::text[]) AS prefix, LATERAL (
               SELECT term, weight, is_generic FROM food_terms
               WHERE term >= prefix AND term < prefix || '{'
               ORDER BY weight DESC LIMIT $3
           ) AS completion"#,
        &exact_terms,
        words,
        MAX_COMPLETION_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    vocabulary.add_terms(terms);

    let uncommon_terms = words
        .iter()
        .filter(|word| vocabulary.is_correctable(word))
        .map(|word| stem_word(word))
        .collect_vec();
    if !uncommon_terms.is_empty() {
        vocabulary.add_terms(fetch_similar_terms(connection, &uncommon_terms).await?);
    }
    Ok(vocabulary)
}

/// Returns terms within two edits that have the same first letter, and terms that differ only in it.
async fn fetch_similar_terms(
    connection: &mut PgConnection,
    terms: &[String],
) -> sqlx::Result<Vec<TermStatistics>> {
    sqlx::query_as!(
        TermStatistics,
        r#"SELECT term AS "term!", weight AS "weight!", is_generic AS "is_generic!"
           FROM unnest($1::text[]) AS typed, LATERAL (
               (SELECT term, weight, is_generic FROM food_terms
                WHERE term >= left(typed, 1) AND term < left(typed, 1) || '{'
                  AND octet_length(term) - octet_length(typed) BETWEEN -2 AND 2
                  AND levenshtein_less_equal(term, typed, 2) <= 2
                ORDER BY weight DESC LIMIT $2)
               UNION ALL
               SELECT term, weight, is_generic FROM food_terms
               WHERE substr(term, 2) IN (typed, substr(typed, 2))
           ) AS similar_terms"#,
        terms,
        MAX_CORRECTION_COUNT,
    )
    .fetch_all(connection)
    .await
}
