//! Turns phrases into catalog items.

use futures_util::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;
use sqlx::PgPool;

use super::{
    amount::Amount,
    matching::{MatchScope, find_matching_foods},
    phrases::{Phrase, is_modifier, parse_phrases},
    portions::measure_food,
    tokens::{Token, tokenize_text},
    units::GRAM,
};
use crate::ai::item::ScanItem;

/// Bounds the number of searches for one word, together with `MAX_DISH_PHRASE_COUNT`.
const MAX_NAME_WORD_COUNT: usize = 8;
const MAX_PARTIAL_NAME_WORD_COUNT: usize = 3;
const MAX_DISH_PHRASE_COUNT: usize = 3;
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

async fn find_item(
    pool: &PgPool,
    tokens: &[Token],
    amount: Option<Amount>,
    scope: MatchScope,
) -> sqlx::Result<Option<ScanItem>> {
    if tokens.len() > MAX_NAME_WORD_COUNT {
        return Ok(None);
    }
    let words = tokens.iter().map(Token::as_word).collect_vec();
    let foods = find_matching_foods(pool, &words, scope).await?;
    let item = foods.iter().find_map(|food| {
        Some(ScanItem::from_food(
            food,
            measure_food(food, amount, &words)?,
        ))
    });
    Ok(item.filter(ScanItem::is_within_limits))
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
        size: None,
        unit: Some(GRAM),
    };
    find_item(pool, &tokens, Some(amount), MatchScope::AnyFood).await
}

struct Resolver<'a> {
    pool: &'a PgPool,
    text: &'a str,
}

impl Resolver<'_> {
    fn create_mention(&self, phrases: &[Phrase], items: Vec<ScanItem>) -> Mention {
        let span = phrases[0].span.start..phrases[phrases.len() - 1].span.end;
        Mention {
            text: self.text[span].to_owned(),
            items,
            unmatched_text: Vec::new(),
        }
    }

    /// Resolves phrases that connectors join, preferring one dish over its ingredients.
    async fn resolve_chain(&self, mut phrases: &[Phrase]) -> sqlx::Result<Vec<Mention>> {
        let mut mentions = Vec::new();
        while !phrases.is_empty() {
            let (mention, phrase_count) = match self.find_leading_dish(phrases).await? {
                Some(dish) => dish,
                None => (self.resolve_phrase(&phrases[0]).await?, 1),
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
            if let Some(item) = find_item(self.pool, &words, amount, MatchScope::Dish).await? {
                return Ok(Some((self.create_mention(dish, vec![item]), phrase_count)));
            }
        }
        Ok(None)
    }

    async fn resolve_phrase(&self, phrase: &Phrase) -> sqlx::Result<Mention> {
        let item = find_item(self.pool, &phrase.words, phrase.amount, MatchScope::AnyFood).await?;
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
        let mut amount = phrase.amount;
        let mut start = 0;
        'words: while start < words.len() {
            let max_end = words.len().min(start + MAX_PARTIAL_NAME_WORD_COUNT);
            for end in (start + 1..=max_end).rev() {
                let name = &words[start..end];
                // A modifier belongs to the food after it.
                if name.len() == words.len() || is_modifier(words[end - 1].as_word()) {
                    continue;
                }
                if let Some(item) =
                    find_item(self.pool, name, amount, MatchScope::UnbrandedFood).await?
                {
                    mention.items.push(item);
                    is_matched[start..end].fill(true);
                    (amount, start) = (None, end);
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
    let resolver = Resolver { pool, text };
    let chains = phrases
        .chunk_by(|_, next| next.connector.is_some())
        .map(|chain| resolver.resolve_chain(chain))
        .collect_vec();
    stream::iter(chains)
        .buffered(SEARCH_CONCURRENCY)
        .try_concat()
        .await
}
