//! Turns phrases into catalog items.

use std::{
    ops::Range,
    sync::atomic::{AtomicUsize, Ordering},
};

use futures_util::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;
use sqlx::PgPool;

use super::{
    amount::Amount,
    matching::{MatchScope, find_confident_matches},
    meanings::find_contextual_meaning,
    phrases::{Phrase, is_modifier, parse_phrases},
    portions::PortionSelector,
    tokens::{Token, tokenize_text},
    units::GRAM,
};
use crate::{
    ai::item::ScanItem,
    foods::{search::FoodMatch, terms::extract_terms},
};

/// Bounds the work for one description. A food typically needs one to three.
const MAX_LOOKUP_COUNT: usize = 80;
const MAX_NAME_WORD_COUNT: usize = 8;
const MAX_PARTIAL_NAME_WORD_COUNT: usize = 3;
const MAX_DISH_PHRASE_COUNT: usize = 3;
/// Makes `a can of tuna` prefer the tuna that has a can among its portions.
const APPROXIMATE_PORTION_PENALTY: f64 = 1.0;
/// Leaves most of the connection pool to other requests.
const SEARCH_CONCURRENCY: usize = 3;

/// One part of a description and what the catalog made of it.
#[derive(Debug)]
pub struct Mention {
    pub text: String,
    pub items: Vec<ScanItem>,
    /// The parts of `text` that no item accounts for.
    pub unmatched_text: Vec<String>,
}

fn join_words(tokens: &[Token]) -> String {
    tokens.iter().map(Token::as_word).join(" ")
}

/// Searches for `phrase.words[name_range]`. The other words can still select a portion.
async fn find_item(
    pool: &PgPool,
    phrase: &Phrase,
    name_range: Range<usize>,
    scope: MatchScope,
) -> sqlx::Result<Option<ScanItem>> {
    if name_range.len() > MAX_NAME_WORD_COUNT {
        return Ok(None);
    }
    let name = join_words(&phrase.words[name_range]);
    let phrase_terms = extract_terms(&join_words(&phrase.words));
    let matches = find_confident_matches(pool, &name, scope).await?;
    let candidates = matches.iter().filter_map(
        |FoodMatch {
             food,
             penalty,
             matched_terms,
             ..
         }| {
            let name_terms = phrase_terms
                .iter()
                .chain(matched_terms)
                .unique()
                .cloned()
                .collect();
            let selector =
                PortionSelector::new(food, phrase.amount.unwrap_or_default(), name_terms);
            let portion_penalty = if selector.is_approximate() {
                APPROXIMATE_PORTION_PENALTY
            } else {
                0.0
            };
            Some((penalty + portion_penalty, food, selector.measure_amount()?))
        },
    );
    Ok(candidates
        .min_by(|first, second| first.0.total_cmp(&second.0))
        .map(|(_, food, measure)| ScanItem::from_food(food, measure))
        .filter(ScanItem::is_within_limits))
}

/// Returns `grams` of the catalog's match for the whole of `name`, if it has a confident one.
pub async fn resolve_weighed_food(
    pool: &PgPool,
    name: &str,
    grams: f64,
) -> sqlx::Result<Option<ScanItem>> {
    let mut tokens = tokenize_text(name);
    tokens.retain(|token| !token.as_word().is_empty());
    let amount = Amount {
        count: Some(grams),
        unit: Some(GRAM),
        ..Amount::default()
    };
    let phrase = Phrase {
        amount: Some(amount),
        ..Phrase::from_words(tokens)
    };
    find_item(pool, &phrase, 0..phrase.words.len(), MatchScope::Name).await
}

struct Resolver<'a> {
    pool: &'a PgPool,
    text: &'a str,
    lookup_count: AtomicUsize,
}

impl Resolver<'_> {
    /// Finds nothing once the description has used `MAX_LOOKUP_COUNT` lookups.
    async fn find_item(
        &self,
        phrase: &Phrase,
        name_range: Range<usize>,
        scope: MatchScope,
    ) -> sqlx::Result<Option<ScanItem>> {
        if self.lookup_count.fetch_add(1, Ordering::Relaxed) >= MAX_LOOKUP_COUNT {
            return Ok(None);
        }
        find_item(self.pool, phrase, name_range, scope).await
    }

    fn create_mention(&self, phrases: &[Phrase], items: Vec<ScanItem>) -> Mention {
        let span = phrases[0].span.start..phrases[phrases.len() - 1].span.end;
        Mention {
            text: self.text[span].to_owned(),
            items,
            unmatched_text: Vec::new(),
        }
    }

    /// Resolves phrases that connectors join, preferring one dish over its ingredients.
    async fn resolve_chain(&self, chain: &[Phrase]) -> sqlx::Result<Vec<Mention>> {
        let mut phrases = chain;
        let mut mentions = Vec::new();
        while !phrases.is_empty() {
            let (mention, phrase_count) = match self.find_leading_dish(phrases).await? {
                Some(dish) => dish,
                None => (self.resolve_phrase(&phrases[0], chain).await?, 1),
            };
            mentions.push(mention);
            phrases = &phrases[phrase_count..];
        }
        Ok(mentions)
    }

    /// Returns the longest dish at the start of `phrases` and the number of phrases that it spans.
    async fn find_leading_dish(
        &self,
        phrases: &[Phrase],
    ) -> sqlx::Result<Option<(Mention, usize)>> {
        for phrase_count in (2..=phrases.len().min(MAX_DISH_PHRASE_COUNT)).rev() {
            let dish = &phrases[..phrase_count];
            let Ok(amount) = dish.iter().filter_map(|phrase| phrase.amount).at_most_one() else {
                continue;
            };
            let later_words = dish[1..]
                .iter()
                .flat_map(|phrase| phrase.connector.iter().chain(&phrase.words));
            let words = dish[0]
                .words
                .iter()
                .chain(later_words)
                .cloned()
                .collect_vec();
            let joined = Phrase {
                amount,
                ..Phrase::from_words(words)
            };
            if let Some(item) = self
                .find_item(&joined, 0..joined.words.len(), MatchScope::Dish)
                .await?
            {
                return Ok(Some((self.create_mention(dish, vec![item]), phrase_count)));
            }
        }
        Ok(None)
    }

    async fn find_contextual_item(
        &self,
        phrase: &Phrase,
        chain: &[Phrase],
    ) -> sqlx::Result<Option<ScanItem>> {
        let Some(meaning) = find_contextual_meaning(phrase, chain) else {
            return Ok(None);
        };
        let phrase = Phrase {
            amount: phrase.amount,
            ..Phrase::from_words(tokenize_text(meaning))
        };
        self.find_item(&phrase, 0..phrase.words.len(), MatchScope::Name)
            .await
    }

    async fn resolve_phrase(&self, phrase: &Phrase, chain: &[Phrase]) -> sqlx::Result<Mention> {
        let item = match self.find_contextual_item(phrase, chain).await? {
            Some(item) => Some(item),
            None => {
                self.find_item(phrase, 0..phrase.words.len(), MatchScope::Name)
                    .await?
            }
        };
        let mut mention = self.create_mention(std::slice::from_ref(phrase), Vec::from_iter(item));
        if mention.items.is_empty() {
            self.resolve_unpunctuated_list(phrase, &mut mention).await?;
        }
        if mention.items.is_empty() {
            mention.unmatched_text = vec![mention.text.clone()];
        }
        Ok(mention)
    }

    /// Reads `phrase` as several foods, such as `pork chop mashed potatoes`, longest name first.
    async fn resolve_unpunctuated_list(
        &self,
        phrase: &Phrase,
        mention: &mut Mention,
    ) -> sqlx::Result<()> {
        let words = &phrase.words;
        let mut is_matched = vec![false; words.len()];
        let is_one_food = phrase.is_counted_compound();
        let mut remainder = phrase.clone();
        let mut start = 0;
        'words: while start < words.len() {
            let max_end = words.len().min(start + MAX_PARTIAL_NAME_WORD_COUNT);
            for end in (start + 1..=max_end).rev() {
                // A modifier belongs to the food after it.
                let is_name_end =
                    end == words.len() || !(is_one_food || is_modifier(words[end - 1].as_word()));
                if is_name_end
                    && end - start < words.len()
                    && let Some(item) = self
                        .find_item(&remainder, start..end, MatchScope::Fragment)
                        .await?
                {
                    mention.items.push(item);
                    is_matched[start..end].fill(true);
                    (remainder.amount, start) = (None, end);
                    continue 'words;
                }
            }
            start += 1;
        }
        let runs = words
            .iter()
            .zip(is_matched)
            .chunk_by(|(_, is_matched)| *is_matched);
        for (_, run) in runs.into_iter().filter(|(is_matched, _)| !is_matched) {
            let span = Phrase::from_words(run.map(|(word, _)| word.clone()).collect()).span;
            mention.unmatched_text.push(self.text[span].to_owned());
        }
        Ok(())
    }
}

/// Returns the mentions of `text` in order.
pub async fn resolve_description(pool: &PgPool, text: &str) -> sqlx::Result<Vec<Mention>> {
    let phrases = parse_phrases(text);
    let resolver = Resolver {
        pool,
        text,
        lookup_count: AtomicUsize::new(0),
    };
    let chains = phrases
        .chunk_by(|_, next| next.connector.is_some())
        .map(|chain| resolver.resolve_chain(chain))
        .collect_vec();
    stream::iter(chains)
        .buffered(SEARCH_CONCURRENCY)
        .try_concat()
        .await
}
